import { errors, follow, launch } from '../support/app';
import { STUDENTS } from '../support/students';

test.each(Object.entries(STUDENTS))('%s, from an empty start', async (_name, steps) => {
  await launch();
  await follow(steps);
  expect(errors()).toEqual([]);
});
