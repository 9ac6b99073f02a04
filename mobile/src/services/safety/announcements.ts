import { infiniteQueryOptions } from '@tanstack/react-query';

import { courseKey } from '@/hooks/useCourses';
import { call } from '@/services/api/client';
import { patchQuery } from '@/services/courses/patchQuery';
import {
  announcementsApi,
  type Announcement,
  type NewAnnouncement,
} from '@outdoor/contract/announcements';

export const announcementsQuery = (id: string) =>
  infiniteQueryOptions({
    queryKey: [...courseKey(id), 'announcements'],
    queryFn: ({ pageParam }) =>
      call(announcementsApi.list, { params: { id }, query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    // One may have come during an outage, while no screen was showing the list.
    refetchOnMount: 'always',
    meta: { persist: true },
  });

/** A known one is kept, since receipts may have come since this copy was made. */
export const noteAnnouncement = (announcement: Announcement): void =>
  patchQuery(announcementsQuery(announcement.courseId).queryKey, list => {
    const [first, ...rest] = list.pages;
    const known = list.pages.some(({ items }) => items.some(({ id }) => id === announcement.id));
    if (!first || known) return list;
    return { ...list, pages: [{ ...first, items: [announcement, ...first.items] }, ...rest] };
  });

export const noteReceipt = (courseId: string, announcementId: string, userId: string): void => {
  const confirmed = (item: Announcement): Announcement =>
    item.id === announcementId && item.awaitingUserIds
      ? { ...item, awaitingUserIds: item.awaitingUserIds.filter(id => id !== userId) }
      : item;
  patchQuery(announcementsQuery(courseId).queryKey, list => ({
    ...list,
    pages: list.pages.map(page => ({ ...page, items: page.items.map(confirmed) })),
  }));
};

export const announce = (id: string, body: NewAnnouncement): Promise<void> =>
  call(announcementsApi.create, { params: { id }, body }).then(noteAnnouncement);
