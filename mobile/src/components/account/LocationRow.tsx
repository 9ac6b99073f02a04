import { SettingsRow } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useLocationAccess } from '@/hooks/useDeviceAccess';
import { IS_PHONE } from '@/services/location/device';
import { improveLocationAccess } from '@/services/location/position';
import type { LocationAccess } from '@/services/location/types';
import type { Role } from '@outdoor/contract/accounts';

const statusOf = ({ state, background, canAsk, servicesOff }: LocationAccess): string => {
  if (servicesOff) return 'Off for the whole phone. Switch it on in Settings.';
  if (state === 'off') {
    return IS_PHONE || canAsk
      ? 'Off. Allow it so that you can be found on an outing.'
      : 'Off. Allow it with the icon beside the address bar.';
  }
  if (state === 'approximate') return 'Approximate only. Switch on precise location in Settings.';
  return background
    ? 'Always allowed. Shared only during an outing.'
    : 'Allowed while the app is open. Shared only during an outing.';
};

export const LocationRow = ({ role }: { role: Role }) => {
  const access = useLocationAccess();
  const improve = useAction(improveLocationAccess);
  if (role === 'parent') {
    return (
      <SettingsRow icon="location" label="Location" description="Parents are never tracked." />
    );
  }
  return (
    <SettingsRow
      icon="location"
      label="Location"
      description={access ? statusOf(access) : 'Checking…'}
      onPress={IS_PHONE || access?.canAsk ? improve.run : undefined}
    />
  );
};
