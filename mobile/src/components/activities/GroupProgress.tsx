import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button, confirm, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { rejectPhoto } from '@/services/activities/design';
import { formatTime } from '@/utils/format';
import type { Completion, Task } from '@outdoor/contract/activities';
import type { Course } from '@outdoor/contract/courses';

import { TaskCard } from './TaskCard';

/** A task as its teacher follows it: who has done it, and their photos to judge. */
export const GroupProgress = ({ course, task }: { course: Course; task: Task }) => {
  const navigation = useNavigation();
  const groupOf = ({ groupId }: Completion): string =>
    course.groups.find(group => group.id === groupId)?.name ?? 'A group';
  const reject = useAction(async (completion: Completion) => {
    const agreed = await confirm({
      title: `Reject the photo of ${groupOf(completion)}?`,
      message: 'The group loses these points. It can send another photo until the outing ends.',
      action: 'Reject',
      destructive: true,
    });
    if (agreed) await rejectPhoto(completion);
  });

  const renderCompletion = (completion: Completion) => {
    const { id, postId, rejected, completedAt } = completion;
    const group = groupOf(completion);
    return (
      <View key={id} className="flex-row flex-wrap items-center gap-2 border-t border-line pt-3">
        <Text
          variant="small"
          color={rejected ? 'muted' : 'success'}
          bold
          className="max-w-full grow"
        >
          {`${group} · ${rejected ? 'rejected' : `done at ${formatTime(completedAt)}`}`}
        </Text>
        {postId && !rejected && (
          <View className="max-w-full flex-row flex-wrap gap-2">
            <Button
              title="See photo"
              label={`See photo of ${group}`}
              variant="outline"
              size="small"
              onPress={() => navigation.navigate('PostDetail', { courseId: course.id, postId })}
            />
            <Button
              title="Reject"
              label={`Reject the photo of ${group}`}
              variant="dangerOutline"
              size="small"
              onPress={() => reject.run(completion)}
            />
          </View>
        )}
      </View>
    );
  };

  return <TaskCard task={task}>{task.completions.map(renderCompletion)}</TaskCard>;
};
