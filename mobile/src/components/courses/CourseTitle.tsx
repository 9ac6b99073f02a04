import { View } from 'react-native';

import { Pill, Text } from '@/components/ui';
import type { Course } from '@outdoor/contract/courses';

import { STATUSES } from './labels';

/** The title and the status, which moves beneath it when large text needs the room. */
export const CourseTitle = ({ course: { title, status } }: { course: Course }) => (
  <View className="flex-row flex-wrap items-start gap-x-2 gap-y-1">
    <Text variant="heading" className="shrink grow basis-[164px]" numberOfLines={4}>
      {title}
    </Text>
    <Pill label={STATUSES[status].label} tone={STATUSES[status].tone} />
  </View>
);
