import { readFileSync } from 'node:fs';

import { createDesignPattern } from '@/domain/presets/designs';

import {
  downloadExport,
  exportPdf,
  fillBranding,
  listPdfImages,
  openExport,
  readPdfPages,
  waitForExportPreview,
} from './support/export';
import { expect, test } from './support/fixtures';
import { getPatternCards } from './support/patterns';
import { chooseFile } from './support/touch';

const STORED_LOGO_SIZE = '640x640';
const earrings = createDesignPattern('plum-fringe');

test('acceptance 12: a Pro user’s logo and signature appear on every page of the PDF', async ({ page, signIn }) => {
  await openExport(page, await signIn('pro'), earrings);
  await page.getByRole('button', { name: 'PDF branding' }).tap();
  await fillBranding(page);
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await waitForExportPreview(page);

  const path = await exportPdf(page);

  expect(readPdfPages(path)).toEqual(Array(3).fill(expect.stringContaining('Juniper Bead Studio')));
  const logos = listPdfImages(path).filter((image) => image.size === STORED_LOGO_SIZE);
  expect(logos.map((logo) => logo.pageNumber)).toEqual([1, 2, 3]);
});

test('acceptance 12: a Free user does not see the branding options', async ({ page, signIn }) => {
  await openExport(page, await signIn('free'), earrings);
  await expect(page.getByText(/branding|signature|logo/i)).toHaveCount(0);
});

test('a name with markup and another script prints as typed, offline', async ({ page, context, signIn }) => {
  const name = 'Річка <b>&"1"</b>';
  await openExport(page, await signIn('free'), { ...earrings, name });
  await context.setOffline(true);
  expect(readPdfPages(await exportPdf(page))).toEqual([expect.stringContaining(name)]);
});

test('a PNG downloads in the size that the screen states', async ({ page, signIn }) => {
  await openExport(page, await signIn('free'), earrings);
  const bytes = readFileSync(await (await downloadExport(page, 'PNG')).path());
  // The width and the height open the PNG's first chunk.
  await expect(page.getByText(`${bytes.readUInt32BE(16)} × ${bytes.readUInt32BE(20)} pixels`)).toBeVisible();
});

test('a downloaded backup imports as a second pattern that the server accepts', async ({ page, signIn }) => {
  await openExport(page, await signIn(), createDesignPattern('jade-diamond'));
  const download = await downloadExport(page, 'JSON');
  await page.goto('/account');
  await chooseFile(page, 'Import a pattern', await download.path());
  await expect(page.getByText('“Jade diamond” is now in your patterns.')).toBeVisible();
  await page.goto('/');
  await expect(getPatternCards(page).and(page.getByRole('button', { name: /synced$/ }))).toHaveCount(2);
});
