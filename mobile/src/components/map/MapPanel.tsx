import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { KEYBOARD_STOP } from '@/components/ui/keyboardStop';
import { useOverlayStore } from '@/store/overlayStore';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';

/** On a phone, the floating help button stands in the panel's lower right corner. */
const BESIDE_HELP = 'min-h-[100px] pr-[92px]';

interface MapPanelProps {
  title: string;
  onClose?: () => void;
  /** Absent when the panel stands beside the map and covers none of it. */
  onHeight?: (height: number) => void;
  children: ReactNode;
}

/** A panel over the foot of the map, or at its side. Unlike a sheet, it leaves the map in use. */
export const MapPanel = ({ title, onClose, onHeight, children }: MapPanelProps) => {
  const besideHelp = useOverlayStore(state => state.helpButtonShown) && onHeight;
  return (
    <View
      role="region"
      aria-label={title}
      className={clsx(
        'border-line bg-card',
        onHeight
          ? 'absolute inset-x-0 bottom-0 max-h-[45%] rounded-t-3xl border border-b-0'
          : 'w-[320px] border-r'
      )}
      onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
    >
      <View className="min-h-11 flex-row items-center gap-2 pl-4 pr-2 pt-1">
        <Text
          variant="overline"
          color="muted"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          className="flex-1"
        >
          {title}
        </Text>
        {onClose && <IconButton icon="close" label="Close" color="muted" onPress={onClose} />}
      </View>
      <ScrollView tabIndex={KEYBOARD_STOP} key={title}>
        <View className={clsx('pb-3 pl-4', besideHelp ? BESIDE_HELP : 'pr-4')}>{children}</View>
      </ScrollView>
    </View>
  );
};
