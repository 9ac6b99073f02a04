import { including, newestFirst, oldestFirst } from '@/services/feed/pages';

const item = (minute: number) => ({ id: `id${minute}`, createdAt: `2027-05-14T10:${minute}:00Z` });

const listOf = (pages: number[][], complete: boolean) => ({
  pageParams: [],
  pages: pages.map((minutes, index) => ({
    items: minutes.map(item),
    nextCursor: complete && index === pages.length - 1 ? undefined : 'more',
  })),
});

test.each([
  [
    'a new post goes first',
    50,
    [
      [50, 40, 30],
      [20, 15],
    ],
  ],
  [
    'an unhidden post returns to its place',
    25,
    [
      [40, 30],
      [25, 20, 15],
    ],
  ],
  [
    'a repeated event adds nothing',
    20,
    [
      [40, 30],
      [20, 15],
    ],
  ],
  [
    'a post of a page that is not loaded waits for that page',
    11,
    [
      [40, 30],
      [20, 15],
    ],
  ],
])('%s', (_name, minute, expected) => {
  const feed = listOf(
    [
      [40, 30],
      [20, 15],
    ],
    false
  );
  expect(including(feed, item(minute), newestFirst)).toEqual(listOf(expected, false));
});

test('a new comment goes to the end of a thread that is all loaded', () => {
  expect(including(listOf([[10, 20]], true), item(30), oldestFirst)).toEqual(
    listOf([[10, 20, 30]], true)
  );
});
