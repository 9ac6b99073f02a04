import { startQueue } from '@/services/queue/start';
import { onServerEvent } from '@/services/socket/events';
import { courseEvents } from '@outdoor/contract/courses';
import { helpEvents } from '@outdoor/contract/help';

import { forgetRequestsOf, noteRequest } from './requests';

export const startHelp = (): void => {
  onServerEvent(helpEvents.new, noteRequest);
  onServerEvent(helpEvents.update, noteRequest);
  onServerEvent(courseEvents.gone, ({ courseId }) => forgetRequestsOf(courseId));
  startQueue();
};
