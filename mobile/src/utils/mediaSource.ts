import type { ImageSource } from 'expo-image';

import { serverUrlOf } from '@/store/sessionStore';

/** A stored file never changes but its signature does, so the cache knows it by its path alone. */
export const mediaSource = (url: string): ImageSource => ({
  uri: serverUrlOf(url),
  cacheKey: url.split('?')[0],
});
