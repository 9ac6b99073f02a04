import { randomInt } from 'node:crypto';

// No 0, O, 1, I or L, which look alike on a whiteboard.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Gives a whole number from 0 up to, but without, `below`. */
export type Draw = (below: number) => number;

export const randomCode = (length: number, draw: Draw = randomInt): string =>
  Array.from({ length }, () => ALPHABET.charAt(draw(ALPHABET.length))).join('');

/** A code that `findOwner` finds nobody holding. */
export const unusedCode = async (
  length: number,
  findOwner: (code: string) => Promise<unknown>
): Promise<string> => {
  const code = randomCode(length);
  return (await findOwner(code)) ? unusedCode(length, findOwner) : code;
};
