import { toIso } from '@outdoor/contract/time';

/** A player that joins at the first segment stalls before the second is there. */
export const PLAYABLE_SEGMENTS = 2;

export const PLAYLIST_FILE = 'index.m3u8';
export const HEADER_FILE = 'init.mp4';

/** A recorder that has been replaced may still be writing, and must not touch its successor's file. */
export const segmentFile = ({ number, take }: Pick<ListedSegment, 'number' | 'take'>): string =>
  take > 1 ? `${number}-${take}.m4s` : `${number}.m4s`;

export interface ListedSegment {
  number: number;
  take: number;
  startMs: number;
  durationMs: number;
}

export interface Playlist {
  startedAt: number;
  segments: ListedSegment[];
  longestSegmentMs: number;
  /** Null once the stream has ended. */
  holdBackMs: number | null;
}

const seconds = (ms: number): string => (ms / 1000).toFixed(3);

/**
 * `query` signs each file for one viewer. Dates run on from `startedAt` with the stream's own
 * time, so that a player that sees only the last few segments can still tell where it is.
 */
export const renderPlaylist = (playlist: Playlist, query: string): string => {
  const { startedAt, segments, longestSegmentMs, holdBackMs } = playlist;
  const running = holdBackMs !== null;
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    `#EXT-X-TARGETDURATION:${Math.max(1, Math.round(longestSegmentMs / 1000))}`,
    `#EXT-X-MEDIA-SEQUENCE:${segments[0]?.number ?? 0}`,
    '#EXT-X-INDEPENDENT-SEGMENTS',
    ...(running
      ? [
          '#EXT-X-SERVER-CONTROL:CAN-BLOCK-RELOAD=YES',
          `#EXT-X-START:TIME-OFFSET=-${seconds(holdBackMs)},PRECISE=YES`,
        ]
      : []),
    `#EXT-X-MAP:URI="${HEADER_FILE}?${query}"`,
    `#EXT-X-PROGRAM-DATE-TIME:${toIso(startedAt + (segments[0]?.startMs ?? 0))}`,
    ...segments.map(
      segment => `#EXTINF:${seconds(segment.durationMs)},\n${segmentFile(segment)}?${query}`
    ),
    ...(running ? [] : ['#EXT-X-ENDLIST']),
    '',
  ].join('\n');
};
