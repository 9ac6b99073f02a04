import { expect } from 'vitest';

import { test } from './support/fixtures';
import { openSchool } from './support/school';
import { staffCodeOf } from '../src/accounts/staff-code';
import { explain } from '../src/cli/explain';
import { readSettings } from '../src/infra/settings';

test('the defaults listen on this machine only, with limits on', () => {
  expect(readSettings({ PORT: ' ' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    rateLimits: true,
  });
});

test.for([
  ['PORT', 'eighty'],
  ['COORDINATE_RETENTION_DAYS', '1.000'],
  ['STAFF_CODE', '---'],
  ['MAP_STYLE_URL', 'style.json'],
  ['RATE_LIMITS', 'no'],
  ['DATABASE_URL', 'mysql://localhost/school'],
  ['DATABASE_URL', 'postgres:/localhost/school'],
  ['HOST', 'localhost:3000'],
  ['HOST', 'http://localhost'],
])('a wrong %s is named', ([name, value]) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} `));
});

test('a host name that the system cannot find is told in words', () => {
  const lookup = { code: 'ENOTFOUND', syscall: 'getaddrinfo', hostname: 'locahost' };
  const error = Object.assign(new Error('getaddrinfo ENOTFOUND locahost'), lookup);
  expect(explain(error)).toBe('No address is known for locahost. Check that name.');
});

test('a generated staff code is kept across restarts', async ({ onTestFinished }) => {
  const school = await openSchool({ env: { STAFF_CODE: '' } });
  onTestFinished(school.close);
  const code = () => staffCodeOf(school.db, school.core.settings);
  const first = await code();
  await school.restart();
  expect(first).toMatch(/^[2-9A-Z]{10}$/);
  expect(await code()).toBe(first);
});

test('the OpenAPI page describes the routes and their bodies', async ({ school }) => {
  const { paths } = await (await fetch(`${school.url}/openapi.json`)).json();
  const { schema } =
    paths['/courses/{id}/help-requests'].post.requestBody.content['application/json'];
  expect(schema.required).toContain('id');
});
