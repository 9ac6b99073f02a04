import { join } from 'node:path';

import { diskStorage } from './disk';
import { s3Storage } from './s3';
import { PATIENCE_MS, type Storage } from './types';
import type { Settings } from '../settings';

export { diskHasRoomFor, diskStorage } from './disk';
export { fileContent, nullIfMissing, sizeOf } from './files';
export { StorageError, type ByteRange, type Content, type Storage } from './types';

export const storageOf = ({ s3, dataDir }: Settings, patienceMs = PATIENCE_MS): Storage =>
  s3 ? s3Storage(s3, patienceMs) : diskStorage(join(dataDir, 'media'), patienceMs);
