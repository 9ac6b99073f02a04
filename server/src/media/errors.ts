import { MEDIA_LIMITS, MEGABYTE } from '@outdoor/contract/media';

import { HttpError } from '../infra/errors';

export const tooLarge = (maxBytes: number): HttpError =>
  new HttpError(413, 'too_large', `This file is larger than ${maxBytes / MEGABYTE} MB.`, 'file');

export const tooManyPixels = (): HttpError => {
  const message = `This picture has more than ${MEDIA_LIMITS.picturePixels / 1e6} megapixels.`;
  return new HttpError(413, 'too_large', message, 'file');
};

export const unsupportedType = (message: string): HttpError =>
  new HttpError(415, 'unsupported_type', message, 'file');

export const damagedPicture = (): HttpError =>
  new HttpError(422, 'damaged_file', 'This picture is damaged and cannot be read.', 'file');

export const storageFull = (): HttpError =>
  new HttpError(
    507,
    'storage_full',
    "The school's server has no room for uploads just now. Help and tracking still work."
  );

/** The room was there when we looked, so something else has just filled the disk. */
export const explainFullDisk = (error: unknown): unknown =>
  ['ENOSPC', 'EDQUOT'].includes((error as NodeJS.ErrnoException).code ?? '')
    ? storageFull()
    : error;
