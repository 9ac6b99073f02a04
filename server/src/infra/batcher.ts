interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Group commit: items that arrive together are handled in one call, so they share one flush to
 * disk. `handle` returns one result for each item, in order.
 */
export const batched = <Item, Result>(
  handle: (items: Item[]) => Promise<Result[]>,
  maxItems: number
): ((item: Item) => Promise<Result>) => {
  const queue: Waiting<Item, Result>[] = [];
  let scheduled = false;

  const flush = async (): Promise<void> => {
    const batch = queue.splice(0, maxItems);
    try {
      const results = await handle(batch.map(({ item }) => item));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    scheduled = queue.length > 0;
    if (scheduled) setImmediate(flush);
  };

  return item =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!scheduled) setImmediate(flush);
      scheduled = true;
    });
};
