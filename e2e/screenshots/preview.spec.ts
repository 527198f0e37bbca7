import { createDesignPattern, findDesign } from '@/domain/presets/designs';
import { paintDesign } from '@/domain/presets/designs/paint-design';
import { PRESET_DEFAULTS } from '@/domain/presets/presets';

import { seedPattern } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { waitForPreview } from '../support/pieces';
import { tapControl } from '../support/touch';

test('preview: earrings @main', async ({ page, signIn }) => {
  const id = await seedPattern(await signIn(), createDesignPattern('plum-fringe'));
  await page.goto(`/pattern/${id}/preview`);
  await waitForPreview(page);
  await captureScreen(page, 'preview');
});

test('preview: a half-drawn bracelet with a long name, on white', async ({ page, signIn }) => {
  const design = createDesignPattern('wild-rose');
  const cells = design.cells.slice().fill(0, design.cells.length / 2);
  const id = await seedPattern(await signIn(), { ...design, cells, name: 'Wild roses for a summer wedding' });
  await page.goto(`/pattern/${id}/preview`);
  await waitForPreview(page);
  await captureScreen(page, 'preview-half-drawn');
  await tapControl(page, 'White', 'radio');
  await captureScreen(page, 'preview-white');
});

test('preview: the largest grid, whole and zoomed', async ({ page, signIn }) => {
  const pattern = paintDesign(findDesign('lemon-branch')!, { ...PRESET_DEFAULTS.freeform, width: 500, height: 500 });
  const id = await seedPattern(await signIn(), pattern);
  await page.goto(`/pattern/${id}/preview`);
  await waitForPreview(page);
  await captureScreen(page, 'preview-largest');
  for (let step = 0; step < 5; step += 1) await tapControl(page, 'Zoom in');
  await waitForPreview(page);
  await captureScreen(page, 'preview-zoomed');
});
