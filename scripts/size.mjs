// Prints the size of the Android export in build/phones, and fails when it is over budget.
import { readFileSync, statSync } from 'node:fs';

const FOLDER = 'build/phones';
const { bundle, assets } = JSON.parse(readFileSync(`${FOLDER}/metadata.json`, 'utf8')).fileMetadata
  .android;
const megabytes = (files) =>
  [...new Set(files)].reduce((sum, file) => sum + statSync(`${FOLDER}/${file}`).size, 0) / 1e6;

for (const [name, size, budget] of [
  ['Android export', megabytes([bundle, ...assets.map((asset) => asset.path)]), 4.28],
  ['Android bytecode', megabytes([bundle]), 3.77],
]) {
  console.log(`${name}: ${size.toFixed(2)} MB of ${budget} MB`);
  if (size > budget) process.exitCode = 1;
}
