import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

import { isRunning } from '@outdoor/contract/live';
import { SECOND } from '@outdoor/contract/time';

import type { LiveParts } from './parts';
import { renderPlaylist, type ListedSegment } from './playlist';
import { findSession, selectSegments } from './queries';
import type { Viewers } from './viewers';
import { holdBackMsOf } from './views';
import type { Topic } from '../infra/cluster/cluster';
import type { LiveRow } from '../infra/database/tables/live';
import { noAccess } from '../infra/errors';
import { noSuchFile } from '../media/errors';

const WINDOW_SEGMENTS = 12;
/** Longer than the wait for a phone's next clip, and shorter than a player's patience. */
const LONGEST_WAIT_MS = 7 * SECOND;
const CACHE_BYTES = 16 * 1024 * 1024;

/** Serves playlists and segments. What all viewers share is read once; access is checked for each. */
export class Playback {
  private readonly sessions = new LRUCache<string, LiveRow>({ max: 500, ttl: 5 * SECOND });
  private readonly windows = new LRUCache<string, Promise<ListedSegment[]>>({ max: 500 });
  private readonly files = new LRUCache<string, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: bytes => bytes.length,
    fetchMethod: key => this.parts.media.store.read(key),
    // An entry that is pushed out while it is being read still answers those who wait for it.
    ignoreFetchAbort: true,
  });
  private readonly waiting = new Map<string, Set<(row: LiveRow) => void>>();
  private readonly changes: Topic<LiveRow>;

  constructor(
    private readonly parts: LiveParts,
    private readonly viewers: Viewers
  ) {
    this.changes = parts.cluster.topic('live change', row => this.learn(row));
    parts.cluster.missed.add(() => this.sessions.clear());
  }

  /** Answers the players, on every node, that are waiting for this stream to grow or end. */
  changed(row: LiveRow): void {
    this.learn(row);
    this.changes.tell(row);
  }

  /** A player that names the segment that it needs next is kept waiting until it is there. */
  async playlist(request: FastifyRequest, id: string, wanted?: number): Promise<string> {
    const { session, mediaId, viewerId } = await this.authorise(request, id);
    if (session.status === 'live' && viewerId !== session.hostId) {
      await this.viewers.note(id, viewerId);
    }
    const row = await this.reaching(this.sessions.get(id) ?? session, wanted ?? -1);
    if (row.segmentCount === 0) throw noSuchFile();
    const running = isRunning(row);
    // For someone who was watching live, the window does not jump back at the end.
    const first = running || wanted !== undefined ? row.segmentCount - WINDOW_SEGMENTS : 0;
    const playlist = {
      ...row,
      segments: await this.segments(mediaId, first, row.segmentCount),
      holdBackMs: running ? holdBackMsOf(row) : null,
    };
    return renderPlaylist(playlist, this.parts.media.signedQuery(mediaId, viewerId));
  }

  async file(request: FastifyRequest, id: string, name: string): Promise<Buffer> {
    const { session, mediaId } = await this.authorise(request, id);
    const key = `${mediaId}/${name}`;
    // The viewers of a replay are at different places, and would only push live segments out.
    return isRunning(session) ? this.files.forceFetch(key) : this.parts.media.store.read(key);
  }

  /** Every viewer asks for a new segment in the same instant. */
  keep(mediaId: string, name: string, bytes: Buffer): void {
    this.files.set(`${mediaId}/${name}`, bytes);
  }

  /** Rows from different nodes can arrive in any order. */
  private learn(row: LiveRow): void {
    if (row.version < (this.sessions.get(row.id)?.version ?? 0)) return;
    this.sessions.set(row.id, row);
    this.waiting.get(row.id)?.forEach(wake => wake(row));
  }

  private async authorise(request: FastifyRequest, id: string) {
    const { cluster, db } = this.parts;
    const session = (cluster.inTouch && this.sessions.get(id)) || (await findSession(db, id));
    // With no media to check against, this still tells a 401 from a 403.
    const { viewerId } = await this.parts.media.authorise(request, session?.mediaId ?? id);
    if (!session?.mediaId) throw noAccess();
    return { session, mediaId: session.mediaId, viewerId };
  }

  private async reaching(row: LiveRow, wanted: number): Promise<LiveRow> {
    const answers = (known: LiveRow): boolean => !isRunning(known) || known.segmentCount > wanted;
    if (answers(row)) return row;
    const waiters = this.waiting.get(row.id) ?? new Set();
    this.waiting.set(row.id, waiters);
    return new Promise(resolve => {
      const answer = (): void => {
        clearTimeout(timer);
        waiters.delete(wake);
        if (waiters.size === 0) this.waiting.delete(row.id);
        resolve(row);
      };
      const wake = (next: LiveRow): void => {
        row = next;
        if (answers(next)) answer();
      };
      const timer = setTimeout(answer, LONGEST_WAIT_MS).unref();
      waiters.add(wake);
    });
  }

  private segments(mediaId: string, first: number, end: number): Promise<ListedSegment[]> {
    const key = `${mediaId}/${first}/${end}`;
    const cached = this.windows.get(key);
    if (cached) return cached;
    const reading = selectSegments(this.parts.db, mediaId, first, end);
    if (end - first <= WINDOW_SEGMENTS) this.windows.set(key, reading);
    reading.catch(() => this.windows.delete(key));
    return reading;
  }
}
