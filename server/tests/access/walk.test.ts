import { subscribe } from 'node:diagnostics_channel';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { pathTo } from '@outdoor/contract/endpoint';

import { EVENTS, OUTSIDERS, PUBLIC_ROUTES, ROUTES, SEES, VIEWERS, type Request } from './table';
import { buildWorld, dumpTables, PLACES, type Who, type World } from './world';
import type { Listener, Person } from '../support/people';
import { openSchool } from '../support/school';
import { removeVideos } from '../support/videos';

const served = new Set<string>();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat()) if (verb !== 'HEAD') served.add(`${verb} ${url}`);
  })
);

const EVERYONE = [...VIEWERS, ...OUTSIDERS];
const listeners = new Map<Who, Listener>();
let world: World;

beforeAll(async () => {
  const school = await openSchool({ frozenClock: true, env: { RATE_LIMITS: 'off' } });
  world = await buildWorld(school);
  // Due work would add events and writes of its own.
  await school.core.scheduler.stop();
}, 180_000);
afterAll(async () => {
  await world.school.close();
  await removeVideos();
});

const send = async (route: string, { params, query, json, file, bytes }: Request, me?: Person) => {
  const [method, path] = route.split(' ');
  const url = pathTo({ path }, { id: world.course.id, userId: world.people.pupil.id, ...params });
  const form = file && new FormData();
  form?.append('file', new Blob([file]), 'photo.jpg');
  const type = bytes ? 'application/octet-stream' : json && 'application/json';
  const reply = await fetch(`${world.school.url}${url}?${query ?? ''}`, {
    method,
    body: form ?? bytes ?? JSON.stringify(json),
    headers: {
      ...(type && { 'content-type': type }),
      ...(me && { authorization: `Bearer ${me.session.accessToken}` }),
    },
  });
  return { status: reply.status, text: await reply.text() };
};

const requestOf = async (route: string, who: Who) =>
  (await ROUTES[route].request?.(world, world.people[who])) ?? {};

/** Does something in a fresh world, and gives what each person's socket was sent meanwhile. */
const overhear = async (action: () => Promise<unknown>) => {
  await world.restore();
  for (const who of EVERYONE) {
    if (!listeners.get(who)?.socket.connected) listeners.set(who, await world.people[who].listen());
    listeners.get(who)!.heard.length = 0;
  }
  await action();
  await Promise.all([...listeners.values()].map(listener => listener.settle()));
  return [...listeners].map(([who, { heard }]) => ({ who, heard }));
};

const expectNoLeak = (who: Who, text: string) => {
  for (const [name, { lat }] of Object.entries(PLACES)) {
    if (!SEES[name].includes(who))
      expect(text, `${who} got the ${name}`).not.toContain(String(lat));
  }
  if (OUTSIDERS.includes(who))
    expect(text, `${who} heard of the course`).not.toContain(world.course.id);
};

test('the table has every route and every event', () => {
  expect([...served].sort()).toEqual([...PUBLIC_ROUTES, ...Object.keys(ROUTES)].sort());

  const contract = Object.values(import.meta.glob('../../../contract/src/*.ts', { eager: true }));
  const events = contract
    .flatMap(module => Object.values(module))
    .flatMap(exported => [exported, ...Object.values(exported)])
    .filter(value => value?.payload && value.name);
  expect(events.map(({ name }) => name).sort()).toEqual(Object.keys(EVENTS).sort());
});

test.for(Object.keys(ROUTES))('%s', async route => {
  const { allow, shows, status = {} } = ROUTES[route];
  // Joining, and confirming a link, give an outsider access on purpose.
  const admitted = {
    'POST /courses/join': 'strangePupil',
    'POST /parent-links/:id/confirm': 'pendingParent',
  }[route];

  const duringRefusals = await overhear(async () => {
    for (const who of [undefined, ...EVERYONE.filter(other => !allow.includes(other))]) {
      const request = await requestOf(route, who ?? 'pupil');
      const before = await dumpTables(world.school);
      const reply = await send(route, request, who && world.people[who]);
      expect(reply.status, `${who ?? 'nobody'}: ${reply.text}`).toBe(who ? 403 : 401);
      expect(await dumpTables(world.school), `${who} changed something`).toEqual(before);
    }
  });
  expect(duringRefusals.flatMap(({ heard }) => heard)).toEqual([]);

  for (const who of allow) {
    const overheard = await overhear(async () => {
      const reply = await send(route, await requestOf(route, who), world.people[who]);
      expect(status[who] ? [status[who]] : [200, 204], `${who}: ${reply.text}`).toContain(
        reply.status
      );
      if (who !== admitted) expectNoLeak(who, reply.text);
      if (shows && SEES[shows].includes(who))
        expect(reply.text, who).toContain(String(PLACES[shows].lat));
    });
    for (const other of overheard) {
      if (other.who !== admitted) expectNoLeak(other.who, JSON.stringify(other.heard));
    }
  }
});

test.for(Object.keys(EVENTS))('the %s event', async name => {
  const [cause, audience] = EVENTS[name];
  const overheard = await overhear(async () => {
    if (typeof cause === 'function') return cause(world);
    const [route, who] = cause;
    return send(route, await requestOf(route, who), world.people[who]);
  });
  const reached = overheard.filter(({ heard }) => heard.some(event => event.name === name));
  expect(reached.map(({ who }) => who).sort()).toEqual(audience.toSorted());
});
