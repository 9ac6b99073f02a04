import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';

import { runCommand, startCommand } from './command';
import { version } from '../../../package.json';
import { callServer } from '../../src/cli/client';
import { holdsSchool, openStores } from '../../src/cli/stores';
import { readSettings } from '../../src/infra/settings';
import { storageOf } from '../../src/infra/storage';
import { refusal } from '../support/fixtures';
import { GATE } from '../support/moves';
import { PASSWORD } from '../support/people';
import { postPhoto } from '../support/posts';
import { freePorts } from '../support/seaweed';
import { emptyStores, fileHashesIn, newFolder, serving } from '../support/stores';

const expectOneLine = async (args: string[], env, line: RegExp) => {
  const { code, stderr } = await runCommand(args, env);
  expect(stderr.split('\n')).toEqual([expect.stringMatching(line), '']);
  expect(code).toBe(1);
};

const placesFile = async (text: string) => {
  const file = `${await newFolder()}.csv`;
  await writeFile(file, text);
  return file;
};

test('it tells its version, and explains a command whatever the settings', async () => {
  expect(await runCommand(['--version'])).toMatchObject({ code: 0, stdout: `${version}\n` });
  const { stdout } = await runCommand(['restore', '--help'], { PORT: 'eighty' });
  expect(stdout).toMatch(/^Usage: outdoor-learning restore .*<folder>[^]*DATA_DIR/);
});

describe('one line and a failing exit answer', () => {
  test('a wrong setting', () => expectOneLine(['serve'], { PORT: 'eighty' }, /^PORT must be/));

  test('a port in use', async () => {
    const holder = createServer().listen(0, '127.0.0.1');
    await once(holder, 'listening');
    onTestFinished(() => void holder.close());
    const env = { ...(await emptyStores()), PORT: `${holder.address().port}` };
    await expectOneLine(['serve'], env, /^Port \d+ is already in use/);
  });

  test('a database that is down, without its password', async () => {
    const DATABASE_URL = `postgres://school:hunter2@127.0.0.1:${await freePorts(1)}/school`;
    await expectOneLine(['serve'], { DATABASE_URL }, /^(?!.*hunter2).*DATABASE_URL.*ECONNREFUSED/);
  });

  test('a file that is no database', async () => {
    const DATA_DIR = await newFolder();
    await mkdir(DATA_DIR);
    await writeFile(path.join(DATA_DIR, 'school.db'), 'Dear parents');
    await expectOneLine(['serve'], { DATA_DIR }, /school\.db: file is not a database/);
  });

  test('a missing file', async () =>
    expectOneLine(['import-places', await newFolder()], {}, /new: no such file or directory\.$/));

  test('data from a newer version', async () => {
    const env = await emptyStores();
    const { db } = await openStores(readSettings(env));
    await sql`insert into kysely_migration values ('9999-later', '')`.execute(db);
    await db.destroy();
    await expectOneLine(['serve'], env, /written by a newer version/);
  });

  test('settings that name no school, and none is made', async () => {
    const [env, backup] = [await emptyStores(), await newFolder()];
    const places = await placesFile('name,lat,lng\nOld well,25.04,121.54');
    const commands = [
      ['staff-code'],
      ['reset-password', 'lin'],
      ['import-places', places],
      ['backup', backup],
    ];
    await Promise.all(commands.map(args => expectOneLine(args, env, /^There is no school in/)));
    expect([env.DATA_DIR, backup].filter(existsSync)).toEqual([]);
  });
});

test('the staff code that it prints lets a teacher sign up', async () => {
  const env = await emptyStores();
  const { url } = await serving({ ...env, STAFF_CODE: '' });
  const staffCode = (await runCommand(['staff-code'], env)).stdout.trim();
  const body = { email: 'lin@school.example', password: PASSWORD, displayName: 'Lin', staffCode };
  const { user } = await callServer(url, accountsApi.signUp, {
    body: { ...body, role: 'teacher' },
  });
  expect(user.role).toBe('teacher');
});

test('new places and a reset password take effect in a running server', async () => {
  const env = await emptyStores();
  const school = await serving(env);
  const { pupil, course } = await school.outing();
  await expectOneLine(['staff-code'], env, /is the STAFF_CODE/);

  const places = await placesFile(`\uFEFFName;Latitude;Longitude\r\nGate;${GATE.lat};${GATE.lng}`);
  expect((await runCommand(['import-places', places], env)).stdout).toMatch('added: 1');
  expect((await postPhoto(pupil, course.id, GATE)).placeName).toBe('Gate');

  const { stdout } = await runCommand(['reset-password', pupil.login], env);
  await expect(pupil.call(accountsApi.me, {})).rejects.toMatchObject(refusal(401));
  expect((await school.signIn(pupil.login, stdout.trim().split(' ').at(-1))).id).toBe(pupil.id);
});

test("the demo leaves the real school's stores alone, and erases its own", async () => {
  const [env, TMPDIR] = [await emptyStores(), await newFolder()];
  await mkdir(TMPDIR);
  const demo = startCommand(['demo'], { ...env, TMPDIR });
  await demo.printed(/Password/).finally(() => demo.stop('SIGINT'));
  expect(await demo.ended).toMatchObject({ code: 0 });
  expect(await readdir(TMPDIR)).toEqual([]);
  expect(await holdsSchool(readSettings(env))).toBe(false);
  expect(await fileHashesIn(storageOf(readSettings(env)))).toEqual({});
});
