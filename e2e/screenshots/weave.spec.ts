import type { Page } from '@playwright/test';

import { createPattern } from '@/domain/pattern/create-pattern';
import type { Pattern } from '@/domain/pattern/types';
import { createDesignPattern } from '@/domain/presets/designs';
import { parseRows } from '@/domain/testing/pattern-rows';
import { markEarlierRowsDone } from '@/domain/weave/progress';
import { formatStepLabel } from '@/domain/weave/step-labels';
import { buildWeaveSteps } from '@/domain/weave/weave-steps';
import type { Session } from '@/stores/session';

import { seedPattern, seedRecord } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { tapControl } from '../support/touch';

/** With `stepLabel`, it opens at the second run of that step, with the steps before it done. */
async function openWeaving(page: Page, session: Session, pattern: Pattern, stepLabel?: string) {
  const patternId = await seedPattern(session, pattern);
  if (stepLabel) {
    const currentRow = buildWeaveSteps(pattern).map(formatStepLabel).indexOf(stepLabel);
    await seedRecord(
      session,
      'weaveProgress',
      markEarlierRowsDone({ currentRow, doneRows: [], runIndex: 1 }),
      patternId,
    );
  }
  await page.goto(`/pattern/${patternId}/weave`);
  await expect(page.getByRole('heading', { name: pattern.name })).toBeVisible();
}

test('weave: a loom row, with and without the voice @main', async ({ page, signIn }) => {
  // Headless Chromium has no voices.
  await page.addInitScript(() => (speechSynthesis.speak = () => undefined));
  await openWeaving(page, await signIn(), createDesignPattern('north-star'), 'Row 50');
  await captureScreen(page, 'weave');
  await tapControl(page, 'Read aloud', 'switch');
  await captureScreen(page, 'weave-voice');
});

test('weave: sheets', async ({ page, signIn }) => {
  await openWeaving(page, await signIn(), createDesignPattern('desert-cuff'));
  await tapControl(page, 'Row done');
  await tapControl(page, 'Previous row');
  await captureScreen(page, 'weave-done-row');
  await tapControl(page, 'Weaving options');
  await captureScreen(page, 'weave-options');
  await tapControl(page, 'Jump to a row');
  await captureScreen(page, 'weave-jump');
});

for (const [name, designId, label] of [
  ['peyote', 'amulet-bag', 'Row 24'],
  ['netting', 'poppy-collar', 'Row 3'],
  ['brick', 'plum-fringe', 'Row 3'],
  ['fringe', 'plum-fringe', 'Fringe 4'],
  ['strap', 'river-gerdan', 'Strap 2, row 57'],
]) {
  test(`weave: ${name}`, async ({ page, signIn }) => {
    await openWeaving(page, await signIn(), createDesignPattern(designId), label);
    await captureScreen(page, `weave-${name}`);
  });
}

test('weave: the pendant strand and the finish @main', async ({ page, signIn }) => {
  const pattern = createDesignPattern('jade-diamond');
  const accentBead = { colorIndex: pattern.colors[1].index, size: '8/0' };
  const pendantBeads = pattern.pendantBeads.map((bead) => (bead.position === 5 ? { ...bead, ...accentBead } : bead));
  await openWeaving(page, await signIn(), { ...pattern, pendantBeads }, 'Pendant strand');
  await captureScreen(page, 'weave-pendant-strand');
  await tapControl(page, 'Strand done');
  await expect(page.getByTestId('piece-image')).toBeVisible();
  await captureScreen(page, 'weave-finished');
});

test('weave: long names and a gap', async ({ page, signIn }) => {
  const pattern = parseRows(['AA...BBC', 'ABCABCAB'], {
    name: 'Grandmother’s midsummer wedding collar, third attempt',
  });
  const colors = pattern.colors.map((color) => ({ ...color, name: `Silver-lined frosted rainbow ${color.name} AB` }));
  await openWeaving(page, await signIn(), { ...pattern, colors });
  await captureScreen(page, 'weave-long-text');
});

test('weave: empty pattern', async ({ page, signIn }) => {
  await openWeaving(page, await signIn(), createPattern({ width: 8, height: 60 }));
  await captureScreen(page, 'weave-empty');
});
