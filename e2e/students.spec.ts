import { FIRST_YEAR } from '../test/support/firstYear';
import { FIRST_YEAR_TERM, STUDENTS, timetableSummary } from '../test/support/students';
import { expect, follow, open, stored, test } from './support';

for (const [name, steps] of Object.entries(STUDENTS)) {
  test(`${name}, from an empty start`, async ({ page }) => {
    await open(page, null);
    await follow(page, steps);
    await expect(page.getByTestId('field-error')).toHaveCount(0);
  });
}

test.describe('on a 24-hour clock', () => {
  test.use({ locale: 'en-GB' });

  test("a first-year's term, with its breaks, labs, half-term courses and exam", async ({
    page,
  }) => {
    await open(page, null);
    await follow(page, FIRST_YEAR_TERM);
    expect(timetableSummary(await stored(page))).toEqual(timetableSummary(FIRST_YEAR));
  });
});
