import { createDesignPattern } from '@/domain/presets/designs';

import { captureScreen } from '../support/capture-screen';
import { openEditor } from '../support/editor';
import { test } from '../support/fixtures';
import { tapControl } from '../support/touch';

const PATTERN = createDesignPattern('desert-cuff');
const COLOR_NAME = PATTERN.colors[2].name;

test.beforeEach(async ({ page, signIn }) => {
  await openEditor(page, await signIn(), PATTERN);
});

test('colors: form @main', async ({ page }) => {
  await tapControl(page, new RegExp(`^${COLOR_NAME}`), 'radio');
  await captureScreen(page, 'colors-selected');
  await tapControl(page, new RegExp(`^${COLOR_NAME}`), 'radio');
  await captureScreen(page, 'colors-picker');
  await tapControl(page, 'Bead shades', 'radio');
  await tapControl(page, 'Melon', 'radio');
  await captureScreen(page, 'colors-shades');
});

test('colors: symbols and invalid input', async ({ page }) => {
  await tapControl(page, 'New color');
  await tapControl(page, 'Symbol', 'radio');
  await tapControl(page, /^Symbol B/, 'radio');
  await page.getByRole('textbox', { name: 'Hex' }).fill('#12');
  await tapControl(page, 'Add color');
  await captureScreen(page, 'colors-symbols');
  await tapControl(page, 'Close');
  await captureScreen(page, 'colors-discard');
});

test('colors: list @main', async ({ page }) => {
  await tapControl(page, 'Pattern colors');
  await captureScreen(page, 'colors-list');
});

test('colors: removal', async ({ page }) => {
  await tapControl(page, 'Pattern colors');
  await tapControl(page, `Actions for ${COLOR_NAME}`);
  await tapControl(page, 'Remove');
  await captureScreen(page, 'colors-remove');
  await tapControl(page, 'Use another color');
  await captureScreen(page, 'colors-replace');
});

test('colors: from a palette', async ({ page }) => {
  await tapControl(page, 'Pattern colors');
  await tapControl(page, 'From a palette');
  await captureScreen(page, 'colors-palettes');
  await tapControl(page, 'Desert');
  await captureScreen(page, 'colors-import');
});
