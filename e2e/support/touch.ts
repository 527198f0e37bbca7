/** Real touch input, through the DevTools protocol. */
import type { FileChooser, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export type InputFile = Parameters<FileChooser['setFiles']>[0];

/** A covered screen stays in the document, so this matches visible text only. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function tapControl(page: Page, name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
  const scope = page.locator(':not([inert], [inert] *)');
  return page.getByRole(role, { name, exact: true }).and(scope).tap();
}

export async function chooseFile(page: Page, buttonName: string, file: InputFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** `x` and `y` are fractions of the element's size, and default to its center. */
export async function getElementPoint(locator: Locator, x = 0.5, y = 0.5): Promise<Point> {
  const box = await locator.boundingBox();
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export function waitForFrames(page: Page, frameCount = 3) {
  return page.evaluate(async (count) => {
    for (let frame = 0; frame < count; frame += 1) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Each step lists the position of every finger. The fingers press at the first step and lift after `waitToLift`. */
export async function performTouch(page: Page, steps: Point[][], waitToLift?: () => Promise<unknown>) {
  const session = await page.context().newCDPSession(page);
  for (const [index, points] of steps.entries()) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    const type = points.length > (steps[index - 1]?.length ?? 0) ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await waitToLift?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
  await waitForFrames(page);
}

export function listDragSteps(start: Point, end: Point, stepCount: number): Point[][] {
  return Array.from({ length: stepCount + 1 }, (_, step) => [
    { x: start.x + ((end.x - start.x) * step) / stepCount, y: start.y + ((end.y - start.y) * step) / stepCount },
  ]);
}

export function dragFinger(page: Page, start: Point, end: Point, stepCount = 6) {
  return performTouch(page, listDragSteps(start, end, stepCount));
}
