import { coursesApi } from '@outdoor/contract/courses';

import type { Core } from '../core';
import { listCourses } from './listing';
import { Outings } from './outings';
import { CourseService } from './service';

export const installCourses = (core: Core): void => {
  const { route, scheduler } = core;
  const courses = new CourseService(core);
  const outings = new Outings(core);

  route(coursesApi.list, ({ actor, query }) => listCourses(core, actor, query.cursor));
  route(coursesApi.create, ({ actor, body }) => courses.create(actor, body));
  route(coursesApi.get, ({ actor, params }) => courses.get(actor, params.id));
  route(coursesApi.update, ({ actor, params, body }) => courses.update(actor, params.id, body));
  route(coursesApi.remove, ({ actor, params }) => courses.remove(actor, params.id));
  route(coursesApi.replaceJoinCode, ({ actor, params }) =>
    courses.replaceJoinCode(actor, params.id)
  );
  route(coursesApi.handOver, ({ actor, params, body }) =>
    courses.handOver(actor, params.id, body.userId)
  );
  for (const step of ['start', 'end'] as const) {
    route(coursesApi[step], async ({ actor, params }) => {
      await outings[step](actor, params.id);
      return courses.get(actor, params.id);
    });
  }
  route(coursesApi.extend, async ({ actor, params, query }) => {
    await outings.extend(actor, params.id, query.from);
    return courses.get(actor, params.id);
  });

  scheduler.add('end overdue outings', now => outings.endOverdue(now));
  scheduler.add('warn of automatic ends', now => outings.warnOfAutoEnd(now));
};
