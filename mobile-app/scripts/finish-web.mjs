// Makes an exported web build installable and able to start with no signal: `finish-web.mjs FOLDER`.
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import process from 'node:process';

import { generateSW } from 'workbox-build';

const require = createRequire(import.meta.url);
const { expo } = require('../app.json');
const { colors } = require('../src/constants/theme.json');
const folder = resolve(process.argv[2]);

const manifest = {
  id: '/',
  name: expo.name,
  short_name: 'Air Desa',
  lang: expo.web.lang,
  start_url: '/',
  display: 'standalone',
  background_color: colors.ground,
  theme_color: colors.ground,
  icons: [192, 512].map((side) => ({
    src: `/icon-${side}.png`,
    sizes: `${side}x${side}`,
    type: 'image/png',
    purpose: 'any maskable',
  })),
};
await writeFile(join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));

const head = `<link rel="manifest" href="/manifest.webmanifest"><link rel="apple-touch-icon" href="/icon-192.png"><meta name="theme-color" content="${colors.ground}">`;
const page = join(folder, 'index.html');
const html = await readFile(page, 'utf8');
// Without this a phone's keyboard covers the button at the foot of a form.
const resizing = html.replace('initial-scale=1', '$&, interactive-widget=resizes-content');
await writeFile(page, resizing.replace('</head>', `${head}$&`));

const { warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,woff2,ttf,png,ico,webmanifest}'],
  // The default leaves out node_modules, which is where the export puts the fonts.
  globIgnores: [],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}(@\dx)?\.\w+$/,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|p|demo)\//],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: join(folder, 'sw.js'),
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
