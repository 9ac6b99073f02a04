import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface SettingsRowProps extends RowContentProps {
  onPress?: () => void;
  /** Stands before the text in place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** Stands after the text in place of the arrow. */
  trailing?: ReactNode;
}

const ROW =
  'min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-3 gap-y-2 py-2.5';

export const SettingsRow = ({ onPress, leading, trailing, ...row }: SettingsRowProps) => {
  const content = (
    <>
      {leading}
      <RowContent
        label={row.label}
        description={row.description}
        icon={row.icon}
        destructive={row.destructive}
      />
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW} active:opacity-60`}>
      {content}
    </Pressable>
  );
};
