export interface FileToSend {
  uri: string;
  name: string;
  mime: string;
}

/** React Native reads the file itself, so its bytes never pass through JavaScript. */
export const appendFile = async (
  form: FormData,
  field: string,
  { uri, name, mime }: FileToSend
): Promise<void> => form.append(field, { uri, name, type: mime } as unknown as Blob);
