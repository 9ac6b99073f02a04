import type { call } from '@/services/api/client';
import { isRefusal } from '@/services/api/errors';
import type { QueueKind } from '@/services/queue/sendQueue';
import type { KindDefinition } from '@/services/queue/types';
import { toWireFix, type TakenFix } from '@/services/tracking/outings';
import type { SteadyClock } from '@/services/tracking/steadyClock';
import { helpApi, type HelpRequest } from '@outdoor/contract/help';
import { toIso } from '@outdoor/contract/time';
import type { Fix } from '@outdoor/contract/tracking';

interface Press {
  courseId: string;
  /** On the steady clock. */
  pressedAt: number;
  fix: TakenFix | null;
}

interface Cancellation {
  courseId: string;
  /** The request's id, or that of one of its presses. */
  targetId: string;
  /** Set when `targetId` is known to be the latest press. */
  ifLastPress?: 'true';
}

interface HelpSenderParts {
  define: <Payload>(kind: KindDefinition<Payload>) => QueueKind<Payload>;
  discard: (id: string) => Promise<void>;
  call: typeof call;
  clock: SteadyClock;
  bestFix: (courseId: string) => TakenFix | null;
  onReply: (request: HelpRequest) => void;
}

/** Calls for help and their cancellations, as items of the send queue. */
export const createHelpSender = (parts: HelpSenderParts) => {
  const { define, discard, clock, bestFix, onReply } = parts;

  const lastSentIn = new Map<string, string>();

  const presses = define<Press>({
    name: 'help',
    lane: 'help',
    send: async ({ courseId, pressedAt, fix }, { id, ownerId, signal }) => {
      await clock.restore();
      const newer = bestFix(courseId);
      const best = newer && (!fix || newer.at > fix.at) ? newer : fix;
      const { lat, lng, accuracyM, at: fixAt } = best ? toWireFix(best) : ({} as Partial<Fix>);
      const times = { fixAt, pressedAt: toIso(pressedAt), sentAt: toIso(clock.now()) };
      const request = { params: { id: courseId }, body: { id, lat, lng, accuracyM, ...times } };
      onReply(await parts.call(helpApi.raise, request, { ownerId, signal }));
      lastSentIn.set(courseId, id);
    },
  });

  const cancellations = define<Cancellation>({
    name: 'help-cancel',
    lane: 'help',
    send: async ({ targetId, ifLastPress }, { ownerId, signal }) => {
      try {
        onReply(
          await parts.call(
            helpApi.cancel,
            { params: { id: targetId }, query: { ifLastPress } },
            { ownerId, signal }
          )
        );
      } catch (error) {
        // Too late: a teacher has answered, and the request's own status says so.
        if (!isRefusal(error)) throw error;
      }
    },
  });

  const pressesIn = (courseId: string) =>
    presses.items().filter(item => item.payload.courseId === courseId);
  const refusedIn = (courseId: string) => pressesIn(courseId).filter(item => item.refusal);
  const discardAll = (items: { id: string }[]): Promise<unknown> =>
    Promise.allSettled(items.map(({ id }) => discard(id)));

  return {
    presses,
    cancellations,

    press: async (courseId: string): Promise<void> => {
      await clock.restore();
      // A cancellation still waiting would take this call away with the earlier one.
      await discardAll(cancellations.items().filter(({ key }) => key === courseId));
      await discardAll(refusedIn(courseId));
      const press = { courseId, pressedAt: clock.now(), fix: bestFix(courseId) };
      // In a chain, so that no press can arrive after the cancellation of a later one.
      await presses.add(press, { after: pressesIn(courseId).at(-1)?.id });
    },

    /** An unsent press may have arrived all the same, so it is sent and then cancelled. */
    cancel: async (courseId: string, requestId?: string): Promise<void> => {
      await discardAll(refusedIn(courseId));
      const pressId = pressesIn(courseId).at(-1)?.id;
      const lastPressId = pressId ?? lastSentIn.get(courseId);
      // If another device has called since, this is refused and a second Cancel goes unguarded.
      lastSentIn.delete(courseId);
      const targetId = lastPressId ?? requestId;
      if (!targetId) return;
      const ifLastPress = lastPressId ? 'true' : undefined;
      await cancellations.add(
        { courseId, targetId, ifLastPress },
        { after: pressId, key: courseId }
      );
    },
  };
};
