import path from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_CACHED_FILE_BYTES = 100_000_000;

/** Writes a service worker that caches every file of the browser build in `buildDirectory`. */
export async function writeServiceWorker(buildDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(buildDirectory, 'service-worker.js'),
    globDirectory: buildDirectory,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
    // A file with a hash in its name can come from the HTTP cache, so it is downloaded once.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`Workbox reported: ${warnings.join(' ')}`);
}
