import { createHash } from 'node:crypto';

import type { Person } from '../support/people';

/** What the version that made a stored school answered about it, at the time `now`. */
export interface Answers {
  now: number;
  readers: {
    login: string;
    refreshToken: string;
    replies: Record<string, unknown>;
    fileHashes: Record<string, string>;
  }[];
}

/** Signatures are left out: how a link is signed may change, and what it leads to may not. */
export const readReply = async (person: Person, path: string) =>
  JSON.parse((await (await person.fetch(path)).text()).replace(/\?viewer=[^"]*/g, ''));

export const readFileHash = async (person: Person, path: string) => {
  const reply = await person.fetch(path);
  if (!reply.ok) throw new Error(`${path} answered ${reply.status}`);
  return createHash('sha256')
    .update(Buffer.from(await reply.arrayBuffer()))
    .digest('hex');
};
