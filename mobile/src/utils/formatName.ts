import { splitGraphemes } from 'unicode-segmenter/grapheme';

const firstCharacter = (word = ''): string => [...splitGraphemes(word)][0] ?? '';

/** The first characters of the first and last words, in any script. */
export const initialsOf = (name: string): string => {
  const [first, ...rest] = name
    .replace(/["“”()[\]]/g, '')
    .split(/\s+/)
    .filter(Boolean);
  return (firstCharacter(first) + firstCharacter(rest.at(-1))).toUpperCase();
};
