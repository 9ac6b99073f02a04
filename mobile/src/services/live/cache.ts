import { liveSessionQuery, streamsQuery } from '@/hooks/useLive';
import { queryClient } from '@/services/api/queryClient';
import { patchQuery } from '@/services/courses/patchQuery';
import type { LiveSession } from '@outdoor/contract/live';

/** Keeps the newest that is known of a session, and pins it for as long as it is live. */
export const storeLiveSession = (received: LiveSession): void => {
  const { queryKey } = liveSessionQuery(received.courseId, received.id);
  const newer = (known?: LiveSession): LiveSession =>
    known && known.version > received.version ? known : received;
  queryClient.setQueryData(queryKey, newer);
  patchQuery(queryKey, newer);

  const session = newer(queryClient.getQueryData(queryKey));
  patchQuery(streamsQuery(session.courseId).queryKey, streams => ({
    ...streams,
    items: [...streams.items.filter(({ id }) => id !== session.id), session]
      .filter(({ status }) => status === 'live')
      .sort((a, b) => b.startedAt.localeCompare(a.startedAt)),
  }));
};

export const storePupilsMayStream = (courseId: string, pupilsMayStream: boolean): void =>
  patchQuery(streamsQuery(courseId).queryKey, streams => ({ ...streams, pupilsMayStream }));
