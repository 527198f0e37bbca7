/**
 * Builds the production bundles, and fails if one holds development or test code or if the web's is too large.
 * The arguments select platforms. The web build calls the API of the end-to-end tests, which reload it offline.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { API_PORT, API_URL } from '../e2e/support/environment';

const OUTPUT_DIRECTORY = 'build/production';
/** Metro caches the API address in the temporary directory, so each address needs its own. */
const TEMPORARY_DIRECTORY = path.join(tmpdir(), `picot-bundles-${API_PORT}`);
const PLATFORMS = process.argv.length > 2 ? process.argv.slice(2) : ['ios', 'android', 'web'];
const MAX_WEB_MEGABYTES = 1.2;
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|src\/domain\/testing)\/|^\/?src\/.*\.test\.tsx?$/;

function measureGzippedMegabytes(bundleDirectory: string): number {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => gzipSync(readFileSync(path.join(bundleDirectory, fileName)), { level: 9 }))
    .reduce((sum, bytes) => sum + bytes.length / 1e6, 0);
}

mkdirSync(TEMPORARY_DIRECTORY, { recursive: true });
const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'expo',
  ['export', ...platformOptions, '--source-maps', '--no-bytecode', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL, TMPDIR: TEMPORARY_DIRECTORY },
  },
);
if (PLATFORMS.includes('web')) {
  execFileSync('tsx', ['scripts/build-service-worker.ts', OUTPUT_DIRECTORY], { stdio: 'inherit' });
}

for (const platform of PLATFORMS) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
  if (!sources.includes('/src/start-app.tsx')) throw new Error(`The ${platform} bundle lacks /src/start-app.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  const megabytes = measureGzippedMegabytes(bundleDirectory);
  const size = `${megabytes.toFixed(3)} MB of JavaScript gzipped`;
  if (platform === 'web' && megabytes > MAX_WEB_MEGABYTES) {
    throw new Error(`The web bundle has ${size}, more than ${MAX_WEB_MEGABYTES} MB`);
  }
  console.log(`${platform}: ${size}, ${sources.length} modules, none from dev/ or tests`);
}
