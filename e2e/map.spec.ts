import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Page } from '@playwright/test';

import { coursesApi } from '@outdoor/contract/courses';
import { helpApi } from '@outdoor/contract/help';
import { membersApi } from '@outdoor/contract/members';
import { HOUR, MINUTE } from '@outdoor/contract/time';

import { button, expect, field, moveTo, screenshot, test } from './support/fixtures';
import { GATE, riverWalk, spot } from './support/riverWalk';
import { launchSchool } from '../server/tests/support/launch';

const GROUP_A = 'rgb(15, 89, 166)';
const GREY = 'rgb(75, 90, 112)';

const marker = (page: Page, name: string) =>
  page.getByTestId('map').getByRole('button', { name: new RegExp(`^${name}`) });
const face = (page: Page, name: string) => marker(page, name).getByTestId('marker-face');
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** How far east of the meeting point a marker is drawn, read off the scale bar. */
const drawnEastM = async (page: Page, name: string) => {
  const middle = async (locator: ReturnType<typeof marker>) => {
    const box = (await locator.boundingBox())!;
    return box.x + box.width / 2;
  };
  const scale = await page.getByRole('img', { name: /^Scale/ }).getAttribute('aria-label');
  const metresPerPixel =
    Number(/(\d+) m/.exec(scale!)?.[1]) /
    (await page.getByTestId('scale-bar').boundingBox())!.width;
  const pixels =
    (await middle(marker(page, name))) -
    (await middle(page.getByRole('img', { name: /^Meeting point/ })));
  return Math.round((pixels * metresPerPixel) / 5) * 5 + 0;
};

test("Acceptance 3: a pupil's marker moves 100 m, in their group's colour", async ({
  school,
  phone,
  advance,
}) => {
  const { teacher, pupils, pathTo } = await riverWalk(
    school,
    { 'Group A': ['Mia Chen'], 'Group B': [] },
    { start: false }
  );
  const pupilPage = await phone(pupils[0], { path: pathTo('map'), at: spot(40, 0) });
  const page = await phone(teacher, { path: pathTo('map'), at: spot(0, -60) });
  await expect(page.getByText('The outing has not started')).toBeVisible();
  await button(page, 'Start outing').click();
  await button(page, 'Start now').click();
  await expect(pupilPage.getByTestId('help-button')).toBeVisible();
  await moveTo(pupilPage, spot(50, 0));
  await advance(30_000);
  await expect.poll(() => drawnEastM(page, 'Mia Chen')).toBe(50);

  await moveTo(pupilPage, spot(150, 0));
  await advance(30_000);

  await expect.poll(() => drawnEastM(page, 'Mia Chen')).toBe(150);
  await expect(face(page, 'Mia Chen')).toHaveCSS('background-color', GROUP_A);
  await expect(marker(page, 'Mia Chen')).toContainText('now · ±8 m');
  await expect(marker(page, 'Mia Chen')).toBeInViewport();
  await screenshot(pupilPage, 'map-pupil');
});

test('Acceptance 4: an offline pupil turns grey at 3 minutes, and reads "no signal" at 10', async ({
  school,
  phone,
  advance,
}) => {
  const { teacher, pupils, pathTo } = await riverWalk(school, { 'Group A': ['Mia Chen'] });
  const pupilPage = await phone(pupils[0], { at: spot(50, 0) });
  const page = await phone(teacher, { path: pathTo('map') });
  await expect(face(page, 'Mia Chen')).toHaveCSS('background-color', GROUP_A);
  await pupilPage.context().setOffline(true);

  await advance(2 * MINUTE);
  await expect(marker(page, 'Mia Chen')).toContainText('2 min');
  await expect(face(page, 'Mia Chen')).toHaveCSS('background-color', GROUP_A);

  await advance(MINUTE);
  await expect(face(page, 'Mia Chen')).toHaveCSS('background-color', GREY);
  await expect(marker(page, 'Mia Chen')).toContainText('delayed');

  await advance(7 * MINUTE);
  await expect(marker(page, 'Mia Chen')).toContainText('no signal');
  await expect.poll(() => drawnEastM(page, 'Mia Chen')).toBe(50);
});

test('a phone that sends only old fixes reads as in contact, not as silent', async ({
  school,
  phone,
  advance,
}) => {
  const { teacher, pupils, report, pathTo } = await riverWalk(school, { Otters: ['Mia Chen'] });
  await advance(100 * MINUTE);
  await report(pupils[0], spot(50, 0), { ageMs: 90 * MINUTE });
  const page = await phone(teacher, { path: pathTo('map') });

  await marker(page, 'Mia Chen').click();
  await expect(page.getByTestId('person-row')).toContainText('In contact, position old');
  await expect(page.getByTestId('person-row')).toContainText('1 h ago');
  await expect(page.getByTestId('person-row')).toContainText('Last contact');
});

test('pupils on one spot share a marker that lists them, and nobody is left out', async ({
  school,
  phone,
}) => {
  const { teacher, pupils, report, pathTo } = await riverWalk(school, {
    Otters: ['Mia Chen', 'Noah Patel'],
    Herons: ['Ava Okafor', 'Leo Berg'],
  });
  await report(pupils[0], spot(100, 0));
  await report(pupils[1], spot(100, 0));
  await report(pupils[2], spot(-900, 0));
  await report(pupils[3], null, { locationState: 'off' });
  const page = await phone(teacher, { path: pathTo('map'), at: GATE });

  await marker(page, '2 people').click();
  await page.getByTestId('person-row').filter({ hasText: 'Noah Patel' }).click();
  await expect(marker(page, 'Noah Patel')).toBeInViewport();
  await expect(page.getByTestId('person-row')).toContainText('100 m east');

  await button(page, 'Herons').click();
  await expect(marker(page, 'Ava Okafor')).toBeInViewport();
  await button(page, '1 not on map').click();
  await expect(page.getByTestId('person-row')).toContainText(/Leo Berg.*Location off/);
});

test("a parent sees their child and the group's centre, and no other child", async ({
  school,
  phone,
}) => {
  const { teacher, pupils, params, report, pathTo } = await riverWalk(school, {
    Otters: ['Mia Chen', 'Noah Patel', 'Ava Okafor'],
  });
  const page = await phone(await school.parentOf(pupils[0], teacher), { path: pathTo('map') });
  await expect(page.getByTestId('person-row')).toContainText('Not sharing yet');

  for (const [index, pupil] of pupils.entries()) await report(pupil, spot(index * 150, 120));
  await expect(marker(page, 'Mia Chen')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Otters (approx.)' })).toBeVisible();
  await expect(page.getByText('usually means poor coverage')).toBeVisible();
  await expect(page.getByText(/Noah|Ava/)).toHaveCount(0);
  await screenshot(page, 'map-parent');

  await teacher.call(coursesApi.end, { params });
  await expect(page.getByText('The outing has ended')).toBeVisible();
  await expect(marker(page, 'Mia Chen')).toHaveCount(0);
});

test('a pupil who is moved to another group stops seeing the old one', async ({
  school,
  phone,
}) => {
  const { teacher, pupils, course, report, pathTo } = await riverWalk(school, {
    Otters: ['Mia Chen', 'Noah Patel'],
    Herons: ['Ava Okafor'],
  });
  await report(pupils[1], spot(100, 0));
  await report(pupils[2], spot(-100, 0));
  const page = await phone(pupils[0], { path: pathTo('map') });
  await expect(marker(page, 'Noah Patel')).toBeVisible();
  await expect(marker(page, 'Ava Okafor')).toHaveCount(0);

  const groupId = course.groups.find(({ name }) => name === 'Herons')!.id;
  await teacher.call(membersApi.update, {
    params: { id: course.id, userId: pupils[0].id },
    body: { groupId },
  });
  await expect(marker(page, 'Ava Okafor')).toBeVisible();
  await expect(marker(page, 'Noah Patel')).toHaveCount(0);
});

test("an offline teacher's stored positions are erased at the automatic end", async ({
  school,
  phone,
  advance,
}) => {
  const { teacher, pupils, report, pathTo } = await riverWalk(school, { Otters: ['Mia Chen'] });
  await report(pupils[0], { lat: 25.034567, lng: 121.5654 });
  const page = await phone(teacher, { path: pathTo('map') });
  await expect(marker(page, 'Mia Chen')).toBeVisible();
  await expect.poll(() => stored(page)).toContain('25.034567');

  await page.context().setOffline(true);
  await advance(6 * HOUR);
  await expect(page.getByText('The outing has ended')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('25.034567');
});

test('a meeting point can be set at a desk, with no tiles and no position', async ({
  school,
  phone,
}) => {
  const teacher = await school.signUp('teacher', 'Ms Rivera');
  const { id } = await teacher.call(coursesApi.create, { body: { title: 'River walk' } });
  const page = await phone(teacher, { path: `edit-course/${id}` });
  const coordinates = field(page, 'Coordinates or map link');

  await coordinates.fill('the park gate');
  await coordinates.blur();
  await expect(page.getByRole('alert')).toContainText('Enter latitude and longitude');

  await coordinates.fill('https://www.openstreetmap.org/#map=17/25.033/121.5654');
  await page
    .getByTestId('map')
    .locator('canvas')
    .click({ position: { x: 60, y: 40 } });
  await expect(coordinates).toHaveValue(/^25\.033\d+, 121\.564\d+$/);
  await screenshot(page, 'point-picker');
  const [lat, lng] = (await coordinates.inputValue()).split(',').map(Number);
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await teacher.call(coursesApi.get, { params: { id } })).meetingPoint)
    .toMatchObject({ lat, lng });
});

const styleOf = (origin: string) => ({
  version: 8,
  sources: {
    tiles: {
      type: 'raster',
      tiles: [`${origin}/{z}/{x}/{y}.png`],
      attribution: '<a href="https://example.org">&copy; Test tiles</a>',
    },
  },
  layers: [{ id: 'tiles', type: 'raster', source: 'tiles' }],
});

const FAULTS = { 'tiles that are refused': 'refused', 'a style that never arrives': 'hanging' };

for (const [title, fault] of Object.entries(FAULTS)) {
  const requests: IncomingMessage[] = [];

  const withProvider = test.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    school: async ({}, provide) => {
      const provider = createServer((request, reply) => {
        requests.push(request);
        reply.setHeader('access-control-allow-origin', '*');
        if (fault === 'hanging') return;
        if (request.url === '/style.json') reply.end(JSON.stringify(styleOf(origin)));
        else reply.writeHead(403).end();
      });
      await once(provider.listen(0, '127.0.0.1'), 'listening');
      const origin = `http://127.0.0.1:${(provider.address() as AddressInfo).port}`;
      const school = await launchSchool({ MAP_STYLE_URL: `${origin}/style.json` });
      await provide(school);
      await school.close();
      provider.close().closeAllConnections();
    },
  });

  withProvider(`markers and the distance to help work with ${title}`, async ({ school, phone }) => {
    const { teacher, pupils, params, report, pathTo } = await riverWalk(school, {
      Otters: ['Mia Chen', 'Noah Patel'],
    });
    await report(pupils[1], spot(100, 0));
    const body = { id: randomUUID(), ...spot(0, 120), accuracyM: 10 };
    await pupils[0].call(helpApi.raise, { params, body });
    await teacher.call(helpApi.acknowledge, { params: { id: body.id } });
    const page = await phone(teacher, { path: pathTo('map'), at: GATE });

    await expect.poll(() => requests.at(-1)?.url).toMatch(fault === 'refused' ? /png$/ : /json$/);
    await expect.poll(() => drawnEastM(page, 'Noah Patel')).toBe(100);
    await expect(page.getByText('© Test tiles')).toHaveCount(fault === 'refused' ? 1 : 0);
    await screenshot(page, `map-${fault}`);
    const pin = marker(page, 'Mia Chen: Help is coming');
    await expect(pin.getByTestId('help-flag')).toHaveCSS('background-color', 'rgb(179, 15, 15)');
    await pin.click();
    await expect(page.getByText('120 m north')).toBeVisible();
    await screenshot(page, 'map-help');
    expect(requests.filter(({ headers }) => headers.authorization)).toEqual([]);
  });
}
