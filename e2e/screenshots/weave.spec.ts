import type { Page } from '@playwright/test';

import { createPattern } from '@/domain/pattern/create-pattern';
import type { Pattern } from '@/domain/pattern/types';
import { createDesignPattern } from '@/domain/presets/designs';
import { parseRows } from '@/domain/testing/pattern-rows';
import type { Session } from '@/stores/session';

import { seedPattern } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { tapControl } from '../support/touch';

async function openWeaving(page: Page, session: Session, pattern: Pattern) {
  await page.goto(`/pattern/${await seedPattern(session, pattern)}/weave`);
  await expect(page.getByRole('heading', { name: pattern.name })).toBeVisible();
}

/** Jumps to the step named `label`, and marks the steps before it done. */
async function advanceToStep(page: Page, label: string) {
  await tapControl(page, /Jump to a row$/);
  await page.getByRole('textbox', { name: 'Row number' }).fill(/\d+$/.exec(label)?.[0] ?? '1');
  await tapControl(page, label, 'radio');
  await tapControl(page, 'Weaving options');
  await tapControl(page, 'Mark all earlier rows done');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
}

function tapRun(page: Page, runIndex: number) {
  return page.getByRole('radio', { name: /×/ }).nth(runIndex).tap();
}

test('weave: a loom row, with and without the voice @main', async ({ page, signIn }) => {
  // Headless Chromium has no voices.
  await page.addInitScript(() => (speechSynthesis.speak = () => undefined));
  await openWeaving(page, await signIn(), createDesignPattern('rambling-rose'));
  await advanceToStep(page, 'Row 50');
  await tapRun(page, 1);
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
    await openWeaving(page, await signIn(), createDesignPattern(designId));
    await advanceToStep(page, label);
    await tapRun(page, 1);
    await captureScreen(page, `weave-${name}`);
  });
}

test('weave: the pendant strand and the finish @main', async ({ page, signIn }) => {
  const pattern = createDesignPattern('jade-diamond');
  const accentBead = { colorIndex: pattern.colors[1].index, size: '8/0' };
  const pendantBeads = pattern.pendantBeads.map((bead) => (bead.position === 5 ? { ...bead, ...accentBead } : bead));
  await openWeaving(page, await signIn(), { ...pattern, pendantBeads });
  await advanceToStep(page, 'Pendant strand');
  await tapRun(page, 1);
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
