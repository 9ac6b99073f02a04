import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState, Text } from '@/components/ui';
import { useUnresolvedHelp } from '@/hooks/useHelpRequests';
import type { Outing } from '@/hooks/usePeople';
import type { Person } from '@/services/safety/people';
import { focusMap, useMapFocusStore, type MapFocus } from '@/store/mapFocusStore';
import { TABLET_WIDTH } from '@/theme/tokens';
import type { Course } from '@outdoor/contract/courses';
import type { HelpRequest } from '@outdoor/contract/help';

import { CHIPS_HEIGHT, FocusChips } from './FocusChips';
import { FocusList } from './FocusList';
import { EVERYONE, focusedPeople, overviewOf } from './framing';
import { hasPlace } from './HelpPins';
import { MapPanel } from './MapPanel';
import { PeopleMap } from './PeopleMap';

const IDLE = {
  draft: {
    title: 'The outing has not started',
    message: 'Positions appear here once the teacher starts it. Until then nobody is tracked.',
  },
  ended: {
    title: 'The outing has ended',
    message: 'Nobody is being tracked, and positions are no longer shown.',
  },
};

const PARENT_NOTE =
  '“No signal” usually means poor coverage, not trouble. The marker stays at the last known place.';

const titleOf = (focus: MapFocus, course: Course, people: Person[]): string => {
  if (focus.kind === 'all') return 'Everyone';
  if (focus.kind === 'unplaced') return 'Not on the map';
  if (focus.kind === 'group') {
    return course.groups.find(({ id }) => id === focus.groupId)?.name ?? 'Group';
  }
  if (people.length !== 1) return `${people.length} people`;
  if (!people[0]?.position) return 'Not on the map';
  return course.myRole === 'teacher' ? 'Position and last 30 minutes' : 'Position';
};

/** The map with its chips and its panel, as each role needs them. */
export const CourseMap = ({ course, outing }: { course: Course; outing: Outing }) => {
  const navigation = useNavigation();
  const { status, people } = outing;
  const unresolved = useUnresolvedHelp(course.id);
  const requests = useMemo(() => unresolved.filter(hasPlace), [unresolved]);
  const chosenFocus = useMapFocusStore(state => state[course.id]);
  const focus = (status === 'active' && chosenFocus) || EVERYONE;
  const setFocus = useCallback((next: MapFocus) => focusMap(course.id, next), [course.id]);
  const [panelHeight, setPanelHeight] = useState(0);
  const beside = useWindowDimensions().width >= TABLET_WIDTH;
  const onHeight = beside ? undefined : setPanelHeight;

  const overview = overviewOf(course, outing, requests);
  if (status !== 'active' && overview.length === 0) {
    return (
      <View className="flex-1 justify-center">
        <EmptyState icon="map-outline" title={IDLE[status].title} message={IDLE[status].message} />
      </View>
    );
  }

  const isParent = course.myRole === 'parent';
  const hasChips = status === 'active' && !isParent;
  const hasPanel = beside || !hasChips || focus.kind !== 'all';
  const listed = isParent ? people : focusedPeople(focus, people);
  const showAll = focus.kind === 'all' ? undefined : () => setFocus({ kind: 'all' });
  const family = people.length > 1 ? 'Your children' : 'Your child';
  const title = isParent ? family : titleOf(focus, course, listed);

  const openHelp = ({ id, userId }: HelpRequest): void => {
    if (course.myRole === 'teacher') navigation.navigate('HelpPanel', { requestId: id });
    else if (userId) setFocus({ kind: 'people', ids: [userId] });
  };

  return (
    <View className="flex-1 flex-row-reverse">
      <View className="flex-1">
        <PeopleMap
          course={course}
          outing={outing}
          requests={requests}
          overview={overview}
          focus={focus}
          onFocus={setFocus}
          onPressGround={() => showAll?.()}
          onPressHelp={openHelp}
          covered={{
            top: hasChips ? CHIPS_HEIGHT : 0,
            bottom: hasPanel && !beside ? panelHeight : 0,
          }}
        />
        {hasChips && (
          <FocusChips
            groups={course.groups.filter(({ id }) => people.some(({ group }) => group?.id === id))}
            people={people}
            focus={focus}
            onFocus={setFocus}
          />
        )}
      </View>
      {status !== 'active' && (
        <MapPanel title={IDLE[status].title} onHeight={onHeight}>
          <Text>{IDLE[status].message}</Text>
        </MapPanel>
      )}
      {status === 'active' && hasPanel && (
        <MapPanel title={title} onClose={showAll} onHeight={onHeight}>
          <FocusList people={listed} outing={outing} requests={unresolved} onFocus={setFocus} />
          {isParent && (
            <Text variant="small" color="muted">
              {PARENT_NOTE}
            </Text>
          )}
        </MapPanel>
      )}
    </View>
  );
};
