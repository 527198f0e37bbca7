import type { Page } from '@playwright/test';

import { PIECE_TYPE_LABELS } from '@/domain/pattern/labels';
import { PIECE_TYPES } from '@/domain/pattern/types';
import { createDesignPattern, listDesigns } from '@/domain/presets/designs';

import { fetchPatterns, getChart, skipEditorHint } from './support/editor';
import { expect, test } from './support/fixtures';
import { getPatternCards } from './support/patterns';
import { waitForPreview } from './support/pieces';
import { tapControl } from './support/touch';

async function openNewPattern(page: Page) {
  await skipEditorHint(page);
  await page.goto('/');
  await tapControl(page, 'New');
}

test('acceptance 2: the bracelet preset creates an 8 × 60 grid, listed on Patterns', async ({ page, signIn }) => {
  await signIn('free');
  await openNewPattern(page);
  await tapControl(page, 'Bracelet', 'radio');
  await page.getByRole('textbox', { name: 'Width' }).fill('8');
  await page.getByRole('textbox', { name: 'Height' }).fill('60');
  await tapControl(page, 'Create pattern');
  await expect(getChart(page)).toHaveAccessibleName('Chart, 8 × 60 beads');
  await tapControl(page, 'Back');
  await expect(getPatternCards(page)).toHaveCount(1);
});

for (const pieceType of PIECE_TYPES) {
  test(`${pieceType}: four taps create a design, which Preview shows and the server stores`, async ({
    page,
    signIn,
  }) => {
    const { name, width, height, cells } = createDesignPattern(listDesigns(pieceType)[0].id);
    const session = await signIn('free');
    await openNewPattern(page);
    await tapControl(page, PIECE_TYPE_LABELS[pieceType], 'radio');
    await tapControl(page, 'Design', 'radio');
    await tapControl(page, 'Create pattern');
    await expect(getChart(page)).toHaveAccessibleName(`Chart, ${width} × ${height} beads`);
    await tapControl(page, 'Preview');
    await waitForPreview(page);
    await tapControl(page, 'Zoom in');
    await waitForPreview(page);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await expect.poll(() => fetchPatterns(session)).toMatchObject([{ name, pieceType, cells }]);
  });
}
