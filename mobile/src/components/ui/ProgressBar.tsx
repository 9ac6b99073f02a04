import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
}

export const ProgressBar = ({ value, label }: ProgressBarProps) => {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 w-full overflow-hidden rounded-full bg-line"
    >
      <View className="h-full rounded-full bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
};
