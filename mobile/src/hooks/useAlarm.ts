import { create } from 'zustand';

import { useSessionStore } from '@/store/sessionStore';
import type { HelpRequest } from '@outdoor/contract/help';

import { useUnresolvedHelp } from './useHelpRequests';

/** For each request, the last alert that the teacher has looked at. The next one rings again. */
const useSeenAlerts = create<Record<string, number>>(() => ({}));

export const silenceAlerts = (requests: HelpRequest[]): void =>
  useSeenAlerts.setState(Object.fromEntries(requests.map(one => [one.id, one.alertCount])));

/** The unanswered requests whose latest alert this teacher has not looked at, oldest first. */
export const useRingingRequests = (): HelpRequest[] => {
  const user = useSessionStore(state => state.user);
  const seen = useSeenAlerts();
  return useUnresolvedHelp().filter(
    ({ id, userId, status, alertCount }) =>
      user?.role === 'teacher' &&
      userId !== user.id &&
      status === 'open' &&
      alertCount > (seen[id] ?? -1)
  );
};

export const useAlarmRinging = (): boolean => useRingingRequests().length > 0;
