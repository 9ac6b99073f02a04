import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import sharp from 'sharp';

import { postsApi } from '@outdoor/contract/feed';

import type { LaunchedSchool } from './launch';
import { press, report } from './moves';
import type { Person } from './people';
import { connectDatabase } from '../../src/infra/database/open';

const KINDS = ['help', 'fixes', 'posts'] as const;
type Kind = (typeof KINDS)[number];

/** How many phones send each kind, each without a pause. */
const SENDERS: Record<Kind, number> = { help: 3, fixes: 15, posts: 2 };
const LONGEST_ROUND_MS = 500;

interface Options {
  rounds: number;
  /** Brings down something else at the same moment as the server, and then brings it back. */
  alsoCrash?: (round: number) => Promise<void>;
}

/** Kills the server under load, again and again, and then looks for all that it had confirmed. */
export const crashRounds = async (school: LaunchedSchool, { rounds, alsoCrash }: Options) => {
  const senders = KINDS.flatMap(kind => Array<Kind>(SENDERS[kind]).fill(kind));
  const { teacher, pupils, params } = await school.outing({ pupils: senders.length });
  const confirmed: Record<Kind, string[]> = { help: [], fixes: [], posts: [] };
  let fixCount = 0;
  const green = sharp({ create: { width: 64, height: 48, channels: 3, background: 'green' } });
  const form = new FormData();
  form.append('file', new Blob([await green.jpeg().toBuffer()]), 'photo.jpg');

  /** Each gives what its record is known by. */
  const send: Record<Kind, (pupil: Person) => Promise<string>> = {
    help: async pupil => {
      const id = randomUUID();
      await press(pupil, params, { id });
      return id;
    },
    fixes: async pupil => {
      const lat = (25_000_000 + ++fixCount) / 1e6;
      await report(pupil, params, school.now(), [{ lat }]);
      return `${pupil.id} ${lat}`;
    },
    posts: async pupil => {
      const upload = await pupil.fetch('/media', { method: 'POST', body: form });
      const { url } = (await upload.json()) as { url: string };
      const body = { id: randomUUID(), type: 'photo', mediaUrl: url } as const;
      return (await pupil.call(postsApi.create, { params, body })).id;
    },
  };

  for (let round = 0; round < rounds; round++) {
    let isKilled = false;
    const waiting = new Set(KINDS);
    const load = Promise.all(
      senders.map(async (kind, index) => {
        while (!isKilled) {
          try {
            confirmed[kind].push(await send[kind](pupils[index]!));
            waiting.delete(kind);
          } catch (error) {
            if (!isKilled) throw error;
          }
        }
      })
    );
    while (waiting.size > 0) await Promise.race([load, sleep(10)]);
    // Steps of the golden ratio spread the kills evenly, and the same way in every run.
    await Promise.race([load, sleep(((round * 0.618) % 1) * LONGEST_ROUND_MS)]);
    isKilled = true;
    await Promise.all([school.stop(), alsoCrash?.(round), load]);
    await school.start();
  }

  const db = await connectDatabase(school.databaseUrl ?? path.join(school.dataDir, 'school.db'));
  const presses = await db.selectFrom('helpSteps').select('id').execute();
  const fixes = await db.selectFrom('fixes').select(['userId', 'lat']).execute();
  await db.destroy();
  const kept: Record<Kind, Set<string>> = {
    help: new Set(presses.map(({ id }) => id)),
    fixes: new Set(fixes.map(({ userId, lat }) => `${userId} ${lat}`)),
    posts: new Set(),
  };
  for (const id of confirmed.posts) {
    const post = await teacher.call(postsApi.get, { params: { id } }).catch(() => undefined);
    const photo = post && (await fetch(school.url + post.mediaUrl));
    if (photo?.ok && (await photo.arrayBuffer()).byteLength > 0) kept.posts.add(id);
  }

  return KINDS.map(kind => ({
    kind,
    confirmed: confirmed[kind].length,
    lost: confirmed[kind].filter(key => !kept[kind].has(key)).length,
  }));
};
