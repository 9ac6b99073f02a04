import type { Page } from '@playwright/test';

import { tasksApi } from '@outdoor/contract/activities';
import { postsApi } from '@outdoor/contract/feed';
import { filesApi } from '@outdoor/contract/files';
import { liveApi } from '@outdoor/contract/live';

import { chooseFile } from './support/choose';
import { button, expect, field, openTab, test } from './support/fixtures';
import type { Link } from './support/link';
import { cameraJpeg } from '../server/tests/support/pictures';
import { familyClass, pdfOf, TAINAN } from '../server/tests/support/posts';

/** Resolves once the app has nothing left to send. */
const allSent = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter(key => /^queue/.test(key))))
    .toEqual([]);

/** The server acts on the request, but its reply is lost, and the link then comes back. */
const withLostReply = async (link: Link, request: RegExp, act: () => Promise<unknown>) => {
  await link.loseReply(request, act);
  link.restore();
};

test('a day of sharing on a slow link that loses replies: nothing is lost or doubled', async ({
  school,
  phone,
  weakLink,
}) => {
  test.slow();
  const details = { activityType: 'team_contest' };
  const { teacher, pupil, parent, course, params } = await familyClass(school, { details });
  const [staffLink, pupilLink, homeLink] = await Promise.all([weakLink(), weakLink(), weakLink()]);
  const path = `courses/${course.id}/feed`;
  const [desk, mei, home] = await Promise.all([
    phone(teacher, { path, link: staffLink, at: TAINAN }),
    phone(pupil, { path: 'account', link: pupilLink, at: TAINAN }),
    phone(parent, { path, link: homeLink }),
  ]);

  await test.step('the teacher adds a worksheet, and corrects a task between two saves', async () => {
    await openTab(desk, 'Files');
    await withLostReply(staffLink, /^POST .*\/files/, () =>
      chooseFile(desk, 'Add a file', 'Birds.pdf', pdfOf(['Find three birds']))
    );
    await allSent(desk);
    await expect(desk.getByText('Birds.pdf')).toHaveCount(1);

    await desk.getByTestId('activity-link').click();
    await button(desk, 'Add task').click();
    await desk.getByRole('radio', { name: 'Answer a question' }).click();
    await field(desk, 'Instructions').fill('Which bird stands on one leg?');
    await field(desk, 'Answer').fill('Herring');
    await staffLink.loseReply(/^POST .*\/tasks/, () => button(desk, 'Save').click());
    await expect(desk.getByRole('alert').filter({ hasText: 'cannot be reached' })).toBeVisible();
    staffLink.restore();
    await field(desk, 'Answer').fill('Heron');
    await button(desk, 'Save').click();
    await expect(desk.getByTestId('task-1')).toContainText('Heron');
  });

  await test.step('the pupil sets a profile photo, answers and posts', async () => {
    await button(mei, 'Change profile photo').click();
    await chooseFile(mei, 'Choose from album', 'me.jpg', await cameraJpeg(), 'image/jpeg');
    await pupilLink.loseReply(/^PUT \/me\/avatar/, () => button(mei, 'Save').click());
    await expect(mei.getByText('Waiting to send')).toBeVisible();
    pupilLink.restore();
    await allSent(mei);

    await mei.goto(path);
    await mei.getByTestId('activity-link').click();
    await field(mei, 'Your answer').fill('heron');
    await withLostReply(pupilLink, /^POST \/tasks/, () => button(mei, 'Send answer').click());
    await expect(mei.getByText('Your group has done every task.')).toBeVisible();

    await button(mei, 'Back').click();
    await button(mei, 'New post').click();
    await chooseFile(mei, 'From album', 'heron.jpg', await cameraJpeg(), 'image/jpeg');
    await field(mei, 'Caption').fill('A heron');
    await expect(button(mei, 'Discard draft')).toBeVisible();
    await pupilLink.loseReply(/^POST \/media/, () => button(mei, 'Post').click());
    await expect(mei.getByTestId('unsent')).toContainText('It will be sent by itself');
    await withLostReply(pupilLink, /^POST .*\/posts/, async () => pupilLink.restore());
    await allSent(mei);
    await expect(mei.getByText('A heron').filter({ visible: true })).toHaveCount(1);
  });

  await test.step('the parent likes it and comments', async () => {
    await withLostReply(homeLink, /\/like/, () => button(home, 'Like, 0 likes').click());
    await button(home, 'Open photo by Mei Chen').click();
    await field(home, 'Add a comment').fill('Well spotted!');
    await withLostReply(homeLink, /^POST .*\/comments/, () => button(home, 'Send comment').click());
    await allSent(home);
    await expect(home.getByTestId('comment')).toHaveCount(1);
    await button(home, 'Back').click();
  });

  await test.step('the pupil goes live with one tap, and the parent watches to the end', async () => {
    await withLostReply(pupilLink, /^POST \/live$/, () => button(mei, 'Go Live').click());
    await home.getByTestId('live-item').click();
    await expect
      .poll(() =>
        home.getByLabel('Live picture').evaluate((video: HTMLVideoElement) => video.currentTime)
      )
      .toBeGreaterThan(0);
    const id = home.url().split('/').at(-1)!;

    pupilLink.drop();
    const unheard = mei.waitForEvent('requestfailed', request => request.url().endsWith('/stop'));
    await button(mei, 'Stop').click();
    await unheard;
    pupilLink.restore();
    await expect(mei.getByText(/The replay .* is on the Feed/)).toBeVisible();
    await expect(home.getByText('This stream has ended')).toBeVisible();
    expect(await parent.call(liveApi.get, { params: { id } })).toMatchObject({
      endReason: 'stopped',
    });
  });

  const listOf = async route => (await teacher.call(route, { params })).items;
  expect(await listOf(filesApi.list)).toMatchObject([{ name: 'Birds.pdf' }]);
  expect(await listOf(tasksApi.list)).toMatchObject([{ answer: 'Heron', completions: [{}] }]);
  expect(await listOf(postsApi.list)).toMatchObject([
    { type: 'live' },
    { caption: 'A heron', likeCount: 1, commentCount: 1, authorAvatarUrl: expect.any(String) },
  ]);
});
