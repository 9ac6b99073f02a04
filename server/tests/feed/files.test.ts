import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { expect } from 'vitest';

import { FILE_LIMITS, fileEvents, filesApi } from '@outdoor/contract/files';

import { refusal, test } from '../support/fixtures';
import { cameraJpeg, cornersOf, SVG, UPRIGHT } from '../support/pictures';
import { familyClass, pdfOf, sendFile } from '../support/posts';
import { foldersKept, readMedia } from '../support/uploads';

const PDF = pdfOf(['Find three birds']);
const pathOf = course => `/courses/${course.id}/files`;

test('every member reads a PDF as it was sent, until the teacher removes it', async ({
  school,
}) => {
  const { teacher, pupil, parent, course, params } = await familyClass(school);
  const socket = await pupil.listen();
  const { id } = await sendFile(teacher, pathOf(course), PDF, 'Birds.pdf');

  const [file] = (await parent.call(filesApi.list, { params })).items;
  expect(file).toMatchObject({ name: 'Birds.pdf', mime: 'application/pdf', sizeBytes: PDF.length });
  expect((await readMedia(school, file.url)).bytes).toEqual(PDF);
  const stranger = await school.signUp('teacher');
  expect((await stranger.fetch(file.url.split('?')[0])).status).toBe(403);
  await expect(stranger.call(filesApi.list, { params })).rejects.toMatchObject(refusal(403));
  for (const person of [pupil, parent, stranger]) {
    expect(await sendFile(person, pathOf(course), PDF)).toMatchObject({ status: 403 });
    await expect(person.call(filesApi.remove, { params: { id } })).rejects.toMatchObject(
      refusal(403)
    );
  }

  await teacher.call(filesApi.remove, { params: { id } });
  expect((await fetch(school.url + file.url)).status).toBe(403);
  expect(await foldersKept(school)).toEqual([]);
  expect(await socket.all(fileEvents.new)).toMatchObject([{ id }]);
  expect(await socket.all(fileEvents.removed)).toMatchObject([{ fileId: id }]);
});

test('names in any script survive, as browsers, phones and Macs send them', async ({ school }) => {
  const { teacher, course } = await school.outing();
  for (const name of [
    '校外教學 學習單.pdf',
    'ورقة عمل.pdf',
    'Größe & "Maß" 🌿.pdf',
    '100% wild.pdf',
  ]) {
    for (const sent of [name, encodeURIComponent(name), name.normalize('NFD')]) {
      expect(await sendFile(teacher, pathOf(course), PDF, sent)).toMatchObject({ name });
    }
  }
});

test('a picture stays sharp and upright, and loses its location', async ({ school }) => {
  const { teacher, course } = await school.outing();
  const file = await sendFile(teacher, pathOf(course), await cameraJpeg(8, 2400, 1600), 'map.jpg');
  const picture = (await readMedia(school, file.url)).bytes;
  const { width, exif } = await sharp(picture).metadata();
  expect([width, exif, await cornersOf(picture)]).toEqual([2400, undefined, UPRIGHT]);
});

test('no file is ever served as a page', async ({ school }) => {
  const { teacher, course } = await school.outing();
  const page = Buffer.from('<!doctype html><script>alert(1)</script>');
  for (const bytes of [page, SVG]) {
    expect(await sendFile(teacher, pathOf(course), bytes, 'notes.pdf')).toMatchObject({
      status: 415,
    });
  }
  const { url } = await sendFile(teacher, pathOf(course), Buffer.concat([PDF, page]), 'notes.html');
  const { headers } = await teacher.fetch(url);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('content-security-policy')).toContain('sandbox');
});

test('20 MB is accepted, and one byte more is not', async ({ school }) => {
  const { teacher, course, params } = await school.outing();
  const send = size => sendFile(teacher, pathOf(course), Buffer.concat([PDF], size));
  expect(await send(FILE_LIMITS.bytes + 1)).toMatchObject({ status: 413 });
  expect(await send(FILE_LIMITS.bytes)).toMatchObject({ status: 200 });
  expect((await teacher.call(filesApi.list, { params })).items).toHaveLength(1);
});

test('a file sent twice with one id is added once', async ({ school }) => {
  const { teacher, course, params } = await school.outing();
  const id = randomUUID();
  const send = () => sendFile(teacher, `${pathOf(course)}?id=${id}`, PDF);
  expect([...(await Promise.all([send(), send()])), await send()]).toMatchObject([
    { id },
    { id },
    { id },
  ]);
  expect((await teacher.call(filesApi.list, { params })).items).toHaveLength(1);
  expect(await foldersKept(school)).toHaveLength(1);
});
