/** Four years in one record, on a moving clock. At each stage every screen is held to a separate ledger. */
import { readFileSync } from 'node:fs';
import { shiftDate } from '../src/domain/timetable/dates';
import { Ledger, THIRDS } from './ledger';
import { expect, follow, open, stored, tapId, test, upload } from './support';

/** Each starts on a Monday. */
const TERMS = {
  'Fall 2027': ['2027-08-30', '2027-12-10'],
  'Spring 2028': ['2028-01-17', '2028-04-28'],
  'Fall 2028': ['2028-08-28', '2028-12-08'],
  'Spring 2029': ['2029-01-15', '2029-04-27'],
  'Fall 2029': ['2029-08-27', '2029-12-07'],
  'Spring 2030': ['2030-01-14', '2030-04-26'],
  'Fall 2030': ['2030-08-26', '2030-12-06'],
  'Spring 2031': ['2031-01-13', '2031-04-25'],
};

async function openOn(page, date, path) {
  await page.clock.setFixedTime(new Date(`${date}T12:00:00Z`));
  await page.goto(path);
}

const openSemester = (page, name) =>
  page
    .getByTestId(/^semester-card-/)
    .filter({ hasText: name })
    .click();

async function expectFigures(page, ledger) {
  const terms = [...new Set(ledger.rows.map(({ term }) => term))].reverse();
  await page.goto('/progress');
  await follow(page, [{ 'credits-total': `${ledger.earned}/120` }, '#tab-grades']);
  await follow(page, [
    {
      'cumulative-gpa': ledger.gpa,
      'earned-credits': String(ledger.earned),
      'term-gpa': terms.map((term) => ledger.termGpa(term)),
    },
  ]);
  for (const term of terms.slice(0, 2)) {
    await openSemester(page, term);
    await expect(page.getByText(`Cumulative GPA ${ledger.gpa}`, { exact: true })).toBeVisible();
    await follow(page, [{ 'semester-gpa': ledger.termGpa(term) }, 'Back']);
  }
}

/** Imports the timetable ten days ahead. On the first morning, Today has it with no tap. */
async function startTerm(page, ledger, term, courses) {
  const [start, end] = TERMS[term];
  const lines = Object.entries(courses).map(
    ([code, credits], n) =>
      `${code} (${credits} credits) MW ${9 + n}:00-${9 + n}:50 Hall ${n + 1} ${start} - ${end}`,
  );
  await openOn(page, shiftDate(start, -10), '/settings');
  await tapId(page, 'settings-import-timetable');
  await follow(page, [
    ['Timetable', lines.join('\n')],
    '#paste-read',
    { 'paste-verdict': new RegExp(`^${term}`) },
    '#save',
  ]);
  ledger.enrol(term, courses);
  await expect.poll(async () => (await stored(page)).courses.length).toBe(ledger.rows.length);
  await openOn(page, start, '/today');
  await expect(page.getByTestId(/^today-row-/)).toContainText(Object.keys(courses));
  await tapId(page, 'tab-schedule');
  await expect(page.getByText(`${term} · Week 1`)).toBeVisible();
  await expect(page.getByTestId(/^meeting-block-/)).toHaveCount(2 * lines.length);
}

async function typeGrades(page, ledger, term, grades) {
  await openOn(page, shiftDate(TERMS[term][1], 7), '/grades');
  await openSemester(page, term);
  for (const [code, grade] of Object.entries(grades))
    await follow(page, [`Grade for ${code}: In progress`, grade.replace('-', '−')]);
  ledger.grade(term, grades);
  await follow(page, [{ 'semester-gpa': ledger.termGpa(term) }]);
  await expectFigures(page, ledger);
}

async function pasteGrades(page, ledger, term, grades, ...termsBefore) {
  ledger.grade(term, grades);
  await openOn(page, shiftDate(TERMS[term][1], 14), '/grades');
  await follow(page, [
    '#open-paste',
    ['Transcript', ledger.transcript(...termsBefore, term)],
    '#paste-read',
  ]);
  await follow(page, [
    { 'paste-verdict': /^It matches/, 'paste-plan': /^\d grades filled in/ },
    '#save',
    { 'cumulative-gpa': ledger.gpa },
  ]);
  await expectFigures(page, ledger);
}

test('one whole degree, from an empty start to a new phone', async ({ page, browser }) => {
  test.setTimeout(600_000);
  const ledger = new Ledger();

  await test.step('earlier credits', async () => {
    await open(page, null, '/', '2027-08-15T12:00:00Z');
    await follow(page, [
      '#onboarding-save',
      'Add earlier credits or a GPA',
      ['GPA', '3.5'],
      ['Graded credits', '8'],
      '#save',
      { 'cumulative-gpa': '3.50' },
    ]);
    ledger.earlier = { credits: 8, points: 8 * 350 };
    await expectFigures(page, ledger);
  });

  await test.step('a first term, with a moved class and a failed course', async () => {
    await startTerm(page, ledger, 'Fall 2027', {
      'MATH 151': 4,
      'CHEM 110': 4,
      'ART 100': 3,
      'LAT 101': 6,
    });
    await page
      .getByTestId(/^meeting-block-/)
      .first()
      .click();
    await follow(page, [
      'Move this one',
      ['Date', '2027-08-31'],
      '#save',
      { 'one-date': /Tuesday, August 31/ },
    ]);
    await openOn(page, '2027-08-30', '/today');
    await expect(page.getByTestId(/^today-row-/)).toContainText(['CHEM 110', 'ART 100', 'LAT 101']);
    await openOn(page, '2027-08-31', '/today');
    await expect(page.getByTestId(/^today-row-/)).toHaveText([/MATH 151/]);
    await typeGrades(page, ledger, 'Fall 2027', {
      'MATH 151': 'F',
      'CHEM 110': 'B+',
      'ART 100': 'A',
    });
  });

  await test.step('a repeat and a full-year course, with the typed grades pasted again', async () => {
    await startTerm(page, ledger, 'Spring 2028', { 'MATH 151': 4, 'LAT 101': 6, 'HIST 200': 3 });
    await follow(page, [
      '#tab-grades',
      { 'unsettled-repeat': /MATH 151/ },
      '#unsettled-repeat',
      '#repeat-best',
    ]);
    await follow(page, [
      { 'unsettled-repeat': /LAT 101/ },
      '#unsettled-repeat',
      '#repeat-latest',
      { 'unsettled-repeat': [] },
    ]);
    await expectFigures(page, ledger);
    await pasteGrades(
      page,
      ledger,
      'Spring 2028',
      { 'MATH 151': 'D', 'LAT 101': 'A-', 'HIST 200': 'B' },
      'Fall 2027',
    );
  });

  await test.step("a third attempt, and the school's own rules", async () => {
    await startTerm(page, ledger, 'Fall 2028', { 'MATH 151': 4, 'CS 201': 4, 'BIO 120': 4 });
    await typeGrades(page, ledger, 'Fall 2028', {
      'MATH 151': 'B',
      'CS 201': 'A-',
      'BIO 120': 'B-',
    });
    await follow(page, [
      '#open-settings',
      '#scale-own',
      'Templates: 10-point, thirds and more',
      'Thirds to 4.0',
      '#save',
      '#dialog-confirm',
    ]);
    await expect.poll(async () => (await stored(page)).settings.scale).toBe('own');
    ledger.points = THIRDS;
    await expectFigures(page, ledger);
  });

  for (const [n, term] of Object.keys(TERMS).slice(3).entries()) {
    await test.step(`${term}, with a target`, async () => {
      const codes = ['CS', 'MATH', 'PHIL', 'ECON'].map((subject) => `${subject} ${300 + n}`);
      await startTerm(
        page,
        ledger,
        term,
        Object.fromEntries(codes.map((code) => [code, code.startsWith('CS') ? 5 : 4])),
      );
      await follow(page, [
        '#tab-progress',
        ['Target GPA', '3.4'],
        'This term',
        { 'planner-points': ledger.needed(340, 17) },
      ]);
      await follow(page, [
        '#open-what-if',
        { 'what-if-verdict': new RegExp(`^Average ${ledger.needed(340, 17)}`) },
      ]);
      const letters = ['A', 'B+', 'A-', 'B', 'B+'];
      await pasteGrades(
        page,
        ledger,
        term,
        Object.fromEntries(codes.map((code, at) => [code, letters[(at + n) % letters.length]])),
      );
    });
  }

  await test.step('a new phone, from a backup', async () => {
    await tapId(page, 'open-settings');
    const downloading = page.waitForEvent('download');
    await tapId(page, 'export-backup');
    const backup = readFileSync(await (await downloading).path());
    const newPhone = await (await browser.newContext()).newPage();
    await open(newPhone, null, '/', '2031-05-20T12:00:00Z');
    await upload(newPhone, 'restore-backup', backup);
    await tapId(newPhone, 'dialog-confirm');
    await expect.poll(() => stored(newPhone)).toEqual(await stored(page));
    await expectFigures(newPhone, ledger);
    await newPhone.getByTestId('tab-progress').click();
    await expect(newPhone.getByText('All credits earned')).toBeVisible();
  });
});
