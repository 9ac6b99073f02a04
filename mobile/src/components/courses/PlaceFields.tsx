import { useController, useWatch } from 'react-hook-form';

import { PointPicker } from '@/components/map/PointPicker';
import { Card, FormField, Section } from '@/components/ui';
import { radiusOf, type CourseFormControl } from '@/services/courses/courseForm';

export const PlaceFields = ({ control }: { control: CourseFormControl }) => {
  const { field: point } = useController({
    control,
    name: 'point',
    rules: { deps: ['pointLabel', 'boundaryRadiusM'] },
  });
  const radius = radiusOf(useWatch({ control, name: 'boundaryRadiusM' }));

  return (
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
  );
};
