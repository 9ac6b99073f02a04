import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Icon, Pill, Text } from '@/components/ui';
import { useColors } from '@/theme/useColors';
import { LOW_BATTERY } from '@outdoor/contract/signal';

import type { PersonFacts } from './personFacts';

const HIGH_BATTERY = 0.7;
const ROW = 'min-h-14 flex-row items-center gap-3 py-2.5';

const Battery = ({ level }: { level: number }) => {
  const color = level < LOW_BATTERY ? 'warning' : 'muted';
  const charged = level < HIGH_BATTERY ? 'battery-half' : 'battery-full';
  const percent = `${Math.round(level * 100)}%`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Battery ${percent}`}
      className="flex-row items-center gap-1"
    >
      <Icon name={level < LOW_BATTERY ? 'battery-dead' : charged} size={18} color={color} />
      <Text variant="caption" color={color} bold={level < LOW_BATTERY}>
        {percent}
      </Text>
    </View>
  );
};

interface PersonRowProps {
  facts: PersonFacts;
  onPress?: (id: string) => void;
}

const Row = ({ facts, onPress }: PersonRowProps) => {
  const colors = useColors();
  const content = (
    <>
      <Avatar
        name={facts.name}
        avatarUrl={facts.avatarUrl}
        size={44}
        ringColor={facts.groupColor ?? colors.brandFill}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text bold className="shrink grow">
            {facts.name}
          </Text>
          {facts.battery !== null && <Battery level={facts.battery} />}
        </View>
        {facts.lines.map((line, index) => (
          <Text key={index} variant="small" color="muted">
            {line}
          </Text>
        ))}
        {facts.flags.length > 0 && (
          <View className="mt-1 flex-row flex-wrap gap-1">
            {facts.flags.map(({ label, tone, icon }) => (
              <Pill key={label} label={label} tone={tone} icon={icon} />
            ))}
          </View>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      testID="person-row"
      onPress={() => onPress(facts.id)}
      className={`${ROW} active:opacity-60`}
    >
      {content}
    </Pressable>
  ) : (
    <View testID="person-row" className={ROW}>
      {content}
    </View>
  );
};

/** One person in a list. It is redrawn only when what it shows has changed. */
export const PersonRow = memo(
  Row,
  (before, after) =>
    before.onPress === after.onPress && JSON.stringify(before.facts) === JSON.stringify(after.facts)
);
