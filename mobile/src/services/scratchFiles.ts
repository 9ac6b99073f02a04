import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { logger } from '@/utils/logger';

// Pickers, the camera and the compressor leave their results behind, and the system clears them
// only when the disk is full. They are pictures of children, so we delete them.

/** Where expo-camera, the two pickers, the manipulator and the compressor write in the cache. */
const CLIP_FOLDER = 'Camera';
const FOLDERS = [CLIP_FOLDER, 'ImagePicker', 'DocumentPicker', 'ImageManipulator', 'thumbnails'];

/** What lies among files that are not ours: compressed videos, recordings and exported lists. */
const LOOSE = /\.(mp4|mov|jpe?g|png|hei[cf]|pdf|csv)$/i;
const LOOSE_IN_CACHE = /\.(mp4|csv)$/i;

const erase = (find: () => (File | Directory)[]): void => {
  try {
    for (const entry of find()) if (entry.exists) entry.delete();
  } catch (error) {
    logger.warn('A temporary file was not deleted', error);
  }
};

const entriesOf = (folder: Directory): (File | Directory)[] => (folder.exists ? folder.list() : []);

const looseFilesUnder = (folder: Directory): File[] =>
  entriesOf(folder).flatMap(entry => {
    if (entry instanceof Directory) return looseFilesUnder(entry);
    return LOOSE.test(entry.name) ? [entry] : [];
  });

/** Android's picker can hand over the album's own address, and the compressor its input. */
export const isScratchFile = (uri: string): boolean =>
  uri.startsWith('file:') && !uri.startsWith(Paths.document.uri);

/** Deletes a library's temporary file. It never throws. */
export const dropScratchFile = (uri: string): void =>
  erase(() => (isScratchFile(uri) ? [new File(uri)] : []));

/** The camera never names a clip that failed or, on iOS, one that its closing cut off. */
export const dropCameraClips = (): void =>
  erase(() => entriesOf(new Directory(Paths.cache, CLIP_FOLDER)));

/** For what we were never told of, and what a crash left. No picker or compressor may be at work. */
export const sweepScratchFiles = (): void => {
  for (const name of FOLDERS) erase(() => entriesOf(new Directory(Paths.cache, name)));
  erase(() => entriesOf(Paths.cache).filter(({ name }) => LOOSE_IN_CACHE.test(name)));
  if (Platform.OS !== 'ios') return;
  // The system's camera and the compressor write here, outside the cache.
  erase(() => looseFilesUnder(new Directory(Paths.document.parentDirectory, 'tmp')));
};
