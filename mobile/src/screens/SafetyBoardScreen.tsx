import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { BoardData } from '@/components/safety/BoardData';
import { BoardHeader } from '@/components/safety/BoardHeader';
import { CardList } from '@/components/safety/CardList';
import { EntrySheet } from '@/components/safety/EntrySheet';
import { ListPupilForm } from '@/components/safety/ListPupilForm';
import { entryFacts } from '@/components/safety/personFacts';
import { PersonRow } from '@/components/safety/PersonRow';
import { Button } from '@/components/ui';
import { useBoard } from '@/hooks/useBoard';
import { usePeople } from '@/hooks/usePeople';
import type { ScreenProps } from '@/navigation/types';
import type { Course } from '@outdoor/contract/courses';

const SafetyBoard = ({ course }: { course: Course }) => {
  const navigation = useNavigation();
  const outing = usePeople(course);
  const board = useBoard(course, outing);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = board.entries.find(({ id }) => id === openId);
  const pressing = board.entries.filter(({ needsAttention }) => needsAttention);
  const others = board.entries.filter(({ needsAttention }) => !needsAttention);

  return (
    <>
      <CardList
        summary={<BoardHeader course={course} outing={outing} board={board} />}
        footer={
          <View className="gap-3 pt-4">
            {outing.status !== 'ended' && <ListPupilForm courseId={course.id} />}
            {outing.status !== 'draft' && (
              <Button
                title="All help requests"
                icon="alert-circle-outline"
                variant="outline"
                onPress={() => navigation.navigate('HelpPanel', { courseId: course.id })}
              />
            )}
          </View>
        }
        sections={[
          {
            key: 'pressing',
            title: outing.status === 'draft' ? 'Not ready' : 'Needs attention',
            data: pressing,
          },
          { key: 'others', title: pressing.length ? 'Everyone else' : 'Everyone', data: others },
        ]}
        renderRow={entry => <PersonRow facts={entryFacts(entry, outing)} onPress={setOpenId} />}
      />
      {open && (
        <EntrySheet
          courseId={course.id}
          entry={open}
          outing={outing}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
};

export const SafetyBoardScreen = ({ route }: ScreenProps<'SafetyBoard'>) => (
  <BoardData courseId={route.params.courseId}>
    {course => <SafetyBoard course={course} />}
  </BoardData>
);
