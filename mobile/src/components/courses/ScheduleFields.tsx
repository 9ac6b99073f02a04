import { View } from 'react-native';

import { Text } from '@/components/ui';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { endsNextDay, type Schedule } from '@/services/courses/schedule';

interface ScheduleFieldsProps {
  value: Schedule;
  onChange: (schedule: Schedule) => void;
  error?: string;
}

export const ScheduleFields = ({ value, onChange, error }: ScheduleFieldsProps) => (
  <View className="gap-3">
    <DateTimeField
      label="Date"
      mode="date"
      value={value.date}
      onChange={date => onChange({ ...value, date })}
    />
    <View className="flex-row flex-wrap gap-3">
      <DateTimeField
        label="Start time"
        mode="time"
        className="min-w-[40%] max-w-full grow"
        value={value.start}
        onChange={start => onChange({ ...value, start })}
      />
      <DateTimeField
        label="End time"
        mode="time"
        className="min-w-[40%] max-w-full grow"
        value={value.end}
        onChange={end => onChange({ ...value, end })}
      />
    </View>
    {error ? (
      <Text variant="small" color="danger" role="alert">
        {error}
      </Text>
    ) : (
      !!value.end &&
      endsNextDay(value) && (
        <Text variant="small" color="warning">
          Ends on the next day.
        </Text>
      )
    )}
  </View>
);
