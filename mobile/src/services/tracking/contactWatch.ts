import { showNotification, withdrawNotification } from '@/services/notifications/device';
import { inTurn } from '@/utils/inTurn';
import { logger } from '@/utils/logger';
import { OUT_OF_CONTACT_MS } from '@outdoor/contract/reporting';

import { clock } from './clock';
import type { OutingStatus } from './outings';
import { useOutingStore } from './outingStore';

export const OUT_OF_CONTACT = {
  id: 'out-of-contact',
  title: 'Help requests cannot reach you',
  body: 'This phone has not reached the server for 3 minutes. Open the app and find a signal.',
  priority: 'urgent',
} as const;

const turn = inTurn();
/** The contact that the system's notice counts from; null once withdrawn. */
let armedFrom: number | null | undefined;

/**
 * Keeps a notice scheduled three minutes after a teacher's last contact. The system shows it
 * even if the app has been killed, which is just when nothing else could.
 */
export const watchContact = (outings: OutingStatus[]): Promise<void> => {
  const contacts = outings
    .filter(({ checkingIn, course }) => checkingIn && course.myRole === 'teacher')
    .map(({ lastContactAt }) => lastContactAt);
  const lastContactAt = contacts.length > 0 ? Math.max(...contacts) : null;
  const leftMs =
    lastContactAt === null ? Infinity : lastContactAt + OUT_OF_CONTACT_MS - clock.now();
  if (useOutingStore.getState().outOfContact !== leftMs <= 0) {
    useOutingStore.setState({ outOfContact: leftMs <= 0 });
  }

  return turn(async () => {
    if (lastContactAt === armedFrom || leftMs <= 0) return;
    await withdrawNotification(OUT_OF_CONTACT.id);
    if (lastContactAt !== null) await showNotification(OUT_OF_CONTACT, leftMs);
    armedFrom = lastContactAt;
  }).catch(error => logger.warn('The out-of-contact notice was not scheduled', error));
};
