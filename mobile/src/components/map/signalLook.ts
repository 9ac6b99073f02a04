import type { IconName, Tone } from '@/components/ui';
import { isSharing, type Person } from '@/services/safety/people';
import type { Palette } from '@/theme/tokens';
import { formatDistance, formatSpan } from '@/utils/format';
import { ageMs, type SignalState } from '@outdoor/contract/signal';
import { MINUTE } from '@outdoor/contract/time';
import type { TrailPoint } from '@outdoor/contract/tracking';

interface SignalLook {
  label: string;
  /** For a marker's label and the summary line. */
  brief: string;
  icon: IconName;
  tone: Tone;
}

const look = (label: string, icon: IconName, tone: Tone, brief = label.toLowerCase()) => ({
  label,
  brief,
  icon,
  tone,
});

/** Each state has its own words and icon, so that none is told by colour alone. */
export const SIGNAL_LOOKS: Record<SignalState, SignalLook> = {
  live: look('Sharing', 'radio', 'success'),
  approximate: look('Approximate', 'disc-outline', 'neutral'),
  stale: look('Delayed', 'time', 'neutral'),
  position_old: look('In contact, position old', 'hourglass', 'warning', 'position old'),
  no_signal: look('No signal', 'cloud-offline', 'warning'),
  location_off: look('Location off', 'eye-off', 'warning'),
  not_sharing: look('Not sharing yet', 'ellipsis-horizontal', 'neutral', 'not started'),
  not_attending: look('Not attending', 'home', 'neutral'),
};

export const markerColor = ({ state, group }: Person, colors: Palette): string =>
  isSharing(state) ? (group?.color ?? colors.brandFill) : colors.staleFill;

/** Whole minutes, so that a walking class does not flicker with seconds. */
export const briefAge = (at: string, now: number): string =>
  ageMs(at, now) < MINUTE ? 'now' : formatSpan(ageMs(at, now));

export const accuracyOf = ({ accuracyM }: Pick<TrailPoint, 'accuracyM'>): string =>
  `±${formatDistance(accuracyM)}`;

export const briefName = ({ isMe, role, name }: Person): string => {
  if (isMe) return 'You';
  // A teacher's first word is often a title.
  return role === 'teacher' ? name : (name.split(' ')[0] ?? name);
};
