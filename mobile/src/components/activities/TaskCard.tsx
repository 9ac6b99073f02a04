import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, IconTile, Pill, Text } from '@/components/ui';
import { formatCount } from '@/utils/format';
import type { Task } from '@outdoor/contract/activities';

import { TASK_KINDS } from './labels';

interface TaskCardProps {
  task: Task;
  done?: boolean;
  children: ReactNode;
}

export const TaskCard = ({ task, done, children }: TaskCardProps) => {
  const { label, icon } = TASK_KINDS[task.kind];
  const tone = done ? 'success' : 'brand';
  return (
    <Card testID={`task-${task.number}`} className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <IconTile icon={done ? 'checkmark' : icon} tone={tone} size={36} />
        <Text variant="small" color="muted" bold className="shrink grow basis-32">
          {`${task.number}. ${label}`}
        </Text>
        <Pill label={formatCount(task.points, 'point')} tone={tone} />
      </View>
      <Text selectable>{task.instructions}</Text>
      {task.answer !== undefined && (
        <Text variant="small" color="muted">{`Answer: ${task.answer}`}</Text>
      )}
      {children}
    </Card>
  );
};
