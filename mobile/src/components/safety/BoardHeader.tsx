import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { PhoneReadiness } from '@/components/help/PhoneReadiness';
import { Banner, Button, ButtonRow, Card } from '@/components/ui';
import type { Board } from '@/hooks/useBoard';
import type { Outing } from '@/hooks/usePeople';
import type { Course } from '@outdoor/contract/courses';

import { EndingSoonBanner } from './EndingSoonBanner';
import { LastDataBanner } from './LastDataBanner';
import { ReportButton } from './ReportButton';
import { RollCallStatus } from './RollCallStatus';
import { listNames, summaryOf } from './summary';
import { SummaryLine } from './SummaryLine';

/** From this many on, silence is more likely the place than the pupils. */
const SILENT_TOGETHER = 3;

interface BoardHeaderProps {
  course: Course;
  outing: Outing;
  board: Board;
}

export const BoardHeader = ({ course, outing, board }: BoardHeaderProps) => {
  const navigation = useNavigation();
  const { entries, safety } = board;
  const silent = entries.filter(({ warnings }) => warnings.includes('silent'));
  return (
    <View className="gap-3">
      <EndingSoonBanner course={course} now={outing.now} />
      <LastDataBanner outing={outing} />
      <Card className="gap-3">
        <View className="flex-row">
          <SummaryLine summary={summaryOf(board, outing.status)} />
        </View>
        <RollCallStatus courseId={course.id} last={safety.data?.lastRollCall} />
        <ButtonRow>
          <Button
            title="Roll call"
            icon="checkmark-done"
            size="small"
            disabled={!entries.some(({ isPupil }) => isPupil)}
            onPress={() => navigation.navigate('RollCall', { courseId: course.id })}
          />
          {outing.status !== 'draft' && <ReportButton courseId={course.id} />}
        </ButtonRow>
      </Card>
      {silent.length >= SILENT_TOGETHER && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={`${silent.length} phones are silent`}
          message={`${listNames(silent.map(({ name }) => name))}. If they are together, the place probably has no coverage.`}
        />
      )}
      {outing.status === 'draft' && <PhoneReadiness />}
    </View>
  );
};
