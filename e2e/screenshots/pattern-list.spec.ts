import { createDesignPattern, DESIGNS } from '@/domain/presets/designs';

import { seedPattern } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { interceptQueries } from '../support/device-failures';
import { expect, test } from '../support/fixtures';
import { FIVE_DESIGN_IDS, getPatternCard, seedDesigns } from '../support/patterns';
import { tapControl } from '../support/touch';

const LONG_NAME = 'Grandmother’s wedding collar with poppies, second try in smaller beads';

test('patterns: grid', { tag: '@main' }, async ({ page, signIn }) => {
  await seedDesigns(await signIn(), [...new Set([...FIVE_DESIGN_IDS, 'low-sun', ...DESIGNS.map(({ id }) => id)])]);
  await page.goto('/');
  await expect(getPatternCard(page, 'Desert cuff')).toBeVisible();
  await captureScreen(page, 'patterns');

  await tapControl(page, 'Search');
  await page.getByRole('searchbox').fill('earrings');
  await captureScreen(page, 'patterns-search');

  await page.getByRole('searchbox').fill('tiara');
  await captureScreen(page, 'patterns-no-match');
});

test('patterns: empty', { tag: '@main' }, async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/');
  await expect(page.getByTestId('piece-image').first()).toBeVisible();
  await captureScreen(page, 'patterns-empty');
});

test('patterns: loading', async ({ page, signIn }) => {
  await signIn();
  await page.route(/\/sync(\?|$)/, () => undefined);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Patterns' })).toBeVisible();
  await captureScreen(page, 'patterns-loading', { isLoading: true });
});

test('patterns: read error', async ({ page, signIn }) => {
  await signIn();
  await interceptQueries(page, 'ORDER BY updated_at DESC', 'fail');
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'patterns-error');
});

test('patterns: Free plan', { tag: '@main' }, async ({ page, signIn }) => {
  await seedDesigns(await signIn('free'), FIVE_DESIGN_IDS);
  await page.goto('/');
  await expect(getPatternCard(page, 'Desert cuff')).toBeVisible();
  await captureScreen(page, 'patterns-ad');

  await tapControl(page, 'New');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'upgrade-prompt');
});

test('patterns: offline actions', async ({ page, context, signIn }) => {
  const session = await signIn();
  await seedDesigns(session, ['desert-cuff', 'plum-fringe']);
  await seedPattern(session, { ...createDesignPattern('poppy-collar'), name: LONG_NAME });
  await page.goto('/');
  await expect(page.getByTestId('thumbnail-image')).toHaveCount(3);
  await tapControl(page, `Actions for ${LONG_NAME}`);
  await captureScreen(page, 'patterns-menu');

  await context.setOffline(true);
  await tapControl(page, 'Duplicate');
  await expect(getPatternCard(page, `${LONG_NAME} copy`)).toBeVisible();
  await tapControl(page, 'Actions for Plum fringe');
  await tapControl(page, 'Rename');
  await captureScreen(page, 'patterns-rename');

  await tapControl(page, 'Cancel');
  await tapControl(page, 'Actions for Plum fringe');
  await tapControl(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen(page, 'patterns-offline');
});
