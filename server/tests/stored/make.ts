import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { sql } from 'kysely';

import { fillSchool } from './fill';
import { readFileHash, readReply, type Answers } from './reading';
import { backUp } from '../../src/backup/back-up';
import { MIGRATIONS } from '../../src/infra/database/migrations';
import { ROUTES } from '../access/table';
import { openSchool } from '../support/school';

// Keeps a school and its backup in today's format: npx tsx server/tests/stored/make.ts

const folder = path.join(import.meta.dirname, 'schools', Object.keys(MIGRATIONS).sort().at(-1)!);
// Fails if it is there, since a kept school is never made again.
await mkdir(folder);

const school = await openSchool({ frozenClock: true, env: { RATE_LIMITS: 'off' } });
const { people, courseIds, streamIds } = await fillSchool(school);
await school.core.scheduler.stop();

const keep = (name: string, content: Buffer | string) =>
  writeFile(path.join(folder, `${name}.gz`), gzipSync(content));

const scratch = path.join(school.dataDir, 'kept');
await backUp(school, scratch);
await sql`vacuum into ${path.join(scratch, 'school.db')}`.execute(school.db);
for (const name of ['school.db', 'records.db', 'backup.json']) {
  await keep(name, await readFile(path.join(scratch, name)));
}
await cp(path.join(school.dataDir, 'media'), path.join(folder, 'media'), { recursive: true });

const posts = await school.db.selectFrom('posts').select('id').execute();
const IDS = { courses: courseIds, posts: posts.map(post => post.id), live: streamIds };
const READERS = ['owner', 'pupil', 'parent'] as const;

const pathsFor = (who: (typeof READERS)[number]) =>
  Object.entries(ROUTES)
    .filter(([route, { allow }]) => /^GET (?!.*(:name|m3u8))/.test(route) && allow.includes(who))
    .map(([route]) => route.slice('GET '.length).replace(':userId', people.pupil.id))
    .flatMap(route => IDS[route.split('/')[1]]?.map(id => route.replace(':id', id)) ?? [route]);

const answers: Answers = { now: school.clock.now(), readers: [] };
for (const who of READERS) {
  const { login, session } = people[who];
  const replies = {};
  for (const route of pathsFor(who)) replies[route] = await readReply(people[who], route);
  answers.readers.push({ login, refreshToken: session.refreshToken, replies, fileHashes: {} });
}
// Last, since watching a stream changes its count of viewers.
for (const [index, { replies, fileHashes }] of answers.readers.entries()) {
  const files = [
    ...(JSON.stringify(replies).match(/\/media\/[^"]+/g) ?? []),
    ...streamIds.flatMap(id => ['init.mp4', '0.m4s', '1.m4s'].map(name => `/live/${id}/${name}`)),
  ];
  for (const file of files) fileHashes[file] = await readFileHash(people[READERS[index]], file);
}
await keep('answers.json', JSON.stringify(answers));
await school.close();
