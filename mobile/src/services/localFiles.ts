import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '@/utils/newId';

import { isScratchFile } from './scratchFiles';

// Pickers write to the cache, which the system may empty. The path of the documents folder
// changes when iOS updates the app, so callers store only a name.
const folder = (): Directory => new Directory(Paths.document, 'unsent');

/** Takes a temporary file to where it survives restarts and updates, and returns its name there. */
export const keepFile = async (uri: string, extension: string): Promise<string> => {
  const name = `${newId()}.${extension}`;
  folder().create({ idempotent: true });
  const [source, kept] = [new File(uri), new File(folder(), name)];
  await (isScratchFile(uri) ? source.move(kept) : source.copy(kept));
  return name;
};

/** Null when the file is gone. */
export const localFileUri = async (name: string): Promise<string | null> => {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
};

export const deleteLocalFile = async (name: string): Promise<void> => {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
};
