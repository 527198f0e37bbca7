import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { waitForFrames } from './touch';

/** Saves `screenshots/<name>.<project>.png`, and fails on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}) {
  const variant = test.info().project.name.replace('screenshots-', '');
  const pendingPictures = page.locator('[data-testid="piece-picture"][aria-busy="true"]:visible');
  if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' }).or(pendingPictures)).toHaveCount(0);
  await page.waitForFunction(() => [...document.images].every((image) => image.complete || !image.checkVisibility()));
  await waitForFrames(page);
  await page.screenshot({ path: `screenshots/${name}.${variant}.png` });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.any[0]?.message ?? ''}`));
  expect.soft(descriptions, `accessibility of ${name}`).toEqual([]);
}
