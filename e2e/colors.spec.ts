import type { Page } from '@playwright/test';

import { createRainbowColors } from '@/domain/testing/colors';
import { parseRows } from '@/domain/testing/pattern-rows';
import type { Session } from '@/stores/session';

import { fetchPayloads, seedRecord } from './support/accounts';
import { openEditor, pollSavedPattern } from './support/editor';
import { expect, test } from './support/fixtures';
import { dragFinger, getElementPoint, listDragSteps, performTouch, tapControl, waitForFrames } from './support/touch';

async function openPalette(page: Page, session: Session, colorCount: number) {
  await seedRecord(session, 'palette', { name: 'Rainbow', colors: createRainbowColors(colorCount) });
  await page.goto('/palettes');
  await tapControl(page, /^Rainbow/);
  await page.getByTestId('drag-handle-1').tap({ trial: true });
}

async function fetchColorOrder(session: Session) {
  const [palette] = await fetchPayloads(session, 'palette');
  return palette.colors.map(({ index }) => index);
}

test('a color mixed by touch is saved in the pattern', async ({ page, signIn }) => {
  const session = await signIn();
  await openEditor(page, session, parseRows(['AB']));
  await tapControl(page, 'Red', 'radio');
  const hue = page.getByRole('slider', { name: 'Hue' });
  const shade = page.getByRole('slider', { name: 'Shade' });
  await hue.tap({ trial: true });
  await dragFinger(page, await getElementPoint(hue, 0.9), await getElementPoint(hue, 0.5));
  // Gesture Handler skips the one move that crosses a view's edge, so the drag needs several moves beyond it.
  await dragFinger(page, await getElementPoint(shade), await getElementPoint(shade, 1.02, -0.1), 24);
  await tapControl(page, 'Save color');
  await pollSavedPattern(session, ({ colors }) => colors[0].hex).toBe('#00FFFF');
});

test('the strip scrolls to the color that the eyedropper picks', async ({ page, signIn }) => {
  const pattern = { ...parseRows(['AA'], { colors: createRainbowColors(255) }), cells: Uint16Array.of(1, 200) };
  const { touchCells } = await openEditor(page, await signIn(), pattern);
  await tapControl(page, 'Eyedropper', 'radio');
  await touchCells([0, 1]);
  await expect(page.getByRole('radio', { name: 'Color 200' })).toBeInViewport({ ratio: 0.95 });
});

test('dragging a handle reorders a palette', async ({ page, signIn }) => {
  const session = await signIn();
  await openPalette(page, session, 4);
  await dragFinger(
    page,
    await getElementPoint(page.getByTestId('drag-handle-1')),
    await getElementPoint(page.getByTestId('drag-handle-3')),
  );
  await tapControl(page, 'Save');
  await expect.poll(() => fetchColorOrder(session)).toEqual([2, 3, 1, 4]);
});

test('a color held below the list scrolls it to the end', async ({ page, signIn }) => {
  const session = await signIn();
  await openPalette(page, session, 60);
  const start = await getElementPoint(page.getByTestId('drag-handle-1'));
  const end = { x: start.x, y: page.viewportSize().height - 1 };
  await performTouch(page, listDragSteps(start, end, 30), async () => {
    await expect(page.getByTestId('drag-handle-60')).toBeInViewport({ ratio: 1 });
    await waitForFrames(page);
  });
  await tapControl(page, 'Save');
  await expect.poll(async () => (await fetchColorOrder(session)).at(-1)).toBe(1);
});
