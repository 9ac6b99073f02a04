import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '@/utils/newId';

// Pickers write to the cache, which the system may empty. The path of the documents folder
// changes when iOS updates the app, so callers store only a name.
const folder = (): Directory => new Directory(Paths.document, 'unsent');

/** Keeps a copy that survives restarts and updates, and returns the name to find it by. */
export const keepFile = async (uri: string, extension: string): Promise<string> => {
  const name = `${newId()}.${extension}`;
  folder().create({ idempotent: true });
  await new File(uri).copy(new File(folder(), name));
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
