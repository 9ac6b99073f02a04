import type { Kysely } from 'kysely';

import type { ActivitiesTables } from './activities';
import type { CoreTables } from './core';
import type { FeedTables } from './feed';
import type { LiveTables } from './live';
import type { MediaTables } from './media';
import type { OutingTables } from './outing';

export interface Tables
  extends CoreTables, OutingTables, MediaTables, FeedTables, LiveTables, ActivitiesTables {}

/** The database, or a transaction in it. */
export type Db = Kysely<Tables>;
