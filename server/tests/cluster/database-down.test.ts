import { expect, onTestFinished, test } from 'vitest';

import { coursesApi } from '@outdoor/contract/courses';

import { serve } from '../operating/serve';
import { refusal } from '../support/fixtures';
import { press, report } from '../support/moves';
import { startPostgres } from '../support/postgres';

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
