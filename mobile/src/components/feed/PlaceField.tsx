import { View } from 'react-native';

import { Button, Text, TextField } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { locateDraft } from '@/services/feed/draftPlace';
import { changeDraft, draftKey, type Draft, type DraftSlot } from '@/services/feed/drafts';
import { improveLocationAccess, refreshLocationAccess } from '@/services/location/position';
import { PLACES_CREDIT } from '@outdoor/contract/places';

interface PlaceFieldProps {
  slot: DraftSlot;
  draft: Draft;
  error?: string;
}

export const PlaceField = ({ slot, draft, error }: PlaceFieldProps) => {
  const key = draftKey(slot);
  const isAutomatic = !draft.placeEdited && draft.position !== null;
  const type = (placeName: string) => void changeDraft(key, { placeName, placeEdited: true });
  const locate = useAction(async () => {
    if ((await refreshLocationAccess()).state === 'off') await improveLocationAccess();
    await changeDraft(key, { placeEdited: false });
    await locateDraft(slot);
  });

  return (
    <View>
      <TextField
        label="Place (optional)"
        icon="location-outline"
        value={draft.placeName}
        onChangeText={type}
        placeholder={isAutomatic ? 'Named from your position when sent' : 'No place'}
        error={error}
      />
      {isAutomatic || draft.placeName ? (
        <Button
          title="Clear place"
          variant="plain"
          size="small"
          icon="close-circle-outline"
          onPress={() => type('')}
          className="self-start"
        />
      ) : (
        <Button
          title="Use my position"
          variant="plain"
          size="small"
          icon="locate"
          busy={locate.busy}
          onPress={locate.run}
          className="self-start"
        />
      )}
      <Text variant="caption" color="muted">
        {PLACES_CREDIT}
      </Text>
    </View>
  );
};
