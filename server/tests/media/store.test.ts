import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { helpApi } from '@outdoor/contract/help';
import { DAY, HOUR, MINUTE } from '@outdoor/contract/time';

import { Uploads } from '../../src/media/upload';
import { cameraJpeg, CARD_HEIC, cardJpeg, SVG } from '../support/pictures';
import { openSchool } from '../support/school';
import { foldersKept, openUpload, readMedia, sendFiles } from '../support/uploads';

let school;
let pupil;
beforeEach(async () => {
  school = await openSchool();
  pupil = await school.signUp('pupil');
});
afterEach(() => school.close());

const post = (file, query = '') => sendFiles(school, pupil, `POST /media${query}`, { file });
const stored = async () => (await post(await cardJpeg())).body;
const statusOf = async (url, options?) => (await readMedia(school, url, options)).status;

describe('an upload', () => {
  test('is judged by its content, and comes back as a JPEG with a thumbnail', async () => {
    const { status, body } = await post(CARD_HEIC);
    expect([status, body]).toMatchObject([200, { type: 'photo', width: 96, height: 64 }]);
    for (const url of [body.url, body.thumbUrl]) {
      const { headers, bytes } = await readMedia(school, url);
      expect(headers).toMatchObject({
        'content-type': 'image/jpeg',
        'x-content-type-options': 'nosniff',
        'content-security-policy': expect.stringContaining('sandbox'),
      });
      expect((await sharp(bytes).metadata()).format).toBe('jpeg');
    }
  });

  test.each([
    ['an SVG', { file: SVG }, 415],
    ['a web page', { file: Buffer.from('<html><script>1</script>') }, 415],
    ['an empty file', { file: Buffer.alloc(0) }, 400],
    ['a file in another field', { photo: CARD_HEIC }, 400],
    ['no file', {}, 400],
  ])('of %s is refused, and leaves nothing', async (_name, files, expected) => {
    const { status, body } = await sendFiles(school, pupil, 'POST /media', files);
    expect([status, body]).toMatchObject([expected, { field: 'file' }]);
    expect(await foldersKept(school)).toEqual([]);
  });

  test.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=edge', 'no parts'],
    [
      'multipart/form-data; boundary=edge',
      '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nno end',
    ],
  ])('sent as %s with %j gets a 400', async (type, body) => {
    const headers = { authorization: `Bearer ${pupil.session.accessToken}`, 'content-type': type };
    const reply = await fetch(`${school.url}/media`, { method: 'POST', headers, body });
    expect(reply.status).toBe(400);
    expect(await foldersKept(school)).toEqual([]);
  });

  test.each(['POST /media', 'PUT /me/avatar'])('cut halfway to %s leaves nothing', async route => {
    const { upload } = openUpload(school, pupil, route);
    upload.write((await cameraJpeg()).subarray(0, 2000));
    await expect.poll(() => foldersKept(school)).toHaveLength(1);
    upload.destroy();
    await expect.poll(() => foldersKept(school)).toEqual([]);
    expect(await school.db.selectFrom('media').selectAll().execute()).toEqual([]);
  });

  test('cut before the server has begun to read it is let go of', async () => {
    const receive = vi.spyOn(Uploads.prototype, 'receive');
    const { upload } = openUpload(school, pupil, 'POST /media');
    vi.spyOn(school.core.storage, 'hasRoomFor').mockImplementationOnce(async () => {
      const [request] = receive.mock.lastCall;
      upload.destroy();
      await new Promise(resolve => request.raw.once('close', resolve));
      return true;
    });
    await expect.poll(() => receive.mock.settledResults[0]?.type).toBe('rejected');
    receive.mockRestore();
    expect(await foldersKept(school)).toEqual([]);
  });

  test('that is too large is refused before it has ended', async () => {
    expect(
      await sendFiles(school, pupil, 'PUT /me/avatar', { file: Buffer.alloc(30 << 20) })
    ).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('20 MB') },
    });
    const { upload, status } = openUpload(school, pupil, 'PUT /me/avatar');
    upload.write(Buffer.alloc(21 << 20));
    expect(await status).toBe(413);
    upload.destroy();
    expect(await foldersKept(school)).toEqual([]);
  });

  test('repeated under one id, even at the same moment, is stored once', async () => {
    const [file, query] = [await cardJpeg(), `?id=${randomUUID()}`];
    const replies = [
      ...(await Promise.all([post(file, query), post(file, query)])),
      await post(file, query),
    ];
    expect(replies.map(({ body }) => body.id)).toEqual(
      Array(3).fill((await foldersKept(school)).join())
    );
  });

  test('that a crash left half stored is cleared away', async () => {
    mkdirSync(join(school.dataDir, 'uploads', 'upload-cut'), { recursive: true });
    const id = randomUUID();
    const keepUntil = school.clock.now() + HOUR;
    await school.db.insertInto('mediaFolders').values({ id, keepUntil }).execute();
    await school.core.storage.put(`${id}/photo.jpg`, CARD_HEIC);

    await school.restart();
    await school.advanceClock(6 * MINUTE);
    expect(await foldersKept(school)).toEqual([id]);
    await school.advanceClock(HOUR);
    expect(await foldersKept(school)).toEqual([]);
  });

  test('is refused clearly when the disk is nearly full, and help still gets through', async () => {
    vi.spyOn(school.core.storage, 'hasRoomFor').mockResolvedValue(false);
    expect(await post(await cardJpeg())).toMatchObject({
      status: 507,
      body: { code: 'storage_full' },
    });
    expect(await foldersKept(school)).toEqual([]);

    const { pupil: lost, params } = await school.outing();
    const request = await lost.call(helpApi.raise, { params, body: { id: randomUUID() } });
    expect(request.status).toBe('open');
  });

  test('is refused to someone who holds too many unused ones, which then expire', async () => {
    await stored();
    await school.db
      .updateTable('media')
      .set({ sizeBytes: 2 ** 31 })
      .execute();
    expect(await post(await cardJpeg())).toMatchObject({ status: 429 });
    await school.advanceClock(DAY + HOUR);
    expect(await foldersKept(school)).toEqual([]);
  });
});

describe('a stored file', () => {
  test('that nothing uses yet is for its owner alone', async () => {
    const { url } = await stored();
    const other = await school.signUp('teacher');
    expect(await statusOf(url, { person: pupil })).toBe(200);
    expect(await statusOf(url, { person: other })).toBe(403);
    expect(await statusOf(url.split('?')[0])).toBe(401);
    expect(await statusOf(url.replace(pupil.id, other.id))).toBe(401);
    expect(await statusOf(url.replace('photo.jpg', 'other.jpg'))).toBe(404);
    expect(await statusOf(url.replace('photo.jpg', '..%2F..%2Fa.jpg'))).toBe(400);
  });

  test("is not opened by another file's signature", async () => {
    const [one, other] = [await stored(), await stored()];
    expect(await statusOf(one.url.replace(one.id, other.id))).toBe(401);
  });

  test('stops answering its URL at sign-out', async () => {
    const { url } = await stored();
    await pupil.call(accountsApi.signOut, { body: { refreshToken: pupil.session.refreshToken } });
    expect(await statusOf(url)).toBe(401);
  });

  test('is served in ranges, and revalidated', async () => {
    const { url } = await stored();
    const { bytes, headers } = await readMedia(school, url);
    const read = more => readMedia(school, url, { headers: more });
    const size = bytes.length;
    for (const [range, start, end] of [
      ['0-1', 0, 1],
      ['100-', 100, size - 1],
      ['-10', size - 10, size - 1],
      ['5-99999999', 5, size - 1],
    ]) {
      expect(await read({ range: `bytes=${range}` })).toMatchObject({
        status: 206,
        headers: { 'content-range': `bytes ${start}-${end}/${size}` },
        bytes: bytes.subarray(start, end + 1),
      });
    }
    expect(headers['cache-control']).toBe('private, no-cache');
    expect((await read({ range: `bytes=${size}-` })).status).toBe(416);
    expect((await read({ range: 'bytes=9-2' })).status).toBe(200);
    expect((await read({ range: 'bytes=0-1', 'if-range': '"other"' })).status).toBe(200);
    expect((await read({ 'if-none-match': headers.etag })).status).toBe(304);
  });
});
