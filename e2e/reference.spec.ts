import type { Page } from '@playwright/test';

import { createPattern } from '@/domain/pattern/create-pattern';

import { openDevice } from './support/devices';
import { createChartDriver, fetchPatterns, openEditor } from './support/editor';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { choosePhoto, COFFEE_PHOTO, createSidewaysPhoto } from './support/photos';
import { type Point, tapControl } from './support/touch';

const PATTERN = createPattern({ width: 12, height: 16 });
/** Black at half opacity over the light background. */
const MAX_PHOTO_BRIGHTNESS = 140;

async function addReference(page: Page, file) {
  await tapControl(page, 'Reference photo');
  await choosePhoto(page, file);
  await expect(page.getByRole('switch', { name: 'Show photo' })).toBeVisible();
}

async function readBrightness(page: Page, point: Point) {
  const png = await page.screenshot({ clip: { ...point, width: 2, height: 2 } });
  return page.evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(await createImageBitmap(new Blob([Uint8Array.from(bytes)])), 0, 0);
      return context.getImageData(0, 0, 1, 1).data[0];
    },
    [...png],
  );
}

async function waitForUpload(session) {
  const fetchPhoto = async () => {
    const [{ referenceImageKey }] = await fetchPatterns(session);
    return fetch(`${API_URL}/media/${referenceImageKey}`, { headers: { Authorization: `Bearer ${session.token}` } });
  };
  await expect.poll(async () => (await fetchPhoto()).status).toBe(200);
  return Buffer.from(await (await fetchPhoto()).arrayBuffer());
}

test('a reference photo appears under the grid on a second device', async ({ page, browser, signIn }) => {
  const session = await signIn();
  const { patternId } = await openEditor(page, session, PATTERN);
  await addReference(page, await createSidewaysPhoto(page, 400, 300));
  await waitForUpload(session);

  const secondPage = await openDevice(browser, session, `/pattern/${patternId}`);
  const { getCellPoint } = await createChartDriver(secondPage, PATTERN);
  await expect.poll(() => readBrightness(secondPage, getCellPoint([4, 6]))).toBeLessThan(MAX_PHOTO_BRIGHTNESS);
  await secondPage.context().close();
});

test('a stored reference photo has no EXIF data', async ({ page, signIn }) => {
  const session = await signIn();
  await openEditor(page, session, PATTERN);
  await addReference(page, await createSidewaysPhoto(page, 400, 300));
  expect((await waitForUpload(session)).includes('Exif')).toBe(false);
});

test('Escape returns from the full-screen photo to the panel', async ({ page, signIn }) => {
  await openEditor(page, await signIn(), PATTERN);
  await addReference(page, COFFEE_PHOTO);
  await tapControl(page, 'View full screen');
  await expect(page.getByRole('dialog').locator('canvas')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('switch', { name: 'Show photo' })).toBeVisible();
});
