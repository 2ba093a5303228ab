// Turns Expo's export in build/web into dist/, a folder that installs from any path of any host.
import { generateImageAsync } from '@expo/image-utils';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROUTES, writeWorker } from './web-worker.mjs';

const EXPORT = 'build/web';
const FOLDER = 'dist';
const ICONS = [
  ['round-192', 'assets/splash.png', 192],
  ['round-512', 'assets/splash.png', 512],
  ['maskable-512', 'assets/icon.png', 512],
  ['apple-180', 'assets/icon.png', 180],
];

const read = (file) => readFileSync(file, 'utf8');
const write = (name, content) => writeFileSync(path.join(FOLDER, name), content);
const { name } = JSON.parse(read('app.json')).expo;
const { description } = JSON.parse(read('package.json'));

/**
 * Expo's URLs start at the host's root, and pass through `_expo` and `node_modules`, which some
 * hosts don't publish. The files' names hold their hashes, so one folder can take them all.
 */
const movedUrl = (url) => `assets/${path.posix.basename(url)}`;

function copyBundleAndAssets() {
  const urls = readdirSync(EXPORT, { recursive: true })
    .map((file) => `/${file.replaceAll(path.sep, '/')}`)
    .filter((url) => /^\/(_expo|assets)\/.*[0-9a-f]{32}/.test(url));
  const withMovedUrls = (code) =>
    urls.reduce((text, url) => text.replaceAll(`"${url}"`, `"${movedUrl(url)}"`), code);
  for (const url of urls) {
    const file = EXPORT + url;
    write(movedUrl(url), url.endsWith('.js') ? withMovedUrls(read(file)) : readFileSync(file));
  }
}

function writePage() {
  const scripts = [...read(`${EXPORT}/index.html`).matchAll(/<script src="([^"]+)"/g)];
  if (scripts.length !== 1) throw new Error(`Expected one entry script, not ${scripts.length}`);
  const fonts = readdirSync(`${FOLDER}/assets`).filter((file) => file.endsWith('.ttf'));
  const values = {
    NAME: name,
    DESCRIPTION: description,
    ROUTES,
    BUNDLE: movedUrl(scripts[0][1]),
    FONTS: fonts.map(movedUrl).join(),
  };
  const page = read('web/index.html').replace(/%([A-Z]+)%/g, (_, key) => values[key]);
  write('index.html', page);
  // Many hosts answer an unknown address with this file, so a first visit to a deep link opens.
  write('404.html', page);
}

async function writeManifestAndIcons() {
  const manifest = JSON.parse(read('web/manifest.json'));
  write('manifest.json', JSON.stringify({ name, short_name: name, description, ...manifest }));
  for (const [icon, src, size] of ICONS) {
    const { source } = await generateImageAsync(
      { projectRoot: process.cwd(), cacheType: 'web-icons' },
      { src, width: size, height: size, resizeMode: 'contain', backgroundColor: 'transparent' },
    );
    write(`icons/${icon}.png`, source);
  }
}

rmSync(FOLDER, { recursive: true, force: true });
for (const part of ['assets', 'icons']) mkdirSync(path.join(FOLDER, part), { recursive: true });
for (const file of ['favicon.ico', 'metadata.json'])
  cpSync(`${EXPORT}/${file}`, `${FOLDER}/${file}`);
copyBundleAndAssets();
writePage();
await writeManifestAndIcons();
await writeWorker(FOLDER);
