import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { NoAccess } from '@/components/common/NoAccess';
import { QueryState } from '@/components/common/QueryState';
import {
  Button,
  confirm,
  EmptyState,
  IconButton,
  Screen,
  SettingsGroup,
  SettingsRow,
  Text,
} from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useBeacons } from '@/hooks/useBeacons';
import { useUser } from '@/hooks/useUser';
import { removeResource } from '@/services/beacons/resources';
import type { BeaconResource } from '@outdoor/contract/beacons';

export const BeaconsScreen = () => {
  const navigation = useNavigation();
  const query = useBeacons();
  const remove = useAction(async ({ id, title }: BeaconResource) => {
    const question = { title: `Remove ${title}?`, action: 'Remove', destructive: true };
    if (await confirm(question)) await removeResource(id);
  });
  if (useUser().role !== 'teacher') return <NoAccess />;

  const renderResource = (resource: BeaconResource) => (
    <View key={resource.id} className="flex-row items-center">
      <View className="flex-1">
        <SettingsRow
          icon="bluetooth"
          trailing={false}
          label={resource.title}
          description={`Major ${resource.major}, minor ${resource.minor}`}
          onPress={() => navigation.navigate('BeaconEditor', { resourceId: resource.id })}
        />
      </View>
      <IconButton
        icon="trash-outline"
        label={`Remove ${resource.title}`}
        color="danger"
        onPress={() => remove.run(resource)}
      />
    </View>
  );

  return (
    <Screen onRefresh={query.refetch}>
      <Text color="muted">
        Give a beacon in the city a title, a text and a link. Whoever has beacon notifications on is
        told about it as they pass. All teachers share this list.
      </Text>
      <Button title="Add resource" icon="add" onPress={() => navigation.navigate('BeaconEditor')} />
      <QueryState inline query={query}>
        {items =>
          items.length > 0 ? (
            <SettingsGroup>{items.map(renderResource)}</SettingsGroup>
          ) : (
            <EmptyState icon="bluetooth" title="No beacon resources yet" />
          )
        }
      </QueryState>
    </Screen>
  );
};
