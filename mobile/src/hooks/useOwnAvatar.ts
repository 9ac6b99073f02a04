import { useEffect, useState } from 'react';

import { avatarChanges, type AvatarChange } from '@/services/avatar/pending';
import { localFileUri } from '@/services/localFiles';
import type { QueuedItem } from '@/services/queue/types';
import { logger } from '@/utils/logger';

import { useQueued } from './useQueued';
import { useUser } from './useUser';

export interface OwnAvatar {
  avatarUrl: string | null;
  /** A new picture that the server does not have yet. */
  localUri: string | null;
  change: QueuedItem<AvatarChange> | undefined;
}

/** Your own picture as it will be once sent. After a refusal, it is the old one again. */
export const useOwnAvatar = (): OwnAvatar => {
  const { avatarUrl } = useUser();
  const change = useQueued(avatarChanges).at(-1);
  const wanted = change?.status === 'refused' ? undefined : change?.payload;
  const name = wanted?.picture?.name;

  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    if (!name) return;
    localFileUri(name).then(
      uri => setFound({ name, uri }),
      (error: unknown) => logger.warn('The waiting picture is unreadable', error)
    );
  }, [name]);

  return {
    avatarUrl: wanted?.picture === null ? null : avatarUrl,
    localUri: found && found.name === name ? found.uri : null,
    change,
  };
};
