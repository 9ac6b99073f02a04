import { useCallback } from 'react';

import { personFacts } from '@/components/safety/personFacts';
import { PersonRow } from '@/components/safety/PersonRow';
import { Text } from '@/components/ui';
import type { Outing } from '@/hooks/usePeople';
import { byName } from '@/services/safety/board';
import { STATE_RANK, type Person } from '@/services/safety/people';
import type { MapFocus } from '@/store/mapFocusStore';
import type { HelpRequest } from '@outdoor/contract/help';

/** A longer list would slow the map down, and the safety board has everyone. */
const MOST_ROWS = 40;

interface FocusListProps {
  people: Person[];
  outing: Outing;
  requests: HelpRequest[];
  onFocus: (focus: MapFocus) => void;
}

/** The people in focus, worst first. A tap picks one out on the map. */
export const FocusList = ({ people, outing, requests, onFocus }: FocusListProps) => {
  const choose = useCallback((id: string) => onFocus({ kind: 'people', ids: [id] }), [onFocus]);
  const helpOf = ({ id }: Person) => requests.find(({ userId }) => userId === id);
  const rankOf = (person: Person): number => (helpOf(person) ? -1 : STATE_RANK[person.state]);
  const listed = [...people]
    .sort((a, b) => rankOf(a) - rankOf(b) || byName(a, b))
    .slice(0, MOST_ROWS);
  return (
    <>
      {listed.map(person => {
        const facts = personFacts(person, helpOf(person), outing.here, outing.now);
        return <PersonRow key={person.id} facts={facts} onPress={choose} />;
      })}
      {people.length > listed.length && (
        <Text variant="small" color="muted">
          {`And ${people.length - listed.length} more.`}
        </Text>
      )}
      {people.length === 0 && <Text color="muted">Nobody here.</Text>}
    </>
  );
};
