import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { announcementsApi } from '@outdoor/contract/announcements';
import { coursesApi } from '@outdoor/contract/courses';
import { safetyApi } from '@outdoor/contract/safety';
import { MINUTE } from '@outdoor/contract/time';

import { button, expect, field, openTab, screenshot, signIn, test } from './support/fixtures';
import { GATE, riverWalk, spot } from './support/riverWalk';

const rows = (page: Page) => page.getByTestId('person-row').filter({ visible: true });
const row = (page: Page, name: string) => rows(page).filter({ hasText: name });

const GIVEN = ['Mia', 'Noah', 'Ava', 'Liam', 'Isla', 'Kai'];
const CLASS = Object.fromEntries(
  Object.entries({
    Otters: 'Chen',
    Herons: 'Patel',
    Foxes: 'Okafor',
    Badgers: 'Berg',
    Owls: 'Silva',
  }).map(([group, family]) => [group, GIVEN.map(given => `${given} ${family}`)])
);

test('the board lists a class of 30 worst first, and leads to the map', async ({
  school,
  phone,
  advance,
}) => {
  const { teacher, pupils, report, pathTo } = await riverWalk(school, CLASS);
  const placeOf = (index: number) => {
    const angle = Math.floor(index / 6) * 1.26;
    return spot(
      200 * Math.sin(angle) + 25 * Math.sin(index * 7),
      260 * Math.cos(angle) + 25 * Math.cos(index * 3)
    );
  };
  await report(pupils[7], spot(190, 260));
  await advance(11 * MINUTE);
  for (const [index, pupil] of pupils.entries()) {
    if (index !== 7 && index !== 20)
      await report(pupil, placeOf(index), { battery: index === 14 ? 0.09 : 0.8 });
  }

  const page = await phone(teacher, { path: pathTo('map'), at: GATE });
  await expect(page.getByText('28 of 30 sharing, 1 no signal, 1 not started')).toBeVisible();
  await expect(page.getByRole('img', { name: 'You are here' })).toBeVisible();
  await screenshot(page, 'map-class');
  await button(page, /Board$/).click();

  await expect(rows(page)).toHaveCount(31);
  await expect(rows(page).nth(0)).toContainText(
    /Noah Patel.*322 m north-east.*11 min ago.*No signal/
  );
  await expect(rows(page).nth(1)).toContainText(/Ava Berg.*Not sharing yet/);
  await expect(rows(page).nth(2)).toContainText(/Ava Okafor.*9%.*Low battery/);
  await screenshot(page, 'board');

  await row(page, 'Noah Patel').click();
  await button(page, 'Show on map').click();
  await expect(
    page.getByRole('button', { name: /^Noah Patel, Herons, No signal/ })
  ).toBeInViewport();
  await screenshot(page, 'map-person');
});

test('before the start, the board tells who is not ready', async ({ school, phone }) => {
  const { teacher, pupils, course, report, pathTo } = await riverWalk(
    school,
    { Otters: ['Mia Chen', 'Noah Patel'] },
    { start: false }
  );
  const late = await school.signUp('pupil', 'Ava Okafor');
  await late.call(coursesApi.join, { body: { code: course.joinCode! } });
  await report(pupils[1], null, { locationState: 'off' });
  const page = await phone(teacher, { path: pathTo('safety'), at: GATE });

  await expect(row(page, 'Noah Patel')).toContainText('Location off');
  await expect(row(page, 'Ava Okafor')).toContainText(/Has not opened the app.*No group/);
  await report(pupils[0], null);
  await expect(row(page, 'Mia Chen')).toContainText('Ready');
  await expect(page.getByText('1 of 3 ready')).toBeVisible();
  await expect(button(page, 'Test the alarm')).toBeVisible();
  await screenshot(page, 'board-draft');
});

test('a roll call with no signal survives a restart, is sent later, and is in the report', async ({
  school,
  phone,
}) => {
  const { teacher, pupils, params, report, pathTo } = await riverWalk(school, {
    Otters: ['Mia Chen', 'Noah Patel', 'Zoe Berg'],
  });
  await report(pupils[2], spot(0, 80));
  const page = await phone(teacher, {
    path: pathTo('safety'),
    at: GATE,
    timezoneId: 'Asia/Taipei',
  });
  await button(page, 'List a pupil with no phone').click();
  await field(page, 'Name').fill('Tom Hale');
  await button(page, 'Add to the list').click();
  await expect(page.getByText('Tom Hale is on the list')).toBeVisible();
  await button(page, 'Close').click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Tom Hale');

  // A phone has the app itself with no signal, so only the server goes away.
  let reachable = false;
  await page.route(
    url => !url.pathname.startsWith('/app'),
    route => (reachable ? route.continue() : route.abort())
  );
  await page.routeWebSocket(
    /socket\.io/,
    socket => void (reachable ? socket.connectToServer() : socket.close())
  );
  await page.reload();
  await expect(row(page, 'Zoe Berg')).toContainText('80 m north');

  await button(page, 'Roll call').click();
  await page.getByRole('checkbox', { name: 'Mia Chen' }).click();
  await page.getByRole('checkbox', { name: 'Tom Hale' }).click();
  await button(page, 'Mark Noah Patel as not attending').click();
  await expect(page.getByText('2 of 3 present')).toBeVisible();
  await screenshot(page, 'roll-call');
  await button(page, 'Finish').click();
  await expect(page.getByRole('alertdialog')).toContainText('Missing: Zoe Berg');
  await button(page, 'Save roll call').click();
  await expect(page.getByText('is saved on this device')).toBeVisible();

  await page.reload();
  await expect(rows(page).first()).toContainText(/Zoe Berg.*Missing/);
  await screenshot(page, 'board-offline');
  reachable = true;
  await expect(page.getByText('2 present, 1 missing, 1 not attending')).toBeVisible();
  await expect(page.getByText('is saved on this device')).toHaveCount(0);

  const saving = page.waitForEvent('download');
  await button(page, 'Save report').click();
  const csv = await readFile(await (await saving).path(), 'utf8');
  const { lastRollCall } = await teacher.call(safetyApi.get, { params });
  const taipeiTime = new Date(lastRollCall!.takenAt).toLocaleTimeString('en-GB', {
    timeZone: 'Asia/Taipei',
    timeStyle: 'short',
  });
  expect(
    csv.split('\n').find(line => line.includes('Zoe Berg') && /missing/i.test(line))
  ).toContain(taipeiTime);
});

test('the slow reply to a roll call does not erase a warning that came meanwhile', async ({
  school,
  phone,
  advance,
}) => {
  const { teacher, pupils, report, pathTo } = await riverWalk(school, { Otters: ['Mia Chen'] });
  const page = await phone(teacher, { path: pathTo('safety'), at: GATE });
  let answer = () => {};
  const mayAnswer = new Promise<void>(resolve => (answer = resolve));
  await page.route(/roll-calls/, async route => {
    const response = await route.fetch();
    await mayAnswer;
    await route.fulfill({ response });
  });
  await button(page, 'Roll call').click();
  await page.getByRole('checkbox', { name: 'Mia Chen' }).click();
  await button(page, 'Finish').click();
  await expect(page.getByText(/^Roll call of 1 pupil at .*: 1 present$/)).toBeVisible();

  await report(pupils[0], spot(0, 80), { battery: 0.09 });
  await advance(MINUTE);
  await expect(row(page, 'Mia Chen')).toContainText('Low battery');
  await page.route(/\/safety$/, route => route.abort());
  answer();
  await expect(page.getByText('is saved on this device')).toHaveCount(0);
  await expect(row(page, 'Mia Chen')).toContainText('Low battery');
});

test('the map gives no all-clear while the warnings cannot be loaded, and tries again', async ({
  school,
  phone,
}) => {
  const { teacher, pupils, report } = await riverWalk(school, { Otters: ['Mia Chen'] });
  await report(pupils[0], spot(0, 80));
  const page = await phone(null, { at: GATE });
  let isDown = true;
  await page.route(/\/safety$/, route =>
    isDown
      ? route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Try again.' } })
      : route.continue()
  );
  await signIn(page, teacher.login, teacher.password);
  await button(page, /River walk/)
    .first()
    .click();
  await expect(page.getByText('Warnings not loaded')).toBeVisible();
  await screenshot(page, 'map-no-warnings');

  isDown = false;
  await expect(page.getByText('Warnings not loaded')).toHaveCount(0);
});

test('a passing notice opens what it tells of', async ({ school, phone }) => {
  const { teacher, pupils, params, pathTo } = await riverWalk(school, { Otters: ['Mia Chen'] });
  const page = await phone(pupils[0], { path: pathTo('members'), at: GATE });
  await expect(page.getByRole('group', { name: 'Teachers' })).toBeVisible();
  const body = { id: randomUUID(), text: 'Lunch is at the mill.', urgent: false };
  await teacher.call(announcementsApi.create, { params, body });

  await page.getByTestId('notice-banner').getByText(body.text).click();
  await expect(page.getByTestId('announcement')).toContainText(body.text);
});

test('a teacher is warned before the automatic end, and extends the outing', async ({
  school,
  phone,
  advance,
}) => {
  const { teacher, params, pathTo } = await riverWalk(school, { Otters: [] });
  const autoEndAt = async () =>
    Date.parse((await teacher.call(coursesApi.get, { params })).autoEndAt);
  const before = await autoEndAt();
  await advance(before - Date.now() - 10 * MINUTE);
  const page = await phone(teacher, { path: pathTo('map'), at: GATE });

  await expect(button(page, 'Extend by 1 hour')).toBeVisible();
  await screenshot(page, 'map-ending');
  await button(page, 'Extend by 1 hour').click();
  await expect(button(page, 'Extend by 1 hour')).toHaveCount(0);
  expect(await autoEndAt()).toBe(before + 60 * MINUTE);
});

test('Acceptance 9: an urgent announcement is pushed to every member, and pinned', async ({
  school,
  phone,
}) => {
  const { teacher, pupils, params, pathTo } = await riverWalk(school, {
    Otters: ['Mia Chen', 'Noah Patel'],
  });
  const pupilPage = await phone(pupils[0], { path: pathTo('members'), at: GATE });
  const parentPage = await phone(await school.parentOf(pupils[0], teacher));
  const page = await phone(teacher, { path: pathTo('announcements'), at: GATE });
  const send = async (text: string) => {
    await field(page, 'Announcement').fill(text);
    await button(page, 'Send').click();
    await expect(field(page, 'Announcement')).toHaveValue('');
  };

  await page.getByRole('switch', { name: 'Mark urgent' }).click();
  await send('Storm coming. Back to the gate now.');
  for (const member of [pupilPage, parentPage]) {
    await expect(member.getByTestId('notice-banner')).toContainText('Storm coming');
  }
  await expect(page.getByTestId('announcement')).toContainText(
    /Not received by 1 person\s*Noah Patel/
  );
  await send('Lunch is at the mill.');
  await screenshot(page, 'announcements');

  await openTab(pupilPage, 'Announcements');
  const cards = pupilPage.getByTestId('announcement');
  await expect(cards).toHaveText([/Pinned.*Storm coming/, /Lunch/]);
  await expect(field(pupilPage, 'Announcement')).toHaveCount(0);

  const latePage = await phone(pupils[1]);
  await expect(
    latePage.getByTestId('notice-banner').filter({ hasText: 'Storm coming' })
  ).toBeVisible();
  await expect(page.getByText('Received by everyone')).toBeVisible();

  await teacher.call(coursesApi.end, { params });
  await expect(cards).toHaveText([/Lunch/, /Urgent\s*Storm coming/]);
});
