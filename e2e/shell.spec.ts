import { button, expect, openTab, test } from './support/fixtures';

test('icons follow the system between light and dark', async ({ school, phone }) => {
  const { teacher, course } = await school.outing({ start: false });
  const page = await phone(teacher, { path: `courses/${course.id}/members` });
  const arrow = button(page, 'Back').locator('[dir]');
  await expect(arrow).toHaveCSS('color', 'rgb(30, 41, 59)');

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(arrow).toHaveCSS('color', 'rgb(241, 245, 249)');
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(arrow).toHaveCSS('color', 'rgb(30, 41, 59)');
});

test('a screen that was never opened still opens out of coverage', async ({ school, phone }) => {
  const { pupil } = await school.outing({ start: false });
  const page = await phone(pupil);
  await (await page.waitForResponse(/laterScreens/)).finished();

  await page.context().setOffline(true);
  await button(page, /River walk/).click();
  await openTab(page, 'Members');
  await expect(page.getByText('Could not load').last()).toBeVisible();
  await expect(page.getByText('Could not open this screen')).toHaveCount(0);
});
