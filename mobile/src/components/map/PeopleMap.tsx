import { useQuery } from '@tanstack/react-query';
import { Fragment, useCallback, useMemo } from 'react';
import { Platform } from 'react-native';

import type { Outing } from '@/hooks/usePeople';
import { isPlaced, type PlacedPerson } from '@/services/safety/people';
import { trailQuery } from '@/services/safety/positions';
import type { MapFocus } from '@/store/mapFocusStore';
import { useColors } from '@/theme/useColors';
import type { Course } from '@outdoor/contract/courses';
import type { Point } from '@outdoor/contract/geo';
import type { HelpRequest } from '@outdoor/contract/help';
import { SECOND } from '@outdoor/contract/time';

import { chosenIdOf, frameOf } from './framing';
import { HelpPins, type PlacedRequest } from './HelpPins';
import { huddle, type Huddle } from './huddles';
import type { MapCanvasProps } from './MapCanvas';
import { MapView } from './MapView';
import { OwnPin } from './OwnPin';
import { peopleMarker } from './peopleMarker';
import { PeoplePin } from './PeoplePin';
import { PlacePin } from './PlacePin';
import { circleShape, trailShapes, type Shape } from './shapes';
import { isInView, type Size, type Viewpoint } from './viewport';

const TRAIL_REFRESH_MS = 30 * SECOND;
/** Rougher fixes would draw spikes that nobody walked. */
const TRAIL_ACCURACY_M = 100;
/** Markers this far past the edge are kept, so that they are there when the map is dragged. */
const BEYOND_EDGES = { top: -400, right: -400, bottom: -400, left: -400 };

interface PeopleMapProps extends Pick<MapCanvasProps, 'covered' | 'embedded'> {
  course: Course;
  outing: Outing;
  requests: PlacedRequest[];
  /** What stays in view while nobody is in focus. */
  overview: Point[];
  focus: MapFocus;
  onFocus: (focus: MapFocus) => void;
  onPressGround: () => void;
  onPressHelp: (request: HelpRequest) => void;
}

/** A course's people, help requests, meeting point and boundary on a map. */
export const PeopleMap = ({
  course,
  outing,
  requests,
  focus,
  onFocus,
  ...props
}: PeopleMapProps) => {
  const colors = useColors();
  const { meetingPoint, boundaryRadiusM } = course;
  const placed = outing.people.filter(isPlaced);
  const chosen = placed.find(({ id }) => id === chosenIdOf(focus));
  const fix = chosen?.position;

  const { data: trail } = useQuery({
    ...trailQuery(course.id, chosen?.id ?? 'nobody'),
    enabled: !!chosen && course.myRole === 'teacher',
    refetchInterval: TRAIL_REFRESH_MS,
  });

  const shapes = useMemo((): Shape[] => {
    const path = fix && trail ? [...trail.filter(({ at }) => at < fix.at), fix] : [];
    return [
      ...(meetingPoint && boundaryRadiusM
        ? [circleShape('boundary', meetingPoint, boundaryRadiusM, colors.brand)]
        : []),
      ...(fix ? [circleShape('accuracy', fix, fix.accuracyM, colors.brand)] : []),
      ...requests.flatMap(request =>
        request.accuracyM
          ? [circleShape('accuracy', request, request.accuracyM, colors.danger)]
          : []
      ),
      ...trailShapes(
        path.filter(({ accuracyM }) => accuracyM <= TRAIL_ACCURACY_M),
        colors.brand
      ),
    ];
  }, [meetingPoint, boundaryRadiusM, fix, trail, requests, colors]);

  const pressPeople = useCallback((ids: string[]) => onFocus({ kind: 'people', ids }), [onFocus]);

  const pinOf = (gathered: Huddle<PlacedPerson>, isChosen: boolean) => (
    <PeoplePin
      key={`${gathered.items[0].id}/${isChosen}`}
      marker={peopleMarker(gathered, isChosen, colors, outing.now)}
      onPress={pressPeople}
    />
  );

  const renderPins = (view: Viewpoint, size: Size) => {
    // A red sign stands for whoever asked for help.
    const unsigned = placed.filter(({ id }) => !requests.some(({ userId }) => userId === id));
    const own = unsigned.find(({ isMe, role }) => isMe && role === 'teacher');
    const others = unsigned.filter(person => person !== chosen && person !== own);
    const huddles = huddle(others, ({ position }) => position, view.zoom).filter(({ centre }) =>
      isInView(centre, view, size, BEYOND_EDGES)
    );
    const tappable = [...huddles.map(({ items }) => items[0].id).sort(), chosen?.id].join();
    return (
      <>
        <HelpPins
          requests={requests}
          zoom={view.zoom}
          now={outing.now}
          onPress={props.onPressHelp}
        />
        {/* Android gives a tap to the marker that was added first, so the rest follow help. */}
        <Fragment
          key={requests
            .map(({ id }) => id)
            .sort()
            .join()}
        >
          {huddles.map(gathered => pinOf(gathered, false))}
          {chosen &&
            chosen !== own &&
            unsigned.includes(chosen) &&
            pinOf({ items: [chosen], centre: chosen.position }, true)}
          {/* These take no tap, yet would swallow one meant for a person who was added later. */}
          <Fragment key={Platform.OS === 'android' ? tappable : 'places'}>
            {own && <OwnPin person={own} />}
            {outing.groupCentres.map(centre => {
              const name = course.groups.find(({ id }) => id === centre.groupId)?.name ?? 'Group';
              const title = `${name} (approx.)`;
              return <PlacePin key={centre.groupId} at={centre} title={title} icon="people" />;
            })}
            {meetingPoint && (
              <PlacePin
                at={meetingPoint}
                title={meetingPoint.label || 'Meeting point'}
                label={`Meeting point ${meetingPoint.label}`.trim()}
              />
            )}
          </Fragment>
        </Fragment>
      </>
    );
  };

  return (
    <MapView
      frame={frameOf(focus, outing.people, props.overview)}
      shapes={shapes}
      renderPins={renderPins}
      onPress={props.onPressGround}
      covered={props.covered}
      hasSigns={requests.length > 0}
      embedded={props.embedded}
    />
  );
};
