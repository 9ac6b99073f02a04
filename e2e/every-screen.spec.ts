import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { announcementsApi } from '@outdoor/contract/announcements';
import { coursesApi } from '@outdoor/contract/courses';
import { helpApi } from '@outdoor/contract/help';
import { MINUTE } from '@outdoor/contract/time';

import { button, expect, field, openTab, test, type School } from './support/fixtures';
import { inspect } from './support/inspect';
import { GATE, riverWalk, spot } from './support/riverWalk';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Wojciechowska';
const LONG_TITLE = 'Year 6 heritage walk along the old river embankment 大稻埕古蹟與河岸生態踏查';

/** Markers stand where their people are, which may be at the map's edge or on one another. */
const ON_MAP = { except: '.maplibregl-marker' };

const hardClass = async (school: School, start: boolean) => {
  const walk = await riverWalk(
    school,
    { 'Kingfishers of the east bank': [LONG_NAME, '歐陽詩涵', 'Tom Reed'], 藍鵲小隊: ['王小明'] },
    { start }
  );
  const { teacher, pupils, params } = walk;
  const description = 'Bring a hat, water and a pencil. 請帶帽子、水壺和鉛筆。';
  const body = { title: LONG_TITLE, description, contactPhone: '+886 2 5550 0123' };
  await teacher.call(coursesApi.update, { params, body });
  const parent = await school.parentOf(pupils[0], teacher, 'Bartholomew Featherstonehaugh');
  return { ...walk, parent };
};

/** Inspects a screen once the text shows on it. */
const look = async (page: Page, name: string, text: string | RegExp) => {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await inspect(page, name, ON_MAP);
};

/** Opens a sheet or a question, inspects it and closes it. */
const lookInto = async (
  page: Page,
  name: string,
  opener: string | RegExp,
  text: string | RegExp
) => {
  await button(page, opener).click();
  await look(page, name, text);
  await page.keyboard.press('Escape');
};

test.describe.configure({ mode: 'parallel', timeout: 240_000 });

test('signing in, Home and the account suit every size', async ({ school, phone }) => {
  const page = await phone(null);
  await button(page, 'Sign in').click();
  await look(page, 'sign-in', 'Password is required');
  await button(page, 'Create an account').click();
  await page.getByRole('radio', { name: 'Parent' }).click();
  await look(page, 'sign-up', "Child's link code");

  const { pupils, parent } = await hardClass(school, false);
  await look(await phone(await school.signUp('pupil', '林美')), 'home-new', 'Link a parent');
  await look(await phone(parent), 'home-parent', 'Confirmed');
  const pupilPage = await phone(pupils[0]);
  await look(pupilPage, 'home-pupil', 'Bartholomew');
  await lookInto(pupilPage, 'link-code', /Link a parent/, 'Give this code');
  await button(pupilPage, 'Account').click();
  await look(pupilPage, 'account', 'For your parents');
  await lookInto(pupilPage, 'delete-account', 'Delete account', 'cannot be undone');
  await button(pupilPage, 'Name and school').click();
  await look(pupilPage, 'profile', 'Display name');
  await pupilPage.goto('account/password');
  await look(pupilPage, 'password', 'Current password');
});

test('planning a course suits every size', async ({ school, phone }) => {
  const { teacher, pupils, course, pathTo } = await hardClass(school, false);
  for (const title of ['Harbour visit', '植物園'])
    await teacher.call(coursesApi.create, { body: { title } });
  await school.parentOf(pupils[1], undefined, '歐陽建國');
  const page = await phone(teacher, { at: GATE });
  await look(page, 'home-teacher', 'Harbour visit');

  await page.goto(`edit-course/${course.id}`);
  await look(page, 'editor', 'A pupil moves');
  await lookInto(page, 'group-colour', 'Group 1 colour', 'Purple');
  await page.goto(pathTo('safety'));
  await look(page, 'board-draft', 'Not ready');

  await page.goto(pathTo('members'));
  await look(page, 'members', 'Parents waiting');
  await lookInto(page, 'confirm-parent', 'Confirm 歐陽建國', 'Anyone can type');
  await lookInto(page, 'invite', /Invite pupils/, 'Open for joining');
  await lookInto(page, 'member', new RegExp(`^${LONG_NAME}`), 'Remove from course');
  await button(page, /School accounts/).click();
  await field(page, 'Class list').fill(`Name,Group\n${LONG_NAME},Otters\n陳怡君,Otters\nZoë Berg,`);
  await button(page, 'Preview').click();
  await look(page, 'class-list', 'New groups');
  await button(page, 'Create 2 accounts').click();
  await look(page, 'credentials', 'accounts created');
});

test("a teacher's outing suits every size", async ({ school, phone, advance }) => {
  const { teacher, pupils, params, report, pathTo } = await hardClass(school, true);
  await report(pupils[0], spot(120, 90));
  await advance(11 * MINUTE);
  await report(pupils[1], spot(-80, 40), { battery: 0.09 });
  await report(pupils[3], spot(30, -110));
  const page = await phone(teacher, { path: pathTo('map'), at: GATE });
  await button(page, 'Kingfishers of the east bank').click();
  await look(page, 'map', 'Low battery');
  await lookInto(page, 'readiness', /Location shared with/, 'Test the alarm');
  await openTab(page, 'Announcements');
  await field(page, 'Announcement').fill('Meet at the north gate now. 請立刻到北門集合。');
  await page.getByRole('switch', { name: 'Mark urgent' }).click();
  await button(page, 'Send').click();
  await look(page, 'announcements', 'Not received by');

  await page.goto(pathTo('safety'));
  await look(page, 'board', 'Needs attention');
  await lookInto(page, 'board-person', new RegExp(`^${LONG_NAME}`), 'Attendance');
  await button(page, 'Roll call').click();
  await page.getByRole('checkbox', { name: 'Tom Reed' }).click();
  await look(page, 'roll-call', '1 of 4 present');

  for (const [index, pupil] of pupils.slice(0, 2).entries())
    await pupil.call(helpApi.raise, {
      params,
      body: { id: randomUUID(), ...spot(120, index * 60), accuracyM: 8 },
    });
  await look(page, 'alarm', 'Also calling');
  await button(page, 'See on the map first').click();
  await look(page, 'help-panel', 'Also unresolved');
});

test("a family's outing suits every size", async ({ school, phone }) => {
  const { teacher, pupils, parent, params, pathTo } = await hardClass(school, true);
  const page = await phone(pupils[0], { path: pathTo('announcements'), at: spot(60, 40) });
  await look(page, 'announcements-empty', 'No announcements yet');
  await lookInto(page, 'about', 'About this course', 'Bring a hat');
  const parentPage = await phone(parent, { path: pathTo('map') });
  await look(parentPage, 'map-parent', 'usually means poor coverage');
  await parentPage.goto(`courses/${randomUUID()}`);
  await look(parentPage, 'no-access', 'No access');

  // The most that can stand above a screen at once.
  const text = 'Thunder is coming. Walk to the visitor centre now and wait inside with your group.';
  await teacher.call(announcementsApi.create, { params, body: { text, urgent: true } });
  await expect(page.getByTestId('notice-banner')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByTestId('help-button').dispatchEvent('click');
  await button(page, 'Call for help').click();
  await look(page, 'help-unsent', 'Help not sent yet');
});
