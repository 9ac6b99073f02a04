import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ButtonRow } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import type { AvatarPicker } from '@/hooks/useAvatarPicker';
import { useCrop } from '@/hooks/useCrop';
import type { Size } from '@/services/avatar/crop';
import { saveAvatar, type AvatarDraft } from '@/services/avatar/editing';
import { useOverlayStore } from '@/store/overlayStore';
import { HELP_CLEARANCE } from '@/theme/tokens';

import { CropControls } from './CropControls';
import { CropStage } from './CropStage';
import { PickProblemNotice } from './PickProblemNotice';

interface CropEditorProps {
  draft: AvatarDraft;
  picker: AvatarPicker;
  onSaved: () => void;
}

export const CropEditor = ({ draft: { photo, source }, picker, onSaved }: CropEditorProps) => {
  const crop = useCrop();
  const [stage, setStage] = useState<Size>();
  const { bottom } = useSafeAreaInsets();
  const clearance = useOverlayStore(state => (state.helpButtonShown ? HELP_CLEARANCE : 16));
  const save = useAction(async () => {
    await saveAvatar(photo, crop.live.get());
    onSaved();
  });

  return (
    <View className="flex-1 bg-card lg:flex-row">
      <View
        testID="crop-stage"
        className="min-h-48 flex-1 bg-black"
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setStage(layout)}
      >
        <GestureHandlerRootView>
          {stage && <CropStage photo={photo} crop={crop} stage={stage} />}
        </GestureHandlerRootView>
      </View>
      <ScrollView className="grow-0 lg:w-[380px]" contentContainerClassName="grow justify-center">
        <View
          className="w-full max-w-content gap-4 self-center px-4 pt-2"
          style={{ paddingBottom: bottom + clearance }}
        >
          <CropControls photo={photo} crop={crop} />
          {picker.problem && (
            <PickProblemNotice problem={picker.problem} onUseAlbum={() => picker.pick('album')} />
          )}
          <ButtonRow>
            <Button
              title={source === 'camera' ? 'Retake' : 'Choose again'}
              variant="outline"
              busy={picker.busyWith !== null}
              disabled={save.busy}
              onPress={() => picker.pick(source)}
            />
            <Button title="Save" icon="checkmark" busy={save.busy} onPress={save.run} />
          </ButtonRow>
        </View>
      </ScrollView>
    </View>
  );
};
