import { filesApi } from '@outdoor/contract/files';

import type { Core } from '../core';
import { CourseFiles, FILE_RULE } from './service';
import { serveFileViewer } from './viewer';
import type { Media } from '../media/service';

export const installFiles = (core: Core, media: Media): void => {
  const { route, access } = core;
  const files = new CourseFiles({ ...core, media });
  media.allow(
    FILE_RULE,
    async (userId, { courseId }) =>
      !!courseId && !!(await access.find({ userId }, courseId, 'view'))
  );
  route(filesApi.list, async ({ actor, params }) => ({
    items: await files.list(actor, params.id),
  }));
  route(filesApi.add, ({ actor, params, query, request }) =>
    files.add(actor, params.id, request, query.id)
  );
  route(filesApi.remove, ({ actor, params }) => files.remove(actor, params.id));
  serveFileViewer(core.app);
};
