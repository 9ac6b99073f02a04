import { useNavigation } from '@react-navigation/native';

import { Button, Choice, confirm, Sheet, type ChoiceOption } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import type { Outing } from '@/hooks/usePeople';
import type { BoardEntry } from '@/services/safety/board';
import { takeRollCall, unlistPupil, type Mark } from '@/services/safety/safety';
import { focusMap } from '@/store/mapFocusStore';

import { entryFacts } from './personFacts';
import { PersonRow } from './PersonRow';

const MARKS: ChoiceOption<Mark['attendance']>[] = [
  { value: 'present', label: 'Present', icon: 'person' },
  { value: 'missing', label: 'Missing', icon: 'help' },
  { value: 'not_attending', label: 'Not attending', icon: 'home' },
];

interface EntrySheetProps {
  courseId: string;
  entry: BoardEntry;
  outing: Outing;
  onClose: () => void;
}

/** What a teacher can do about one person on the board. */
export const EntrySheet = ({ courseId, entry, outing, onClose }: EntrySheetProps) => {
  const navigation = useNavigation();
  const { id, name, person, help, attendance } = entry;

  const mark = useAction(async (chosen: Mark['attendance']) => {
    const stopsTracking = chosen === 'not_attending' && !!person?.position;
    const question = {
      title: `Stop tracking ${name}?`,
      message: 'A pupil who is not attending leaves the map. Choose Missing for one who is lost.',
      action: 'Mark as not attending',
      destructive: true,
    };
    if (chosen === attendance || (stopsTracking && !(await confirm(question)))) return;
    await takeRollCall(courseId, [{ pupilId: id, attendance: chosen }]);
  });

  const unlist = useAction(async () => {
    const question = { title: `Take ${name} off the list?`, action: 'Remove', destructive: true };
    if (await confirm(question)) await unlistPupil(courseId, id);
  });

  const showOnMap = (): void => {
    onClose();
    focusMap(courseId, { kind: 'people', ids: [id] });
    navigation.navigate('CourseDetail', { courseId, screen: 'Map' }, { pop: true });
  };

  return (
    <Sheet visible title={entry.isPupil ? 'Pupil' : 'Teacher'} onClose={onClose}>
      <PersonRow facts={entryFacts(entry, outing)} />
      {help && (
        <Button
          title="Open help request"
          variant="danger"
          icon="alert-circle"
          onPress={() => navigation.navigate('HelpPanel', { requestId: help.id })}
        />
      )}
      {person?.position && <Button title="Show on map" icon="map" onPress={showOnMap} />}
      {entry.isPupil && (
        <Choice
          label="Attendance"
          options={MARKS}
          value={attendance === 'expected' ? undefined : attendance}
          onChange={mark.run}
        />
      )}
      {!person && (
        <Button
          title="Take off the list"
          variant="dangerOutline"
          busy={unlist.busy}
          onPress={unlist.run}
        />
      )}
    </Sheet>
  );
};
