import { useEffect } from 'react';

import { Banner, Text } from '@/components/ui';
import { useOutbox } from '@/hooks/useOutbox';
import { useQueued } from '@/hooks/useQueued';
import { attempts } from '@/services/activities/attempts';
import { sendQueue } from '@/services/queue/queue';
import { formatTime } from '@/utils/format';
import type { Task } from '@outdoor/contract/activities';
import type { Course } from '@outdoor/contract/courses';

import { TaskCard } from './TaskCard';
import { TASK_CONTROLS } from './TaskControls';

export const PupilTask = ({ course, task }: { course: Course; task: Task }) => {
  const done = task.completions.find(completion => !completion.rejected);
  const attempt = useQueued(attempts).find(item => item.key === task.id);
  const photo = useOutbox(course.id).findLast(item => item.payload.taskId === task.id);
  const unsent = attempt && attempt.status !== 'refused' ? attempt : (photo ?? attempt);
  const refusal = unsent?.status === 'refused' ? unsent.message : null;
  const isWaiting = !!unsent?.message && !refusal;

  // Once someone else in the group has done it, this pupil's wrong try means nothing.
  const obsoleteId = done && attempt?.status === 'refused' ? attempt.id : undefined;
  useEffect(() => {
    if (obsoleteId) void sendQueue.discard(obsoleteId);
  }, [obsoleteId]);

  if (done) {
    return (
      <TaskCard task={task} done>
        <Text variant="small" color="success" bold>
          {`Done at ${formatTime(done.completedAt)}`}
        </Text>
      </TaskCard>
    );
  }
  const Control = TASK_CONTROLS[task.kind];
  return (
    <TaskCard task={task}>
      {!unsent && task.completions.length > 0 && (
        <Banner tone="warning" message="Your group’s photo did not count." />
      )}
      {!!refusal && <Banner tone="danger" message={refusal} />}
      {isWaiting && (
        <Banner icon="time-outline" message="Saved. It is checked when there is signal." />
      )}
      {course.status === 'active' && (
        <Control task={task} sending={unsent?.status === 'sending' && !isWaiting} />
      )}
    </TaskCard>
  );
};
