import { stat } from 'node:fs/promises';

import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { AVATAR_SIZES, avatarFile, MEDIA_LIMITS } from '@outdoor/contract/media';

import { damagedPicture, tooLarge, tooManyPixels, unsupportedType } from './errors';
import { decodeHeic } from './heic';
import { HttpError } from '../infra/errors';

// No picture is read twice, so a cache would only hold memory and open files.
sharp.cache(false);

const PICTURE_TYPE = /^image\/(jpeg|a?png|webp|gif|avif|hei[cf](-sequence)?)$/;
const PHOTO_EDGE = 720;
const THUMB_EDGE = 480;
/** A panorama's long edge is held to this many short edges. */
const LONGEST_RATIO = 4;
const AVATAR_MAX_BYTES = 100_000;
const PAPER = '#ffffff';
const STAGE = '#1e293b';

interface Size {
  width: number;
  height: number;
}

export interface Photo extends Size {
  photo: Buffer;
  thumb: Buffer;
}

export const isPicture = (mime: string | null | undefined): boolean =>
  PICTURE_TYPE.test(mime ?? '');

/** Node has four threads for files, passwords and pictures alike. Pictures may take two. */
const onFreeThread = pLimit(2);

/** Refuses from the header alone where it can, and otherwise gives `work` the upright picture. */
const withPicture = async <Result>(
  path: string,
  work: (picture: Sharp, size: Size) => Promise<Result>
): Promise<Result> => {
  const { pictureBytes, picturePixels } = MEDIA_LIMITS;
  if ((await stat(path)).size > pictureBytes) throw tooLarge(pictureBytes);
  try {
    if (!isPicture((await fileTypeFromFile(path))?.mime)) {
      throw unsupportedType(
        'This is not a photo that we can use. Choose a JPEG, PNG, HEIC or WebP.'
      );
    }
    const header = await sharp(path, { limitInputPixels: false, failOn: 'error' }).metadata();
    if (header.width * header.height > picturePixels) throw tooManyPixels();

    return await onFreeThread(async () => {
      if (header.compression !== 'hevc') {
        // Some phones write JPEGs that decode whole but with a warning.
        return work(sharp(path, { failOn: 'error', autoOrient: true }), header.autoOrient);
      }
      const { data, width, height } = await decodeHeic(path);
      return work(sharp(data, { raw: { width, height, channels: 4 } }), { width, height });
    });
  } catch (error) {
    throw error instanceof HttpError ? error : damagedPicture();
  }
};

const fitted = ({ width, height }: Size, shortEdge: number): Size => {
  const scale = Math.min(
    1,
    shortEdge / Math.min(width, height),
    (shortEdge * LONGEST_RATIO) / Math.max(width, height)
  );
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
};

/** sharp writes no metadata unless asked to, and converts the colours to sRGB. */
const jpegOf = (picture: Sharp, { width, height }: Size, quality = 80): Promise<Buffer> =>
  picture.resize(width, height).flatten({ background: PAPER }).jpeg({ quality }).toBuffer();

export const makePhoto = (path: string, { shortEdge = PHOTO_EDGE } = {}): Promise<Photo> =>
  withPicture(path, async (picture, original) => {
    const size = fitted(original, shortEdge);
    const photo = await jpegOf(picture, size, 85);
    return { ...size, photo, thumb: await jpegOf(sharp(photo), fitted(size, THUMB_EDGE)) };
  });

export const makeThumb = (path: string): Promise<Buffer> =>
  withPicture(path, (picture, size) => jpegOf(picture, fitted(size, THUMB_EDGE)));

/** For a video that came with no poster: the server has no decoder to take a frame from it. */
export const plainThumb = (width: number, height: number): Promise<Buffer> =>
  sharp({ create: { ...fitted({ width, height }, THUMB_EDGE), channels: 3, background: STAGE } })
    .jpeg()
    .toBuffer();

/** Both squares, by file name, from the middle of the picture. */
export const makeAvatar = (path: string): Promise<Record<string, Buffer>> =>
  withPicture(path, async picture => {
    const { large, small } = AVATAR_SIZES;
    const square = (side: number): Size => ({ width: side, height: side });
    let jpeg = await jpegOf(picture, square(large));
    // Only something as busy as gravel or noise comes out larger.
    for (let quality = 60; jpeg.length >= AVATAR_MAX_BYTES && quality > 0; quality -= 20) {
      jpeg = await jpegOf(sharp(jpeg), square(large), quality);
    }
    return {
      [avatarFile(large)]: jpeg,
      [avatarFile(small)]: await jpegOf(sharp(jpeg), square(small), 85),
    };
  });
