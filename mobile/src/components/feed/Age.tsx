import { useServerNow } from '@/hooks/useServerNow';
import { formatAge, formatDateTime } from '@/utils/format';
import { DAY, MINUTE } from '@outdoor/contract/time';

/** "just now", "12 min ago", and the date after a day. It goes inside a `Text`. */
export const Age = ({ at }: { at: string }) => {
  const now = useServerNow(MINUTE / 2);
  const age = now - Date.parse(at);
  if (age < MINUTE) return 'just now';
  return age < DAY ? formatAge(at, now) : formatDateTime(at);
};
