import { once } from 'node:events';
import { connect } from 'node:net';

import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';

import { POCKETED } from '@outdoor/contract/tracking';

import { changesFor, wireOf, type Operation } from './requests';
import { sendFrames } from './sockets';
import { MEMORY_CAP_MB, runs, startTarget, TIME_LIMIT, type Target } from './target';
import { damaged, junk, text, toJson } from './values';
import { OUTSIDERS, PUBLIC_ROUTES, ROUTES, VIEWERS, type Request } from '../access/table';
import type { Who } from '../access/world';
import { PASSWORD, STAFF_CODE } from '../support/people';

const EVERYONE = [...VIEWERS, ...OUTSIDERS];
const ALL_ROUTES = [...PUBLIC_ROUTES, 'GET /app/*', ...Object.keys(ROUTES)];
/** Below the smallest size at which the server may stop reading: Node's limit on headers. */
const OVERSIZED_BYTES = 16_000;

let target: Target;
const operations = new Map<string, Operation>();

beforeAll(async () => {
  target = await startTarget();
  const { paths } = await (await fetch(`${target.facts.url}/openapi.json`)).json();
  for (const [path, methods] of Object.entries<Record<string, Operation>>(paths)) {
    for (const [method, operation] of Object.entries(methods))
      operations.set(`${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`, operation);
  }
}, 180_000);
beforeEach(() => target.ask('restore'));
afterEach(async () => {
  await target.ask('runJobs');
  expect(target.takeErrors()).toBe('');
  expect(await target.ask('peakMegabytes')).toBeLessThan(MEMORY_CAP_MB);
});
afterAll(() => target.close());

const sampleOf = async (route: string, who: Who): Promise<Request> => {
  const { login, refreshToken } = target.facts.pupil;
  const account = { email: 'new@school.example', password: PASSWORD, displayName: 'New' };
  const publicSamples = {
    'POST /auth/signup': { json: { ...account, role: 'parent', staffCode: STAFF_CODE } },
    'POST /auth/login': { json: { login, password: PASSWORD } },
    'POST /auth/refresh': { json: { refreshToken } },
    'POST /auth/logout': { json: { refreshToken } },
    'GET /app/*': { params: { '*': 'index.html' } },
    'GET /file-viewer/pdfjs/*': { params: { '*': 'legacy/web/pdf_viewer.css' } },
  };
  return publicSamples[route] ?? target.ask('sample', route, who);
};

/** What was accepted must also be fit to send back. */
const readEverything = async () => {
  for (const route of Object.keys(ROUTES).filter(name => name.startsWith('GET'))) {
    const { status } = await target.send(
      wireOf(route, await sampleOf(route, 'owner'), target.facts, 'owner')
    );
    expect(status, `then ${route}: ${status >= 500 && target.takeErrors()}`).toBeLessThan(500);
  }
};

test('every route of the OpenAPI page is among those tried', () => {
  expect(ALL_ROUTES).toEqual(expect.arrayContaining([...operations.keys()]));
});

test.for(ALL_ROUTES)('%s', TIME_LIMIT, async route => {
  const { facts } = target;
  const allowed = ROUTES[route]?.allow ?? EVERYONE;
  const operation = operations.get(route) ?? {};
  const sample = await sampleOf(route, allowed[0]);
  const change = changesFor(route, operation, sample, facts);
  const sender = fc.oneof(
    { arbitrary: fc.constantFrom(...allowed), weight: 8 },
    fc.constantFrom(...EVERYONE)
  );
  const hasInput = operation.requestBody || sample.file || sample.bytes;
  let unread = 0;

  const property = fc.asyncProperty(
    sender,
    fc.array(change, { minLength: 1, maxLength: 3 }),
    async (who, changes) => {
      const wire = wireOf(route, await sampleOf(route, who), facts, who, changes);
      const { status, text: reply } = await target.send(wire);
      if (status >= 500) await target.ask('runJobs');
      expect(status, `${reply} ${status >= 500 && target.takeErrors()}`).toBeLessThan(500);
      if (status === 0)
        expect(
          JSON.stringify({ ...wire, body: '' }).length + (wire.body?.length ?? 0)
        ).toBeGreaterThan(OVERSIZED_BYTES);
      if (status >= 400 && reply)
        expect(JSON.parse(reply)).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        });
      if (status === 0 || status >= 300 || wire.method === 'GET') return;
      if (wire.method === 'DELETE') await target.ask('restore');
      else if (++unread % 20 === 0) await readEverything().then(() => target.ask('restore'));
    }
  );
  await fc.assert(property, runs(hasInput ? 40 : 10, route));
  if (hasInput) await readEverything();
});

test('bytes that are not HTTP', TIME_LIMIT, async () => {
  const { port } = new URL(target.facts.url);
  const head = `POST /courses/join HTTP/1.1\r\nHost: a\r\nAuthorization: Bearer ${target.facts.tokens.pupil}\r\nContent-Type: application/json\r\n`;
  const bytes = fc.oneof(
    fc.uint8Array(),
    damaged(Buffer.from(`${head}Content-Length: 12\r\n\r\n{"code":"A"}`)),
    damaged(Buffer.from(`${head}Transfer-Encoding: chunked\r\n\r\nc\r\n{"code":"A"}\r\n0\r\n\r\n`)),
    damaged(
      Buffer.from(
        'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1\r\nHost: a\r\nConnection: upgrade\r\nUpgrade: websocket\r\n\r\n'
      )
    )
  );
  const property = fc.asyncProperty(bytes, async sent => {
    const link = connect(Number(port), '127.0.0.1').end(sent);
    let reply = '';
    await once(
      link.on('data', chunk => (reply += chunk)),
      'close'
    ).catch(() => link.destroy());
    expect(reply).not.toMatch(/^HTTP\/1.1 5/);
  });
  await fc.assert(property, runs(60, 'bytes'));
});

test('socket handshakes and events', TIME_LIMIT, async () => {
  const { tokens, url } = target.facts;
  const token = fc.constantFrom(...Object.values(tokens));
  const hello = fc.oneof(
    { arbitrary: token.map(one => `40${toJson({ token: one })}`), weight: 4 },
    junk.map(one => `40${toJson({ token: one })}`),
    junk.map(auth => `40${toJson(auth ?? null)}`),
    text.map(namespace => `40/${namespace},`)
  );
  const name = fc.oneof(
    fc.constantFrom(POCKETED, POCKETED, 'error', 'disconnect', 'newListener', '__proto__'),
    junk
  );
  const event = fc
    .tuple(name, fc.array(junk, { maxLength: 2 }))
    .map(([one, args]) => toJson([one, ...args]));
  const kind = fc.constantFrom(
    '42',
    '42',
    '42',
    '421',
    '43',
    '431',
    '44',
    '41',
    '40',
    '451-',
    '459999999-',
    '461-1',
    '2',
    '3',
    '5',
    ''
  );
  const frame = fc.oneof(
    { arbitrary: fc.tuple(kind, event).map(parts => parts.join('')), weight: 6 },
    kind,
    text,
    fc.uint8Array()
  );
  const property = fc.asyncProperty(
    hello,
    fc.array(frame, { maxLength: 5 }),
    async (first, rest) => {
      await sendFrames(url, first, rest);
      expect((await fetch(`${url}/config`)).status).toBe(200);
    }
  );
  await fc.assert(property, runs(150, 'sockets'));
});
