import { readFileSync } from 'node:fs';
import { course, degrees, doc, meeting } from '../test/support/builders';
import { busyWeek } from '../test/support/busyWeek';
import { FIRST_YEAR } from '../test/support/firstYear';
import { choose, control, expect, fill, open, stored, tap, tapId, test, upload } from './support';

test('the grid opens on the classes, marks clashes, and prefills a tapped slot', async ({
  page,
}) => {
  const meetings = [
    meeting('c', 1, '14:00', '17:00', { id: 'a' }),
    meeting('c', 1, '15:00', '16:00', { id: 'b' }),
    meeting('c', 2, '15:00', '16:00', { id: 'c' }),
  ];
  await page.setViewportSize({ width: 320, height: 568 });
  await open(page, doc({ courses: [course({ id: 'c' })], meetings }), '/schedule');
  await expect(page.getByTestId('meeting-block-a')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^Mon\s4$/)).toBeInViewport();
  await expect(page.getByTestId('overlap-warning')).toHaveCount(2);
  const box = await page.getByTestId('meeting-block-c').boundingBox();
  await page.mouse.click(box.x + box.width * 1.5, box.y + box.height * 0.75);
  await expect(control(page, 'checkbox', 'Wednesday')).toBeChecked();
  // The tap falls inside a period that other days use.
  await expect(page.getByLabel('Start', { exact: true })).toHaveValue('15:00');
  await tap(page, 'Back');
  await expect(page.getByTestId('meeting-block-a')).toBeInViewport({ ratio: 1 });
});

test('a refused save brings its error into view, and "Save and add another" the code', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await open(page, doc(), '/edit-course/s1');
  await fill(page, 'Location', 'Hall 4');
  await tapId(page, 'save');
  await expect(page.getByTestId('field-error')).toBeInViewport();
  await fill(page, 'Code', 'CS 1');
  await fill(page, 'Location', 'Hall 5');
  await control(page, 'button', 'Save and add another').dblclick();
  await expect(page.getByLabel('Code')).toBeInViewport();
  await expect(page.getByLabel('Code')).toBeFocused();
  expect((await stored(page)).courses).toHaveLength(1);
});

test('the chart is drawn, and again after a visit elsewhere', async ({ page }) => {
  await open(page, degrees(1), '/progress');
  const canvas = page.getByTestId('trend-chart').locator('svg');
  const linePixels = async () =>
    page.evaluate(
      async (bytes) => {
        const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
        const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
        context.drawImage(image, 0, 0);
        const { data } = context.getImageData(0, 0, image.width, image.height);
        return data.filter((red, n) => n % 4 === 0 && red < 90 && data[n + 2] > 180).length;
      },
      [...(await canvas.screenshot())],
    );
  await expect.poll(linePixels).toBeGreaterThan(400);

  await tapId(page, 'open-settings');
  await tap(page, 'Back');
  await tapId(page, 'tab-grades');
  await tapId(page, 'tab-progress');
  await expect.poll(linePixels).toBeGreaterThan(400);
});

test("two tabs can't undo each other's changes, even in the same open editor", async ({
  page,
  context,
}) => {
  await open(
    page,
    doc({ courses: [course({ id: 'c', code: 'CS 1' })] }),
    '/edit-course/s1?courseId=c',
  );
  await fill(page, 'Title', 'From the first tab');
  const other = await context.newPage();
  await other.goto('/semester/s1');
  await tap(other, 'Grade for CS 1: In progress');
  await choose(other, 'B');
  await expect(control(page, 'radio', 'B')).toBeChecked();
  await tapId(page, 'save');
  await expect(other.getByText('From the first tab')).toBeVisible();
  expect((await stored(page)).courses).toMatchObject([{ title: 'From the first tab', grade: 'B' }]);

  await tapId(page, 'open-settings');
  await tapId(page, 'erase-data');
  await tapId(page, 'dialog-confirm');
  await expect(other.getByTestId('onboarding-save')).toBeVisible();
});

test('markup in a backup stays text, and a bad file changes nothing', async ({ page }) => {
  const backup = doc({ courses: [course({ title: '<img src=x onerror=alert(1)>' })] });
  await open(page, null);
  await upload(page, 'restore-backup', `\ufeff${JSON.stringify(backup)}`);
  await tapId(page, 'dialog-confirm');
  await tapId(page, 'open-settings');
  await upload(page, 'import-backup', Buffer.from('\ufeff{}', 'utf16le'));
  await expect(page.getByTestId('dialog')).toContainText(/This file isn't a valid backup.*UTF-8/);
  await page.goto('/semester/s1');
  await expect(page.getByText(backup.courses[0].title)).toBeVisible();
});

test("a link to a record that is gone leads to the tabs, and the browser's Back asks about a changed form", async ({
  page,
}) => {
  await open(page, doc(), '/course/gone');
  await tapId(page, 'tab-grades');
  await tapId(page, 'add-semester');
  await page.getByTestId('semester-name').fill('Changed');
  await page.goBack();
  await tap(page, 'Keep editing');
  await expect(page.getByTestId('semester-name')).toHaveValue('Changed');
});

test('a screen that is covered the moment it appears keeps its place', async ({ page }) => {
  await page.addInitScript(() => {
    const observer = new MutationObserver(() => {
      window.firstFigure = document.querySelector('[data-testid=cumulative-gpa]');
      if (!window.firstFigure) return;
      observer.disconnect();
      document.querySelector('[data-testid=open-settings]').click();
    });
    observer.observe(document, { childList: true, subtree: true });
  });
  await open(page, degrees(1), '/grades');
  await tap(page, 'Back');
  await expect(page.getByTestId('cumulative-gpa')).toBeVisible();
  expect(await page.evaluate(() => window.firstFigure.isConnected)).toBe(true);
});

for (const id of ['\ud83d', 'a/b?c#d %41', '"\\']) {
  test(`a course whose ID is ${JSON.stringify(id)} opens and reloads in its editor`, async ({
    page,
  }) => {
    await open(page, doc({ courses: [course({ id, code: 'CS 1' })] }), '/semester/s1');
    await page.getByText('CS 1', { exact: true }).click();
    await tap(page, 'Edit course');
    await expect(page).toHaveURL(/edit-course/);
    await page.reload();
    await expect(page.getByLabel('Code')).toHaveValue('CS 1');
  });
}

test('a right-to-left location leaves the times in their order', async ({ page }) => {
  const courses = [course({ id: 'c', location: 'בניין גילמן 144' })];
  await open(page, doc({ courses, meetings: [meeting('c', 3, '10:00', '11:00')] }), '/course/c');
  const [start, end] = await page.getByText('10:00–11:00 AM ·').evaluate(({ firstChild }) =>
    ['10:00', '11:00'].map((time) => {
      const range = new Range();
      range.setStart(firstChild, firstChild.data.indexOf(time));
      range.setEnd(firstChild, firstChild.data.indexOf(time) + 5);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(start).toBeLessThan(end);
});

test('Today opens on the next class, past three finished ones', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await open(page, busyWeek([3]), '/today', '2027-01-06T12:00:00-05:00');
  await expect(page.getByTestId(/^today-row/).nth(3)).toBeInViewport({ ratio: 1 });
});

test('clashing blocks show both parts of their codes at 320 wide, also with seven days', async ({
  page,
}) => {
  const courses = ['MATH 1010', 'CHEM 2250', 'PHYS 1100'].map((code) => course({ id: code, code }));
  const meetings = [1, 2, 3, 4, 5, 6, 7].flatMap((day) =>
    courses.slice(0, [3, 2, 1][day % 3]).map(({ id }) => meeting(id, day, '10:00', '10:50')),
  );
  await page.setViewportSize({ width: 320, height: 568 });
  await open(page, doc({ courses, meetings }), '/schedule');
  for (const block of await page.getByTestId(/^meeting-block/).all()) {
    await expect(block).toHaveText(/^[A-Z]{4} \d{4}/);
    const cut = await block
      .locator('div[dir]')
      .evaluateAll((lines) =>
        lines.filter((line) => line.scrollWidth > line.clientWidth).map((line) => line.textContent),
      );
    expect(cut).toEqual([]);
  }
});

test('at 320 wide, the grid shows the whole day and the whole of "Humanities 12"', async ({
  page,
}) => {
  const courses = [course({ id: 'c', code: 'HIST 101', title: 'Rome', location: 'Humanities 12' })];
  const meetings = [meeting('c', 1, '09:00', '09:50'), meeting('c', 2, '14:00', '15:50')];
  await page.setViewportSize({ width: 320, height: 640 });
  await open(page, doc({ courses, meetings }), '/schedule');
  for (const { id } of meetings) {
    const room = page.getByTestId(`meeting-block-${id}`).getByText('Humanities 12');
    await expect(room).toBeInViewport({ ratio: 0.99 });
    expect(await room.evaluate((text) => text.scrollHeight - text.clientHeight)).toBeLessThan(2);
  }
});

test('the timetable downloads as a calendar file', async ({ page }) => {
  await open(page, FIRST_YEAR, '/settings');
  const downloading = page.waitForEvent('download');
  await tapId(page, 'export-calendar');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('timetable-2027-01-04.ics');
  expect(readFileSync(await download.path(), 'utf8').match(/BEGIN:VEVENT/g)).toHaveLength(8);
});

test('a long list draws only the rows near the window, wherever its edge falls', async ({
  page,
}) => {
  await open(page, degrees(10), '/grades');
  const cards = page.getByTestId(/^semester-card/);
  await cards.first().hover();
  for (let step = 0; step < 12; step++) {
    await page.mouse.wheel(0, 7);
    await page.waitForTimeout(300);
    expect(await cards.count()).toBeLessThan(24);
  }
});
