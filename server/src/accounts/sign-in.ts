import type { Session, SignUp } from '@outdoor/contract/accounts';
import { normaliseCode } from '@outdoor/contract/fields';

import type { Core } from '../core';
import { hashPassword, passwordMatches } from './passwords';
import { findUser, insertUser } from './queries';
import { userView } from './views';
import type { UserRow } from '../infra/database/tables/core';
import { conflict, HttpError, unauthorized } from '../infra/errors';
import type { Caller } from '../infra/throttle';
import type { ParentLinks } from '../parents/service';

const wrongPassword = (): HttpError =>
  new HttpError(401, 'wrong_password', 'The e-mail, username or password is not right.');

export class SignInService {
  constructor(
    private readonly core: Core,
    private readonly parentLinks: ParentLinks,
    private readonly staffCode: string
  ) {}

  async signUp(details: SignUp, address: string): Promise<Session> {
    const { db, clock, throttle } = this.core;
    const caller = { account: details.email, address };
    await throttle.count('signUp', caller);
    if (details.role === 'teacher') await this.requireStaffCode(details.staffCode ?? '', caller);
    const child =
      details.role === 'parent' && details.childCode
        ? await this.parentLinks.findChild(details.childCode, caller)
        : undefined;

    const user = await insertUser(db, {
      role: details.role,
      login: details.email,
      passwordHash: await hashPassword(details.password),
      displayName: details.displayName,
      schoolName: details.schoolName || null,
      createdAt: clock.now(),
    });
    if (!user) throw conflict('email_taken', 'This e-mail already has an account.', 'email');
    if (child) await this.parentLinks.link(user.id, child.id);
    return this.begin(user);
  }

  async signIn(login: string, password: string, address: string): Promise<Session> {
    const { db, throttle } = this.core;
    const user = await throttle.guess('password', { account: login, address }, async () => {
      const known = await findUser(db, 'login', login);
      return known && (await passwordMatches(known.passwordHash, password)) ? known : undefined;
    });
    if (!user) throw wrongPassword();
    const session = await this.begin(user);
    // A new password ends every session, but would miss one that began as it was being set.
    if ((await findUser(db, 'id', user.id))?.passwordHash === user.passwordHash) return session;
    await this.core.sessions.end(session.refreshToken);
    throw wrongPassword();
  }

  async refresh(refreshToken: string): Promise<Session> {
    const { userId, ...tokens } = await this.core.sessions.refresh(refreshToken);
    const user = await findUser(this.core.db, 'id', userId);
    if (!user) throw unauthorized();
    return { ...tokens, user: userView(user, this.core.avatarUrlOf) };
  }

  private async begin(user: UserRow): Promise<Session> {
    const tokens = await this.core.sessions.begin(user.id);
    return { ...tokens, user: userView(user, this.core.avatarUrlOf) };
  }

  private async requireStaffCode(typed: string, caller: Caller): Promise<void> {
    const matches = async (): Promise<boolean> =>
      normaliseCode(typed) === normaliseCode(this.staffCode);
    if (typed && (await this.core.throttle.guess('staffCode', caller, matches))) return;
    const message = typed
      ? 'This is not the staff code. Ask whoever runs the server.'
      : "Teachers need the school's staff code.";
    throw new HttpError(403, 'wrong_staff_code', message, 'staffCode');
  }
}
