import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useBoard } from '@/hooks/useBoard';
import type { Outing } from '@/hooks/usePeople';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import type { Course } from '@outdoor/contract/courses';

import { summaryOf } from './summary';
import { SummaryLine } from './SummaryLine';

/** The board's summary above the teacher's map. A tap opens the board. */
export const BoardLink = ({ course, outing }: { course: Course; outing: Outing }) => {
  const navigation = useNavigation();
  const summary = summaryOf(useBoard(course, outing), outing.status);
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens the safety board"
      onPress={() => navigation.navigate('SafetyBoard', { courseId: course.id })}
      className="border-b border-line bg-card active:opacity-70"
    >
      <View className="min-h-14 w-full flex-row items-center gap-1 py-2 pl-4 pr-2 md:pr-4">
        <SummaryLine summary={summary} growth={BAR_TEXT_GROWTH} />
        <Text variant="small" color="brand" bold maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
          Board
        </Text>
        <Icon name="chevron-forward" size={18} color="brand" />
      </View>
    </Pressable>
  );
};
