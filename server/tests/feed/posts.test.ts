import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { afterAll, describe, expect } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { coursesApi } from '@outdoor/contract/courses';
import { commentEvents, commentsApi, postEvents, postsApi } from '@outdoor/contract/feed';
import { membersApi } from '@outdoor/contract/members';
import { DAY, MINUTE, toIso } from '@outdoor/contract/time';

import { refusal, test } from '../support/fixtures';
import { cameraJpeg, cardJpeg, cornersOf, UPRIGHT } from '../support/pictures';
import { familyClass, postPhoto, sendFile, TAINAN } from '../support/posts';
import { openSchool } from '../support/school';
import { foldersKept, openUpload, readMedia, sendFiles } from '../support/uploads';
import { makeVideo, removeVideos } from '../support/videos';

afterAll(removeVideos);

const download = async (school, url) => (await readMedia(school, url)).bytes;
const statusOf = async (school, url) => (await readMedia(school, url)).status;
const listed = async (person, params) => (await person.call(postsApi.list, { params })).items;

describe('posting', () => {
  test('a photo is upright with no metadata; only teachers get its coordinates', async ({
    school,
  }) => {
    const { teacher, pupil, parent, params } = await familyClass(school);
    const [teachers, parents] = [await teacher.listen(), await parent.listen()];
    const { url } = await sendFile(pupil, '/media', await cameraJpeg(6, 1600, 1200));
    const body = { type: 'photo', mediaUrl: url, caption: ' A heron ', ...TAINAN };

    const post = await pupil.call(postsApi.create, { params, body });

    const withoutPosition = { caption: 'A heron', placeName: 'Tainan', lat: null, lng: null };
    expect(post).toMatchObject(withoutPosition);
    expect(await parents.all(postEvents.new)).toMatchObject([withoutPosition]);
    expect(await teachers.all(postEvents.new)).toMatchObject([TAINAN]);
    expect(await listed(teacher, params)).toMatchObject([TAINAN]);
    const [seen] = await listed(parent, params);
    expect(seen).toMatchObject(withoutPosition);
    for (const address of [seen.mediaUrl, seen.thumbUrl]) {
      const picture = await download(school, address);
      expect(await cornersOf(picture)).toEqual(UPRIGHT);
      expect((await sharp(picture).metadata()).exif).toBeUndefined();
    }
  });

  test('a video sent through the API alone has a thumbnail in its shape', async ({ school }) => {
    const { pupil, params } = await school.outing();
    const video = await readFile(await makeVideo({ rotation: 90 }));
    const { url } = await sendFile(pupil, '/media', video);
    const post = await pupil.call(postsApi.create, {
      params,
      body: { type: 'video', mediaUrl: url },
    });
    const thumb = await sharp(await download(school, post.thumbUrl)).metadata();
    expect([thumb.width, thumb.height]).toEqual([180, 320]);
  });

  test('a video and its poster are served with no location', async ({ school }) => {
    const { pupil } = await school.outing();
    const file = await readFile(
      await makeVideo({ container: 'mov', location: '+27.2939+112.6932/' })
    );
    expect(file.includes('27.2939')).toBe(true);
    const { body } = await sendFiles(school, pupil, 'POST /media', {
      file,
      poster: await cameraJpeg(),
    });

    expect((await download(school, body.url)).includes('27.2939')).toBe(false);
    const thumb = await download(school, body.thumbUrl);
    expect(await cornersOf(thumb)).toEqual(UPRIGHT);
    expect((await sharp(thumb).metadata()).exif).toBeUndefined();
  });

  test('the server refuses a 4-minute video, and keeps nothing of it', async ({ school }) => {
    const { pupil } = await school.outing();
    const long = await makeVideo({ seconds: 240, fps: 1, sound: false, width: 64, height: 36 });
    const reply = await sendFile(pupil, '/media', await readFile(long));
    expect(reply).toMatchObject({ status: 422, code: 'video_too_long' });
    expect(await foldersKept(school)).toEqual([]);
  });

  test('the same post sent many times at once is one post, announced once', async ({ school }) => {
    const { teacher, pupil, params } = await school.outing();
    const socket = await teacher.listen();
    const { url } = await sendFile(pupil, '/media', await cardJpeg());
    const body = { id: randomUUID(), type: 'photo', mediaUrl: url };
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => pupil.call(postsApi.create, { params, body }))
    );
    expect(replies.map(post => post.id)).toEqual(Array(4).fill(body.id));
    expect(await listed(teacher, params)).toHaveLength(1);
    expect(await socket.all(postEvents.new)).toHaveLength(1);
    await expect(teacher.call(postsApi.create, { params, body })).rejects.toMatchObject(
      refusal(409)
    );
  });

  test('an upload that is cut halfway leaves nothing, and its retry succeeds', async ({
    school,
  }) => {
    const { pupil } = await school.outing();
    const video = await readFile(await makeVideo());
    const path = `/media?id=${randomUUID()}`;
    const { upload } = openUpload(school, pupil, `POST ${path}`);
    upload.write(video.subarray(0, video.length / 2));
    await expect.poll(() => foldersKept(school), { timeout: 20_000 }).toHaveLength(1);
    upload.destroy();
    await expect.poll(() => foldersKept(school), { timeout: 20_000 }).toEqual([]);
    expect(await sendFile(pupil, path, video)).toMatchObject({ status: 200, type: 'video' });
  });

  test('a failed write is an error, and its retry succeeds', async ({ onTestFinished }) => {
    let failures = 1;
    const school = await openSchool({
      wrapStorage: storage => ({
        ...storage,
        put: (key, body) =>
          failures-- > 0 ? Promise.reject(new Error('EIO')) : storage.put(key, body),
      }),
    });
    onTestFinished(school.close);
    const { pupil, params } = await school.outing();
    const send = async () => sendFile(pupil, `/media?id=${params.id}`, await cardJpeg());
    expect(await send()).toMatchObject({ status: 503 });
    const body = { type: 'photo', mediaUrl: (await send()).url };
    const post = await pupil.call(postsApi.create, { params, body });
    expect(await cornersOf(await download(school, post.mediaUrl))).toEqual(UPRIGHT);
  });

  test("a post takes only its author's own unused upload, of its type", async ({ school }) => {
    const { teacher, pupil, parent, course, params } = await familyClass(school);
    const used = await postPhoto(pupil, course.id);
    const { url } = await sendFile(pupil, '/media', await cardJpeg());
    const post = (person, body) =>
      person.call(postsApi.create, { params, body: { type: 'photo', mediaUrl: url, ...body } });

    await expect(post(teacher)).rejects.toMatchObject(refusal(400, { code: 'media_missing' }));
    await expect(post(pupil, { mediaUrl: used.mediaUrl })).rejects.toMatchObject(refusal(400));
    await expect(post(pupil, { type: 'video' })).rejects.toMatchObject(
      refusal(400, { field: 'type' })
    );
    await expect(post(pupil, { caption: 'a'.repeat(301) })).rejects.toMatchObject(
      refusal(400, { field: 'caption' })
    );
    await expect(post(parent)).rejects.toMatchObject(refusal(403));
    expect(await listed(teacher, params)).toHaveLength(1);
    const family = '👨‍👩‍👧'.repeat(300);
    expect(await post(pupil, { caption: family })).toMatchObject({ caption: family });
  });

  test('pages are newest first, with no gap or repeat when a post arrives between them', async ({
    school,
  }) => {
    const { pupil, course, params } = await school.outing();
    const ids = [];
    for (let count = 0; count < 23; count++) ids.unshift((await postPhoto(pupil, course.id)).id);
    const first = await pupil.call(postsApi.list, { params });
    await postPhoto(pupil, course.id);
    const second = await pupil.call(postsApi.list, { params, query: { cursor: first.nextCursor } });
    expect([...first.items, ...second.items].map(post => post.id)).toEqual(ids);
    expect(second.nextCursor).toBeUndefined();
  });
});

describe('coordinates', () => {
  test('are kept only if they were taken on the outing', async ({ school }) => {
    const { teacher, pupils, course, params } = await school.outing({ pupils: 2, start: false });
    const keeps = async (author, details = {}) => {
      const { id } = await postPhoto(author, course.id, { ...TAINAN, ...details });
      return (await teacher.call(postsApi.get, { params: { id } })).lat !== null;
    };
    const atHome = toIso(school.clock.now());
    expect(await keeps(pupils[0])).toBe(false);

    await school.advanceClock(MINUTE);
    await teacher.call(coursesApi.start, { params });
    const body = { attendance: 'not_attending' };
    await teacher.call(membersApi.update, { params: { ...params, userId: pupils[1].id }, body });
    const outside = toIso(school.clock.now());
    expect(await keeps(pupils[0])).toBe(true);
    expect(await keeps(pupils[0], { locatedAt: atHome })).toBe(false);
    expect(await keeps(pupils[0], { lat: 0, lng: 0 })).toBe(false);
    expect(await keeps(pupils[1])).toBe(false);

    await teacher.call(coursesApi.end, { params });
    await school.advanceClock(MINUTE);
    expect(await keeps(pupils[0])).toBe(false);
    expect(await keeps(pupils[0], { locatedAt: outside })).toBe(true);
  });

  test('are erased after the retention time, and the place name stays', async ({
    onTestFinished,
  }) => {
    const school = await openSchool({ env: { COORDINATE_RETENTION_DAYS: '7' } });
    onTestFinished(school.close);
    const { teacher, pupil, course, params } = await school.outing();
    await postPhoto(pupil, course.id, TAINAN);
    await school.advanceClock(7 * DAY - MINUTE);
    expect(await listed(teacher, params)).toMatchObject([TAINAN]);
    await school.advanceClock(2 * MINUTE);
    expect(await listed(teacher, params)).toMatchObject([
      { lat: null, lng: null, placeName: 'Tainan' },
    ]);
  });
});

describe('likes and comments', () => {
  test('the count equals the records under concurrent taps', async ({ school }) => {
    const { teacher, pupils, course } = await school.outing({ pupils: 5 });
    const params = { id: (await postPhoto(teacher, course.id)).id };
    const socket = await teacher.listen();
    const taps = pupils.flatMap((pupil, index) =>
      [0, 1, 2, 3, 4, 5].map(tap =>
        pupil.call((tap + index) % 3 ? postsApi.like : postsApi.unlike, { params })
      )
    );
    await Promise.all(taps);
    const records = await school.db.selectFrom('likes').selectAll().execute();
    const [latest] = (await socket.all(postEvents.update)).sort((a, b) => b.version - a.version);
    expect(latest).toMatchObject({ likeCount: records.length, likedByMe: false });

    await Promise.all([...pupils, ...pupils].map(pupil => pupil.call(postsApi.like, { params })));
    expect(await pupils[0].call(postsApi.get, { params })).toMatchObject({
      likeCount: 5,
      likedByMe: true,
    });
  });

  test('a long thread is paged in order, a repeat counts once, and a flood is stopped', async ({
    school,
  }) => {
    const { pupil, course } = await school.outing();
    const params = { id: (await postPhoto(pupil, course.id)).id };
    const bodies = Array.from({ length: 200 }, (_, index) => ({
      id: randomUUID(),
      text: `No. ${index}`,
    }));
    for (const body of [...bodies, bodies[0]])
      await pupil.call(commentsApi.create, { params, body });
    await expect(
      pupil.call(commentsApi.create, { params, body: { text: 'More' } })
    ).rejects.toMatchObject(refusal(409));

    const first = await pupil.call(commentsApi.list, { params });
    const second = await pupil.call(commentsApi.list, {
      params,
      query: { cursor: first.nextCursor },
    });
    expect([...first.items, ...second.items]).toMatchObject(bodies);
    expect(second.nextCursor).toBeUndefined();
    expect(await pupil.call(postsApi.get, { params })).toMatchObject({ commentCount: 200 });
  });
});

describe('moderation', () => {
  test('a hidden post is gone for all but teachers, media included, until it is shown again', async ({
    school,
  }) => {
    const { teacher, pupil, parent, course, params: inCourse } = await familyClass(school);
    const post = await postPhoto(pupil, course.id);
    const params = { id: post.id };
    const socket = await parent.listen();

    await teacher.call(postsApi.setHidden, { params, body: { hidden: true } });
    await teacher.call(postsApi.like, { params });
    await teacher.call(commentsApi.create, { params, body: { text: 'Shows a door number' } });

    await socket.settle();
    expect(socket.heard).toEqual([
      { name: 'post.removed', payload: { courseId: course.id, postId: post.id } },
    ]);
    expect(await listed(pupil, inCourse)).toEqual([]);
    expect([await statusOf(school, post.mediaUrl), await statusOf(school, post.thumbUrl)]).toEqual([
      403, 403,
    ]);
    for (const route of [postsApi.get, postsApi.like, postsApi.remove, commentsApi.list]) {
      await expect(pupil.call(route, { params })).rejects.toMatchObject(refusal(403));
    }
    const [forTeacher] = await listed(teacher, inCourse);
    expect([forTeacher.hidden, await statusOf(school, forTeacher.mediaUrl)]).toEqual([true, 200]);

    await teacher.call(postsApi.setHidden, { params, body: { hidden: false } });
    expect(await socket.all(postEvents.new)).toMatchObject([{ id: post.id }]);
    expect(await statusOf(school, post.mediaUrl)).toBe(200);
  });

  test('a hidden comment leaves the thread and the count', async ({ school }) => {
    const { teacher, pupil, parent, course } = await familyClass(school);
    const params = { id: (await postPhoto(pupil, course.id)).id };
    const { id } = await pupil.call(commentsApi.create, { params, body: { text: 'Rude' } });
    const socket = await parent.listen();
    const hide = person =>
      person.call(commentsApi.setHidden, { params: { id }, body: { hidden: true } });
    await expect(hide(pupil)).rejects.toMatchObject(refusal(403));

    await hide(teacher);

    expect(await socket.all(commentEvents.removed)).toMatchObject([{ commentId: id }]);
    expect(await socket.all(postEvents.update)).toMatchObject([{ commentCount: 0 }]);
    expect(JSON.stringify(socket.heard)).not.toContain('Rude');
    expect((await pupil.call(commentsApi.list, { params })).items).toEqual([]);
    expect((await teacher.call(commentsApi.list, { params })).items).toMatchObject([
      { hidden: true },
    ]);
  });

  test('only its author or a teacher deletes a post, and its files go too', async ({ school }) => {
    const { teacher, pupils, parent, course } = await familyClass(school, { pupils: 2 });
    const [own, other] = [
      await postPhoto(pupils[0], course.id),
      await postPhoto(pupils[0], course.id),
    ];
    const remove = (person, { id }) => person.call(postsApi.remove, { params: { id } });
    for (const person of [pupils[1], parent])
      await expect(remove(person, own)).rejects.toMatchObject(refusal(403));
    expect(await foldersKept(school)).toHaveLength(2);
    await remove(pupils[0], own);
    await remove(teacher, other);
    expect(await foldersKept(school)).toEqual([]);
  });

  test('strangers, pending parents and removed members get nothing', async ({ school }) => {
    const { teacher, pupils, course, params: inCourse } = await school.outing({ pupils: 2 });
    const post = await postPhoto(pupils[0], course.id);
    const params = { id: post.id };
    const [{ mediaUrl: signedBefore }] = await listed(pupils[1], inCourse);
    await teacher.call(membersApi.remove, { params: { ...inCourse, userId: pupils[1].id } });

    expect(await statusOf(school, signedBefore)).toBe(403);
    for (const person of [
      pupils[1],
      await school.parentOf(pupils[0]),
      await school.signUp('teacher'),
    ]) {
      const socket = await person.listen();
      await teacher.call(postsApi.like, { params });
      for (const [route, request] of [
        [postsApi.list, { params: inCourse }],
        [postsApi.get, { params }],
        [postsApi.like, { params }],
        [postsApi.remove, { params }],
        [postsApi.setHidden, { params, body: { hidden: true } }],
        [commentsApi.list, { params }],
        [commentsApi.create, { params, body: { text: 'Hello' } }],
      ]) {
        await expect(person.call(route, request)).rejects.toMatchObject(refusal(403));
      }
      expect(await socket.all(postEvents.update)).toEqual([]);
    }
    expect(await listed(teacher, inCourse)).toMatchObject([
      { likeCount: 1, commentCount: 0, hidden: false },
    ]);
  });
});

describe('deleting', () => {
  test('an account takes its posts, files, likes and comments, and corrects the counts', async ({
    school,
  }) => {
    const { teacher, pupil, course, params: inCourse } = await school.outing();
    await postPhoto(pupil, course.id);
    const params = { id: (await postPhoto(teacher, course.id)).id };
    for (const person of [teacher, pupil]) {
      await person.call(postsApi.like, { params });
      await person.call(commentsApi.create, { params, body: { text: 'Lovely' } });
    }
    const socket = await teacher.listen();

    await pupil.call(accountsApi.deleteMe, {});

    expect(await listed(teacher, inCourse)).toMatchObject([
      { ...params, likeCount: 1, commentCount: 1 },
    ]);
    expect(await socket.all(postEvents.reset)).toEqual([{ courseId: course.id }]);
    expect(await foldersKept(school)).toHaveLength(1);
  });

  test('a course leaves no post and no file', async ({ school }) => {
    const { teacher, pupil, course, params } = await school.outing({ start: false });
    await postPhoto(pupil, course.id);
    await sendFile(teacher, `/courses/${course.id}/files`, await cardJpeg());
    expect(await foldersKept(school)).toHaveLength(2);
    await teacher.call(coursesApi.remove, { params });
    expect(await foldersKept(school)).toEqual([]);
    expect(await school.db.selectFrom('posts').select('id').execute()).toEqual([]);
  });
});
