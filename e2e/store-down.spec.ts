import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { postsApi } from '@outdoor/contract/feed';
import { helpApi } from '@outdoor/contract/help';
import { MINUTE } from '@outdoor/contract/time';
import { trackingApi } from '@outdoor/contract/tracking';

import { button, expect, field, screenshot, test } from './support/fixtures';
import { cardJpeg } from '../server/tests/support/pictures';
import { TAINAN } from '../server/tests/support/posts';

test('with the media store down, help and tracking go on, and a photo waits in the Outbox', async ({
  school,
  phone,
  advance,
}) => {
  const { teacher, pupil, course, params } = await school.outing();
  const media = join(school.dataDir, 'media');
  await rm(media, { recursive: true, force: true });
  await writeFile(media, 'A file where the folder should be');

  const page = await phone(pupil, { path: `capture/${course.id}`, at: TAINAN });
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'From album').click();
  const buffer = await cardJpeg();
  await (await chooser).setFiles({ name: 'heron.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  await field(page, 'Caption').fill('A heron');
  const refused = page.waitForResponse(reply => reply.url().includes('/media?'));
  await button(page, 'Post').click();
  expect((await refused).status()).toBe(503);
  await expect(page.getByTestId('unsent')).toContainText('A heron');
  await screenshot(page, 'store-down');

  await page.getByTestId('help-button').hover();
  await page.mouse.down();
  await expect(page.getByText('Help sent, the teacher is coming')).toBeVisible();
  await page.mouse.up();
  expect((await teacher.call(helpApi.ofCourse, { params })).items).toHaveLength(1);
  const positions = async () => (await teacher.call(trackingApi.positions, { params })).items;
  await expect.poll(positions).toMatchObject([TAINAN]);

  await rm(media);
  const posts = async () => {
    await advance(MINUTE);
    return (await teacher.call(postsApi.list, { params })).items;
  };
  await expect.poll(posts, { intervals: [2000] }).toMatchObject([{ caption: 'A heron' }]);
});
