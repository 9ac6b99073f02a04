import { Platform } from 'react-native';

import { accountsApi } from '@outdoor/contract/accounts';
import { announcementsApi } from '@outdoor/contract/announcements';
import { courseEvents, coursesApi } from '@outdoor/contract/courses';
import { helpApi } from '@outdoor/contract/help';
import { noticeEvents } from '@outdoor/contract/notices';
import { DAY, MINUTE } from '@outdoor/contract/time';
import { trackingApi } from '@outdoor/contract/tracking';

import { eventually, withPocket } from '../support/pocket';
import { system } from '../support/system';

const pocket = withPocket();

const setOut = async (owner: 'teacher' | 'pupil', options = {}) => {
  const { teacher, pupils, course } = await pocket.school.outing({ pupils: 1 });
  const [pupil] = pupils;
  const params = { id: course.id };
  await pocket.open({ teacher, pupil }[owner], options);
  await eventually(() => expect(system.locationTask).not.toBeNull());
  pocket.setAppState('background');
  await pocket.walk(1);
  return {
    teacher,
    pupil,
    params,
    requests: async () => (await teacher.call(helpApi.ofCourse, { params })).items,
    pupilCalls: () => pupil.call(helpApi.raise, { params, body: { id: crypto.randomUUID() } }),
  };
};

const alarms = () => system.shown.filter(({ identifier }) => identifier.startsWith('help:'));
const lockScreen = () => [...system.onShow.values()];
const signedIn = () => pocket.load('store/sessionStore').currentUser() !== null;

describe("a pupil's locked phone", () => {
  const pressWhile = async (state: typeof pocket.network.state) => {
    pocket.network.state = state;
    await pocket.callForHelp();
    await eventually(() => expect(pocket.unsentPresses()[0].message).not.toBeNull());
  };

  test('a press does not wait for the receiver, and goes with the last position and its age', async () => {
    const { requests } = await setOut('pupil');
    await pocket.wait(5 * MINUTE);
    jest
      .spyOn(jest.requireMock('expo-location'), 'getCurrentPositionAsync')
      .mockReturnValue(new Promise(() => {}));
    void pocket.callForHelp();

    await eventually(async () => expect(await requests()).toMatchObject([{ lat: 35.0116 }]));
    const [{ pressedAt, fixAt }] = await requests();
    expect(Math.round((Date.parse(pressedAt) - Date.parse(fixAt)) / MINUTE)).toBe(5);
  });

  test('a press is on disk while its first attempt is still under way', async () => {
    const { requests } = await setOut('pupil');
    pocket.network.state = 'silent';
    void pocket.callForHelp();
    await eventually(() => expect(pocket.unsentPresses()).toMatchObject([{ status: 'sending' }]));
    const [{ id }] = pocket.unsentPresses();
    expect([...pocket.disk.entries.values()].join()).toContain(id);
    expect(await requests()).toEqual([]);
  });

  test('a press whose reply is lost outlives the process, and counts once', async () => {
    const { requests } = await setOut('pupil');
    await pressWhile('losing replies');
    await pocket.launch('background');
    pocket.network.state = 'up';
    await pocket.walk(10);

    expect(pocket.unsentPresses()).toEqual([]);
    expect(await requests()).toMatchObject([{ status: 'open', alertCount: 1, lat: 35.0116 }]);
  });

  test.each(['down', 'portal'] as const)(
    'the task retries a press while the network is %s',
    async state => {
      const { requests } = await setOut('pupil');
      await pressWhile(state);
      await pocket.walk(60);
      expect(pocket.unsentPresses()).toHaveLength(1);

      pocket.network.state = 'up';
      await pocket.walk(10);
      const [request] = await requests();
      expect(Date.parse(request.createdAt) - Date.parse(request.pressedAt)).toBeGreaterThan(59_000);
    }
  );

  test('a press that arrives after the end is late, and its position keeps moving', async () => {
    const { teacher, params, requests } = await setOut('pupil');
    await pressWhile('down');
    await teacher.call(coursesApi.end, { params });
    pocket.network.state = 'up';
    await pocket.walk(120, { speed: 1.5, every: 10 });
    const [request] = await requests();
    expect(request.late).toBe(true);
    expect(request.lng).toBeCloseTo(pocket.at.lng, 3);

    await teacher.call(helpApi.acknowledge, { params: { id: request.id } });
    await teacher.call(helpApi.resolve, { params: { id: request.id }, body: {} });
    await pocket.walk(70, { every: 10 });
    expect(system.locationTask).toBeNull();
  });

  test.each([
    ['is cancelled behind its press', false, 'cancelled'],
    ['stays open when pressed again after Cancel', true, 'open'],
  ])('an offline call %s', async (_name, again, status) => {
    const { params, requests } = await setOut('pupil');
    await pressWhile('down');
    await pocket.load('services/help/actions').helpSender.cancel(params.id);
    if (again) await pocket.callForHelp();
    pocket.network.state = 'up';
    await pocket.walk(20);
    expect(await requests()).toMatchObject([{ status }]);
  });

  test('an unreadable keychain keeps the session and the press', async () => {
    const { requests } = await setOut('pupil');
    await pressWhile('down');
    pocket.keychainLocked = true;
    await pocket.launch('background');
    pocket.network.state = 'up';
    await pocket.walk(30);
    expect([signedIn(), pocket.unsentPresses().length]).toEqual([true, 1]);

    pocket.keychainLocked = false;
    await pocket.walk(10);
    expect(await requests()).toHaveLength(1);
  });

  test('with location off, a press carries no position from an earlier outing', async () => {
    const { teacher, pupil, params } = await setOut('pupil');
    await teacher.call(coursesApi.end, { params });
    await pocket.walk(90, { every: 10 });
    system.locationServices = false;
    await pocket.wait(5 * MINUTE);
    const next = await pocket.school.outing({ pupils: 0 });
    const joined = await pupil.call(coursesApi.join, { body: { code: next.course.joinCode } });
    pocket.socket.emit(courseEvents.status, { ...joined, courseId: joined.id });
    await eventually(() => expect(pocket.outing().outings).toHaveLength(2));

    await pocket.callForHelp();
    await eventually(() => expect(pocket.unsentPresses()).toEqual([]));
    const { items } = await next.teacher.call(helpApi.ofCourse, { params: next.params });
    expect(items).toMatchObject([{ lat: null }]);
  });

  test('an urgent announcement sounds once, and the teacher sees that it arrived', async () => {
    const { teacher, pupil, params } = await setOut('pupil');
    await teacher.call(announcementsApi.create, {
      params,
      body: { text: 'Come back', urgent: true },
    });
    await pocket.walk(180, { every: 10 });

    expect(system.shown).toMatchObject([
      { body: expect.stringContaining('Come back'), sound: true },
    ]);
    const { items } = await teacher.call(announcementsApi.list, { params });
    expect(items[0].awaitingUserIds).not.toContain(pupil.session.user.id);
  });
});

describe("a teacher's locked phone", () => {
  test('with no socket it rings within 15 s, confirms, and rings again after 2 minutes', async () => {
    const { pupilCalls, requests } = await setOut('teacher');
    const { id } = await pupilCalls();
    await pocket.walk(15);
    expect(alarms()).toMatchObject([
      {
        interruptionLevel: 'timeSensitive',
        data: { opens: { name: 'HelpPanel', params: { requestId: id } } },
      },
    ]);
    if (Platform.OS === 'android') {
      expect(alarms()[0].channel).toMatchObject({ importance: 7, audioAttributes: { usage: 4 } });
    }
    expect((await requests())[0].reachedAt).not.toBeNull();

    await pocket.walk(90);
    expect(alarms()).toHaveLength(1);
    await pocket.walk(40);
    expect(alarms()).toHaveLength(2);
  });

  test('an alert that comes by socket and by check-in rings once, across a restart', async () => {
    const { teacher, params, pupilCalls, requests } = await setOut('teacher');
    await pupilCalls();
    const body = { sentAt: new Date(pocket.serverNow()).toISOString() };
    const { notices } = await teacher.call(trackingApi.checkIn, { params, body });
    pocket.network.state = 'down';
    pocket.socket.emit(noticeEvents.push, notices[0]);
    await eventually(() => expect(alarms()).toHaveLength(1));

    await pocket.launch('background');
    pocket.network.state = 'up';
    await pocket.walk(20);
    expect((await requests())[0].reachedAt).not.toBeNull();
    expect(alarms()).toHaveLength(1);
  });

  test('an alarm that is cancelled leaves a quiet note of who called', async () => {
    const { pupil, pupilCalls } = await setOut('teacher');
    const { id } = await pupilCalls();
    await pocket.walk(15);
    await pupil.call(helpApi.cancel, { params: { id } });
    await pocket.walk(45);
    expect(system.shown.filter(({ identifier }) => identifier === id)).toMatchObject([
      { title: `${pupil.session.user.displayName} called for help`, sound: false },
    ]);
  });

  test('the lock screen keeps up as a call is answered, reopened, left waiting and resolved', async () => {
    const { teacher, pupil, pupilCalls } = await setOut('teacher');
    const name = pupil.session.user.displayName;
    const after = async (action: Promise<unknown>) => {
      await action;
      await pocket.walk(20, { every: 5 });
      return lockScreen();
    };
    const params = await pupilCalls();
    await pocket.walk(20, { every: 5 });
    const acknowledge = () => teacher.call(helpApi.acknowledge, { params });

    expect(await after(acknowledge())).toEqual([`${name} called for help`]);
    expect(await after(pupilCalls())).toEqual([`${name} needs help`]);
    await after(acknowledge());
    expect(await after(pocket.wait(15 * MINUTE))).toContain(
      `${name}'s call for help is not resolved`
    );
    expect(await after(teacher.call(helpApi.resolve, { params, body: {} }))).toEqual([
      `${name} called for help`,
    ]);
  });

  test('a call that is open again in a restored backup is not taken for resolved', async () => {
    const { pupilCalls } = await setOut('teacher');
    const { knownRequests, noteRequest } = pocket.load('services/help/requests');
    const request = await pupilCalls();
    noteRequest({ ...request, status: 'resolved', resolvedAt: request.createdAt, revision: 9 });
    await pocket.walk(20, { every: 5 });
    expect(knownRequests()).toMatchObject([{ status: 'open' }]);
  });

  test('signed out by the server, it says that help has stopped', async () => {
    const { teacher } = await setOut('teacher');
    await teacher.call(accountsApi.signOut, {
      body: { refreshToken: teacher.session.refreshToken },
    });
    await pocket.walk(20, { every: 5 });
    await eventually(() => expect(lockScreen()).toEqual(['You have been signed out']));
    expect([signedIn(), system.locationTask]).toEqual([false, null]);

    await pocket.open(await pocket.school.signIn(teacher.login));
    await eventually(() => expect(lockScreen()).toEqual([]));
  });

  test('an alert that cannot be shown is not reported as having reached a teacher', async () => {
    const { pupilCalls, requests } = await setOut('teacher');
    system.notifications = 'denied';
    await pupilCalls();
    await pocket.walk(30);
    expect((await requests())[0].reachedAt).toBeNull();

    pocket.setAppState('active');
    await eventually(async () => expect((await requests())[0].reachedAt).not.toBeNull());
  });

  test('out of contact for 3 minutes it says so, and catches up on return', async () => {
    const { pupilCalls } = await setOut('teacher');
    const armed = system.scheduled.get('out-of-contact');
    expect(armed.seconds).toBeCloseTo(180, -1);
    pocket.network.state = 'down';
    await pupilCalls();
    await pocket.walk(185, { every: 5 });
    expect(system.scheduled.get('out-of-contact')).toBe(armed);
    expect(pocket.outing().outOfContact).toBe(true);

    pocket.network.state = 'up';
    await pocket.walk(15, { every: 5 });
    expect(pocket.outing().outOfContact).toBe(false);
    expect(system.scheduled.get('out-of-contact')).not.toBe(armed);
    expect(alarms()).toHaveLength(1);
  });

  test('after the end it listens, sending no position, until the request is resolved', async () => {
    const { teacher, pupil, params, pupilCalls } = await setOut('teacher');
    await pupil.call(trackingApi.checkIn, { params, body: { sentAt: new Date().toISOString() } });
    await teacher.call(coursesApi.end, { params });
    await pocket.walk(15, { every: 5 });
    pocket.network.requests.length = 0;
    const { id } = await pupilCalls();
    await pocket.walk(120, { speed: 1.5, every: 5 });
    expect(alarms()).not.toEqual([]);
    expect(pocket.network.requestsTo('/fixes').join()).not.toContain('"lat"');

    await teacher.call(helpApi.acknowledge, { params: { id } });
    await teacher.call(helpApi.resolve, { params: { id }, body: {} });
    await pocket.walk(31 * 60, { every: 60 });
    expect([system.locationTask, system.scheduled.size]).toEqual([null, 0]);
  });
});

test('with location denied, the open app retries a press every 10 seconds', async () => {
  const { pupil } = await pocket.school.outing();
  system.location = 'denied';
  await pocket.open(pupil);
  pocket.network.state = 'losing replies';
  const failedAttempts = (count: number) =>
    eventually(() => {
      expect(
        pocket.network.requestsTo('/help-requests').filter(text => text.startsWith('POST'))
      ).toHaveLength(count);
      expect(pocket.unsentPresses()).toMatchObject([{ status: 'waiting' }]);
    });

  await pocket.callForHelp();
  await failedAttempts(1);
  for (const count of [2, 3]) {
    jest.advanceTimersByTime(10_000);
    await failedAttempts(count);
  }
});

describe('the connection', () => {
  const readAccount = () => pocket.load('services/api/client').call(accountsApi.me, {});

  test('five requests refused together share one refresh', async () => {
    await setOut('pupil');
    await pocket.wait(DAY);
    await Promise.all(Array.from({ length: 5 }, readAccount));
    expect(pocket.network.requestsTo('/auth/refresh')).toHaveLength(1);
  });

  test('a refresh whose reply is lost signs nobody out', async () => {
    const { pupil } = await setOut('pupil');
    await pocket.wait(DAY);
    pocket.network.state = 'losing replies';
    const { refreshAccessToken } = pocket.load('services/api/credentials');
    await expect(refreshAccessToken(pupil.session.accessToken)).rejects.toThrow(
      'cannot be reached'
    );

    pocket.network.state = 'up';
    expect(await readAccount()).toMatchObject({ id: pupil.session.user.id });
  });

  test("on a shared phone, one pupil's request never goes out as the next one's", async () => {
    const { teacher, pupils, params } = await pocket.school.outing({ pupils: 2 });
    await pocket.open(pupils[1]);
    const request = { params, body: { id: crypto.randomUUID() } };
    await expect(
      pocket.load('services/api/client').call(helpApi.raise, request, { ownerId: pupils[0].id })
    ).rejects.toMatchObject({ status: 401 });
    expect((await teacher.call(helpApi.ofCourse, { params })).items).toEqual([]);
    expect(signedIn()).toBe(true);
  });

  test('a socket that keeps dropping is tried ever less often, down to every 10 seconds', async () => {
    await setOut('pupil');
    const opened = jest.spyOn(pocket.socket, 'openSocket');
    for (const waitMs of [500, 1000, 2000, 4000, 8000, 10_000, 10_000]) {
      opened.mockClear();
      pocket.socket.drop();
      await jest.advanceTimersByTimeAsync(waitMs / 2 - 1);
      expect(opened).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(waitMs / 2 + 1);
      expect(opened).toHaveBeenCalledTimes(1);
    }
  });

  test('a socket that dies in silence is replaced, and what it missed is fetched', async () => {
    const { pupilCalls } = await setOut('teacher', { realSocket: true });
    await eventually(() => expect(pocket.network.requestsTo('/me/push-token')).toHaveLength(1));
    pocket.network.state = 'silent';
    await pupilCalls();
    jest.advanceTimersByTime(MINUTE);

    pocket.network.state = 'up';
    await eventually(() => {
      jest.advanceTimersByTime(100);
      expect(pocket.network.requestsTo('/me/push-token').length).toBeGreaterThan(1);
    });
    await eventually(() => expect(alarms()).toHaveLength(1));
    await eventually(() =>
      expect(pocket.load('services/help/requests').knownRequests()).toHaveLength(1)
    );
  });
});
