import type { Page } from '@playwright/test';

import { coursesApi } from '@outdoor/contract/courses';
import { offsetBy } from '@outdoor/contract/geo';
import { helpApi } from '@outdoor/contract/help';
import { MINUTE } from '@outdoor/contract/time';

import {
  button,
  expect,
  field,
  holdHelp,
  moveTo,
  openTab,
  screenshot,
  test,
} from './support/fixtures';

const BRIDGE = { lat: 35.0116, lng: 135.7681 };
const WEIR = offsetBy(BRIDGE, 85, 85);
const SENT = 'Help sent, the teacher is coming';

const helpButton = (page: Page) => page.getByTestId('help-button');
const alarm = (page: Page) => page.getByRole('alertdialog', { name: /needs help/ });

test('Acceptance 5: a pupil holds the help button, and the teacher acknowledges', async ({
  school,
  phone,
}) => {
  const { teacher, pupils, course } = await school.outing({ pupils: 1 });
  const requests = async () =>
    (await teacher.call(helpApi.ofCourse, { params: { id: course.id } })).items;
  const teacherPage = await phone(teacher, { at: BRIDGE });
  const pupilPage = await phone(pupils[0], { at: WEIR, path: `courses/${course.id}/map` });
  await teacherPage.getByRole('button', { name: /Location shared with/ }).click();
  await expect(teacherPage.getByRole('dialog')).toBeVisible();
  await screenshot(teacherPage, 'help-readiness');

  await helpButton(pupilPage).click();
  await expect(pupilPage.getByText('Hold for 2 seconds')).toBeVisible();
  await screenshot(pupilPage, 'help-button');
  await expect(pupilPage.getByText('Hold for 2 seconds')).toBeHidden();
  expect(await requests()).toEqual([]);

  await holdHelp(pupilPage, SENT);
  await expect(alarm(teacherPage)).toContainText('120 m north-east');
  await expect(pupilPage.getByText(/It reached a teacher’s phone/)).toBeVisible();
  await expect(pupilPage.getByRole('alertdialog')).toBeHidden();
  await screenshot(teacherPage, 'help-alarm');
  await screenshot(pupilPage, 'help-sent');

  await button(teacherPage, 'See on the map first').click();
  await expect(teacherPage.getByText('Open', { exact: true })).toBeVisible();
  await expect(
    teacherPage.getByText(`${WEIR.lat.toFixed(5)}, ${WEIR.lng.toFixed(5)}`)
  ).toBeVisible();
  await screenshot(teacherPage, 'help-panel');
  await button(teacherPage, 'Acknowledge').click();
  await expect(teacherPage.getByText('Acknowledged', { exact: true })).toBeVisible();
  await expect(pupilPage.getByText(/has answered\. Stay/)).toBeVisible();
  expect(await requests()).toMatchObject([{ status: 'acknowledged' }]);
  await screenshot(pupilPage, 'help-answered');

  await button(teacherPage, 'Resolve').click();
  await field(teacherPage, 'Note (optional)').fill('Lost sight of the group');
  await screenshot(teacherPage, 'help-resolve');
  await button(teacherPage, 'Mark as resolved').click();
  await expect(pupilPage.getByText('Call for help resolved')).toBeVisible();
  await expect(pupilPage.getByText(SENT)).toBeHidden();
  await screenshot(pupilPage, 'help-banner');
});

test('Acceptance 10: End outing stops location updates and removes the help button', async ({
  school,
  phone,
  advance,
}) => {
  const { teacher, pupils, course } = await school.outing({ pupils: 1 });
  const pupilPage = await phone(pupils[0], { at: WEIR });
  let positionsSent = 0;
  pupilPage.on('request', request => {
    if (request.url().endsWith('/fixes')) positionsSent += request.postDataJSON().fixes.length;
  });
  const aMinuteOfWalking = async () => {
    for (let step = 1; step <= 4; step++) {
      await advance(MINUTE / 4);
      await moveTo(pupilPage, offsetBy(WEIR, 30 * step, positionsSent));
    }
  };
  await expect(helpButton(pupilPage)).toBeVisible();
  await aMinuteOfWalking();
  await expect.poll(() => positionsSent).toBeGreaterThan(0);

  const teacherPage = await phone(teacher, { at: BRIDGE, path: `edit-course/${course.id}` });
  await button(teacherPage, 'End outing').click();
  await button(teacherPage, 'End now').click();
  await expect(helpButton(pupilPage)).toBeHidden();
  await expect(pupilPage.getByText(/Location shared with/)).toBeHidden();

  await pupilPage.getByText(course.title).click();
  await openTab(pupilPage, 'Members');
  positionsSent = 0;
  await aMinuteOfWalking();
  await openTab(pupilPage, 'Announcements');
  expect(positionsSent).toBe(0);
});

test('help held offline survives closing the page, and arrives once from two tabs', async ({
  school,
  phone,
}) => {
  const { teacher, pupils, course } = await school.outing({ pupils: 1 });
  const params = { id: course.id };
  await teacher.call(coursesApi.update, { params, body: { contactPhone: '+44 7700 900123' } });
  const teacherPage = await phone(teacher, { at: BRIDGE });
  const page = await phone(pupils[0], { at: WEIR });
  const browser = page.context();
  await expect(helpButton(page)).toBeVisible();

  await browser.setOffline(true);
  await holdHelp(page, 'Help not sent yet');
  await expect(page.getByText(/Find an adult/)).toBeVisible();
  await expect(button(page, 'Call +44 7700 900123')).toBeVisible();
  await screenshot(page, 'help-offline');
  await page.close();

  // The app's own files load, as they do on a phone, and the server stays out of reach.
  await browser.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort()
  );
  await browser.setOffline(false);
  const tabs = [await browser.newPage(), await browser.newPage()];
  for (const tab of tabs) {
    await tab.goto('.');
    await expect(tab.getByText('Help not sent yet')).toBeVisible();
  }
  await expect(alarm(teacherPage)).toBeHidden();

  await browser.unrouteAll();
  for (const tab of tabs) await expect(tab.getByText(SENT)).toBeVisible();
  await expect(alarm(teacherPage)).toBeVisible();
  const { items } = await teacher.call(helpApi.ofCourse, { params });
  expect(items).toMatchObject([{ status: 'open', alertCount: 1 }]);
});

test('a call by keyboard rings again after 2 minutes, and the parent sees who answers', async ({
  school,
  phone,
  advance,
}) => {
  const { teacher, pupils } = await school.outing({ pupils: 1 });
  const parent = await school.parentOf(pupils[0], teacher);
  const teacherPage = await phone(teacher, { at: BRIDGE });
  const parentPage = await phone(parent);
  const pupilPage = await phone(pupils[0]);

  await helpButton(pupilPage).focus();
  await pupilPage.keyboard.down('Space');
  await expect(pupilPage.getByText(SENT)).toBeVisible();
  await pupilPage.keyboard.up('Space');
  await expect(alarm(teacherPage)).toContainText('Position unknown');
  await button(teacherPage, 'See on the map first').click();
  await expect(alarm(teacherPage)).toBeHidden();

  await advance(2 * MINUTE);
  await expect(pupilPage.getByText(/Nobody has answered yet/)).toBeVisible();
  await button(teacherPage, 'Acknowledge').and(alarm(teacherPage).getByRole('button')).click();

  await parentPage.getByRole('button', { name: /is going to/ }).click();
  await expect(
    parentPage.getByText(`${teacher.session.user.displayName} answered at`)
  ).toBeVisible();
  await expect(button(parentPage, 'Resolve')).toBeHidden();
  await expect(helpButton(parentPage)).toBeHidden();
  await screenshot(parentPage, 'help-parent');
});

test('a click from a screen reader asks, and then calls for help', async ({ school, phone }) => {
  const { pupils } = await school.outing({ pupils: 1 });
  const page = await phone(pupils[0], { at: WEIR });
  await helpButton(page).dispatchEvent('click');
  await button(page, 'Call for help').click();
  await expect(page.getByText(SENT)).toBeVisible();
});
