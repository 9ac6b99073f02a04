import { readFile } from 'node:fs/promises';

import { coursesApi } from '@outdoor/contract/courses';
import { parentsApi } from '@outdoor/contract/parents';
import { schoolAccountsApi } from '@outdoor/contract/school-accounts';

import {
  agree,
  button,
  expect,
  field,
  screenshot,
  signIn,
  test,
  type School,
} from './support/fixtures';

const classOf = async (school: School) => {
  const teacher = await school.signUp('teacher', 'Ms Okafor');
  const pupil = await school.signUp('pupil', 'Mei Lin');
  const course = await teacher.call(coursesApi.create, { body: { title: 'River walk' } });
  await pupil.call(coursesApi.join, { body: { code: course.joinCode! } });
  return { teacher, pupil, course, members: { path: `courses/${course.id}/members` } };
};

test('Acceptance 11: a parent gets "No access" to a course that their child is not in', async ({
  school,
  phone,
}) => {
  const { teacher, pupil, course } = await classOf(school);
  const other = await teacher.call(coursesApi.create, { body: { title: 'Hill climb' } });
  const parent = await school.signUp('parent', 'Mr Lin');
  const link = await parent.call(parentsApi.request, {
    body: { childCode: pupil.session.user.linkCode! },
  });
  await teacher.call(parentsApi.confirm, { params: { id: link.id } });

  const page = await phone(parent, { path: `courses/${course.id}` });
  await expect(page.getByRole('heading', { name: 'River walk' })).toBeVisible();
  await page.goto(`courses/${other.id}`);
  await expect(page.getByText('No access')).toBeVisible();
  await expect(page.getByText('Hill climb')).toHaveCount(0);
  await screenshot(page, 'no-access');
});

test('a parent waits, is confirmed, and loses the course when unlinked', async ({
  school,
  phone,
}) => {
  const { teacher, pupil, members } = await classOf(school);
  const pupilPage = await phone(pupil);
  await button(pupilPage, /Link a parent/).click();
  const linkCode = await pupilPage.getByTestId('link code').innerText();
  await screenshot(pupilPage, 'link-code');
  const teacherPage = await phone(teacher, members);

  const parentPage = await phone(null, { path: 'sign-up' });
  await parentPage.getByRole('radio', { name: 'Parent' }).click();
  await field(parentPage, 'Name').fill('Mr Lin');
  await field(parentPage, 'E-mail').fill('lin@example.org');
  await field(parentPage, 'Password').fill('a long password');
  await field(parentPage, "Child's link code").fill(linkCode);
  await button(parentPage, 'Create account').click();
  await expect(parentPage.getByText('Waiting for a teacher to confirm')).toBeVisible();
  await expect(parentPage.getByText(/River walk|Mei Lin/)).toHaveCount(0);
  await screenshot(parentPage, 'home-parent-pending');

  await expect(teacherPage.getByText('lin@example.org')).toBeVisible();
  await screenshot(teacherPage, 'members-pending');
  await button(teacherPage, 'Confirm Mr Lin').click();
  await agree(teacherPage, 'Yes, confirm');
  await expect(button(parentPage, /River walk/)).toContainText('Mei Lin');
  await expect(pupilPage.getByText('Mr Lin')).toBeAttached();
  await screenshot(parentPage, 'home-parent');
  await button(parentPage, /River walk/).click();

  await button(teacherPage, /Parent of Mei Lin/).click();
  await button(teacherPage, 'Unlink Mr Lin from Mei Lin').click();
  await agree(teacherPage, 'Unlink');
  await expect(parentPage.getByText('No access')).toBeVisible();
  await button(parentPage, 'Back').click();
  await expect(parentPage.getByText('No courses yet')).toBeVisible();
});

test('a class list becomes accounts that sign in, and a password can be reset', async ({
  school,
  phone,
}) => {
  const { teacher, members } = await classOf(school);
  const page = await phone(teacher, members);
  await button(page, /School accounts/).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a CSV file').click();
  const list = '\uFEFFNAME;Group\r\n王小明;Otters\r\n\r\nZoë <b>Reed</b>;Herons\r\n=Tom;Herons\r\n';
  await (
    await chooser
  ).setFiles({ name: '5b.csv', mimeType: 'text/csv', buffer: Buffer.from(list) });
  await expect(field(page, 'Class list')).toHaveValue(/王小明/);
  await button(page, 'Preview').click();
  await expect(page.getByText('New groups: Otters, Herons')).toBeVisible();
  await screenshot(page, 'accounts-preview');
  await button(page, 'Create 3 accounts').click();

  const slip = page.getByTestId('credentials').filter({ hasText: '王小明' });
  const username = await slip.getByTestId('username').innerText();
  const password = await slip.getByTestId('password').innerText();
  await screenshot(page, 'accounts-created');
  const download = page.waitForEvent('download');
  await button(page, 'Save as CSV').click();
  const saved = await readFile(await (await download).path(), 'utf8');
  expect(saved).toContain(`王小明,Otters,${username},${password}`);
  expect(saved).toContain(`"'=Tom"`);

  await page.evaluate(() => {
    // Stands in for the printer: the page to print is in a frame that goes when printing ends.
    new MutationObserver(([change]) => {
      const frame = change.addedNodes[0] as HTMLIFrameElement;
      frame?.addEventListener('load', () => {
        const { body } = frame.contentDocument!;
        document.title = `${getComputedStyle(body.children[0]).borderStyle} ${body.textContent}`;
      });
    }).observe(document.body, { childList: true });
  });
  await button(page, 'Print').click();
  await expect(page).toHaveTitle(/^dashed .*Zoë <b>Reed<\/b>/);

  const pupilPage = await phone(null);
  await signIn(pupilPage, username.toUpperCase(), password);
  await expect(button(pupilPage, /River walk/)).toContainText('Otters');

  await button(page, 'Back').click();
  await agree(page, 'Yes, leave');
  await page.getByRole('group', { name: 'Otters' }).getByRole('button').click();
  await button(page, /Reset password/).click();
  await agree(page, 'Reset');
  const newPassword = await page.getByTestId('password').innerText();
  await signIn(pupilPage, username, password);
  await expect(pupilPage.getByRole('alert')).toBeVisible();
  await signIn(pupilPage, username, newPassword);
  await expect(button(pupilPage, /River walk/)).toBeVisible();
});

test('a class keeps its accounts in a second course, apart from a namesake', async ({
  school,
  phone,
}) => {
  const { teacher, course } = await classOf(school);
  const text = '王小明\nZoë Reed\nTom Berg';
  const { items } = await teacher.call(schoolAccountsApi.create, {
    params: { id: course.id },
    body: { text },
  });
  const { id } = await teacher.call(coursesApi.create, { body: { title: 'Hill climb' } });
  const page = await phone(teacher, { path: `courses/${id}/school-accounts` });

  await field(page, 'Class list').fill(text);
  await button(page, 'Preview').click();
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(3);
  await page.getByRole('switch', { name: 'Tom Berg' }).click();
  await screenshot(page, 'accounts-namesakes');
  await button(page, 'Add 3 pupils').click();

  await expect(page.getByTestId('credentials')).toHaveText([/^Tom Berg/]);
  const pupil = await school.signIn(items[0].username, items[0].password);
  expect((await pupil.call(coursesApi.list, {})).items).toHaveLength(2);
});

test('passwords survive a lost reply and an edit to the class list', async ({
  school,
  phone,
  weakLink,
}) => {
  const { teacher, course } = await classOf(school);
  const link = await weakLink({ delayMs: 0, bytesPerSecond: Infinity });
  const page = await phone(teacher, { path: `courses/${course.id}/school-accounts`, link });
  await field(page, 'Class list').fill('Tom Berg');
  await button(page, 'Preview').click();
  await link.loseReply(/^POST .*school-accounts$/, () => button(page, 'Create 1 account').click());
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  link.restore();

  await field(page, 'Class list').fill('Tom Berg\n');
  await button(page, 'Preview').click();
  await button(page, 'Show the passwords').click();
  await expect(page.getByTestId('credentials')).toHaveText([/^Tom Berg/]);
});

test('a password change whose reply is lost can be sent again', async ({
  school,
  phone,
  weakLink,
}) => {
  const pupil = await school.signUp('pupil', 'Mei Lin');
  const link = await weakLink({ delayMs: 0, bytesPerSecond: Infinity });
  const page = await phone(pupil, { path: 'account/password', link });
  await field(page, 'Current password').fill(pupil.password);
  await field(page, 'New password').fill('up the hill again');

  await link.loseReply(/^P.*password$/, () => button(page, 'Change password').click());
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  link.restore();
  await button(page, 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await school.signIn(pupil.login, 'up the hill again');
});

test('a removed pupil loses the course at once, and the code does not let them back', async ({
  school,
  phone,
}) => {
  const { teacher, pupil, course, members } = await classOf(school);
  const pupilPage = await phone(pupil, members);
  await expect(pupilPage.getByText('Ms Okafor')).toBeVisible();
  const page = await phone(teacher, members);

  await page
    .getByRole('group', { name: 'Pupils' })
    .getByRole('button', { name: 'Mei Lin' })
    .click();
  await button(page, 'Remove from course').click();
  await agree(page, 'Remove');
  await expect(pupilPage.getByText('No access')).toBeVisible();
  await expect(pupilPage.getByText('Ms Okafor')).toHaveCount(0);

  await button(pupilPage, 'Back').click();
  await field(pupilPage, 'Join code').fill(course.joinCode!);
  await button(pupilPage, 'Join').click();
  await expect(pupilPage.getByRole('alert')).toBeVisible();
  await expect(button(pupilPage, /River walk/)).toHaveCount(0);
});

test('a teacher shares, replaces and closes the join code', async ({ school, phone }) => {
  const { teacher, course, members } = await classOf(school);
  const page = await phone(teacher, { ...members, permissions: ['clipboard-read'] });
  // Some desktop systems have a share sheet, which a test cannot answer.
  await page.evaluate(() => Object.assign(navigator, { share: undefined }));
  await button(page, /Invite pupils/).click();
  await button(page, 'Replace the join code').click();
  await agree(page, 'Replace code');
  await expect(page.getByTestId('join code')).not.toHaveText(course.joinCode!);
  await screenshot(page, 'invite');
  await button(page, 'Share the join code').click();
  await page.getByRole('switch', { name: 'Open for joining' }).click();
  await expect(page.getByText('The code lets nobody in')).toBeVisible();

  const stored = await teacher.call(coursesApi.get, { params: { id: course.id } });
  expect(stored.joiningOpen).toBe(false);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(stored.joinCode);
});

test('the owner adds a teacher and hands over, and the new owner deletes the course', async ({
  school,
  phone,
}) => {
  const { teacher, members } = await classOf(school);
  const colleague = await school.signUp('teacher', 'Mr Berg');
  const colleaguePage = await phone(colleague);
  const page = await phone(teacher, members);

  await button(page, /Add a teacher/).click();
  await field(page, 'E-mail or username').fill(colleague.login);
  await button(page, 'Add to course').click();
  await button(page, /Mr Berg/).click();
  await button(page, 'Make owner').click();
  await agree(page, 'Hand over');
  await expect(button(page, /Mr Berg/)).toContainText('Owner');
  await expect(button(page, /Delete course/)).toHaveCount(0);

  await button(colleaguePage, /River walk/).click();
  await colleaguePage.getByRole('tab', { name: 'Members' }).click();
  await button(colleaguePage, /Delete course/).click();
  await agree(colleaguePage, 'Delete');
  await expect(colleaguePage.getByText('No courses yet')).toBeVisible();
  await expect(page.getByText(/No access|Not available/)).toBeVisible();
});
