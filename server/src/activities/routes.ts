import { tasksApi } from '@outdoor/contract/activities';

import type { Core } from '../core';
import { Scoring } from './scoring';
import { Tasks } from './tasks';
import type { Feed } from '../feed/service';

export const installActivities = (core: Core, feed: Feed): void => {
  const { route } = core;
  const tasks = new Tasks(core);
  const scoring = new Scoring(core);

  feed.onPostWithdrawn(async ({ id, courseId }, why) => {
    if (why === 'deleted') await scoring.followDeletedPost(id, courseId);
  });

  route(tasksApi.list, async ({ actor, params }) => ({
    items: await tasks.list(actor, params.id),
  }));
  route(tasksApi.create, ({ actor, params, body }) => tasks.create(actor, params.id, body));
  route(tasksApi.update, ({ actor, params, body }) => tasks.update(actor, params.id, body));
  route(tasksApi.remove, ({ actor, params }) => tasks.remove(actor, params.id));
  route(tasksApi.reorder, ({ actor, params, body }) =>
    tasks.reorder(actor, params.id, body.taskIds)
  );
  route(tasksApi.complete, ({ actor, params, body }) => scoring.complete(actor, params.id, body));
  route(tasksApi.reject, ({ actor, params }) => scoring.reject(actor, params.id));
  route(tasksApi.scoreboard, ({ actor, params }) => scoring.scoreboard(actor, params.id));
};
