interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

interface Pace {
  maxItems: number;
  /** Fewer items than this wait for company, until `gapMs` after the last batch began. */
  enoughItems?: number;
  gapMs?: number;
}

/**
 * Group commit: items that arrive together are handled in one call, so they share one flush to
 * disk. `handle` returns one result for each item, in order.
 */
export const batched = <Item, Result>(
  handle: (items: Item[]) => Promise<Result[]>,
  { maxItems, enoughItems = 1, gapMs = 0 }: Pace
): ((item: Item) => Promise<Result>) => {
  const queue: Waiting<Item, Result>[] = [];
  let isBusy = false;
  let lastAt = -Infinity;
  let timer: NodeJS.Timeout | undefined;

  const start = (): void => {
    clearTimeout(timer);
    timer = undefined;
    isBusy = true;
    setImmediate(flush);
  };

  const consider = (): void => {
    if (isBusy || queue.length === 0) return;
    const waitMs = lastAt + gapMs - performance.now();
    if (waitMs <= 0 || queue.length >= enoughItems) start();
    else timer ??= setTimeout(start, waitMs);
  };

  const flush = async (): Promise<void> => {
    lastAt = performance.now();
    const batch = queue.splice(0, maxItems);
    try {
      const results = await handle(batch.map(({ item }) => item));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    isBusy = false;
    consider();
  };

  return item =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      consider();
    });
};
