import { expect } from 'vitest';

import { coursesApi, EXTENSION_MS } from '@outdoor/contract/courses';

import { test } from './support/fixtures';

test('an extension that is sent twice adds one hour', async ({ school }) => {
  const { teacher, course, params } = await school.outing({ pupils: 0 });
  const extend = () => teacher.call(coursesApi.extend, { params, query: { from: course.endAt } });
  await extend();
  expect(Date.parse((await extend()).endAt)).toBe(Date.parse(course.endAt) + EXTENSION_MS);
});
