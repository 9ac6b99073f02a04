import { AVATAR_SIZES, avatarFile } from '@outdoor/contract/media';

import { MediaLinks } from './links';
import type { AvatarUrlOf } from '../accounts/views';
import type { Clock } from '../infra/clock';
import type { Db } from '../infra/database/tables';

export const AVATAR_FILE = avatarFile(AVATAR_SIZES.large);

export const createAvatarUrls = async (db: Db, clock: Clock): Promise<AvatarUrlOf> => {
  const links = await MediaLinks.open(db, clock);
  return (_ownerId, avatarId, viewerId) => avatarId && links.url(avatarId, AVATAR_FILE, viewerId);
};
