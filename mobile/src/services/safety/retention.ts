import { QueryObserver, type Query } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { courseQuery, coursesQuery } from '@/hooks/useCourses';
import { membersQuery } from '@/hooks/useMembers';
import { isRefusal } from '@/services/api/errors';
import { queryClient } from '@/services/api/queryClient';
import { serverNow } from '@/store/connectionStore';
import type { Course } from '@outdoor/contract/courses';
import { SECOND } from '@outdoor/contract/time';

import { holdsPositions, isOver, positionsQuery } from './positions';
import { safetyQuery } from './safety';

const REVIEW_MS = 15 * SECOND;

const listedCourses = (): Course[] =>
  queryClient.getQueryData(coursesQuery.queryKey)?.pages.flatMap(({ items }) => items) ?? [];

const mustErase = ({ queryKey, state }: Query): boolean => {
  if (state.data === undefined) return false;
  if (isRefusal(state.error)) return true;
  const courseId = String(queryKey[1]);
  const details = queryClient.getQueryState(courseQuery(courseId).queryKey);
  const listedAt = queryClient.getQueryState(coursesQuery.queryKey)?.dataUpdatedAt ?? 0;
  const listed = listedCourses().find(({ id }) => id === courseId);
  const course = listedAt > (details?.dataUpdatedAt ?? 0) ? listed : (details?.data ?? listed);
  // The list holds every active course, so one that a later list lacks is over or out of reach.
  return course ? isOver(course, serverNow()) : listedAt > state.dataUpdatedAt;
};

const eraseSpentPositions = (): void => {
  for (const query of queryClient.getQueryCache().findAll({ predicate: holdsPositions })) {
    if (mustErase(query)) query.setState({ data: undefined, dataUpdatedAt: 0 });
  }
};

/** Observed queries are refetched after each outage, whichever screen is open. */
const holdBoard = (courseId: string): (() => void) => {
  const stops = [
    new QueryObserver(queryClient, courseQuery(courseId)),
    new QueryObserver(queryClient, membersQuery(courseId)),
    new QueryObserver(queryClient, positionsQuery(courseId)),
    new QueryObserver(queryClient, safetyQuery(courseId)),
  ].map(observer => observer.subscribe(() => undefined));
  return () => stops.forEach(stop => stop());
};

/**
 * Keeps a teacher's safety board on the device during an outing, ready for the moment the signal
 * goes, and erases everyone's positions when the outing ends or access to it goes.
 */
export const keepPositionsWhileNeeded = (): (() => void) => {
  const held = new Map<string, () => void>();
  let stopped = false;

  const review = (): void => {
    const running = listedCourses()
      .filter(course => course.myRole === 'teacher' && course.status === 'active')
      .filter(course => !stopped && !isOver(course, serverNow()))
      .map(({ id }) => id);
    for (const [courseId, release] of held) {
      if (running.includes(courseId)) continue;
      held.delete(courseId);
      release();
    }
    for (const courseId of running)
      if (!held.has(courseId)) held.set(courseId, holdBoard(courseId));
    eraseSpentPositions();
  };

  let due = false;
  const stopWatching = queryClient.getQueryCache().subscribe(({ type }) => {
    if (due || (type !== 'added' && type !== 'updated')) return;
    // Not at once: a review changes the cache that is reporting this change.
    due = true;
    queueMicrotask(() => {
      due = false;
      review();
    });
  });
  const timer = setInterval(review, REVIEW_MS);
  const appState = AppState.addEventListener('change', review);

  return () => {
    stopped = true;
    stopWatching();
    clearInterval(timer);
    appState.remove();
    review();
  };
};
