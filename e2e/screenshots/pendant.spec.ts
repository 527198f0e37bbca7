import { createDesignPattern } from '@/domain/presets/designs';
import { createPresetPattern, PRESET_DEFAULTS } from '@/domain/presets/presets';

import { captureScreen } from '../support/capture-screen';
import { openEditor } from '../support/editor';
import { test } from '../support/fixtures';
import { waitForStillChart } from '../support/shape';
import { tapControl } from '../support/touch';

test('pendant: loop and bead settings @main', async ({ page, signIn }) => {
  await openEditor(page, await signIn(), createDesignPattern('jade-diamond'));
  await waitForStillChart(page);
  await captureScreen(page, 'pendant');
  await tapControl(page, /colors and sizes/, 'checkbox');
  await tapControl(page, /^Bead 6:/, 'radio');
  await tapControl(page, '8/0', 'radio');
  await waitForStillChart(page);
  await captureScreen(page, 'pendant-bead');
});

test('pendant: a blank dangle with the menu at the bottom', async ({ page, signIn }) => {
  await openEditor(page, await signIn(), createPresetPattern(PRESET_DEFAULTS.pendant));
  await tapControl(page, 'Move the menu to the bottom');
  await captureScreen(page, 'pendant-blank');
  await tapControl(page, /^End handle/);
  await captureScreen(page, 'pendant-handle-menu');
  await tapControl(page, 'Leave it loose');
  await tapControl(page, /^Start handle/);
  await tapControl(page, 'Attach to the bottom row');
  await tapControl(page, 'Add a bead at the end');
  await waitForStillChart(page);
  await captureScreen(page, 'pendant-dangle');
});
