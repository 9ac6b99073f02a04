import { getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
  uri: string;
  name: string;
  mime: string;
  /** Some of Android's file providers do not tell. */
  sizeBytes: number | null;
}

/** Resolves to null when the user cancels. `types` are MIME types, such as `image/*`. */
export const pickDocument = async (types: string[]): Promise<PickedDocument | null> => {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  const file = assets?.[0];
  if (!file) return null;
  const { uri, name, mimeType, size } = file;
  return { uri, name, mime: mimeType || 'application/octet-stream', sizeBytes: size ?? null };
};
