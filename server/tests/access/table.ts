import { randomUUID } from 'node:crypto';

import { coursesApi } from '@outdoor/contract/courses';
import { mediaIdOf } from '@outdoor/contract/media';
import { toIso } from '@outdoor/contract/time';

import { BEACON, PLACES, type Who, type World } from './world';
import { GATE } from '../support/moves';
import { PASSWORD, type Person } from '../support/people';
import { sendFile } from '../support/posts';
import { tone } from '../support/streams';

const TEACHERS: Who[] = ['owner', 'colleague'];
const PUPILS: Who[] = ['pupil', 'groupmate', 'classmate'];
const MEMBERS: Who[] = [...TEACHERS, ...PUPILS];
export const VIEWERS: Who[] = [...MEMBERS, 'parent', 'otherParent'];
export const OUTSIDERS: Who[] = [
  'pendingParent',
  'removed',
  'removedParent',
  'strangeTeacher',
  'strangePupil',
];
const EVERYONE: Who[] = [...VIEWERS, ...OUTSIDERS];
const ANY_TEACHER: Who[] = [...TEACHERS, 'strangeTeacher'];
const FAMILY: Who[] = [...TEACHERS, 'pupil', 'parent'];

/** Who may ever be sent each of the pupil's places, by any reply or event. */
export const SEES: Record<keyof typeof PLACES, Who[]> = {
  marker: [...FAMILY, 'groupmate'],
  help: FAMILY,
  post: TEACHERS,
};

export interface Request {
  /** `:id` is the course and `:userId` the pupil, unless given here. */
  params?: Record<string, string>;
  query?: string;
  json?: object;
  file?: Buffer;
  bytes?: Uint8Array | Int8Array;
}

export interface Rule {
  allow: Who[];
  request?: (world: World, me: Person) => Request | Promise<Request>;
  /** Places that the reply must hold for those who may see them. */
  shows?: keyof typeof PLACES;
  /** For those allowed, when it is not a success. */
  status?: Partial<Record<Who, number>>;
}

const on = (record: (world: World) => { id: string }, json?: object) => (world: World) => ({
  params: { id: record(world).id },
  json,
});
const sending = (json: object) => () => ({ json });
const ofStream =
  (rest: (world: World) => Request = () => ({})) =>
  (world: World) => ({
    params: { id: world.stream.id },
    ...rest(world),
  });
const withPhoto = ({ photo }: World) => ({ file: photo });

/** These need no account and say nothing of any course. */
export const PUBLIC_ROUTES = [
  'GET /health',
  'GET /config',
  'GET /openapi.json',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
  'GET /file-viewer/',
  'GET /file-viewer/viewer.js',
  'GET /file-viewer/pdfjs/*',
];

// prettier-ignore
export const ROUTES: Record<string, Rule> = {
  'GET /me': { allow: EVERYONE },
  'PATCH /me': { allow: EVERYONE, request: sending({ displayName: 'Renamed' }) },
  'POST /me/password': { allow: EVERYONE, request: sending({ currentPassword: PASSWORD, newPassword: PASSWORD }) },
  'DELETE /me': { allow: EVERYONE, status: { owner: 409, strangeTeacher: 409 } },
  'PUT /me/push-token': { allow: EVERYONE, request: sending({ token: 'phone' }) },
  'POST /notices/receipts': { allow: EVERYONE, request: ({ noticeId }) => ({ json: { ids: [noticeId] } }) },

  'GET /courses': { allow: EVERYONE },
  'POST /courses': { allow: ANY_TEACHER, request: sending({ title: 'Another walk' }) },
  'POST /courses/join': { allow: [...PUPILS, 'strangePupil'], request: ({ course }) => ({ json: { code: course.joinCode } }) },
  'GET /courses/:id': { allow: VIEWERS },
  'PATCH /courses/:id': { allow: TEACHERS, request: sending({ title: 'Renamed' }) },
  'DELETE /courses/:id': { allow: ['owner'], status: { owner: 409 } },
  'PUT /courses/:id/owner': { allow: ['owner'], request: ({ people }) => ({ json: { userId: people.colleague.id } }) },
  'POST /courses/:id/start': { allow: TEACHERS },
  'POST /courses/:id/end': { allow: TEACHERS },
  'POST /courses/:id/extend': { allow: TEACHERS },
  'POST /courses/:id/join-code': { allow: TEACHERS },

  'GET /courses/:id/members': { allow: VIEWERS },
  'POST /courses/:id/members': { allow: ['owner'], request: ({ people }) => ({ json: { login: people.colleague.login } }) },
  'PATCH /courses/:id/members/:userId': { allow: TEACHERS, request: sending({ groupId: null }) },
  'DELETE /courses/:id/members/:userId': { allow: TEACHERS },
  'POST /courses/:id/school-accounts/preview': { allow: TEACHERS, request: sending({ text: 'Ada Okafor' }) },
  'POST /courses/:id/school-accounts': { allow: TEACHERS, request: sending({ text: 'Ada Okafor' }) },
  'POST /courses/:id/school-accounts/:userId/password': { allow: TEACHERS, request: ({ schoolAccount }) => ({ params: { userId: schoolAccount.userId } }) },

  'POST /parent-links': { allow: ['parent', 'otherParent', 'pendingParent', 'removedParent'], request: ({ schoolAccount }) => ({ json: { childCode: schoolAccount.linkCode } }) },
  'GET /parent-links': { allow: EVERYONE },
  'GET /courses/:id/parent-links': { allow: VIEWERS },
  'POST /parent-links/:id/confirm': { allow: TEACHERS, request: on(({ people }) => ({ id: people.pendingParent.linkId })) },
  'DELETE /parent-links/:id': { allow: [...TEACHERS, 'parent'], request: on(({ people }) => ({ id: people.parent.linkId })) },
  'POST /pupils/:id/link-code': { allow: [...TEACHERS, 'pupil'], request: on(({ people }) => people.pupil) },

  'POST /courses/:id/help-requests': { allow: MEMBERS, request: () => ({ json: { id: randomUUID() } }) },
  'GET /courses/:id/help-requests': { allow: VIEWERS, shows: 'help' },
  'GET /help-requests': { allow: EVERYONE, shows: 'help' },
  'POST /help-requests/:id/acknowledge': { allow: TEACHERS, request: on(({ help }) => help) },
  'POST /help-requests/:id/resolve': { allow: TEACHERS, request: on(({ answered }) => answered) },
  'POST /help-requests/:id/cancel': { allow: ['pupil'], request: on(({ help }) => help) },

  'POST /courses/:id/fixes': {
    allow: MEMBERS,
    request: ({ school, people }, me) => {
      const at = toIso(school.clock.now());
      return { json: { sentAt: at, fixes: me === people.pupil ? [{ ...PLACES.marker, accuracyM: 5, at }] : [] } };
    },
  },
  'GET /courses/:id/positions': { allow: VIEWERS, shows: 'marker' },
  'GET /courses/:id/members/:userId/trail': { allow: TEACHERS, shows: 'marker' },
  'GET /courses/:id/announcements': { allow: VIEWERS },
  'POST /courses/:id/announcements': { allow: TEACHERS, request: sending({ text: 'Lunch' }) },
  'GET /courses/:id/safety': { allow: TEACHERS },
  'GET /courses/:id/report': { allow: TEACHERS },
  'POST /courses/:id/roll-calls': { allow: TEACHERS, request: ({ listedPupilId }) => ({ json: { id: randomUUID(), marks: [{ pupilId: listedPupilId, attendance: 'present' }] } }) },
  'POST /courses/:id/listed-pupils': { allow: TEACHERS, request: () => ({ json: { id: randomUUID(), displayName: 'Eve' } }) },
  'DELETE /courses/:id/listed-pupils/:pupilId': { allow: TEACHERS, request: ({ listedPupilId }) => ({ params: { pupilId: listedPupilId } }) },

  'POST /media': { allow: EVERYONE, request: withPhoto },
  'GET /media/:id/:name': { allow: VIEWERS, request: ({ post }) => ({ params: { id: mediaIdOf(post.mediaUrl)!, name: 'thumb.jpg' } }) },
  'PUT /me/avatar': { allow: EVERYONE, request: withPhoto },
  'DELETE /me/avatar': { allow: EVERYONE },
  'DELETE /courses/:id/members/:userId/avatar': { allow: TEACHERS },

  'GET /courses/:id/posts': { allow: VIEWERS, shows: 'post' },
  'POST /courses/:id/posts': { allow: MEMBERS, request: async ({ photo }, me) => ({ json: { type: 'photo', mediaUrl: (await sendFile(me, '/media', photo)).url ?? '', ...PLACES.post } }) },
  'GET /posts/:id': { allow: VIEWERS, request: on(({ post }) => post), shows: 'post' },
  'PATCH /posts/:id': { allow: TEACHERS, request: on(({ post }) => post, { hidden: true }) },
  'DELETE /posts/:id': { allow: [...TEACHERS, 'pupil'], request: on(({ post }) => post) },
  'PUT /posts/:id/like': { allow: VIEWERS, request: on(({ post }) => post) },
  'DELETE /posts/:id/like': { allow: VIEWERS, request: on(({ post }) => post) },
  'GET /posts/:id/comments': { allow: VIEWERS, request: on(({ post }) => post) },
  'POST /posts/:id/comments': { allow: VIEWERS, request: on(({ post }) => post, { text: 'Lovely' }) },
  'PATCH /comments/:id': { allow: TEACHERS, request: on(({ comment }) => comment, { hidden: true }) },
  'POST /courses/:id/place-name': { allow: MEMBERS, request: sending(GATE) },
  'GET /places': { allow: ANY_TEACHER },
  'POST /places': { allow: ANY_TEACHER, request: sending({ text: 'name,lat,lng\nOld well,25.04,121.54' }) },
  'DELETE /places/:id': { allow: ANY_TEACHER, request: on(({ place }) => place) },
  'GET /courses/:id/files': { allow: VIEWERS },
  'POST /courses/:id/files': { allow: TEACHERS, request: withPhoto },
  'DELETE /files/:id': { allow: TEACHERS, request: on(({ file }) => file) },

  'GET /courses/:id/live': { allow: VIEWERS },
  'GET /live/:id': { allow: VIEWERS, request: ofStream() },
  'GET /live/:id/index.m3u8': { allow: VIEWERS, request: ofStream() },
  'GET /live/:id/:name': { allow: VIEWERS, request: ({ stream }) => ({ params: { id: stream.id, name: 'init.mp4' } }) },
  'DELETE /live/:id/viewer': { allow: EVERYONE, request: ofStream() },
  'PUT /live/:id/ingest/heartbeat': { allow: ['pupil'], request: ofStream() },
  'PUT /live/:id/ingest/sound': { allow: ['pupil'], request: ofStream(() => ({ query: 'firstSample=64000', bytes: tone(4000, 5000) })) },
  'PUT /live/:id/ingest/clip': { allow: ['pupil'], request: ofStream(({ clip }) => ({ query: 'endMs=6000', bytes: clip })) },
  'PUT /live/:id/ingest/poster': { allow: ['pupil'], request: ofStream(({ photo }) => ({ bytes: photo })) },
  'POST /live': { allow: MEMBERS, request: ({ course }) => ({ json: { courseId: course.id } }) },
  'POST /live/:id/stop': { allow: [...TEACHERS, 'pupil'], request: ofStream() },
  'PATCH /courses/:id/live': { allow: TEACHERS, request: sending({ pupilsMayStream: false }) },

  'GET /courses/:id/tasks': { allow: VIEWERS },
  'GET /courses/:id/scoreboard': { allow: VIEWERS },
  'POST /courses/:id/tasks': { allow: TEACHERS, request: sending({ kind: 'photo', instructions: 'A tree', points: 1 }) },
  'PUT /courses/:id/task-order': { allow: TEACHERS, request: ({ question, photoTask }) => ({ json: { taskIds: [photoTask.id, question.id] } }) },
  'PUT /tasks/:id': { allow: TEACHERS, request: on(({ photoTask }) => photoTask, { kind: 'photo', instructions: 'A gate', points: 1 }) },
  'DELETE /tasks/:id': { allow: TEACHERS, request: on(({ question }) => question) },
  'POST /tasks/:id/complete': { allow: PUPILS, request: on(({ question }) => question, { answer: 'heron' }) },
  'POST /completions/:id/reject': { allow: TEACHERS, request: on(({ completion }) => completion) },
  'GET /beacon-resources': { allow: EVERYONE },
  'POST /beacon-resources': { allow: ANY_TEACHER, request: sending({ ...BEACON, minor: 3 }) },
  'PUT /beacon-resources/:id': { allow: ANY_TEACHER, request: on(({ beacon }) => beacon, BEACON) },
  'DELETE /beacon-resources/:id': { allow: ANY_TEACHER, request: on(({ beacon }) => beacon) },
};

type Cause = [route: string, by: Who] | ((world: World) => Promise<unknown>);

const except = (all: Who[], ...some: Who[]) => all.filter(who => !some.includes(who));

/** What brings each event about, and exactly who is sent it. */
// prettier-ignore
export const EVENTS: Record<string, [Cause, Who[]]> = {
  'me.update': [['PATCH /me', 'pupil'], ['pupil']],
  'course.status': [['POST /courses/:id/end', 'owner'], VIEWERS],
  'course.update': [({ people, course }) => people.owner.call(coursesApi.replaceJoinCode, { params: course }), TEACHERS],
  'course.gone': [['DELETE /courses/:id/members/:userId', 'owner'], ['pupil', 'parent']],
  'member.update': [['PATCH /me', 'parent'], FAMILY],
  'member.removed': [['DELETE /parent-links/:id', 'owner'], except(FAMILY, 'parent')],
  'parent-link.changed': [['POST /parent-links/:id/confirm', 'owner'], [...TEACHERS, 'pupil', 'pendingParent']],
  push: [['POST /courses/:id/help-requests', 'pupil'], TEACHERS],
  'help.new': [['POST /courses/:id/help-requests', 'pupil'], FAMILY],
  'help.update': [['POST /help-requests/:id/acknowledge', 'owner'], FAMILY],
  fix: [['POST /courses/:id/fixes', 'pupil'], SEES.marker],
  contact: [['POST /courses/:id/fixes', 'classmate'], [...TEACHERS, 'classmate']],
  'group.centres': [({ school }) => school.advanceClock(10_000), ['parent', 'otherParent']],
  announcement: [['POST /courses/:id/announcements', 'owner'], VIEWERS],
  'announcement.received': [['POST /notices/receipts', 'pupil'], TEACHERS],
  'safety.update': [['POST /courses/:id/roll-calls', 'owner'], TEACHERS],
  'avatar.update': [['PUT /me/avatar', 'pupil'], VIEWERS],
  'post.new': [['POST /courses/:id/posts', 'pupil'], VIEWERS],
  'post.update': [['PUT /posts/:id/like', 'parent'], VIEWERS],
  'post.removed': [['PATCH /posts/:id', 'owner'], except(VIEWERS, ...TEACHERS)],
  'feed.reset': [['DELETE /me', 'pupil'], except(VIEWERS, 'pupil', 'parent')],
  'comment.update': [['POST /posts/:id/comments', 'parent'], VIEWERS],
  'comment.removed': [['PATCH /comments/:id', 'owner'], except(VIEWERS, ...TEACHERS)],
  'file.new': [['POST /courses/:id/files', 'owner'], VIEWERS],
  'file.removed': [['DELETE /files/:id', 'owner'], VIEWERS],
  'live.status': [['POST /live/:id/stop', 'owner'], VIEWERS],
  'activity.update': [['POST /tasks/:id/complete', 'pupil'], VIEWERS],
  'beacons.update': [['POST /beacon-resources', 'owner'], ANY_TEACHER],
  'live.settings': [['PATCH /courses/:id/live', 'owner'], VIEWERS],
};
