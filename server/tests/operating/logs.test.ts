import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { announcementsApi } from '@outdoor/contract/announcements';
import { coursesApi } from '@outdoor/contract/courses';
import { helpApi } from '@outdoor/contract/help';

import { serve } from './serve';
import { connectDatabase } from '../../src/infra/database/open';
import { refusal } from '../support/fixtures';
import { press, report } from '../support/moves';
import { listen, PASSWORD } from '../support/people';
import { familyClass, postPhoto } from '../support/posts';

const PLACE = { lat: 25.031111, lng: 121.531111 };
const WRONG_PASSWORD = 'a stroll by the sea';

const fails = (call: Promise<unknown>, status: number) =>
  expect(call).rejects.toMatchObject(refusal(status));

test('an outing full of failures leaves nothing about anyone in the most talkative log', async () => {
  const school = await serve({ LOG_LEVEL: 'debug' });
  const { teacher, pupil, pupils, parent, course, params } = await familyClass(school, {
    pupils: 2,
  });
  const people = [teacher, parent, ...pupils];
  await teacher.listen();
  await report(pupil, params, Date.now(), [PLACE]);
  const help = await press(pupil, params, PLACE);
  await teacher.call(helpApi.acknowledge, { params: help });
  await teacher.call(announcementsApi.create, { params, body: { text: 'Stay by the gate' } });
  const post = await postPhoto(pupil, course.id, { ...PLACE, caption: 'Old temple' });
  const signed = new URL(post.mediaUrl, school.url);

  const strays = [
    signed.href,
    `${signed.href}0`,
    signed.href.replace('/media/', '/nowhere/'),
    signed.href.replace('/media/', '/media/%E0'),
    `${school.url}/app/Mei%20Chen.js${signed.search}`,
  ];
  const statuses = await Promise.all(strays.map(async url => (await fetch(url)).status));
  expect(statuses).toEqual([200, 401, 404, 400, 404]);
  const headers = { 'content-type': 'application/json' };
  const body = `{"lat": ${PLACE.lat}, Mei Chen`;
  const garbled = await pupil.fetch(`/courses/${course.id}/fixes`, {
    method: 'POST',
    headers,
    body,
  });
  expect(garbled.status).toBe(400);
  await expect(listen(school.url, `${pupil.session.accessToken}0`)).rejects.toThrow();
  await fails(press(parent, params, PLACE), 403);
  for (let guess = 0; guess < 10; guess++)
    await fails(school.signIn(pupil.login, WRONG_PASSWORD), 401);
  await fails(school.signIn(pupil.login, WRONG_PASSWORD), 429);

  // PostgreSQL quotes the values that break a constraint.
  const db = await connectDatabase(school.database);
  await sql`create unique index one_place on "helpRequests" (lat, lng)`.execute(db);
  await sql`create unique index one_name on users ("displayName")`.execute(db);
  await db.destroy();
  await fails(press(pupils[1], params, PLACE), 500);
  await fails(pupils[1].call(accountsApi.updateMe, { body: { displayName: pupil.name } }), 500);
  await teacher.call(coursesApi.end, { params });
  expect(await school.stop()).toBe(0);

  const secrets = [
    ...people.flatMap(({ id, name, login, session }) => [
      ...[id, name, login, session.refreshToken],
      ...session.accessToken.split('.'),
    ]),
    ...[PASSWORD, WRONG_PASSWORD, school.staffCode, course.joinCode, pupil.session.user.linkCode],
    ...[course.id, course.title, help.id, 'Mei', 'Stay by', 'Old temple', '25.031', '121.531'],
    ...[signed.pathname, ...signed.searchParams.values()],
  ];
  for (const secret of secrets) expect(school.printed.stderr).not.toContain(secret);

  const route = 'POST /courses/:id/help-requests';
  expect(school.log()).toEqual(
    expect.arrayContaining(
      [
        { level: 'info', msg: `Server listening at ${school.url}` },
        { level: 'debug', route: 'GET /media/:id/:name', status: 200 },
        { level: 'warn', route, status: 403, msg: 'A help press was refused' },
        { level: 'warn', route: 'POST /auth/login', status: 429 },
        {
          level: 'error',
          route,
          err: expect.objectContaining({
            code: expect.stringMatching(/^(23505|SQLITE_CONSTRAINT_UNIQUE)$/),
            stack: expect.arrayContaining([expect.stringMatching(/:\d+:\d+/)]),
          }),
        },
        { level: 'info', msg: 'Stopped' },
      ].map(line => expect.objectContaining(line))
    )
  );
});

test('by default a check-in is not logged, and a flood of one refusal is one line', async () => {
  const school = await serve();
  const { pupil, params } = await school.outing();
  await report(pupil, params, Date.now());
  for (let presses = 0; presses < 20; presses++)
    await fails(press(pupil, { id: randomUUID() }), 403);
  await school.stop();

  expect(school.log().map(line => line.msg)).toEqual([
    `Server listening at ${school.url}`,
    'A help press was refused',
    'Stopping',
    'Stopped',
  ]);
});

test('a log that cannot be written, as on a full disk, holds up neither help nor a stop', async () => {
  const readOnly = await open(import.meta.filename);
  const school = await serve({}, readOnly.fd).finally(() => readOnly.close());
  const { pupil, params } = await school.outing();
  await fails(press(pupil, { id: randomUUID() }), 403);
  expect(await press(pupil, params)).toMatchObject({ status: 'open' });
  expect(await school.stop()).toBe(0);
});

test('a crash is logged without what the error holds, and exits with 1', async () => {
  const bug = `process.on('SIGUSR2', () => {
    throw Object.assign(new RangeError('Mei Chen'), { detail: 'at 25.031', cause: new Error('Mei') });
  })`;
  const source = Buffer.from(bug).toString('base64');
  const school = await serve({ NODE_OPTIONS: `--import data:text/javascript;base64,${source}` });

  expect(await school.stop('SIGUSR2')).toBe(1);
  expect(school.log().at(-1)).toMatchObject({ level: 'fatal', err: { type: 'RangeError' } });
  expect(school.printed.stderr).not.toMatch(/Mei|25\.031/);
});
