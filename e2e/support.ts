import { expect, test as base } from '@playwright/test';

/** Every test also fails on a page error, and on a request that would leave this machine. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  faults: async ({}, run) => run([]),
  context: async ({ context, faults }, run) => {
    context.on('weberror', (error) => faults.push(error.error().message));
    await context.route(
      ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== '127.0.0.1',
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await run(context);
    expect(faults).toEqual([]);
  },
});

export { expect };

/** Opens the app on a stored document; by default at 08:00 on Wednesday, 6 January 2027. */
export async function open(page, doc, path = '/', time = '2027-01-06T08:00:00-05:00') {
  await page.clock.setFixedTime(new Date(time));
  await seed(page, doc);
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}

export async function seed(page, doc, origin = '') {
  await page.goto(`${origin}/metadata.json`);
  const text = doc && (typeof doc === 'string' ? doc : JSON.stringify(doc));
  await page.evaluate(
    (value) => (value ? localStorage.setItem('gpa.v1', value) : localStorage.clear()),
    text,
  );
}

export const stored = (page) => page.evaluate(() => JSON.parse(localStorage.getItem('gpa.v1')));

export const control = (page, role, name) => page.getByRole(role, { name, exact: true });

export const tap = (page, name) => control(page, 'button', name).click();

export const tapId = (page, id) => page.getByTestId(id).click();

export const choose = (page, name) => control(page, 'radio', name).click();

export const fill = (page, label, text) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

/** Takes the steps of one of the students in test/support/students.ts. */
export async function follow(page, steps) {
  const withTestId = (id) => page.getByTestId(id).filter({ visible: true });
  const labelled = (label, selector) =>
    page.getByLabel(label, { exact: true }).and(page.locator(selector)).filter({ visible: true });
  for (const step of steps) {
    if (typeof step === 'string') {
      await (
        step.startsWith('#') ? withTestId(step.slice(1)) : labelled(step, '[tabindex="0"]')
      ).click();
    } else if (Array.isArray(step)) {
      await labelled(step[0], 'input, textarea').fill(step[1]);
    } else {
      for (const [id, text] of Object.entries(step)) await expect(withTestId(id)).toHaveText(text);
    }
  }
}

export async function upload(page, id, content) {
  const chooser = page.waitForEvent('filechooser');
  await tapId(page, id);
  await (
    await chooser
  ).setFiles({ name: 'from-a-friend.txt', mimeType: 'text/plain', buffer: Buffer.from(content) });
}
