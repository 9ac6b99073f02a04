import { View } from 'react-native';

import { Chip } from '@/components/ui';
import type { Person } from '@/services/safety/people';
import type { MapFocus } from '@/store/mapFocusStore';
import { TAPS } from '@/theme/taps';
import type { Group } from '@outdoor/contract/courses';

import { ChipRow } from './ChipRow';
import { focusedPeople } from './framing';

export const CHIPS_HEIGHT = 54;

interface FocusChipsProps {
  /** The groups that can be fitted. */
  groups: Group[];
  people: Person[];
  focus: MapFocus;
  onFocus: (focus: MapFocus) => void;
}

export const FocusChips = ({ groups, people, focus, onFocus }: FocusChipsProps) => {
  const unplaced = focusedPeople({ kind: 'unplaced' }, people).length;
  return (
    <View className="absolute inset-x-0 top-2.5 flex-row" style={TAPS.onChildren}>
      <ChipRow>
        <Chip
          label="Everyone"
          selected={focus.kind === 'all'}
          onPress={() => onFocus({ kind: 'all' })}
        />
        {unplaced > 0 && (
          <Chip
            label={`${unplaced} not on map`}
            icon="eye-off-outline"
            selected={focus.kind === 'unplaced'}
            onPress={() => onFocus({ kind: 'unplaced' })}
          />
        )}
        {groups.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            dot={color}
            selected={focus.kind === 'group' && focus.groupId === id}
            onPress={() => onFocus({ kind: 'group', groupId: id })}
          />
        ))}
      </ChipRow>
    </View>
  );
};
