/** Takes the pictures in docs/ and the widget picker's preview. Run by `npm run pictures`. */
import { readFileSync } from 'node:fs';
import { expect, follow, open, test } from '../e2e/support';
import { cumulativeTotals } from '../src/domain/grades/totals';
import { degrees, doc } from '../test/support/builders';
import { printTranscript, SENIOR } from '../test/support/transcripts';

test.use({ deviceScaleFactor: 1.5, viewport: { width: 390, height: 760 } });

const DEGREE = degrees(1);
DEGREE.semesters.at(-1).daysOff = [
  { name: 'Holiday', startDate: '2027-01-18', endDate: '2027-01-18' },
];

const TIMETABLE = [
  'BOT 210 Ferns (4 credits) MWF 9-9:50 East 12',
  'LAT 101 Latin (3 credits) TR 10-11:15 Hall 2',
  'ART 100 Drawing (2 credits) MW 11-12:15 Studio B',
  'BOT 210 lab Thu 12-2pm East 14',
]
  .map((line) => `${line} 2027-01-11 - 2027-04-30`)
  .join('\n');

for (const [name, colorScheme, storedDoc, steps] of [
  ['grades', 'light', DEGREE, ['#tab-grades']],
  ['schedule', 'light', DEGREE, ['#tab-schedule']],
  ['today', 'dark', DEGREE, []],
  [
    'what-if',
    'dark',
    DEGREE,
    [
      '#tab-progress',
      '#open-what-if',
      ['Target cumulative GPA', cumulativeTotals(DEGREE).gpaText],
      'Fill in what I need',
    ],
  ],
  [
    'paste',
    'light',
    doc({ semesters: [] }),
    ['#tab-grades', '#open-paste', ['Transcript', printTranscript(SENIOR, 'tabs')], '#paste-read'],
  ],
  [
    'import',
    'light',
    doc({ semesters: [] }),
    ['#import-timetable', ['Timetable', TIMETABLE], '#paste-read'],
  ],
]) {
  test(name, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await open(page, storedDoc, '/today', '2027-01-20T10:50:00-05:00');
    await follow(page, steps);
    await page.screenshot({ path: `docs/images/${name}.png` });
  });
}

test('widget', async ({ page }) => {
  await page.setViewportSize({ width: 1000, height: 1000 });
  await page.setContent(readFileSync('build/widget.html', 'utf8'));
  await expect(page.locator('#w03')).toContainText('Now');
  await page.locator('main').screenshot({ path: 'docs/images/widget.png' });
  await page.addStyleTag({ content: 'main { background: none !important }' });
  await page
    .locator('#w03')
    .screenshot({ path: 'assets/widget-preview.png', omitBackground: true });
});
