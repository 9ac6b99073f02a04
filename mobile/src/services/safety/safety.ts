import { queryOptions } from '@tanstack/react-query';

import { courseKey } from '@/hooks/useCourses';
import { call } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import { refreshMembers, storeAttendance } from '@/services/courses/cache';
import { defineQueueKind } from '@/services/queue/queue';
import { safetyApi, type RollCall, type Safety } from '@outdoor/contract/safety';
import { toIso } from '@outdoor/contract/time';

export type Mark = RollCall['marks'][number];

export const safetyQuery = (id: string) =>
  queryOptions({
    queryKey: [...courseKey(id), 'safety'],
    queryFn: () => call(safetyApi.get, { params: { id } }),
    meta: { persist: true },
  });

/** Replies and events can overtake each other, so a fresh read follows the last to arrive. */
export const storeSafety = (safety: Safety): void => {
  const { queryKey } = safetyQuery(safety.courseId);
  queryClient.setQueryData(queryKey, safety);
  void queryClient.invalidateQueries({ queryKey });
};

/** No write changes the warnings, and its slow reply may be older than those at hand. */
const storeReply = (reply: Safety): void => {
  const { warnings } = queryClient.getQueryData(safetyQuery(reply.courseId).queryKey) ?? reply;
  storeSafety({ ...reply, warnings });
};

export const rollCalls = defineQueueKind<{ courseId: string; takenAt: number; marks: Mark[] }>({
  name: 'roll-call',
  lane: 'small',
  send: async ({ courseId, takenAt, marks }, { id, ownerId, signal }) => {
    const body = { id, marks, takenAt: toIso(takenAt), sentAt: toIso(Date.now()) };
    const request = { params: { id: courseId }, body };
    storeReply(await call(safetyApi.takeRollCall, request, { ownerId, signal }));
    // The signal may be gone again before the members have been read.
    storeAttendance(courseId, new Map(marks.map(mark => [mark.pupilId, mark.attendance])));
    await refreshMembers(courseId);
  },
});

/** Resolves once the marks are stored on this device. They are sent when there is signal. */
export const takeRollCall = (courseId: string, marks: Mark[]): Promise<string> =>
  rollCalls.add({ courseId, takenAt: Date.now(), marks });

export const listPupil = (id: string, pupil: { id: string; displayName: string }): Promise<void> =>
  call(safetyApi.listPupil, { params: { id }, body: pupil }).then(storeReply);

export const unlistPupil = (id: string, pupilId: string): Promise<void> =>
  call(safetyApi.unlistPupil, { params: { id, pupilId } }).then(storeReply);
