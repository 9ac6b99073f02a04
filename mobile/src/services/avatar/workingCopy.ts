import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { WORKING_EDGE, type WorkingPhoto } from './photo';

/** Rejects when this device cannot read the picture. */
export const makeWorkingCopy = async (uri: string, mime: string): Promise<WorkingPhoto> => {
  // The manipulator alone would decode every pixel: 190 MB for a 48-megapixel photo.
  const reduced = await Image.loadAsync(uri, { maxWidth: WORKING_EDGE, maxHeight: WORKING_EDGE });
  const context = ImageManipulator.manipulate(reduced);
  const upright = await context.renderAsync();
  try {
    const format = /jpe?g|hei[cf]/.test(mime) ? SaveFormat.JPEG : SaveFormat.PNG;
    return { ...(await upright.saveAsync({ format, compress: 0.95 })), format };
  } finally {
    [upright, context, reduced].forEach(held => held.release());
  }
};
