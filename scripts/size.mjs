// Prints the size of the build named by the argument, and fails when it is over budget.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

function androidSizes() {
  const folder = 'build/phones';
  const { bundle, assets } = JSON.parse(readFileSync(`${folder}/metadata.json`, 'utf8'))
    .fileMetadata.android;
  const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...files].map((file) => statSync(`${folder}/${file}`).size);
}

const webSizes = () =>
  readdirSync('dist', { recursive: true })
    .map((file) => path.join('dist', file))
    .filter((file) => statSync(file).isFile())
    .map((file) => gzipSync(readFileSync(file)).length);

const BUILDS = {
  android: { title: 'Android export', budget: 4.28, sizes: androidSizes },
  web: { title: 'Web folder, gzipped', budget: 0.9, sizes: webSizes },
};

const { title, budget, sizes } = BUILDS[process.argv[2] ?? 'android'];
const megabytes = sizes().reduce((sum, size) => sum + size, 0) / 1e6;

console.log(`${title}: ${megabytes.toFixed(2)} MB of ${budget} MB`);
if (megabytes > budget) process.exitCode = 1;
