import { randomUUID } from 'node:crypto';

import { helpApi } from '@outdoor/contract/help';
import { parentsApi } from '@outdoor/contract/parents';
import { safetyApi } from '@outdoor/contract/safety';
import { MINUTE } from '@outdoor/contract/time';

import { agree, button, expect, field, screenshot, test } from './support/fixtures';
import { GATE, riverWalk, spot } from './support/riverWalk';

test.use({ viewport: { width: 360, height: 740 } });

const ROLL = { Otters: ['Mia Chen', 'Noah Patel', 'Zoe Berg'] };

test('notices leave the summary and the caller’s name uncovered', async ({
  school,
  phone,
  advance,
}) => {
  const { teacher, pupils, params, report, pathTo } = await riverWalk(school, ROLL);
  for (const pupil of pupils) await report(pupil, spot(0, 80));
  await advance(11 * MINUTE);
  const page = await phone(teacher, { path: pathTo('map'), at: GATE });
  const urgent = page.getByRole('alert').and(page.getByTestId('notice-banner'));
  await expect(urgent).toBeVisible();
  await screenshot(page, 'notice-map');
  await button(page, /Board$/).click();
  await expect(page.getByText(/If they are together/)).toBeVisible();
  await screenshot(page, 'board-silent');

  const body = { id: randomUUID(), ...GATE, accuracyM: 9 };
  const { id } = await pupils[0].call(helpApi.raise, { params, body });
  await teacher.call(helpApi.acknowledge, { params: { id } });
  await button(page, 'You are going to Mia Chen').click();
  // Hovering fails on anything that is covered.
  await page.getByText('Mia Chen', { exact: true }).filter({ visible: true }).first().hover();
  await expect(urgent).toBeVisible();
  await screenshot(page, 'notice-panel');
});

test('a link to a call that has not loaded gives no all-clear', async ({ school, phone }) => {
  const { teacher, course } = await riverWalk(school, ROLL);
  const path = `help?courseId=${course.id}&requestId=${randomUUID()}`;
  const page = await phone(teacher, { path, at: GATE });
  await expect(page.getByText('This call has not loaded')).toBeVisible();
  await expect(page.getByText('Nobody needs help')).toHaveCount(0);
  await screenshot(page, 'panel-not-loaded');
});

test('a refused roll call says why, and a listed pupil can be taken off', async ({
  school,
  phone,
}) => {
  const { teacher, params, pathTo } = await riverWalk(school, ROLL);
  const tom = { id: randomUUID(), displayName: 'Tom Hale' };
  await teacher.call(safetyApi.listPupil, { params, body: tom });
  const page = await phone(teacher, { path: pathTo('safety'), at: GATE });
  const row = page.getByTestId('person-row').filter({ hasText: 'Tom Hale' });

  // The mark reaches the server only after its pupil has been taken off.
  const removed = page.waitForResponse(reply => reply.request().method() === 'DELETE');
  await page.route(/roll-calls/, route => removed.then(() => route.continue()));
  await row.click();
  await page.getByRole('radio', { name: 'Missing' }).click();
  await button(page, 'Take off the list').click();
  await agree(page, 'Remove');
  await expect(row).toHaveCount(0);

  await expect(page.getByText('None of these pupils is in the course.')).toBeVisible();
  await screenshot(page, 'roll-call-refused');
  await button(page, 'Dismiss').click();
  await expect(page.getByText(/was not accepted/)).toHaveCount(0);
});

test('a teacher refuses a parent, and replaces the code that they used', async ({
  school,
  phone,
}) => {
  const { teacher, pupils, pathTo } = await riverWalk(school, ROLL, { start: false });
  const body = { childCode: pupils[0].session.user.linkCode! };
  const parent = await school.signUp('parent', 'Mr Chen');
  await parent.call(parentsApi.request, { body });
  const page = await phone(teacher, { path: pathTo('members') });
  await button(page, 'Refuse Mr Chen').click();
  await agree(page, 'Yes, refuse');
  await expect(page.getByText('Parents waiting')).toHaveCount(0);

  await button(page, /Mia Chen/).click();
  await button(page, 'Replace the link code').click();
  await agree(page, 'Replace code');
  await expect(page.getByTestId('link code')).not.toHaveText(body.childCode);
  await screenshot(page, 'link-code-replaced');
  await expect(parent.call(parentsApi.request, { body })).rejects.toThrow();
});

test('"Use my position" sets the meeting point', async ({ school, phone }) => {
  const page = await phone(await school.signUp('teacher', 'Ms Rivera'), { at: GATE });
  await button(page, 'New course').click();
  await button(page, 'Use my position').click();
  await expect(field(page, 'Coordinates or map link')).toHaveValue('25.033, 121.5654');
  await screenshot(page, 'point-picker');
});
