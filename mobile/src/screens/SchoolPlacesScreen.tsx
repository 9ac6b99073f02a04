import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { QueryState } from '@/components/common/QueryState';
import { AddPlaces } from '@/components/places/AddPlaces';
import { confirm, EmptyState, IconButton, SettingsRow } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { call } from '@/services/api/client';
import { HELP_CLEARANCE } from '@/theme/tokens';
import { placesApi, type Place } from '@outdoor/contract/places';

const COLUMN = 'w-full max-w-content self-center px-4 md:px-6';

export const SchoolPlacesScreen = () => {
  const places = useQuery({
    queryKey: ['places'],
    queryFn: async () => (await call(placesApi.list, {})).items,
  });
  const remove = useAction(async ({ id, name }: Place) => {
    if (!(await confirm({ title: `Remove ${name}?`, action: 'Remove', destructive: true }))) return;
    await call(placesApi.remove, { params: { id } });
    await places.refetch();
  });

  const header = (
    <View className={`${COLUMN} gap-4 py-4 md:pt-6`}>
      <AddPlaces onAdded={places.refetch} />
    </View>
  );

  const renderPlace = ({ item }: { item: Place }) => (
    <View className={COLUMN}>
      <View className="border-t border-line">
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
            ListEmptyComponent={<EmptyState icon="location-outline" title="No school places yet" />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: HELP_CLEARANCE }}
          />
        )}
      </QueryState>
    </View>
  );
};
