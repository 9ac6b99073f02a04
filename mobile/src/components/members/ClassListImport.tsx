import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormError } from '@/components/common/FormError';
import { Banner, Button, confirm, FormField, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { importClassList, previewClassList } from '@/services/courses/members';
import { readTextFile } from '@/services/documents/files';
import { pickDocument } from '@/services/documents/pick';
import { formatCount } from '@/utils/format';
import { newId } from '@/utils/newId';
import { LIMITS } from '@outdoor/contract/limits';
import {
  CLASS_LIST_MAX_CHARACTERS,
  classListSchema,
  type ClassListPreview,
  type Credentials,
} from '@outdoor/contract/school-accounts';

import { ClassListReview } from './ClassListReview';

// Windows and some Android file providers give a CSV file the type of Excel.
const FILE_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];
const MAX_FILE_BYTES = 3 * CLASS_LIST_MAX_CHARACTERS;

const actionFor = (newcomers: number, withAccount: number): string => {
  if (newcomers === 0) return 'Show the passwords';
  return withAccount > 0
    ? `Add ${formatCount(newcomers, 'pupil')}`
    : `Create ${formatCount(newcomers, 'account')}`;
};

interface ClassListImportProps {
  courseId: string;
  onCreated: (accounts: Credentials[]) => void;
}

export const ClassListImport = ({ courseId, onCreated }: ClassListImportProps) => {
  const form = useForm({ resolver: zodResolver(classListSchema), defaultValues: { text: '' } });
  const typed = useWatch({ control: form.control, name: 'text' });
  const [checked, setChecked] = useState<ClassListPreview & { text: string }>();
  const [samePupils, setSamePupils] = useState<string[]>([]);
  // With the same id, an import whose reply was lost gives its passwords again.
  const [id] = useState(newId);
  const [wasSent, setWasSent] = useState(false);
  // Accounts are only ever made from the text that was previewed.
  const preview = checked?.text === typed ? checked : undefined;
  const newCount = preview?.pupils.filter(pupil => !pupil.alreadyInCourse).length ?? 0;
  const worthSending = newCount > 0 || wasSent;
  useLeaveGuard(typed.trim() !== '' && (!preview || worthSending));

  const { submit, busy } = useSubmit(form, async ({ text }) => {
    if (preview && worthSending) {
      setWasSent(true);
      return onCreated(await importClassList(courseId, { id, text, samePupils }));
    }
    const found = await previewClassList(courseId, text);
    setSamePupils(
      found.pupils.flatMap(({ namesake }) => (namesake?.likely ? [namesake.userId] : []))
    );
    setChecked({ ...found, text });
  });

  const choose = useAction(async () => {
    const file = await pickDocument(FILE_TYPES);
    if (!file) return;
    if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) {
      return form.setError('text', { message: `${file.name} is too large for a class list` });
    }
    const question = { title: `Replace the list with ${file.name}?`, action: 'Replace list' };
    if (typed.trim() && !(await confirm(question))) return;
    form.setValue('text', await readTextFile(file.uri), { shouldValidate: true });
  });

  return (
    <>
      <Text color="muted">
        For pupils with no e-mail. Each gets a username and a password, and joins this course.
      </Text>
      <FormField
        control={form.control}
        name="text"
        label="Class list"
        kind="list"
        placeholder={'Name, Group\nMei Lin, Otters\nTom Reed, Herons'}
        hint={`One pupil on each line, up to ${LIMITS.classListRows}. You can paste from a spreadsheet.`}
      />
      <Button
        title="Choose a CSV file"
        icon="document-outline"
        variant="outline"
        onPress={choose.run}
      />
      {preview && (
        <ClassListReview preview={preview} samePupils={samePupils} onChange={setSamePupils} />
      )}
      <FormError control={form.control} />
      {preview && !worthSending ? (
        <Banner tone="success" message="Everyone in this list is already in the course." />
      ) : (
        <Button
          title={preview ? actionFor(newCount, samePupils.length) : 'Preview'}
          busy={busy}
          onPress={submit}
        />
      )}
    </>
  );
};
