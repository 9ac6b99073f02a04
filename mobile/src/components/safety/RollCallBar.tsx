import { View } from 'react-native';

import { ChipRow } from '@/components/map/ChipRow';
import { Button, Chip, ProgressBar, Text } from '@/components/ui';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import type { Group } from '@outdoor/contract/courses';

interface RollCallBarProps {
  present: number;
  expected: number;
  /** Absent while there is nobody to count. */
  finish?: { run: () => void; busy: boolean };
  groups: Group[];
  /** The group being counted, or null for the whole class. */
  groupId: string | null;
  onGroup: (groupId: string | null) => void;
}

/** Stays above the list: the count so far, Finish, and whom to count. */
export const RollCallBar = ({
  present,
  expected,
  finish,
  groups,
  groupId,
  onGroup,
}: RollCallBarProps) => (
  <View className="border-b border-line bg-card">
    <View className="w-full max-w-content gap-3 self-center py-3">
      <View className="flex-row items-center gap-4 px-4">
        <View className="flex-1 gap-1.5">
          <Text
            variant="heading"
            aria-live="polite"
            maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          >{`${present} of ${expected} present`}</Text>
          <ProgressBar label="Pupils ticked" value={expected ? present / expected : 0} />
        </View>
        <Button
          title="Finish"
          size="bar"
          className="min-w-24"
          disabled={!finish}
          busy={finish?.busy}
          onPress={() => finish?.run()}
        />
      </View>
      {groups.length > 0 && (
        <ChipRow>
          <Chip label="Whole class" selected={!groupId} onPress={() => onGroup(null)} />
          {groups.map(({ id, name, color }) => (
            <Chip
              key={id}
              label={name}
              dot={color}
              selected={id === groupId}
              onPress={() => onGroup(id)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  </View>
);
