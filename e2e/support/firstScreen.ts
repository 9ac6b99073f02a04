import type { Browser, Request } from '@playwright/test';

import { storageOf } from './chromium';
import type { LaunchedSchool } from '../../server/tests/support/launch';
import type { Person } from '../../server/tests/support/people';

export const FIRST_SCREEN_LIMIT = 600_000;

/** What the app fetches once it is idle. Refusing it shows that the first screen needs none. */
const PREFETCHED = ['*/laterScreens-*', '*.wav'];

/**
 * Opens Sign-in, or a person's Home, with an empty cache. Gives the bytes of all replies, with
 * their headers, and the paths that were asked for.
 */
export const weighFirstScreen = async (
  browser: Browser,
  school: LaunchedSchool,
  person: Person | null,
  { withPrefetch = false } = {}
): Promise<{ bytes: number; paths: string[] }> => {
  const context = await browser.newContext({
    storageState: person ? storageOf(school.url, person) : undefined,
    // Chromium takes Brotli from this machine, but over plain HTTP from no other.
    extraHTTPHeaders: { 'accept-encoding': 'gzip, deflate' },
  });
  try {
    const page = await context.newPage();
    const requests: Request[] = [];
    page.on('requestfinished', request => requests.push(request));
    const session = await context.newCDPSession(page);
    await session.send('Network.enable');
    await session.send('Network.setBlockedURLs', { urls: withPrefetch ? [] : PREFETCHED });
    const lastSound = withPrefetch ? page.waitForResponse(/chime/) : undefined;
    await page.goto(`${school.url}/app/`, { waitUntil: 'networkidle' });
    await page
      .getByRole('button', { name: person ? /River walk/ : 'Sign in' })
      .first()
      .waitFor();
    await (await lastSound)?.finished();
    await page.evaluate('document.fonts.ready');
    // Playwright reports no request for a tab's icon unless its address differs.
    const icon = page.waitForEvent('requestfinished', request => request.url().includes('favicon'));
    await page.evaluate(`fetch('favicon.ico?').then(reply => reply.blob())`);
    await icon;

    const sizes = await Promise.all(requests.map(request => request.sizes()));
    return {
      bytes: sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0),
      paths: requests.map(request => new URL(request.url()).pathname),
    };
  } finally {
    await context.close();
  }
};
