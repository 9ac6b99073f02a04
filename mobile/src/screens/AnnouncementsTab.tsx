import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import { AnnouncementCard } from '@/components/announcements/AnnouncementCard';
import { Composer } from '@/components/announcements/Composer';
import { MoreButton } from '@/components/common/MoreButton';
import { QueryState } from '@/components/common/QueryState';
import { Column, Columns, EmptyState, Screen } from '@/components/ui';
import type { CourseTabProps } from '@/navigation/types';
import { announcementsQuery } from '@/services/safety/announcements';
import type { Announcement } from '@outdoor/contract/announcements';

const pinnedThenNewest = ({ pages }: InfiniteData<{ items: Announcement[] }>): Announcement[] =>
  pages
    .flatMap(({ items }) => items)
    .sort(
      (a, b) =>
        Number(b.pinned) - Number(a.pinned) || Date.parse(b.createdAt) - Date.parse(a.createdAt)
    );

export const AnnouncementsTab = ({ course }: CourseTabProps) => {
  const query = useInfiniteQuery({ ...announcementsQuery(course.id), select: pinnedThenNewest });
  const isTeacher = course.myRole === 'teacher';
  return (
    <Screen wide={isTeacher} onRefresh={query.refetch}>
      <Columns>
        {isTeacher && (
          <Column side>
            <Composer courseId={course.id} />
          </Column>
        )}
        <Column>
          <QueryState inline query={query}>
            {announcements =>
              announcements.length > 0 ? (
                announcements.map(item => <AnnouncementCard key={item.id} announcement={item} />)
              ) : (
                <EmptyState
                  icon="megaphone-outline"
                  title="No announcements yet"
                  message={
                    isTeacher
                      ? 'What you send goes to every pupil, parent and teacher in this course.'
                      : 'You will be notified when a teacher sends one.'
                  }
                />
              )
            }
          </QueryState>
          <MoreButton title="Show earlier announcements" query={query} />
        </Column>
      </Columns>
    </Screen>
  );
};
