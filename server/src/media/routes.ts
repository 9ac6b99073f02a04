import { join } from 'node:path';

import multipart from '@fastify/multipart';
import { z } from 'zod';

import { id } from '@outdoor/contract/fields';
import { avatarApi, mediaApi } from '@outdoor/contract/media';
import { MINUTE } from '@outdoor/contract/time';

import type { Core } from '../core';
import { Avatars } from './avatars';
import { MediaLinks } from './links';
import { PostUploads } from './post-uploads';
import { sendFile } from './send-file';
import { Media } from './service';
import { MediaStore } from './store';
import { Uploads } from './upload';

const fileParams = z.object({ id, name: z.string().regex(/^[\w-][\w.-]{0,99}$/) });

export const installMedia = async (core: Core): Promise<Media> => {
  const { app, clock, db, scheduler } = core;
  await app.register(multipart);
  const store = new MediaStore(core);
  const uploads = new Uploads(join(core.settings.dataDir, 'uploads'), store);
  const links = await MediaLinks.open(db, clock);
  const { authenticate } = core.sessions;
  const media = new Media({ db, clock, store, authenticate, links, uploads });
  const postUploads = new PostUploads(db, media);
  const avatars = new Avatars(core, media);

  // Not awaited: help must start whatever the state of the store.
  store
    .requireRoomFor(0)
    .catch((error: Error) =>
      app.log.error({ err: error.cause }, 'The media store takes no uploads')
    );
  scheduler.add('delete unused media', now => media.sweep(now));
  scheduler.add('delete what cut uploads left', now => uploads.clearLeftovers(now), MINUTE);
  core.hooks.deleted.add(() => media.removeOrphans());

  core.route(mediaApi.upload, ({ actor, request, query }) =>
    postUploads.accept(actor, request, query.id)
  );
  app.get<{ Params: z.infer<typeof fileParams> }>(
    mediaApi.read.path,
    { schema: { summary: mediaApi.read.summary, params: fileParams } },
    async (request, reply) => {
      const { record } = await media.authorise(request, request.params.id);
      return sendFile(reply, store, `${record.id}/${request.params.name}`);
    }
  );

  core.route(avatarApi.set, ({ actor, request, query }) => avatars.set(actor, request, query.id));
  core.route(avatarApi.remove, ({ actor }) => avatars.remove(actor));
  core.route(avatarApi.clear, ({ actor, params }) =>
    avatars.clear(actor, params.id, params.userId)
  );
  return media;
};
