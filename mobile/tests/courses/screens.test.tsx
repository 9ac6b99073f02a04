import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { useSessionStore } from '@/store/sessionStore';
import { coursesApi } from '@outdoor/contract/courses';
import { membersApi } from '@outdoor/contract/members';

import { cacheFile } from '../phone/expo-file-system';
import { keychain } from '../phone/expo-secure-store';
import { openApp, type, withSchool } from '../support/app';

const school = withSchool();

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

const pickTime = async (label: string, hours: number) => {
  const picked = new Date(2000, 0, 1, hours);
  const control = await screen.findByLabelText(label);
  if (Platform.OS === 'ios') return fireEvent(control, 'valueChange', {}, picked);
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementationOnce(({ onValueChange }) => onValueChange!({} as never, picked));
  fireEvent.press(control);
};

const teacherWithCourse = async () => {
  const teacher = await school.signUp('teacher', 'Ms Okafor');
  const groups = [{ name: 'Otters', color: '#0f59a6' }];
  const course = await teacher.call(coursesApi.create, { body: { title: 'River walk', groups } });
  return { teacher, course, params: { id: course.id } };
};

test('a phone asks for the server, checks it, and keeps the tokens in the keychain', async () => {
  const pupil = await school.signUp('pupil', 'Mei Lin');
  useSessionStore.setState({ serverUrl: '' });
  await openApp();

  await school.stop();
  await type('Server address', ` ${school.url}/app/sign-in `);
  await press('Continue');
  await screen.findByText(/No school server answers/);
  await school.start();
  await press('Continue');

  await type('E-mail or username', pupil.login);
  await type('Password', pupil.password);
  await press('Sign in');
  await screen.findByText('Join a course with a code');
  expect(useSessionStore.getState().serverUrl).toBe(school.url);
  expect(keychain.get('tokens')).toContain(pupil.id);
});

test('sign-up shows each fault at its field, and lets a parent link a child later', async () => {
  const pupil = await school.signUp('pupil', 'Mei Lin');
  await openApp();
  await press('Create an account');
  await press('Create account');
  await screen.findByText('Choose a role');
  expect(screen.getByText('Name is required')).toBeOnTheScreen();

  await press('Parent', 'radio');
  await type('Name', 'Mr Lin');
  await type('E-mail', 'lin@example.org');
  await type('Password', 'a long password');
  await press('Create account');
  await screen.findByText('Link your child');
  await type("Child's link code", pupil.session.user.linkCode!);
  await press('Ask to link');
  expect(await screen.findByText('Waiting for a teacher to confirm')).toBeOnTheScreen();
});

test("a teacher sets times with the phone's pickers, shares the code and starts", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const teacher = await school.signUp('teacher', 'Ms Okafor');
  await openApp(teacher);
  await press('New course');
  await type('Title', 'River walk');
  await pickTime('Start time', 1);
  await pickTime('End time', 23);
  await press('Save');
  await press('Share the join code');

  const [course] = (await teacher.call(coursesApi.list, {})).items;
  expect([course.startAt, course.endAt].map(at => new Date(at).getHours())).toEqual([1, 23]);
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(course.joinCode!) });

  await type('Title', 'Harbour walk');
  await press('Start outing');
  await press('Start now');
  await screen.findByText(/^Active · until 23:00/);
  expect(screen.getByRole('heading', { name: 'Harbour walk' })).toBeOnTheScreen();
});

test('a pupil who joins appears in the editor, and is put in a group there', async () => {
  const { teacher, course, params } = await teacherWithCourse();
  await openApp(teacher, 'CourseEditor', { courseId: course.id });
  await screen.findByText('Pupils appear here when they have joined.');
  const pupil = await school.signUp('pupil', 'Mei Lin');
  await pupil.call(coursesApi.join, { body: { code: course.joinCode! } });

  await press('Otters', 'radio');
  await screen.findByRole('radio', { name: 'Otters', checked: true });
  expect((await teacher.call(membersApi.list, { params })).items).toContainEqual(
    expect.objectContaining({ userId: pupil.id, groupId: course.groups[0].id })
  );
});

test('a removed pupil sees "No access" in place of the members', async () => {
  const { teacher, course } = await teacherWithCourse();
  const pupil = await school.signUp('pupil', 'Mei Lin');
  await pupil.call(coursesApi.join, { body: { code: course.joinCode! } });
  await openApp(pupil, 'CourseDetail', { courseId: course.id, screen: 'Members' });
  await screen.findByText('Ms Okafor');
  expect(screen.queryByText('Invite pupils')).toBeNull();

  await teacher.call(membersApi.remove, { params: { id: course.id, userId: pupil.id } });
  await screen.findByText('No access');
  expect(screen.queryByText('Ms Okafor')).toBeNull();
});

test('a picked class list gives slips to print and a file to share', async () => {
  const { teacher, course } = await teacherWithCourse();
  await openApp(teacher, 'SchoolAccounts', { courseId: course.id });
  const uri = cacheFile(Buffer.from('\uFEFFName,Group\n王小明,Otters\n'), 'csv');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: '5b.csv', lastModified: 0 }] });

  await press('Choose a CSV file');
  await screen.findByDisplayValue(/王小明/);
  await press('Preview');
  await press('Create 1 account');
  const password = (await screen.findByTestId('password')).props.children;

  await press('Print');
  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining(password) })
  );
  await press('Save as CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const shared = await new File(jest.mocked(shareAsync).mock.calls[0][0]).bytes();
  expect(Buffer.from(shared).toString()).toMatch(
    new RegExp(`^\uFEFFName.*王小明,Otters,.*${password}`, 's')
  );
});
