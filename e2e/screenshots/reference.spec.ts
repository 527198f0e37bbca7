import { randomUUID } from 'node:crypto';

import { createPattern } from '@/domain/pattern/create-pattern';

import { captureScreen } from '../support/capture-screen';
import { denyPhotoAccess } from '../support/device-failures';
import { openEditor } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { choosePhoto, COFFEE_PHOTO } from '../support/photos';
import { tapControl } from '../support/touch';

const PATTERN = createPattern({ name: 'Morning coffee', stitch: 'peyote', width: 30, height: 22 });

test('reference: adding a photo and viewing it @main', async ({ page, signIn }) => {
  await openEditor(page, await signIn(), PATTERN);
  await tapControl(page, 'Reference photo');
  await captureScreen(page, 'reference-empty');
  await choosePhoto(page, COFFEE_PHOTO);
  await tapControl(page, 'Fill grid');
  await captureScreen(page, 'reference-panel');
  await tapControl(page, 'View full screen');
  await expect(page.getByRole('dialog').locator('canvas')).toBeVisible();
  await captureScreen(page, 'reference-full-screen');
});

test('reference: the photo has not synced yet', async ({ page, signIn }) => {
  await openEditor(page, await signIn(), { ...PATTERN, referenceImageKey: randomUUID() });
  await tapControl(page, 'Reference photo');
  await expect(page.getByText(/isn’t on this device yet/)).toBeVisible();
  await captureScreen(page, 'reference-not-synced');
});

test('reference: permission denied', async ({ page, signIn }) => {
  await denyPhotoAccess(page);
  await openEditor(page, await signIn(), PATTERN);
  await tapControl(page, 'Reference photo');
  await tapControl(page, 'Take a photo');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen(page, 'reference-denied');
});
