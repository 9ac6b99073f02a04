import { waitFor } from '@testing-library/react-native';

import { outbox } from '@/services/feed/outbox';
import { helpSender } from '@/services/help/actions';
import { keepFile } from '@/services/localFiles';
import { sendQueue } from '@/services/queue/queue';
import { useSessionStore } from '@/store/sessionStore';
import { postsApi } from '@outdoor/contract/feed';
import { helpApi } from '@outdoor/contract/help';

import { cardJpeg } from '../../../server/tests/support/pictures';
import { cacheFile } from '../phone/expo-file-system';
import { signInAs, withSchool } from '../support/app';
import { sendFilesByUri } from '../support/forms';
import { openNetwork } from '../support/network';

const school = withSchool();
sendFilesByUri();

test("a call for help cuts off a post's upload, and the post is made once afterwards", async () => {
  const { pupil, teacher, course, params } = await school.outing();
  await signInAs(pupil);
  const jammed = await openNetwork(school.url);
  jammed.state = 'silent';
  useSessionStore.setState({ serverUrl: jammed.url });
  const name = await keepFile(cacheFile(await cardJpeg(), 'jpg'), 'jpeg');
  await outbox.add({
    courseId: course.id,
    submittedAt: course.createdAt,
    details: { type: 'photo', caption: 'A heron' },
    original: { name, mime: 'image/jpeg' },
  });
  await waitFor(() => expect(outbox.items()[0]?.progress).toBeGreaterThan(0));

  useSessionStore.setState({ serverUrl: school.url });
  await helpSender.press(course.id);
  await waitFor(() => {
    void sendQueue.flush();
    expect(outbox.items()).toEqual([]);
  });
  expect((await teacher.call(helpApi.unresolved, {})).items).toHaveLength(1);
  expect((await teacher.call(postsApi.list, { params })).items).toHaveLength(1);
  jammed.close();
});
