import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Side by side on a desktop only: on an upright tablet, the picture would be a phone's size. */
export const PictureAndWords = ({ picture, words }: { picture: ReactNode; words: ReactNode }) => (
  <View className="w-full max-w-content gap-4 self-center lg:max-w-wide lg:flex-row lg:items-start lg:gap-6">
    <View className="gap-4 lg:flex-1">{picture}</View>
    <View className="gap-4 lg:w-[360px]">{words}</View>
  </View>
);
