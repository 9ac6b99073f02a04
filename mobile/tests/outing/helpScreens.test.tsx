import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { Linking, Platform, Vibration } from 'react-native';

import { holdAlertSounds } from '@/services/notifications/microphone';
import { useSessionStore } from '@/store/sessionStore';
import { formatTime } from '@/utils/format';
import { announcementsApi } from '@outdoor/contract/announcements';
import { coursesApi } from '@outdoor/contract/courses';
import { offsetBy } from '@outdoor/contract/geo';
import { helpApi } from '@outdoor/contract/help';
import { membersApi } from '@outdoor/contract/members';
import { MINUTE, toIso } from '@outdoor/contract/time';
import { trackingApi } from '@outdoor/contract/tracking';

import { tapNotification } from '../phone/expo-notifications';
import { navigate, openApp, press, withSchool } from '../support/app';
import { openNetwork } from '../support/network';
import { placePhone, resetSystem, setAppState, system } from '../support/system';

const school = withSchool();
const HERE = { lat: 35.0116, lng: 135.7681 };

beforeEach(() => {
  resetSystem();
  placePhone(HERE);
  jest.mocked(Linking.openURL).mockResolvedValue(true);
});

const setOut = async (count = 1) => {
  const { teacher, pupils, course } = await school.outing({ pupils: count });
  const params = { id: course.id };
  return {
    teacher,
    pupils,
    params,
    requests: async () => (await teacher.call(helpApi.ofCourse, { params })).items,
    calls: (person, at = {}) =>
      person.call(helpApi.raise, { params, body: { id: crypto.randomUUID(), ...at } }),
  };
};

const ringing = () => system.players.some(player => player.playing && player.loop);
const SENT = 'Help sent, the teacher is coming';

const holdFor = (button, ms) => {
  jest.useFakeTimers();
  fireEvent(button, 'pressIn');
  act(() => jest.advanceTimersByTime(ms));
  jest.useRealTimers();
  fireEvent(button, 'pressOut');
};

test('holding calls for help, letting go does not, and the status follows the teacher', async () => {
  const { teacher, pupils, requests } = await setOut();
  await openApp(pupils[0]);
  const button = await screen.findByTestId('help-button');
  expect(await screen.findByText(/^Location shared with your teachers/)).toBeTruthy();

  holdFor(button, 1999);
  await screen.findByText('Hold for 2 seconds');
  await waitFor(() => expect(screen.queryByText('Hold for 2 seconds')).toBeNull());
  expect(await requests()).toEqual([]);
  expect(impactAsync).toHaveBeenCalledWith('heavy');
  expect(notificationAsync).not.toHaveBeenCalled();

  holdFor(button, 2000);
  expect(notificationAsync).toHaveBeenCalledWith('warning');
  await screen.findByText(SENT);
  const [request] = await requests();
  expect(request).toMatchObject(HERE);

  await teacher.call(helpApi.acknowledge, { params: { id: request.id } });
  await screen.findByText(/has answered\. Stay where you are/);
  expect(screen.queryByRole('button', { name: 'Cancel the call for help' })).toBeNull();
});

test('a screen reader user with location denied calls for help, and cancels', async () => {
  const { pupils, requests } = await setOut();
  system.location = 'denied';
  await openApp(pupils[0]);
  await screen.findByText('Location is off');

  const activate = { nativeEvent: { actionName: 'activate' } };
  fireEvent(await screen.findByTestId('help-button'), 'accessibilityAction', activate);
  await press('Call for help');
  await screen.findByText(SENT);
  await press('Cancel the call for help');
  await waitFor(async () =>
    expect(await requests()).toMatchObject([{ status: 'cancelled', lat: null }])
  );
});

test("a course's only teacher is told that nobody was alerted, and offered the phone", async () => {
  const { teacher } = await setOut();
  await openApp(teacher);
  fireEvent(await screen.findByTestId('help-button'), 'pressIn');
  await screen.findByText('No teacher to alert');
  await press('Open the phone');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:');
  expect(ringing()).toBe(false);
});

test('the alarm rings for the oldest request first, and the panel navigates and resolves', async () => {
  const { teacher, pupils, calls, requests } = await setOut(2);
  const [first, second] = pupils.map(pupil => `${pupil.session.user.displayName} needs help`);
  await openApp(teacher);
  await calls(pupils[0], offsetBy(HERE, 0, 120));
  await calls(pupils[1]);
  await screen.findByText(/^Also calling/);
  await screen.findByRole('heading', { name: first });
  await screen.findByText('120 m north');
  await waitFor(() => expect(ringing()).toBe(true));

  await press('Acknowledge');
  await screen.findByRole('heading', { name: second });
  await screen.findByText('Position unknown');
  await press('See on the map first');
  await waitFor(() => expect(ringing()).toBe(false));

  await press(/Acknowledged/);
  await press('Navigate');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(Platform.OS === 'ios' ? /^maps:.*35\.0126/ : /^geo:35\.0126/)
  );
  await press('Resolve');
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Grazed knee');
  await press('Mark as resolved');
  await screen.findByText('Resolved');
  expect(await requests()).toMatchObject([{ status: 'open' }, { note: 'Grazed knee' }]);
});

test('the panel tells when a late call was pressed and arrived, and how old its position is', async () => {
  const { teacher, pupils, params, calls } = await setOut();
  await teacher.call(coursesApi.end, { params });
  await openApp(teacher);
  const [sentAt, pressedAt, fixAt] = [20, 8, 0].map(minute => toIso(minute * MINUTE));
  const request = await calls(pupils[0], { ...HERE, sentAt, pressedAt, fixAt });
  await screen.findByText(/^Position from (19|20) min ago/);
  await press('See on the map first');

  const [pressed, arrived] = [request.pressedAt, request.createdAt].map(formatTime);
  expect(await screen.findByText(/^Pressed at/)).toHaveTextContent(
    new RegExp(`${pressed}, 1[12] min ago. Arrived at ${arrived}, after the outing’s end`)
  );
  expect(screen.getByText(/^35.01160, 135.76810 · taken (19|20) min ago/)).toBeTruthy();
});

test('a pupil always sees whether their position is shared, and with whom', async () => {
  const { teacher, pupils, params } = await setOut();
  const change = body =>
    teacher.call(membersApi.update, { params: { ...params, userId: pupils[0].id }, body });
  system.location = 'whileOpen';
  await openApp(pupils[0], 'Account');
  await screen.findByText(/^Location shared with your teachers, your group and your parents\. /);
  await change({ groupId: null });
  await screen.findByText(/^Location shared with your teachers and your parents/);

  await change({ attendance: 'not_attending' });
  await screen.findByText('Your location is not shared');
  await waitFor(() => expect(system.watchers.size).toBe(0));
  expect(screen.getByTestId('help-button')).toBeTruthy();

  await change({ attendance: 'missing' });
  await screen.findByText(/^Location shared with/);
  await waitFor(() => expect(system.watchers.size).toBe(1));
});

test('while the microphone is in use, the alarm vibrates and leaves the audio alone', async () => {
  const { teacher, pupils, calls } = await setOut();
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
  await openApp(teacher);
  const release = holdAlertSounds();
  await calls(pupils[0]);
  await screen.findByRole('heading', { name: /needs help/ });

  await waitFor(() => expect(vibrate.mock.calls.length).toBeGreaterThan(1));
  expect([system.audioModes, system.shown, ringing()]).toEqual([[], [], false]);
  release();
});

test('an alarm that the system pauses rings on, but not one that ended behind the lock screen', async () => {
  const { teacher, pupils, calls } = await setOut();
  await openApp(teacher);
  const { id } = await calls(pupils[0]);
  await waitFor(() => expect(ringing()).toBe(true));
  system.players.forEach(player => (player.playing = false));
  await waitFor(() => expect(ringing()).toBe(true));

  act(() => setAppState('background'));
  await pupils[0].call(helpApi.cancel, { params: { id } });
  await waitFor(() => expect(screen.queryByRole('heading', { name: /needs help/ })).toBeNull());
  await screen.findByText(/cancelled the call for help/);
  act(() => setAppState('active'));
  expect(ringing()).toBe(false);
});

test('the panel gives no all-clear while it cannot reach the server', async () => {
  const { teacher, params } = await setOut();
  const network = await openNetwork(school.url);
  useSessionStore.setState({ serverUrl: network.url });
  try {
    await openApp(teacher, 'HelpPanel');
    await screen.findByText('Nobody needs help');
    network.state = 'down';
    navigate('HelpPanel', { courseId: params.id });
    await screen.findByText('Cannot check for calls');
    expect(screen.queryByText('Nobody needs help')).toBeNull();

    network.state = 'up';
    await screen.findByText('Nobody needs help');
  } finally {
    network.close();
  }
});

test('a tap on a notification opens its request', async () => {
  const { teacher, pupils, calls } = await setOut();
  await openApp(teacher);
  const { id } = await calls(pupils[0]);
  await waitFor(() => expect(system.shown).toHaveLength(1));
  await pupils[0].call(helpApi.cancel, { params: { id } });
  await screen.findByText(/cancelled the call for help/);

  act(() => tapNotification(system.shown[0]));
  await screen.findByText('Cancelled');
});

test('an urgent announcement shows as a banner that opens its tab', async () => {
  const { teacher, pupils, params } = await setOut();
  await openApp(pupils[0]);
  await teacher.call(announcementsApi.create, {
    params,
    body: { text: 'Come back', urgent: true },
  });
  await press(/Come back/);

  await screen.findByText(/Pinned/);
  expect(system.audioModes).toHaveLength(1);
});

test('a pupil gets ready before the start, with a reason before each question', async () => {
  const { teacher } = await setOut();
  const pupil = await school.signUp('pupil', 'Ken Sato');
  const draft = await teacher.call(coursesApi.create, { body: { title: 'Bird count' } });
  await pupil.call(coursesApi.join, { body: { code: draft.joinCode } });
  Object.assign(system, { location: 'unasked', notifications: 'unasked' });
  await openApp(pupil);

  await press('Get this phone ready for the outing');
  await screen.findByText(/lets your teacher find you/);
  expect(system.location).toBe('unasked');
  await press('Allow location');
  await press('Allow in the background');
  await press('Allow notifications');
  await screen.findByText('This phone is ready');

  await waitFor(async () => {
    const { contacts } = await teacher.call(trackingApi.positions, { params: { id: draft.id } });
    expect(contacts).toMatchObject([{ locationState: 'on', alertsAllowed: true }]);
  });
  expect([system.locationTask, system.watchers.size]).toEqual([null, 0]);
});

test('with background location denied, a banner asks for it until it is allowed', async () => {
  const { pupils } = await setOut();
  system.location = 'whileOpen';
  await openApp(pupils[0]);

  const banner = /Location works only while the app is open/;
  await press(banner);
  expect(system.locationTask).toBeNull();
  await press('Allow in the background');
  await waitFor(() => expect(system.locationTask).not.toBeNull());
  expect(screen.queryByText(banner)).toBeNull();
});

test('a teacher whose alarm cannot sound is warned, and can test it', async () => {
  const { teacher } = await setOut();
  const android = Platform.OS === 'android';
  Object.assign(
    system,
    android ? { channelChanges: { importance: 4 } } : { notifications: 'denied' }
  );
  await openApp(teacher);

  await press(android ? 'The help alarm is silenced' : 'Notifications are off');
  await press('Test the alarm');
  await waitFor(() => expect(ringing()).toBe(true));
  expect(system.scheduled.get('sound-test')).toMatchObject({
    sound: 'help_alarm.wav',
    seconds: 10,
  });
});
