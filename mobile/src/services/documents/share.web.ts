import { Clipboard } from 'react-native';

export const shareText = async (text: string): Promise<'offered' | 'copied'> => {
  if (typeof navigator.share !== 'function') {
    // Unlike `navigator.clipboard`, this also works on a school network's plain http.
    Clipboard.setString(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
};
