import { accountsApi } from '@outdoor/contract/accounts';
import { beaconsApi } from '@outdoor/contract/beacons';
import { commentsApi, postsApi } from '@outdoor/contract/feed';
import { placesApi } from '@outdoor/contract/places';

import { chooseFile } from './support/choose';
import { button, expect, field, test, type School } from './support/fixtures';
import { inspect } from './support/inspect';
import { complete, FOUNTAIN, gameOf, OAK, TASKS } from '../server/tests/support/activities';
import { cameraJpeg, SVG } from '../server/tests/support/pictures';
import { familyClass, pdfOf, postPhoto, sendFile, TAINAN } from '../server/tests/support/posts';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';
const CHINESE_NAME = '歐陽美玲的爸爸';
const CAPTION = '我們在老廟門口看到一隻白鷺鷥。 It stood on one leg for as long as we watched it.';

/** A running outing whose pupil has a long name, and whose parent has a Chinese one. */
const classOf = async (school: School) => {
  const family = await familyClass(school);
  await family.pupil.call(accountsApi.updateMe, { body: { displayName: LONG_NAME } });
  await family.parent.call(accountsApi.updateMe, { body: { displayName: CHINESE_NAME } });
  for (const { session } of [family.pupil, family.parent]) {
    session.user.displayName = session.user.role === 'pupil' ? LONG_NAME : CHINESE_NAME;
  }
  return { ...family, feed: `courses/${family.course.id}/feed` };
};

test.describe.configure({ mode: 'parallel' });
test.slow();

test('the Feed, a post, Capture and the Outbox suit every screen', async ({ school, phone }) => {
  const { teacher, pupil, parent, course, feed } = await classOf(school);
  const post = await postPhoto(pupil, course.id, { caption: CAPTION, ...TAINAN });
  const params = { id: post.id };
  await parent.call(commentsApi.create, { params, body: { text: '好漂亮！記得多喝水。' } });
  await pupil.call(commentsApi.create, { params, body: { text: 'We saw two more later' } });

  const page = await phone(pupil, { path: feed, at: TAINAN });
  await expect(page.getByTestId('post')).toBeVisible();
  await inspect(page, 'feed');
  await button(page, 'New post').click();
  await expect(field(page, 'Place (optional)')).toHaveValue('Tainan');
  await inspect(page, 'capture-empty');
  await chooseFile(page, 'From album', 'heron.jpg', await cameraJpeg(), 'image/jpeg');
  await field(page, 'Caption').fill(CAPTION);
  await expect(button(page, 'Discard draft')).toBeVisible();
  await inspect(page, 'capture');
  await page.route('**/media?*', route => route.abort());
  await button(page, 'Post').click();
  await expect(page.getByTestId('unsent')).toBeVisible();
  await inspect(page, 'outbox');
  await page.close();

  await teacher.call(postsApi.setHidden, { params, body: { hidden: true } });
  const desk = await phone(teacher, { path: `posts/${course.id}/${post.id}` });
  await expect(desk.getByTestId('comment')).toHaveCount(2);
  await inspect(desk, 'post');
});

test('hosting, watching and the replay suit every screen', async ({ school, phone }) => {
  const { teacher, pupil, parent, course, feed } = await classOf(school);
  const host = await phone(pupil, { path: `go-live/${course.id}`, at: TAINAN });
  const viewer = await phone(teacher, { path: feed, at: TAINAN });
  await button(host, 'Go Live').click();
  await expect(viewer.getByTestId('live-item')).toBeVisible();
  await inspect(viewer, 'feed-live');

  await viewer.getByTestId('live-item').click();
  await expect(viewer).toHaveURL(/\/live\//);
  const params = { id: viewer.url().split('/').at(-1)! };
  await parent.call(commentsApi.create, { params, body: { text: CAPTION } });
  await button(host, 'Mute').click();
  await expect(host.getByText(CAPTION)).toBeVisible();
  await inspect(host, 'host');
  await inspect(viewer, 'watch');

  await button(host, 'Stop').click();
  await expect(host.getByText(/is on the Feed/)).toBeVisible();
  await inspect(host, 'host-ended');
  await button(viewer, 'Watch the replay').click();
  await button(viewer, 'Pause').click();
  await inspect(viewer, 'replay');
});

test('choosing, taking and cropping a profile photo suit every screen', async ({
  school,
  phone,
}) => {
  const { pupil } = await classOf(school);
  const page = await phone(pupil, { path: 'account', at: TAINAN });
  await button(page, 'Change profile photo').click();
  await inspect(page, 'avatar-sheet');
  await button(page, 'Take photo').click();
  await expect(button(page, 'Take picture')).toBeEnabled();
  await inspect(page, 'avatar-camera');
  await button(page, 'Take picture').click();
  await expect(page.getByTestId('crop-mask')).toBeVisible();
  await inspect(page, 'avatar-crop');
});

test('files, places and beacons suit every screen', async ({ school, phone }) => {
  const { teacher, course } = await classOf(school);
  const name = '河岸生態觀察學習單 worksheet for the second half of the walk.pdf';
  await sendFile(teacher, `/courses/${course.id}/files`, pdfOf(['Find three birds']), name);
  const text = 'Name,Lat,Lng\n赤崁樓旁邊的老榕樹,22.9975,120.2025\nLotus pond,22.99,120.21';
  await teacher.call(placesApi.add, { body: { text } });
  const { id } = await teacher.call(beaconsApi.create, { body: { ...FOUNTAIN, body: CAPTION } });

  const page = await phone(teacher, { path: `courses/${course.id}/files`, at: TAINAN });
  await chooseFile(page, 'Add a file', 'logo.svg', SVG);
  await expect(page.getByTestId('unsent')).toContainText('Not sent');
  await inspect(page, 'files');

  const screens = {
    places: ['places', 'Lotus pond'],
    beacons: ['beacons', FOUNTAIN.title],
    beacon: [`beacons/${id}`, FOUNTAIN.title],
    'beacon-form': [`edit-beacon/${id}`, 'UUID'],
  };
  for (const [screen, [path, words]] of Object.entries(screens)) {
    await page.goto(path);
    await expect(page.getByText(words, { exact: true })).toBeVisible();
    await inspect(page, screen);
  }
});

test('tasks, scores and the task form suit every screen', async ({ school, phone }) => {
  const designs = [TASKS.photo, { ...TASKS.question, instructions: CAPTION }, TASKS.place];
  const { teacher, pupil, rival, course, tasks } = await gameOf(school, 'team_contest', designs);
  await complete(rival, tasks[0], { postId: (await postPhoto(rival, course.id)).id });
  const where = { path: `activity/${course.id}`, at: OAK };

  const page = await phone(pupil, where);
  await expect(button(page, 'We are here')).toBeVisible();
  await inspect(page, 'tasks');
  const desk = await phone(teacher, where);
  await expect(button(desk, /^Reject/)).toBeVisible();
  await inspect(desk, 'progress');
  await desk.goto(`edit-task/${course.id}`);
  await expect(field(desk, 'Instructions')).toBeVisible();
  await inspect(desk, 'task-form');
});
