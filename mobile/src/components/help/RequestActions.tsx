import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormError } from '@/components/common/FormError';
import { Button, ButtonRow, FormField, Sheet } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSubmit } from '@/hooks/useSubmit';
import { acknowledgeRequest, resolveRequest } from '@/services/help/actions';
import { navigateTo } from '@/services/help/phoneApps';
import { resolutionSchema, type HelpRequest } from '@outdoor/contract/help';

export const RequestActions = ({ request }: { request: HelpRequest }) => {
  const { id, status, lat, lng, displayName } = request;
  const [resolving, setResolving] = useState(false);
  const acknowledge = useAction(() => acknowledgeRequest(id));
  // The form outlives the sheet, so closing that loses no note.
  const form = useForm({ resolver: zodResolver(resolutionSchema), defaultValues: { note: '' } });
  const resolve = useSubmit(form, ({ note }) => resolveRequest(id, note || null));

  return (
    <>
      <ButtonRow>
        {status === 'open' ? (
          <Button
            title="Acknowledge"
            icon="walk"
            variant="danger"
            busy={acknowledge.busy}
            onPress={acknowledge.run}
          />
        ) : (
          <Button
            title="Resolve"
            icon="checkmark-circle"
            variant="solid"
            onPress={() => setResolving(true)}
          />
        )}
        {lat !== null && lng !== null && (
          <Button
            title="Navigate"
            hint="Opens the maps app"
            icon="navigate"
            variant="outline"
            onPress={() => navigateTo({ lat, lng })}
          />
        )}
      </ButtonRow>
      <Sheet
        visible={resolving}
        title={`Is ${displayName} all right?`}
        onClose={() => setResolving(false)}
      >
        <FormField
          control={form.control}
          name="note"
          kind="multiline"
          label="Note (optional)"
          hint="Only teachers see it. It goes into the outing report."
        />
        <FormError control={form.control} />
        <Button title="Mark as resolved" busy={resolve.busy} onPress={resolve.submit} />
      </Sheet>
    </>
  );
};
