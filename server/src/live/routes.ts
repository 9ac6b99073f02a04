import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { id } from '@outdoor/contract/fields';
import { ingestApi, LIVE_LIMITS, liveApi } from '@outdoor/contract/live';
import { SAMPLES_PER_MS } from '@outdoor/contract/live-sound';

import type { Core } from '../core';
import { UnusableUpload } from './errors';
import { Ingest } from './ingest';
import { Lifecycle } from './lifecycle';
import { Playback } from './playback';
import { PLAYLIST_FILE } from './playlist';
import { Live } from './service';
import { Viewers } from './viewers';
import type { Feed } from '../feed/service';
import type { Media } from '../media/service';

const BYTES = 'application/octet-stream';

const bytesOf = ({ body }: FastifyRequest): Buffer => {
  if (Buffer.isBuffer(body)) return body;
  throw new UnusableUpload(`Send the bytes as ${BYTES}`);
};

const serveIngest = ({ app, route }: Core, ingest: Ingest): void => {
  app.addContentTypeParser(BYTES, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body)
  );
  route(ingestApi.heartbeat, ({ actor, params, body }) => ingest.heartbeat(actor, params.id, body));
  route(
    ingestApi.clip,
    async ({ actor, params, query, request }) => ({
      durationMs: await ingest.clip(actor, params.id, bytesOf(request), query.endMs),
    }),
    { bodyLimit: LIVE_LIMITS.clipBytes }
  );
  route(
    ingestApi.sound,
    ({ actor, params, query, request }) => ingest.sound(actor, params.id, bytesOf(request), query),
    { bodyLimit: LIVE_LIMITS.soundMs * SAMPLES_PER_MS }
  );
  route(
    ingestApi.poster,
    ({ actor, params, request }) => ingest.poster(actor, params.id, bytesOf(request)),
    { bodyLimit: LIVE_LIMITS.posterBytes }
  );
};

/** The one security header that media needs. A page's set costs too much at two requests a second. */
const headersFor = (type: string) => ({
  'content-type': type,
  'x-content-type-options': 'nosniff',
});

/** Players cannot send a header, so these two also take the signature in `playbackUrl`. */
const servePlayback = ({ app }: Core, playback: Playback): void => {
  app.get<{ Params: { id: string }; Querystring: { _HLS_msn?: number } }>(
    `/live/:id/${PLAYLIST_FILE}`,
    {
      helmet: false,
      schema: {
        summary: "Read a stream's HLS playlist",
        params: z.object({ id }),
        querystring: z.looseObject({ _HLS_msn: z.coerce.number().int().min(0).optional() }),
      },
    },
    async (request, reply) => {
      const playlist = await playback.playlist(request, request.params.id, request.query._HLS_msn);
      return reply.headers(headersFor('application/vnd.apple.mpegurl')).send(playlist);
    }
  );
  app.get<{ Params: { id: string; name: string } }>(
    '/live/:id/:name',
    {
      helmet: false,
      schema: {
        summary: 'Read a segment that the playlist names',
        params: z.object({ id, name: z.string().regex(/^(init\.mp4|\d{1,6}(-\d{1,6})?\.m4s)$/) }),
      },
    },
    async (request, reply) => {
      const bytes = await playback.file(request, request.params.id, request.params.name);
      return reply.headers(headersFor('video/mp4')).send(bytes);
    }
  );
};

export const installLive = async (core: Core, media: Media, feed: Feed): Promise<void> => {
  const { app, route, rosterChanges, scheduler } = core;
  const parts = { ...core, log: app.log, media, feed };
  const viewers = new Viewers(parts);
  const playback = new Playback(parts, viewers);
  const lifecycle = new Lifecycle(parts, playback, viewers);
  const live = new Live(parts, lifecycle);

  route(liveApi.start, ({ actor, body }) => live.start(actor, body.courseId, body.id));
  route(liveApi.get, ({ actor, params }) => live.get(actor, params.id));
  route(liveApi.stop, ({ actor, params, body }) => live.stop(actor, params.id, body.reason));
  route(liveApi.leave, ({ actor, params }) => viewers.forget(params.id, actor.userId));
  route(liveApi.list, ({ actor, params }) => live.list(actor, params.id));
  route(liveApi.configure, ({ actor, params, body }) =>
    live.setPupilsMayStream(actor, params.id, body.pupilsMayStream)
  );
  serveIngest(core, new Ingest(parts, live, lifecycle, playback, viewers));
  servePlayback(core, playback);

  feed.onPostWithdrawn(
    post => post.type === 'live' && lifecycle.end(post.id, 'stopped_by_teacher')
  );
  rosterChanges.changing.add(({ before, after, afterwards }) => {
    const someoneLeft = [...before.people.keys()].some(user => !after.people.has(user));
    if (someoneLeft) afterwards(() => live.stopForbidden(after.course.id));
  });
  scheduler.add('end streams', now => lifecycle.endWhatIsDue(now));
  scheduler.add('let go of streams', () => lifecycle.recorders.prune());
  app.addHook('onClose', () => lifecycle.recorders.close());
};
