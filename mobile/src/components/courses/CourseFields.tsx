import { useController, useWatch } from 'react-hook-form';

import { PointPicker } from '@/components/map/PointPicker';
import { Card, Choice, FormField, Section } from '@/components/ui';
import { radiusOf, type CourseFormControl } from '@/services/courses/courseForm';

import { GroupFields } from './GroupFields';
import { ACTIVITIES } from './labels';
import { ScheduleFields } from './ScheduleFields';

export const CourseFields = ({ control }: { control: CourseFormControl }) => {
  const schedule = useController({ control, name: 'schedule' });
  const { field: activity } = useController({ control, name: 'activityType' });
  const { field: point } = useController({
    control,
    name: 'point',
    rules: { deps: ['pointLabel', 'boundaryRadiusM'] },
  });
  const radius = radiusOf(useWatch({ control, name: 'boundaryRadiusM' }));

  return (
    <>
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
      <GroupFields control={control} />
      <Section title="Meeting point and safety (optional)">
        <Card className="gap-4">
          <PointPicker
            label="Meeting point"
            value={point.value}
            onChange={point.onChange}
            radiusM={radius}
          />
          <FormField
            control={control}
            name="pointLabel"
            label="Name of the place"
            icon="flag-outline"
            placeholder="North gate"
          />
          <FormField
            control={control}
            name="boundaryRadiusM"
            label="Boundary in metres"
            kind="number"
            icon="radio-button-on-outline"
            hint="Teachers are warned when a pupil is further than this from the meeting point."
          />
          <FormField
            control={control}
            name="contactPhone"
            label="Contact phone"
            kind="phone"
            icon="call-outline"
            hint="Offered to a pupil whose call for help cannot be sent."
          />
        </Card>
      </Section>
    </>
  );
};
