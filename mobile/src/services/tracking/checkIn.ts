import { call } from '@/services/api/client';
import { OfflineError } from '@/services/api/errors';
import { REQUEST_TIMEOUT_MS } from '@/services/api/transport';
import { expectRequestsOf } from '@/services/help/requests';
import { refreshLocationAccess } from '@/services/location/position';
import { refreshAlertAccess } from '@/services/notifications/alertAccess';
import { receiveNotices } from '@/services/push/receiver';
import { rightOfWay } from '@/services/queue/rightOfWay';
import { hasElapsed } from '@outdoor/contract/reporting';
import { trackingApi, type CheckIn, type CheckInReply } from '@outdoor/contract/tracking';

/** One check-in: it tells what the phone's settings allow, and hands on the alerts in the reply. */
export const sendCheckIn = async (
  ownerId: string,
  courseId: string,
  body: () => CheckIn
): Promise<CheckInReply> => {
  const [location, alerts] = await Promise.all([refreshLocationAccess(), refreshAlertAccess()]);
  const noteRequests = expectRequestsOf(courseId);
  const startedAt = performance.now();
  const request = {
    params: { id: courseId },
    body: { ...body(), locationState: location.state, alertsAllowed: alerts.allowed },
  };
  try {
    const reply = await rightOfWay.take(call(trackingApi.checkIn, request, { ownerId }));
    noteRequests(reply.helpRequests);
    await receiveNotices(reply.notices, ownerId);
    return reply;
  } catch (error) {
    // A request that ran out of time, and did not fail at once, may have been crowded out.
    const timedOut = hasElapsed(performance.now() - startedAt, REQUEST_TIMEOUT_MS);
    if (error instanceof OfflineError && timedOut) rightOfWay.demand();
    throw error;
  }
};
