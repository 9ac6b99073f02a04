import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { BoardData } from '@/components/safety/BoardData';
import { CardList } from '@/components/safety/CardList';
import { RollCallBar } from '@/components/safety/RollCallBar';
import { RollCallRow } from '@/components/safety/RollCallRow';
import { listNames } from '@/components/safety/summary';
import { confirm, Text, toast } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useBoard } from '@/hooks/useBoard';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePeople } from '@/hooks/usePeople';
import type { ScreenProps } from '@/navigation/types';
import { byName, type BoardEntry } from '@/services/safety/board';
import { takeRollCall, type Mark } from '@/services/safety/safety';
import { formatCount } from '@/utils/format';
import type { Course } from '@outdoor/contract/courses';

const DISCARD = {
  title: 'Leave this roll call?',
  message: 'Your ticks have not been saved.',
  action: 'Leave',
  cancel: 'Keep counting',
  destructive: true,
};

/** Nobody is reported missing, or stops being tracked, by a slip of the thumb. */
const agreeTo = async (missing: BoardEntry[], leaving: BoardEntry[]): Promise<boolean> => {
  const named = (heading: string, entries: BoardEntry[]): string[] =>
    entries.length > 0 ? [`${heading}: ${listNames(entries.map(({ name }) => name))}.`] : [];
  const lines = [...named('Missing', missing), ...named('Not attending, so not tracked', leaving)];
  if (lines.length === 0) return true;
  return confirm({
    title: missing.length
      ? `${formatCount(missing.length, 'pupil')} not ticked`
      : 'Save roll call?',
    message: lines.join('\n\n'),
    action: 'Save roll call',
    cancel: 'Keep counting',
    destructive: missing.length > 0,
  });
};

const RollCall = ({ course }: { course: Course }) => {
  const navigation = useNavigation();
  const { entries } = useBoard(course, usePeople(course));
  const [tapped, setTapped] = useState<Record<string, Mark['attendance']>>({});
  const [groupId, setGroupId] = useState<string | null>(null);
  const release = useLeaveGuard(Object.keys(tapped).length > 0, DISCARD);
  const onMark = useCallback(
    (id: string, mark: Mark['attendance']) => setTapped(before => ({ ...before, [id]: mark })),
    []
  );

  const markOf = ({ id, attendance }: BoardEntry): Mark['attendance'] =>
    tapped[id] ?? (attendance === 'not_attending' ? attendance : 'missing');
  const pupils = entries.filter(({ isPupil }) => isPupil).sort(byName);
  const shown = pupils.filter(({ person }) => !groupId || person?.group?.id === groupId);
  // Ticks made under another group's chip are kept.
  const counted = pupils.filter(
    pupil => shown.includes(pupil) || (tapped[pupil.id] ?? 'missing') !== 'missing'
  );
  const marked = (mark: Mark['attendance']) => counted.filter(pupil => markOf(pupil) === mark);
  const present = marked('present').length;
  const expected = present + marked('missing').length;

  const finish = useAction(async () => {
    const leaving = marked('not_attending').filter(pupil => pupil.attendance !== 'not_attending');
    if (!(await agreeTo(marked('missing'), leaving))) return;
    const marks = counted.map(pupil => ({ pupilId: pupil.id, attendance: markOf(pupil) }));
    await takeRollCall(course.id, marks);
    toast(`Roll call saved: ${present} of ${expected} present`);
    release();
    navigation.goBack();
  });

  const section = (key: string, title: string, test: (pupil: BoardEntry) => boolean) => ({
    key,
    title,
    data: shown.filter(test),
  });

  return (
    <>
      <RollCallBar
        present={present}
        expected={expected}
        finish={counted.length > 0 ? finish : undefined}
        groups={course.groups}
        groupId={groupId}
        onGroup={setGroupId}
      />
      <CardList
        header={
          <Text variant="small" color="muted">
            {shown.length > 0
              ? 'Tap each pupil you can see. Tap the house for one who is not attending today.'
              : 'Nobody is in this group. Choose another, or the whole class.'}
          </Text>
        }
        sections={[
          ...course.groups.map(({ id, name }) =>
            section(id, name, ({ person }) => person?.group?.id === id)
          ),
          section(
            'ungrouped',
            course.groups.length ? 'No group' : 'Pupils',
            ({ person }) => !!person && !person.group
          ),
          section('listed', 'No phone', ({ person }) => !person),
        ]}
        renderRow={pupil => (
          <RollCallRow
            id={pupil.id}
            name={pupil.name}
            avatarUrl={pupil.person?.avatarUrl ?? null}
            groupColor={pupil.person?.group?.color}
            mark={markOf(pupil)}
            onMark={onMark}
          />
        )}
      />
    </>
  );
};

export const RollCallScreen = ({ route }: ScreenProps<'RollCall'>) => (
  <BoardData courseId={route.params.courseId}>{course => <RollCall course={course} />}</BoardData>
);
