import { existsSync } from 'node:fs';
import {
  cp,
  mkdir,
  readdir,
  readFile,
  rm,
  stat,
  statfs,
  truncate,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { postsApi } from '@outdoor/contract/feed';
import { mediaIdOf, MEGABYTE } from '@outdoor/contract/media';

import { backUp } from '../../src/backup/back-up';
import { sha256Of } from '../../src/backup/folder';
import { restore } from '../../src/backup/restore';
import { holdsSchool, withSchool } from '../../src/cli/stores';
import { connectDatabase } from '../../src/infra/database/open';
import { readSettings } from '../../src/infra/settings';
import { storageOf } from '../../src/infra/storage';
import { erasePositions } from '../../src/tracking/queries';
import { buildWorld, PLACES, type World } from '../access/world';
import { postPhoto } from '../support/posts';
import { openSchool, type School } from '../support/school';
import {
  contentsAt,
  contentsOf,
  emptyFolderStores,
  emptyStores,
  fileHashesIn,
  newFolder,
} from '../support/stores';
import { sendFiles } from '../support/uploads';
import { removeVideos } from '../support/videos';

vi.mock('node:fs/promises', async original => {
  const real = await original<typeof import('node:fs/promises')>();
  return { ...real, statfs: vi.fn(real.statfs) };
});

let school: School;
let world: World;
/** Tests that change a backup work on a copy of this one. */
let original: string;

beforeAll(async () => {
  school = await openSchool({ frozenClock: true, env: { RATE_LIMITS: 'off' } });
  world = await buildWorld(school);
  await school.core.scheduler.stop();
  original = path.join(school.dataDir, 'backup');
  await backUp(school, original);
}, 180_000);
afterAll(async () => {
  await school.close();
  removeVideos();
});

const restored = async (backup: string, env) => {
  await restore(backup, readSettings(env));
  return contentsAt(env);
};

const filesUnder = async (folder: string) =>
  (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));

test('a backup holds no fix or last position, not even in free space', async () => {
  const stored = (lat: number) => Buffer.from(Float64Array.of(lat).buffer).reverse();
  const everything = Buffer.concat(
    await Promise.all((await filesUnder(original)).map(file => readFile(file)))
  );
  expect(everything.includes(stored(PLACES.help.lat))).toBe(true);
  expect(everything.includes(stored(PLACES.marker.lat))).toBe(false);
});

test('a restored backup equals the original once its positions are purged, on any database', async () => {
  await erasePositions(school.db, world.course.id);
  const { tables, files } = await contentsOf(school);
  const expected = { tables: { ...tables, tries: [], liveParcels: [] }, files };

  const [onFiles, again] = [await emptyFolderStores(), await newFolder()];
  expect(await restored(original, onFiles)).toEqual(expected);
  await withSchool(readSettings(onFiles), copy => backUp(copy, again));
  expect(await restored(again, await emptyStores())).toEqual(expected);
});

test('a backup needs a new or empty folder, and closes it to other users', async () => {
  await expect(backUp(school, original)).rejects.toThrow('is not empty');
  expect(existsSync(path.join(original, 'backup.json'))).toBe(true);

  const folder = await newFolder();
  await mkdir(folder, { mode: 0o755 });
  await backUp(school, folder);
  expect((await stat(folder)).mode & 0o777).toBe(0o700);
});

test('a backup that is stopped, or cannot read a file, leaves nothing', async () => {
  const folder = await newFolder();
  const stopper = new AbortController();
  const onProgress = ({ stage, done }) => void (stage === 'files' && done && stopper.abort());
  await expect(backUp(school, folder, { signal: stopper.signal, onProgress })).rejects.toThrow();
  expect(existsSync(folder)).toBe(false);

  const storage = { ...school.storage, get: () => Promise.reject(new Error('Bad sector')) };
  await expect(backUp({ db: school.db, storage }, folder)).rejects.toThrow('Bad sector');
  expect(existsSync(folder)).toBe(false);
});

test('a backup stops among the records when its disk is nearly full', async () => {
  const folder = await newFolder();
  const stages = new Set<string>();
  const onProgress = ({ stage }) => {
    stages.add(stage);
    vi.mocked(statfs).mockResolvedValue({ bavail: 255, bsize: MEGABYTE } as never);
  };
  onTestFinished(() => void vi.mocked(statfs).mockReset());
  await expect(backUp(school, folder, { onProgress })).rejects.toThrow('no room');
  expect([...stages]).toEqual(['records']);
  expect(existsSync(folder)).toBe(false);
});

test('the records go into one file, so that no write to it can fail unheard', async () => {
  const folder = await newFolder();
  const names = new Set<string>();
  const onProgress = async () => (await readdir(folder)).forEach(name => names.add(name));
  await backUp(school, folder, { onProgress });
  expect([...names].filter(name => name.startsWith('records'))).toEqual(['records.db']);
});

test.for(['.pdf', '/0.m4s'])('a lost %s file is counted', async ending => {
  const list = async function* () {
    for await (const file of school.storage.list()) if (!file.key.endsWith(ending)) yield file;
  };
  const lacking = { db: school.db, storage: { ...school.storage, list } };
  expect(await backUp(lacking, await newFolder())).toMatchObject({ missingFiles: 1 });
});

test("another school's store is refused", async () => {
  const elsewhere = { db: school.db, storage: storageOf(readSettings(await emptyStores())) };
  await expect(backUp(elsewhere, await newFolder())).rejects.toThrow('Check DATA_DIR');
});

describe('a restore', () => {
  const expectNothingIn = async env => {
    const settings = readSettings(env);
    expect(await holdsSchool(settings)).toBe(false);
    expect(await fileHashesIn(storageOf(settings))).toEqual({});
    expect(existsSync(path.join(settings.dataDir, 'restoring'))).toBe(false);
  };

  const pdfIn = async (backup: string) =>
    (await filesUnder(backup)).find(file => file.endsWith('.pdf'))!;

  const flipByte = async (file: string) => {
    const bytes = await readFile(file);
    bytes[bytes.length - 20] ^= 1;
    await writeFile(file, bytes);
  };

  const makeNewer = async (backup: string) => {
    const [file, manifest] = ['records.db', 'backup.json'].map(name => path.join(backup, name));
    const before = await sha256Of(file);
    const records = await connectDatabase(file);
    await sql`insert into kysely_migration values ('9999-later', '')`.execute(records);
    await records.destroy();
    await writeFile(
      manifest,
      (await readFile(manifest, 'utf8')).replace(before, await sha256Of(file))
    );
  };

  test.for([
    ['a changed media file', async backup => flipByte(await pdfIn(backup)), /damaged: media.*pdf/],
    ['a cut media file', async backup => truncate(await pdfIn(backup), 9), /damaged: media.*pdf/],
    ['a missing media file', async backup => rm(await pdfIn(backup)), /damaged: media.*pdf/],
    ['changed records', backup => flipByte(`${backup}/records.db`), /damaged: records.db/],
    ['a cut manifest', backup => truncate(`${backup}/backup.json`, 9), /backup.json .* damaged/],
    ['no manifest', backup => rm(`${backup}/backup.json`), /is not a backup/],
    ['a newer format', makeNewer, /newer version/],
  ] as const)('refuses a backup with %s, and leaves nothing', async ([, harm, message]) => {
    const [backup, env] = [await newFolder(), await emptyStores()];
    await cp(original, backup, { recursive: true });
    await harm(backup);
    await expect(restore(backup, readSettings(env))).rejects.toThrow(message);
    await expectNothingIn(env);
  });

  test('that is stopped among the records leaves nothing, and can be run again', async () => {
    const env = await emptyStores();
    const stopper = new AbortController();
    const onProgress = ({ stage, done }) =>
      void (stage === 'records' && done > 30 && stopper.abort());
    const job = { signal: stopper.signal, onProgress };
    await expect(restore(original, readSettings(env), job)).rejects.toThrow();
    await expectNothingIn(env);
    expect((await restored(original, env)).tables.helpRequests).toHaveLength(2);
  });

  test("overwrites neither a school nor a school's media", async () => {
    const env = await emptyStores();
    const before = await restored(original, env);
    await expect(restore(original, readSettings(env))).rejects.toThrow('already a school');

    const { DATABASE_URL } = await emptyStores();
    const sameMedia = await emptyFolderStores();
    await mkdir(sameMedia.DATA_DIR);
    await cp(`${original}/media`, `${sameMedia.DATA_DIR}/media`, { recursive: true });
    const settings = readSettings({ ...env, ...sameMedia, DATABASE_URL });
    await expect(restore(original, settings)).rejects.toThrow('already holds files');
    expect(await fileHashesIn(storageOf(settings))).toEqual(before.files);
    expect(await contentsAt(env)).toEqual(before);
  });
});

test('media that is added, replaced or deleted during a backup leaves no loose end', async () => {
  const { people, course, post, photo, stream } = world;
  const kept = await postPhoto(people.groupmate, course.id);
  let added;
  const list = async function* () {
    added = await postPhoto(people.groupmate, course.id);
    const files = [];
    for await (const file of school.storage.list()) files.push(file);
    await people.pupil.call(postsApi.remove, { params: post });
    await sendFiles(school, people.pupil, 'PUT /me/avatar', { file: photo });
    await stream.ingest.poster(photo);
    yield* files;
  };
  const backup = await newFolder();
  await backUp({ db: school.db, storage: { ...school.storage, list } }, backup);

  const { tables, files } = await restored(backup, await emptyStores());
  const everything = JSON.stringify([tables, files, await filesUnder(backup)]);
  for (const url of [added.mediaUrl, post.mediaUrl, world.avatarUrl]) {
    expect(everything).not.toContain(mediaIdOf(url));
  }
  expect(tables.posts.map(row => JSON.parse(row).id).sort()).toEqual([kept.id, stream.id].sort());
  expect(Object.keys(files)).toContain(`${mediaIdOf(kept.mediaUrl)}/photo.jpg`);
  expect(await fileHashesIn(school.storage)).toMatchObject(files);
});
