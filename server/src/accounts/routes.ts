import { accountsApi } from '@outdoor/contract/accounts';
import { MINUTE } from '@outdoor/contract/time';

import type { Core } from '../core';
import { AccountService } from './service';
import { SignInService } from './sign-in';
import type { ParentLinks } from '../parents/service';

export const installAccounts = (core: Core, parentLinks: ParentLinks, staffCode: string): void => {
  const { route, publicRoute, scheduler, sessions, throttle } = core;
  const entry = new SignInService(core, parentLinks, staffCode);
  const accounts = new AccountService(core);

  publicRoute(accountsApi.signUp, ({ body, request }) => entry.signUp(body, request.ip));
  publicRoute(accountsApi.signIn, ({ body, request }) =>
    entry.signIn(body.login, body.password, request.ip)
  );
  publicRoute(accountsApi.refresh, ({ body }) => entry.refresh(body.refreshToken));
  publicRoute(accountsApi.signOut, ({ body }) => sessions.end(body.refreshToken));

  route(accountsApi.me, ({ actor }) => accounts.read(actor));
  route(accountsApi.updateMe, ({ actor, body }) => accounts.update(actor, body));
  route(accountsApi.deleteMe, ({ actor }) => accounts.delete(actor));
  route(accountsApi.changePassword, ({ actor, body, request }) =>
    accounts.changePassword(actor, body.currentPassword, body.newPassword, request.ip)
  );

  scheduler.add('end expired sessions', now => sessions.endExpired(now));
  scheduler.add('forget old tries', now => throttle.forgetOld(now), MINUTE);
};
