import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { readBeacon } from '@/services/beacons/frames';
import { accountsApi } from '@outdoor/contract/accounts';
import { beaconsApi } from '@outdoor/contract/beacons';

import { BRIDGE, FOUNTAIN, FRAME } from '../../../server/tests/support/activities';
import { tapNotification } from '../phone/expo-notifications';
import { openApp, withSchool } from '../support/app';
import {
  advertised,
  isSearching,
  passBeacon,
  radio,
  resetRadio,
  switchBluetooth,
} from '../support/radio';
import { resetSystem, setAppState, system } from '../support/system';

jest.mock('@/services/beacons/coreLocation', () => jest.requireActual('../support/radio'));

const school = withSchool();
const searching = (expected = true) => waitFor(() => expect(isSearching()).toBe(expected));
let teacher;

beforeAll(async () => {
  teacher = await school.signUp('teacher');
  for (const body of [FOUNTAIN, BRIDGE]) await teacher.call(beaconsApi.create, { body });
});
beforeEach(() => {
  resetSystem();
  resetRadio();
});

test('a real frame is read, also when a maker’s own block follows it', () => {
  const identity = { beaconUuid: FOUNTAIN.beaconUuid, major: 16124, minor: 52772 };
  expect(readBeacon(advertised(FRAME))).toEqual(identity);
  expect(readBeacon(advertised('590001', `0201061aff${FRAME}04ff5900010000`))).toEqual(identity);
});

test('other Apple frames, other makers and truncated frames match nothing', () => {
  const others = ['4c0010050b1c6d9072', FRAME.replace('0215', '1219'), FRAME.replace('4c', '59')];
  const truncated = Array.from({ length: 25 }, (_, bytes) => FRAME.slice(0, 2 * bytes));
  for (const frame of [...others, ...truncated]) {
    expect(readBeacon(advertised(frame, `0201061aff${frame}`))).toBeUndefined();
  }
  expect(readBeacon({ manufacturerData: null, rawScanRecord: null })).toBeUndefined();
});

test('the setting starts off, says when Bluetooth is needed, and rests with the app', async () => {
  switchBluetooth('PoweredOff');
  await openApp(await school.signUp('pupil'), 'Account');
  const toggle = await screen.findByLabelText('Beacon notifications');
  expect(toggle.props.value ?? toggle.props.on).toBe(false);
  expect(radio.stateListeners.size).toBe(0);

  fireEvent(toggle, 'valueChange', true);
  await screen.findByText('Bluetooth needed');
  expect(isSearching()).toBe(false);
  act(() => switchBluetooth('PoweredOn'));
  await searching();
  expect(screen.queryByText('Bluetooth needed')).toBeNull();

  act(() => setAppState('background'));
  await searching(false);
  system.precise = false;
  act(() => setAppState('active'));
  await screen.findByText('Precise location needed');
  system.precise = true;
  fireEvent.press(screen.getByText('Allow location'));
  await searching();
  fireEvent(screen.getByLabelText('Beacon notifications'), 'valueChange', false);
  await searching(false);
});

test('a tap on the notice opens the resource, and then its link', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const pupil = await school.signUp('pupil');
  pupil.session.user = await pupil.call(accountsApi.updateMe, { body: { beaconNotify: true } });
  await openApp(pupil);
  await searching();

  passBeacon(FOUNTAIN);
  await waitFor(() => expect(system.shown).toHaveLength(1));
  act(() => tapNotification(system.shown[0]));
  await screen.findByText(FOUNTAIN.body);
  fireEvent.press(screen.getByText('Open link'));
  await waitFor(() => expect(openURL).toHaveBeenCalledWith(FOUNTAIN.url));
});

test('a teacher edits a resource, and is told what is wrong with a link', async () => {
  await openApp(teacher, 'Beacons');
  fireEvent.press(await screen.findByText(BRIDGE.title));
  fireEvent.changeText(await screen.findByLabelText('Link (optional)'), 'ftp://museum.example');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Enter a link that starts with https:// or http://');

  fireEvent.changeText(screen.getByLabelText('Link (optional)'), '');
  fireEvent.changeText(screen.getByLabelText('Minor'), '１２');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Major 16124, minor 12');
});
