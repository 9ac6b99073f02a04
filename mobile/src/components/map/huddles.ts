import { between, type Point } from '@outdoor/contract/geo';

import { project, type Pixel } from './viewport';

/** The room that a marker and its label take, in points. */
const MARKER_WIDTH = 84;
const MARKER_HEIGHT = 76;

/** Those who stand too close together, at this zoom, to have a marker each. */
export interface Huddle<Item> {
  /** In the order in which they were given. */
  items: [Item, ...Item[]];
  centre: Point;
}

/** Gathers items until no two markers overlap. */
export const huddle = <Item>(
  items: Item[],
  placeOf: (item: Item) => Point,
  zoom: number,
  width: number = MARKER_WIDTH
): Huddle<Item>[] => {
  if (items[0] === undefined) return [];
  const view = { centre: placeOf(items[0]), zoom };
  const placed: (Huddle<Item> & { pixel: Pixel })[] = [];
  const overlapping = ({ x, y }: Pixel) =>
    placed.find(
      ({ pixel }) => Math.abs(pixel.x - x) < width && Math.abs(pixel.y - y) < MARKER_HEIGHT
    );

  for (const item of items) {
    let current: Huddle<Item> = { items: [item], centre: placeOf(item) };
    let pixel = project(current.centre, view);
    // Joining moves the marker, which may then touch another.
    for (let other = overlapping(pixel); other; other = overlapping(pixel)) {
      placed.splice(placed.indexOf(other), 1);
      const share = current.items.length / (other.items.length + current.items.length);
      current = {
        items: [...other.items, ...current.items],
        centre: between(other.centre, current.centre, share),
      };
      pixel = project(current.centre, view);
    }
    placed.push({ ...current, pixel });
  }

  const rank = new Map(items.map((item, index) => [item, index]));
  const byRank = (a: Item, b: Item): number => (rank.get(a) ?? 0) - (rank.get(b) ?? 0);
  return placed
    .map(({ items: gathered, centre }) => ({ items: gathered.sort(byRank), centre }))
    .sort((a, b) => byRank(a.items[0], b.items[0]));
};
