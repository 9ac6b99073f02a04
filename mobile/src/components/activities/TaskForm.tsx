import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { EditorScreen } from '@/components/common/EditorScreen';
import { PointPicker } from '@/components/map/PointPicker';
import { Banner, Card, Choice, FormField } from '@/components/ui';
import { addTask, rewriteTask, taskFormOf, taskFormSchema } from '@/services/activities/design';
import { newId } from '@/utils/newId';
import { typedNumber } from '@/utils/typedNumber';
import { TASK_LIMITS, type Task, type TaskInput } from '@outdoor/contract/activities';
import type { Course } from '@outdoor/contract/courses';

import { TASK_KINDS } from './labels';

export const TaskForm = ({ course, task }: { course: Course; task?: Task }) => {
  const [id] = useState(newId);
  const form = useForm({ resolver: zodResolver(taskFormSchema), defaultValues: taskFormOf(task) });
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: point, fieldState } = useController({ control, name: 'point' });
  const radiusM = typedNumber(useWatch({ control, name: 'radiusM' }));
  const save = (input: TaskInput): Promise<void> =>
    task ? rewriteTask(task, input) : addTask(course.id, { ...input, id });

  return (
    <EditorScreen title={task ? `Edit task ${task.number}` : 'New task'} form={form} save={save}>
      <Card className="gap-4">
        {!task && (
          <Choice
            label="Kind of task"
            options={Object.values(TASK_KINDS)}
            value={kind.value}
            onChange={kind.onChange}
          />
        )}
        <FormField control={control} name="instructions" label="Instructions" kind="multiline" />
        {kind.value === 'question' && (
          <FormField
            control={control}
            name="answer"
            label="Answer"
            hint="Capital letters, accents and extra spaces make no difference."
          />
        )}
        <FormField control={control} name="points" label="Points" kind="number" />
      </Card>
      {kind.value === 'place' && (
        <Card className="gap-4">
          {!!fieldState.error?.message && (
            <Banner tone="danger" message={fieldState.error.message} />
          )}
          <PointPicker
            label="Place"
            value={point.value}
            onChange={point.onChange}
            radiusM={radiusM <= TASK_LIMITS.maxRadiusM ? radiusM : null}
            near={course.meetingPoint}
          />
          <FormField
            control={control}
            name="radiusM"
            label="Radius in metres"
            kind="number"
            hint="A group this close to the pin has reached the place."
          />
        </Card>
      )}
    </EditorScreen>
  );
};
