import { useState } from 'react';

import { OneFieldForm } from '@/components/common/OneFieldForm';
import { Button, Sheet, toast } from '@/components/ui';
import { useRepeatableId } from '@/hooks/useRepeatableId';
import { listPupil } from '@/services/safety/safety';
import { displayNameSchema } from '@outdoor/contract/accounts';

export const ListPupilForm = ({ courseId }: { courseId: string }) => {
  const [open, setOpen] = useState(false);
  const withId = useRepeatableId();
  const add = async (displayName: string): Promise<void> => {
    await withId(displayName, id => listPupil(courseId, { id, displayName }));
    toast(`${displayName} is on the list`);
  };
  return (
    <>
      <Button
        title="List a pupil with no phone"
        icon="person-add-outline"
        variant="outline"

        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Pupil with no phone" onClose={() => setOpen(false)}>
        <OneFieldForm
          label="Name"
          kind="name"
          hint="They are counted in roll calls, and are not on the map."
          rule={displayNameSchema}
          action="Add to the list"
          send={add}
        />
      </Sheet>
    </>
  );
};
