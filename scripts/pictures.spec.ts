/** Takes the pictures in docs/ and the widget picker's preview. Run by `npm run pictures`. */
import { readFileSync } from 'node:fs';
import { expect, open, test } from '../e2e/support';
import { degrees } from '../test/support/builders';

test.use({ deviceScaleFactor: 1.5, viewport: { width: 390, height: 760 } });

for (const [tab, colorScheme] of [
  ['grades', 'light'],
  ['schedule', 'light'],
  ['today', 'dark'],
]) {
  test(tab, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await open(page, degrees(1), `/${tab}`, '2027-01-06T10:50:00-05:00');
    await expect(page.getByTestId(`tab-${tab}`)).toBeVisible();
    await page.screenshot({ path: `docs/images/${tab}.png` });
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
