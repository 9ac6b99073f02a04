import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
}

export const RowContent = ({ label, description, icon, destructive }: RowContentProps) => (
  <>
    {icon && <IconTile icon={icon} size={36} tone={destructive ? 'danger' : 'brand'} />}
    <View className="shrink grow basis-32">
      <Text color={destructive ? 'danger' : 'ink'}>{label}</Text>
      {!!description && (
        <Text variant="small" color="muted">
          {description}
        </Text>
      )}
    </View>
  </>
);
