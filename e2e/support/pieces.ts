import { expect, type Page } from '@playwright/test';

/** Waits until Preview has drawn its piece. */
export async function waitForPreview(page: Page) {
  await expect(page.getByRole('img', { name: /, finished piece$/ })).toBeVisible();
  await waitForPictures(page);
}

/** Waits until every picture of a piece shows its current pattern. */
export function waitForPictures(page: Page) {
  return expect(page.locator('[aria-busy="true"]').filter({ visible: true })).toHaveCount(0);
}
