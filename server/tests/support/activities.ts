import { tasksApi } from '@outdoor/contract/activities';
import { membersApi } from '@outdoor/contract/members';

export const OAK = { lat: 51.507351, lng: -0.127758 };

export const TASKS = {
  question: { kind: 'question', instructions: 'Name the café', points: 5, answer: 'Crème Brûlée' },
  place: { kind: 'place', instructions: 'Find the oak', points: 10, ...OAK, radiusM: 30 },
  photo: { kind: 'photo', instructions: 'Show us a heron', points: 20 },
} as const;

/** An outing with these tasks. `pupil` and `mate` are in Group A, and `rival` in Group B. */
export const gameOf = async (school, activityType, designs: object[] = [], start = true) => {
  const outing = await school.outing({ pupils: 3, start, details: { activityType } });
  const { teacher, pupils, course, params } = outing;
  const [, mate, rival] = pupils;
  await teacher.call(membersApi.update, {
    params: { ...params, userId: rival.id },
    body: { groupId: course.groups[1].id },
  });
  const tasks = [];
  for (const body of designs) tasks.push(await teacher.call(tasksApi.create, { params, body }));
  const scores = async (viewer = teacher) =>
    (await viewer.call(tasksApi.scoreboard, { params })).items.map(
      ({ rank, name, points }) => `${rank}. ${name}: ${points}`
    );
  return { ...outing, mate, rival, tasks, scores };
};

export const complete = (pupil, task, body = {}) =>
  pupil.call(tasksApi.complete, { params: { id: task.id }, body });

/** A real beacon's advertisement, and the resource that a teacher gave it. */
export const FRAME = '4c0002154edce9159fbb618b47f6f203bbdd089a3efcce24b8';
export const FOUNTAIN = {
  beaconUuid: '4edce915-9fbb-618b-47f6-f203bbdd089a',
  major: 16124,
  minor: 52772,
  title: 'The old fountain',
  body: 'It has run since 1859.',
  url: 'https://museum.example/fountain',
};
export const BRIDGE = { ...FOUNTAIN, minor: 1, title: 'The iron bridge' };
