import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  display: 'text-[28px] leading-[34px]',
  title: 'text-[22px] leading-[28px]',
  heading: 'text-[18px] leading-[24px]',
  body: 'text-[16px] leading-[22px]',
  small: 'text-[14px] leading-[20px]',
  caption: 'text-[12px] leading-[16px]',
  overline: 'text-[12px] uppercase leading-[16px] tracking-[0.6px]',
};
const HEADINGS = ['display', 'title', 'heading', 'overline'];

/** Text that is large already grows less, as the system's own titles do. */
const GROWTH: Partial<Record<keyof typeof VARIANTS, number>> = { display: 1.4, title: 1.6 };

const FACES = {
  regular: 'font-regular',
  // The weight is for scripts that Inter lacks, which a browser draws in another font.
  bold: 'font-strong web:font-bold web:[font-synthesis:none]',
};

const COLORS = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brand',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
  white: 'text-white',
};
type TextColor = keyof typeof COLORS;

interface TextProps extends Pick<
  NativeTextProps,
  | 'numberOfLines'
  | 'selectable'
  | 'role'
  | 'aria-label'
  | 'aria-live'
  | 'testID'
  | 'style'
  | 'maxFontSizeMultiplier'
> {
  children: ReactNode;
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  /** Headings are bold already. */
  bold?: boolean;
  /** For layout and alignment. Size, weight and colour come from the props above. */
  className?: string;
}

export const Text = ({ variant = 'body', color = 'ink', ...props }: TextProps) => (
  <NativeText
    className={clsx(
      // A browser breaks a long word only in a box that may be narrower than it.
      'min-w-0',
      VARIANTS[variant],
      COLORS[color],
      (props.bold ?? HEADINGS.includes(variant)) ? FACES.bold : FACES.regular,
      props.className
    )}
    style={props.style}
    numberOfLines={props.numberOfLines}
    selectable={props.selectable}
    maxFontSizeMultiplier={props.maxFontSizeMultiplier ?? GROWTH[variant]}
    role={props.role}
    aria-label={props['aria-label']}
    aria-live={props['aria-live']}
    testID={props.testID}
  >
    {props.children}
  </NativeText>
);
