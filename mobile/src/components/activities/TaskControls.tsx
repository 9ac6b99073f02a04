import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Text, TextField } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useDevicePosition } from '@/hooks/useDeviceAccess';
import { answerQuestion, claimPlace } from '@/services/activities/attempts';
import { placeOf } from '@/services/activities/design';
import { formatHeading } from '@/utils/formatHeading';
import { answerSchema, type Task, type TaskKind } from '@outdoor/contract/activities';

interface ControlProps {
  task: Task;
  sending: boolean;
}

const PlaceControl = ({ task, sending }: ControlProps) => {
  const here = useDevicePosition();
  const place = placeOf(task);
  const claim = useAction(() => claimPlace(task.id));
  return (
    <>
      {here && place && (
        <Text variant="small" color="muted">
          {formatHeading(here, place)}
        </Text>
      )}
      <Button title="We are here" icon="locate" busy={claim.busy || sending} onPress={claim.run} />
    </>
  );
};

const QuestionControl = ({ task, sending }: ControlProps) => {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const send = useAction(async () => {
    const answer = answerSchema.safeParse(typed);
    setError(answer.error?.issues[0]?.message);
    if (answer.success) await answerQuestion(task.id, answer.data);
  });
  return (
    <>
      <TextField
        label="Your answer"
        kind="verbatim"
        value={typed}
        onChangeText={setTyped}
        error={error}
        onSubmit={send.run}
      />
      <Button title="Send answer" busy={send.busy || sending} onPress={send.run} />
    </>
  );
};

const PhotoControl = ({ task: { id, courseId }, sending }: ControlProps) => {
  const navigation = useNavigation();
  return (
    <Button
      title="Take the photo"
      icon="camera"
      busy={sending}
      onPress={() => navigation.navigate('Capture', { courseId, taskId: id })}
    />
  );
};

/** What a pupil uses to attempt each kind of task. */
export const TASK_CONTROLS = {
  place: PlaceControl,
  question: QuestionControl,
  photo: PhotoControl,
} satisfies Record<TaskKind, unknown>;
