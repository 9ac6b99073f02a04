import { showBanner } from '@/services/notifications/banners';
import { startPush } from '@/services/push/start';
import { startQueue } from '@/services/queue/start';
import { onServerEvent } from '@/services/socket/events';
import { currentUser } from '@/store/sessionStore';
import { courseEvents } from '@outdoor/contract/courses';
import { helpEvents, type HelpRequest } from '@outdoor/contract/help';
import { parentEvents } from '@outdoor/contract/parents';

import { forgetRequestsOf, knownRequests, noteRequest, refetchRequests } from './requests';

/** An alarm that stops by itself, or a call that vanishes, must say why. */
const announceClosing = ({ id, courseId, userId, displayName, status }: HelpRequest): void => {
  const user = currentUser();
  const before = knownRequests().find(request => request.id === id);
  const withdrawn = status === 'cancelled' && userId !== user?.id;
  const settled = status === 'resolved' && user?.role !== 'teacher';
  if (!before || before.status === status || !(withdrawn || settled)) return;
  showBanner({
    id,
    title: withdrawn ? `${displayName} cancelled the call for help` : 'Call for help resolved',
    body: withdrawn ? 'It stays in the list of help requests.' : 'A teacher has dealt with it.',
    priority: 'normal',
    opens: { name: 'HelpPanel', params: { courseId, requestId: id } },
  });
};

export const startHelp = (): void => {
  onServerEvent(helpEvents.new, noteRequest);
  onServerEvent(helpEvents.update, request => {
    announceClosing(request);
    noteRequest(request);
  });
  onServerEvent(courseEvents.gone, ({ courseId }) => forgetRequestsOf(courseId));
  // Both change whose requests and positions this user may see.
  onServerEvent(courseEvents.status, refetchRequests);
  onServerEvent(parentEvents.changed, refetchRequests);
  startQueue();
  startPush();
};
