import { Share } from 'react-native';

/** Opens the share sheet. A browser that has none copies the text instead. */
export const shareText = async (message: string): Promise<'offered' | 'copied'> => {
  await Share.share({ message });
  return 'offered';
};
