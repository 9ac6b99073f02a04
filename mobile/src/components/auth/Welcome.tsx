import { View } from 'react-native';

import { Gradient, Icon, Text, type IconName } from '@/components/ui';

const PROMISES: [IconName, string, string][] = [
  ['map-outline', 'Teachers see every group', 'Positions are shared only during an outing.'],
  ['hand-left-outline', 'Pupils get help', 'One button tells the teachers where to come.'],
  ['images-outline', 'Parents follow the day', 'Photos and live video, for the class alone.'],
];

/** Says what the app is for, where a wide screen has room beside the sign-in form. */
export const Welcome = () => (
  <View className="hidden w-[45%] items-center justify-center p-12 lg:flex">
    <Gradient diagonal />
    <View className="max-w-full gap-10">
      {PROMISES.map(([icon, title, detail]) => (
        <View key={title} className="flex-row items-center gap-5">
          <View className="rounded-2xl bg-white/15 p-3.5">
            <Icon name={icon} size={32} color="white" />
          </View>
          <View className="shrink gap-0.5">
            <Text variant="title" color="white">
              {title}
            </Text>
            <Text color="white">{detail}</Text>
          </View>
        </View>
      ))}
    </View>
  </View>
);
