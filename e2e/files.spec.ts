import { chooseFile } from './support/choose';
import { button, expect, field, screenshot, test } from './support/fixtures';
import { cardJpeg, SVG } from '../server/tests/support/pictures';
import { familyClass, pdfOf, TAINAN } from '../server/tests/support/posts';

test('a teacher adds a PDF and a picture, which a parent reads in the app', async ({
  school,
  phone,
}) => {
  const { teacher, parent, course } = await familyClass(school);
  const files = { path: `courses/${course.id}/files` };
  const [page, reader] = [await phone(teacher, files), await phone(parent, files)];
  const requested: string[] = [];
  reader.on('request', request => requested.push(request.url()));
  await expect(reader.getByText('No files yet')).toBeVisible();

  await chooseFile(page, 'Add a file', '學習單 100%.pdf', pdfOf(['Find three birds', 'Draw one']));
  await expect(button(reader, /學習單 100%\.pdf/)).toBeVisible();
  await chooseFile(page, 'Add a file', 'خريطة.jpg', await cardJpeg());
  await expect(button(reader, /خريطة\.jpg/)).toBeVisible();
  await chooseFile(page, 'Add a file', 'logo.svg', SVG);
  await expect(page.getByTestId('unsent')).toContainText('Only PDFs and pictures');
  await screenshot(page, 'files');

  const viewer = reader.frameLocator('iframe');
  await button(reader, /خريطة\.jpg/).click();
  await expect(viewer.getByRole('img')).toBeVisible();
  expect(requested.filter(url => url.endsWith('.mjs'))).toEqual([]);
  await button(reader, 'Back').click();
  await button(reader, /學習單/).click();
  await expect(viewer.getByText('Page 1 of 2')).toBeVisible();
  await expect(viewer.getByText('Find three birds')).toBeVisible();
  await screenshot(reader, 'pdf');
  const widthOfPage = async () => (await viewer.locator('.page').first().boundingBox())!.width;
  const fitted = await widthOfPage();
  await viewer.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(widthOfPage).toBeGreaterThan(fitted * 1.3);

  await button(page, /^Remove 學習單/).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await expect(reader.getByText('This file was removed')).toBeVisible();
});

test("a teacher adds the school's places, and a pupil's post is tagged with one", async ({
  school,
  phone,
}) => {
  const { teacher, pupil, course } = await familyClass(school);
  const page = await phone(teacher, { path: 'places' });
  const add = (rows: string) =>
    chooseFile(page, 'Add from a CSV file', 'places.csv', Buffer.from(`Name,Lat,Lng\n${rows}`));
  await add('Lotus pond,120.2,22.99');
  await expect(page.getByRole('alert')).toContainText('Row 2');
  await add(`Lotus pond,${TAINAN.lat + 0.002},${TAINAN.lng}`);
  await expect(page.getByText('Lotus pond')).toBeVisible();
  await screenshot(page, 'places');

  const at = { ...TAINAN, lat: TAINAN.lat + 0.002 };
  const capture = await phone(pupil, { path: `capture/${course.id}`, at });
  await expect(field(capture, 'Place (optional)')).toHaveValue('Lotus pond');
});
