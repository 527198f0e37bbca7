/** Builds the production bundles for iOS, Android and web, and fails if one holds development or test code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/production';
const PLATFORMS = ['ios', 'android', 'web'];
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|src\/domain\/testing)\/|^\/?src\/.*\.test\.tsx?$/;

execFileSync(
  'expo',
  ['export', '--platform', 'all', '--source-maps', '--no-bytecode', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.picot.example' },
  },
);

for (const platform of PLATFORMS) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
  if (!sources.includes('/src/start-app.tsx')) throw new Error(`The ${platform} bundle lacks /src/start-app.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or tests`);
}
