import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { expect, test, vi } from 'vitest';

import { commentsApi, postsApi } from '@outdoor/contract/feed';
import { helpApi } from '@outdoor/contract/help';
import { mediaIdOf } from '@outdoor/contract/media';

import { backUp } from '../../src/backup/back-up';
import { isBeingRestored } from '../../src/backup/restore';
import { withSchool } from '../../src/cli/stores';
import { connectDatabase } from '../../src/infra/database/open';
import { readSettings } from '../../src/infra/settings';
import { storageOf } from '../../src/infra/storage';
import { runCommand, startCommand } from '../cli/command';
import { press, report } from '../support/moves';
import { postPhoto } from '../support/posts';
import { contentsAt, emptyFolderStores, emptyStores, newFolder, serving } from '../support/stores';

// Each of these starts the command several times.
vi.setConfig({ testTimeout: 180_000 });

const idsIn = (rows: string[]) => rows.map(row => JSON.parse(row).id);

test('a server that is being written to is backed up whole, and runs on from the restored copy', async () => {
  const [env, target, backup] = [await emptyStores(), await emptyStores(), await newFolder()];
  const { teacher, pupils, params } = await (await serving(env)).outing({ pupils: 3 });
  const confirmed: string[] = [];
  let isBusy = true;
  const load = pupils.map(async pupil => {
    while (isBusy) {
      await report(pupil, params, Date.now());
      const help = await press(pupil, params);
      await pupil.call(helpApi.cancel, { params: help });
      const [post, regretted] = [
        await postPhoto(pupil, params.id),
        await postPhoto(pupil, params.id),
      ];
      const comment = await pupil.call(commentsApi.create, {
        params: post,
        body: { text: 'Look' },
      });
      await pupil.call(postsApi.remove, { params: regretted });
      confirmed.push(help.id, post.id, mediaIdOf(post.mediaUrl)!, comment.id);
    }
  });
  await expect.poll(() => confirmed.length, { timeout: 60_000 }).toBeGreaterThan(20);
  const before = [...confirmed];
  const { stdout, stderr } = await runCommand(['backup', backup], env);
  isBusy = false;
  await Promise.all(load);
  expect(stderr).toBe('');
  expect(stdout).toMatch(/Records: 0 of[^]*Files: [^]*Backed up/);
  for (const name of ['.', ...(await readdir(backup, { recursive: true }))]) {
    expect((await stat(path.join(backup, name))).mode & 0o077, name).toBe(0);
  }

  expect(await runCommand(['restore', backup], target)).toMatchObject({ code: 0, stderr: '' });
  const { tables, files } = await contentsAt(target);
  const ids = ['helpRequests', 'posts', 'media', 'comments'].flatMap(name => idsIn(tables[name]));
  expect(ids).toEqual(expect.arrayContaining(before));
  for (const id of idsIn(tables.media)) {
    expect(Object.keys(files)).toEqual(
      expect.arrayContaining([`${id}/photo.jpg`, `${id}/thumb.jpg`])
    );
  }
  const folders = Object.keys(files).map(key => key.split('/')[0]);
  expect([...idsIn(tables.mediaFolders), 'store']).toEqual(expect.arrayContaining(folders));

  const again = await (await serving(target)).signIn(teacher.login);
  const [post] = (await again.call(postsApi.list, { params })).items;
  expect((await again.fetch(post.mediaUrl)).status).toBe(200);
});

test('help gets through while the records are read, and the backup is of one moment', async () => {
  const [env, backup] = [await emptyStores(), await newFolder()];
  const { pupil, params } = await (await serving(env)).outing();
  let help;
  const onProgress = async () => void (help ??= await press(pupil, params));
  await withSchool(
    readSettings(env),
    school => backUp(school, backup, { onProgress }),
    connectDatabase
  );

  const target = await emptyFolderStores();
  await runCommand(['restore', backup], target);
  expect(help.status).toBe('open');
  expect((await contentsAt(target)).tables).toMatchObject({ helpRequests: [], helpSteps: [] });
});

test('after kill -9, a backup is not taken for whole, and a restore must be run again', async () => {
  const [env, target] = [await emptyFolderStores(), await emptyStores()];
  await (await serving(env)).stop();
  // Enough to be still copying when the signal comes.
  await withSchool(readSettings(env), async ({ db, storage }) => {
    const id = randomUUID();
    await db.insertInto('mediaFolders').values({ id, keepUntil: 0 }).execute();
    for (let name = 0; name < 60; name++) await storage.put(`${id}/${name}`, randomBytes(500_000));
  });

  const [killed, whole] = [await newFolder(), await newFolder()];
  const backup = startCommand(['backup', killed], env);
  await backup.printed(/Files: 0 of/).then(() => backup.stop('SIGKILL'));
  expect((await runCommand(['restore', killed], target)).stderr).toMatch('never finished');

  await runCommand(['backup', whole], env);
  const restore = startCommand(['restore', whole], target);
  await restore.printed(/Files: 0 of/).then(() => restore.stop('SIGKILL'));
  expect((await runCommand(['serve'], target)).stderr).toMatch('has not finished');
  expect(await runCommand(['restore', whole], target)).toMatchObject({ code: 0 });
  expect(await contentsAt(target)).toEqual(await contentsAt(env));
});

test('a restore that was killed before its first file leaves no empty school to serve', async () => {
  const env = await emptyStores();
  await mkdir(path.join(env.DATA_DIR, 'restoring'), { recursive: true });
  await expect(serving(env)).rejects.toThrow('has not finished');
});

test('a restore that was killed just after its commit is served, and cleared up', async () => {
  const env = await emptyStores();
  const settings = readSettings(env);
  await (await serving(env)).stop();
  await mkdir(path.join(env.DATA_DIR, 'restoring'));
  await storageOf(settings).put('restoring/unfinished', Buffer.from('left behind'));
  expect(await isBeingRestored(settings)).toBe(true);

  await serving(env);
  await expect.poll(() => isBeingRestored(settings)).toBe(false);
});
