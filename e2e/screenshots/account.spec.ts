import { callApi } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getPatternCard, seedDesigns } from '../support/patterns';
import { tapControl } from '../support/touch';

test('account: from Free to Pro', { tag: '@main' }, async ({ page, signIn }) => {
  await seedDesigns(await signIn('free'), ['desert-cuff', 'plum-fringe', 'low-sun']);
  await page.goto('/account');
  await expect(page.getByText('3 of 5')).toBeVisible();
  await captureScreen(page, 'account');

  await tapControl(page, 'Subscribe');
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
  await captureScreen(page, 'plans');

  await tapControl(page, 'Subscribe to Pro');
  await expect(page.getByRole('heading', { name: 'Pro plan' })).toBeVisible();
  await captureScreen(page, 'account-pro');
});

test('account: failed purchase', async ({ page, context, signIn }) => {
  await signIn('pro');
  await page.route('**/billing/receipts', (route) => route.abort());
  await page.goto('/plans');
  await tapControl(page, 'Subscribe to Premium');
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await captureScreen(page, 'plans-unconfirmed');

  await context.setOffline(true);
  await expect(page.getByText('Connect to the internet to subscribe')).toBeVisible();
  await captureScreen(page, 'plans-offline');
});

test('account: security', async ({ page, context, signIn }) => {
  const session = await signIn();
  await callApi('PUT', '/account/password', { password: 'seed beads 11/0' }, session);
  await seedDesigns(session, ['desert-cuff']);
  await page.goto('/password');
  await page.getByRole('textbox', { name: 'Current password' }).fill('seed beads 11/0');
  await captureScreen(page, 'account-password');

  await tapControl(page, 'Back');
  await tapControl(page, 'Actions for Desert cuff');
  await context.setOffline(true);
  await tapControl(page, 'Duplicate');
  await expect(getPatternCard(page, 'Desert cuff copy')).toBeVisible();
  await tapControl(page, 'Account', 'tab');
  await expect(page.getByText('Added “Desert cuff copy”')).toBeHidden();
  await tapControl(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('still to sync');
  await captureScreen(page, 'account-sign-out');

  await tapControl(page, 'Cancel');
  await context.setOffline(false);
  await tapControl(page, 'Delete account');
  await page.getByRole('textbox').fill('DELETE');
  await captureScreen(page, 'account-delete');
});
