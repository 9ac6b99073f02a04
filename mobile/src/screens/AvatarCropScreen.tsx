import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { CropEditor } from '@/components/avatar/CropEditor';
import { WebcamSheet } from '@/components/media/WebcamSheet';
import { useAvatarPicker } from '@/hooks/useAvatarPicker';
import { useAvatarDraft } from '@/services/avatar/editing';

export const AvatarCropScreen = () => {
  const navigation = useNavigation();
  const picker = useAvatarPicker();
  const draft = useAvatarDraft(state => state.draft);
  const [openedWithout] = useState(draft === null);

  // A browser can be reloaded here, or sent here by its history, with no photo at hand.
  useEffect(() => {
    if (openedWithout) navigation.dispatch(StackActions.popTo('Account'));
    return () => useAvatarDraft.setState({ draft: null });
  }, [navigation, openedWithout]);

  return (
    <>
      {draft && (
        <CropEditor
          key={draft.photo.uri}
          draft={draft}
          picker={picker}
          onSaved={navigation.goBack}
        />
      )}
      <WebcamSheet />
    </>
  );
};
