import { commentsApi, postsApi } from '@outdoor/contract/feed';
import { DAY, HOUR } from '@outdoor/contract/time';

import { findUser } from '../accounts/queries';
import type { Core } from '../core';
import { Comments } from './comments';
import { FeedEvents } from './events';
import type { FeedParts } from './parts';
import { coursesTouchedBy } from './queries';
import { Feed, POST_RULE } from './service';
import { installFiles } from '../files/routes';
import type { Media } from '../media/service';
import { installPlaces } from '../places/routes';

/** The database takes a deleted user's posts, comments and likes. Open feeds must be told. */
const followAccountDeletions = ({ db, hooks }: Core, events: FeedEvents): void => {
  const leaving = new Map<string, { courseId: string }[]>();
  hooks.deletingUser.add(async (trx, userId) =>
    leaving.set(userId, await coursesTouchedBy(trx, userId))
  );
  hooks.deleted.add(async () => {
    for (const [userId, courses] of leaving) {
      // This may follow someone else's deletion, while this one is not yet committed.
      if (await findUser(db, 'id', userId)) continue;
      leaving.delete(userId);
      for (const { courseId } of courses) await events.reset(courseId);
    }
  });
};

export const installFeed = async (core: Core, media: Media): Promise<Feed> => {
  const { route, scheduler, settings } = core;
  const parts: FeedParts = { ...core, media };
  const events = new FeedEvents(parts);
  const feed = new Feed(parts, events);
  const comments = new Comments(parts, events);

  media.allow(POST_RULE, (viewerId, { subjectId }) => feed.mayRead(viewerId, subjectId ?? ''));
  followAccountDeletions(core, events);
  scheduler.add(
    'erase the coordinates of old posts',
    now => feed.eraseCoordinatesBefore(now - settings.coordinateRetentionDays * DAY),
    HOUR
  );

  route(postsApi.list, ({ actor, params, query }) => feed.list(actor, params.id, query.cursor));
  route(postsApi.create, ({ actor, params, body }) => feed.create(actor, params.id, body));
  route(postsApi.get, ({ actor, params }) => feed.get(actor, params.id));
  route(postsApi.setHidden, ({ actor, params, body }) =>
    feed.setHidden(actor, params.id, body.hidden)
  );
  route(postsApi.remove, ({ actor, params }) => feed.remove(actor, params.id));
  route(postsApi.like, ({ actor, params }) => feed.setLiked(actor, params.id, true));
  route(postsApi.unlike, ({ actor, params }) => feed.setLiked(actor, params.id, false));

  route(commentsApi.list, ({ actor, params, query }) =>
    comments.list(actor, params.id, query.cursor)
  );
  route(commentsApi.create, ({ actor, params, body }) => comments.create(actor, params.id, body));
  route(commentsApi.setHidden, ({ actor, params, body }) =>
    comments.setHidden(actor, params.id, body.hidden)
  );

  installPlaces(core);
  installFiles(core, media);
  return feed;
};
