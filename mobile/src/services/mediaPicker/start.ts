import { Image } from 'expo-image';

import { sweepScratchFiles } from '@/services/scratchFiles';
import { whileSignedIn } from '@/store/sessionStore';
import { logger } from '@/utils/logger';

import { interruptedPurpose } from '.';

/** The next person to use this phone must not find children's faces in its cache. */
const forgetPictures = (): void => {
  sweepScratchFiles();
  Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]).catch(error =>
    logger.warn('Cached pictures not erased', error)
  );
};

export const startPictureCleanup = (): void =>
  whileSignedIn(() => {
    // After an interrupted pick, the camera app's picture is still to be fetched from the cache.
    void interruptedPurpose().then(purpose => purpose ?? sweepScratchFiles());
    return forgetPictures;
  });
