import { useMemo, useState } from 'react';

import { useUnresolvedHelp } from '@/hooks/useHelpRequests';
import { usePeople } from '@/hooks/usePeople';
import type { MapFocus } from '@/store/mapFocusStore';
import type { Course } from '@outdoor/contract/courses';
import type { HelpRequest } from '@outdoor/contract/help';

import { EVERYONE, overviewOf } from './framing';
import { hasPlace } from './HelpPins';
import { PeopleMap } from './PeopleMap';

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

  // In so small a map a whole class would bury the request. Teachers show who is nearest.
  const people = outing.people.filter(({ role }) => !helpRequest || role === 'teacher');
  const overview =
    helpRequest && hasPlace(helpRequest)
      ? [helpRequest, ...(outing.here ? [outing.here] : [])]
      : overviewOf(course, outing, requests);

  return (
    <PeopleMap
      key={helpRequest?.id}
      embedded
      course={course}
      outing={{ ...outing, people }}
      requests={requests}
      overview={overview}

      focus={focus}
      onFocus={setFocus}
      onPressGround={showAll}
      onPressHelp={showAll}
    />
  );
};
