import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig, type LaunchOptions, type Project } from '@playwright/test';

import { API_PORT, API_URL, WEB_PORT, WEB_URL } from './e2e/support/environment';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 360, height: 640 };

/** Returns undefined to use the browser that `npx playwright install chromium` downloads. */
function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'));
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

function getLaunchOptions(fontScale: number): LaunchOptions {
  return {
    executablePath: findChromium(),
    // A phone sets text without hinting, which would change the width of each line.
    args: [
      '--enable-unsafe-swiftshader',
      '--font-render-hinting=none',
      `--blink-settings=defaultFontSize=${16 * fontScale}`,
    ],
  };
}

function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost:5432');
  url.pathname = `picot_e2e_${WEB_PORT}`;
  return url.href;
}

/** Sizes other than the standard phone capture only the tests tagged `@main`. */
function createScreenshotProject(
  name: string,
  viewport: typeof PHONE_VIEWPORT,
  colorScheme: 'light' | 'dark',
  fontScale = 1,
): Project {
  return {
    name: `screenshots-${name}`,
    testDir: 'e2e/screenshots',
    grep: viewport === PHONE_VIEWPORT ? undefined : /@main/,
    use: {
      viewport,
      colorScheme,
      deviceScaleFactor: viewport === PHONE_VIEWPORT ? 2 : 1,
      launchOptions: getLaunchOptions(fontScale),
    },
  };
}

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: WEB_URL,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(1),
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['screenshots/**', 'benchmarks/**'] },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 600_000, workers: 1 },
    createScreenshotProject('light', PHONE_VIEWPORT, 'light'),
    createScreenshotProject('dark', PHONE_VIEWPORT, 'dark'),
    createScreenshotProject('small', SMALL_VIEWPORT, 'light'),
    createScreenshotProject('large-text', SMALL_VIEWPORT, 'light', 1.5),
    createScreenshotProject('landscape', { width: 844, height: 390 }, 'light'),
    createScreenshotProject('tablet', { width: 820, height: 1180 }, 'dark'),
    createScreenshotProject('desktop', { width: 1280, height: 800 }, 'light'),
  ],
  webServer: [
    {
      command: `poetry -C server run python -m dev --reset --port ${API_PORT}`,
      url: `${API_URL}/health`,
      env: { DATABASE_URL: getDatabaseUrl(), WEB_APP_URL: WEB_URL },
      stderr: 'ignore',
      timeout: 120_000,
    },
    {
      command: `serve dev/dist --single --no-compression --no-clipboard --listen tcp://127.0.0.1:${WEB_PORT}`,
      url: WEB_URL,
      env: { NO_UPDATE_CHECK: '1' },
      timeout: 120_000,
    },
  ],
});
