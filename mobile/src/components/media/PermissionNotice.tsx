import { View } from 'react-native';

import { Banner, Button } from '@/components/ui';
import { IS_PHONE, openSystemSettings } from '@/services/location/device';
import type { PickPermission } from '@/services/mediaPicker/types';

const NAMES: Record<PickPermission, string> = {
  camera: 'Camera',
  microphone: 'Microphone',
  album: 'Photo album',
};

const WHERE = IS_PHONE ? 'in Settings' : 'with the icon beside the address bar';

interface PermissionNoticeProps {
  permission: PickPermission;
  /** Opens the album, for a screen that has no button for it beside this notice. */
  onUseOther?: () => void;
  /** For where the album is no way round, as in a live stream. */
  noAlbum?: boolean;
}

export const PermissionNotice = ({ permission, onUseOther, noAlbum }: PermissionNoticeProps) => (
  <View className="gap-2">
    <Banner
      tone="warning"
      title={`${NAMES[permission]} access is off`}
      message={`Allow it ${WHERE} and try again${noAlbum ? '' : ', or choose from the album'}.`}
      action={IS_PHONE ? { title: 'Open Settings', onPress: openSystemSettings } : undefined}
    />
    {onUseOther && (
      <Button title="Choose from album" icon="images" variant="outline" onPress={onUseOther} />
    )}
  </View>
);
