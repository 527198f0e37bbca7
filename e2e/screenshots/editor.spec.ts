import { buildColors } from '@/domain/color/color-list';
import { createPattern } from '@/domain/pattern/create-pattern';

import { seedPattern } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { getChart, openEditor } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { tapControl } from '../support/touch';

const RING_COLOR_INDEXES = [4, 3, 3, 3, 2, 5, 6, 1, 1, 2, 3, 4, 1, 1];

/** A peyote bracelet with its first diamond drawn. */
function createStartedBracelet(name = 'Night market') {
  const colors = buildColors([
    ['Midnight', '#1F2F52'],
    ['Ivory', '#F0E6D0'],
    ['Coral', '#E2583B'],
    ['Marigold', '#DDA32F'],
    ['Teal', '#1F7A78'],
    ['Sea glass', '#9CCFBC'],
  ]);
  const cells = Uint16Array.from({ length: 15 * 98 }, (_, index) => {
    const [row, column] = [Math.floor(index / 15), index % 15];
    const ring = Math.abs(row + (column % 2) / 2 - 7.5) + Math.abs(column - 7) / 2;
    return row > 7 && ring > 8 ? 0 : (RING_COLOR_INDEXES[Math.floor(ring)] ?? 0);
  });
  return createPattern({ name, pieceType: 'bracelet', stitch: 'peyote', width: 15, height: 98, colors, cells });
}

test('editor: drawing and repeating @main', async ({ page, signIn }) => {
  await openEditor(page, await signIn(), createStartedBracelet());
  await tapControl(page, 'Symmetry', 'checkbox');
  await tapControl(page, 'Left and right', 'radio');
  await captureScreen(page, 'editor');
  await tapControl(page, 'Select', 'radio');
  await tapControl(page, 'Select all');
  await tapControl(page, 'Repeat');
  await captureScreen(page, 'editor-repeat');
});

test('editor: selection', async ({ page, signIn }) => {
  const chart = await openEditor(page, await signIn(), createStartedBracelet());
  await tapControl(page, 'Select', 'radio');
  await captureScreen(page, 'editor-select-tool');
  await chart.touchCells([3, 2], [11, 12]);
  await captureScreen(page, 'editor-selection');
  await tapControl(page, 'Copy');
  await tapControl(page, 'Paste');
  await chart.touchCells([7, 7], [12, 11]);
  await captureScreen(page, 'editor-paste');
});

test('editor: the whole chart above the fill options', async ({ page, signIn }) => {
  await openEditor(page, await signIn(), createStartedBracelet());
  await tapControl(page, 'Fill', 'radio');
  await tapControl(page, 'Fit to screen');
  await captureScreen(page, 'editor-fill');
});

test('editor: menus', async ({ page, signIn }) => {
  await openEditor(page, await signIn(), createStartedBracelet());
  await tapControl(page, 'Symmetry', 'checkbox');
  await captureScreen(page, 'editor-symmetry-menu');
  await tapControl(page, 'Off', 'radio');
  await tapControl(page, 'Rectangle', 'radio');
  await tapControl(page, /pattern menu/);
  await tapControl(page, 'Show symbols', 'switch');
  await captureScreen(page, 'editor-menu');
  await tapControl(page, 'Gestures and shortcuts');
  await captureScreen(page, 'editor-shortcuts');
  await tapControl(page, 'Close');
  await captureScreen(page, 'editor-symbols');
});

test('editor: first use of a large pattern with a long name', async ({ page, signIn }) => {
  const pattern = createPattern({
    name: 'A tapestry for the long wall in the hallway, second version',
    width: 500,
    height: 500,
  });
  await page.goto(`/pattern/${await seedPattern(await signIn(), pattern)}`);
  await expect(getChart(page)).toBeVisible();
  await captureScreen(page, 'editor-first-use');
});

test('editor: missing pattern', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/pattern/unknown');
  await expect(page.getByText('Pattern not found')).toBeVisible();
  await captureScreen(page, 'editor-missing');
});
