import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { helpApi } from '@outdoor/contract/help';
import { AVATAR_SIZES, mediaIdOf } from '@outdoor/contract/media';

import { chooseFile } from './support/choose';
import { button, expect, openTab, screenshot, test } from './support/fixtures';
import {
  CARD_HEIC,
  cardJpeg,
  cameraJpeg,
  cornersOf,
  SVG,
  UPRIGHT,
} from '../server/tests/support/pictures';
import { postPhoto } from '../server/tests/support/posts';
import { sendFiles } from '../server/tests/support/uploads';

const GATE = { lat: 25.0375, lng: 121.5637 };

const openSheet = (page: Page) => button(page, 'Change profile photo').click();

const choose = (page: Page, name: string, buffer: Buffer, mimeType = 'image/jpeg') =>
  chooseFile(page, 'Choose from album', name, buffer, mimeType);

/** The picture that an element shows, once it has loaded from the server. */
const pictureIn = async (element: Locator) => {
  const image = element.locator('img[src*="/media/"]').last();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  const reply = await fetch((await image.getAttribute('src')) ?? '');
  return Buffer.from(await reply.arrayBuffer());
};

const ownPicture = (page: Page) => pictureIn(button(page, 'Change profile photo'));

/** Red rises to the right and green downwards, so that every region of it is unlike any other. */
const ramps = (width: number, height: number) => {
  const pixels = Buffer.alloc(width * height * 3);
  for (let at = 0; at < width * height; at += 1) {
    const [x, y] = [at % width, Math.floor(at / width)];
    const square = (Math.floor(x / 100) + Math.floor(y / 100)) % 2;
    pixels.set([(x * 255) / width, (y * 255) / height, square * 255], at * 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .png()
    .toBuffer();
};

/** The mean difference of two squares inside their circles, from 0 to 255. */
const differenceUnderMask = async (...squares: Buffer[]) => {
  const side = 64;
  const [one, other] = await Promise.all(
    squares.map(square => sharp(square).resize(side, side).removeAlpha().raw().toBuffer())
  );
  const inside = [...one.keys()].filter(index => {
    const at = Math.floor(index / 3);
    return Math.hypot((at % side) - side / 2, Math.floor(at / side) - side / 2) < side * 0.44;
  });
  return inside.reduce((sum, at) => sum + Math.abs(one[at] - other[at]), 0) / inside.length;
};

test("a picture from the camera, then one from a file, shows on the teacher's open map", async ({
  school,
  phone,
}) => {
  const { course, teacher, pupil } = await school.outing();
  const map = await phone(teacher, { path: `courses/${course.id}/map` });
  const page = await phone(pupil, { path: 'account', at: GATE });
  const face = map.getByTestId('marker-face');
  await expect(face).toBeVisible();
  await screenshot(page, 'account');

  await openSheet(page);
  await button(page, 'Take photo').click();
  await button(page, 'Take picture').click();
  await button(page, 'Retake').click();
  await button(page, 'Take picture').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Save').click();
  // Chromium's fake camera films a green field.
  const { dominant } = await sharp(await pictureIn(face)).stats();
  expect(dominant.g).toBeGreaterThan(100 + Math.max(dominant.r, dominant.b));
  const first = await face.locator('img').getAttribute('src');

  await openSheet(page);
  await screenshot(page, 'avatar-sheet');
  await choose(page, 'sideways.jpg', await cameraJpeg(6));
  await expect(button(page, 'Save')).toBeVisible();
  await screenshot(page, 'avatar-crop');
  await button(page, 'Save').click();
  await expect(face.locator('img').last()).not.toHaveAttribute('src', first ?? '');
  expect(await cornersOf(await pictureIn(face))).toEqual(UPRIGHT);
  expect((await fetch(first ?? '')).status).toBe(403);
  await screenshot(map, 'avatar-on-map');

  await openTab(map, 'Members');
  await map.getByRole('button', { name: pupil.name }).click();
  await button(map, 'Remove photo').click();
  await button(map, 'Remove').click();
  await expect(button(page, 'Change profile photo').locator('img')).toHaveCount(0);
});

test('a ringing help alarm takes on a new picture', async ({ school, phone }) => {
  const { teacher, pupil, params } = await school.outing();
  const alarm = (await phone(teacher)).getByRole('alertdialog');
  await pupil.call(helpApi.raise, { params, body: { id: randomUUID() } });
  await expect(alarm).toContainText(pupil.name);
  await sendFiles(school, pupil, 'PUT /me/avatar', { file: await cardJpeg() });
  expect(await cornersOf(await pictureIn(alarm))).toEqual(UPRIGHT);
});

test('an open safety board, Members list and Feed each take on a new picture', async ({
  school,
  phone,
}) => {
  const { course, teacher, pupil } = await school.outing();
  await postPhoto(pupil, course.id);
  for (const screen of ['safety', 'members', 'feed']) {
    const page = await phone(teacher, { path: `courses/${course.id}/${screen}` });
    await expect(page.getByText(pupil.name).first()).toBeVisible();
    const { body } = await sendFiles(school, pupil, 'PUT /me/avatar', { file: await cardJpeg() });
    const face = page.locator(`img[src*="${mediaIdOf(body.avatarUrl)}"]:visible`).first();
    await expect(face, screen).toHaveJSProperty('naturalWidth', AVATAR_SIZES.small);
    await page.close();
  }
});

test('the saved square is the region that was under the mask', async ({ school, phone }) => {
  const page = await phone(await school.signUp('parent'), { path: 'account', hasTouch: true });
  await openSheet(page);
  await choose(page, 'ramps.png', await ramps(1500, 1000), 'image/png');
  const mask = page.getByTestId('crop-mask');
  await expect(mask).toBeVisible();
  const clip = await mask.evaluate((circle: SVGCircleElement) => {
    const { x, y, width, height } = circle.getBBox();
    const stage = circle.ownerSVGElement!.getBoundingClientRect();
    return { x: stage.x + x, y: stage.y + y, width, height };
  });
  const [x, y] = [clip.x + clip.width / 2, clip.y + clip.height / 2];

  let shown = await page.screenshot({ clip });
  /** Checks that a step changes what is under the mask, and waits for it to come to rest. */
  const step = async (name: string, act: () => Promise<unknown>) => {
    const before = shown;
    await act();
    await expect(async () => {
      const earlier = await page.screenshot({ clip });
      shown = await page.screenshot({ clip });
      expect(await differenceUnderMask(earlier, shown)).toBe(0);
      expect(await differenceUnderMask(before, shown), name).toBeGreaterThan(12);
    }).toPass({ timeout: 20_000 });
  };

  await step('pinch', async () => {
    const touch = await page.context().newCDPSession(page);
    const fingers = gap => [-1, 1].map((side, id) => ({ id, x: x + side * gap, y: y - 30 }));
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(40) });
    for (let gap = 45; gap <= 100; gap += 5) {
      await touch.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: fingers(gap),
      });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  });
  await step('slide', () => page.getByRole('slider', { name: 'Zoom' }).click());
  await step('rotate', () => button(page, 'Rotate').click());
  await step('drag', async () => {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + 90, y - 140, { steps: 8 });
    await page.mouse.up();
  });
  await step('nudge', () => button(page, 'Move left').click());
  await step('zoom out', () => button(page, 'Zoom out').click());

  await button(page, 'Save').click();
  await expect(button(page, 'Change profile photo')).toBeVisible();
  expect(await differenceUnderMask(shown, await ownPicture(page))).toBeLessThan(4);
});

test('offline, the new picture waits, survives a restart and is sent later', async ({
  school,
  phone,
}) => {
  const page = await phone(await school.signUp('pupil'), { path: 'account' });
  await page.route('**/me/avatar*', route => route.abort('internetdisconnected'));
  await openSheet(page);
  await choose(page, 'card.jpg', await cardJpeg());
  await button(page, 'Save').click();
  await expect(page.getByText('Waiting to send')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  const waiting = button(page, 'Change profile photo').locator('img[src^="blob:"]');
  await expect(waiting).toHaveJSProperty('naturalWidth', 512);
  await screenshot(page, 'avatar-waiting');

  await page.unrouteAll();
  expect(await cornersOf(await ownPicture(page))).toEqual(UPRIGHT);
  await expect(page.getByText('Waiting to send')).toBeHidden();
});

test('a denied camera and unusable files are named, and a HEIC still works', async ({
  school,
  phone,
}) => {
  const page = await phone(await school.signUp('pupil'), { path: 'account', permissions: [] });
  await openSheet(page);
  await button(page, 'Take photo').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await screenshot(page, 'avatar-denied');

  await choose(page, 'logo.svg', SVG, 'image/svg+xml');
  await expect(page.getByRole('alert')).toContainText('not a photo');
  await choose(page, 'cut.jpg', (await cardJpeg()).subarray(0, 300));
  await expect(page.getByRole('alert')).toContainText('damaged');

  await choose(page, 'IMG_0001.HEIC', CARD_HEIC, 'image/heic');
  await button(page, 'Save').click();
  expect(await cornersOf(await ownPicture(page))).toEqual(UPRIGHT);
});
