import { coursesApi } from '@outdoor/contract/courses';
import { membersApi } from '@outdoor/contract/members';

import type { Core } from '../core';
import { MemberService } from './service';
import type { ParentLinks } from '../parents/service';

export const installMembers = (core: Core, parentLinks: ParentLinks): void => {
  const { route } = core;
  const members = new MemberService(core, parentLinks);

  route(coursesApi.join, ({ actor, body, request }) => members.join(actor, body.code, request.ip));
  route(membersApi.list, async ({ actor, params }) => ({
    items: await members.list(actor, params.id),
  }));
  route(membersApi.add, ({ actor, params, body }) => members.add(actor, params.id, body.login));
  route(membersApi.update, ({ actor, params, body }) =>
    members.update(actor, params.id, params.userId, body)
  );
  route(membersApi.remove, ({ actor, params }) => members.remove(actor, params.id, params.userId));
};
