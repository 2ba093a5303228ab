import { busyWeek } from '../test/support/busyWeek';
import { expect, open, test } from './support';

test("left scrolled to Monday's last class, Today shows Tuesday's first", async ({ page }) => {
  const rows = page.getByTestId(/^today-row/);
  await page.setViewportSize({ width: 360, height: 740 });
  await open(page, busyWeek([1, 2]), '/today', '2027-01-11T10:15:00-05:00');
  await rows.last().scrollIntoViewIfNeeded();
  await expect(rows.first()).not.toBeInViewport({ ratio: 1 });
  await page.clock.setFixedTime(new Date('2027-01-12T07:45:00-05:00'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(rows.first()).toContainText('Starts in 15 min');
  await expect(rows.first()).toBeInViewport({ ratio: 1 });
});
