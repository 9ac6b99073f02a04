import { createHash } from 'node:crypto';

import { startStage, type Job, type Totals } from './job';
import type { Db } from '../infra/database/tables';
import type { Storage } from '../infra/storage';

export interface ListedFile {
  key: string;
  folder: string;
  sizeBytes: number;
  /** Null until the file has been copied. */
  sha256: string | null;
}

/** A table of the backup's own, beside the records: the list can be longer than memory allows. */
export const FILE_LIST = 'backupFiles';

const FILES_AT_ONCE = 4;
const PAGE_FILES = 500;

export const withFileList = (records: Db) => records.withTables<{ [FILE_LIST]: ListedFile }>();

export const createFileList = async (records: Db): Promise<void> => {
  await records.schema
    .createTable(FILE_LIST)
    .addColumn('key', 'text', column => column.primaryKey())
    .addColumn('folder', 'text')
    .addColumn('sizeBytes', 'bigint')
    .addColumn('sha256', 'text')
    .execute();
  await records.schema.createIndex(`${FILE_LIST}_folder`).on(FILE_LIST).column('folder').execute();
};

export const countFiles = (records: Db): Promise<Omit<Totals, 'records'>> =>
  withFileList(records)
    .selectFrom(FILE_LIST)
    .select(({ fn, val }) => [
      fn.countAll<number>().as('files'),
      fn.coalesce(fn.sum<number>('sizeBytes'), val(0)).as('bytes'),
    ])
    .executeTakeFirstOrThrow();

export async function* listedFiles(records: Db): AsyncIterable<ListedFile> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: ListedFile[] = await withFileList(records)
      .selectFrom(FILE_LIST)
      .selectAll()
      .where('key', '>', after)
      .orderBy('key')
      .limit(PAGE_FILES)
      .execute();
    yield* page;
    after = page.at(-1)?.key;
  }
}

/** Runs `copy` on a few files at a time. After a failure it waits for the copies under way. */
export const forEachFile = async (
  records: Db,
  job: Job,
  copy: (file: ListedFile) => Promise<void>
): Promise<void> => {
  const advance = await startStage(job, 'files', (await countFiles(records)).bytes);
  const files = listedFiles(records);
  const workers = Array.from({ length: FILES_AT_ONCE }, async () => {
    for await (const file of files) {
      await copy(file);
      await advance(file.sizeBytes);
    }
  });
  await Promise.allSettled(workers);
  await Promise.all(workers);
};

/** The disk may also hold the database of a running server. */
export const requireRoom = async (storage: Storage, bytes = 0): Promise<void> => {
  if (!(await storage.hasRoomFor(bytes)))
    throw new Error('There is no room on the disk for the copy.');
};

/** Returns the SHA-256 of what was copied. */
export const copyFile = async (
  from: Storage,
  to: Storage,
  { key, sizeBytes }: Pick<ListedFile, 'key' | 'sizeBytes'>
): Promise<string> => {
  await requireRoom(to, sizeBytes);
  let hash = createHash('sha256');
  const open = async () => {
    const attempt = (hash = createHash('sha256'));
    return (await from.get(key)).map((chunk: Buffer) => {
      attempt.update(chunk);
      return chunk;
    });
  };
  await to.put(key, { sizeBytes, open });
  return hash.digest('hex');
};
