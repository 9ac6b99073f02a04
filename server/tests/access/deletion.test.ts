import { afterAll, expect } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { coursesApi } from '@outdoor/contract/courses';
import { helpApi } from '@outdoor/contract/help';
import { HOUR } from '@outdoor/contract/time';

import { buildWorld, dumpTables, PLACES } from './world';
import { test } from '../support/fixtures';
import { foldersKept } from '../support/uploads';
import { removeVideos } from '../support/videos';

afterAll(removeVideos);

test('a deleted account leaves no trace in any table, and no file', async ({ school }) => {
  const { people, help, stream } = await buildWorld(school);
  // A clip on its way from one node to another.
  const parcel = { id: stream.id, sessionId: stream.id, bytes: Buffer.from('clip') };
  await school.db.insertInto('liveParcels').values(parcel).execute();
  const before = await dumpTables(school);
  // A new table must get rows in the world, or this test would pass over it.
  expect(Object.keys(before).filter(table => before[table].length === 0)).toEqual([]);

  const leavers = [people.pupil, people.parent, people.colleague];
  for (const person of leavers) await person.call(accountsApi.deleteMe, {});

  const traces = [
    ...leavers.flatMap(({ id, login, name }) => [id, login, name]),
    stream.id,
    ...Object.values(PLACES).map(({ lat }) => String(lat)),
    'Old temple gate',
    'Built in 1738',
  ];
  const after = await dumpTables(school);
  const found = Object.entries(after).flatMap(([table, rows]) =>
    traces.filter(trace => JSON.stringify(rows).includes(trace)).map(trace => `${table}: ${trace}`)
  );
  expect(found).toEqual([]);
  expect((await foldersKept(school)).sort()).toEqual(after.media.map(({ id }) => id).sort());
  expect((await people.owner.call(helpApi.unresolved, {})).items).toContainEqual(
    expect.objectContaining({ id: help.id, userId: null, displayName: 'Deleted account' })
  );
});

test('a deleted course leaves no trace in any table', async ({ school }) => {
  const { people, course, help, answered, endOuting } = await buildWorld(school);
  await people.pupil.call(helpApi.cancel, { params: help });
  await people.owner.call(helpApi.resolve, { params: answered, body: {} });
  await endOuting();
  await school.advanceClock(HOUR);
  await people.owner.call(coursesApi.remove, { params: course });

  const after = await dumpTables(school);
  expect(
    Object.keys(after).filter(table => JSON.stringify(after[table]).includes(course.id))
  ).toEqual([]);
  expect((await foldersKept(school)).sort()).toEqual(after.media.map(({ id }) => id).sort());
});
