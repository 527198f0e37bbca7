import { createDesignPattern } from '@/domain/presets/designs';

import { captureScreen } from '../support/capture-screen';
import { openEditor } from '../support/editor';
import { test } from '../support/fixtures';
import { getClearCenter, openShapePanel, waitForStillChart } from '../support/shape';
import { dragFinger, tapControl } from '../support/touch';

async function captureChart(page, name) {
  await waitForStillChart(page);
  await captureScreen(page, name);
}

test('shape: sections @main', async ({ page, signIn }) => {
  await openEditor(page, await signIn(), createDesignPattern('plum-fringe'));
  await openShapePanel(page);
  await captureChart(page, 'shape');
  await tapControl(page, 'Rows 1–9');
  await page.getByRole('textbox', { name: 'Bottom width' }).fill('9');
  await captureChart(page, 'shape-section');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Fringe');
  await tapControl(page, 'Inverted V', 'radio');
  await captureChart(page, 'shape-fringe');
});

test('shape: resize @main', async ({ page, signIn }) => {
  await openEditor(page, await signIn(), createDesignPattern('amulet-bag'));
  await openShapePanel(page);
  await tapControl(page, 'Resize');
  await tapControl(page, 'Left', 'radio');
  await page.getByRole('textbox', { name: 'Width' }).fill('51');
  await captureChart(page, 'shape-resize');
});

test('shape: custom outline and split', async ({ page, signIn }) => {
  await openEditor(page, await signIn(), createDesignPattern('desert-cuff'));
  await openShapePanel(page);
  await tapControl(page, 'Add a section');
  await tapControl(page, 'Custom', 'radio');
  await waitForStillChart(page);
  const { x, y } = await getClearCenter(page);
  await dragFinger(page, { x: x - 130, y: y - 60 }, { x: x + 30, y: y - 60 });
  await captureChart(page, 'shape-custom');
  await tapControl(page, 'Apply');
  await tapControl(page, /^Actions for rows 1–/);
  await captureScreen(page, 'shape-section-menu');
  await tapControl(page, 'Split in two');
  await captureChart(page, 'shape-split');
});

test('shape: rows, columns and stitch', async ({ page, signIn }) => {
  await openEditor(page, await signIn(), createDesignPattern('river-gerdan'));
  await openShapePanel(page);
  await captureChart(page, 'shape-necklace');
  await tapControl(page, 'Rows');
  await tapControl(page, 'Increase how many');
  await captureChart(page, 'shape-insert-rows');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Columns');
  await tapControl(page, 'Delete', 'radio');
  await page.getByRole('textbox', { name: 'At column' }).fill('4');
  await captureChart(page, 'shape-delete-columns');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Stitch');
  await tapControl(page, 'Offset', 'radio');
  await captureChart(page, 'shape-stitch');
});
