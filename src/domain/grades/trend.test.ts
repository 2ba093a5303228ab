import * as fc from 'fast-check';
import { anyScale } from '../../../test/support/arbitraries';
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
    fc.property(anyScale, fc.array(fc.nat(450), { minLength: 2 }), (scale, values) => {
      const gpas = values.map((value) => Math.min(value, Math.round(scale * 100)));
      const { low, high, ticks } = trendAxis(
        gpas.map((gpa) => ({ gpa })),
        scale,
      );
      expect(high - low).toBeGreaterThanOrEqual(100);
      expect([...gpas, ...ticks].filter((value) => value < low || value > high)).toEqual([]);
    }),
  );
});
