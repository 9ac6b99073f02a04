import { expect } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { coursesApi } from '@outdoor/contract/courses';
import { parentsApi } from '@outdoor/contract/parents';
import { schoolAccountsApi } from '@outdoor/contract/school-accounts';
import { HOUR, MINUTE } from '@outdoor/contract/time';

import { refusal, test } from './support/fixtures';
import { launchSchool } from './support/launch';
import { press } from './support/moves';
import { listen, PASSWORD } from './support/people';
import type { School } from './support/school';
import { callServer } from '../src/cli/client';
import { resetPassword } from '../src/cli/reset-password';
import { readSettings } from '../src/infra/settings';

const signUp = (school: School, details: object) =>
  callServer(school.url, accountsApi.signUp, {
    body: {
      email: 'mei@school.example',
      password: PASSWORD,
      role: 'pupil',
      displayName: 'Mei',
      ...details,
    },
  });

test('e-mails and codes ignore case, surrounding spaces and full-width letters', async ({
  school,
}) => {
  const staffCode = ` ${school.staffCode.toLowerCase()} `;
  const { user } = await signUp(school, {
    email: ' Lin@School.Example ',
    role: 'teacher',
    staffCode,
    schoolName: 'Daan',
  });
  expect(user).toMatchObject({
    email: 'lin@school.example',
    role: 'teacher',
    schoolName: 'Daan',
    linkCode: null,
  });
  expect((await school.signIn('ＬＩＮ@school.example ')).id).toBe(user.id);
  await expect(signUp(school, { email: 'LIN@school.example' })).rejects.toMatchObject(
    refusal(409, { field: 'email' })
  );
});

test.for([
  [{ role: 'teacher' }, 403, 'staffCode'],
  [{ role: 'teacher', staffCode: 'GUESS' }, 403, 'staffCode'],
  [{ role: 'parent', childCode: 'NOBODY' }, 404, 'childCode'],
  [{ email: 'mei' }, 400, 'email'],
  [{ password: 'short' }, 400, 'password'],
  [{ displayName: '  ' }, 400, 'displayName'],
  [{ displayName: 'a\u0000b' }, 400, 'displayName'],
  [{ role: 'head' }, 400, 'role'],
] as const)(
  'sign-up with %o is refused at its field, and nothing is written',
  async ([details, status, field], { school }) => {
    await expect(signUp(school, details)).rejects.toMatchObject(refusal(status, { field }));
    expect(await school.db.selectFrom('users').selectAll().execute()).toEqual([]);
  }
);

test('broken and oversized bodies get our error format', async ({ school }) => {
  for (const [body, status] of [
    ['{"login":', 400],
    ['[]', 400],
    [`"${'x'.repeat(300_000)}"`, 413],
  ] as const) {
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(`${school.url}/auth/login`, { method: 'POST', headers, body });
    expect(response.status).toBe(status);
    expect(await response.json()).toMatchObject({
      code: expect.any(String),
      message: expect.any(String),
    });
  }
});

test('a role cannot be changed', async ({ school }) => {
  const pupil = await school.signUp('pupil');
  const body = { displayName: 'Mei', role: 'teacher' };
  expect(await pupil.call(accountsApi.updateMe, { body })).toMatchObject({
    displayName: 'Mei',
    role: 'pupil',
  });
});

test('an expired token is refused, and the same refresh token works again and in parallel', async ({
  school,
}) => {
  const { accessToken, refreshToken } = await signUp(school, {});
  const me = (token: string) => callServer(school.url, accountsApi.me, {}, token);
  await school.advanceClock(HOUR);
  await expect(me(accessToken)).rejects.toMatchObject(refusal(401));
  await expect(listen(school.url, accessToken)).rejects.toThrow('unauthorized');

  const refresh = () => callServer(school.url, accountsApi.refresh, { body: { refreshToken } });
  const sessions = await Promise.all([refresh(), refresh(), refresh()]);
  await school.restart();
  for (const session of sessions)
    expect(await me(session.accessToken)).toMatchObject({ displayName: 'Mei' });
  await expect(me(`${sessions[0].accessToken.slice(0, -4)}AAAA`)).rejects.toMatchObject(
    refusal(401)
  );
});

test('signing out, or changing the password elsewhere, ends a session and its socket', async ({
  school,
}) => {
  const first = await school.signUp('pupil');
  const [second, third] = [await school.signIn(first.login), await school.signIn(first.login)];
  const sockets = [await second.listen(), await third.listen()];

  await callServer(school.url, accountsApi.signOut, {
    body: { refreshToken: second.session.refreshToken },
  });
  await expect(second.call(accountsApi.me, {})).rejects.toMatchObject(refusal(401));

  const change = (currentPassword: string) =>
    first.call(accountsApi.changePassword, {
      body: { currentPassword, newPassword: 'a new password' },
    });
  await expect(change('not my password')).rejects.toMatchObject(
    refusal(400, { field: 'currentPassword' })
  );
  await change(PASSWORD);
  await expect(third.call(accountsApi.me, {})).rejects.toMatchObject(refusal(401));
  await expect.poll(() => sockets.map(({ socket }) => socket.connected)).toEqual([false, false]);
  expect((await first.call(accountsApi.me, {})).id).toBe(
    (await school.signIn(first.login, 'a new password')).id
  );
});

test('a password that has just been replaced cannot set another', async ({ school }) => {
  const pupil = await school.signUp('pupil');
  const passwords = ['first new password', 'second new password'];
  const outcomes = await Promise.allSettled(
    passwords.map(newPassword =>
      pupil.call(accountsApi.changePassword, { body: { currentPassword: PASSWORD, newPassword } })
    )
  );
  const accepted = passwords.filter((_, index) => outcomes[index].status === 'fulfilled');
  expect(accepted).toHaveLength(1);
  expect((await school.signIn(pupil.login, accepted[0])).id).toBe(pupil.id);
});

test('a setting that is saved beside a new name does not bring the old name back', async ({
  school,
}) => {
  const pupil = await school.signUp('pupil');
  for (const displayName of ['Mei', 'Mei Lin', 'Lin Mei', 'May']) {
    await Promise.all(
      [{ displayName }, { beaconNotify: true }].map(body =>
        pupil.call(accountsApi.updateMe, { body })
      )
    );
    expect(await pupil.call(accountsApi.me, {})).toMatchObject({ displayName });
  }
});

test('a class of 35 behind one address signs in and joins at once, typos and all', async ({
  school,
}) => {
  const { teacher, params } = await school.outing({ pupils: 0 });
  const { course } = await school.outing({ pupils: 0 });
  const text = Array.from({ length: 35 }, (_, index) => `Pupil ${index}`).join('\n');
  const { items } = await teacher.call(schoolAccountsApi.create, { params, body: { text } });

  const joined = await Promise.all(
    items.map(async ({ username, password }) => {
      await expect(school.signIn(username, 'a typo')).rejects.toMatchObject(refusal(401));
      const pupil = await school.signIn(username.toUpperCase(), password);
      await expect(pupil.call(coursesApi.join, { body: { code: 'TYPO' } })).rejects.toMatchObject(
        refusal(404)
      );
      return pupil.call(coursesApi.join, { body: { code: course.joinCode!.toLowerCase() } });
    })
  );
  expect(joined.map(({ id }) => id)).toEqual(Array(35).fill(course.id));
});

test('guessing at passwords, join codes and link codes is stopped, but help never is', async ({
  school,
}) => {
  const { pupil, params, course } = await school.outing();
  const parent = await school.signUp('parent');
  const statuses = async (guess: () => Promise<unknown>) => {
    const tries = await Promise.all(
      Array.from({ length: 15 }, () => guess().catch(error => error.status))
    );
    return tries.filter(status => status === 429).length;
  };

  expect(await statuses(() => school.signIn(pupil.login, 'a wrong guess'))).toBe(5);
  expect(await statuses(() => pupil.call(coursesApi.join, { body: { code: 'AAAAA' } }))).toBe(5);
  expect(
    await statuses(() => parent.call(parentsApi.request, { body: { childCode: 'AAAAA' } }))
  ).toBe(5);
  await expect(
    pupil.call(coursesApi.join, { body: { code: course.joinCode! } })
  ).rejects.toMatchObject(refusal(429));
  expect(await statuses(() => press(pupil, params))).toBe(0);
});

test("the operator's reset signs an account out of a running server", async ({
  onTestFinished,
}) => {
  const school = await launchSchool();
  onTestFinished(school.close);
  const teacher = await school.signUp('teacher');
  const { socket } = await teacher.listen();
  const settings = readSettings(school.settings);

  const password = await resetPassword(settings, teacher.login.toUpperCase());
  await expect.poll(() => socket.connected).toBe(false);
  await expect(teacher.call(accountsApi.me, {})).rejects.toMatchObject(refusal(401));
  expect((await school.signIn(teacher.login, password)).id).toBe(teacher.id);
  await expect(resetPassword(settings, 'nobody')).rejects.toThrow('No account');
});

test('used-up guesses outlast a restart, and come back after ten minutes', async ({ school }) => {
  const { login, id } = await school.signUp('teacher');
  for (let guess = 0; guess < 10; guess++) {
    await expect(school.signIn(login, 'not the password')).rejects.toMatchObject(refusal(401));
  }
  await school.restart();
  await expect(school.signIn(login)).rejects.toMatchObject(refusal(429));
  await school.advanceClock(10 * MINUTE);
  expect(await school.db.selectFrom('tries').selectAll().execute()).toEqual([]);
  expect((await school.signIn(login)).id).toBe(id);
});

test('a token outlasts a restart, but not a change to any of its parts', async ({ school }) => {
  const [{ session }, other] = [await school.signUp('pupil'), await school.signUp('teacher')];
  await school.restart();
  const statusWith = async (token: string) =>
    (await fetch(`${school.url}/me`, { headers: { authorization: `Bearer ${token}` } })).status;
  const [header, claims, signature] = session.accessToken.split('.');
  const [, otherClaims] = other.session.accessToken.split('.');
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');

  for (const parts of [
    [header, otherClaims, signature],
    [unsigned, claims, ''],
    [header, claims],
    [header, claims, `${signature}A`],
    ['token'],
  ]) {
    expect(await statusWith(parts.join('.'))).toBe(401);
  }
  expect(await statusWith(session.accessToken)).toBe(200);
  await school.restart();
  await school.advanceClock(2 * HOUR);
  expect(await statusWith(session.accessToken)).toBe(401);
});

test('usernames and link codes ignore case and surrounding spaces too', async ({ school }) => {
  const { teacher, params } = await school.outing({ pupils: 0 });
  const { items } = await teacher.call(schoolAccountsApi.create, { params, body: { text: 'Tom' } });
  const [{ userId, username, password, linkCode }] = items;
  expect((await school.signIn(` ${username.toUpperCase()} `, password)).id).toBe(userId);

  await signUp(school, { role: 'parent', childCode: ` ${linkCode.toLowerCase()} ` });
  expect((await teacher.call(parentsApi.ofCourse, { params })).items).toMatchObject([
    { childId: userId, status: 'pending' },
  ]);
});

test('300 pupils sign up from one address, and no code of theirs has a look-alike', async ({
  school,
}) => {
  const sessions = await Promise.all(
    Array.from({ length: 300 }, (_, index) => signUp(school, { email: `${index}@school.example` }))
  );
  expect(sessions.map(({ user }) => user.linkCode).join('')).toMatch(/^[2-9A-HJKMNP-Z]+$/);
});

test('guessing at the staff code is stopped, also under a new e-mail each time', async ({
  school,
}) => {
  const guess = (email: string, staffCode = 'GUESS') =>
    signUp(school, { email, role: 'teacher', staffCode });
  for (let count = 0; count < 50; count++) {
    await expect(guess(`${count}@school.example`)).rejects.toMatchObject(refusal(403));
  }
  await expect(guess('lin@school.example', school.staffCode)).rejects.toMatchObject(refusal(429));
});

test('guessing from one address is stopped, however many accounts it is spread over', async ({
  school,
}) => {
  const guesses = [
    [200, 404, (email: string) => signUp(school, { email, role: 'parent', childCode: 'GUESS' })],
    [1000, 401, (email: string) => school.signIn(email, PASSWORD)],
  ] as const;
  for (const [allowed, status, guess] of guesses) {
    for (let count = 0; count < allowed; count++) {
      await expect(guess(`${count}@school.example`)).rejects.toMatchObject(refusal(status));
    }
    await expect(guess('last@school.example')).rejects.toMatchObject(refusal(429));
  }
});
