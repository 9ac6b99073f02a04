import {
  changeOf,
  courseFormSchema,
  formValuesOf,
  nextGroup,
  radiusOf,
} from '@/services/courses/courseForm';
import { needsNewTimes } from '@/services/courses/schedule';
import type { Course } from '@outdoor/contract/courses';
import { DAY, HOUR, toIso } from '@outdoor/contract/time';

const START = Date.UTC(2031, 4, 14, 9);
const group = (name: string) => ({ id: crypto.randomUUID(), name, color: '#0f59a6' });
const [otters, herons] = [group('Otters'), group('Herons')];

const course = {
  title: 'River walk',
  startAt: toIso(START),
  endAt: toIso(START + 3 * HOUR),
  autoEndAt: toIso(START + 5 * HOUR),
  groups: [otters],
} as Course;
const opened = formValuesOf(course, START);
const edited = (values: object) => courseFormSchema.parse({ ...opened, ...values });

test('an edit sends only what was changed, so it undoes no extension', () => {
  const extended = { ...course, endAt: toIso(START + 4 * HOUR) };
  expect(changeOf(edited({ title: 'Harbour walk' }), opened, extended)).toEqual({
    title: 'Harbour walk',
  });
});

test('renaming a group keeps one that a colleague added meanwhile', () => {
  const renamed = { ...otters, name: 'Beavers' };
  const change = changeOf(edited({ groups: [renamed] }), opened, {
    ...course,
    groups: [otters, herons],
  } as Course);
  expect(change.groups).toEqual([renamed, herons]);
});

test('a group that was removed in the form is left out', () => {
  expect(changeOf(edited({ groups: [] }), opened, course)).toEqual({ groups: [] });
});

test('two groups cannot share a name', () => {
  const { error } = courseFormSchema.safeParse({ ...opened, groups: [otters, group(' otters')] });
  expect(error?.issues).toMatchObject([{ path: ['groups', 1, 'name'] }]);
});

test('a new group takes the first free letter and an unused colour', () => {
  const added = nextGroup([group('Group A'), group('Group C')]);
  expect(added.name).toBe('Group B');
  expect(added.color).not.toBe(otters.color);
});

test.each([
  ['1500', 1500],
  ['1,500', 1500],
  [' 1 500 m', 1500],
  ['５００', 500],
  ['1.500', null],
  ['150,5', null],
])('a boundary typed as %j is %j metres', (typed, metres) => {
  expect(radiusOf(typed)).toBe(metres);
});

test.each([
  ['days early', START - 3 * DAY, true],
  ['an hour early', START - HOUR, false],
  ['before its automatic end', START + 4 * HOUR, false],
  ['at its automatic end', START + 5 * HOUR, true],
])('whether starting %s needs new times', (_when, now, needed) => {
  expect(needsNewTimes(course, now)).toBe(needed);
});
