import type { Attendance } from './members';
import { MINUTE } from './time';
import type { Contact, Position } from './tracking';

export const STALE_AFTER_MS = 3 * MINUTE;
export const NO_SIGNAL_AFTER_MS = 10 * MINUTE;
export const LOW_BATTERY = 0.15;

export type SignalState =
  | 'not_attending'
  /** No fix yet in this outing. */
  | 'not_sharing'
  | 'location_off'
  | 'no_signal'
  /** The phone is in contact, but its position is over 3 minutes old. */
  | 'position_old'
  | 'stale'
  | 'approximate'
  | 'live';

export interface SignalFacts {
  attendance?: Attendance | null;
  contact?: Pick<Contact, 'lastContactAt' | 'locationState'>;
  position?: Pick<Position, 'at'>;
}

export const ageMs = (at: string, now: number): number => Math.max(0, now - Date.parse(at));

/** How a member reads on the map and the safety board. `now` is on the server's clock. */
export const signalState = (
  { attendance, contact, position }: SignalFacts,
  now: number
): SignalState => {
  if (attendance === 'not_attending') return 'not_attending';
  if (contact?.locationState === 'off') return 'location_off';
  if (!position) return 'not_sharing';

  const fixAge = ageMs(position.at, now);
  if (fixAge < STALE_AFTER_MS) {
    return contact?.locationState === 'approximate' ? 'approximate' : 'live';
  }
  if (contact && ageMs(contact.lastContactAt, now) < STALE_AFTER_MS) return 'position_old';
  return fixAge < NO_SIGNAL_AFTER_MS ? 'stale' : 'no_signal';
};
