import type { Tone } from '@/components/ui/tones';
import type { HelpStatus } from '@outdoor/contract/help';

export const STATUS_LOOKS: Record<HelpStatus, { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'danger' },
  acknowledged: { label: 'Acknowledged', tone: 'warning' },
  resolved: { label: 'Resolved', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};
