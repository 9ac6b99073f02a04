import { helpSender } from '@/services/help/actions';
import type { OwnHelp } from '@/services/help/status';

import { useUnresolvedHelp } from './useHelpRequests';
import { useQueued } from './useQueued';
import { useUser } from './useUser';

/** This user's own calls for help, sent or not, one for each course. */
export const useOwnHelp = (): { courseId: string; help: OwnHelp }[] => {
  const { id } = useUser();
  const requests = useUnresolvedHelp().filter(({ userId }) => userId === id);
  const presses = useQueued(helpSender.presses);
  const cancellations = useQueued(helpSender.cancellations);

  const courseIds = [...presses.map(({ payload }) => payload), ...requests].map(
    one => one.courseId
  );
  return [...new Set(courseIds)].map(courseId => {
    // Presses go in a chain, so the oldest is the one being tried.
    const press = presses.find(({ payload }) => payload.courseId === courseId);
    return {
      courseId,
      help: {
        unsent: press && { failed: press.message !== null, refusal: press.refusal },
        cancelling: !press?.refusal && cancellations.some(({ key }) => key === courseId),
        request: requests.find(request => request.courseId === courseId),
      },
    };
  });
};
