import { navigationRef } from '@/navigation/navigationRef';
import { interruptedPurpose } from '@/services/mediaPicker';
import { onServerEvent } from '@/services/socket/events';
import { avatarEvents } from '@outdoor/contract/media';

import { replaceCachedAvatar } from './cachedAvatars';
import { AVATAR_PURPOSES } from './purposes';
// Defines the queue's kind, so that a picture left from before a restart is sent.
import './pending';

/** Android may end the app while the camera is open. Account picks the photo up from there. */
const resumeInterruptedPick = async (): Promise<void> => {
  const purpose = await interruptedPurpose();
  if (purpose && Object.values(AVATAR_PURPOSES).includes(purpose)) {
    navigationRef.navigate('Account');
  }
};

export const startAvatar = (): void => {
  onServerEvent(avatarEvents.update, ({ userId, avatarUrl }) =>
    replaceCachedAvatar(userId, avatarUrl)
  );
  navigationRef.addListener('ready', () => void resumeInterruptedPick());
};
