import { View } from 'react-native';

import { Banner, SwitchRow } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useUser } from '@/hooks/useUser';
import { removeObstacle, setBeaconNotify } from '@/services/beacons/access';
import { useScanStore, type Obstacle } from '@/services/beacons/scanner';
import { IS_PHONE } from '@/services/location/device';

const OBSTACLES: Record<Obstacle, { title: string; message: string; action?: string }> = {
  bluetooth_off: { title: 'Bluetooth needed', message: 'Switch on Bluetooth to find beacons.' },
  bluetooth_denied: {
    title: 'Bluetooth needed',
    message: 'Let this app use Bluetooth to find beacons.',
    action: 'Allow Bluetooth',
  },
  bluetooth_missing: {
    title: 'Bluetooth needed',
    message: 'This device has no Bluetooth that can find beacons.',
  },
  location: {
    title: 'Precise location needed',
    message: 'The phone shows beacons only to apps that have it. What it finds stays on the phone.',
    action: 'Allow location',
  },
  notifications: {
    title: 'Notifications needed',
    message: 'Allow them to be told about what is nearby.',
    action: 'Allow notifications',
  },
  failed: {
    title: 'The search for beacons has stopped',
    message: 'It starts again in a few minutes.',
  },
};

/** The row in Account settings, with whatever keeps it from working. */
export const BeaconSetting = () => {
  const { beaconNotify } = useUser();
  const obstacle = useScanStore(state => state.obstacle);
  const toggle = useAction(setBeaconNotify);
  const remedy = useAction(removeObstacle);
  const { title, message, action } = obstacle ? OBSTACLES[obstacle] : {};
  return (
    <View>
      <SwitchRow
        icon="bluetooth"
        label="Beacon notifications"
        description={
          IS_PHONE
            ? 'Learn about places that you pass while the app is open.'
            : 'This needs the phone app: a browser cannot find beacons.'
        }
        value={beaconNotify}
        disabled={toggle.busy}
        onChange={toggle.run}
      />
      {!!message && (
        <Banner
          tone="warning"
          className="mb-3"
          title={title}
          message={message}
          action={action ? { title: action, onPress: remedy.run, busy: remedy.busy } : undefined}
        />
      )}
    </View>
  );
};
