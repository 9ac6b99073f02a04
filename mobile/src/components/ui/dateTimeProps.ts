export interface DateTimeFieldProps {
  label: string;
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm`. In a browser it is empty while half typed. */
  value: string;
  onChange: (value: string) => void;
  className?: string;
}
