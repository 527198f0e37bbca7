import type { Page } from '@playwright/test';

import { PULL_INTERVAL_MS } from '@/data/sync/sync-engine';
import { formatRows, parseRows } from '@/domain/testing/pattern-rows';
import { AUTOSAVE_DELAY_MS } from '@/features/editor/session/autosave';

import { seedPattern } from './support/accounts';
import { drawStroke, expectSyncState, openDevice } from './support/devices';
import { fetchPatterns, openEditor, skipEditorHint } from './support/editor';
import { fillBranding } from './support/export';
import { expect, test } from './support/fixtures';
import { getPatternCard } from './support/patterns';
import { createShare } from './support/shares';
import { getVisibleText, tapControl } from './support/touch';

const CUFF = parseRows(['...', '...'], { name: 'Cuff' });

/** Makes the page ignore every timer of exactly `disabledDelayMs`. */
function disableTimers(page: Page, disabledDelayMs: number) {
  return page.addInitScript((disabledDelay) => {
    const { setTimeout } = window;
    window.setTimeout = (handler, delay, ...values) =>
      delay === disabledDelay ? 0 : setTimeout(handler, delay, ...values);
  }, disabledDelayMs);
}

test.afterEach(async ({ browser, context }) => {
  for (const deviceContext of browser.contexts()) if (deviceContext !== context) await deviceContext.close();
});

test('acceptance 7: an offline edit appears on another device after reconnecting', async ({
  page,
  browser,
  signIn,
}) => {
  const session = await signIn('free');
  await seedPattern(session, CUFF);
  await skipEditorHint(page);
  await page.goto('/');
  await expectSyncState(page, 'Cuff', 'synced');

  await page.context().setOffline(true);
  await drawStroke(page, CUFF, [0, 0], [0, 2]);
  await expectSyncState(page, 'Cuff', 'pending');
  await page.context().setOffline(false);
  await expectSyncState(page, 'Cuff', 'synced');

  const secondDevice = await openDevice(browser, session);
  await expectSyncState(secondDevice, 'Cuff', 'synced');
  await getPatternCard(secondDevice, 'Cuff').tap();
  await tapControl(secondDevice, 'Counts');
  await expect(getVisibleText(secondDevice, CUFF.colors[0].name)).toBeVisible();
  await expect(getVisibleText(secondDevice, '3')).toHaveCount(2);
});

test('patterns that are pushed in one request keep their own beads', async ({ page, signIn }) => {
  const session = await signIn();
  const patterns = ['A', 'B', 'C'].map((name) => ({ ...CUFF, name }));
  for (const pattern of patterns) await seedPattern(session, pattern);
  await skipEditorHint(page);
  await page.goto('/');
  await expectSyncState(page, 'C', 'synced');

  await page.context().setOffline(true);
  for (const [column, pattern] of patterns.entries()) await drawStroke(page, pattern, [0, column], [1, column]);
  await expectSyncState(page, 'C', 'pending');
  await page.context().setOffline(false);
  await expectSyncState(page, 'C', 'synced');

  expect((await fetchPatterns(session)).map((pattern) => formatRows(pattern)[0])).toEqual(['A..', '.A.', '..A']);
});

test('acceptance 8: offline edits on two devices give the second a choice', async ({ page, browser, signIn }) => {
  const session = await signIn('free');
  await seedPattern(session, CUFF);
  await skipEditorHint(page);
  await page.goto('/');
  const firstDevice = await openDevice(browser, session);
  for (const [row, device] of [firstDevice, page].entries()) {
    await expectSyncState(device, 'Cuff', 'synced');
    await device.context().setOffline(true);
    await drawStroke(device, CUFF, [row, 0]);
    await expectSyncState(device, 'Cuff', 'pending');
  }

  await firstDevice.context().setOffline(false);
  await expectSyncState(firstDevice, 'Cuff', 'synced');
  await page.context().setOffline(false);
  await expectSyncState(page, 'Cuff', 'conflict');
  await getPatternCard(page, 'Cuff').tap();
  await expect(page.getByText('2 beads differ')).toBeVisible();

  await tapControl(page, 'Keep mine');
  await page.getByRole('dialog').getByRole('button', { name: 'Keep mine' }).tap();
  await expectSyncState(page, 'Cuff', 'synced');
  expect((await fetchPatterns(session)).map(formatRows)).toEqual([['...', 'A..']]);
});

test('a logo reaches another device through the server', async ({ page, browser, signIn }) => {
  const session = await signIn();
  await page.goto('/pdf-branding');
  await fillBranding(page);
  const upload = page.waitForResponse((response) => response.request().method() === 'PUT');
  await tapControl(page, 'Save');
  expect((await upload).status()).toBe(204);

  const secondDevice = await openDevice(browser, session, '/pdf-branding');
  await expect(secondDevice.getByRole('img', { name: 'Your logo' }).first()).toBeVisible();
});

test('a Premium device pulls as soon as the server announces a change', async ({ page, signIn }) => {
  const session = await signIn('premium');
  const socketReady = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await disableTimers(page, PULL_INTERVAL_MS);
  await page.goto('/');
  await socketReady;
  await expect(getVisibleText(page, 'No patterns yet')).toBeVisible();
  await seedPattern(session, CUFF);
  await expectSyncState(page, 'Cuff', 'synced');
});

test('a second tab takes over with the unsaved stroke of the first', async ({ page, context, signIn }) => {
  const session = await signIn();
  await disableTimers(page, AUTOSAVE_DELAY_MS);
  const { touchCells } = await openEditor(page, session, CUFF);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByRole('button', { name: 'Use Picot here' })).toBeVisible();

  await page.route('**/sync/push', (route) => route.abort());
  await touchCells([0, 1]);
  await tapControl(secondTab, 'Use Picot here');

  await expect(page.getByRole('button', { name: 'Use Picot here' })).toBeVisible();
  await expect.poll(async () => (await fetchPatterns(session)).map(formatRows)).toEqual([['.A.', '...']]);
});

test('a share link opens in a second tab without taking over', async ({ page, context, signIn }) => {
  const session = await signIn();
  const patternId = await seedPattern(session, CUFF);
  const { code } = await createShare(session, patternId);
  await page.goto('/');
  await expectSyncState(page, 'Cuff', 'synced');

  const secondTab = await context.newPage();
  await secondTab.goto(`/s/${code}`);
  await expect(secondTab.getByRole('heading', { name: 'Cuff' })).toBeVisible();
  await expect(getPatternCard(page, 'Cuff')).toBeVisible();
});
