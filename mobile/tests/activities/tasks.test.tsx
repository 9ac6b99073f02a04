import { act, fireEvent, screen } from '@testing-library/react-native';

import { sendQueue } from '@/services/queue/queue';
import { useSessionStore } from '@/store/sessionStore';
import { offsetBy } from '@outdoor/contract/geo';

import { complete, gameOf, OAK, TASKS } from '../../../server/tests/support/activities';
import { openApp, type, withSchool } from '../support/app';
import { openNetwork } from '../support/network';
import { placePhone, resetSystem } from '../support/system';

const school = withSchool();
const press = async (text: string) => fireEvent.press(await screen.findByText(text));

beforeEach(resetSystem);

test('a teacher writes a task from the course editor, and moves it up', async () => {
  const { teacher, course } = await gameOf(school, 'treasure_hunt', [TASKS.photo], false);
  await openApp(teacher, 'CourseEditor', { courseId: course.id });
  await press('Add task');
  await type('Instructions', 'Name the river');
  await press('Save');
  await screen.findByText('Choose the place to reach');

  await press('Answer a question');
  await type('Answer', 'Thames');
  await type('Points', 'many');
  await press('Save');
  await screen.findByText('Enter a whole number from 0 to 10000');
  await type('Points', '15');
  await press('Save');

  fireEvent.press(await screen.findByLabelText('Move task 2 up'));
  await screen.findByText('1. Answer a question');
});

test('a pupil answers, and a place reached with no signal counts from far away', async () => {
  const game = await gameOf(school, 'treasure_hunt', [TASKS.question, TASKS.place]);
  const network = await openNetwork(school.url);
  useSessionStore.setState({ serverUrl: network.url });
  placePhone(OAK);
  await openApp(game.pupil, 'CourseDetail', { courseId: game.course.id });
  await press('Tasks and scores');
  await type('Your answer', 'tiramisu');
  await press('Send answer');
  await screen.findByText('That is not the answer. Try again.');
  await type('Your answer', ' creme brulee');
  await press('Send answer');
  await screen.findByText('Find the oak');

  network.state = 'down';
  await press('We are here');
  await screen.findByText('Saved. It is checked when there is signal.');
  act(() => placePhone(offsetBy(OAK, 900, 0)));
  network.state = 'up';
  await act(() => sendQueue.flush());

  await screen.findByText('Your group has done every task.');
  await complete(game.rival, game.tasks[0], { answer: TASKS.question.answer });
  await screen.findByLabelText('1. Group A, 15 points');
  await screen.findByLabelText('2. Group B, 5 points');
  network.close();
});
