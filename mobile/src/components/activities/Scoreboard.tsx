import { View } from 'react-native';

import { QueryState } from '@/components/common/QueryState';
import { Banner, SettingsGroup, Text } from '@/components/ui';
import { useScoreboard } from '@/hooks/useActivity';
import { formatCount } from '@/utils/format';
import type { Score } from '@outdoor/contract/activities';
import type { Course } from '@outdoor/contract/courses';

export const Scoreboard = ({ course }: { course: Course }) => {
  const renderScore = (score: Score, taskCount: number) => (
    <View
      key={score.groupId}
      accessible
      testID="score"
      aria-label={`${score.rank}. ${score.name}, ${formatCount(score.points, 'point')}`}
      className="min-h-14 flex-row items-center gap-3 py-2.5"
    >
      <Text variant="heading" color="muted" className="min-w-5 text-center">
        {score.rank}
      </Text>
      <View className="h-9 w-1.5 rounded-full" style={{ backgroundColor: score.color }} />
      <View className="flex-1">
        <Text bold>
          {score.groupId === course.myGroupId ? `${score.name} (your group)` : score.name}
        </Text>
        <Text variant="small" color="muted">
          {`${score.tasksDone} of ${formatCount(taskCount, 'task')}`}
        </Text>
      </View>
      <Text variant="title">{score.points}</Text>
    </View>
  );

  return (
    <QueryState inline query={useScoreboard(course.id)}>
      {({ items, taskCount }) =>
        items.length === 0 ? (
          <Banner message="Points go to groups. A teacher adds them in the course editor." />
        ) : (
          <SettingsGroup title={course.status === 'ended' ? 'Final scores' : 'Scoreboard'}>
            {items.map(score => renderScore(score, taskCount))}
          </SettingsGroup>
        )
      }
    </QueryState>
  );
};
