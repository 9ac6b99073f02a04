import { existsSync } from 'node:fs';
import path from 'node:path';

import { newBucket } from './seaweed';

/** Where CI installs SeaweedFS, from the root of the repository. */
export const SEAWEED_FOLDER = '.cache/seaweedfs';

export const findSeaweed = (): string | undefined =>
  [path.join(SEAWEED_FOLDER, 'bin'), ...(process.env.PATH ?? '').split(path.delimiter)]
    .map(folder => path.resolve(folder, 'weed'))
    .find(existsSync);

/** The settings of a new bucket when the tests run on S3. Undefined means the disk. */
export const bucketForTest = async () =>
  process.env.TEST_S3_URL ? newBucket(process.env.TEST_S3_URL) : undefined;
