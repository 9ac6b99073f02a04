import type { FastifyBaseLogger } from 'fastify';

import type { Core } from '../core';
import type { Feed } from '../feed/service';
import type { Media } from '../media/service';

export interface LiveParts extends Core {
  log: FastifyBaseLogger;
  media: Media;
  feed: Feed;
}
