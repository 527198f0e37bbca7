import { createPresetPattern, PRESET_DEFAULTS } from '@/domain/presets/presets';
import { formatRows } from '@/domain/testing/pattern-rows';

import { getChart, openEditor, pollSavedPattern } from './support/editor';
import { expect, test } from './support/fixtures';
import { waitForStillChart } from './support/shape';
import { dragFinger, getElementPoint, performTouch, tapControl } from './support/touch';
import { locatePendantBeads } from '../test/chart-points';

const PENDANT = createPresetPattern(PRESET_DEFAULTS.pendant);

async function openPendant(page, session) {
  await openEditor(page, session, PENDANT);
  await waitForStillChart(page);
  const box = await getChart(page).boundingBox();
  return (row, column) => {
    const { x, y } = locatePendantBeads(PENDANT, box).getCellPoint([row, column]);
    return { x: box.x + x, y: box.y + y };
  };
}

function getHandle(page, name) {
  return page.getByRole('button', { name: `${name} handle` });
}

test('a 56 pt handle drags onto an edge bead', async ({ page, signIn }) => {
  const session = await signIn();
  const getCellPoint = await openPendant(page, session);
  const handle = getHandle(page, 'Start');
  expect(Math.round((await handle.boundingBox()).width)).toBeGreaterThanOrEqual(56);
  await dragFinger(page, await getElementPoint(handle), getCellPoint(4, 3));
  await pollSavedPattern(session, (pattern) => pattern.pendantAnchors.start).toEqual({ row: 4, column: 3 });
});

test('a handle dragged off the body turns the loop into a dangle', async ({ page, signIn }) => {
  await openPendant(page, await signIn());
  const { x, y } = await getElementPoint(getHandle(page, 'End'));
  await dragFinger(page, { x, y }, { x, y: y - 40 });
  await expect(page.getByRole('checkbox', { name: /^Dangle of 11 beads/ })).toBeVisible();
});

for (const [side, row] of [
  ['above', 0],
  ['below', 22],
]) {
  test(`the loose handle of a dangle ${side} the body opens in reach`, async ({ page, signIn }) => {
    await openEditor(page, await signIn(), { ...PENDANT, pendantAnchors: { start: { row, column: 6 }, end: null } });
    await waitForStillChart(page);
    const { x, y } = await getElementPoint(getHandle(page, 'End'));
    await page.touchscreen.tap(x, y);
    await expect(page.getByRole('dialog', { name: 'End of the strand' })).toBeVisible();
  });
}

test('a stroke across the anchor beads draws on the top row', async ({ page, signIn }) => {
  const session = await signIn();
  const getCellPoint = await openPendant(page, session);
  await dragFinger(page, getCellPoint(0, 5), getCellPoint(0, 7));
  await pollSavedPattern(session, (pattern) => formatRows(pattern)[0]).toBe('.....AAA.....');
});

test('a tap low on the whole pendant moves the view down', async ({ page, signIn }) => {
  await openPendant(page, await signIn());
  const initialCenter = await getElementPoint(getHandle(page, 'Start'));
  const { x, y } = await getElementPoint(page.getByRole('img', { name: /^Whole pendant/ }));
  await performTouch(page, [[{ x, y: y + 60 }]]);
  await expect
    .poll(async () => (await getElementPoint(getHandle(page, 'Start'))).y)
    .toBeLessThan(initialCenter.y - 150);
});

test('Escape closes the bead settings', async ({ page, signIn }) => {
  await openPendant(page, await signIn());
  await tapControl(page, /colors and sizes/, 'checkbox');
  await expect(page.getByRole('radiogroup', { name: 'Beads of the strand' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('radio', { name: 'Pencil' })).toBeVisible();
});

test('the menu stays at the bottom after a reload', async ({ page, signIn }) => {
  await openPendant(page, await signIn());
  await tapControl(page, 'Move the menu to the bottom');
  await page.reload();
  const menuCenter = await getElementPoint(page.getByRole('toolbar', { name: 'Pendant menu' }));
  expect(menuCenter.y).toBeGreaterThan(page.viewportSize().height / 2);
});
