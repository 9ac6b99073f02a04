import { STATE_RANK, type PlacedPerson } from '@/services/safety/people';
import type { Palette } from '@/theme/tokens';
import type { Point } from '@outdoor/contract/geo';
import type { SignalState } from '@outdoor/contract/signal';

import type { Huddle } from './huddles';
import { accuracyOf, briefAge, briefName, markerColor, SIGNAL_LOOKS } from './signalLook';

const MOST_FACES = 3;
const MOST_NAMES_SPOKEN = 8;

/** All that one marker shows, as plain values that are cheap to compare. */
export interface PeopleMarker {
  ids: string[];
  at: Point;
  faces: { name: string; avatarUrl: string | null; color: string }[];
  title: string;
  detail: string | null;
  /** The worst state among them, and how many are in it. */
  state: SignalState;
  stateCount: number;
  label: string;
  chosen: boolean;
}

/** The worst off comes first, then one of each other colour, so a mixed huddle looks mixed. */
const facesOf = (worstFirst: PlacedPerson[], colors: Palette): PeopleMarker['faces'] => {
  const faces = worstFirst.map(person => ({
    name: person.name,
    avatarUrl: person.avatarUrl,
    color: markerColor(person, colors),
  }));
  const firstOfColor = new Map([...faces].reverse().map(face => [face.color, face]));
  const leading = faces.filter(face => firstOfColor.get(face.color) === face);
  return [...new Set([...leading, ...faces])].slice(0, MOST_FACES);
};

const huddleTitle = (people: PlacedPerson[]): string => {
  if (people.some(({ isMe }) => isMe)) return `You + ${people.length - 1}`;
  const group = people[0]?.group;
  const together = group && people.every(person => person.group?.id === group.id);
  return together ? group.name : `${people.length} people`;
};

export const peopleMarker = (
  { items: people, centre }: Huddle<PlacedPerson>,
  chosen: boolean,
  colors: Palette,
  now: number
): PeopleMarker => {
  const worstFirst = [...people].sort((a, b) => STATE_RANK[a.state] - STATE_RANK[b.state]);
  const worst = worstFirst[0] ?? people[0];
  const { state } = worst;
  const stateCount = people.filter(person => person.state === state).length;
  const shared = {
    ids: people.map(({ id }) => id),
    at: { lat: centre.lat, lng: centre.lng },
    faces: facesOf(worstFirst, colors),
    state,
    stateCount,
    chosen,
  };

  if (people.length === 1) {
    const { name, group, position } = worst;
    const fix = [briefAge(position.at, now), accuracyOf(position)];
    return {
      ...shared,
      title: chosen && !worst.isMe ? name : briefName(worst),
      detail: fix.join(' · '),
      label: [name, group?.name, SIGNAL_LOOKS[state].label, ...fix].filter(Boolean).join(', '),
    };
  }

  const oldest = people.map(({ position }) => position.at).sort()[0] ?? worst.position.at;
  const names = worstFirst.slice(0, MOST_NAMES_SPOKEN).map(({ name }) => name);
  return {
    ...shared,
    title: huddleTitle(people),
    detail: state === 'live' ? briefAge(oldest, now) : null,
    label: `${people.length} people, ${stateCount} ${SIGNAL_LOOKS[state].brief}: ${names.join(', ')}`,
  };
};
