import * as fc from 'fast-check';
import { anyScaleChoice } from '../../../test/support/arbitraries';
import { rulesOf } from './rules';
import { shortSemesterName, trendAxis } from './trend';

test.each([
  ['Spring 2025', 'Spr\n’25'],
  ['Fall 2023', 'Fall\n’23'],
  ['Year abroad', 'Year abroad'],
])('%s is shortened to %j', (name, short) => {
  expect(shortSemesterName(name)).toBe(short);
});

test('the axis has height and holds every point and tick', () => {
  fc.assert(
    fc.property(anyScaleChoice, fc.array(fc.nat(20_000), { minLength: 2 }), (choice, values) => {
      const rules = rulesOf(choice);
      const gpas = values.map((value) => Math.min(value, rules.maxPoints));
      const { low, high, ticks } = trendAxis(gpas, rules);
      expect(ticks.length).toBeLessThanOrEqual(6);
      expect(high - low).toBeGreaterThanOrEqual(1000);
      expect([...gpas, ...ticks].filter((value) => value < low || value > high)).toEqual([]);
    }),
  );
});
