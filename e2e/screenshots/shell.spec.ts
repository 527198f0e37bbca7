import { test as testWithoutErrorCheck } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

test('shell: not found', async ({ page }) => {
  await page.goto('/no-such-page');
  await expect(page.getByRole('heading', { name: 'Nothing here' })).toBeVisible();
  await captureScreen(page, 'not-found');
});

test('shell: first paint', async ({ page }) => {
  await page.route('**/canvaskit*.wasm', () => undefined);
  await page.goto('/');
  await expect(page.getByRole('img', { name: 'Picot is loading' })).toBeVisible();
  await captureScreen(page, 'first-paint');
});

// Besides rejecting, CanvasKit's loader reports a failed download as an uncaught error.
testWithoutErrorCheck('shell: failed download', async ({ page }) => {
  await page.route('**/canvaskit*.wasm', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'failed-download');
});
