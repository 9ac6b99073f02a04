import type { Page } from '@playwright/test';

import { button } from './fixtures';

/** Presses a button that opens the file dialog, and chooses this file in it. */
export const chooseFile = async (
  page: Page,
  action: string,
  name: string,
  buffer: Buffer,
  mimeType = 'application/octet-stream'
): Promise<void> => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, action).click();
  await (await chooser).setFiles({ name, mimeType, buffer });
};
