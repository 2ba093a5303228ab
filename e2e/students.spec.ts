import { STUDENTS } from '../test/support/students';
import { expect, follow, open, test } from './support';

for (const [name, steps] of Object.entries(STUDENTS)) {
  test(`${name}, from an empty start`, async ({ page }) => {
    await open(page, null);
    await follow(page, steps);
    await expect(page.getByTestId('field-error')).toHaveCount(0);
  });
}
