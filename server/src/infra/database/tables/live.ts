import type { Generated, Selectable } from 'kysely';

import type { EndReason, HostState, LiveStatus } from '@outdoor/contract/live';

interface LiveSessionsTable {
  id: string;
  courseId: string;
  hostId: string;
  /** The host until the end has been fully dealt with. It is unique: one stream per user. */
  slot: string | null;
  /** Holds the segments. Null if there is nothing to play, or the post was deleted. */
  mediaId: string | null;
  status: LiveStatus;
  startedAt: number;
  endedAt: number | null;
  endReason: EndReason | null;
  replayStartsHidden: number;
  contactAt: number;
  hostState: HostState;
  muted: Generated<number>;
  clipMs: number;
  clipGapMs: number | null;
  viewerCount: Generated<number>;
  /** JSON. */
  turns: string;
  segmentCount: Generated<number>;
  durationMs: Generated<number>;
  soundPackets: Generated<number>;
  capturedUntilMs: Generated<number>;
  longestSegmentMs: Generated<number>;
  version: Generated<number>;
  /** Raised by each recorder that starts on the stream. Only the latest may add segments. */
  take: Generated<number>;
}

export type LiveRow = Selectable<LiveSessionsTable>;

export interface LiveTables {
  liveSessions: LiveSessionsTable;
  liveSegments: {
    mediaId: string;
    number: number;
    startMs: number;
    durationMs: number;
    take: number;
  };
  /** Pieces of a stream on their way to the node that records it. */
  liveParcels: { id: string; sessionId: string; bytes: Buffer };
  liveViewers: { sessionId: string; userId: string; seenAt: number };
  /** The courses in which pupils may not stream. */
  liveBans: { courseId: string };
}
