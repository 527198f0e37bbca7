import { createDesignPattern } from '@/domain/presets/designs';

import { createNoisePattern } from '../../benchmarks/noise-pattern';
import { captureScreen } from '../support/capture-screen';
import { fillBranding, openExport, waitForExportPreview } from '../support/export';
import { expect, test } from '../support/fixtures';
import { chooseFile } from '../support/touch';

test('export: formats @main', async ({ page, signIn }) => {
  await openExport(page, await signIn(), createDesignPattern('plum-fringe'));
  await captureScreen(page, 'export-pdf');
  await page.getByRole('button', { name: 'Next page' }).tap();
  await captureScreen(page, 'export-pdf-chart');
  await page.getByRole('button', { name: 'Enlarge the preview' }).tap();
  await expect(page.getByRole('img', { name: 'Enlarged preview' })).toBeVisible();
  await captureScreen(page, 'export-enlarged');
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('radio', { name: 'PNG' }).tap();
  await waitForExportPreview(page);
  await captureScreen(page, 'export-png');
  await page.getByRole('radio', { name: 'JSON' }).tap();
  await captureScreen(page, 'export-json');
});

test('export: Free plan', async ({ page, signIn }) => {
  await openExport(page, await signIn('free'), createDesignPattern('poppy-collar'));
  for (const name of ['Title and facts', 'Bead list', 'Chart']) await page.getByRole('switch', { name }).tap();
  await page.getByText('Turn on at least one part').evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await captureScreen(page, 'export-pdf-empty');
  await page.getByRole('radio', { name: 'PNG' }).tap();
  await page.getByRole('radio', { name: 'Finished piece' }).tap();
  await page.getByRole('link', { name: /^Ad for/ }).scrollIntoViewIfNeeded();
  await waitForExportPreview(page);
  await captureScreen(page, 'export-png-free');
});

test('export: long name in black and white', async ({ page, signIn }) => {
  const name = 'Гердан «Річка» 夏の夜のビーズ織り with a very long name that wraps onto more lines';
  await openExport(page, await signIn(), { ...createDesignPattern('river-gerdan'), name });
  await page.getByRole('radio', { name: 'Black & white' }).tap();
  await captureScreen(page, 'export-long-name');
});

test('export: progress', async ({ page, signIn }) => {
  await openExport(page, await signIn(), createNoisePattern({ name: 'Confetti', width: 300, height: 300 }));
  await page.getByRole('radio', { name: 'PNG' }).tap();
  await waitForExportPreview(page);
  await page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () => new Promise(() => undefined);
  });
  await page.getByRole('button', { name: 'Download PNG' }).tap();
  await expect(page.getByRole('progressbar', { name: 'Export' })).not.toHaveAttribute('aria-valuenow', '0');
  await captureScreen(page, 'export-progress');
});

test('export: failure', async ({ page, signIn }) => {
  await openExport(page, await signIn(), createDesignPattern('plum-fringe'));
  await page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () => Promise.reject(new Error('Out of memory'));
  });
  await page.getByRole('radio', { name: 'PNG' }).tap();
  await page.getByRole('button', { name: 'Download PNG' }).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'export-failed');
});

test('export: branding @main', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/pdf-branding');
  await expect(page.getByRole('textbox', { name: 'Signature' })).toBeVisible();
  await captureScreen(page, 'branding-empty');
  await fillBranding(page);
  await captureScreen(page, 'branding');
});

test('export: invalid branding', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/pdf-branding');
  await page.getByRole('textbox', { name: 'Link' }).fill('example.com');
  await chooseFile(page, 'Add logo', { name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('GIF89a') });
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'branding-invalid');
});

test('export: invalid backup', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/account');
  const buffer = Buffer.from('{"schemaVersion":1,"pattern":{"name":"Cuff","pieceType":"bracelet","stitch":"lace"}}');
  await chooseFile(page, 'Import a pattern', { name: 'cuff.json', mimeType: 'application/json', buffer });
  await expect(page.getByText(/^pattern\.stitch/)).toBeVisible();
  await captureScreen(page, 'import-invalid');
});
