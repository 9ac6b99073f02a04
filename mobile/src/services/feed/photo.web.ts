import { redraw } from '@/utils/redraw';

import { JPEG_QUALITY, sizeAt720p, type ShrunkFile } from './shrinking';

export const shrinkPhoto = async (uri: string, mime: string): Promise<ShrunkFile> => {
  const type = mime === 'image/png' ? mime : 'image/jpeg';
  return { uri: (await redraw(uri, sizeAt720p, { type, quality: JPEG_QUALITY })).uri, mime: type };
};
