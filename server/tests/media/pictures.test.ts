import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

import { HttpError } from '../../src/infra/errors';
import { makeAvatar, makePhoto } from '../../src/media/pictures';
import {
  cameraJpeg,
  card,
  CARD_HEIC,
  cardJpeg,
  cornersOf,
  SVG,
  UPRIGHT,
  vastPng,
} from '../support/pictures';

const dir = mkdtempSync(join(tmpdir(), 'pictures-'));
afterAll(() => rmSync(dir, { recursive: true }));

const fileOf = bytes => {
  const path = join(dir, randomUUID());
  writeFileSync(path, bytes);
  return path;
};

const expectBareJpeg = async (picture, width, height) => {
  const metadata = await sharp(picture).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width, height });
  for (const kind of ['exif', 'xmp', 'iptc', 'icc', 'orientation']) {
    expect(metadata[kind]).toBeUndefined();
  }
};

const expectAvatar = async (source, corners) => {
  const files = await makeAvatar(fileOf(source));
  for (const side of [512, 96]) {
    await expectBareJpeg(files[`${side}.jpg`], side, side);
    expect(await cornersOf(files[`${side}.jpg`])).toEqual(corners);
  }
};

describe('an avatar', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])('is upright and bare from orientation %i', async turn => {
    const source = await cameraJpeg(turn);
    expect((await sharp(source).metadata()).exif.includes('Pocket Camera')).toBe(true);
    await expectAvatar(source, UPRIGHT);
  });

  test.each([
    ['HEIC', () => CARD_HEIC],
    ['WebP', () => card().webp().toBuffer()],
    ['GIF', () => card().gif().toBuffer()],
    ['a CMYK JPEG', () => card().toColourspace('cmyk').jpeg().toBuffer()],
    ['a 16-bit PNG', () => card().toColourspace('rgb16').png().toBuffer()],
    ['48 megapixels', () => cardJpeg(8000, 6000)],
    ['four pixels', () => card(2, 2).png().toBuffer()],
  ])('is made from %s', async (_name, make) => expectAvatar(await make(), UPRIGHT));

  test('is white where a PNG was transparent', async () => {
    const source = await card().ensureAlpha(0).png().toBuffer();
    await expectAvatar(source, ['white', 'white', 'white', 'white']);
  });

  test('stays under 100 KB even for pure noise', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 120 } as const;
    const create = { width: 512, height: 512, channels: 3, background: 'grey', noise } as const;
    const files = await makeAvatar(fileOf(await sharp({ create }).png().toBuffer()));
    expect(files['512.jpg'].length).toBeLessThan(100_000);
  });

  test.each([
    ['an SVG', () => SVG, 415, /JPEG, PNG, HEIC or WebP/],
    ['a text file', () => Buffer.from('Dear parents'), 415, /not a photo/],
    ['half a JPEG', async () => (await cardJpeg()).subarray(0, 2000), 422, /damaged/],
    ['a cut HEIC', () => CARD_HEIC.subarray(0, -40), 422, /damaged/],
    ['over 100 megapixels', () => vastPng(10_001, 10_000), 413, /100 megapixels/],
    ['over 20 MB', async () => Buffer.concat([await cardJpeg()], 21 << 20), 413, /20 MB/],
  ])('is refused for %s', async (_name, make, status, message) => {
    await expect(makeAvatar(fileOf(await make()))).rejects.toMatchObject({
      status,
      message: expect.stringMatching(message),
    });
  });

  test('is made or clearly refused, whichever bytes are damaged', async () => {
    const sources = [await cameraJpeg(6, 60, 40), await card(60, 40).webp().toBuffer()];
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 8 });
    const property = fc.asyncProperty(fc.constantFrom(...sources), damage, async (whole, edits) => {
      const bytes = Buffer.from(whole);
      for (const [at, value] of edits) bytes[at % bytes.length] = value;
      const outcome = await makeAvatar(fileOf(bytes)).catch(error => error);
      if (outcome instanceof HttpError) expect(outcome.status).toBeLessThan(500);
      else await expectBareJpeg(outcome['512.jpg'], 512, 512);
    });
    await fc.assert(property, { seed: 5, numRuns: 40 });
  });
});

describe('a photo', () => {
  test('taken sideways is stored upright at 720p, and its size and thumbnail agree', async () => {
    const { photo, thumb, ...size } = await makePhoto(fileOf(await cameraJpeg(6, 1500, 2000)));
    expect(size).toEqual({ width: 720, height: 960 });
    await expectBareJpeg(photo, 720, 960);
    await expectBareJpeg(thumb, 480, 640);
    expect([await cornersOf(photo), await cornersOf(thumb)]).toEqual([UPRIGHT, UPRIGHT]);
  });

  test.each([
    ['a small one is not enlarged', [96, 64], [96, 64]],
    ['a panorama is held to four times 720', [9000, 900], [2880, 288]],
    ['a sliver keeps one pixel', [9000, 1], [2880, 1]],
  ])('%s', async (_name, from, [width, height]) => {
    expect(await makePhoto(fileOf(await cardJpeg(...from)))).toMatchObject({ width, height });
  });
});
