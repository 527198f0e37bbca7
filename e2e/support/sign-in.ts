import { expect, type Page } from '@playwright/test';

import { callApi } from './accounts';
import { tapControl } from './touch';

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await tapControl(page, 'Send me a code');
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
}

/** Starts on the sign-in screen, and reads the code from the dev server's mailer. */
export async function submitCode(page: Page, email: string) {
  await requestCode(page, email);
  const [message] = await callApi('GET', `/dev/messages?email=${encodeURIComponent(email)}`);
  await page.keyboard.type(message.text.match(/\d{8}/)[0]);
}

export async function signInWithCode(page: Page, email: string) {
  await submitCode(page, email);
  await expect(page.getByRole('heading', { name: 'Patterns', exact: true })).toBeVisible();
}

export async function submitPassword(page: Page, email: string, password: string) {
  await tapControl(page, 'Password', 'radio');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Your password' }).fill(password);
  await tapControl(page, 'Sign in');
}
