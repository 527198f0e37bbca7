/** Adds `service-worker.js` to the web export in the directory of the first argument, so that the app reloads offline. */
import path from 'node:path';

import { generateSW } from 'workbox-build';

/** Above the size of CanvasKit, the largest file. */
const MAX_FILE_BYTES = 20 * 1024 * 1024;

async function buildServiceWorker(outputDirectory: string): Promise<void> {
  const { count, size, warnings } = await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // The default ignores `node_modules`, under which Expo exports fonts and WebAssembly.
    globIgnores: ['metadata.json', '**/*.map'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    // A file with a content hash in its name can come from the HTTP cache instead of a second download.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(outputDirectory, 'service-worker.js'),
  });
  if (warnings.length > 0) throw new Error(`Workbox did not precache every file: ${warnings.join(' ')}`);
  console.log(`service-worker.js precaches ${count} files, ${(size / 1e6).toFixed(1)} MB`);
}

void buildServiceWorker(process.argv[2]);
