import { createStore } from 'zustand/vanilla';

import { ApiError, isRefusal, messageOf, OfflineError } from '@/services/api/errors';
import { coalesced } from '@/utils/inTurn';
import { logger } from '@/utils/logger';
import { MINUTE } from '@outdoor/contract/time';

import { createItemStore } from './itemStore';
import type { RightOfWay } from './rightOfWay';
import {
  LANES,
  UnsendableError,
  type AddOptions,
  type KeyValueStorage,
  type KindDefinition,
  type Lane,
  type QueuedItem,
  type StoredItem,
} from './types';

export interface QueueParts {
  storage: KeyValueStorage;
  now: () => number;
  newId: () => string;
  signedInId: () => string | undefined;
  rightOfWay: RightOfWay;
  /** Keeps a second browser tab out of a lane that this one is sending. */
  exclusively: (name: string, job: () => Promise<void>) => Promise<void>;
}

export interface QueueKind<Payload> {
  /** Resolves with the item's id once it is on disk, and rejects if it could not be stored. */
  add: (payload: Payload, options?: Partial<AddOptions>) => Promise<string>;
  /** The signed-in user's items of this kind, oldest first. */
  items: (all?: QueuedItem[]) => QueuedItem<Payload>[];
}

interface Flight {
  lane: Lane;
  controller: AbortController;
  progress: number;
}

const LONGEST_REST_MS = 10 * MINUTE;

export const createSendQueue = (parts: QueueParts) => {
  const { now, signedInId, rightOfWay, exclusively } = parts;
  const disk = createItemStore(parts.storage);
  const kinds = new Map<string, KindDefinition<unknown>>();
  const flights = new Map<string, Flight>();
  const failures = new Map<string, string>();
  const setbacks = new Map<string, { count: number; at: number }>();
  const view = createStore<{ items: QueuedItem[] }>(() => ({ items: [] }));

  const mine = (): StoredItem[] => disk.of(signedInId());
  const laneOf = (item: StoredItem): Lane | undefined => kinds.get(item.kind)?.lane;

  const publish = (): void => {
    const items = mine().map((item): QueuedItem => {
      const flight = flights.get(item.id);
      return {
        ...item,
        status: item.refusal ? 'refused' : flight ? 'sending' : 'waiting',
        progress: flight?.progress ?? 0,
        message: item.refusal ?? failures.get(item.id) ?? null,
      };
    });
    // Most rounds change nothing, and must not redraw every screen that watches the queue.
    if (JSON.stringify(items) !== JSON.stringify(view.getState().items)) view.setState({ items });
  };

  const reload = async (): Promise<void> => {
    await disk.reload().catch(error => logger.warn('The queue could not be read', error));
    publish();
  };

  const release = async (item: StoredItem | undefined): Promise<void> => {
    if (!item) return;
    const flight = flights.get(item.id);
    // A small request is left to finish, or it could land after the one that replaces it.
    if (flight?.lane === 'upload') flight.controller.abort();
    failures.delete(item.id);
    setbacks.delete(item.id);
    const released = kinds.get(item.kind)?.release?.(item.payload);
    await released?.catch(error => logger.warn('A queued item was not cleaned up', error));
  };

  /** Each attempt sends the whole file, so a server that is full or failing is asked less often. */
  const isResting = ({ id }: StoredItem): boolean => {
    const { count = 1, at = 0 } = setbacks.get(id) ?? {};
    return Math.abs(now() - at) < Math.min((count - 1) * MINUTE, LONGEST_REST_MS);
  };

  const readyIn = (lane: Lane): StoredItem[] => {
    const items = mine();
    const ids = new Set(items.map(item => item.id));
    return items.filter(
      item => laneOf(item) === lane && !item.refusal && !(item.after && ids.has(item.after))
    );
  };

  /** Sends one item, and tells whether the server could be reached. */
  const deliver = async (item: StoredItem, lane: Lane): Promise<boolean> => {
    const flight: Flight = { lane, controller: new AbortController(), progress: 0 };
    const { signal } = flight.controller;
    flights.set(item.id, flight);
    publish();
    if (lane === 'help') rightOfWay.demand();
    try {
      const sending = kinds.get(item.kind)?.send(item.payload, {
        id: item.id,
        ownerId: item.ownerId,
        signal,
        onProgress: fraction => {
          flight.progress = Math.round(fraction * 100) / 100;
          publish();
        },
        save: payload => disk.change(item, { payload }),
      });
      await (lane === 'help' ? rightOfWay.take(Promise.resolve(sending)) : sending);
      await release(await disk.remove(item));
      void flushFollowersOf(item);
      return true;
    } catch (error) {
      if (signal.aborted) return true;
      if (isRefusal(error) || error instanceof UnsendableError) {
        await disk.change(item, { refusal: error.message });
      } else failures.set(item.id, messageOf(error));
      if (lane === 'upload' && error instanceof ApiError) {
        setbacks.set(item.id, { count: (setbacks.get(item.id)?.count ?? 0) + 1, at: now() });
      }
      return !(error instanceof OfflineError);
    } finally {
      flights.delete(item.id);
      publish();
    }
  };

  const drain = async (lane: Lane): Promise<void> => {
    const tried = new Set<string>();
    for (;;) {
      if (lane === 'upload') await rightOfWay.whenClear();
      await reload();
      const item = readyIn(lane).find(ready => !tried.has(ready.id) && !isResting(ready));
      if (!item || (lane === 'upload' && readyIn('help').length > 0)) return;
      tried.add(item.id);
      // Small items keep their order through an outage. In the other lanes each gets its chance.
      if (!(await deliver(item, lane)) && lane === 'small') return;
    }
  };

  const drains = new Map(
    LANES.map(lane => [
      lane,
      // Help takes no lock: a frozen tab could hold it, and a press sent twice counts once.
      coalesced(() => (lane === 'help' ? drain(lane) : exclusively(lane, () => drain(lane)))),
    ])
  );

  /** Tries each waiting item once. It never rejects. */
  const flush = async (lanes: readonly Lane[] = LANES): Promise<void> => {
    await Promise.allSettled(lanes.map(lane => drains.get(lane)?.()));
  };

  const flushFollowersOf = (sent: StoredItem): Promise<void> => {
    const followers = mine().filter(item => item.after === sent.id);
    return flush(LANES.filter(lane => followers.some(item => laneOf(item) === lane)));
  };

  const discard = async (id: string): Promise<void> => {
    for (const item of mine()) {
      if (item.after === id) await discard(item.id);
    }
    const item = mine().find(queued => queued.id === id);
    if (item) await release(await disk.remove(item));
    publish();
  };

  const retry = async (id: string): Promise<void> => {
    const item = mine().find(queued => queued.id === id);
    setbacks.delete(id);
    if (item) await disk.change(item, { refusal: undefined });
    publish();
    void flush();
  };

  const define = <Payload>(kind: KindDefinition<Payload>): QueueKind<Payload> => {
    kinds.set(kind.name, kind);
    return {
      add: async (payload, { id = parts.newId(), key, after } = {}) => {
        const ownerId = signedInId();
        if (!ownerId) throw new Error('Only a signed-in user can queue an item');
        const order = Math.max(now(), (mine().at(-1)?.order ?? 0) + 1);
        const item = { id, key, after, kind: kind.name, ownerId, order, payload };
        await release(await disk.put(item, kind.lane === 'help'));
        publish();
        void flush([kind.lane]);
        return id;
      },
      items: (all = view.getState().items) =>
        all.filter((item): item is QueuedItem<Payload> => item.kind === kind.name),
    };
  };

  rightOfWay.onDemand(() =>
    flights.forEach(({ lane, controller }) => lane === 'upload' && controller.abort())
  );

  /** For a change of account: what is under way belongs to the one that left. */
  const reset = (): void => {
    flights.forEach(({ controller }) => controller.abort());
    publish();
  };

  return { view, define, flush, reload, retry, discard, reset };
};
