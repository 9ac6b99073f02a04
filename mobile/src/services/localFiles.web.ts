import { newId } from '@/utils/newId';

import { dropScratchFile } from './scratchFiles';

const STORE = 'unsent';

const objectUrls = new Map<string, string>();

const openDatabase = (): Promise<IDBDatabase> =>
  new Promise((resolve, reject) => {
    const request = indexedDB.open('files');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** Resolves when the transaction has committed, which is when a full disk shows. */
const inStore = async <Result>(
  mode: IDBTransactionMode,
  act: (store: IDBObjectStore) => IDBRequest<Result>
): Promise<Result> => {
  const database = await openDatabase();
  return new Promise<Result>((resolve, reject) => {
    const transaction = database.transaction(STORE, mode);
    const request = act(transaction.objectStore(STORE));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
};

export const keepFile = async (uri: string, extension: string): Promise<string> => {
  const name = `${newId()}.${extension}`;
  const original = await (await fetch(uri)).blob();
  // A picked file is only a reference, which breaks when the user moves or edits it.
  const copy = await new Response(original.stream(), {
    headers: { 'Content-Type': original.type },
  }).blob();
  await inStore('readwrite', store => store.put(copy, name));
  dropScratchFile(uri);
  return name;
};

export const localFileUri = async (name: string): Promise<string | null> => {
  const blob = await inStore<Blob | undefined>('readonly', store => store.get(name));
  if (!blob) return null;
  const url = objectUrls.get(name) ?? URL.createObjectURL(blob);
  objectUrls.set(name, url);
  return url;
};

export const deleteLocalFile = async (name: string): Promise<void> => {
  await inStore('readwrite', store => store.delete(name));
  const url = objectUrls.get(name);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(name);
};
