import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { expect } from 'vitest';

import { isPostgres } from '../../src/infra/database/postgres';
import { test } from '../support/fixtures';
import type { School } from '../support/school';

const health = async ({ url }: School) => {
  const reply = await fetch(`${url}/health`);
  return { http: reply.status, ...(await reply.json()) };
};

test('/health says 503 while the database hangs, and recovers', async ({ school }) => {
  expect(await health(school)).toMatchObject({ http: 200, status: 'ok' });
  await school.db.transaction().execute(async trx => {
    // On SQLite, the open transaction is enough: it holds the only connection.
    if (isPostgres(school.db)) await sql`lock table secrets`.execute(trx);
    expect(await health(school)).toMatchObject({ http: 503, code: 'unavailable' });
  });
  expect(await health(school)).toMatchObject({ http: 200 });
});

test('a help press that the database cannot store gets 503, and works when sent again', async ({
  school,
}) => {
  const { pupil, course } = await school.outing();
  const body = JSON.stringify({ id: randomUUID() });
  const headers = { 'content-type': 'application/json' };
  const press = () =>
    pupil.fetch(`/courses/${course.id}/help-requests`, { method: 'POST', headers, body });
  const [fill, empty] = isPostgres(school.db)
    ? [
        `create function full_disk() returns trigger language plpgsql as 'begin raise disk_full; end';
         create trigger full_disk before insert on "helpRequests" execute function full_disk()`,
        'drop function full_disk cascade',
      ]
    : ['pragma query_only = on', 'pragma query_only = off'];

  await sql.raw(fill).execute(school.db);
  const refused = await press();
  await sql.raw(empty).execute(school.db);

  expect([refused.status, refused.headers.get('retry-after')]).toEqual([503, '2']);
  expect(await refused.json()).toMatchObject({ code: 'unavailable' });
  expect((await press()).status).toBe(200);
});
