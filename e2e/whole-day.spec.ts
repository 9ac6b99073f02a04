import type { Page } from '@playwright/test';

import { announcementsApi } from '@outdoor/contract/announcements';
import { coursesApi } from '@outdoor/contract/courses';
import { helpApi } from '@outdoor/contract/help';
import { membersApi } from '@outdoor/contract/members';
import { safetyApi } from '@outdoor/contract/safety';

import {
  agree,
  button,
  expect,
  field,
  holdHelp,
  moveTo,
  openTab,
  signIn,
  test,
} from './support/fixtures';
import type { Link } from './support/link';
import { GATE, spot } from './support/riverWalk';

const PASSWORD = 'down by the river';

const fillSignUp = async (page: Page, role: string, fields: Record<string, string>) => {
  await button(page, 'Create an account').click();
  await page.getByRole('radio', { name: role }).click();
  for (const [label, text] of Object.entries({ ...fields, Password: PASSWORD }))
    await field(page, label).fill(text);
};

/** The server acts on the first press and the phone never hears, so the person presses again. */
const pressTwice = async (page: Page, link: Link, request: RegExp, name: string | RegExp) => {
  const failure = page.getByText('The server cannot be reached');
  await link.loseReply(request, () => button(page, name).click());
  await expect(failure).toBeVisible();
  link.restore();
  await expect(page.getByText('You are offline')).toBeHidden();
  await button(page, name).click();
  await expect(failure).toBeHidden();
};

test('a new teacher, pupil and parent get through a day of lost replies with nothing doubled', async ({
  school,
  phone,
  weakLink,
}) => {
  test.setTimeout(360_000);
  const links = { teacher: await weakLink(), pupil: await weakLink(), parent: await weakLink() };
  const [teacher, pupil, parent] = await Promise.all([
    phone(null, { link: links.teacher, at: GATE }),
    phone(null, { link: links.pupil, at: spot(120, 0) }),
    phone(null, { link: links.parent }),
  ]);

  await test.step('the teacher signs up and plans the course', async () => {
    const details = { Name: 'Ms Okafor', 'E-mail': 'okafor@example.org' };
    await fillSignUp(teacher, 'Teacher', { ...details, 'Staff code': school.staffCode });
    await pressTwice(teacher, links.teacher, /^POST \/auth\/signup/, 'Create account');
    await button(teacher, 'New course').click();
    await field(teacher, 'Title').fill('River walk');
    await pressTwice(teacher, links.teacher, /^POST \/courses$/, 'Save');
    await expect(teacher.getByTestId('join code')).toBeVisible();
    await button(teacher, 'Add group').click();
    await pressTwice(teacher, links.teacher, /^PATCH \/courses/, 'Save');
    await expect(teacher.getByText('Course saved')).toBeVisible();
    await button(teacher, 'Back').click();
  });
  const office = await school.signIn('okafor@example.org', PASSWORD);
  const { items: courses } = await office.call(coursesApi.list, {});
  expect(courses).toMatchObject([{ title: 'River walk', groups: [{ name: 'Group A' }] }]);
  const params = { id: courses[0].id };

  await test.step('the class list becomes slips, and a family signs in with one', async () => {
    await button(teacher, /^River walk/).click();
    await openTab(teacher, 'Members');
    await button(teacher, /School accounts/).click();
    await field(teacher, 'Class list').fill('Name,Group\n王小明,Group A\nTom Reed,Group A');
    await button(teacher, 'Preview').click();
    await pressTwice(teacher, links.teacher, /school-accounts$/, 'Create 2 accounts');
    await expect(teacher.getByTestId('credentials')).toHaveCount(2);
    const onSlip = (name: string) => teacher.getByTestId(name).first().innerText();

    await signIn(pupil, await onSlip('username'), await onSlip('password'));
    await button(pupil, /^River walk/).click();
    const details = { Name: '王建國', 'E-mail': 'wang@example.org' };
    await fillSignUp(parent, 'Parent', {
      ...details,
      "Child's link code": await onSlip('linkCode'),
    });
    await pressTwice(parent, links.parent, /^POST \/auth\/signup/, 'Create account');
    await expect(parent.getByText('Waiting for a teacher to confirm')).toHaveCount(1);

    await button(teacher, 'Back').click();
    await agree(teacher, 'Yes, leave');
    await button(teacher, 'Confirm 王建國').click();
    await links.teacher.loseReply(/confirm$/, () => agree(teacher, 'Yes, confirm'));
    links.teacher.restore();
    await expect(teacher.getByText('Parents waiting')).toBeHidden();
    await button(parent, /^River walk/).click();
    expect((await office.call(membersApi.list, { params })).items).toHaveLength(4);
  });

  await test.step('the outing starts while the pupil is out of coverage', async () => {
    links.pupil.drop();
    await button(teacher, 'Start outing').click();
    await links.teacher.loseReply(/start$/, () => agree(teacher, 'Start now'));
    links.teacher.restore();
    await expect(button(teacher, 'End outing')).toBeVisible();
    await expect(pupil.getByText('You are offline')).toBeVisible();
    links.pupil.restore();
    await expect(pupil.getByTestId('help-button')).toBeVisible();
    await moveTo(pupil, spot(150, 0));
    await openTab(parent, 'Map');
    await expect(parent.getByTestId('map').getByRole('button', { name: /^王小明/ })).toBeVisible();
  });

  await test.step('an urgent announcement and a roll call are each stored once', async () => {
    await openTab(teacher, 'Announcements');
    await field(teacher, 'Announcement').fill('Meet at the gate');
    await teacher.getByRole('switch', { name: 'Mark urgent' }).click();
    await pressTwice(teacher, links.teacher, /^POST .*announcements$/, 'Send');
    await expect(field(teacher, 'Announcement')).toBeEmpty();
    await expect(pupil.getByTestId('notice-banner')).toContainText('Meet at the gate');
    expect((await office.call(announcementsApi.list, { params })).items).toHaveLength(1);

    await openTab(teacher, 'Map');
    await button(teacher, /Board$/).click();
    await button(teacher, 'Roll call').click();
    for (const name of ['王小明', 'Tom Reed'])
      await teacher.getByRole('checkbox', { name }).click();
    await links.teacher.loseReply(/roll-calls?$/, () => button(teacher, 'Finish').click());
    await expect(teacher.getByText('is saved on this device')).toBeVisible();
    links.teacher.restore();
    await expect(teacher.getByText('is saved on this device')).toBeHidden();
    const { csv } = await office.call(safetyApi.report, { params, query: { timeZone: 'UTC' } });
    expect(csv.match(/Tom Reed.*present/gi)).toHaveLength(1);
    await button(teacher, 'Back').click();
  });

  await test.step('a call for help rings once, and is answered and resolved', async () => {
    await links.pupil.loseReply(/^POST .*help/, () => holdHelp(pupil, 'Help not sent yet'));
    await expect(teacher.getByRole('alertdialog')).toContainText('王小明 needs help');
    links.pupil.restore();
    await expect(pupil.getByText('Help sent, the teacher is coming')).toBeVisible();

    await links.teacher.loseReply(/acknowledge$/, () => button(teacher, 'Acknowledge').click());
    await expect(pupil.getByText('Ms Okafor has answered')).toBeVisible();
    links.teacher.restore();
    await button(teacher, 'You are going to 王小明').click();
    await expect(parent.getByText('Ms Okafor is going to 王小明')).toBeVisible();
    await button(teacher, 'Resolve').click();
    await field(teacher, 'Note (optional)').fill('Grazed knee');
    await links.teacher.loseReply(/resolve$/, () => button(teacher, 'Mark as resolved').click());
    links.teacher.restore();
    await expect(teacher.getByText('Resolved', { exact: true })).toBeVisible();
    expect((await office.call(helpApi.ofCourse, { params })).items).toMatchObject([
      { status: 'resolved', alertCount: 1, note: 'Grazed knee' },
    ]);
    await button(teacher, 'Back').click();
  });

  await test.step('the end reaches a pupil who missed it', async () => {
    links.pupil.drop();
    await button(teacher, 'End outing').click();
    await links.teacher.loseReply(/end$/, () => agree(teacher, 'End now'));
    links.teacher.restore();
    await expect(teacher.getByText(/^Ended · /)).toBeVisible();
    await expect(parent.getByText('The outing has ended')).toBeVisible();
    links.pupil.restore();
    await expect(pupil.getByTestId('help-button')).toBeHidden();
  });
});
