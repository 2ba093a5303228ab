import { FIRST_YEAR } from '../test/support/firstYear';
import { control, expect, fill, follow, open, stored, tap, tapId, test } from './support';

const keys = (page) => page.evaluate(() => Object.keys(localStorage));

test('the install line stays dismissed until an erase, which leaves no key', async ({ page }) => {
  await open(page, null);
  await tap(page, 'Dismiss');
  await page.reload();
  await page.getByTestId('onboarding-save').waitFor();
  await expect(page.getByTestId('install-line')).toBeHidden();
  await follow(page, ['#onboarding-save', '#open-settings', '#erase-data', '#dialog-confirm']);
  await expect(page.getByTestId('install-line')).toBeVisible();
  expect(await keys(page)).toEqual([]);
});

test('the browser is asked to keep the storage once there is a record', async ({ page }) => {
  await page.addInitScript(() => {
    window.asked = 0;
    navigator.storage.persist = async () => Boolean((window.asked += 1));
  });
  await open(page, null);
  expect(await page.evaluate(() => window.asked)).toBe(0);
  await follow(page, ['#onboarding-save', '#add-semester', '#save']);
  expect(await page.evaluate(() => window.asked)).toBe(1);
});

test("Settings opens the browser's own prompt, and installing ends the advice", async ({
  page,
}) => {
  await open(page, FIRST_YEAR, '/settings');
  await page.evaluate(() => {
    const prompt = async () => dispatchEvent(new Event('appinstalled'));
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await tapId(page, 'install-app');
  await expect(page.getByText('Installed', { exact: true })).toBeVisible();
  await follow(page, ['#erase-data', '#dialog-confirm']);
  await page.getByTestId('onboarding-save').waitFor();
  await expect(page.getByTestId('install-line')).toBeHidden();
});

test.describe('on an iPhone', () => {
  test.use({ hasTouch: true, userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)' });

  test("the steps are Safari's, and Settings offers the backup to carry over", async ({ page }) => {
    await open(page, null);
    await expect(page.getByTestId('install-line')).toContainText('Share, then Add to Home Screen');
    await follow(page, ['#onboarding-save', '#open-settings', '#install-app']);
    await expect(page.getByTestId('dialog')).toContainText('The installed app starts empty');
    await Promise.all([page.waitForEvent('download'), tap(page, 'Export a backup')]);
  });
});

test('screens keep clear of a notch and a home bar', async ({ page, context }) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await open(page, FIRST_YEAR, '/today');
  await expect(page.locator('main')).toHaveCSS('padding', '47px 0px 34px');
});

test('no field has text under 16 pixels, on which an iPhone would zoom', async ({ page }) => {
  for (const path of ['/edit-class/s2', '/edit-course/s2', '/edit-scale', '/paste', '/progress']) {
    await open(page, FIRST_YEAR, path);
    const sizes = await page
      .locator('input, textarea')
      .evaluateAll((fields) => fields.map((field) => parseFloat(getComputedStyle(field).fontSize)));
    expect(sizes.length).toBeGreaterThan(0);
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(16);
  }
});

test('Back closes a question, then a screen, then returns to Today', async ({ page }) => {
  await page.addInitScript(() => {
    window.CloseWatcher = class extends window.CloseWatcher {
      constructor() {
        super();
        window.watcher = this;
      }
    };
  });
  await open(page, FIRST_YEAR, '/today');
  await follow(page, ['#tab-grades', '#open-settings', '#erase-data']);
  // What Android's Back does while a watcher is open.
  await page.evaluate(() => window.watcher.requestClose());
  await expect(page.getByTestId('dialog')).toBeHidden();
  await page.goBack();
  await expect(control(page, 'tab', 'Grades')).toHaveAttribute('aria-selected', 'true');
  await page.goBack();
  await expect(control(page, 'tab', 'Today')).toHaveAttribute('aria-selected', 'true');
});

test("Back returns from the school's rules to onboarding", async ({ page }) => {
  await open(page, null);
  await page
    .getByText(/school/i)
    .first()
    .click();
  await expect(page.getByTestId('onboarding-save')).toBeHidden();
  await page.goBack();
  await expect(page.getByTestId('onboarding-save')).toBeVisible();
});

for (const hears of [true, false]) {
  test(`an old tab that ${hears ? 'hears of' : 'sleeps through'} a newer format can't write over it`, async ({
    page,
    context,
  }) => {
    const newer = { ...FIRST_YEAR, schemaVersion: 99 };
    await open(page, FIRST_YEAR, '/edit-course/s2?courseId=c3');
    await fill(page, 'Title', 'From the old tab');
    // A tab gets no event for a write of its own.
    const writer = hears ? await context.newPage() : page;
    if (hears) await writer.goto('/metadata.json');
    await writer.evaluate((text) => localStorage.setItem('gpa.v1', text), JSON.stringify(newer));
    await tapId(page, 'save');
    await expect(page.getByTestId('dialog')).toContainText('This tab is out of date');
    await follow(page, ['#dialog-confirm']);
    await tap(page, 'Try again');
    await page.getByTestId('dialog').waitFor();
    expect([await stored(page), await keys(page)]).toEqual([newer, ['gpa.v1']]);
  });
}

for (const [refusal, downloads] of [
  [null, 0],
  ['AbortError', 0],
  ['NotAllowedError', 1],
]) {
  test(`a share sheet that ends in ${refusal ?? 'success'} leads to ${downloads} downloads`, async ({
    page,
  }) => {
    await page.addInitScript((name) => {
      window.downloads = 0;
      HTMLAnchorElement.prototype.click = () => (window.downloads += 1);
      navigator.canShare = () => true;
      navigator.share = async ({ files: [file] }) => {
        window.shared = { type: file.type, record: JSON.parse(await file.text()) };
        if (name) throw new DOMException('', name);
      };
    }, refusal);
    await open(page, FIRST_YEAR, '/settings');
    await tapId(page, 'export-backup');
    await expect
      .poll(() => page.evaluate(() => window.shared))
      .toMatchObject({ type: 'application/json', record: { courses: FIRST_YEAR.courses } });
    await expect(page.getByTestId('export-backup')).toBeEnabled();
    expect(await page.evaluate(() => window.downloads)).toBe(downloads);
  });
}
