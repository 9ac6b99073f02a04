import { Linking } from 'react-native';

import { WithResource } from '@/components/beacons/WithResource';
import { Button, Card, IconTile, Screen, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/navigation/types';

export const BeaconScreen = ({ route }: ScreenProps<'Beacon'>) => {
  const open = useAction((url: string) => Linking.openURL(url));
  return (
    <WithResource id={route.params.resourceId}>
      {({ title, body, url }) => (
        <Screen>
          <Card className="gap-3">
            <IconTile icon="school-outline" />
            <Text variant="title" role="heading">
              {title}
            </Text>
            {!!body && <Text selectable>{body}</Text>}
            {!!url && (
              <>
                <Button title="Open link" icon="open-outline" onPress={() => open.run(url)} />
                <Text variant="caption" color="muted" numberOfLines={2} selectable>
                  {url}
                </Text>
              </>
            )}
          </Card>
        </Screen>
      )}
    </WithResource>
  );
};
