import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { waitForPictures } from '../support/pieces';
import { getVisibleText, tapControl } from '../support/touch';

async function captureForm(page: Page, name: string) {
  await expect(getVisibleText(page, 'New pattern')).toBeVisible();
  await waitForPictures(page);
  await captureScreen(page, `new-pattern-${name}`);
}

test('new pattern: blank and from a design @main', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/new-pattern');
  await captureForm(page, 'blank');
  await tapControl(page, 'Earrings', 'radio');
  await tapControl(page, 'Design', 'radio');
  await captureForm(page, 'design');
});

test('new pattern: pickers', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/new-pattern');
  for (const [control, name] of [
    ['Stitch: Loom', 'stitch'],
    ['Bead shape: Cylinder', 'bead-shape'],
    ['Bead size: 11/0', 'bead-size'],
  ]) {
    await tapControl(page, control);
    await captureForm(page, name);
    await tapControl(page, 'Close');
  }
  await tapControl(page, 'Hex', 'radio');
  await captureForm(page, 'grid');
});

test('new pattern: invalid input and the plan limit', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/new-pattern?design=sunflower');
  await tapControl(page, 'Over the head', 'radio');
  await captureForm(page, 'plan-limit');
  await page.getByRole('textbox', { name: 'Name' }).fill('A necklace with a very long name '.repeat(3));
  await page.getByRole('textbox', { name: 'Width' }).fill('900');
  await captureForm(page, 'invalid');
});
