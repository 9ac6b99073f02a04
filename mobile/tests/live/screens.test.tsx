import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { HostStatus } from '@/components/live/HostStatus';
import { liveKey } from '@/hooks/useLive';
import { queryClient } from '@/services/api/queryClient';
import { serverNow } from '@/store/connectionStore';
import { commentsApi } from '@outdoor/contract/feed';
import { helpApi } from '@outdoor/contract/help';
import { LIVE_UNAVAILABLE, liveApi } from '@outdoor/contract/live';

import { phoneClip, startStream } from '../../../server/tests/support/streams';
import { removeVideos } from '../../../server/tests/support/videos';
import { microphone } from '../phone/expo-audio';
import { camera, resetCamera } from '../phone/expo-camera';
import { players } from '../phone/expo-video';
import { openApp, press, withSchool } from '../support/app';
import { resetSystem, setAppState, system } from '../support/system';

const school = withSchool();
let clip: Buffer;

beforeAll(async () => void (clip = await phoneClip('ios')));
beforeEach(() => {
  resetCamera();
  resetSystem();
});
afterAll(removeVideos);

const devicesOpen = () => [!!camera.open, !!microphone.deliver];
const expectDevices = (...open: boolean[]) => waitFor(() => expect(devicesOpen()).toEqual(open));

const tapGoLive = async (as: 'pupil' | 'teacher' = 'pupil') => {
  const { teacher, pupils, course } = await school.outing({ pupils: 1 });
  const host = as === 'pupil' ? pupils[0] : teacher;
  await openApp(host, 'CourseDetail', { courseId: course.id, screen: 'Feed' });
  await press('Go Live');
  /** Asking again with no id gives the stream that is running, whose clips the test then sends. */
  const onAir = async () => {
    await expectDevices(true, true);
    const stream = await startStream(school, host, course.id, clip);
    await screen.findByText('LIVE');
    return { params: { id: stream.id } };
  };
  return { teacher, pupil: pupils[0], course, onAir };
};

const moveApp = (state: 'active' | 'background') => act(() => setAppState(state));

describe('the host', () => {
  test("sees comments, can mute, and loses the camera at a teacher's stop", async () => {
    const { teacher, onAir } = await tapGoLive();
    const { params } = await onAir();
    expect(screen.getByTestId('help-button')).toBeTruthy();

    await teacher.call(commentsApi.create, { params, body: { text: 'Show us the weir' } });
    await screen.findByText(/Show us the weir/);
    await press('Mute');
    await waitFor(async () =>
      expect((await teacher.call(liveApi.get, { params })).muted).toBe(true)
    );

    await teacher.call(liveApi.stop, { params, body: {} });
    await screen.findByText(/A teacher stopped it/);
    await expectDevices(false, false);
  });

  test('pauses outside the app, resumes, and does not resume once the stream has ended', async () => {
    const { teacher, onAir } = await tapGoLive();
    const { params } = await onAir();
    const expectState = (hostState: string) =>
      waitFor(async () =>
        expect(await teacher.call(liveApi.get, { params })).toMatchObject({ hostState })
      );

    moveApp('background');
    await expectDevices(false, false);
    await expectState('paused');
    moveApp('active');
    await expectDevices(true, true);
    await expectState('sending');

    moveApp('background');
    await expectState('paused');
    await school.advanceClock(31_000);
    await screen.findByText(/away from the camera for 30 seconds/);
    moveApp('active');
    expect(devicesOpen()).toEqual([false, false]);
  });

  test('as a teacher, gets the help alarm, with the microphone closed so that it vibrates', async () => {
    const { pupil, course, onAir } = await tapGoLive('teacher');
    await onAir();
    await pupil.call(helpApi.raise, {
      params: { id: course.id },
      body: { id: crypto.randomUUID() },
    });
    await screen.findByRole('button', { name: 'Acknowledge' });
    await expectDevices(true, false);
    await press('Acknowledge');
    await expectDevices(true, true);
  });

  test.each([
    ['camera', 'Camera access is off'],
    ['microphone', 'Microphone access is off'],
  ])('is told when the %s is denied', async (device, notice) => {
    camera.denied = [device];
    await tapGoLive();
    await screen.findByText(notice);
    expect(devicesOpen()).toEqual([false, false]);
  });

  test('is warned of a low battery first', async () => {
    system.battery = 0.12;
    await tapGoLive();
    await screen.findByText('Battery at 12%');
    expect(devicesOpen()).toEqual([false, false]);
    await press('Go live anyway');
    await expectDevices(true, true);
  });

  test('is offered Capture when the camera cannot record', async () => {
    camera.record = () => Promise.reject(new Error('In use'));
    await tapGoLive();
    await screen.findByText(LIVE_UNAVAILABLE);
    await expectDevices(false, false);
    await press('Record a video');
    await screen.findByLabelText('Caption');
  });

  test('is warned before the hour is up', async () => {
    const { pupil, course } = await school.outing();
    const session = await pupil.call(liveApi.start, { body: { courseId: course.id } });
    const statusAfter = (minutes: number) => {
      const startedAt = new Date(serverNow() - minutes * 60_000).toISOString();
      return <HostStatus session={{ ...session, startedAt }} link="good" muted={false} />;
    };
    render(statusAfter(54));
    expect(screen.queryByText(/This one ends in/)).toBeNull();
    screen.rerender(statusAfter(56.5));
    expect(screen.getByText(/This one ends in 3:/)).toBeTruthy();
  });

  test('is not put on air by a link', async () => {
    const { pupils, course } = await school.outing({ pupils: 1 });
    await openApp(pupils[0], 'GoLive', { courseId: course.id });
    await screen.findByText('Share this moment live');
    expect(screen.getByRole('button', { name: 'Go Live', busy: false })).toBeEnabled();
  });
});

test('a viewer sees a stream upright, each of its states, and then its replay', async () => {
  const { teacher, pupils, course } = await school.outing({ pupils: 1 });
  await openApp(teacher, 'CourseDetail', { courseId: course.id, screen: 'Feed' });
  const { id, ingest } = await startStream(school, pupils[0], course.id, clip);
  const player = () => [...players][0];
  const report = (status: string) => act(() => player().emit('statusChange', { status }));

  fireEvent.press(await screen.findByTestId('live-item'));
  await screen.findByText('Connecting…');
  expect(player().playing).toBe(true);
  expect(screen.getByTestId('stream-picture')).toHaveStyle({ transform: [{ rotate: '90deg' }] });
  const playlist = await fetch((player().source as { uri: string }).uri);
  expect(await playlist.text()).toContain('1.m4s');

  report('readyToPlay');
  expect(screen.queryByText('Connecting…')).toBeNull();
  act(() =>
    player().emit('timeUpdate', {
      currentTime: 5,
      bufferedPosition: 19,
      currentLiveTimestamp: null,
    })
  );
  expect(player().currentTime).toBe(15);

  const broken = player();
  report('error');
  report('loading');
  await screen.findByText('Reconnecting…');
  await waitFor(() => expect(player()).not.toBe(broken));
  await ingest.heartbeat({ hostState: 'paused' });
  await screen.findByText('Paused');

  await pupils[0].call(liveApi.stop, { params: { id }, body: {} });
  await screen.findByText('This stream has ended');
  await press('Watch the replay');
  fireEvent(await screen.findByLabelText('Position in the replay'), 'slidingComplete', 3000);
  await waitFor(() => expect(player().currentTime).toBe(3));
});

test("after a teacher's stop, a classmate is told that it has ended, and gets no replay", async () => {
  const { teacher, pupils, course } = await school.outing({ pupils: 2 });
  await openApp(pupils[1], 'CourseDetail', { courseId: course.id, screen: 'Feed' });
  const { id } = await startStream(school, pupils[0], course.id, clip);
  fireEvent.press(await screen.findByTestId('live-item'));
  await screen.findByText('Connecting…');

  await teacher.call(liveApi.stop, { params: { id }, body: {} });
  await screen.findByText('This stream has ended');
  expect(screen.queryByText('Watch the replay')).toBeNull();

  await act(() => queryClient.refetchQueries({ queryKey: liveKey(course.id) }));
  await screen.findByText('This stream has ended.');
  expect(screen.queryByText(/^Started at/)).toBeNull();
});
