import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { layoutFaults, scaleText } from './inPage';

const VIEWS = {
  tablet: { width: 820, height: 1180, textScale: 1 },
  desktop: { width: 1366, height: 800, textScale: 1 },
  phone: { width: 360, height: 740, textScale: 1 },
  large: { width: 360, height: 740, textScale: 2 },
};

/** Screens beneath the present one stay in the page. */
const BEHIND = '[aria-hidden=true], [inert]';

/** Lets the app answer a change of size or colour. The test's clock does not touch animations. */
export const settle = (page: Page, ms: number): Promise<void> =>
  page.evaluate(async duration => {
    await document.fonts.ready;
    await document.body.animate([], duration).finished;
  }, ms);

/** A busy machine may still be redrawing, so a fault counts only if it is there on a second look. */
const lasting = async (page: Page, find: () => Promise<string[]>): Promise<string[]> => {
  if ((await find()).length === 0) return [];
  await settle(page, 1000);
  return find();
};

const accessFaults = (page: Page, options: axe.RunOptions): Promise<string[]> =>
  page.evaluate(async runOptions => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run(runOptions);
    // The initials in an avatar are a picture, and no label that someone would speak.
    const isAvatar = (rule: string, element?: HTMLElement): boolean =>
      rule === 'label-content-name-mismatch' && !!element?.querySelector('[data-testid=avatar]');
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes
          .filter(({ element }) => !isAvatar(id, element))
          .map(({ html }) => `${id}: ${html.slice(0, 200)}`)
      );
  }, options);

/**
 * Checks the present screen on a small phone, with doubled text, on a tablet and on a desktop, in
 * light and dark. A fault fails the test without stopping it. `except` selects what may be small
 * or cut off by design. Pictures are saved when SCREENSHOT_DIR names a folder.
 */
export const inspect = async (
  page: Page,
  name: string,
  { except }: { except?: string } = {}
): Promise<void> => {
  const folder = process.env.SCREENSHOT_DIR;
  const viewport = page.viewportSize()!;
  const faults = new Map<string, string[]>();
  const note = (view: string, found: string[]): void =>
    new Set(found).forEach(fault => faults.set(fault, [...(faults.get(fault) ?? []), view]));
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);

  for (const [view, { textScale, ...size }] of Object.entries(VIEWS)) {
    await page.setViewportSize(size);
    await settle(page, 100);
    const restoreText = await page.evaluateHandle(scaleText, textScale);
    note(
      view,
      await lasting(page, () =>
        page.evaluate(layoutFaults, [BEHIND, except].filter(Boolean).join())
      )
    );
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await settle(page, folder ? 200 : 30);
      // Dark differs from light in colours alone.
      const runOnly = colorScheme === 'dark' ? ['color-contrast'] : undefined;
      const options = {
        runOnly,
        resultTypes: ['violations' as const],
        iframes: false,
        elementRef: true,
      };
      note(`${view} ${colorScheme}`, await lasting(page, () => accessFaults(page, options)));
      if (folder)
        await page.screenshot({ path: join(folder, `${name}-${view}-${colorScheme}.png`) });
    }
    await restoreText.evaluate(restore => restore());
  }
  await page.setViewportSize(viewport);

  const lines = [...faults].map(([fault, views]) => `${fault} (${views.join(', ')})`);
  expect.soft(lines, `faults on ${name}`).toEqual([]);
};
