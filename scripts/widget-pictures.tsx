/**
 * Turns the widget's real tree into HTML, for scripts/pictures.spec.ts to photograph. It runs under
 * jest, whose android preset can load the widget library. The result only approximates Android.
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import { busyWeek } from '../test/support/busyWeek';
import { phone, store } from '../test/support/phone';
import { wake } from '../test/support/widget';

const length = (value) => (value === 'match_parent' ? '100%' : `${value}px`);
const sides = ({ top, right, bottom, left }) => [top, right, bottom, left].map(length).join(' ');

function html({ props: p, children }) {
  const style = [
    'box-sizing:border-box;flex:none;max-width:100%;overflow:hidden',
    p.width !== undefined && `width:${length(p.width)}`,
    p.height !== undefined && `height:${length(p.height)}`,
    p.orientation === 'VERTICAL' && (p.gravity & 0x70) === 0x10 && 'justify-content:center',
    p.weight && `flex-grow:${p.weight}`,
    p.margin && `margin:${sides(p.margin)}`,
    p.padding && `padding:${sides(p.padding)}`,
    p.backgroundColor && `background:${p.backgroundColor}`,
    p.borderRadius && `border-radius:${p.borderRadius.topLeft}px`,
    p.orientation &&
      `display:flex;${p.orientation === 'VERTICAL' ? 'flex-direction:column' : 'align-items:center'}`,
    // A TextView's first line is about 1.33 times its size, and each further one 1.17 times.
    p.text &&
      `font:${p.fontWeight ?? 400} ${p.fontSize}px/${p.maxLines > 1 ? 1.22 : 1.33} Roboto,sans-serif;color:${p.color}`,
    p.maxLines === 1 && 'white-space:nowrap;text-overflow:ellipsis',
    p.maxLines > 1 &&
      `display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:${p.maxLines}`,
  ];
  return `<div style="${style.filter(Boolean).join(';')}">${p.text ?? children.map(html).join('')}</div>`;
}

const WEEK = busyWeek([3, 4]);
const SIZES = [
  [110, 110],
  [160, 180],
  [260, 110],
  [330, 200],
];
const STATES = [
  [WEEK, '2027-01-06T09:20'],
  [{ ...WEEK, meetings: WEEK.meetings.slice(0, 1) }, '2027-01-06T12:00'],
  [WEEK, '2027-01-09T09:00'],
  [WEEK, '2027-05-20T09:00'],
  ['unreadable', '2027-05-21T09:00'],
];

test('draws each state at each size', async () => {
  phone.uses24hourClock = false;
  const cells = [];
  for (const [row, [doc, time]] of STATES.entries()) {
    store(doc);
    jest.setSystemTime(new Date(time));
    for (const [column, [width, height]] of SIZES.entries()) {
      const tree = (await wake({ width, height }))[(row + column) % 2 ? 'light' : 'dark'];
      cells.push(
        `<div id="w${row}${column}" style="width:${width}px;height:${height}px">${html(tree)}</div>`,
      );
    }
  }
  mkdirSync('build', { recursive: true });
  const sheet =
    'display:inline-grid;grid-template-columns:repeat(4,auto);gap:12px;padding:12px;background:#7d8aa5';
  writeFileSync(
    'build/widget.html',
    `<meta charset="utf-8"><main style="${sheet}">${cells.join('')}</main>`,
  );
  expect(cells).toHaveLength(STATES.length * SIZES.length);
});
