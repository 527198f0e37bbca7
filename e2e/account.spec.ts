import type { Page } from '@playwright/test';

import { createPresetPattern, PRESET_DEFAULTS } from '@/domain/presets/presets';

import { callApi, createAccount, createEmail } from './support/accounts';
import { createChartDriver, fetchPatterns, skipEditorHint } from './support/editor';
import { expect, test } from './support/fixtures';
import { FIVE_DESIGN_IDS, getPatternCard, getPatternCards, seedDesigns } from './support/patterns';
import { signInWithCode, submitPassword } from './support/sign-in';
import { tapControl } from './support/touch';

async function openSignOutDialog(page: Page) {
  await tapControl(page, 'Account', 'tab');
  await tapControl(page, 'Sign out');
  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toBeVisible();
}

test('acceptance 1: a Free user with 5 patterns gets an upgrade prompt and no new pattern', async ({
  page,
  signIn,
}) => {
  const session = await signIn('free');
  await seedDesigns(session, FIVE_DESIGN_IDS);
  await page.goto('/');
  await expect(getPatternCards(page)).toHaveCount(5);

  await tapControl(page, 'New');
  await expect(page.getByRole('dialog')).toContainText('The Free plan holds 5 patterns');
  await tapControl(page, 'Not now');

  await expect(getPatternCards(page)).toHaveCount(5);
  expect(await fetchPatterns(session)).toHaveLength(5);
});

test('a new user signs in by code, draws a bracelet, and finds it intact after a reload', async ({ page }) => {
  // With pushes blocked, only the device's own storage can bring the pattern back.
  await page.route('**/sync/push', (route) => route.abort());
  await skipEditorHint(page);
  await page.goto('/');
  await signInWithCode(page, createEmail());

  await tapControl(page, 'New pattern');
  await tapControl(page, 'Bracelet', 'radio');
  await page.getByRole('textbox', { name: 'Name' }).fill('First cuff');
  await tapControl(page, 'Create pattern');
  const { touchCells } = await createChartDriver(page, createPresetPattern(PRESET_DEFAULTS.bracelet));
  await touchCells([2, 3], [6, 3]);
  await tapControl(page, 'Back');
  await expect(getPatternCard(page, 'First cuff')).toBeVisible();

  await page.reload();
  await getPatternCard(page, 'First cuff').tap();
  await tapControl(page, 'Counts');
  await expect(page.getByRole('group', { name: 'Total: 5 beads' })).toBeVisible();
});

test('a password set in Account signs in again', async ({ page, signIn }) => {
  const { user } = await signIn();
  await page.goto('/account');
  await tapControl(page, 'Set a password');
  await page.getByRole('textbox', { name: 'New password' }).fill('seed beads 11/0');
  await tapControl(page, 'Save password');
  await expect(page.getByRole('button', { name: 'Change password' })).toBeVisible();
  await openSignOutDialog(page);
  await tapControl(page, 'Sign out');

  await submitPassword(page, user.email, 'seed beads 11/0');
  await expect(page.getByRole('heading', { name: 'No patterns yet' })).toBeVisible();
});

test('subscribing from the upgrade prompt lifts the pattern limit on the server', async ({ page, signIn }) => {
  await seedDesigns(await signIn('free'), FIVE_DESIGN_IDS);
  await page.goto('/');
  await tapControl(page, 'Actions for Desert cuff');
  await tapControl(page, 'Duplicate');
  await tapControl(page, 'See plans');
  await tapControl(page, 'Subscribe to Pro');

  await tapControl(page, 'Actions for Desert cuff');
  await tapControl(page, 'Duplicate');
  await expect(getPatternCard(page, 'Desert cuff copy')).toContainText('Synced');
});

test('unsynced work is hidden from another account, and syncs at its owner’s next sign-in', async ({
  page,
  context,
  signIn,
}) => {
  const session = await signIn();
  await seedDesigns(session, ['plum-fringe']);
  await page.goto('/');
  await tapControl(page, 'Actions for Plum fringe');
  await context.setOffline(true);
  await tapControl(page, 'Duplicate');
  await expect(getPatternCard(page, 'Plum fringe copy')).toBeVisible();
  await openSignOutDialog(page);
  await expect(page.getByRole('dialog')).toContainText('1 change still to sync');
  await tapControl(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await context.setOffline(false);

  await signInWithCode(page, createEmail());
  await expect(page.getByRole('heading', { name: 'No patterns yet' })).toBeVisible();
  await openSignOutDialog(page);
  await tapControl(page, 'Sign out');

  await signInWithCode(page, session.user.email);
  await expect(getPatternCard(page, 'Plum fringe copy')).toContainText('Synced');
});

test('signing out also signs out a second tab', async ({ page, context, signIn }) => {
  await signIn();
  await page.goto('/');
  await openSignOutDialog(page);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByRole('button', { name: 'Use Picot here' })).toBeVisible();

  await tapControl(page, 'Sign out');
  await expect(secondTab.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('deleting the account ends its other sessions and leaves no pattern', async ({ page, signIn }) => {
  const { user } = await signIn();
  const otherSession = await createAccount('pro', user.email);
  await seedDesigns(otherSession, ['desert-cuff']);
  await page.goto('/');
  await expect(getPatternCards(page)).toHaveCount(1);

  await tapControl(page, 'Account', 'tab');
  await tapControl(page, 'Delete account');
  await page.getByRole('textbox', { name: 'Type “DELETE” to confirm' }).fill('DELETE');
  await tapControl(page, 'Delete my account');
  await tapControl(page, 'OK');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  await expect(callApi('GET', '/account', undefined, otherSession)).rejects.toThrow('returned 401');
  await signInWithCode(page, user.email);
  await expect(page.getByRole('heading', { name: 'No patterns yet' })).toBeVisible();
});
