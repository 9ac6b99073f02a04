import type { FileToSend } from './formFile';

/** The name is percent-encoded, as React Native sends it. */
export const appendFile = async (
  form: FormData,
  field: string,
  { uri, name }: FileToSend
): Promise<void> => form.append(field, await (await fetch(uri)).blob(), encodeURIComponent(name));
