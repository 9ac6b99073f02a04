import { useController } from 'react-hook-form';

import { Card, Choice, FormField } from '@/components/ui';
import type { CourseFormControl } from '@/services/courses/courseForm';

import { ACTIVITIES } from './labels';
import { ScheduleFields } from './ScheduleFields';

export const CourseFields = ({ control }: { control: CourseFormControl }) => {
  const schedule = useController({ control, name: 'schedule' });
  const { field: activity } = useController({ control, name: 'activityType' });

  return (
    <Card className="gap-4">
      <FormField control={control} name="title" label="Title" />
      <FormField
        control={control}
        name="description"
        label="Description (optional)"
        kind="multiline"
      />
      <ScheduleFields
        value={schedule.field.value}
        onChange={schedule.field.onChange}
        error={schedule.fieldState.error?.message}
      />
      <Choice
        label="Activity"
        options={Object.values(ACTIVITIES)}
        value={activity.value}
        onChange={activity.onChange}
      />
    </Card>
  );
};
