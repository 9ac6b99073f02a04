import { AppState } from 'react-native';

import { onSocketConnected } from '@/services/socket/events';
import { useConnectionStore } from '@/store/connectionStore';
import { whileSignedIn } from '@/store/sessionStore';
import { HELP_RETRY_MS } from '@outdoor/contract/help';

import { QUEUE_PREFIX } from './itemStore';
import { onChangeInOtherTab } from './otherTabs';
import { sendQueue } from './queue';

const flush = (): void => void sendQueue.flush();

/** Timers freeze in a pocket, where the location task drives the queue instead. */
export const startQueue = (): void => {
  onSocketConnected(flush);
  AppState.addEventListener('change', state => state === 'active' && flush());
  useConnectionStore.subscribe(({ offline }, before) => before.offline && !offline && flush());
  onChangeInOtherTab(QUEUE_PREFIX, () => void sendQueue.reload());

  whileSignedIn(() => {
    const timer = setInterval(flush, HELP_RETRY_MS);
    flush();
    return () => {
      clearInterval(timer);
      sendQueue.reset();
    };
  });
};
