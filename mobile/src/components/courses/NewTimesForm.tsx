import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormError } from '@/components/common/FormError';
import { Button, Text } from '@/components/ui';
import { useSubmit } from '@/hooks/useSubmit';
import { startOuting, updateCourse } from '@/services/courses/actions';
import { scheduleSchema } from '@/services/courses/courseForm';
import { needsNewTimes, scheduleFrom, timesOf } from '@/services/courses/schedule';
import { serverNow } from '@/store/connectionStore';
import { formatPeriod } from '@/utils/format';
import type { Course } from '@outdoor/contract/courses';

import { ScheduleFields } from './ScheduleFields';

const schema = z.object({ schedule: scheduleSchema });

interface NewTimesFormProps {
  course: Course;
  onStarted: () => void;
}

export const NewTimesForm = ({ course, onStarted }: NewTimesFormProps) => {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { schedule: scheduleFrom(serverNow()) },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'schedule' });
  const { submit, busy } = useSubmit(form, async ({ schedule }) => {
    if (needsNewTimes(await updateCourse(course.id, timesOf(schedule)), serverNow())) {
      return form.setError('schedule', { message: 'To start now, choose times around now' });
    }
    await startOuting(course.id);
    onStarted();
  });
  return (
    <>
      <Text color="muted">
        This course is planned for {formatPeriod(course.startAt, course.endAt)}. Choose new times to
        start it now.
      </Text>
      <ScheduleFields
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormError control={form.control} />
      <Button title="Start with these times" icon="play" busy={busy} onPress={submit} />
    </>
  );
};
