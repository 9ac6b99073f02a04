import { coursesApi } from '@outdoor/contract/courses';
import { helpApi } from '@outdoor/contract/help';
import { DAY, toIso } from '@outdoor/contract/time';

import { button, expect, field, openTab, screenshot, test } from './support/fixtures';

const GROUPS = [
  { name: 'Group A', color: '#0f59a6' },
  { name: 'Group B', color: '#096547' },
];

test('Acceptance 1: a new teacher creates "River walk", a draft with two groups and a code', async ({
  school,
  phone,
}) => {
  const page = await phone(null);
  await expect(button(page, 'Sign in')).toBeVisible();
  await screenshot(page, 'sign-in');
  await button(page, 'Create an account').click();
  await page.getByRole('radio', { name: 'Teacher' }).click();
  await field(page, 'Name').fill('Ms Okafor');
  await field(page, 'E-mail').fill('okafor@example.org');
  await field(page, 'Password').fill('down by the river');
  await field(page, 'Staff code').fill('WRONG');
  await field(page, 'School (optional)').fill('Riverside Primary');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText(/staff code/i);
  await screenshot(page, 'sign-up');
  await field(page, 'Staff code').fill(school.staffCode);
  await button(page, 'Create account').click();

  await expect(page.getByText('No courses yet')).toBeVisible();
  await screenshot(page, 'home-empty');
  await button(page, 'New course').click();
  await field(page, 'Title').fill('River walk');
  await button(page, 'Add group').click();
  await button(page, 'Add group').click();
  await screenshot(page, 'editor-new');
  await button(page, 'Save').click();

  await expect(page.getByTestId('join code')).toHaveText(/^[A-Z0-9]{6}$/);
  const code = await page.getByTestId('join code').innerText();
  await screenshot(page, 'editor-saved');
  await page.reload();
  await expect(field(page, 'Group 1 name')).toHaveValue('Group A');
  await expect(field(page, 'Group 2 name')).toHaveValue('Group B');

  await button(page, 'Back').click();
  await expect(button(page, /River walk/)).toContainText('Draft');
  await expect(button(page, /River walk/)).toContainText(code);
});

test('Acceptance 2: a pupil joins by code, appears in Members and is put in Group A', async ({
  school,
  phone,
}) => {
  const teacher = await school.signUp('teacher', 'Ms Okafor');
  const course = await teacher.call(coursesApi.create, {
    body: { title: 'River walk', groups: GROUPS },
  });
  const teacherPage = await phone(teacher);
  await button(teacherPage, /River walk/).click();
  await openTab(teacherPage, 'Members');

  const pupilPage = await phone(await school.signUp('pupil', 'Mei Lin'));
  await expect(pupilPage.getByText('Join a course with a code')).toBeVisible();
  await screenshot(pupilPage, 'home-pupil-empty');
  await field(pupilPage, 'Join code').fill(` ${course.joinCode!.toLowerCase()} `);
  await button(pupilPage, 'Join').click();
  await expect(button(pupilPage, /River walk/)).toBeVisible();

  await teacherPage
    .getByRole('group', { name: 'No group' })
    .getByRole('button', { name: 'Mei Lin' })
    .click();
  await teacherPage.getByRole('radio', { name: 'Group A' }).click();
  await expect(teacherPage.getByRole('radio', { name: 'Group A' })).toBeChecked();
  await screenshot(teacherPage, 'member-sheet');
  await button(teacherPage, 'Close').click();
  await expect(teacherPage.getByRole('group', { name: 'Group A' })).toContainText('Mei Lin');
  await expect(button(pupilPage, /River walk/)).toContainText('Group A');
});

test('the editor keeps every field, with times that cross midnight', async ({ school, phone }) => {
  const teacher = await school.signUp('teacher', 'Ms Okafor');
  const page = await phone(teacher, {
    path: 'edit-course',
    timezoneId: 'Asia/Taipei',
    at: { lat: 25.03, lng: 121.56 },
  });
  await field(page, 'Title').fill('Night walk');
  await field(page, 'Description (optional)').fill('Bring a torch.');
  await page.getByLabel('Date', { exact: true }).fill('2031-05-14');
  await page.getByLabel('Start time').fill('22:00');
  await page.getByLabel('End time').fill('01:30');
  await expect(page.getByText('Ends on the next day.')).toBeVisible();
  await page.getByRole('radio', { name: 'Treasure hunt' }).click();
  await button(page, 'Add group').click();
  await field(page, 'Group 1 name').fill('Owls');
  await button(page, 'Group 1 colour').click();
  await page.getByRole('radio', { name: 'Purple' }).click();
  await field(page, 'Name of the place').fill('North gate');
  await button(page, 'Save').click();
  await expect(page.getByText('Also mark this place on the map')).toBeVisible();
  await button(page, 'Use my position').click();
  await field(page, 'Boundary in metres').fill('1,500');
  await field(page, 'Contact phone').fill('+886 2 5550 0123');
  await screenshot(page, 'editor-place');
  await button(page, 'Save').click();
  await expect(page.getByTestId('join code')).toBeVisible();

  expect((await teacher.call(coursesApi.list, {})).items).toMatchObject([
    {
      description: 'Bring a torch.',
      date: '2031-05-14',
      startAt: '2031-05-14T14:00:00.000Z',
      endAt: '2031-05-14T17:30:00.000Z',
      activityType: 'treasure_hunt',
      groups: [{ name: 'Owls', color: '#6b21a8' }],
      meetingPoint: { lat: 25.03, lng: 121.56, label: 'North gate' },
      boundaryRadiusM: 1500,
      contactPhone: '+886 2 5550 0123',
    },
  ]);
});

test('an edit survives a failed save and a tap on Back', async ({ school, phone }) => {
  const teacher = await school.signUp('teacher', 'Ms Okafor');
  const { id } = await teacher.call(coursesApi.create, { body: { title: 'River walk' } });
  const page = await phone(teacher, { path: `edit-course/${id}` });
  await field(page, 'Title').fill('Harbour walk');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await school.stop();
  await button(page, 'Save').click();
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await screenshot(page, 'editor-offline');

  await school.start();
  await button(page, 'Save').click();
  await expect(page.getByText('Course saved')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Harbour walk/)).toBeVisible();
});

test("the browser's own Back and Reload lose nothing", async ({ school, phone }) => {
  const page = await phone(await school.signUp('teacher', 'Ms Okafor'));
  await expect(button(page, 'New course')).toBeVisible();
  await page.reload();
  await button(page, 'New course').click();
  await field(page, 'Title').fill('River walk');

  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('River walk');
  await expect(page).toHaveURL(/edit-course/);

  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(button(page, 'New course')).toBeVisible();
});

test('saving again after a lost reply makes one course, with the later edits', async ({
  school,
  phone,
}) => {
  const teacher = await school.signUp('teacher', 'Ms Okafor');
  const page = await phone(teacher, { path: 'edit-course' });
  await field(page, 'Title').fill('River walk');
  await page.route(`${school.url}/courses`, async route => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Save').click();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await field(page, 'Title').fill('Harbour walk');
  await button(page, 'Save').click();
  await expect(page.getByText('Course saved')).toBeVisible();
  expect((await teacher.call(coursesApi.list, {})).items).toMatchObject([
    { title: 'Harbour walk' },
  ]);
});

test('starting a course whose times have passed asks for new ones', async ({ school, phone }) => {
  const teacher = await school.signUp('teacher', 'Ms Okafor');
  const times = { startAt: toIso(Date.now() - 3 * DAY), endAt: toIso(Date.now() - 2 * DAY) };
  const { id } = await teacher.call(coursesApi.create, { body: { title: 'River walk', ...times } });
  const page = await phone(teacher, { path: `edit-course/${id}`, at: { lat: 25.03, lng: 121.56 } });

  await button(page, 'Start outing').click();
  await expect(page.getByRole('dialog', { name: 'Choose new times' })).toBeVisible();
  await screenshot(page, 'new-times');
  await button(page, 'Start with these times').click();

  await expect(page).toHaveURL(/\/map$/);
  const course = await teacher.call(coursesApi.get, { params: { id } });
  expect(course.status).toBe('active');
  expect(Date.parse(course.endAt)).toBeGreaterThan(Date.now());
});

test('ending an outing first names the pupil who still needs help', async ({ school, phone }) => {
  const { teacher, pupils, course } = await school.outing({ pupils: 1 });
  const params = { id: course.id };
  const request = await pupils[0].call(helpApi.raise, {
    params,
    body: { id: crypto.randomUUID() },
  });
  await teacher.call(helpApi.acknowledge, { params: { id: request.id } });
  const page = await phone(teacher, {
    path: `courses/${course.id}/members`,
    at: { lat: 25.03, lng: 121.56 },
  });

  await button(page, 'End outing').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    `${request.displayName} still needs help`
  );
  await screenshot(page, 'end-question');
  await button(page, 'Keep it running').click();
  expect((await teacher.call(coursesApi.get, { params })).status).toBe('active');

  await button(page, 'End outing').click();
  await button(page, 'End anyway').click();
  await expect(page.getByText(/^Ended · /)).toBeVisible();
});
