/** Two touches 120 ms apart, on every control that opens or closes something. */
import { degrees, doc, graded } from '../test/support/builders';
import { FIRST_YEAR } from '../test/support/firstYear';
import { THIRDS_TRANSCRIPT } from '../test/support/transcripts';
import { control, expect, open, test } from './support';

const DEGREE = degrees(1);
const ONE_COURSE = doc({ courses: graded('A:3') });
const NO_CURRENT = {
  ...DEGREE,
  meetings: [],
  semesters: DEGREE.semesters.map((s) => ({ ...s, isCurrent: false })),
};

const id = (testId) => (page) => page.getByTestId(testId).filter({ visible: true });
const button = (name) => (page) => page.getByRole('button', { name }).first();
const radio = (name) => (page) => control(page, 'radio', name);

/** From a document and a path, each control in turn is tapped twice. */
const JOURNEYS = {
  onboarding: [
    null,
    '/',
    id('onboarding-save'),
    id('add-semester'),
    id('save'),
    button('Add course'),
  ],
  'deleting a semester': [
    ONE_COURSE,
    '/semester/s1',
    button('Delete semester'),
    id('dialog-cancel'),
    button('Delete semester'),
    id('dialog-confirm'),
    id('undo'),
  ],
  grades: [
    DEGREE,
    '/grades',
    id('semester-card-s8'),
    button(/^Grade for/),
    radio('B'),
    button('Dismiss'),
    button('Timetable'),
    button('Back'),
    button('Edit semester'),
    button(/^Days off/),
    button('Add a day off'),
    button('Remove day off 1'),
    id('save'),
    button('Edit semester'),
    button('Back'),
    button('Cell Biology'),
    button('Edit course'),
    id('save'),
    button('Delete course'),
    id('dialog-confirm'),
  ],
  timetable: [
    DEGREE,
    '/today',
    button('Make today a day off'),
    id('dialog-cancel'),
    id('today-row-m79'),
    button('Add class'),
    button('Back'),
    button(/^Cancel or restore/),
    id('dialog-confirm'),
    id('class-row-m78'),
    button(/^Repeats/),
    radio('Once'),
    button('Delete class'),
    id('dialog-confirm'),
    button('Back'),
    id('tab-schedule'),
    id('meeting-block-m81'),
    button('Move this one'),
    button('Back'),
    button('Back'),
    button('Add class'),
    radio('New course'),
    button('Back'),
    id('dialog-cancel'),
    button('Back'),
    id('dialog-confirm'),
    id('tab-progress'),
    id('tab-today'),
  ],
  settings: [
    DEGREE,
    '/today',
    id('open-settings'),
    id('scale-4.5'),
    id('dialog-confirm'),
    id('undo'),
    id('erase-data'),
    id('dialog-cancel'),
    id('erase-data'),
    id('dialog-confirm'),
  ],
  "the school's rules": [
    DEGREE,
    '/grades',
    button(/^Add earlier/),
    button(/^By category/),
    button('Back'),
    id('semester-card-s8'),
    button(/^Grade for/),
    button('Other…'),
    button('Add D−'),
    button('Remove C+'),
    button('Add a grade'),
    button('Remove grade'),
    id('save'),
    button(/^C\+ becomes/),
    id('dialog-confirm'),
  ],
  'what if': [
    FIRST_YEAR,
    '/progress',
    id('open-what-if'),
    button(/^Expected grade for BIO/),
    radio('B'),
    button('Clear expected grades'),
    id('undo'),
  ],
  paste: [
    DEGREE,
    '/grades',
    id('open-paste'),
    async (page) => {
      await page.getByTestId('paste-text').fill(THIRDS_TRANSCRIPT);
      return id('paste-read')(page);
    },
    id('paste-adopt-rules'),
    button('Edit Fall 2024'),
    button('Leave this semester out'),
    button(/^CS 210/),
    button('Leave this course out'),
    id('save'),
  ],
  'importing a timetable': [
    doc({ semesters: [] }),
    '/schedule',
    id('import-timetable'),
    async (page) => {
      await page.getByTestId('paste-text').fill('BOT 210 MW 9-9:50\nLAT 101 TR 11-12:15');
      return id('paste-read')(page);
    },
    button('Edit Spring 2027'),
    id('scheduled-LAT 101'),
    id('save'),
  ],
  'the current semester': [
    NO_CURRENT,
    '/today',
    button('Start a new semester'),
    button('Back'),
    button('Choose an existing one'),
    button('Fall 2026'),
  ],
  'the notice': [
    '{"cut',
    '/',
    button('Try again'),
    id('dialog-confirm'),
    button('Discard'),
    id('dialog-confirm'),
  ],
};

/** Lists the controls that each touch reaches. */
function recordTouches() {
  window.reached = [];
  addEventListener(
    'click',
    ({ target }) =>
      window.reached.push(
        target.closest('button, input, textarea, [tabindex="0"][role], [data-testid^=free-time]'),
      ),
    true,
  );
}

async function doubleTap(page, target, across) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await page.evaluate(() => (window.reached = []));
  await page.touchscreen.tap(x + width * across, y + height / 2);
  await page.waitForTimeout(120);
  await page.touchscreen.tap(x + width * across - 3, y + height / 2 + 3);
}

test.use({ hasTouch: true });

for (const [width, height, across] of [
  [320, 568, 0.5],
  [360, 740, 0.75],
  [390, 844, 0.3],
]) {
  for (const [name, [start, path, ...targets]] of Object.entries(JOURNEYS)) {
    test(`${name} at ${width}×${height}: no second touch reaches another control`, async ({
      page,
    }) => {
      await page.setViewportSize({ width, height });
      await page.addInitScript(recordTouches);
      await open(page, start, path);
      for (const target of targets) {
        await doubleTap(page, await target(page), across);
        const controls = await page.evaluate(() =>
          [...new Set(window.reached.filter(Boolean))].map((c) => c.outerHTML.slice(0, 80)),
        );
        expect(controls).toHaveLength(1);
        await expect(page.getByTestId('double-tap-shield')).toHaveCount(0);
      }
    });
  }
}

test('a quick tap elsewhere, or again on a stepper, works as usual', async ({ page }) => {
  await open(page, doc({ semesters: [] }), '/edit-semester');
  await doubleTap(page, control(page, 'button', 'Previous term'), 0.5);
  await expect(page.getByTestId('semester-name')).toHaveValue('Fall 2026');

  await open(page, ONE_COURSE, '/semester/s1');
  await control(page, 'button', 'Add course').tap();
  const back = await control(page, 'button', 'Back').boundingBox();
  await page.touchscreen.tap(back.x + 20, back.y + 20);
  await expect(page.getByTestId('semester-gpa')).toBeVisible();
});
