import { execFileSync } from 'node:child_process';
import { closeSync, constants, openSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, test, vi } from 'vitest';

import { diskStorage } from '../../src/infra/storage';
import { openSchool } from '../support/school';
import { expectOutingToOutlast, PATIENCE_MS } from '../support/store-outage';

const UNAVAILABLE = { status: 503, code: 'storage_unavailable' };

let dir, root, school;
beforeEach(async () => {
  dir = await mkdtemp(join(tmpdir(), 'media-'));
  root = join(dir, 'media');
  school = await openSchool({ wrapStorage: () => diskStorage(root, PATIENCE_MS) });
});
afterEach(async () => {
  await school.close();
  await rm(dir, { recursive: true });
});

test('with the disk full, help and tracking go on and uploads wait', async () => {
  const fill = async () => {
    const noSpace = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    return vi.spyOn(school.core.storage, 'put').mockRejectedValue(noSpace).mockRestore;
  };
  await expectOutingToOutlast(school, fill, { status: 507, code: 'storage_full' });
});

test('with the media folder broken, help and tracking go on and uploads wait', async () => {
  const swapForFile = async () => {
    await rename(root, `${root}-away`);
    await writeFile(root, '');
    return () => rm(root).then(() => rename(`${root}-away`, root));
  };
  await expectOutingToOutlast(school, swapForFile, UNAVAILABLE);
});

test('with the disk hanging, help and tracking go on and uploads wait', async () => {
  // Opening a pipe that nobody writes to blocks its thread, as a dead network disk does.
  const hang = async () => {
    const pipe = join(root, 'stuck', 'file');
    await mkdir(join(root, 'stuck'));
    execFileSync('mkfifo', [pipe]);
    for (let reader = 0; reader < 8; reader++) {
      school.core.storage.get('stuck/file').catch(() => undefined);
    }
    return () => closeSync(openSync(pipe, constants.O_RDWR));
  };
  await expectOutingToOutlast(school, hang, UNAVAILABLE);
});
