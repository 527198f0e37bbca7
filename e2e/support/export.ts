import { execFileSync } from 'node:child_process';

import { expect, type Page, test } from '@playwright/test';

import type { Pattern } from '@/domain/pattern/types';
import type { Session } from '@/stores/session';

import { seedPattern } from './accounts';
import { chooseFile, tapControl } from './touch';

export async function waitForExportPreview(page: Page) {
  await expect(page.getByRole('button', { name: 'Enlarge the preview' }).locator('img').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

export async function openExport(page: Page, session: Session, pattern: Pattern) {
  await page.goto(`/pattern/${await seedPattern(session, pattern)}/export`);
  await waitForExportPreview(page);
}

export async function fillBranding(page: Page) {
  await page.getByRole('textbox', { name: 'Signature' }).fill('Juniper Bead Studio');
  await page.getByRole('textbox', { name: 'Link' }).fill('https://example.com/juniper');
  await chooseFile(page, 'Add logo', 'assets/icon.png');
  await expect(page.getByRole('img', { name: 'Your logo' }).first()).toBeVisible();
}

export async function downloadExport(page: Page, format: 'PNG' | 'JSON') {
  await tapControl(page, format, 'radio');
  const download = page.waitForEvent('download', { timeout: 0 });
  await tapControl(page, `Download ${format}`);
  return download;
}

/** A headless browser has no print dialog, so this prints the document that the app handed to it. Returns the path. */
export async function exportPdf(page: Page) {
  const printButton = page.getByRole('button', { name: 'Print or save PDF' });
  await printButton.tap();
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  await expect(printButton).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  const path = test.info().outputPath('export.pdf');
  const printPage = await page.context().newPage();
  await printPage.setContent(String(html));
  await printPage.pdf({ path, preferCSSPageSize: true });
  await printPage.close();
  return path;
}

/** Returns the text of each page. Needs Poppler. */
export function readPdfPages(path: string) {
  return execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' }).split('\f').slice(0, -1);
}

export function listPdfImages(path: string) {
  const rows = execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' }).split('\n');
  return rows
    .map((row) => row.trim().split(/\s+/))
    .filter(([, , type]) => type === 'image')
    .map(([pageNumber, , , width, height]) => ({ pageNumber: Number(pageNumber), size: `${width}x${height}` }));
}
