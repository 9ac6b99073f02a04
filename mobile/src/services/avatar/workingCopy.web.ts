import { redraw } from '@/utils/redraw';

import type { Size } from './crop';
import { WORKING_EDGE, type WorkingPhoto } from './photo';

const workingSize = ({ width, height }: Size): Size => {
  const scale = Math.min(1, WORKING_EDGE / Math.max(width, height));
  const scaled = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
  return { width: scaled(width), height: scaled(height) };
};

export const makeWorkingCopy = async (uri: string, _mime: string): Promise<WorkingPhoto> => ({
  ...(await redraw(uri, workingSize, { type: 'image/jpeg', quality: 0.95 })),
  format: 'jpeg',
});
