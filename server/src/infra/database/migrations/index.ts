import type { Migration } from 'kysely';

import { createCoreTables } from './0001-core';
import { createOutingTables } from './0002-outing';
import { createMediaTables } from './0003-media';
import { createFeedTables } from './0004-feed';
import { createLiveTables } from './0005-live';
import { createActivitiesTables } from './0006-activities';
import { createTriesTable } from './0007-tries';
import { addLiveAcrossNodes } from './0008-live-across-nodes';
import { keepOneIndexOfFixes } from './0009-fixes-by-time';
import { addLookupIndexes } from './0010-lookups';

/** Run in the order of their names. A released migration is never edited: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-core': { up: createCoreTables },
  '0002-outing': { up: createOutingTables },
  '0003-media': { up: createMediaTables },
  '0004-feed': { up: createFeedTables },
  '0005-live': { up: createLiveTables },
  '0006-activities': { up: createActivitiesTables },
  '0007-tries': { up: createTriesTable },
  '0008-live-across-nodes': { up: addLiveAcrossNodes },
  '0009-fixes-by-time': { up: keepOneIndexOfFixes },
  '0010-lookups': { up: addLookupIndexes },
};
