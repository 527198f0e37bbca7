/** Runs the production web build, which `npm run test:bundles` writes. */
import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';

import { formatRows, parseRows } from '@/domain/testing/pattern-rows';

import { seedPattern } from './support/accounts';
import { drawStroke, expectSyncState } from './support/devices';
import { fetchPatterns, getChart, skipEditorHint } from './support/editor';
import { API_PORT } from './support/environment';
import { expect, test } from './support/fixtures';

const BUILD_DIRECTORY = 'build/production';
const HOST = `127.0.0.1:${API_PORT + 1}`;
const CUFF = parseRows(['...', '...'], { name: 'Cuff' });

let webServer: ChildProcess | undefined;

test.use({ baseURL: `http://${HOST}` });

test.beforeAll(async () => {
  if (!existsSync(BUILD_DIRECTORY)) throw new Error(`${BUILD_DIRECTORY} is missing: run npm run test:bundles -- web`);
  webServer = spawn(
    'serve',
    [BUILD_DIRECTORY, '--single', '--no-compression', '--no-clipboard', '--listen', `tcp://${HOST}`],
    {
      stdio: 'ignore',
      env: { ...process.env, NO_UPDATE_CHECK: '1' },
    },
  );
  await expect(() => fetch(`http://${HOST}`)).toPass();
});

test.afterAll(() => webServer?.kill());

test('the production build reloads offline and keeps unsynced work', async ({ page, context, signIn }) => {
  const session = await signIn();
  const patternId = await seedPattern(session, CUFF);
  await skipEditorHint(page);
  await page.goto('/');
  await expectSyncState(page, 'Cuff', 'synced');
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

  // Without the web server and the HTTP cache, only the service worker can supply the app.
  webServer.kill();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);
  await drawStroke(page, CUFF, [0, 0]);
  await expectSyncState(page, 'Cuff', 'pending');
  await page.goto(`/pattern/${patternId}`);
  await expect(getChart(page).locator('canvas')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(async () => (await fetchPatterns(session)).map(formatRows)).toEqual([['A..', '...']]);
});
