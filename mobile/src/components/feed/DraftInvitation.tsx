import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';

/** Before a draft has its picture. Where there is room, it holds that picture's place. */
export const DraftInvitation = ({ forTask }: { forTask: boolean }) => (
  <View className="gap-3 md:aspect-video md:items-center md:justify-center md:rounded-2xl md:bg-sunken md:px-8">
    <View className="hidden md:flex">
      <Icon name="images-outline" size={48} color="muted" />
    </View>
    <Text color="muted" className="md:text-center">
      {forTask
        ? 'Take the photo for your task. It is posted to the Feed too.'
        : 'Share what you see: a photo, or a video of up to 3 minutes.'}
    </Text>
  </View>
);
