// Writes the service worker that keeps a web folder for use offline.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';

/** A pattern for any one route, without a leading slash. */
export const ROUTES = Object.values(JSON.parse(readFileSync('src/navigation/paths.json', 'utf8')))
  .map((route) => route.replace(/:\w+/g, '[^/]+'))
  .join('|');

export async function writeWorker(folder) {
  // With a hash on each file, an update that meets a half-uploaded folder fails as a whole.
  const withIntegrity = (entry) => {
    const hash = createHash('sha256').update(readFileSync(path.join(folder, entry.url)));
    return { ...entry, integrity: `sha256-${hash.digest('base64')}` };
  };
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['index.html', 'manifest.json', 'favicon.ico', '{assets,icons}/*'],
    maximumFileSizeToCacheInBytes: 10e6,
    manifestTransforms: [(entries) => ({ manifest: entries.map(withIntegrity) })],
    navigateFallback: 'index.html',
    // Other pages under the same path are left to the host.
    navigateFallbackAllowlist: [new RegExp(`/(?:${ROUTES})(?:\\?|$)`)],
    // A shared link often gains a query, which never chooses a file here.
    ignoreURLParametersMatching: [/./],
    // A new version waits until every window of the old one has closed.
    skipWaiting: false,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
