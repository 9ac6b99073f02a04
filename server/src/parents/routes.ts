import { parentsApi } from '@outdoor/contract/parents';

import type { Core } from '../core';
import { ParentLinks } from './service';

export const installParents = (core: Core): ParentLinks => {
  const { route } = core;
  const links = new ParentLinks(core);

  route(parentsApi.request, ({ actor, body, request }) =>
    links.request(actor, body.childCode, request.ip)
  );
  route(parentsApi.mine, async ({ actor }) => ({ items: await links.mine(actor) }));
  route(parentsApi.ofCourse, async ({ actor, params }) => ({
    items: await links.ofCourse(actor, params.id),
  }));
  route(parentsApi.confirm, ({ actor, params }) => links.confirm(actor, params.id));
  route(parentsApi.revoke, ({ actor, params }) => links.revoke(actor, params.id));
  route(parentsApi.replaceLinkCode, async ({ actor, params }) => ({
    linkCode: await links.replaceLinkCode(actor, params.id),
  }));
  return links;
};
