import * as progress from '../../src/domain/grades/progress';
import { chooseShare, launch, tap, tapId, title } from '../support/app';
import { degrees } from '../support/builders';
import { phone, stored } from '../support/phone';

test('a render error offers to export a backup and to try again', async () => {
  console.error.mockImplementation(() => undefined);
  const degree = degrees(1);
  await launch(degree);
  const broken = jest.spyOn(progress, 'creditProgress').mockImplementation(() => {
    throw new Error('A fault');
  });
  await tapId('tab-progress');
  expect(title()).toBe('Something went wrong');
  await tap('Export backup');
  await chooseShare();
  expect(JSON.parse(phone.shared[0].text)).toEqual(degree);
  await tap('Try again');
  expect([title(), stored()]).toEqual(['Today', degree]);
  broken.mockRestore();
  // React logs the error that the boundary caught.
  console.error.mockRestore();
  jest.spyOn(console, 'error');
});
