import { useState } from 'react';

import { Button, confirm, Sheet } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { call } from '@/services/api/client';
import { endOuting, startOuting } from '@/services/courses/actions';
import { needsNewTimes } from '@/services/courses/schedule';
import { serverNow } from '@/store/connectionStore';
import { formatDateTime } from '@/utils/format';
import type { Course } from '@outdoor/contract/courses';
import { helpApi, isUnresolved } from '@outdoor/contract/help';

import { NewTimesForm } from './NewTimesForm';

interface OutingButtonProps {
  course: Course;
  /** A one-word button, for a header. */
  compact?: boolean;
  /** Saves pending edits, and gives the course as it then is, or nothing if they were refused. */
  beforeStart?: () => Promise<Course | undefined>;
  onStarted?: () => void;
}

const agreesToEnd = async (id: string): Promise<boolean> => {
  // Asked of the server, since a request may have come while the socket was down.
  const { items } = await call(helpApi.ofCourse, { params: { id } });
  const waiting = items.filter(isUnresolved).map(({ displayName }) => displayName);
  if (waiting.length === 0) {
    return confirm({
      title: 'End the outing?',
      message: 'Location sharing stops and the help button goes away. It cannot be started again.',
      action: 'End now',
      destructive: true,
    });
  }
  return confirm({
    title: `${waiting.join(', ')} still ${waiting.length === 1 ? 'needs' : 'need'} help`,
    message:
      'If you end the outing, location sharing stops. Requests for help stay open until a teacher resolves them.',
    action: 'End anyway',
    cancel: 'Keep it running',
    destructive: true,
  });
};

/** Starts a draft or ends a running outing. Neither can be undone, so both ask first. */
export const OutingButton = ({ course, compact, beforeStart, onStarted }: OutingButtonProps) => {
  const [askingTimes, setAskingTimes] = useState(false);
  const started = (): void => {
    setAskingTimes(false);
    onStarted?.();
  };

  const start = useAction(async () => {
    const saved = beforeStart ? await beforeStart() : course;
    if (!saved) return;
    if (needsNewTimes(saved, serverNow())) return setAskingTimes(true);
    const agreed = await confirm({
      title: 'Start the outing?',
      message: `Pupils and teachers share their location and get the help button until you end it, or until ${formatDateTime(saved.autoEndAt)}.`,
      action: 'Start now',
    });
    if (!agreed) return;
    await startOuting(course.id);
    started();
  });
  const end = useAction(async () => (await agreesToEnd(course.id)) && endOuting(course.id));

  const size = compact ? 'bar' : 'medium';
  return (
    <>
      {course.status === 'draft' && (
        <Button
          title={compact ? 'Start' : 'Start outing'}
          label="Start outing"
          icon="play"
          size={size}
          busy={start.busy}
          onPress={start.run}
        />
      )}
      {course.status === 'active' && (
        <Button
          title={compact ? 'End' : 'End outing'}
          label="End outing"
          icon="stop"
          variant="dangerOutline"
          size={size}
          busy={end.busy}
          onPress={end.run}
        />
      )}
      <Sheet visible={askingTimes} title="Choose new times" onClose={() => setAskingTimes(false)}>
        <NewTimesForm course={course} onStarted={started} />
      </Sheet>
    </>
  );
};
