import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { beaconsApi } from '@outdoor/contract/beacons';

import { FOUNTAIN } from '../support/activities';
import { test } from '../support/fixtures';

test('teachers keep the list, and everyone reads it', async ({ school }) => {
  const [teacher, pupil] = await Promise.all([school.signUp('teacher'), school.signUp('pupil')]);
  const read = async () => (await pupil.call(beaconsApi.list, {})).items;
  const params = { id: randomUUID() };
  const body = { ...FOUNTAIN, ...params, beaconUuid: ' 4EDCE9159FBB618B47F6F203BBDD089A ' };

  await expect(pupil.call(beaconsApi.create, { body })).rejects.toMatchObject({ status: 403 });
  expect(await read()).toEqual([]);
  await teacher.call(beaconsApi.create, { body });
  await teacher.call(beaconsApi.create, { body });
  expect(await read()).toEqual([{ ...FOUNTAIN, ...params }]);

  await teacher.call(beaconsApi.update, { params, body: { ...FOUNTAIN, minor: 0, url: '' } });
  expect(await read()).toMatchObject([{ minor: 0, url: null }]);
  await teacher.call(beaconsApi.remove, { params });
  expect(await read()).toEqual([]);
});

test('a link is http or https, and the numbers fit a beacon', async ({ school }) => {
  const teacher = await school.signUp('teacher');
  const add = change => teacher.call(beaconsApi.create, { body: { ...FOUNTAIN, ...change } });
  const links = ['javascript:alert(1)//https://a', 'file:///a', 'tel:123', 'https://', 'a.example'];

  for (const change of [...links.map(url => ({ url })), { major: 65536 }, { beaconUuid: '4e' }]) {
    const [field] = Object.keys(change);
    await expect(add(change)).rejects.toMatchObject({ status: 400, body: { field } });
  }
  expect(await add({ url: 'Http://a.example/B' })).toMatchObject({ url: 'http://a.example/B' });
});
