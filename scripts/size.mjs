// Prints the size of the Android export in build/phones, and fails when it is over budget.
import { readFileSync, statSync } from 'node:fs';

const FOLDER = 'build/phones';
const BUDGET_MB = 4.28;
const { bundle, assets } = JSON.parse(readFileSync(`${FOLDER}/metadata.json`, 'utf8')).fileMetadata
  .android;
const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
const megabytes =
  [...files].reduce((sum, file) => sum + statSync(`${FOLDER}/${file}`).size, 0) / 1e6;

console.log(`Android export: ${megabytes.toFixed(2)} MB of ${BUDGET_MB} MB`);
if (megabytes > BUDGET_MB) process.exitCode = 1;
