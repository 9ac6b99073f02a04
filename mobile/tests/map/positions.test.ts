import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { queryClient } from '@/services/api/queryClient';
import { positionsQuery } from '@/services/safety/positions';
import { signOut } from '@/services/session';
import { dispatchEvent } from '@/services/socket/events';
import { coursesApi } from '@outdoor/contract/courses';
import { membersApi } from '@outdoor/contract/members';
import { MINUTE, toIso } from '@outdoor/contract/time';
import { trackingApi } from '@outdoor/contract/tracking';

import { riverWalk, spot } from '../../../e2e/support/riverWalk';
import { signInAs, withSchool } from '../support/app';

const school = withSchool();

const cached = (courseId: string) =>
  queryClient.getQueryData(positionsQuery(courseId).queryKey)?.items;

const walkWithOneFix = async () => {
  const walk = await riverWalk(school, { Otters: ['Mia Chen', 'Noah Patel'] });
  await walk.report(walk.pupils[0], spot(0, 100));
  const [fix] = (await walk.teacher.call(trackingApi.positions, { params: walk.params })).items;
  const shifted = (ms: number) => ({ ...fix, lat: 26, at: toIso(Date.parse(fix.at) + ms) });
  return { ...walk, fix, shifted };
};

test("a teacher's phone holds the positions with no map open, until the end", async () => {
  const { teacher, course, params, fix } = await walkWithOneFix();
  await signInAs(teacher);
  await waitFor(() => expect(cached(course.id)).toEqual([fix]));

  await teacher.call(coursesApi.end, { params });
  await waitFor(() => expect(cached(course.id) ?? []).toEqual([]));
});

test('neither a late event nor a late reply moves a marker backward', async () => {
  const { pupils, course, fix, shifted } = await walkWithOneFix();
  await signInAs(pupils[1]);
  await queryClient.fetchQuery(positionsQuery(course.id));

  dispatchEvent('fix', shifted(-MINUTE));
  expect(cached(course.id)).toEqual([fix]);

  const reply = queryClient.fetchQuery({ ...positionsQuery(course.id), staleTime: 0 });
  dispatchEvent('fix', shifted(MINUTE));
  await reply;
  expect(cached(course.id)).toEqual([shifted(MINUTE)]);
});

test('a removed pupil keeps no position of their group', async () => {
  const { teacher, pupils, course, fix } = await walkWithOneFix();
  await signInAs(pupils[1]);
  expect((await queryClient.fetchQuery(positionsQuery(course.id))).items).toEqual([fix]);

  await teacher.call(membersApi.remove, { params: { id: course.id, userId: pupils[1].id } });
  await waitFor(() => expect(cached(course.id)).toBeUndefined());
});

test('signing out leaves no position and no picture for the next person', async () => {
  const clearPictures = jest.spyOn(Image, 'clearDiskCache');
  const { teacher, course, fix } = await walkWithOneFix();
  await signInAs(teacher);
  await waitFor(() => expect(cached(course.id)).toEqual([fix]));
  clearPictures.mockClear();

  await signOut();
  expect(queryClient.getQueriesData({}).filter(([, data]) => data)).toEqual([]);
  expect(clearPictures).toHaveBeenCalled();
});
