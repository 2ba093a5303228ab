/** The acceptance checks in a browser. Check 9, the widget, is in test/widget/withApp.test.tsx. */
import { readFileSync } from 'node:fs';
import { course, degrees, doc, graded, meeting } from '../test/support/builders';
import { choose, control, expect, fill, open, stored, tap, tapId, test, upload } from './support';

async function addCourse(page, code, credits, grade) {
  await tap(page, 'Add course');
  await expect(page.getByLabel('Code')).toBeFocused();
  await page.keyboard.type(code);
  await fill(page, 'Credits', credits);
  if (grade === 'Pass') await control(page, 'switch', 'Pass/fail').click();
  await choose(page, grade);
  await tapId(page, 'save');
}

async function expectTotals(page, gpa, earned, attempted) {
  await tap(page, 'Back');
  const figures = {
    'cumulative-gpa': gpa,
    'term-gpa': gpa,
    'earned-credits': earned,
    'term-attempted': attempted,
  };
  for (const [id, text] of Object.entries(figures))
    await expect(page.getByTestId(id)).toHaveText(text);
}

async function plan(page, target) {
  await open(page, doc({ courses: graded('B:12 B:12 B:6') }), '/progress');
  await page.getByTestId('target-input').fill(target);
  await page.getByTestId('planned-input').fill('30');
}

test('acceptance check 1: an empty start', async ({ page }) => {
  await open(page, null);
  await tapId(page, 'scale-4.0');
  await tapId(page, 'onboarding-save');
  await expect(page.getByText('Add your first semester')).toBeVisible();
  await expect(page.getByTestId('cumulative-gpa')).toHaveText('—');
  await expect(page).toHaveURL('/grades');
});

test('acceptance check 2: cumulative GPA', async ({ page }) => {
  await open(page, doc({ semesters: [] }), '/grades');
  await tapId(page, 'add-semester');
  await tapId(page, 'save');
  await addCourse(page, 'CS 101', '3', 'A');
  await addCourse(page, 'CS 102', '4', 'B');
  await expectTotals(page, '3.43', '7', '7');
  await page.reload();
  await expect(page.getByTestId('cumulative-gpa')).toHaveText('3.43');
});

test('acceptance check 3: pass/fail credits', async ({ page }) => {
  await open(page, doc({ courses: graded('A:3 B:4') }), '/semester/s1');
  await addCourse(page, 'PE 100', '2', 'Pass');
  await tap(page, 'Back');
  await tapId(page, 'tab-grades');
  await tapId(page, 'semester-card-s1');
  await expectTotals(page, '3.43', '9', '9');
});

test('acceptance check 4: a failed course', async ({ page }) => {
  await open(page, doc({ courses: graded('A:3 B:4 Pass:2') }), '/grades');
  await tapId(page, 'semester-card-s1');
  await addCourse(page, 'CS 103', '3', 'F');
  await expectTotals(page, '2.40', '9', '12');
});

test('acceptance check 5: a change of scale', async ({ page }) => {
  await open(page, doc({ settings: { scale: '4.3' }, courses: graded('A+:3') }), '/grades');
  await tapId(page, 'open-settings');
  await tapId(page, 'scale-4.0');
  await expect(page.getByTestId('dialog')).toContainText('1 grade will change');
  await tapId(page, 'dialog-confirm');
  await expectTotals(page, '4.00', '3', '3');
  expect((await stored(page)).courses[0].grade).toBe('A');
});

test('acceptance check 6: a reachable target', async ({ page }) => {
  await plan(page, '3.5');
  await expect(page.getByTestId('planner-points')).toHaveText('4.00');
  await expect(page.getByTestId('planner-letter')).toHaveText('A');
});

test('acceptance check 7: a target out of reach', async ({ page }) => {
  await plan(page, '3.9');
  await expect(page.getByTestId('planner-result')).toContainText('Not reachable');
});

for (const [locale, timezoneId, time, shown] of [
  ['en-US', 'Pacific/Kiritimati', '2027-01-06T00:30:00+14:00', '10:00–11:15 AM'],
  ['en-GB', 'Pacific/Pago_Pago', '2027-01-06T23:30:00-11:00', '10:00–11:15'],
]) {
  test.describe(timezoneId, () => {
    test.use({ locale, timezoneId });

    test('acceptance check 8: the Today tab', async ({ page }) => {
      const courses = [
        course({ id: 'c', color: '#be185d', professor: 'Instructor A', location: 'Hall 4' }),
      ];
      await open(
        page,
        doc({ courses, meetings: [meeting('c', 3, '10:00', '11:15', { id: 'm' })] }),
        '/',
        time,
      );
      const row = page.getByTestId('today-row-m');
      for (const text of [shown, 'Hall 4', 'Instructor A'])
        await expect(row.getByText(text, { exact: true })).toBeVisible();
      await expect(row.getByTestId('color-bar')).toHaveCSS('background-color', 'rgb(190, 24, 93)');
    });
  });
}

test('acceptance check 10: category progress', async ({ page }) => {
  await open(page, doc({ courses: graded('A:3') }), '/progress');
  await tapId(page, 'open-settings');
  await fill(page, 'Major minimum', '40');
  await tap(page, 'Back');
  await expect(page.getByTestId('credits-major')).toHaveText('3/40');
});

test('acceptance check 11: the backup round trip', async ({ page }) => {
  const degree = degrees(1);
  await open(page, degree, '/settings');
  const downloading = page.waitForEvent('download');
  await tapId(page, 'export-backup');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('gpa-backup-2027-01-06.json');
  await tapId(page, 'erase-data');
  await tapId(page, 'dialog-confirm');
  await expect(page.getByTestId('restore-backup')).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  await upload(page, 'restore-backup', readFileSync(await download.path()));
  await tapId(page, 'dialog-confirm');
  await expect(page.getByTestId('semester-card-s8')).toBeVisible();
  expect(await stored(page)).toEqual(degree);
});

for (const order of [
  ['Start', 'End'],
  ['End', 'Start'],
]) {
  test(`acceptance check 12: time validation, with ${order[0]} set first`, async ({ page }) => {
    await open(page, doc({ courses: [course({ id: 'c' })] }), '/course/c');
    await tap(page, 'Add class');
    await control(page, 'checkbox', 'Monday').click();
    for (const label of order) await fill(page, label, label === 'Start' ? '10:00' : '09:00');
    await tapId(page, 'save');
    await expect(page.getByTestId('field-error')).toHaveText('End must be after the start.');
    expect((await stored(page)).meetings).toEqual([]);
  });
}
