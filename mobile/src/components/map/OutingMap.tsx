import { useMemo, useState } from 'react';

import { useUnresolvedHelp } from '@/hooks/useHelpRequests';
import { usePeople } from '@/hooks/usePeople';
import type { MapFocus } from '@/store/mapFocusStore';
import type { Course } from '@outdoor/contract/courses';
import type { HelpRequest } from '@outdoor/contract/help';

import { EVERYONE, overviewOf } from './framing';
import { hasPlace } from './HelpPins';
import { PeopleMap } from './PeopleMap';

/** The red sign stands this much taller than other markers. */
const COVERED = { top: 28, bottom: 0 };

interface OutingMapProps {
  course: Course;
  /** Keeps this request and the viewer in view, also after the outing's end. */
  helpRequest?: HelpRequest;
}

/** A course's live map with no cards on it, to stand inside another screen. */
export const OutingMap = ({ course, helpRequest }: OutingMapProps) => {
  const outing = usePeople(course);
  const unresolved = useUnresolvedHelp(course.id);
  const requests = useMemo(() => unresolved.filter(hasPlace), [unresolved]);
  const [focus, setFocus] = useState<MapFocus>(EVERYONE);
  const showAll = (): void => setFocus({ kind: 'all' });

  const overview =
    helpRequest && hasPlace(helpRequest)
      ? [helpRequest, ...(outing.here ? [outing.here] : [])]
      : overviewOf(course, outing, requests);

  return (
    <PeopleMap
      key={helpRequest?.id}
      embedded
      course={course}
      outing={outing}
      requests={requests}
      overview={overview}
      covered={COVERED}
      focus={focus}
      onFocus={setFocus}
      onPressGround={showAll}
      onPressHelp={showAll}
    />
  );
};
