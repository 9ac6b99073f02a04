import { randomUUID } from 'node:crypto';

import { helpApi } from '@outdoor/contract/help';

import { FIRST_SCREEN_LIMIT, weighFirstScreen } from './support/firstScreen';
import { button, expect, openTab, test } from './support/fixtures';
import { GATE } from './support/riverWalk';

test('Sign-in and Home each take under 600 KB', async ({ browser, school }) => {
  const { teacher } = await school.outing();
  for (const person of [null, teacher]) {
    const { bytes, paths } = await weighFirstScreen(browser, school, person);
    expect(bytes).toBeLessThan(FIRST_SCREEN_LIMIT);
    expect(paths.filter(path => /maplibre|hls-|video-|pdf|\.ttf/.test(path))).toEqual([]);
  }
});

test('help is called and answered when nothing more will download', async ({ school, phone }) => {
  const { teacher, pupil } = await school.outing();
  const pages = [await phone(null), await phone(null, { at: GATE })];
  for (const [index, { login, password }] of [teacher, pupil].entries()) {
    const page = pages[index];
    await page.getByLabel('E-mail or username').fill(login);
    await page.route('**/app/**', route => route.abort());
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button(page, 'Sign in').click();
  }
  const [teacherPage, pupilPage] = pages;

  await pupilPage.getByTestId('help-button').hover();
  await pupilPage.mouse.down();
  await button(teacherPage, 'See on the map first').click();
  await expect(teacherPage.getByText('The map cannot be drawn')).toBeVisible();
  await expect(
    teacherPage.getByText(`${GATE.lat.toFixed(5)}, ${GATE.lng.toFixed(5)}`)
  ).toBeVisible();
  await button(teacherPage, 'Acknowledge').click();
  await expect(pupilPage.getByText(/has answered\. Stay/)).toBeVisible();

  await teacherPage.unrouteAll();
  await button(teacherPage, 'Try again').click();
  await expect(teacherPage.locator('.maplibregl-marker').first()).toHaveCSS('position', 'absolute');
});

test('a screen that failed to download opens on Retry', async ({ school, phone }) => {
  const { pupil } = await school.outing({ start: false });
  const page = await phone(null);
  await page.route('**/laterScreens-*', route => route.abort());
  await page.getByLabel('E-mail or username').fill(pupil.login);
  await page.getByLabel('Password', { exact: true }).fill(pupil.password);
  await button(page, 'Sign in').click();
  await button(page, /River walk/).click();
  await expect(page.getByText('Could not open this screen')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await openTab(page, 'Members');
  await expect(page.getByText('Ms Lin').last()).toBeVisible();
});

test('the alarm sounds without a download', async ({ school, phone }) => {
  const { teacher, pupil, params } = await school.outing();
  const page = await phone(teacher);
  await (await page.waitForResponse(/chime/)).finished();
  await page.getByText('My courses').first().click();
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      Object.assign(window, { alarm: this });
      return play.call(this);
    };
  });
  await pupil.call(helpApi.raise, { params, body: { id: randomUUID() } });
  await expect(page.getByRole('alertdialog')).toBeVisible();

  await school.stop();
  const heard = await page.evaluate(async () => {
    const again = new Audio((window as any).alarm.src);
    await again.play();
    return again.duration;
  });
  expect(heard).toBeGreaterThan(1);
});
