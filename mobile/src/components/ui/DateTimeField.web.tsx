import type { DateTimeFieldProps } from './dateTimeProps';
import { Field } from './Field';

export const DateTimeField = ({ label, mode, value, onChange, className }: DateTimeFieldProps) => (
  <Field label={label} className={className}>
    <input
      aria-label={label}
      type={mode}
      value={value}
      onChange={event => onChange(event.target.value)}
      className="min-h-[52px] min-w-0 max-w-full rounded-xl border-[1.5px] border-edge bg-card px-2.5 font-regular text-[16px] text-ink outline-none [color-scheme:light_dark] focus:border-brand"
    />
  </Field>
);
