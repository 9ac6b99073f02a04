import { View } from 'react-native';

import { Banner, Button } from '@/components/ui';
import { IS_PHONE, openSystemSettings } from '@/services/location/device';
import type { PickPermission } from '@/services/mediaPicker/types';

const NAMES: Record<PickPermission, string> = {
  camera: 'Camera',
  microphone: 'Microphone',
  album: 'Photo album',
};

interface PermissionNoticeProps {
  permission: PickPermission;
  /** Opens the album, for a screen that has no button for it beside this notice. */
  onUseOther?: () => void;
}

export const PermissionNotice = ({ permission, onUseOther }: PermissionNoticeProps) => (
  <View className="gap-2">
    <Banner
      tone="warning"
      title={`${NAMES[permission]} access is off`}
      message={
        IS_PHONE
          ? 'Allow it in Settings and try again, or choose from the album.'
          : 'Allow it with the icon beside the address bar and try again, or choose from the album.'
      }
      action={IS_PHONE ? { title: 'Open Settings', onPress: openSystemSettings } : undefined}
    />
    {onUseOther && (
      <Button title="Choose from album" icon="images" variant="outline" onPress={onUseOther} />
    )}
  </View>
);
