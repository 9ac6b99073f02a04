import type { Page } from '@playwright/test';

import { offsetBy } from '@outdoor/contract/geo';

import { button, expect, field, moveTo, screenshot, test } from './support/fixtures';
import { FOUNTAIN, gameOf, OAK } from '../server/tests/support/activities';

const GATE = offsetBy(OAK, -200, 0);

const scoresOn = (page: Page) =>
  expect.poll(() =>
    page.getByTestId('score').evaluateAll(rows => rows.map(row => row.getAttribute('aria-label')))
  );

const addTask = async (page: Page, kind: string, values: Record<string, string>) => {
  await button(page, 'Add task').click();
  await page.getByRole('radio', { name: kind }).click();
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
  await screenshot(page, `task-${kind}`);
  await button(page, 'Save').click();
  await expect(button(page, 'Add task')).toBeVisible();
};

const answer = async (page: Page, text: string) => {
  await field(page, 'Your answer').fill(text);
  await button(page, 'Send answer').click();
};

const sendPhoto = async (page: Page) => {
  await button(page, 'Take the photo').click();
  await button(page, 'Take photo').click();
  await button(page, 'Take picture').click();
  await button(page, 'Post').click();
  await expect(page.getByText('Your group has done every task.')).toBeVisible();
};

test('a teacher designs a hunt, two groups play it, and the scoreboard is right', async ({
  school,
  phone,
}) => {
  test.slow();
  const { teacher, pupil, rival, course } = await gameOf(school, 'free', [], false);
  const desk = await phone(teacher, { path: `edit-course/${course.id}` });
  await desk.getByRole('radio', { name: 'Treasure hunt' }).click();
  await button(desk, 'Save').click();
  await addTask(desk, 'Reach a place', {
    Instructions: 'Find the oldest oak in the park',
    'Coordinates or map link': `${OAK.lat}, ${OAK.lng}`,
  });
  await addTask(desk, 'Answer a question', {
    Instructions: 'What is the café at the gate called?',
    Answer: 'Crème Brûlée',
    Points: '5',
  });
  await addTask(desk, 'Post a photo', { Instructions: 'Show us a heron', Points: '20' });
  await button(desk, 'Move task 2 up').click();
  await expect(desk.getByTestId('task-1')).toContainText('café');
  await screenshot(desk, 'editor');
  await button(desk, 'Start outing').click();
  await button(desk, 'Start now').click();
  await screenshot(desk, 'course');

  const path = `courses/${course.id}/feed`;
  const home = await phone(await school.parentOf(pupil, teacher), { path });
  const mei = await phone(pupil, { path, at: GATE });
  const ines = await phone(rival, { path, at: OAK });
  for (const page of [desk, home, mei, ines]) await page.getByTestId('activity-link').click();

  await answer(mei, 'Tiramisu');
  await expect(mei.getByText('That is not the answer. Try again.')).toBeVisible();
  await expect(mei.getByTestId('task-2')).toHaveCount(0);
  await screenshot(mei, 'wrong-answer');
  await answer(mei, ' CREME brulee ');
  await button(mei, 'We are here').click();
  await expect(mei.getByText('You are not there yet. Get closer and try again.')).toBeVisible();
  await screenshot(mei, 'too-far');
  await moveTo(mei, offsetBy(OAK, 20, 0));
  await expect(mei.getByTestId('task-2')).toContainText('20 m');
  await button(mei, 'We are here').click();
  await sendPhoto(mei);

  await expect(field(ines, 'Your answer')).toBeVisible();
  await ines.context().setOffline(true);
  await answer(ines, 'crème brûlée');
  await expect(ines.getByText('Saved. It is checked when there is signal.')).toBeVisible();
  await ines.context().setOffline(false);
  await button(ines, 'We are here').click();
  await sendPhoto(ines);
  await scoresOn(home).toEqual(['1. Group A, 35 points', '1. Group B, 35 points']);

  await button(desk, 'Reject the photo of Group A').click();
  await button(desk, 'Reject').click();
  await expect(mei.getByText('Your group’s photo did not count.')).toBeVisible();
  const result = ['1. Group B, 35 points', '2. Group A, 15 points'];
  for (const page of [desk, home]) await scoresOn(page).toEqual(result);
  await screenshot(desk, 'progress');

  await button(desk, 'Back').click();
  await button(desk, 'End outing').click();
  await button(desk, /^End (now|anyway)$/).click();
  await expect(home.getByText('Final scores')).toBeVisible();
  await home.reload();
  await scoresOn(home).toEqual(result);
});

test('a teacher adds and removes a beacon resource, and a browser says what it lacks', async ({
  school,
  phone,
}) => {
  const page = await phone(await school.signUp('teacher'), { path: 'account' });
  await expect(page.getByRole('switch', { name: 'Beacon notifications' })).not.toBeChecked();
  await expect(page.getByText('This needs the phone app')).toBeVisible();
  await screenshot(page, 'account');

  await page.getByRole('button', { name: 'Beacon resources' }).click();
  await button(page, 'Add resource').click();
  await field(page, 'Title').fill(FOUNTAIN.title);
  await field(page, 'UUID').fill(FOUNTAIN.beaconUuid.toUpperCase());
  await field(page, 'Major').fill('16124');
  await field(page, 'Minor').fill('52772');
  await screenshot(page, 'beacon-form');
  await button(page, 'Save').click();
  await expect(page.getByText('Major 16124, minor 52772')).toBeVisible();
  await screenshot(page, 'beacons');

  await button(page, `Remove ${FOUNTAIN.title}`).click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Major 16124, minor 52772')).toBeHidden();
});
