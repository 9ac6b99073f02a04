import { PALETTES } from '@/theme/tokens';

import { WORKING_EDGE, type WorkingPhoto } from './photo';

/** The manipulator's web build resizes in JavaScript, which freezes the page on a large photo. */
export const makeWorkingCopy = async (uri: string, _mime: string): Promise<WorkingPhoto> => {
  const original = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, WORKING_EDGE / Math.max(original.width, original.height));
  const width = Math.max(1, Math.round(original.width * scale));
  const height = Math.max(1, Math.round(original.height * scale));

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas to draw on');
  context.fillStyle = PALETTES.light.white;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);
  original.close();

  const copy = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
  return { uri: URL.createObjectURL(copy), width, height, format: 'jpeg' };
};
