import { fileURLToPath, pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { cacheFile, File } from './expo-file-system';
import { ffmpeg, probeVideo } from '../../../server/tests/support/videos';

// ffmpeg stands in for the phone's codecs. Units, defaults and forms of paths are the package's.

const pathOf = (uri: string) => (uri.startsWith('file:') ? fileURLToPath(uri) : uri);
const newPath = (extension: string, folder: string) => {
  const file = new File(cacheFile(new Uint8Array(), extension, folder));
  file.delete();
  return file.path;
};

export const getVideoMetaData = jest.fn(async (uri: string) => {
  const { streams, format } = await probeVideo(pathOf(uri));
  const picture = streams.find(stream => stream.codec_type === 'video');
  if (!picture) throw new Error('No video track');
  return { width: picture.width, height: picture.height, duration: Number(format.duration) };
});

export const createVideoThumbnail = jest.fn(async (uri: string) => {
  const path = newPath('jpeg', 'thumbnails');
  await ffmpeg('-y', '-i', pathOf(uri), '-frames:v', '1', '-map', '0:v', path);
  return { path };
});

export const Video = {
  compress: jest.fn(
    async (uri: string, { maxSize = 640 } = {}, onProgress?: (n: number) => void) => {
      const path = newPath('mp4', Platform.OS === 'ios' ? '../tmp' : '.');
      const scale = `scale=${maxSize}:${maxSize}:force_original_aspect_ratio=decrease:force_divisible_by=2`;
      onProgress?.(0.5);
      await ffmpeg('-y', '-i', pathOf(uri), '-vf', scale, '-preset', 'ultrafast', path);
      return pathToFileURL(path).href;
    }
  ),
};
