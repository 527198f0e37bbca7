import { formatRows } from '@/domain/testing/pattern-rows';

import { fetchPatterns, getChart } from './support/editor';
import { expect, test } from './support/fixtures';
import { getPatternCard } from './support/patterns';
import {
  choosePhoto,
  COFFEE_PHOTO,
  createSidewaysPhoto,
  getCropCanvas,
  openPhotoSettings,
  waitForBeadPreview,
} from './support/photos';
import { dragFinger, tapControl } from './support/touch';

async function waitForPattern(session) {
  await expect.poll(() => fetchPatterns(session)).toHaveLength(1);
  const [pattern] = await fetchPatterns(session);
  return pattern;
}

test('acceptance 6: offline, a photo at 50 wide with 8 colors makes a pattern of at most 8 colors', async ({
  page,
  context,
  signIn,
}) => {
  const session = await signIn('free');
  await page.goto('/');
  await tapControl(page, 'New');
  await context.setOffline(true);
  await tapControl(page, 'From photo');
  await openPhotoSettings(page, COFFEE_PHOTO);
  await page.getByRole('textbox', { name: 'Width' }).fill('50');
  await page.getByRole('textbox', { name: 'Colors' }).fill('8');
  await tapControl(page, 'Create pattern');
  await expect(getChart(page)).toBeVisible();
  await tapControl(page, 'Back');
  await expect(getPatternCard(page, 'Photo pattern')).toBeVisible();

  await context.setOffline(false);
  const pattern = await waitForPattern(session);
  expect({ width: pattern.width, colorCount: new Set(pattern.cells).size }).toEqual({ width: 50, colorCount: 8 });
});

test('a photo is turned upright by its EXIF orientation', async ({ page, signIn }) => {
  const session = await signIn();
  await page.goto('/photo-import');
  await openPhotoSettings(page, await createSidewaysPhoto(page, 400, 300));
  await tapControl(page, 'Create pattern');
  const rows = formatRows(await waitForPattern(session));
  expect([rows[0], rows.at(-1)]).toEqual(['A'.repeat(60), 'B'.repeat(60)]);
});

test('a 48-megapixel photo is downscaled before it is shown', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/photo-import');
  await choosePhoto(page, await createSidewaysPhoto(page, 8000, 6000));
  await expect(getCropCanvas(page)).toHaveAccessibleName('Photo, cropped to 1536 by 2048 pixels');
});

test('dragging the bottom edge of the frame crops off the white half', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/photo-import');
  await choosePhoto(page, await createSidewaysPhoto(page, 800, 300));
  await expect(getCropCanvas(page).locator('canvas')).toBeVisible();
  const box = await getCropCanvas(page).boundingBox();
  const x = box.x + box.width / 2;
  await dragFinger(page, { x, y: box.y + box.height - 20 }, { x, y: box.y + box.height / 3 });
  await tapControl(page, 'Next');
  await waitForBeadPreview(page);
  await expect(page.getByRole('img', { name: /^Bead preview/ })).toHaveAccessibleName(/in 1 color$/);
});
