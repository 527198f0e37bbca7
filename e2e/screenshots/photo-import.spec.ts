import { captureScreen } from '../support/capture-screen';
import { denyPhotoAccess } from '../support/device-failures';
import { expect, test } from '../support/fixtures';
import {
  choosePhoto,
  COFFEE_PHOTO,
  DAMAGED_PHOTO,
  getCropCanvas,
  openPhotoSettings,
  waitForBeadPreview,
} from '../support/photos';
import { waitForPictures } from '../support/pieces';
import { tapControl } from '../support/touch';

test('photo import: the three steps @main', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/photo-import');
  await expect(page.getByRole('heading', { name: 'From photo' })).toBeVisible();
  await waitForPictures(page);
  await captureScreen(page, 'photo-source');
  await choosePhoto(page, COFFEE_PHOTO);
  await tapControl(page, 'Square', 'radio');
  await expect(getCropCanvas(page).locator('canvas')).toBeVisible();
  await captureScreen(page, 'photo-crop');
  await tapControl(page, 'Next');
  await waitForBeadPreview(page);
  await captureScreen(page, 'photo-settings');
});

test('photo import: unreadable file', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/photo-import');
  await choosePhoto(page, DAMAGED_PHOTO);
  await expect(page.getByRole('alert')).toContainText('That file is damaged');
  await captureScreen(page, 'photo-unreadable');
});

test('photo import: permission denied', async ({ page, signIn }) => {
  await signIn();
  await denyPhotoAccess(page);
  await page.goto('/photo-import');
  await tapControl(page, 'Take a photo');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await waitForPictures(page);
  await captureScreen(page, 'photo-denied');
});

test('photo import: palette and further options', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/photo-import');
  await openPhotoSettings(page, COFFEE_PHOTO);
  await tapControl(page, /^Palette:/);
  await captureScreen(page, 'photo-palette-menu');
  await tapControl(page, 'Match a palette', 'radio');
  await tapControl(page, 'Bead shades');
  await tapControl(page, 'Keep photo as reference', 'switch');
  await captureScreen(page, 'photo-further-options');
});

test('photo import: plan limit', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/photo-import');
  await openPhotoSettings(page, COFFEE_PHOTO);
  await page.getByRole('textbox', { name: 'Width' }).fill('140');
  await waitForBeadPreview(page, '140 by');
  await captureScreen(page, 'photo-plan-limit');
});

test('photo import: too many rows and an invalid color count', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/photo-import');
  await choosePhoto(page, COFFEE_PHOTO);
  await tapControl(page, 'Cuff', 'radio');
  await tapControl(page, 'Next');
  await waitForBeadPreview(page);
  await page.getByRole('textbox', { name: 'Width' }).fill('200');
  await expect(page.getByText(/rows tall/)).toBeVisible();
  await captureScreen(page, 'photo-too-tall');
  await page.getByRole('textbox', { name: 'Colors' }).fill('70');
  await captureScreen(page, 'photo-invalid-colors');
});
