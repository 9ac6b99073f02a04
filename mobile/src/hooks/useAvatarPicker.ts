import { useEffect, useEffectEvent, useState } from 'react';

import { isRefusal } from '@/services/api/errors';
import { openPhoto, useAvatarDraft } from '@/services/avatar/editing';
import { AVATAR_PURPOSES } from '@/services/avatar/purposes';
import { pickMedia, recoverPick, type PickResult, type PickSource } from '@/services/mediaPicker';

export type PickProblem = Extract<PickResult, { status: 'denied' | 'failed' }>;

export interface AvatarPicker {
  pick: (source: PickSource) => void;
  /** The source whose photo is being fetched or opened. */
  busyWith: PickSource | null;
  problem: PickProblem | null;
  dismissProblem: () => void;
}

const UNREADABLE = 'This picture cannot be opened here. Choose another, or try again when online.';

/** Gets a photo into the avatar draft, then calls `onReady`. Anything else leaves the draft be. */
export const useAvatarPicker = (onReady?: () => void): AvatarPicker => {
  const [busyWith, setBusyWith] = useState<PickSource | null>(null);
  const [problem, setProblem] = useState<PickProblem | null>(null);

  const follow = async (
    source: PickSource,
    picking: PickResult | Promise<PickResult>
  ): Promise<void> => {
    setProblem(null);
    setBusyWith(source);
    try {
      const result = await picking;
      if (result.status === 'cancelled') return;
      if (result.status !== 'picked') return setProblem(result);
      useAvatarDraft.setState({ draft: { source, photo: await openPhoto(result.media) } });
      onReady?.();
    } catch (error) {
      setProblem({ status: 'failed', message: isRefusal(error) ? error.message : UNREADABLE });
    } finally {
      setBusyWith(null);
    }
  };

  const resume = useEffectEvent(follow);
  useEffect(() => {
    for (const source of ['camera', 'album'] as const) {
      void recoverPick(AVATAR_PURPOSES[source]).then(result => result && resume(source, result));
    }
  }, []);

  return {
    busyWith,
    problem,
    dismissProblem: () => setProblem(null),
    pick: source => {
      const purpose = AVATAR_PURPOSES[source];
      void follow(source, pickMedia({ purpose, source, kind: 'photo', facing: 'front' }));
    },
  };
};
