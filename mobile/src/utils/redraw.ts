import type { Size } from '@/services/avatar/crop';
import { PALETTES } from '@/theme/tokens';

/**
 * An upright copy at a new size, for browsers. The manipulator's web build resizes in JavaScript,
 * which freezes the page and the help button on a large photo.
 */
export const redraw = async (
  uri: string,
  sizeFor: (original: Size) => Size,
  encoding: { type: 'image/jpeg' | 'image/png'; quality: number }
): Promise<Size & { uri: string }> => {
  const original = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = sizeFor(original);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas to draw on');
  // In a JPEG, what is transparent would turn black.
  context.fillStyle = PALETTES.light.white;
  if (encoding.type === 'image/jpeg') context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);
  original.close();
  return { uri: URL.createObjectURL(await canvas.convertToBlob(encoding)), width, height };
};
