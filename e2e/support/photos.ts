import { expect, type Page } from '@playwright/test';

import { chooseFile, type InputFile, tapControl } from './touch';

export const COFFEE_PHOTO = 'e2e/photos/coffee.jpg';
export const DAMAGED_PHOTO = { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') };

/** An APP1 segment whose only tag is orientation 6: turn 90° clockwise to display. */
const EXIF_SEGMENT = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');

/** A JPEG that is stored with a black left half and a white right half. Upright, the black half is on top. */
export async function createSidewaysPhoto(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d', { willReadFrequently: true });
      context.fillStyle = 'white';
      context.fillRect(size.width / 2, 0, size.width / 2, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
  return { name: 'sideways.jpg', mimeType: 'image/jpeg', buffer };
}

export function choosePhoto(page: Page, file: InputFile) {
  return chooseFile(page, 'Choose a photo', file);
}

export function getCropCanvas(page: Page) {
  return page.getByRole('img', { name: /^Photo, cropped to/ });
}

export async function waitForBeadPreview(page: Page, description = '') {
  await expect(page.getByRole('img', { name: `Bead preview, ${description}` }).locator('canvas')).toBeVisible();
}

/** Goes from the first step of Photo Import to the last, without cropping. */
export async function openPhotoSettings(page: Page, file: InputFile) {
  await choosePhoto(page, file);
  await tapControl(page, 'Next');
  await waitForBeadPreview(page);
}
