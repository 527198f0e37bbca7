import type { Page } from '@playwright/test';

import { createDesignPattern } from '@/domain/presets/designs';

import { seedPattern } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { waitForPictures, waitForPreview } from '../support/pieces';
import { createShare, seedShare } from '../support/shares';
import { getVisibleText, tapControl } from '../support/touch';

const LONG_NAME = 'Grandmother’s midsummer wedding collar, third attempt';

function waitForImages(page: Page, pictureCount: number, testId = 'piece-image') {
  return expect(
    page
      .getByTestId(testId)
      .filter({ visible: true })
      .nth(pictureCount - 1),
  ).toBeVisible();
}

test('sharing: the Share screen @main', async ({ page, context, signIn }) => {
  await page.goto(`/pattern/${await seedPattern(await signIn(), createDesignPattern('poppy-collar'))}/share`);
  await expect(page.getByRole('button', { name: 'Create link' })).toBeVisible();
  await waitForPictures(page);
  await captureScreen(page, 'share-new');
  await tapControl(page, 'Create link');
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await captureScreen(page, 'share-link');
  await tapControl(page, 'Code', 'radio');
  await tapControl(page, 'Create code');
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await captureScreen(page, 'share-code');
  await tapControl(page, 'Revoke link');
  await captureScreen(page, 'share-revoke');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'E-mail', 'radio');
  await captureScreen(page, 'share-invite');
  await context.setOffline(true);
  await expect(getVisibleText(page, /Sharing needs a connection/)).toBeVisible();
  await captureScreen(page, 'share-offline');
});

test('sharing: a shared pattern, signed out @main', async ({ page }) => {
  await page.goto((await seedShare(createDesignPattern('plum-fringe'))).url);
  await waitForImages(page, 1);
  await captureScreen(page, 'shared-pattern');
  await tapControl(page, 'Duplicate');
  await captureScreen(page, 'shared-sign-in-prompt');
  await tapControl(page, 'Not now');
  await tapControl(page, 'Start weaving');
  await tapControl(page, 'Row done');
  await captureScreen(page, 'shared-weave');
  await tapControl(page, 'Back');
  await tapControl(page, 'Preview');
  await waitForPreview(page);
  await captureScreen(page, 'shared-preview');
});

test('sharing: a shared pattern is loading', async ({ page }) => {
  await page.route(`${API_URL}/shares/code/*`, () => undefined);
  await page.goto('/s/ABCDEFGH');
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await captureScreen(page, 'shared-loading', { isLoading: true });
});

test('sharing: unavailable and failed shares', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/s/ABCDEFGH');
  await expect(getVisibleText(page, 'This share is no longer available.')).toBeVisible();
  await captureScreen(page, 'shared-unavailable');
  await page.route(`${API_URL}/shares/code/*`, (route) => route.abort());
  await page.reload();
  await expect(getVisibleText(page, 'This pattern didn’t open')).toBeVisible();
  await captureScreen(page, 'shared-error');
});

test('sharing: the Library @main', async ({ page, context, signIn }) => {
  const session = await signIn();
  for (const designId of ['low-sun', 'amulet-bag', 'river-gerdan'])
    await seedShare(createDesignPattern(designId), { kind: 'email', recipientEmail: session.user.email });
  const link = await seedShare({ ...createDesignPattern('poppy-collar'), name: LONG_NAME });
  const cuffId = await seedPattern(session, createDesignPattern('desert-cuff'));
  await createShare(session, cuffId);
  await createShare(session, cuffId, { kind: 'email', recipientEmail: 'weaver@picot.test' });
  await createShare(session, await seedPattern(session, createDesignPattern('plum-fringe')), { kind: 'code' });

  await page.goto('/library');
  await tapControl(page, 'Enter code');
  await page.getByRole('textbox', { name: 'Code or link' }).fill(link.url);
  await tapControl(page, 'Open pattern');
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();
  await waitForImages(page, 1);
  await captureScreen(page, 'shared-pattern-saved');
  await tapControl(page, 'Back');
  await waitForImages(page, 4, 'thumbnail-image');
  await captureScreen(page, 'library');
  await tapControl(page, 'Shared by me', 'radio');
  await waitForImages(page, 2, 'thumbnail-image');
  await context.setOffline(true);
  await expect(getVisibleText(page, /shared with you still open/)).toBeVisible();
  await captureScreen(page, 'library-own-offline');
});

test('sharing: the empty Library', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/library');
  await waitForImages(page, 2);
  await captureScreen(page, 'library-empty');
  await tapControl(page, 'Shared by me', 'radio');
  await waitForImages(page, 2);
  await captureScreen(page, 'library-own-empty');
  await tapControl(page, 'Enter code');
  await page.getByRole('textbox', { name: 'Code or link' }).fill('K7MO-2XWD');
  await tapControl(page, 'Open pattern');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'library-code-entry');
});

test('sharing: the Library fails to load', async ({ page, signIn }) => {
  await signIn();
  await page.route(`${API_URL}/library`, (route) => route.abort());
  await page.goto('/library');
  await expect(getVisibleText(page, 'Your Library didn’t load')).toBeVisible();
  await captureScreen(page, 'library-error');
});
