import { View } from 'react-native';

import { formatPeriod } from '@/utils/format';
import type { Course } from '@outdoor/contract/courses';

import { Detail } from './Detail';

/** When, where, and who with. */
export const CourseDetails = ({ course }: { course: Course }) => {
  const group = course.groups.find(({ id }) => id === course.myGroupId);
  const children = course.children.map(({ displayName }) => displayName).join(', ');
  return (
    <View className="gap-0.5">
      <Detail icon="calendar-outline" text={formatPeriod(course.startAt, course.endAt)} />
      {!!course.meetingPoint?.label && (
        <Detail icon="flag-outline" text={course.meetingPoint.label} />
      )}
      {group && <Detail icon="people-outline" text={group.name} />}
      {!!children && <Detail icon="happy-outline" text={children} />}
      {!!course.joinCode && course.joiningOpen && course.status !== 'ended' && (
        <Detail icon="key-outline" text={`Join code ${course.joinCode}`} />
      )}
    </View>
  );
};
