import { isNullIsland, roundCoordinate, type Point } from '@outdoor/contract/geo';
import { isMuchWorse } from '@outdoor/contract/reporting';
import { MINUTE, SECOND } from '@outdoor/contract/time';
import type { CheckIn } from '@outdoor/contract/tracking';

/** A fix with its time on our clock and, where known, on the phone's own. */
export interface TimedFix extends Point {
  accuracyM: number;
  at: number;
  deviceAt?: number;
  battery?: number | null;
}

/** Two uploads whose clock corrections differ by less than this came from the same clock. */
const SAME_CLOCK_MS = MINUTE;
/** A receiver stamps fixes by satellite time, which can lead the phone's clock a little. */
const CLOCK_LEAD_MS = 10 * SECOND;

/** The usable fixes of an upload, oldest first, corrected by how far `sentAt` is from `now`. */
export const timeFixes = ({ sentAt, fixes }: CheckIn, now: number): Required<TimedFix>[] => {
  const deviceNow = Date.parse(sentAt);
  const real = fixes.filter(fix => fix !== null).filter(fix => !isNullIsland(fix));
  // A fix from the future has no known age. It counts as new only when nothing better came.
  const dated = real.filter(fix => Date.parse(fix.at) <= deviceNow + CLOCK_LEAD_MS);

  return (dated.length > 0 ? dated : real)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .map(fix => {
      const deviceAt = Math.min(Date.parse(fix.at), deviceNow);
      return {
        lat: roundCoordinate(fix.lat),
        lng: roundCoordinate(fix.lng),
        accuracyM: fix.accuracyM,
        battery: fix.battery ?? null,
        at: now - (deviceNow - deviceAt),
        deviceAt,
      };
    });
};

/**
 * Our correction includes the time that an upload spent on its way, so a delayed one looks newer
 * than it is. While the phone's clock is unchanged, that clock is the better judge of order.
 */
const isNewer = (fix: TimedFix, current: TimedFix): boolean => {
  if (fix.deviceAt === undefined || current.deviceAt === undefined) return fix.at > current.at;
  const deviceGap = fix.deviceAt - current.deviceAt;
  if (deviceGap === 0)
    return fix.at >= current.at && (fix.lat !== current.lat || fix.lng !== current.lng);
  const sameClock = Math.abs(fix.at - current.at - deviceGap) < SAME_CLOCK_MS;
  return sameClock ? deviceGap > 0 : fix.at >= current.at;
};

/** Where a marker stands after these fixes. Speed is no test: classes ride coaches. */
export const advance = (current: TimedFix | undefined, fixes: TimedFix[]): TimedFix | undefined =>
  fixes.reduce<TimedFix | undefined>((shown, fix) => {
    if (!shown) return fix;
    if (!isNewer(fix, shown) || isMuchWorse(fix, shown)) return shown;
    return fix.at >= shown.at ? fix : { ...fix, at: shown.at };
  }, current);
