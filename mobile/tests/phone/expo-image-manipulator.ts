import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { cacheFile } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

const release = () => undefined;

/** Works on real pixels, one step after another and upright first, as the native module does. */
const manipulate = source => {
  const input = source.pixels ?? fileURLToPath(source.uri ?? source);
  let pending = sharp(input).autoOrient().png().toBuffer();
  const step = apply => {
    pending = pending.then(pixels => apply(sharp(pixels)).png().toBuffer());
    return context;
  };
  const context = {
    crop: ({ originX, originY, width, height }) =>
      step(image => image.extract({ left: originX, top: originY, width, height })),
    resize: ({ width, height }) =>
      step(image => image.resize(width, height, width && height ? { fit: 'fill' } : {})),
    rotate: degrees => step(image => image.rotate(degrees)),
    renderAsync: async () => {
      const pixels = await pending;
      const { width, height } = await sharp(pixels).metadata();
      const saveAsync = async ({ format = 'jpeg' } = {}) => {
        const bytes = await sharp(pixels).toFormat(format).toBuffer();
        return { uri: cacheFile(bytes, format, 'ImageManipulator'), width, height };
      };
      return { pixels, width, height, saveAsync, release };
    },
    release,
  };
  return context;
};

export const ImageManipulator = { manipulate };
