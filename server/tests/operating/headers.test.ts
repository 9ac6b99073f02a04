import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { launchSchool, type LaunchedSchool } from '../support/launch';

let webRoot: string;
let school: LaunchedSchool;

beforeAll(async () => {
  webRoot = await mkdtemp(path.join(tmpdir(), 'web-'));
  await writeFile(path.join(webRoot, 'index.html'), '<style id="reset">body{margin:0}</style>');
  school = await launchSchool({
    WEB_ROOT: webRoot,
    // The server only names these hosts. Nothing is fetched from them.
    MAP_STYLE_URL: 'https://maps.example/styles/walk.json?key=1',
    MAP_HOSTS: 'https://tiles.example',
  });
});
afterAll(async () => {
  await school.close();
  await rm(webRoot, { recursive: true });
});

const headersOf = async (route: string) =>
  Object.fromEntries((await fetch(school.url + route)).headers);

const hostsIn = (policy: string) => [...new Set(policy.match(/https?:[^ ;]*|\*/g))];

test("the app may reach the map's hosts and no other, and cannot be framed", async () => {
  const headers = await headersOf('/app/courses/1');
  const policy = headers['content-security-policy'];
  expect(hostsIn(policy)).toEqual(['https://maps.example', 'https://tiles.example']);
  expect(policy.split(';')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"])
  );
  expect(headers).toMatchObject({
    'referrer-policy': 'no-referrer',
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
});

test('the file viewer may reach no other host', async () => {
  const policy = (await headersOf('/file-viewer/'))['content-security-policy'];
  expect(hostsIn(policy)).toEqual([]);
  expect(policy).toContain("frame-ancestors 'self'");
  expect(policy).not.toMatch(/'unsafe-/);
});

test('a JSON reply is never cached or sniffed, and carries no page headers', async () => {
  const headers = await headersOf('/config');
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
  expect(headers).not.toHaveProperty('content-security-policy');
});
