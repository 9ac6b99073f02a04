import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, SHORT_EDGE, sizeAt720p, type ShrunkFile } from './shrinking';

/** Re-encoding also turns the picture upright, makes HEIC a JPEG, and leaves its EXIF behind. */
export const shrinkPhoto = async (uri: string, mime: string): Promise<ShrunkFile> => {
  // As a JPEG, the transparent ground of a drawing would turn black.
  const format = mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's own size can be missing, or from before the picture was turned.
    let image = await context.renderAsync();
    if (Math.min(image.width, image.height) > SHORT_EDGE) {
      context.resize(sizeAt720p(image));
      image.release();
      image = await context.renderAsync();
    }
    const saved = await image.saveAsync({ format, compress: JPEG_QUALITY });
    image.release();
    return { uri: saved.uri, mime: `image/${format}` };
  } finally {
    context.release();
  }
};
