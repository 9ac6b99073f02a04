import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { helpRequestsQuery } from '@/services/help/requests';
import { byUrgency, isUnresolved, type HelpRequest } from '@outdoor/contract/help';

/** The unresolved requests of one course, or of all: unanswered first, the oldest on top. */
export const useUnresolvedHelp = (courseId?: string): HelpRequest[] => {
  const { data } = useQuery(helpRequestsQuery);
  return useMemo(
    () =>
      (data ?? [])
        .filter(request => isUnresolved(request) && (!courseId || request.courseId === courseId))
        .sort(byUrgency),
    [data, courseId]
  );
};
