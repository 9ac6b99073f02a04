import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';

import { coursesQuery } from '@/hooks/useCourses';
import { queryClient } from '@/services/api/queryClient';
import { helpRequestsQuery } from '@/services/help/requests';
import { useLocationStore } from '@/services/location/position';
import { useAlertStore } from '@/services/notifications/alertAccess';
import { onServerEvent, onSocketConnected } from '@/services/socket/events';
import { courseEvents, type Course } from '@outdoor/contract/courses';
import { memberEvents } from '@outdoor/contract/members';
import { toIso } from '@outdoor/contract/time';

import { sendCheckIn } from './checkIn';
import type { Reporter } from './reporter';

/** Tells the reporter of all that changes what it should do. Returns a function that stops. */
export const watchCourses = (userId: string, reporter: Reporter): (() => void) => {
  const courses = new InfiniteQueryObserver(queryClient, coursesQuery);
  const listed = (): Course[] =>
    courses.getCurrentResult().data?.pages.flatMap(page => page.items) ?? [];
  const toldReady = new Set<string>();

  /** A check-in with no fix puts this phone on the teacher's readiness list. */
  const reportReadiness = (): void => {
    for (const { id, status } of listed()) {
      if (status !== 'draft' || toldReady.has(id)) continue;
      toldReady.add(id);
      const body = () => ({ sentAt: toIso(Date.now()), fixes: [] });
      sendCheckIn(userId, id, body).catch(() => toldReady.delete(id));
    }
  };

  const follow = (): void => {
    void reporter.follow(listed());
    reportReadiness();
  };

  const reportAccess = ({ access }: { access: unknown }, before: { access: unknown }): void => {
    if (!before.access || access === before.access) return;
    toldReady.clear();
    reportReadiness();
    void reporter.prompt();
  };

  const stops = [
    courses.subscribe(follow),
    new QueryObserver(queryClient, helpRequestsQuery).subscribe(
      () => void reporter.follow(listed())
    ),
    onServerEvent(courseEvents.status, course => void reporter.follow([course])),
    onServerEvent(courseEvents.gone, ({ courseId }) => void reporter.prompt(courseId)),
    // The reply tells whether a pupil marked as not attending, or as back, is to share.
    onServerEvent(memberEvents.update, member => {
      if (member.userId === userId) void reporter.prompt(member.courseId);
    }),
    onSocketConnected(() => void reporter.prompt()),
    useLocationStore.subscribe(reportAccess),
    useAlertStore.subscribe(reportAccess),
  ];
  follow();
  return () => stops.forEach(stop => stop());
};
