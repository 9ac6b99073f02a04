import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { ACTIVITIES } from '@/components/courses/labels';
import { Icon, Text } from '@/components/ui';
import { useScoreboard, useTasks } from '@/hooks/useActivity';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import { formatCount } from '@/utils/format';
import type { Course } from '@outdoor/contract/courses';

/** The way from a hunt's or a contest's course screen to its tasks and scoreboard. */
export const ActivityLink = ({ course }: { course: Course }) => {
  const navigation = useNavigation();
  // Loaded from here, so that the tasks are on the phone before the signal goes.
  useTasks(course.id);
  const own = useScoreboard(course.id).data?.items.find(row => row.groupId === course.myGroupId);
  const { label, icon } = ACTIVITIES[course.activityType];
  return (
    <Pressable
      role="button"
      testID="activity-link"
      onPress={() => navigation.navigate('Activity', { courseId: course.id })}
      className="border-b border-line bg-card active:opacity-70"
    >
      <View className="min-h-11 w-full max-w-content flex-row items-center gap-2 self-center pl-4 pr-2">
        <Icon name={icon} color="brand" />
        <Text
          variant="small"
          bold
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          className="flex-1"
        >
          {own?.points ? `${label} · ${formatCount(own.points, 'point')}` : label}
        </Text>
        <Text variant="small" color="brand" bold maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
          {course.myRole === 'parent' ? 'Scores' : 'Tasks and scores'}
        </Text>
        <Icon name="chevron-forward" size={18} color="brand" />
      </View>
    </Pressable>
  );
};
