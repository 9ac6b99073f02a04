import { useEffect, useState } from 'react';

import { serverNow } from '@/store/connectionStore';
import { SECOND } from '@outdoor/contract/time';

/** The server's time, ticking, so that ages grow on screen with no new events. */
export const useServerNow = (everyMs: number = SECOND): number => {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
};
