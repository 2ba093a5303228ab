import { readNumber } from './numbers';

test.each([
  ['3', 3],
  [' 1,5 ', 1.5],
  ['1.5', 1.5],
  ['.5', 0.5],
  ['3.', 3],
  ['3.000', 3],
  ['3,25', 3.25],
  ['  ', null],
])('"%s" reads as %p', (typed, value) => expect(readNumber(typed)).toBe(value));

test.each(['.', ',', '-1', '1e1', '0x3', '3 4', '1,5,5', '1.2.3', '1,000', '3cr', 'Infinity'])(
  '"%s" is not a number',
  (typed) => expect(readNumber(typed)).toBeNaN(),
);
