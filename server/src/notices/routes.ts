import { noticesApi } from '@outdoor/contract/notices';

import { updateUser } from '../accounts/queries';
import type { Core } from '../core';

export const installNotices = ({ db, notices, route, scheduler }: Core): void => {
  route(noticesApi.register, async ({ actor, body }) => {
    await updateUser(db, actor.userId, { pushToken: body.token });
    return { items: (await notices.unconfirmed([actor])).get(actor.sessionId) ?? [] };
  });
  route(noticesApi.confirm, ({ actor, body }) => notices.confirm(actor, body.ids));

  scheduler.add('retry pushes', now => notices.retryDue(now));
};
