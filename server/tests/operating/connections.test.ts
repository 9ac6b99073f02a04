import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished } from 'vitest';

import { MINUTE } from '@outdoor/contract/time';

import { beginRequest } from './serve';
import { readSettings } from '../../src/infra/settings';
import { test } from '../support/fixtures';
import { PASSWORD } from '../support/people';
import { cardJpeg } from '../support/pictures';
import { openSchool } from '../support/school';
import { openUpload } from '../support/uploads';

const STAFF_CODE_GUESSES = 50;

/** Uses up the staff code guesses of one forwarded address, and gives a way to guess once more. */
const afterManyGuesses = async (env: Record<string, string>) => {
  const school = await openSchool({ env });
  onTestFinished(school.close);
  let guesses = 0;
  const guess = async (forwardedFor: string) => {
    const email = `guess-${guesses++}@school.example`;
    const teacher = { email, password: PASSWORD, role: 'teacher', displayName: 'Ms Lin' };
    const reply = await fetch(`${school.url}/auth/signup`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ ...teacher, staffCode: 'WRONG' }),
    });
    return reply.status;
  };
  while (guesses < STAFF_CODE_GUESSES) expect(await guess('192.0.2.1')).toBe(403);
  return guess;
};

test.for([{}, { TRUSTED_PROXIES: '10.0.0.0/8' }])(
  'a forwarded address from anyone but a trusted proxy is ignored, with %j',
  async env => {
    const guess = await afterManyGuesses(env);
    expect(await guess('192.0.2.2')).toBe(429);
  }
);

test('behind a trusted proxy, guesses are counted for the address that the proxy saw', async () => {
  const guess = await afterManyGuesses({ TRUSTED_PROXIES: '::1, 127.0.0.0/8' });
  expect(await guess('192.0.2.1')).toBe(429);
  expect(await guess('192.0.2.9, 192.0.2.1')).toBe(429);
  expect(await guess('192.0.2.2')).toBe(403);
});

test.for([
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '1'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TRUSTED_PROXIES', '127.0.0.1,10.0.0.0/33'],
  ['MAP_HOSTS', 'https:'],
  ['MAP_HOSTS', "https://tiles.example.org;script-src 'unsafe-inline'"],
  ['LOG_LEVEL', 'loud'],
  ['S3_BUCKET_URL', 'https://key:secret@s3.example.org/outings'],
])('%s=%s is refused by name', ([name, value]) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must`));
});

test('half of the S3 settings are refused', () => {
  expect(() => readSettings({ S3_ACCESS_KEY_ID: 'key' })).toThrow(/^S3_BUCKET_URL must be set/);
  const env = { S3_BUCKET_URL: 'https://s3.example.org/outings', S3_ACCESS_KEY_ID: 'key' };
  expect(() => readSettings(env)).toThrow(/^S3_SECRET_ACCESS_KEY must be set/);
});

test('a silent request is cut, while a slow upload and a quiet socket go on', async ({
  school,
}) => {
  const pupil = await school.signUp('pupil');
  const { server } = school.core.app;
  expect(server).toMatchObject({ timeout: 2 * MINUTE, requestTimeout: 0 });
  // Node times sockets by the real clock. New connections get this limit.
  server.timeout = 2000;
  server.closeIdleConnections();

  const { socket } = await pupil.listen();
  const { upload, status, finish } = openUpload(school, pupil, 'POST /media');
  const photo = await cardJpeg();
  let sent = 0;
  const stalled = await beginRequest(`${school.url}/courses/join`, pupil);
  while (!(await Promise.race([stalled.outcome, sleep(100)])))
    upload.write(photo.subarray(sent, ++sent));
  upload.write(photo.subarray(sent));
  finish();

  expect(await stalled.outcome).toBe('cut');
  expect(await status).toBe(200);
  expect(socket.connected).toBe(true);
});
