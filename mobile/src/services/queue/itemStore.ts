import { inTurn } from '@/utils/inTurn';
import { logger } from '@/utils/logger';

import type { KeyValueStorage, StoredItem } from './types';

export const QUEUE_PREFIX = 'queue/';

// One entry for each item: two browser tabs cannot overwrite each other's, and replacing by key
// is a single write.
const slotOf = ({ ownerId, kind, key, id }: StoredItem): string =>
  `${QUEUE_PREFIX}${ownerId}/${kind}/${key ?? id}`;

/** The queue's items on disk, and a copy of them in memory. */
export const createItemStore = (storage: KeyValueStorage) => {
  const turn = inTurn();
  let slots = new Map<string, StoredItem>();
  const unsaved = new Map<string, StoredItem>();

  const read = async (slot: string): Promise<StoredItem | null> =>
    unsaved.get(slot) ?? (JSON.parse((await storage.getItem(slot)) ?? 'null') as StoredItem | null);

  const write = async (item: StoredItem, keepIfUnsaved: boolean): Promise<void> => {
    const slot = slotOf(item);
    try {
      await storage.setItem(slot, JSON.stringify(item));
      unsaved.delete(slot);
    } catch (error) {
      if (!keepIfUnsaved) throw error;
      logger.warn('A queued item is held in memory only', error);
      unsaved.set(slot, item);
    }
    slots.set(slot, item);
  };

  return {
    of: (ownerId: string | undefined): StoredItem[] =>
      [...slots.values()]
        .filter(item => item.ownerId === ownerId)
        .sort((a, b) => a.order - b.order),

    reload: (): Promise<void> =>
      turn(async () => {
        const keys = (await storage.getAllKeys()).filter(key => key.startsWith(QUEUE_PREFIX));
        const found = new Map(unsaved);
        for (const [index, result] of (await Promise.allSettled(keys.map(read))).entries()) {
          if (result.status === 'rejected') logger.warn('A queued item is unreadable');
          else if (result.value) found.set(keys[index] as string, result.value);
        }
        slots = found;
      }),

    /** Returns the item that it replaced. With `keepIfUnsaved`, a full disk does not stop it. */
    put: (item: StoredItem, keepIfUnsaved: boolean): Promise<StoredItem | undefined> =>
      turn(async () => {
        const replaced = slots.get(slotOf(item));
        await write(item, keepIfUnsaved);
        return replaced?.id === item.id ? undefined : replaced;
      }),

    /** Does nothing to an item that has been removed or replaced meanwhile. */
    change: (item: StoredItem, changes: Partial<StoredItem>): Promise<void> =>
      turn(async () => {
        const stored = await read(slotOf(item));
        if (stored?.id === item.id) await write({ ...stored, ...changes }, true);
      }),

    remove: (item: StoredItem): Promise<StoredItem | undefined> =>
      turn(async () => {
        const slot = slotOf(item);
        const stored = await read(slot);
        if (stored?.id !== item.id) return undefined;
        if (!unsaved.delete(slot)) await storage.removeItem(slot);
        slots.delete(slot);
        return stored;
      }),
  };
};
