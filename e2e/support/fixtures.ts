/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from this pattern. */
import { join } from 'node:path';

import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import type { Point } from '@outdoor/contract/geo';

import { storageOf } from './chromium';
import { settle } from './inspect';
import { openLink, type Link, type LinkSpeed } from './link';
import { launchSchool, type LaunchedSchool } from '../../server/tests/support/launch';

export type School = LaunchedSchool;
export type Person = Awaited<ReturnType<School['signUp']>>;

interface PhoneOptions extends BrowserContextOptions {
  /** The address under /app/ to open. */
  path?: string;
  /** Where the phone is. With no position, location is denied. */
  at?: Point;
  /** Reaches the server through this link. */
  link?: Link;
}

interface Fixtures {
  /** A real server of the test's own. */
  school: School;
  /** Opens the app in a browser of its own, signed in as the person, or signed out with null. */
  phone: (person: Person | null, options?: PhoneOptions) => Promise<Page>;
  /** Opens a slow link to the server, which the test can drop. */
  weakLink: (speed?: LinkSpeed) => Promise<Link>;
  /** Moves the clocks of the server and of every phone forward. Time then runs on. */
  advance: (ms: number) => Promise<void>;
}

/** Playwright's clock leaves the time on a position alone, which would make every fix look old. */
const stampPositionsWithPageClock = (): void => {
  if (!isSecureContext) return;
  const { prototype } = GeolocationPosition;
  const realStamp = Object.getOwnPropertyDescriptor(prototype, 'timestamp')?.get;
  const stamps = new WeakMap<object, number>();
  Object.defineProperty(prototype, 'timestamp', {
    get() {
      const aheadMs = Date.now() - new File([], '').lastModified;
      if (!stamps.has(this)) stamps.set(this, realStamp?.call(this) + aheadMs);
      return stamps.get(this);
    },
  });
};

export const moveTo = (page: Page, { lat, lng }: Point, accuracy = 8): Promise<void> =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });

export const test = base.extend<Fixtures & { clock: { aheadMs: number; pages: Page[] } }>({
  school: async ({}, provide) => {
    const school = await launchSchool();
    await provide(school);
    await school.close();
  },

  clock: ({}, provide) => provide({ aheadMs: 0, pages: [] }),

  phone: async ({ browser, school, clock }, provide) => {
    const errors: string[] = [];
    await provide(async (person, { path = '', at, link, ...options } = {}) => {
      const { url } = link ?? school;
      const context = await browser.newContext({
        baseURL: `${url}/app/`,
        storageState: person ? storageOf(url, person) : undefined,
        permissions: ['camera', 'microphone', 'notifications', ...(at ? ['geolocation'] : [])],
        ...options,
      });
      await context.clock.install({ time: Date.now() + clock.aheadMs });
      await context.addInitScript(stampPositionsWithPageClock);
      const page = await context.newPage();
      clock.pages.push(page);
      page.on('pageerror', error => errors.push(error.stack || `${error.name}: ${error.message}`));
      // The app's error boundaries keep a crashed screen from becoming a page error.
      page.on(
        'console',
        line =>
          /^A screen failed|Content Security Policy/.test(line.text()) && errors.push(line.text())
      );
      if (at) await moveTo(page, at);
      await page.goto(path || '.');
      return page;
    });
    await Promise.all(clock.pages.map(page => page.context().close()));
    expect(errors, 'errors on the pages').toEqual([]);
  },

  weakLink: async ({ school }, provide) => {
    const links: Link[] = [];
    await provide(async speed => {
      const link = await openLink(school.url, speed);
      links.push(link);
      return link;
    });
    await Promise.all(links.map(link => link.close()));
  },

  advance: ({ school, clock }, provide) =>
    provide(async ms => {
      clock.aheadMs += ms;
      await school.advanceClock(ms);
      const open = clock.pages.filter(page => !page.isClosed());
      await Promise.all(open.map(page => page.clock.fastForward(ms)));
    }),
});

export { expect };

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Saves the page in light and dark, when SCREENSHOT_DIR names a folder. */
export const screenshot = async (page: Page, name: string): Promise<void> => {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await settle(page, 400);
    await page.screenshot({ path: join(folder, `${name}-${colorScheme}.png`) });
  }
};

/** Answers the question on show. */
export const agree = (page: Page, action: string) =>
  page.getByRole('alertdialog').getByRole('button', { name: action }).click();

export const signIn = async (page: Page, login: string, password: string) => {
  await field(page, 'E-mail or username').fill(login);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
};

/** Holds the help button until the page says `text`. */
export const holdHelp = async (page: Page, text: string) => {
  await page.getByTestId('help-button').hover();
  await page.mouse.down();
  await expect(page.getByText(text)).toBeVisible();
  await page.mouse.up();
};
