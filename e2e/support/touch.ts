/** Real touch input, through the DevTools protocol. */
import type { Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A covered screen stays in the document, so this matches visible text only. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function tapControl(page: Page, name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
  const scope = page.locator(':not([inert], [inert] *)');
  return page.getByRole(role, { name, exact: true }).and(scope).tap();
}

export function waitForFrames(page: Page, frameCount = 3) {
  return page.evaluate(async (count) => {
    for (let frame = 0; frame < count; frame += 1) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Each step lists the position of every finger. The fingers press at the first step and lift after the last. */
export async function performTouch(page: Page, steps: Point[][]) {
  const session = await page.context().newCDPSession(page);
  for (const [index, points] of steps.entries()) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    const type = points.length > (steps[index - 1]?.length ?? 0) ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
  await waitForFrames(page);
}

export function dragFinger(page: Page, start: Point, end: Point, stepCount = 6) {
  const steps = Array.from({ length: stepCount + 1 }, (_, step) => [
    { x: start.x + ((end.x - start.x) * step) / stepCount, y: start.y + ((end.y - start.y) * step) / stepCount },
  ]);
  return performTouch(page, steps);
}
