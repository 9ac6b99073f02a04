import { randomUUID } from 'node:crypto';

import { tasksApi } from '@outdoor/contract/activities';
import { announcementsApi } from '@outdoor/contract/announcements';
import { beaconsApi } from '@outdoor/contract/beacons';
import { coursesApi } from '@outdoor/contract/courses';
import { commentsApi, postsApi } from '@outdoor/contract/feed';
import { helpApi } from '@outdoor/contract/help';
import { liveApi } from '@outdoor/contract/live';
import { membersApi } from '@outdoor/contract/members';
import { noticesApi } from '@outdoor/contract/notices';
import { placesApi } from '@outdoor/contract/places';
import { safetyApi } from '@outdoor/contract/safety';
import { schoolAccountsApi } from '@outdoor/contract/school-accounts';
import { SECOND } from '@outdoor/contract/time';

import { snapshotOf } from './snapshot';
import { press, report } from '../support/moves';
import { cardJpeg } from '../support/pictures';
import { pdfOf, postPhoto, sendFile } from '../support/posts';
import type { School } from '../support/school';
import { phoneClip, startStream } from '../support/streams';
import { sendFiles } from '../support/uploads';

export { dumpTables } from './snapshot';

/** Where the pupil is, where they called for help, and where they posted. Each is unmistakable. */
export const PLACES = {
  marker: { lat: 25.031111, lng: 121.531111 },
  help: { lat: 25.032222, lng: 121.532222 },
  post: { lat: 25.033333, lng: 121.533333 },
};

export const BEACON = { beaconUuid: randomUUID(), major: 1, minor: 2, title: 'Water gate' };

export type World = Awaited<ReturnType<typeof buildWorld>>;
export type Who = keyof World['people'];

/** A running course in which one pupil has done everything, and everyone who might want to look. */
export const buildWorld = async (school: School) => {
  const {
    teacher: owner,
    pupils,
    course,
    params,
  } = await school.outing({ pupils: 4, details: { activityType: 'team_contest' } });
  const [pupil, groupmate, classmate, removed] = pupils;
  const of = (person: { id: string }) => ({ ...params, userId: person.id });
  const colleague = await school.signUp('teacher', 'Mr Diaz');
  await owner.call(membersApi.add, { params, body: { login: colleague.login } });
  await owner.call(membersApi.update, {
    params: of(classmate),
    body: { groupId: course.groups[1].id },
  });
  const elsewhere = await school.outing({ pupils: 0, start: false });
  const people = {
    owner,
    colleague,
    pupil,
    groupmate,
    classmate,
    parent: await school.parentOf(pupil, owner, 'Mr Chen'),
    otherParent: await school.parentOf(groupmate, owner, 'Mrs Haddad'),
    pendingParent: await school.parentOf(pupil, undefined, 'Mrs Wu'),
    removed,
    removedParent: await school.parentOf(removed, owner, 'Mr Reid'),
    strangeTeacher: elsewhere.teacher,
    strangePupil: await school.signUp('pupil', 'Sam Stranger'),
  };
  await owner.call(membersApi.remove, { params: of(removed) });

  await report(pupil, params, school.clock.now(), [{ ...PLACES.marker, battery: 0.1 }]);
  const answered = await press(groupmate, params);
  await colleague.call(helpApi.acknowledge, { params: answered });
  const help = await press(pupil, params, PLACES.help);
  await colleague.call(announcementsApi.create, {
    params,
    body: { text: 'Stay together', urgent: true },
  });
  const [{ id: noticeId }] = school.pushes.to(pupil.id, 'announcement');
  const listedPupilId = randomUUID();
  await owner.call(safetyApi.listPupil, {
    params,
    body: { id: listedPupilId, displayName: 'Ben' },
  });
  const marks = [{ pupilId: pupil.id, attendance: 'present' as const }];
  await colleague.call(safetyApi.takeRollCall, { params, body: { id: randomUUID(), marks } });
  const [schoolAccount] = (
    await owner.call(schoolAccountsApi.create, { params, body: { text: 'Zoë Adams' } })
  ).items;
  await groupmate.call(noticesApi.confirm, { body: { ids: [noticeId] } });

  const photo = await cardJpeg();
  const { body: me } = await sendFiles(school, pupil, 'PUT /me/avatar', { file: photo });
  const post = await postPhoto(pupil, course.id, { ...PLACES.post, caption: 'Old temple gate' });
  await pupil.call(postsApi.like, { params: post });
  const comment = await pupil.call(commentsApi.create, {
    params: post,
    body: { text: 'Built in 1738' },
  });
  const file = await sendFile(
    colleague,
    `/courses/${course.id}/files`,
    pdfOf(['Route']),
    'route.pdf'
  );
  await colleague.call(placesApi.add, { body: { text: 'name,lat,lng\nWater gate,25.03,121.53' } });
  const [place] = (await colleague.call(placesApi.list, {})).items;
  const clip = await phoneClip('ios', { width: 160, height: 120 });
  const stream = await startStream(school, pupil, course.id, clip);
  const ban = { params: elsewhere.params, body: { pupilsMayStream: false } };
  await elsewhere.teacher.call(liveApi.configure, ban);
  const addTask = (details: object) =>
    owner.call(tasksApi.create, {
      params,
      body: { instructions: 'Look', points: 5, ...details } as never,
    });
  const question = await addTask({ kind: 'question', answer: 'Heron' });
  const photoTask = await addTask({ kind: 'photo' });
  const completion = await pupil.call(tasksApi.complete, {
    params: photoTask,
    body: { postId: post.id },
  });
  const beacon = await colleague.call(beaconsApi.create, { body: BEACON });
  await owner.fetch(`/live/${stream.id}/index.m3u8`);
  await school.advanceClock(10 * SECOND);

  const putBack = await snapshotOf(school);
  /** Puts the database and the media back as they were built. */
  const restore = async () => {
    await putBack();
    await school.core.rosters.drop([course.id, elsewhere.course.id]);
  };

  const endOuting = () => owner.call(coursesApi.end, { params });
  return {
    ...{
      school,
      people,
      course,
      restore,
      endOuting,
      help,
      answered,
      noticeId,
      listedPupilId,
      schoolAccount,
    },
    ...{ photo, avatarUrl: me.avatarUrl as string, post, comment, file, place, clip, stream },
    ...{ question, photoTask, completion, beacon },
  };
};
