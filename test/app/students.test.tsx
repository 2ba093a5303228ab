import { errors, follow, launch } from '../support/app';
import { FIRST_YEAR } from '../support/firstYear';
import { stored } from '../support/phone';
import { FIRST_YEAR_TERM, STUDENTS, timetableSummary } from '../support/students';

test.each(Object.entries(STUDENTS))('%s, from an empty start', async (_name, steps) => {
  await launch();
  await follow(steps);
  expect(errors()).toEqual([]);
});

test("a first-year's term, with its breaks, labs, half-term courses and exam", async () => {
  await launch();
  await follow(FIRST_YEAR_TERM);
  expect(timetableSummary(stored())).toEqual(timetableSummary(FIRST_YEAR));
});
