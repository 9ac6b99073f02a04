import { useState } from 'react';

import { SettingsGroup, SettingsRow, Sheet, Text } from '@/components/ui';
import { useMyParentLinks } from '@/hooks/useParentLinks';
import { useUser } from '@/hooks/useUser';

import { LinkCodePanel } from './LinkCodePanel';

/** For a pupil: who follows them, and the code that lets a parent ask to. */
export const MyParents = () => {
  const { id, displayName, linkCode } = useUser();
  const links = useMyParentLinks().data ?? [];
  const [showingCode, setShowingCode] = useState(false);
  return (
    <>
      <SettingsGroup title="My family">
        {links.map(link => (
          <SettingsRow
            key={link.id}
            icon="heart-outline"
            label={link.parentName}
            description="Sees where you are during an outing"
          />
        ))}
        <SettingsRow
          icon="link-outline"
          label="Link a parent"
          description="Show them your link code"
          onPress={() => setShowingCode(true)}
        />
      </SettingsGroup>
      <Sheet visible={showingCode} title="Link a parent" onClose={() => setShowingCode(false)}>
        <Text color="muted">
          Give this code only to your own family. They enter it in their app, and your teacher
          confirms them.
        </Text>
        {!!linkCode && <LinkCodePanel pupilId={id} name={displayName} code={linkCode} />}
      </Sheet>
    </>
  );
};
