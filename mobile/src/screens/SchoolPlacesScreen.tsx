import { FlashList } from '@shopify/flash-list';
import { useMutation, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { QueryState } from '@/components/common/QueryState';
import { Banner, Button, confirm, IconButton, SettingsRow, Text, toast } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { call } from '@/services/api/client';
import { ApiError, messageOf } from '@/services/api/errors';
import { readTextFile } from '@/services/documents/files';
import { pickDocument } from '@/services/documents/pick';
import { HELP_CLEARANCE } from '@/theme/tokens';
import { formatCount } from '@/utils/format';
import {
  PLACE_LIMITS,
  PLACES_CREDIT,
  PLACES_FILE_TOO_LONG,
  placesApi,
  type Place,
} from '@outdoor/contract/places';

const COLUMN = 'w-full max-w-content self-center px-4';

export const SchoolPlacesScreen = () => {
  const places = useQuery({
    queryKey: ['places'],
    queryFn: async () => (await call(placesApi.list, {})).items,
  });
  const add = useMutation({
    mutationFn: async () => {
      // Systems disagree on the type of a CSV file, so the server judges it.
      const file = await pickDocument(['*/*']);
      if (!file) return;
      if ((file.sizeBytes ?? 0) > PLACE_LIMITS.fileCharacters) {
        throw new ApiError(413, { code: 'too_large', message: PLACES_FILE_TOO_LONG });
      }
      const text = await readTextFile(file.uri);
      const { added, alreadyKnown } = await call(placesApi.add, { body: { text } });
      await places.refetch();
      const known = alreadyKnown > 0 ? `, ${alreadyKnown} listed already` : '';
      toast(`${formatCount(added, 'place')} added${known}`);
    },
  });
  const remove = useAction(async ({ id, name }: Place) => {
    if (!(await confirm({ title: `Remove ${name}?`, action: 'Remove', destructive: true }))) return;
    await call(placesApi.remove, { params: { id } });
    await places.refetch();
  });

  const header = (
    <View className={`${COLUMN} gap-4 py-4`}>
      <Text color="muted">
        A post is tagged with the nearest town. Add the school’s own places, such as a pond or a
        temple, and they are used wherever they are nearer. The file needs the columns Name,
        Latitude and Longitude.
      </Text>
      <Button title="Add from a CSV file" icon="add" busy={add.isPending} onPress={add.mutate} />
      {add.error && (
        <Banner tone="danger" title="Nothing was added" message={messageOf(add.error)} />
      )}
      <Text variant="caption" color="muted">
        {PLACES_CREDIT}
      </Text>
    </View>
  );
  const renderPlace = ({ item }: { item: Place }) => (
    <View className={COLUMN}>
      <SettingsRow
        label={item.name}
        description={`${item.lat}, ${item.lng}`}
        icon="location"
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Remove ${item.name}`}
            color="danger"
            onPress={() => remove.run(item)}
          />
        }
      />
    </View>
  );

  return (
    <View className="flex-1 bg-page">
      <QueryState query={places}>
        {items => (
          <FlashList
            data={items}
            keyExtractor={place => place.id}
            renderItem={renderPlace}
            ListHeaderComponent={header}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: HELP_CLEARANCE }}
          />
        )}
      </QueryState>
    </View>
  );
};
