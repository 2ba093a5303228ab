import { readFileSync } from 'node:fs';
import { clockMinutes, clockText } from '../src/domain/timetable/timeText';
import { doc } from '../test/support/builders';
import { choose, expect, fill, open, stored, tapId, test } from './support';

const PERIODS = ['08:00', '08:55', '10:00', '10:55', '13:00'];
const MINUTES = 45;
/** Open the picker, pick the minutes, confirm. */
const TAPS_FOR_A_TIME = 3;
const [GRID_START, GRID_END] = [7 * 60, 22 * 60];

test('a week of 25 periods, with five new courses each at five times, takes at most 90 taps', async ({
  page,
}) => {
  test.slow();
  await open(page, doc());
  await tapId(page, 'tab-schedule');
  let taps = 0;
  const count = async (step, cost = 1) => {
    await step;
    taps += cost;
  };
  const correct = async (label, time) => {
    const shown = await page.getByLabel(label, { exact: true }).inputValue();
    if (shown !== time) await count(fill(page, label, time), TAPS_FOR_A_TIME);
  };
  const expected = [];
  for (const weekday of [1, 2, 3, 4, 5]) {
    for (const [period, time] of PERIODS.entries()) {
      const n = (period + weekday) % PERIODS.length;
      const start = clockMinutes(time);
      const column = page.getByTestId(`free-time-${weekday}`);
      await column.waitFor();
      const { width, height } = await column.boundingBox();
      const y = (height * (start + 20 - GRID_START)) / (GRID_END - GRID_START);
      await count(column.click({ position: { x: width / 2, y } }));
      if (weekday === 1) {
        if (period > 0) await count(choose(page, 'New course'));
        await expect(page.getByLabel('Code', { exact: true })).toBeFocused();
        await page.keyboard.type(`C ${n}`);
        await count(fill(page, 'Location', `Room ${n}`));
      } else {
        await count(choose(page, `C ${n}`));
      }
      await correct('Start', time);
      await correct('End', clockText(start + MINUTES));
      await count(tapId(page, 'save'));
      // The slot, the room, the end and Save.
      if (expected.length === 0) expect(taps).toBe(3 + TAPS_FOR_A_TIME);
      expected.push([`C ${n}`, `Room ${n}`, weekday, start, start + MINUTES]);
    }
  }
  await expect.poll(async () => (await stored(page)).meetings.length).toBe(25);
  const { courses, meetings } = await stored(page);
  const saved = meetings.map((m) => {
    const { code, location } = courses.find(({ id }) => id === m.courseId);
    return [code, m.location ?? location, m.weekday, m.startMinutes, m.endMinutes];
  });
  expect(saved).toEqual(expected);
  expect(taps).toBeLessThanOrEqual(90);
});

test('from an empty Schedule, a whole week takes at most four taps', async ({ page }) => {
  await open(page, doc({ semesters: [] }), '/schedule');
  await page.evaluate(() =>
    addEventListener('click', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await tapId(page, 'import-timetable');
  // The one tap that pastes.
  await page.getByTestId('paste-text').click();
  await page.keyboard.insertText(
    readFileSync('test/timetables/rows-under-their-course.txt', 'utf8'),
  );
  await tapId(page, 'paste-read');
  await tapId(page, 'save');
  await expect(page.getByTestId(/^meeting-block-/)).toHaveCount(3);
  expect(await page.evaluate(() => window.taps)).toBe(4);
});
