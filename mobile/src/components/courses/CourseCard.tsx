import { View } from 'react-native';

import { Card, IconTile, Text } from '@/components/ui';
import type { Course } from '@outdoor/contract/courses';

import { CourseDetails } from './CourseDetails';
import { CourseTitle } from './CourseTitle';
import { ACTIVITIES, STATUSES } from './labels';

interface CourseCardProps {
  course: Course;
  onPress: () => void;
}

export const CourseCard = ({ course, onPress }: CourseCardProps) => (
  <Card onPress={onPress} className="grow flex-row gap-3">
    <IconTile icon={ACTIVITIES[course.activityType].icon} tone={STATUSES[course.status].tone} />
    <View className="flex-1 gap-1.5">
      <CourseTitle course={course} />
      {!!course.description && (
        <Text variant="small" numberOfLines={2}>
          {course.description}
        </Text>
      )}
      <CourseDetails course={course} />
    </View>
  </Card>
);
