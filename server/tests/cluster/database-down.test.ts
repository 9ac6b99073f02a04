import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { coursesApi } from '@outdoor/contract/courses';

import { serve } from '../operating/serve';
import { refusal } from '../support/fixtures';
import { press, report } from '../support/moves';
import { queryPostgres, startPostgres } from '../support/postgres';

test('while PostgreSQL is down, requests and /health get 503, and the server can stop', async () => {
  const postgres = await startPostgres({ fsync: false });
  onTestFinished(postgres.close);
  const url = Object.assign(new URL(postgres.url), { password: 'river-otter' });
  const school = await serve({ DATABASE_URL: url.href });
  const { teacher, pupil, params } = await school.outing();
  const health = async () => (await fetch(`${school.url}/health`)).status;

  await postgres.stop();
  expect(await health()).toBe(503);
  for (const call of [
    () => press(pupil, params),
    () => report(pupil, params, Date.now()),
    () => teacher.call(coursesApi.list, {}),
    () => school.signIn(pupil.login),
  ]) {
    await expect(call()).rejects.toMatchObject(refusal(503, { code: 'unavailable' }));
  }
  await postgres.start();
  await expect.poll(health).toBe(200);

  await postgres.stop();
  expect(await school.stop()).toBe(0);
  expect(school.log()).toContainEqual(
    expect.objectContaining({ route: 'GET /health', err: expect.any(Object) })
  );
  expect(school.printed.stderr).not.toContain(url.password);
});

test('a database that hangs does not keep the server from stopping', async () => {
  const school = await serve();
  const blocker = new pg.Client(school.database);
  await blocker.connect();
  await blocker.query('begin; lock table courses');
  const waiting = `select from pg_locks where not granted and relation = 'courses'::regclass`;
  await expect.poll(() => queryPostgres(school.database, waiting)).not.toEqual([]);

  const exitCode = await school.stop();
  await blocker.end();
  expect(exitCode).toBe(0);
  expect(school.log().at(-1)).toMatchObject({ msg: 'Stopped with work unfinished' });
});
