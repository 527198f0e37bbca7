import type { Page } from '@playwright/test';

import { setColor } from '@/domain/color/pattern-color-edits';
import { createPattern } from '@/domain/pattern/create-pattern';
import type { Pattern } from '@/domain/pattern/types';
import { createDesignPattern } from '@/domain/presets/designs';
import type { Session } from '@/stores/session';

import { seedPattern } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { tapControl } from '../support/touch';

async function openCounts(page: Page, session: Session, pattern: Pattern) {
  await page.goto(`/pattern/${await seedPattern(session, pattern)}/counts`);
  await expect(page.getByRole('heading', { name: 'Bead counts' })).toBeVisible();
}

test('counts: bracelet @main', async ({ page, signIn }) => {
  await openCounts(page, await signIn(), createDesignPattern('desert-cuff'));
  await captureScreen(page, 'counts');
});

test('counts: unfinished earrings with long names', async ({ page, signIn }) => {
  const design = createDesignPattern('plum-fringe');
  const name = 'Silver-lined transparent dark plum with a rainbow finish';
  const pattern = setColor(design, { ...design.colors[0], name, productCode: 'Box 12' });
  await openCounts(page, await signIn(), { ...pattern, cells: pattern.cells.slice().fill(0, 0, 60) });
  await tapControl(page, 'A pair', 'radio');
  await captureScreen(page, 'counts-pair');
  await tapControl(page, 'Fill');
  await captureScreen(page, 'counts-fill');
});

test('counts: pendant', async ({ page, signIn }) => {
  await openCounts(page, await signIn(), createDesignPattern('jade-diamond'));
  await captureScreen(page, 'counts-pendant');
});

test('counts: blank pattern', async ({ page, signIn }) => {
  await openCounts(page, await signIn(), createPattern({ width: 8, height: 60 }));
  await captureScreen(page, 'counts-empty');
});
