import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { queueCourseFile } from '@/services/feed/files';
import { queuedComments, queuedLikes } from '@/services/feed/reactions';
import { sendQueue } from '@/services/queue/queue';
import { onServerEvent } from '@/services/socket/events';
import { coursesApi, courseEvents } from '@outdoor/contract/courses';
import { commentsApi, postsApi } from '@outdoor/contract/feed';

import { familyClass, pdfOf, postPhoto } from '../../../server/tests/support/posts';
import { cacheFile, keptFiles, scratchFiles } from '../phone/expo-file-system';
import { openApp, press, signInAs, withSchool } from '../support/app';
import { sendFilesByUri } from '../support/forms';
import { setAppState } from '../support/system';

const school = withSchool();
sendFilesByUri();

test('a post arrives live, and likes and comments made offline wait and then count once', async () => {
  const { pupil, parent, course } = await familyClass(school, { start: false });
  await openApp(parent, 'CourseDetail', { courseId: course.id, screen: 'Feed' });
  await screen.findByText('No posts yet');
  const { id } = await postPhoto(pupil, course.id, { caption: 'Tadpoles' });
  await screen.findByText('Tadpoles');

  await school.stop();
  await press('Like, 0 likes');
  await press('Unlike, 1 like, waiting to be sent');
  await press('Like, 0 likes, waiting to be sent');
  await press('Comment, 0 comments');
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'So many!');
  await press('Send comment');
  await screen.findByText('So many!');
  expect(queuedLikes.items()).toMatchObject([{ payload: { liked: true } }]);

  await school.start();
  await sendQueue.flush();
  await screen.findByText('1 comment');
  await waitFor(() => expect(screen.queryByText('Waiting')).toBeNull());
  expect(await pupil.call(postsApi.get, { params: { id } })).toMatchObject({
    likeCount: 1,
    commentCount: 1,
  });
});

test("a pupil's phone hears of no post in a pocket, and catches up when it is taken out", async () => {
  const { teacher, pupil, course, params } = await school.outing({ start: false });
  const { id } = await postPhoto(teacher, course.id, { caption: 'Tadpoles' });
  await openApp(pupil, 'CourseDetail', { courseId: course.id, screen: 'Feed' });
  await screen.findByText('Tadpoles');
  // The socket keeps its order, so whatever was sent before this has arrived.
  const renameCourse = (title: string) =>
    Promise.all([
      new Promise(resolve => onServerEvent(courseEvents.update, resolve)),
      teacher.call(coursesApi.update, { params, body: { title } }),
    ]);

  act(() => setAppState('background'));
  await renameCourse('Pond walk');
  await postPhoto(teacher, course.id, { caption: 'A heron' });
  await teacher.call(commentsApi.create, { params: { id }, body: { text: 'Look closely' } });
  await renameCourse('Lake walk');
  expect(screen.queryByText('A heron')).toBeNull();

  act(() => setAppState('active'));
  await screen.findByText('A heron');
  await screen.findByRole('button', { name: 'Comment, 1 comment' });
  await postPhoto(teacher, course.id, { caption: 'A kingfisher' });
  await screen.findByText('A kingfisher');
});

test('a refused comment is set aside and shown, and does not hold up the next', async () => {
  const { teacher, pupil, course } = await school.outing({ start: false });
  const [gone, kept] = [await postPhoto(teacher, course.id), await postPhoto(teacher, course.id)];
  await teacher.call(postsApi.remove, { params: { id: gone.id } });
  await openApp(pupil, 'CourseDetail', { courseId: course.id, screen: 'Feed' });

  await queuedComments.add({ courseId: course.id, postId: gone.id, text: 'Too late' });
  await queuedComments.add({ courseId: course.id, postId: kept.id, text: 'In time' });

  await screen.findByRole('button', { name: 'Comment, 1 comment' });
  await screen.findByText('Too late');
  expect(screen.getByText(/^Not sent/)).toBeTruthy();
});

test("a teacher's PDF keeps its name, and opens in a WebView on our own server", async () => {
  const { teacher, course } = await school.outing({ start: false });
  await openApp(teacher, 'CourseDetail', { courseId: course.id, screen: 'Files' });
  const pdf = pdfOf(['Find three birds']);
  const picked = () => ({
    uri: cacheFile(pdf, 'pdf', 'DocumentPicker'),
    name: '學習單.pdf',
    mimeType: 'application/pdf',
  });
  getDocumentAsync
    .mockResolvedValueOnce({ assets: [{ ...picked(), size: 21 * 1024 * 1024 }] })
    .mockResolvedValueOnce({ assets: [picked()] });

  await press('Add a file');
  await screen.findByText('Files can be up to 20 MB.');
  await press('Add a file');
  fireEvent.press(await screen.findByText(/^PDF ·/));
  expect(scratchFiles()).toEqual([]);

  const { source, onError } = (await screen.findByTestId('web-view')).props;
  const [page, address] = source.uri.split('#');
  expect(page).toBe(`${school.url}/file-viewer/`);
  expect(await (await fetch(school.url + address)).text()).toBe(pdf.toString());
  act(onError);
  await press('Retry');
  await screen.findByTestId('web-view');
});

test('a course file that cannot be queued leaves no copy on the phone', async () => {
  const { teacher, course } = await school.outing({ start: false });
  await signInAs(teacher);
  const uri = cacheFile(pdfOf(['Find three birds']), 'pdf', 'DocumentPicker');
  const store = jest.mocked(AsyncStorage.setItem).getMockImplementation()!;
  jest
    .mocked(AsyncStorage.setItem)
    .mockImplementation((key, value) =>
      key.startsWith('queue/') ? Promise.reject(new Error('Disk full')) : store(key, value)
    );

  const file = { uri, name: 'Birds.pdf', mime: 'application/pdf', sizeBytes: null };
  await expect(queueCourseFile(course.id, file)).rejects.toThrow('Disk full');
  jest.mocked(AsyncStorage.setItem).mockImplementation(store);
  expect([...keptFiles(), ...scratchFiles()]).toEqual([]);
});
