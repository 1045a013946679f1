// Adds to an exported web build what lets a browser install it and open it offline.
// The dev server never runs this, so it has no service worker.

import { createHash } from 'node:crypto';
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import { COLOURS } from '../src/theme/colours.js';

const FOLDER = 'dist/web';
const inBuild = (name) => path.join(FOLDER, name);

const ICONS = [
  { src: 'badge.png', sizes: '512x512', purpose: 'any' },
  { src: 'icon.png', sizes: '1024x1024', purpose: 'maskable' },
];

const MANIFEST = {
  name: 'Tsukimekuri 月めくり',
  short_name: '月めくり',
  id: '/',
  start_url: '/',
  display: 'standalone',
  background_color: COLOURS.light.page,
  theme_color: COLOURS.light.page,
  icons: ICONS.map((icon) => ({ ...icon, type: 'image/png' })),
};

const files = await readdir(FOLDER, { recursive: true });

// Month waits for every font, so they are fetched beside the scripts and not after them.
const fontTags = files
  .filter((file) => file.endsWith('.ttf'))
  .map(
    (file) => `<link rel="preload" as="font" href="/${file.replaceAll('\\', '/')}" crossorigin />`,
  );

const TAGS = `
  ${fontTags.join('\n  ')}
  <link rel="manifest" href="/manifest.json" />
  <link rel="apple-touch-icon" href="/icon.png" />
  <script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))</script>`;

for (const { src } of ICONS) await copyFile(`assets/${src}`, inBuild(src));
await writeFile(inBuild('manifest.json'), JSON.stringify(MANIFEST));
const page = (await readFile(inBuild('index.html'), 'utf8')).replace('</head>', `${TAGS}</head>`);
await writeFile(inBuild('index.html'), page);

const { count, warnings } = await generateSW({
  globDirectory: FOLDER,
  globPatterns: ['**/*'],
  // The default would leave out the router's images, which lie under assets/node_modules.
  globIgnores: ['**/*.map', 'metadata.json'],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  swDest: inBuild('sw.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  // The page comes from the network first, so a new release shows at the next load. What it loads
  // is kept too: once it has upgraded the data, the older release must not come back offline.
  directoryIndex: null,
  runtimeCaching: [
    {
      // A file that is opened by itself, such as the icon, must not be kept as the page.
      urlPattern: ({ request, url }) => request.mode === 'navigate' && !url.pathname.includes('.'),
      handler: 'NetworkFirst',
      options: {
        cacheName: `page-${createHash('sha1').update(page).digest('hex')}`,
        networkTimeoutSeconds: 4,
        plugins: [{ cacheKeyWillBeUsed: async () => '/' }],
        precacheFallback: { fallbackURL: '/index.html' },
      },
    },
    {
      urlPattern: ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
      handler: 'CacheFirst',
      // With room for less than a release, its last screens would push out its first script.
      options: { cacheName: 'next-release', expiration: { maxEntries: 2 * files.length } },
    },
  ],
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`${FOLDER} keeps ${count} files for use offline.`);
