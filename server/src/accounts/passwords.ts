import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Hashing shares Node's four worker threads with token checks and file reads. A class signing in
// must leave some free.
const inTurn = pLimit(2);

// An accent can be typed as one code point or two, depending on the keyboard.
export const hashPassword = (password: string): Promise<string> =>
  inTurn(() => hash(password.normalize()));

export const passwordMatches = (passwordHash: string, password: string): Promise<boolean> =>
  inTurn(() => verify(passwordHash, password.normalize()));
