import { readdirSync } from 'node:fs';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { describe, expect, onTestFinished, test } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';

import { readFileHash, readReply, type Answers } from './reading';
import { backUp } from '../../src/backup/back-up';
import { restore } from '../../src/backup/restore';
import { callServer } from '../../src/cli/client';
import { runServer } from '../../src/cli/run-server';
import { withSchool } from '../../src/cli/stores';
import { formatOf } from '../../src/infra/database/migrate';
import { connectDatabase } from '../../src/infra/database/open';
import { readSettings } from '../../src/infra/settings';
import { officeOf, personOf } from '../support/people';
import { emptyFolderStores, emptyStores, newFolder } from '../support/stores';

const SCHOOLS = path.join(import.meta.dirname, 'schools');

/** The clock stood still, so a list that is in order of time may come in any order. */
const byId = (reply: unknown) => {
  const idOf = (item): string => item.id ?? item.userId ?? '';
  return JSON.parse(JSON.stringify(reply), (_key, value) =>
    Array.isArray(value) ? value.sort((a, b) => idOf(a).localeCompare(idOf(b))) : value
  );
};

describe.for(readdirSync(SCHOOLS))('a school stored at %s', format => {
  const kept = (name: string) => path.join(SCHOOLS, format, name);
  const unzip = async (name: string) => gunzipSync(await readFile(kept(`${name}.gz`)));

  const unpack = async (folder: string, ...files: string[]) => {
    await cp(kept('media'), path.join(folder, 'media'), { recursive: true });
    for (const file of files) await writeFile(path.join(folder, file), await unzip(file));
  };

  const unpackSchool = async () => {
    const settings = readSettings(await emptyFolderStores());
    await unpack(settings.dataDir, 'school.db');
    return settings;
  };

  const expectSameAnswers = async (settings, leftOut?: RegExp) => {
    const { now, readers }: Answers = JSON.parse(String(await unzip('answers.json')));
    const { url, close } = await runServer(settings, undefined, { clock: { now: () => now } });
    onTestFinished(close);

    const people = [];
    for (const { login, refreshToken, replies } of readers) {
      const session = await callServer(url, accountsApi.refresh, { body: { refreshToken } });
      const person = personOf(url, session);
      people.push(person);
      expect((await officeOf(url).signIn(login)).id).toBe(person.id);
      for (const [route, reply] of Object.entries(replies)) {
        if (leftOut?.test(route)) continue;
        expect(byId(await readReply(person, route)), route).toMatchObject(byId(reply));
      }
    }
    for (const [index, { fileHashes }] of readers.entries()) {
      for (const [file, hash] of Object.entries(fileHashes)) {
        expect(await readFileHash(people[index], file), file).toBe(hash);
      }
    }
  };

  const expectRestored = async (backup: string) => {
    const settings = readSettings(await emptyStores());
    await restore(backup, settings);
    await expectSameAnswers(settings, /\/(positions|trail)$/);
  };

  test('opens whole', async () => expectSameAnswers(await unpackSchool()));

  test('is backed up without being changed, and restored whole', async () => {
    const [settings, backup] = [await unpackSchool(), await newFolder()];
    await withSchool(settings, school => backUp(school, backup), connectDatabase);
    expect(await withSchool(settings, ({ db }) => formatOf(db), connectDatabase)).toBe(format);
    await expectRestored(backup);
  });

  test('is restored whole from the backup that was kept with it', async () => {
    const backup = await newFolder();
    await unpack(backup, 'records.db', 'backup.json');
    await expectRestored(backup);
  });
});
