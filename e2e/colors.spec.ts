import type { Locator, Page } from '@playwright/test';

import { createRainbowColors } from '@/domain/testing/colors';
import { parseRows } from '@/domain/testing/pattern-rows';
import type { Session } from '@/stores/session';

import { callApi, seedRecord } from './support/accounts';
import { fetchPatterns, openEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { dragFinger, tapControl, waitForFrames } from './support/touch';

/** `x` and `y` are fractions of the element's size. */
async function getPoint(locator: Locator, x = 0.5, y = 0.5) {
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

async function openPalette(page: Page, session: Session, colorCount: number) {
  await seedRecord(session, 'palette', { name: 'Rainbow', colors: createRainbowColors(colorCount) });
  await page.goto('/palettes');
  await tapControl(page, /^Rainbow/);
}

async function fetchColorOrder(session: Session) {
  const { records } = await callApi('GET', '/sync', undefined, session);
  return records[0].payload.colors.map(({ index }) => index);
}

test('a color mixed by touch is saved in the pattern', async ({ page, signIn }) => {
  const session = await signIn();
  await openEditor(page, session, parseRows(['AB']));
  await tapControl(page, 'Red', 'radio');
  const hue = page.getByRole('slider', { name: 'Hue' });
  const shade = page.getByRole('slider', { name: 'Shade' });
  await dragFinger(page, await getPoint(hue, 0.9), await getPoint(hue, 0.5));
  // Gesture Handler skips the one move that crosses a view's edge, so the drag needs several moves beyond it.
  await dragFinger(page, await getPoint(shade), await getPoint(shade, 1.02, -0.1), 24);
  await tapControl(page, 'Save color');
  await expect.poll(async () => (await fetchPatterns(session))[0].colors[0].hex).toBe('#00FFFF');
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
    await getPoint(page.getByTestId('drag-handle-1')),
    await getPoint(page.getByTestId('drag-handle-3')),
  );
  await tapControl(page, 'Save');
  await expect.poll(() => fetchColorOrder(session)).toEqual([2, 3, 1, 4]);
});

test('a color held below the list scrolls it to the end', async ({ page, signIn }) => {
  const session = await signIn();
  await openPalette(page, session, 60);
  const start = await getPoint(page.getByTestId('drag-handle-1'));
  const touchSession = await page.context().newCDPSession(page);
  await touchSession.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let y = start.y + 20; y < page.viewportSize().height; y += 20) {
    await touchSession.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: start.x, y }] });
  }
  await expect(page.getByTestId('drag-handle-60')).toBeInViewport({ ratio: 1 });
  await waitForFrames(page);
  await touchSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await tapControl(page, 'Save');
  await expect.poll(async () => (await fetchColorOrder(session)).at(-1)).toBe(1);
});
