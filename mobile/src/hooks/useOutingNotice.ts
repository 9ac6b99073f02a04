import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import { OUT_OF_CONTACT } from '@/services/tracking/contactWatch';
import { useOutingStore } from '@/services/tracking/outingStore';
import { audienceOf } from '@/services/tracking/wording';
import { formatDateTime } from '@/utils/format';

import { useCourses } from './useCourses';
import { useLocationAccess } from './useDeviceAccess';
import { useShortfalls } from './useReadiness';
import { useUser } from './useUser';

interface OutingNotice {
  tone: Tone;
  icon: IconName;
  text: string;
  /** The longer account, in the sheet that the line opens. */
  detail: string;
}

/** The one line that tells a teacher or pupil what their phone is doing for the outing. */
export const useOutingNotice = (): OutingNotice | null => {
  const { outings, outOfContact, fixesStalled } = useOutingStore();
  const pupil = useUser().role === 'pupil';
  const located = useLocationAccess()?.state !== 'off';
  const shortfall = useShortfalls()?.[0];
  const upcoming = useCourses().data?.find(course => course.status === 'draft');
  const sharing = outings.filter(outing => outing.sharing);

  if (outOfContact) {
    return {
      tone: 'danger',
      icon: 'alert-circle',
      text: OUT_OF_CONTACT.title,
      detail: OUT_OF_CONTACT.body,
    };
  }
  if (sharing.length > 0) {
    const audience = audienceOf(sharing);
    const titles = sharing.map(({ course }) => course.title).join(', ');
    const rule = `${audience} can see where you are during ${titles}. Sharing stops when the outing ends, and the positions are deleted a day later.`;
    const detail = located ? rule : `Nobody can see where you are. Once location is on: ${rule}`;
    const shared = `Location shared with ${audience.toLowerCase()}`;
    const problem =
      shortfall?.title ?? (fixesStalled && 'No position for 3 minutes: go into the open');
    // A pupil sees that sharing is on whatever else is wrong.
    if (!problem) return { tone: 'brand', icon: 'navigate-circle', text: shared, detail };
    const text = located && pupil ? `${shared}. ${problem}` : problem;
    return { tone: 'warning', icon: 'warning', text, detail };
  }
  if (pupil && outings.some(outing => outing.active)) {
    const detail =
      'You are marked as not attending, so nobody sees where you are. Help still works.';
    return { tone: 'neutral', icon: 'eye-off', text: 'Your location is not shared', detail };
  }
  if (pupil && upcoming && shortfall) {
    const detail = `Nothing is shared until your teacher starts ${upcoming.title}, planned for ${formatDateTime(upcoming.startAt)}. Then your teachers, your group and your parents can see where you are.`;
    return {
      tone: 'brand',
      icon: 'phone-portrait',
      text: 'Get this phone ready for the outing',
      detail,
    };
  }
  return null;
};
