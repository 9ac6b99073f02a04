import type { Core } from '../core';
import type { Media } from '../media/service';

export type FeedParts = Pick<
  Core,
  'db' | 'clock' | 'access' | 'rosters' | 'realtime' | 'avatarUrlOf'
> & { media: Media };
