// Draws the app's icons into assets/: a mortarboard inside the dashed ring that marks the app.
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium.mjs';

const mark = (scale) => `
  <g transform="translate(50 50) scale(${scale})" fill="#fff" stroke="#fff" stroke-linejoin="round" stroke-linecap="round">
    <circle r="44" fill="none" stroke-width="3" pathLength="160" stroke-dasharray="5 5"/>
    <path d="M0 -21 L29 -7 L0 7 L-29 -7 Z" stroke-width="4"/>
    <path d="M-16 6 L0 14 L16 6 V16 Q0 27 -16 16 Z" stroke-width="3"/>
    <path d="M26 -6 V11" stroke-width="2.5"/><circle cx="26" cy="13" r="2.5"/>
  </g>`;

const ICONS = [
  ['icon', 1024, `<rect width="100" height="100" fill="#2f5fd0"/>${mark(0.85)}`],
  ['mark', 1024, mark(0.58)],
  ['splash', 512, `<circle cx="50" cy="50" r="50" fill="#2f5fd0"/>${mark(0.92)}`],
];

const browser = await chromium.launch(launchOptions);
for (const [name, size, shapes] of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
