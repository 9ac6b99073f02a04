import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { readTextFile } from '@/services/documents/files';
import { announcementsApi } from '@outdoor/contract/announcements';
import { coursesApi } from '@outdoor/contract/courses';
import { helpApi } from '@outdoor/contract/help';
import { membersApi } from '@outdoor/contract/members';

import { GATE, riverWalk, spot } from '../../../e2e/support/riverWalk';
import { setStop } from '../phone/@maplibre/maplibre-react-native';
import { openApp, press, withSchool } from '../support/app';
import { placePhone, resetSystem } from '../support/system';

const school = withSchool();
const ROLL = { Otters: ['Mia Chen', 'Noah Patel'], Herons: ['Ava Okafor'] };

beforeEach(() => {
  resetSystem();
  placePhone(GATE);
});

const layOutMap = async () =>
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });

const openMap = async (person, courseId: string) => {
  await openApp(person, 'CourseDetail', { courseId, screen: 'Map' });
  await layOutMap();
};

const markerAt = (label: RegExp) =>
  screen.getAllByTestId('native-marker').find(marker => within(marker).queryByLabelText(label))
    ?.props.lngLat;

const shapeKinds = () =>
  screen.getByTestId('native-shapes').props.data.features.map(({ properties }) => properties.kind);

test('a marker follows its pupil, and a tap shows their trail and distance', async () => {
  const { teacher, pupils, course, params, report } = await riverWalk(school, ROLL);
  await teacher.call(coursesApi.update, { params, body: { boundaryRadiusM: 500 } });
  await report(pupils[0], spot(0, 200));
  await openMap(teacher, course.id);
  await screen.findByLabelText(/^Mia Chen, Otters, Sharing/);
  expect(new Set(shapeKinds())).toEqual(new Set(['grid', 'boundary']));

  await school.advanceClock(30_000);
  const there = spot(0, 230);
  await report(pupils[0], there);
  await waitFor(() =>
    expect(markerAt(/^Mia Chen/)).toEqual([there.lng, expect.closeTo(there.lat, 5)])
  );

  await press(/^Mia Chen/);
  await screen.findByText('Otters · 230 m north');
  await waitFor(() => expect(shapeKinds()).toEqual(expect.arrayContaining(['trail', 'accuracy'])));
  expect(setStop).toHaveBeenLastCalledWith(
    expect.objectContaining({
      center: [expect.closeTo(there.lng, 3), expect.closeTo(there.lat, 3)],
    })
  );
});

test('the map stays where the teacher dragged it until they fit it again', async () => {
  const { teacher, pupils, course, report } = await riverWalk(school, ROLL);
  await openMap(teacher, course.id);
  await screen.findByLabelText('You are here');
  fireEvent(screen.getByTestId('native-map'), 'regionWillChange', {
    nativeEvent: { userInteraction: true },
  });
  await screen.findByLabelText('Fit the map');
  setStop.mockClear();

  await report(pupils[0], spot(0, 3000));
  await screen.findByText('1 of 3 sharing');
  expect(setStop).not.toHaveBeenCalled();

  await press('Fit the map');
  await screen.findByLabelText(/^Mia Chen/);
  expect(setStop).toHaveBeenCalled();
});

test('a red marker opens the help panel, and outlives the outing', async () => {
  const { teacher, pupils, course, params, report } = await riverWalk(school, ROLL);
  await report(pupils[1], spot(200, 0));
  const { id } = await pupils[0].call(helpApi.raise, {
    params,
    body: { id: randomUUID(), ...spot(0, 120), accuracyM: 9 },
  });
  await teacher.call(helpApi.acknowledge, { params: { id } });
  await openMap(teacher, course.id);
  await screen.findByLabelText(/^Noah Patel/);

  await teacher.call(coursesApi.end, { params });
  await screen.findByText('The outing has ended');
  expect(screen.queryByLabelText(/^Noah Patel/)).toBeNull();
  await press('Mia Chen: Help is coming');
  expect(await screen.findByRole('button', { name: /Resolve/ })).toBeTruthy();
});

test("a parent's map shows their child, and stores no position on the phone", async () => {
  const { teacher, pupils, course, report } = await riverWalk(school, ROLL);
  const parent = await school.parentOf(pupils[0], teacher);
  await report(pupils[0], { lat: 25.034567, lng: 121.5654 });
  await openMap(parent, course.id);

  await screen.findByLabelText(/^Mia Chen, Otters, Sharing/);
  expect(screen.getByText(/usually means poor coverage/)).toBeTruthy();
  const stored = () => AsyncStorage.getItem(`queries:${parent.id}`);
  await waitFor(async () => expect(await stored()).toContain('"config"'));
  expect(await stored()).not.toContain('25.034567');
});

test("a group's roll call marks only that group, and a found pupil leaves the top", async () => {
  const { teacher, course, params } = await riverWalk(school, ROLL);
  const attendance = async () => {
    const { items } = await teacher.call(membersApi.list, { params });
    return Object.fromEntries(items.map(member => [member.displayName, member.attendance]));
  };
  await openApp(teacher, 'SafetyBoard', { courseId: course.id });
  await press('Roll call');
  await press('Otters');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Mia Chen' }));
  await screen.findByText('1 of 2 present');
  await press('Finish');
  await press('Save roll call');

  await waitFor(async () =>
    expect(await attendance()).toMatchObject({
      'Mia Chen': 'present',
      'Noah Patel': 'missing',
      'Ava Okafor': 'expected',
    })
  );
  const [first] = await screen.findAllByTestId('person-row');
  expect(first).toHaveTextContent(/Noah Patel.*Missing/);

  fireEvent.press(first);
  fireEvent.press(await screen.findByRole('radio', { name: 'Present' }));
  await waitFor(async () => expect((await attendance())['Noah Patel']).toBe('present'));
  expect(screen.getAllByTestId('person-row', { includeHiddenElements: true })[0]).toHaveTextContent(
    /Ava Okafor/
  );
});

test('a pupil who opens the safety board gets no access', async () => {
  const { pupils, course } = await riverWalk(school, ROLL);
  await openApp(pupils[0], 'SafetyBoard', { courseId: course.id });
  expect(await screen.findByText('No access')).toBeTruthy();
});

test('an announcement that is too long, or cannot be sent, is kept', async () => {
  const { teacher, course, params } = await riverWalk(school, ROLL);
  await openApp(teacher, 'CourseDetail', { courseId: course.id, screen: 'Announcements' });
  await screen.findByText('No announcements yet');
  const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Announcement'), text);

  type('🌧️'.repeat(501));
  await press('Send');
  await screen.findByText('Announcement can have at most 500 characters');

  await school.stop();
  type('Meet at the gate');
  await press('Send');
  await screen.findByText(/The server cannot be reached/);
  expect(screen.getByLabelText('Announcement')).toHaveDisplayValue('Meet at the gate');

  await school.start();
  await press('Send');
  expect(await screen.findByTestId('announcement')).toHaveTextContent(/Meet at the gate/);
  expect((await teacher.call(announcementsApi.list, { params })).items).toHaveLength(1);
});

test('the report is offered to other apps as a CSV file', async () => {
  const { teacher, course } = await riverWalk(school, ROLL);
  await openApp(teacher, 'SafetyBoard', { courseId: course.id });
  await press(/Save report/);

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(uri).toMatch(/outing-report-[\d-]+\.csv$/);
  expect(options?.mimeType).toBe('text/csv');
  expect(await readTextFile(uri)).toContain('River walk');
});
