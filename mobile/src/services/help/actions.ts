import { call } from '@/services/api/client';
import { isRefusal } from '@/services/api/errors';
import { currentPosition } from '@/services/location/position';
import { defineQueueKind, sendQueue } from '@/services/queue/queue';
import { clock } from '@/services/tracking/clock';
import type { OpenHelp } from '@/services/tracking/outings';
import { useOutingStore } from '@/services/tracking/outingStore';
import { currentUser } from '@/store/sessionStore';
import { helpApi, isUnresolved } from '@outdoor/contract/help';

import { createHelpSender } from './helpSender';
import { knownRequests, noteRequest, refetchRequests } from './requests';

export const helpSender = createHelpSender({
  define: defineQueueKind,
  discard: sendQueue.discard,
  call,
  clock,
  bestFix: courseId => useOutingStore.getState().reporter?.bestFix(courseId) ?? null,
  onReply: noteRequest,
});

export const openHelpIn = (courseId: string): OpenHelp => {
  const unsent = helpSender.presses
    .items()
    .some(({ payload, status }) => payload.courseId === courseId && status !== 'refused');
  const open = knownRequests().filter(one => one.courseId === courseId && isUnresolved(one));
  if (unsent || open.some(({ userId }) => userId === currentUser()?.id)) return 'own';
  return open.length > 0 ? 'others' : null;
};

/** Calls the teachers of every running outing: a child in trouble is not asked which one. */
export const callForHelp = async (): Promise<void> => {
  const { outings, reporter } = useOutingStore.getState();
  const active = outings.filter(outing => outing.active);
  await Promise.all(active.map(({ course }) => helpSender.press(course.id)));
  // The press has gone with what was at hand. A fresh fix follows it.
  const position = await currentPosition();
  if (position) await reporter?.record([position]);
  await reporter?.prompt();
};

/** A refusal means that the request moved on while this phone was not listening. */
const catchUpIfRefused = (error: unknown): never => {
  if (isRefusal(error)) refetchRequests();
  throw error;
};

export const acknowledgeRequest = async (id: string): Promise<void> => {
  noteRequest(await call(helpApi.acknowledge, { params: { id } }).catch(catchUpIfRefused));
};

export const resolveRequest = async (id: string, note: string | null | undefined): Promise<void> =>
  noteRequest(
    await call(helpApi.resolve, { params: { id }, body: { note } }).catch(catchUpIfRefused)
  );
