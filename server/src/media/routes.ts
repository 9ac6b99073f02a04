import { join } from 'node:path';

import multipart from '@fastify/multipart';
import { z } from 'zod';

import { id } from '@outdoor/contract/fields';
import { avatarApi, mediaApi } from '@outdoor/contract/media';

import type { Core } from '../core';
import { Avatars } from './avatars';
import { MediaLinks } from './links';
import { PostUploads } from './post-uploads';
import { sendFile } from './send-file';
import { Media } from './service';
import { Uploads } from './upload';

const fileParams = z.object({ id, name: z.string().regex(/^[\w-][\w.-]{0,99}$/) });

export const installMedia = async (core: Core): Promise<Media> => {
  const { app, clock, db, storage } = core;
  await app.register(multipart);
  const uploads = new Uploads(join(core.settings.dataDir, 'uploads'), storage);
  await uploads.clearLeftovers();
  const links = await MediaLinks.open(db, clock);
  const { authenticate } = core.sessions;
  const media = new Media({ db, clock, storage, authenticate, links, uploads });
  const postUploads = new PostUploads(db, media);
  const avatars = new Avatars(core, media);

  core.scheduler.add('delete unused media', now => media.sweep(now));
  // The deletion has happened, so a store that is down must not fail it. The job above tries again.
  core.hooks.deleted.add(() => media.sweep(clock.now()).catch(() => undefined));

  core.route(mediaApi.upload, ({ actor, request, query }) =>
    postUploads.accept(actor, request, query.id)
  );
  app.get<{ Params: z.infer<typeof fileParams> }>(
    mediaApi.read.path,
    { schema: { summary: mediaApi.read.summary, params: fileParams } },
    async (request, reply) => {
      const { record } = await media.authorise(request, request.params.id);
      return sendFile(reply, storage, `${record.id}/${request.params.name}`);
    }
  );

  core.route(avatarApi.set, ({ actor, request, query }) => avatars.set(actor, request, query.id));
  core.route(avatarApi.remove, ({ actor }) => avatars.remove(actor));
  core.route(avatarApi.clear, ({ actor, params }) =>
    avatars.clear(actor, params.id, params.userId)
  );
  return media;
};
