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

export const storageUnavailable = (): HttpError =>
  new HttpError(
    503,
    'storage_unavailable',
    "The school's server cannot reach its photos and videos just now. Help and tracking still work."
  );

export const noSuchFile = (): HttpError =>
  new HttpError(404, 'not_found', 'There is no such file.');

export const isNoRoom = (error: unknown): boolean =>
  ['ENOSPC', 'EDQUOT'].includes((error as NodeJS.ErrnoException).code ?? '');
