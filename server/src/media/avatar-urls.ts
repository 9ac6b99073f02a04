import type { AvatarUrlOf } from '../accounts/views';
import type { Clock } from '../infra/clock';
import type { Db } from '../infra/database/tables';

export const createAvatarUrls =
  async (_db: Db, _clock: Clock): Promise<AvatarUrlOf> =>
  () =>
    null;
