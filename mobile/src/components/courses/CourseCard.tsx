import { View } from 'react-native';

import { Card, IconTile, Pill, Text } from '@/components/ui';
import type { Course } from '@outdoor/contract/courses';

import { CourseDetails } from './CourseDetails';
import { ACTIVITIES, STATUSES } from './labels';

interface CourseCardProps {
  course: Course;
  onPress: () => void;
}

export const CourseCard = ({ course, onPress }: CourseCardProps) => {
  const { label, tone } = STATUSES[course.status];
  return (
    <Card onPress={onPress} className="flex-row gap-3">
      <IconTile icon={ACTIVITIES[course.activityType].icon} tone={tone} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-start gap-2">
          <Text variant="heading" className="flex-1" numberOfLines={3}>
            {course.title}
          </Text>
          <Pill label={label} tone={tone} />
        </View>
        {!!course.description && (
          <Text variant="small" numberOfLines={2}>
            {course.description}
          </Text>
        )}
        <CourseDetails course={course} />
      </View>
    </Card>
  );
};
