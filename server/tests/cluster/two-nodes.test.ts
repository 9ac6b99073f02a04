import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { tasksApi } from '@outdoor/contract/activities';
import { announcementEvents, announcementsApi } from '@outdoor/contract/announcements';
import { AUTO_END_DELAY_MS, courseEvents, coursesApi } from '@outdoor/contract/courses';
import { HELP_REPEAT_MS, helpApi, helpEvents } from '@outdoor/contract/help';
import { membersApi } from '@outdoor/contract/members';
import { noticeEvents } from '@outdoor/contract/notices';
import { parentsApi } from '@outdoor/contract/parents';
import { safetyApi } from '@outdoor/contract/safety';
import { MINUTE, SECOND, toIso } from '@outdoor/contract/time';
import { trackingEvents } from '@outdoor/contract/tracking';

import { complete, gameOf, TASKS } from '../support/activities';
import { refusal } from '../support/fixtures';
import { launchSchool, type LaunchedSchool } from '../support/launch';
import { GATE, markersFor, press, report } from '../support/moves';
import { through } from '../support/nodes';
import type { Listener, Person } from '../support/people';
import { queryPostgres } from '../support/postgres';

// People are made on the first node, `school`. `far` sends the same sign-in to the second.
let school: LaunchedSchool;
let second: Awaited<ReturnType<LaunchedSchool['addNode']>>;
const far = (person: Person) => through(second, person);
const either = (person: Person, index: number) => (index % 2 ? far(person) : person);
const together = <Result>(count: number, act: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => act(index)));

/** Nodes hear each other in order, so once a word from each has arrived, all before it has. */
const settle = async (teacher: Person, params: { id: string }, listener: Listener) => {
  const sent = await together(2, index =>
    either(teacher, index).call(announcementsApi.create, {
      params,
      body: { text: 'Gather round', urgent: false },
    })
  );
  await expect
    .poll(async () => (await listener.all(announcementEvents.new)).map(({ id }) => id))
    .toEqual(expect.arrayContaining(sent.map(({ id }) => id)));
};

const distinctNotices = async (listener: Listener, kind: string) => {
  const pushed = await listener.all(noticeEvents.push);
  return new Set(pushed.filter(notice => notice.kind === kind).map(({ id }) => id)).size;
};

beforeAll(async () => {
  school = await launchSchool();
  second = await school.addNode();
});
afterAll(() => school.close());

describe('with the pupil on one node and the teacher on the other', () => {
  test('a fix arrives once, with its six decimals, and not at another group', async () => {
    const { teacher, pupils, course, params } = await school.outing({ pupils: 2 });
    await teacher.call(membersApi.update, {
      params: { ...params, userId: pupils[1].id },
      body: { groupId: course.groups[1].id },
    });
    const [heard, otherGroup] = [await far(teacher).listen(), await far(pupils[1]).listen()];
    const place = { lat: -33.856784, lng: 151.215297 };

    await report(pupils[0], params, school.now(), [place]);
    await expect.poll(() => heard.all(trackingEvents.fix)).toMatchObject([place]);
    expect(await markersFor(far(teacher), params)).toMatchObject([place]);
    await settle(teacher, params, otherGroup);
    expect(await otherGroup.all(trackingEvents.fix)).toEqual([]);
    expect(await heard.all(trackingEvents.fix)).toHaveLength(1);
  });

  test('help arrives, each repeat fires once, and the answer comes back', async () => {
    const { teacher, pupil, params } = await school.outing();
    const [heard, pupilHeard] = [await far(teacher).listen(), await pupil.listen()];

    const { id } = await press(pupil, params);
    for (let repeat = 0; repeat < 5; repeat++) await school.advanceClock(HELP_REPEAT_MS);
    await settle(teacher, params, heard);
    expect(await heard.all(helpEvents.new)).toMatchObject([{ id, ...GATE }]);
    const repeats = await heard.all(helpEvents.update);
    expect(repeats.map(({ alertCount }) => alertCount).sort()).toEqual([2, 3, 4, 5, 6]);
    expect(await distinctNotices(heard, 'help')).toBe(6);

    await far(teacher).call(helpApi.acknowledge, { params: { id } });
    await expect
      .poll(() => pupilHeard.all(helpEvents.update))
      .toContainEqual(expect.objectContaining({ status: 'acknowledged', ackByName: 'Ms Lin' }));
  });

  test('a warning, the notice of the automatic end, and that end each come once', async () => {
    const { teacher, pupil, course, params } = await school.outing();
    const heard = await far(teacher).listen();
    await report(pupil, params, school.now(), [{ battery: 0.05 }]);
    for (let look = 0; look < 3; look++) await school.advanceClock(10 * SECOND);
    expect((await far(teacher).call(safetyApi.get, { params })).warnings).toHaveLength(1);
    await settle(teacher, params, heard);
    expect(await distinctNotices(heard, 'warning')).toBe(1);

    await school.advanceClock(Date.parse(course.endAt) + AUTO_END_DELAY_MS - school.now() - MINUTE);
    await school.advanceClock(MINUTE);
    await settle(teacher, params, heard);
    expect(await distinctNotices(heard, 'ending_soon')).toBe(1);
    expect(await heard.all(courseEvents.status)).toMatchObject([{ status: 'ended' }]);
  });

  test('from the moment a removal is confirmed, the pupil gets nothing and is refused', async () => {
    const { teacher, pupils, params } = await school.outing({ pupils: 6 });
    const [mate, ...leavers] = pupils;
    for (const pupil of leavers) {
      const heard = await pupil.listen();
      await report(pupil, params, school.now());
      await far(teacher).call(membersApi.remove, { params: { ...params, userId: pupil.id } });

      await expect(markersFor(pupil, params)).rejects.toMatchObject(refusal(403));
      await expect(report(pupil, params, school.now())).rejects.toMatchObject(refusal(403));
      await report(mate, params, school.now());
      await expect.poll(() => heard.all(courseEvents.gone)).toHaveLength(1);
      expect(await heard.all(trackingEvents.fix)).not.toContainEqual(
        expect.objectContaining({ userId: mate.id })
      );
    }
  });

  test('a sign-out through one node ends the session and its socket on the other', async () => {
    const { pupil, params } = await school.outing();
    const { socket } = await pupil.listen();
    const { refreshToken } = pupil.session;
    await far(pupil).call(accountsApi.signOut, { body: { refreshToken } });

    await expect(markersFor(pupil, params)).rejects.toMatchObject(refusal(401));
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('a second node gives no more guesses at a password', async () => {
    const { login } = await school.signUp('teacher');
    const statuses = await together(16, index =>
      (index % 2 ? second : school).signIn(login, 'not the password').catch(({ status }) => status)
    );
    expect(statuses.filter(status => status === 401)).toHaveLength(10);
    expect(statuses.filter(status => status === 429)).toHaveLength(6);
  });
});

describe('writing through both nodes at once', () => {
  test('presses join one request, and each counts once', async () => {
    const { teacher, pupil, params } = await school.outing();
    const ids = Array.from({ length: 6 }, () => randomUUID());
    await together(12, index => press(either(pupil, index), params, { id: ids[index >> 1] }));
    expect((await teacher.call(helpApi.ofCourse, { params })).items).toMatchObject([
      { status: 'open', alertCount: 6 },
    ]);
  });

  test('a press that crosses the closing of the last request is never swallowed by it', async () => {
    const { teacher, pupil, params } = await school.outing();
    let { id } = await press(pupil, params);
    for (let round = 0; round < 15; round++) {
      await teacher.call(helpApi.acknowledge, { params: { id } });
      const [latest] = await Promise.all([
        press(pupil, params),
        far(teacher)
          .call(helpApi.resolve, { params: { id }, body: {} })
          .catch(error => expect(error).toMatchObject(refusal(409, { code: 'help_open' }))),
      ]);
      id = latest.id;
      expect((await teacher.call(helpApi.unresolved, {})).items).toMatchObject([
        { id, status: 'open' },
      ]);
    }
  });

  test('a late press either keeps its course from being deleted, or is not confirmed', async () => {
    const { teacher, pupil } = await school.outing();
    for (let round = 0; round < 8; round++) {
      const { id, joinCode } = await teacher.call(coursesApi.create, { body: { title: 'Pond' } });
      const params = { id };
      await pupil.call(coursesApi.join, { body: { code: joinCode } });
      await teacher.call(coursesApi.start, { params });
      await teacher.call(coursesApi.end, { params });
      const outcomes = await Promise.allSettled([
        teacher.call(coursesApi.remove, { params }),
        press(far(pupil), params),
      ]);
      expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    }
  });

  test('two teachers who answer together are both told the same name', async () => {
    const { teacher, pupil, params } = await school.outing();
    const colleague = await second.signUp('teacher', 'Mr Diaz');
    await teacher.call(membersApi.add, { params, body: { login: colleague.login } });
    const { id } = await press(pupil, params);
    const [first, other] = await Promise.all(
      [teacher, colleague].map(person => person.call(helpApi.acknowledge, { params: { id } }))
    );
    expect(other.ackByName).toBe(first.ackByName);
  });

  test('a course, a join, a link and a task that are sent twice are each made once', async () => {
    const [teacher, pupil, parent] = await Promise.all(
      (['teacher', 'pupil', 'parent'] as const).map(role => school.signUp(role))
    );
    const params = { id: randomUUID() };
    const body = { ...params, title: 'Hunt', activityType: 'treasure_hunt' as const };
    const [course] = await together(6, n => either(teacher, n).call(coursesApi.create, { body }));
    const heard = await teacher.listen();
    const [code, childCode] = [course.joinCode, pupil.session.user.linkCode];
    const task = { ...TASKS.question, id: randomUUID() };

    await together(6, n => either(pupil, n).call(coursesApi.join, { body: { code } }));
    await together(6, n => either(parent, n).call(parentsApi.request, { body: { childCode } }));
    await together(6, n => either(teacher, n).call(tasksApi.create, { params, body: task }));

    await settle(teacher, params, heard);
    expect(await distinctNotices(heard, 'member_joined')).toBe(1);
    expect((await teacher.call(parentsApi.ofCourse, { params })).items).toHaveLength(1);
    expect((await teacher.call(tasksApi.list, { params })).items).toHaveLength(1);
  });

  test('a parent who is unlinked while the child joins a course does not get in', async () => {
    const { teacher, pupil } = await school.outing();
    for (let round = 0; round < 6; round++) {
      const parent = await school.parentOf(pupil, teacher);
      const { id, joinCode } = await teacher.call(coursesApi.create, { body: { title: 'Pond' } });
      await Promise.all([
        far(pupil).call(coursesApi.join, { body: { code: joinCode } }),
        teacher.call(parentsApi.revoke, { params: { id: parent.linkId } }),
      ]);
      for (const viewer of [parent, far(parent)]) {
        await expect(markersFor(viewer, { id })).rejects.toMatchObject(refusal(403));
      }
    }
  });

  test('roll calls in opposite orders all count, and the latest stands', async () => {
    const { teacher, pupils, params } = await school.outing({ pupils: 4 });
    await together(8, index => {
      const attendance = index === 0 ? ('missing' as const) : ('present' as const);
      const marks = pupils.map(({ id }) => ({ pupilId: id, attendance }));
      const takenAt = toIso(school.now() + (index === 0 ? 0 : -MINUTE));
      const body = { id: randomUUID(), takenAt, marks: index % 2 ? marks.reverse() : marks };
      return either(teacher, index).call(safetyApi.takeRollCall, { params, body });
    });
    for (const viewer of [teacher, far(teacher)]) {
      const { items } = await viewer.call(membersApi.list, { params });
      expect(items.filter(({ attendance }) => attendance === 'missing')).toHaveLength(4);
    }
  });

  test('a task that two pupils finish together scores once', async () => {
    const { pupil, mate, tasks, scores } = await gameOf(school, 'team_contest', [TASKS.question]);
    const answer = { answer: TASKS.question.answer };
    await together(8, index => complete(index % 2 ? far(mate) : pupil, tasks[0], answer));
    expect(await scores()).toEqual(['1. Group A: 5', '2. Group B: 0']);
  });

  test('every fix is kept, and each marker ends on its newest', async () => {
    const { teacher, pupils, params } = await school.outing({ pupils: 4 });
    await school.advanceClock(MINUTE);
    const now = school.now();
    const fixAt = (step: number) => ({
      lat: (25_000_000 + step) / 1e6,
      at: toIso(now - step * SECOND),
    });
    await together(40, step =>
      Promise.all(pupils.map(pupil => report(either(pupil, step), params, now, [fixAt(step)])))
    );
    const kept = `select 1 from fixes where "courseId" = '${params.id}'`;
    expect(await queryPostgres(school.databaseUrl, kept)).toHaveLength(160);
    expect((await markersFor(teacher, params)).map(({ lat }) => lat)).toEqual([25, 25, 25, 25]);
  });
});
