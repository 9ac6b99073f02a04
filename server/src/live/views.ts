import { liveEvents, type LiveSession, type Turn } from '@outdoor/contract/live';
import { toIso } from '@outdoor/contract/time';

import type { LiveParts } from './parts';
import { PLAYABLE_SEGMENTS, PLAYLIST_FILE } from './playlist';
import type { Roster } from '../access/rosters';
import { findPost } from '../feed/queries';
import type { LiveRow } from '../infra/database/tables/live';

export const holdBackMsOf = ({ clipMs }: LiveRow): number => 2 * clipMs;

export const turnsOf = ({ turns }: LiveRow): Turn[] => JSON.parse(turns) as Turn[];

/** Returns how a session reads to each viewer. */
export const presenterOf = async (
  { db, media, avatarUrlOf }: LiveParts,
  row: LiveRow,
  roster: Roster
): Promise<(viewer: { userId: string }) => LiveSession> => {
  const { id, courseId, hostId, mediaId } = row;
  const post = await findPost(db, id);
  const host = roster.people.get(hostId);
  const turns = turnsOf(row);
  return ({ userId }) => ({
    id,
    courseId,
    hostId,
    hostName: host?.displayName ?? 'A former member',
    hostAvatarUrl: avatarUrlOf(hostId, host?.avatarId ?? null, userId),
    status: row.status,
    playbackUrl: `/live/${id}/${PLAYLIST_FILE}${mediaId ? `?${media.signedQuery(mediaId, userId)}` : ''}`,
    ingestUrl: userId === hostId ? `/live/${id}/ingest` : null,
    startedAt: toIso(row.startedAt),
    endedAt: toIso(row.endedAt),
    endReason: row.endReason,
    hostState: row.hostState,
    muted: row.muted === 1,
    viewerCount: row.viewerCount,
    durationMs: mediaId ? row.durationMs : 0,
    holdBackMs: holdBackMsOf(row),
    turns,
    clipGapMs: row.clipGapMs,
    hidden: post?.hidden === 1,
    version: row.version,
  });
};

/** Tells the course of a change. A stream that has had nothing to show concerns only its host. */
export const announce = async (parts: LiveParts, row: LiveRow): Promise<void> => {
  const roster = await parts.rosters.get(row.courseId);
  if (!roster) return;
  const sessionFor = await presenterOf(parts, row, roster);
  const viewers = [...roster.people.values()].filter(
    ({ userId }) => row.segmentCount >= PLAYABLE_SEGMENTS || userId === row.hostId
  );
  parts.realtime.publishEach(liveEvents.status, viewers, sessionFor);
};
