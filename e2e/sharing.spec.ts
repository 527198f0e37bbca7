import type { Browser, Page } from '@playwright/test';

import { parseRows } from '@/domain/testing/pattern-rows';

import { createAccount, createEmail, seedPattern } from './support/accounts';
import { openDevice } from './support/devices';
import { expect, test } from './support/fixtures';
import { seedShare } from './support/shares';
import { submitCode } from './support/sign-in';
import { getVisibleText, tapControl } from './support/touch';

const PATTERN = parseRows(['AABB', 'BBAA', 'AABB', 'BBAA'], { name: 'Checks' });
const CARD_NAME = 'Checks, Free-form';

/** Opens the Share screen of a new account, in its own browser context. */
async function openShareScreen(browser: Browser) {
  const owner = await createAccount('pro');
  await seedPattern(owner, PATTERN);
  const page = await openDevice(browser, owner);
  await tapControl(page, 'Actions for Checks');
  await tapControl(page, 'Share');
  return page;
}

async function shareByCode(ownerPage: Page, recipientPage: Page) {
  await tapControl(ownerPage, 'Code', 'radio');
  await tapControl(ownerPage, 'Create code');
  const code = await getVisibleText(ownerPage, /^[A-Z2-9]{4}-[A-Z2-9]{4}$/).innerText();
  await recipientPage.goto('/library');
  await tapControl(recipientPage, 'Enter code');
  await recipientPage.getByRole('textbox', { name: 'Code or link' }).fill(code.toLowerCase());
  await tapControl(recipientPage, 'Open pattern');
  await expect(recipientPage.getByRole('heading', { name: 'Checks' })).toBeVisible();
}

/** `page` holds the database, so the returned tab has none. */
async function openShareInSecondTab(page: Page) {
  await page.goto('/library');
  await expect(getVisibleText(page, 'Nothing shared with you yet')).toBeVisible();
  const secondPage = await page.context().newPage();
  await secondPage.goto((await seedShare(PATTERN)).url);
  return secondPage;
}

test('acceptance 10: a code opens the pattern read-only and lists it in the Library', async ({
  browser,
  page,
  signIn,
}) => {
  await signIn('free');
  const ownerPage = await openShareScreen(browser);
  await shareByCode(ownerPage, page);
  await ownerPage.context().close();

  await expect(page.getByRole('img', { name: 'Chart, 4 by 4 beads' })).toBeVisible();
  await expect(page.getByLabel(/Pencil|Eraser|Undo/)).toHaveCount(0);
  await tapControl(page, 'Back');
  await expect(page.getByRole('radio', { name: 'Shared with me' })).toBeChecked();
  await expect(page.getByRole('button', { name: CARD_NAME })).toBeVisible();
});

test('acceptance 11: a revoked share is no longer available', async ({ browser, page, signIn }) => {
  await signIn('free');
  const ownerPage = await openShareScreen(browser);
  await shareByCode(ownerPage, page);

  await tapControl(ownerPage, 'Revoke code');
  await tapControl(ownerPage, 'Revoke');
  await expect(ownerPage.getByRole('button', { name: 'Create code' })).toBeVisible();
  await ownerPage.context().close();

  await page.reload();
  await expect(getVisibleText(page, 'This share is no longer available.')).toBeVisible();
});

test('a signed-out weaver signs in and returns to the same row', async ({ page }) => {
  await page.goto((await seedShare(PATTERN)).url);
  await tapControl(page, 'Start weaving');
  await tapControl(page, 'Row done');
  await tapControl(page, 'Sign in');
  await submitCode(page, createEmail());

  await expect(getVisibleText(page, '25%')).toBeVisible();
  await expect(getVisibleText(page, 'Row 2')).toBeVisible();
  await tapControl(page, 'Back');
  await tapControl(page, 'Saved');
  await tapControl(page, 'View');
  await expect(page.getByRole('button', { name: CARD_NAME })).toBeVisible();
});

test('progress made in a second tab reaches the first', async ({ page, signIn }) => {
  await signIn();
  const secondPage = await openShareInSecondTab(page);
  await tapControl(secondPage, 'Start weaving');
  await tapControl(secondPage, 'Row done');
  await expect(getVisibleText(secondPage, '25%')).toBeVisible();
  await secondPage.close();

  await page.reload();
  await tapControl(page, CARD_NAME);
  await tapControl(page, 'Continue weaving');
  await expect(getVisibleText(page, '25%')).toBeVisible();
});

test('a second tab takes over to duplicate a shared pattern', async ({ page, signIn }) => {
  await signIn('free');
  const secondPage = await openShareInSecondTab(page);
  await tapControl(secondPage, 'Duplicate');
  await tapControl(secondPage, 'Use Picot here');
  await tapControl(secondPage, 'Open');
  await expect(secondPage.getByLabel('Pencil')).toBeVisible();
});
