import type { PickSource } from '@/services/mediaPicker/types';

/** By these, a pick that Android interrupted finds its way back to the avatar. */
export const AVATAR_PURPOSES: Record<PickSource, string> = {
  camera: 'avatar-camera',
  album: 'avatar-album',
};
