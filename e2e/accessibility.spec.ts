import { AxeBuilder } from '@axe-core/playwright';
import { expect, open, stored, test } from './support';
import { VIEWS } from './views';

/** Does to the page what a phone's 200% text does, within the limits that the app sets. */
function doubleText() {
  const LIMITS = [
    [
      '[data-testid=week-grid] *, [data-testid=day-headings] *, [data-testid=trend-chart] *, [aria-hidden=true]',
      1,
    ],
    ['[role=tablist] *, [role=img] *, [data-testid$=-headings] *, [data-testid^=week-]', 1.25],
    ['h1, h1 + *, [data-testid=term-gpa], [data-testid=earlier-gpa]', 1.4],
    ['*', 2],
  ];
  [...document.querySelectorAll('[dir], input')]
    .map((element) => [
      element,
      getComputedStyle(element).fontSize,
      getComputedStyle(element).lineHeight,
    ])
    .forEach(([element, size, line]) => {
      const [, scale] = LIMITS.find(([selector]) => element.matches(selector));
      element.style.fontSize = `${parseFloat(size) * scale}px`;
      element.style.lineHeight = `${parseFloat(line) * scale}px`;
    });
}

/** Text that is cut off or spills out of its parent, and controls too small for a thumb. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[data-testid=week-grid], [data-testid=trend-chart], [aria-hidden=true]'),
    );
  const clipped = shown('div[dir], h1, h2, input').filter((element) => {
    const [box, parent] = [element, element.parentElement].map((node) =>
      node.getBoundingClientRect(),
    );
    const overflows =
      element.tagName !== 'INPUT' &&
      (element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + 3);
    return (
      overflows ||
      box.left < 0 ||
      box.right > Math.min(innerWidth, parent.right) + 1 ||
      box.bottom > parent.bottom + 1
    );
  });
  const small = shown(
    'button, input, [role=radio], [role=checkbox], [role=switch], [role=tab]',
  ).filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44);
  return [...clipped, ...small].map((element) => element.textContent || element.ariaLabel);
}

/** Presses Tab all the way round, and names the controls that it never reached. */
async function controlsOutOfKeyboardReach(page) {
  const controlCount = await page.evaluate(() => {
    const scope = document.querySelector('[role=dialog]') ?? document;
    const selector =
      'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]';
    const controls = [...scope.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.matches('[aria-disabled=true], [aria-hidden=true] *, [aria-hidden=true]'),
    );
    // By name, since a long list makes its rows anew as they scroll into sight.
    const nameOf = (element) => element.ariaLabel ?? element.textContent;
    window.unreached = new Set(controls.map(nameOf));
    window.unreached.delete(nameOf(document.activeElement));
    addEventListener('focusin', ({ target }) => window.unreached.delete(nameOf(target)));
    return controls.length;
  });
  const unreached = () => page.evaluate(() => [...window.unreached]);
  // A date or a time field takes a press for each of its parts, and a long list needs a human pace.
  for (let presses = 0; presses < 4 * controlCount && (await unreached()).length > 0; presses++)
    await page.keyboard.press('Tab', { delay: presses > controlCount ? 150 : 0 });
  return unreached();
}

test.use({ viewport: { width: 320, height: 568 } });

for (const [name, [storedDoc, path, act]] of Object.entries(VIEWS)) {
  test(`${name}: no axe violations in either theme, all in the keyboard's reach, nothing clipped at 100% or 200%`, async ({
    page,
  }) => {
    await open(page, storedDoc, path);
    await act?.(page);
    for (const [colorScheme, ground] of [
      ['dark', 'rgb(15, 17, 23)'],
      ['light', 'rgb(248, 245, 242)'],
    ]) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('main')).toHaveCSS('background-color', ground);
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`)).toEqual(
        [],
      );
    }
    expect(await page.evaluate(layoutFaults)).toEqual([]);
    await page.evaluate(doubleText);
    expect(await page.evaluate(layoutFaults)).toEqual([]);
    for (const answer of await page.getByTestId(/^dialog-/).all())
      await expect(answer).toBeInViewport({ ratio: 1 });
    expect(await controlsOutOfKeyboardReach(page)).toEqual([]);
  });
}

test('a course and its class can be entered by keyboard alone', async ({ page }) => {
  async function reach(name, key = 'Enter') {
    const focused = () =>
      page.evaluate(() => document.activeElement.ariaLabel ?? document.activeElement.textContent);
    for (let presses = 0; presses < 80 && (await focused()) !== name; presses++)
      await page.keyboard.press('Tab');
    expect(await focused()).toBe(name);
    await page.keyboard.press(key);
  }
  await open(page, null);
  await reach('4.3', 'Space');
  for (const name of ['Get started', 'Add semester', 'Save', 'Add course']) await reach(name);
  await page.keyboard.type('CS 1');
  await reach('A+', 'Space');
  await reach('Back');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  for (const name of ['Save', 'Back', 'Schedule', 'Add class', 'CS 1']) await reach(name);
  await reach('Friday', 'Space');
  await reach('Save');
  expect(await stored(page)).toMatchObject({
    courses: [{ code: 'CS 1', grade: 'A+' }],
    meetings: [{ weekday: 5 }],
  });
});
