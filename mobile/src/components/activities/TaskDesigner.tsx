import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { QueryState } from '@/components/common/QueryState';
import { confirm, IconButton, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useTasks } from '@/hooks/useActivity';
import { deleteTask, moveTask } from '@/services/activities/design';
import type { Task } from '@outdoor/contract/activities';
import type { Course } from '@outdoor/contract/courses';

import { AddTaskButton } from './AddTaskButton';
import { TaskCard } from './TaskCard';

/** A saved course's tasks. Each change is stored at once, apart from the course's own Save. */
export const TaskDesigner = ({ course }: { course: Course }) => {
  const navigation = useNavigation();
  const query = useTasks(course.id);
  const edit = (taskId: string): void =>
    navigation.navigate('TaskEditor', { courseId: course.id, taskId });
  const move = useAction(({ task, steps }: { task: Task; steps: number }) =>
    moveTask(query.data ?? [], task, steps)
  );
  const remove = useAction(async (task: Task) => {
    const agreed = await confirm({
      title: `Delete task ${task.number}?`,
      message: 'Groups lose any points that they earned with it.',
      action: 'Delete',
      destructive: true,
    });
    if (agreed) await deleteTask(task);
  });

  const renderTask = (task: Task, index: number, tasks: Task[]) => (
    <TaskCard key={task.id} task={task}>
      <View className="-m-2 flex-row">
        <IconButton
          icon="arrow-up"
          label={`Move task ${task.number} up`}
          disabled={move.busy || index === 0}
          onPress={() => move.run({ task, steps: -1 })}
        />
        <IconButton
          icon="arrow-down"
          label={`Move task ${task.number} down`}
          disabled={move.busy || index === tasks.length - 1}
          onPress={() => move.run({ task, steps: 1 })}
        />
        <IconButton
          icon="create-outline"
          label={`Edit task ${task.number}`}
          className="ml-auto"
          onPress={() => edit(task.id)}
        />
        <IconButton
          icon="trash-outline"
          label={`Delete task ${task.number}`}
          color="danger"
          onPress={() => remove.run(task)}
        />
      </View>
    </TaskCard>
  );

  return (
    <>
      <Text variant="small" color="muted" className="px-1">
        {course.activityType === 'treasure_hunt'
          ? 'Each group sees its next task once it has done the one before.'
          : 'Groups see every task from the start, and do them in any order.'}
      </Text>
      <QueryState inline query={query}>
        {tasks => tasks.map(renderTask)}
      </QueryState>
      <AddTaskButton courseId={course.id} />
    </>
  );
};
