import type { InfiniteData } from '@tanstack/react-query';

interface Dated {
  id: string;
  createdAt: string;
}

type Pages<Item> = InfiniteData<{ items: Item[]; nextCursor?: string }>;

type Order = (a: Dated, b: Dated) => boolean;
export const oldestFirst: Order = (a, b) => a.createdAt + a.id < b.createdAt + b.id;
export const newestFirst: Order = (a, b) => oldestFirst(b, a);

export const mapItems = <Item>(
  list: Pages<Item>,
  change: (items: Item[], pageIndex: number) => Item[]
): Pages<Item> => ({
  ...list,
  pages: list.pages.map((page, index) => ({ ...page, items: change(page.items, index) })),
});

export const without = <Item extends Dated>(list: Pages<Item>, id: string): Pages<Item> =>
  mapItems(list, items => items.filter(item => item.id !== id));

/**
 * Adds an item in its place, unless it is there already. One that belongs to a page that is not
 * loaded yet is left to come with that page, or it would be listed twice.
 */
export const including = <Item extends Dated>(
  list: Pages<Item>,
  added: Item,
  comesBefore: Order
): Pages<Item> => {
  if (list.pages.some(page => page.items.some(item => item.id === added.id))) return list;
  const target = list.pages.findIndex(
    page => !page.nextCursor || page.items.some(item => comesBefore(added, item))
  );
  return mapItems(list, (items, index) =>
    index === target ? [...items, added].sort((a, b) => (comesBefore(a, b) ? -1 : 1)) : items
  );
};
