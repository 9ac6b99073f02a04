import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { FormError } from '@/components/common/FormError';
import { Button, Card, FormField, SwitchRow } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRepeatableId } from '@/hooks/useRepeatableId';
import { useSubmit } from '@/hooks/useSubmit';
import { announce } from '@/services/safety/announcements';
import { newAnnouncementSchema } from '@outdoor/contract/announcements';
import { countCharacters } from '@outdoor/contract/fields';
import { LIMITS } from '@outdoor/contract/limits';

/** Announcements are not queued: "meet at the gate now" must not arrive an hour late, unnoticed. */
export const Composer = ({ courseId }: { courseId: string }) => {
  const form = useForm({
    resolver: zodResolver(newAnnouncementSchema),
    defaultValues: { text: '', urgent: false },
  });
  const [text, urgent] = useWatch({ control: form.control, name: ['text', 'urgent'] });
  const withId = useRepeatableId();
  useLeaveGuard(text.trim() !== '');

  const { submit, busy } = useSubmit(form, async values => {
    await withId(values, id => announce(courseId, { ...values, id }));
    // What was typed during a slow send is the next announcement.
    if (form.getValues('text').trim() === values.text) form.reset();
  });

  return (
    <Card className="gap-1">
      <FormField
        control={form.control}
        name="text"
        label="Announcement"
        kind="multiline"
        placeholder="Tell everyone in this course"
        hint={`${countCharacters(text.trim())} of ${LIMITS.announcement} characters`}
      />
      <SwitchRow
        label="Mark urgent"
        description="Plays a sound and stays pinned"
        value={!!urgent}
        onChange={value => form.setValue('urgent', value)}
      />
      <FormError control={form.control} />
      <Button title="Send" icon="megaphone" busy={busy} onPress={submit} className="mt-1" />
    </Card>
  );
};
