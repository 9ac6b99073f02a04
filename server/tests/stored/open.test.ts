import { readdirSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';

import { readFileHash, readReply, type Answers } from './reading';
import { callServer } from '../../src/cli/client';
import { runServer } from '../../src/cli/run-server';
import { readSettings } from '../../src/infra/settings';
import { officeOf, personOf } from '../support/people';

const SCHOOLS = path.join(import.meta.dirname, 'schools');

const unpack = async (...parts: string[]) =>
  gunzipSync(await readFile(path.join(SCHOOLS, ...parts)));

test.for(readdirSync(SCHOOLS))(
  'a school stored at %s opens whole',
  async (format, { onTestFinished }) => {
    const dataDir = await mkdtemp(path.join(tmpdir(), 'stored-'));
    onTestFinished(() => rm(dataDir, { recursive: true }));
    await writeFile(path.join(dataDir, 'school.db'), await unpack(format, 'school.db.gz'));
    await cp(path.join(SCHOOLS, format, 'media'), path.join(dataDir, 'media'), { recursive: true });
    const { now, readers }: Answers = JSON.parse(String(await unpack(format, 'answers.json.gz')));

    const settings = readSettings({ PORT: '0', DATA_DIR: dataDir, MAP_STYLE_URL: 'none' });
    const { url, close } = await runServer(settings, undefined, { clock: { now: () => now } });
    onTestFinished(close);

    const people = [];
    for (const { login, refreshToken, replies } of readers) {
      const session = await callServer(url, accountsApi.refresh, { body: { refreshToken } });
      const person = personOf(url, session);
      people.push(person);
      expect((await officeOf(url).signIn(login)).id).toBe(person.id);
      for (const [route, reply] of Object.entries(replies)) {
        expect(await readReply(person, route), route).toMatchObject(reply);
      }
    }
    for (const [index, { fileHashes }] of readers.entries()) {
      for (const [file, hash] of Object.entries(fileHashes)) {
        expect(await readFileHash(people[index], file), file).toBe(hash);
      }
    }
  }
);
