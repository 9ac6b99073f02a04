import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

import { randomCode, type Draw } from '../infra/codes';

// Hashing shares Node's four worker threads with token checks and file reads. A class signing in
// must leave some free.
const inTurn = pLimit(2);

// An accent can be typed as one code point or two, depending on the keyboard.
export const hashPassword = (password: string): Promise<string> =>
  inTurn(() => hash(password.normalize()));

export const passwordMatches = (passwordHash: string, password: string): Promise<boolean> =>
  inTurn(() => verify(passwordHash, password.normalize()));

export interface IssuedPassword {
  password: string;
  passwordHash: string;
}

/** A password to hand to someone on paper. */
export const paperPassword = (draw?: Draw): string =>
  `${randomCode(4, draw)}-${randomCode(4, draw)}`.toLowerCase();

export const issuePassword = async (password = paperPassword()): Promise<IssuedPassword> => ({
  password,
  passwordHash: await hashPassword(password),
});
