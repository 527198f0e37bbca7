import type { Page } from '@playwright/test';

import { PHOTO_PALETTE } from '@/domain/color/built-in-palettes';
import { buildColors } from '@/domain/color/color-list';
import { createPattern } from '@/domain/pattern/create-pattern';
import { createRainbowColors } from '@/domain/testing/colors';

import { seedPattern, seedRecord } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { interceptQueries } from '../support/device-failures';
import { pushRecord } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { tapControl } from '../support/touch';

const PALETTE = {
  name: 'Night market',
  colors: buildColors([
    ['Midnight', '#1F2F52'],
    ['Ivory', '#F3E9D2'],
    ['Coral', '#E4583A'],
    ['Marigold', '#DDA32F'],
    ['Teal', '#1F7F7C'],
    ['Sea glass', '#9CCFBD'],
  ]),
};
const FULL_PALETTE = {
  name: 'Every bead in the cabinet by the window, sorted by hue',
  colors: createRainbowColors(255),
};
const LIST_QUERY = 'ORDER BY updated_at DESC';
const RECORD_QUERY = 'cells FROM records WHERE user_id = ? AND entity = ? AND entity_id = ?';

async function editCoral(page: Page) {
  await page.goto('/palettes');
  await tapControl(page, /^Night market/);
  await tapControl(page, /^Coral/);
  await page.getByRole('textbox', { name: 'Hex' }).fill('#B5121B');
  await tapControl(page, 'Save color');
}

test('palettes: first visit', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/palettes');
  await expect(page.getByRole('button', { name: 'Start your first palette' })).toBeVisible();
  await captureScreen(page, 'palettes-empty');
  await tapControl(page, 'New');
  await captureScreen(page, 'palettes-new');
  await tapControl(page, 'Create');
  await expect(page.getByRole('heading', { name: 'No colors yet' })).toBeVisible();
  await captureScreen(page, 'palette-empty');
});

test('palettes: list @main', async ({ page, signIn }) => {
  await seedRecord(await signIn(), 'palette', PALETTE);
  await page.goto('/palettes');
  await expect(page.getByRole('button', { name: /^Night market/ })).toBeVisible();
  await captureScreen(page, 'palettes');
  await tapControl(page, /^Night market/);
  await expect(page.getByRole('button', { name: /^Coral/ })).toBeVisible();
  await captureScreen(page, 'palette');
});

test('palettes: offline at the plan limit', async ({ page, context, signIn }) => {
  const session = await signIn('free');
  for (const palette of [PALETTE, FULL_PALETTE, { name: 'Ideas', colors: [] }])
    await seedRecord(session, 'palette', palette);
  await page.goto('/palettes');
  await tapControl(page, 'Actions for Night market');
  await captureScreen(page, 'palettes-menu');
  await context.setOffline(true);
  await tapControl(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Harbor');
  await tapControl(page, 'Save');
  await expect(page.getByRole('button', { name: 'Harbor, 6 colors, pending' })).toBeVisible();
  await captureScreen(page, 'palettes-offline');
  await tapControl(page, 'New');
  await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
  await captureScreen(page, 'palettes-limit');
});

test('palettes: full palette with unsaved changes', async ({ page, signIn }) => {
  await seedRecord(await signIn(), 'palette', FULL_PALETTE);
  await page.goto('/palettes');
  await tapControl(page, /^Every bead/);
  await tapControl(page, 'Actions for Color 2');
  await captureScreen(page, 'palette-color-menu');
  await tapControl(page, 'Remove');
  await captureScreen(page, 'palette-full');
  await tapControl(page, 'Back');
  await captureScreen(page, 'palette-unsaved');
});

test('palettes: built in', async ({ page, signIn }) => {
  await signIn();
  await page.goto(`/palette/${PHOTO_PALETTE.id}`);
  await expect(page.getByRole('button', { name: 'Copy to edit' })).toBeVisible();
  await captureScreen(page, 'palette-built-in');
});

test('palettes: updating the patterns made from one', async ({ page, signIn }) => {
  const session = await signIn();
  const paletteId = await seedRecord(session, 'palette', PALETTE);
  await seedPattern(
    session,
    createPattern({ name: 'Lantern cuff', width: 8, height: 60, colors: PALETTE.colors, paletteId }),
  );
  await editCoral(page);
  await tapControl(page, 'Save');
  await expect(page.getByRole('button', { name: 'Update 1 pattern' })).toBeVisible();
  await captureScreen(page, 'palette-update-patterns');
});

test('palettes: conflict', async ({ page, signIn }) => {
  const session = await signIn();
  const paletteId = await seedRecord(session, 'palette', PALETTE);
  await editCoral(page);
  await pushRecord(session, 'palette', paletteId, { ...PALETTE, name: 'Harbor' });
  await tapControl(page, 'Save');
  await expect(page.getByRole('button', { name: 'Compare' })).toBeVisible();
  await captureScreen(page, 'palette-conflict');
  await tapControl(page, 'Back');
  await expect(page.getByRole('button', { name: /, conflict$/ })).toBeVisible();
  await captureScreen(page, 'palettes-conflict');
});

test('palettes: the list is loading', async ({ page, signIn }) => {
  await signIn();
  await interceptQueries(page, LIST_QUERY, 'stall');
  await page.goto('/palettes');
  await expect(page.getByRole('heading', { name: 'Palettes' })).toBeVisible();
  await captureScreen(page, 'palettes-loading', { isLoading: true });
});

test('palettes: one is loading', async ({ page, signIn }) => {
  await signIn();
  await interceptQueries(page, RECORD_QUERY, 'stall');
  await page.goto('/palette/unknown');
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureScreen(page, 'palette-loading', { isLoading: true });
});

test('palettes: read error in the list', async ({ page, signIn }) => {
  await signIn();
  await interceptQueries(page, LIST_QUERY, 'fail');
  await page.goto('/palettes');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'palettes-error');
});

test('palettes: read error in one', async ({ page, signIn }) => {
  await signIn();
  await interceptQueries(page, RECORD_QUERY, 'fail');
  await page.goto('/palette/unknown');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'palette-error');
});
