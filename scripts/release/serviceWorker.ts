import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const LARGEST_FILE_BYTES = 10_000_000;

/**
 * A new release downloads in the background and then waits, so an open page never loses the chunks that it needs.
 * It takes over at the next page load, and every open tab reloads with it.
 */
const REGISTRATION = `<script>
if ('serviceWorker' in navigator) {
  const workers = navigator.serviceWorker;
  let controlled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (controlled) location.reload();
    controlled = true;
  });
  workers.getRegistration().then((found) => found?.waiting?.postMessage({ type: 'SKIP_WAITING' }), console.warn);
  addEventListener('load', () => workers.register('/sw.js').catch(console.warn));
}
</script>`;

/** Makes an exported web build start with no network. The dev server's page never has this, so it is never cached. */
export async function addServiceWorker(folder: string): Promise<void> {
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${REGISTRATION}</head>`));
  const { warnings, count, size } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['index.html', '{_expo,assets}/**/*.{js,css,woff2,png}'],
    // The default leaves out any node_modules folder, which is where Expo puts the fonts.
    globIgnores: ['_expo/static/js/{ios,android}/**'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    navigateFallback: '/index.html',
    // Firebase Authentication's pages, such as the one that resets a password, can share the app's domain.
    navigateFallbackDenylist: [/^\/__\//],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The web app would not start offline. ${warnings.join(' ')}`);
  console.log(`The service worker keeps ${count} files (${(size / 1e6).toFixed(1)} MB)`);
}
