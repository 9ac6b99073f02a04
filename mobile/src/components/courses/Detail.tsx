import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';

export const Detail = ({ icon, text }: { icon: IconName; text: string }) => (
  <View className="flex-row items-center gap-1.5">
    <Icon name={icon} size={15} color="muted" />
    <Text variant="small" color="muted" className="flex-1">
      {text}
    </Text>
  </View>
);
