import { callApi, createEmail } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { requestCode, submitPassword } from '../support/sign-in';
import { tapControl } from '../support/touch';

test('sign-in: by code', { tag: '@main' }, async ({ page }) => {
  await page.goto('/sign-in');
  await expect(page.getByTestId('piece-image')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await requestCode(page, createEmail());
  await page.keyboard.type('48291');
  await captureScreen(page, 'sign-in-code');

  await page.keyboard.type('000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await captureScreen(page, 'sign-in-wrong-code');
});

test('sign-in: failures', async ({ page, context }) => {
  await page.goto('/sign-in');
  await submitPassword(page, createEmail(), 'bugle beads');
  await expect(page.getByRole('alert')).toContainText('That password doesn’t match');
  await captureScreen(page, 'sign-in-wrong-password');

  await tapControl(page, 'E-mail code', 'radio');
  await context.setOffline(true);
  await expect(page.getByRole('status')).toContainText('You’re offline');
  await captureScreen(page, 'sign-in-offline');
});

test('sign-in: expired session', async ({ page, signIn }) => {
  await callApi('POST', '/auth/signout', undefined, await signIn());
  await page.goto('/');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByTestId('piece-image')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('sign-in: the space above a small phone’s keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 360 });
  await page.goto('/sign-in');
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'sign-in-keyboard');

  await tapControl(page, 'Password', 'radio');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'sign-in-keyboard-password');
});
