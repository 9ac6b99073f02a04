import { execFileSync } from 'node:child_process';
import { closeSync, constants, openSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';

import { expect } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { HOUR, SECOND } from '@outdoor/contract/time';

import { test } from './support/fixtures';
import { press } from './support/moves';
import { personOf } from './support/people';
import { doneWithin } from '../src/infra/deadline';

test("a phone renews its token and calls for help while all of Node's threads hang", async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  const { refreshToken } = pupil.session;
  await school.advanceClock(HOUR);

  // Opening a pipe that nobody writes to blocks its thread, as reading a dead network disk does.
  const pipe = join(school.dataDir, 'pipe');
  execFileSync('mkfifo', [pipe]);
  const stuck = Array.from({ length: 8 }, () => open(pipe));
  const calling = pupil
    .call(accountsApi.refresh, { body: { refreshToken } })
    .then(session => press(personOf(school.url, session), params));
  const isSent = await doneWithin(10 * SECOND, calling).finally(async () => {
    const writer = openSync(pipe, constants.O_RDWR);
    for (const file of await Promise.all(stuck)) await file.close();
    closeSync(writer);
  });

  expect(isSent).toBe(true);
  expect(school.pushes.to(teacher.id, 'help')).toHaveLength(1);
});
