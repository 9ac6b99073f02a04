import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { Session } from '@outdoor/contract/accounts';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** With none in CHROMIUM_PATH or on PATH, Playwright uses its own. */
export const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ||
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(file => existsSync(file));

/** What a browser holds once the person has signed in. */
export const storageOf = (
  origin: string,
  { session: { user, ...tokens } }: { session: Session }
) => ({
  cookies: [],
  origins: [
    {
      origin,
      localStorage: [
        { name: 'account', value: JSON.stringify({ user, serverUrl: origin }) },
        { name: 'tokens', value: JSON.stringify({ ...tokens, userId: user.id }) },
      ],
    },
  ],
});
