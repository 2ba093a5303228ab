import * as fc from 'fast-check';
import { blockText } from './blockText';
import { heightOf } from './geometry';

const layOut = (location, width, minutes, fields = {}) =>
  blockText(
    {
      code: 'MATH 1010',
      label: '',
      location,
      startMinutes: 600,
      endMinutes: 650,
      clashes: false,
      ...fields,
    },
    width,
    heightOf(minutes),
    true,
  );
const texts = (...args) => layOut(...args).lines.map(({ text }) => text);

test.each([39, 55, 74])(
  '50 minutes is enough for code and location in a column %d wide',
  (width) => {
    expect(texts('SC 186', width, 50).join(' ')).toMatch(/^MATH 1010 SC 186/);
  },
);

test('a long location keeps its number, the time comes last, and the code always shows', () => {
  expect(texts('Russell Sage Laboratory 3705', 55, 40).join(' ')).toMatch(/^MATH 1010 .*3705$/);
  expect(texts('SC 186', 74, 75)).toEqual(['MATH 1010', 'SC 186', '10:00–10:50']);
  expect(texts('SC 186', 55, 20).join(' ')).toMatch(/^MATH 1010/);
});

test('a clashing block keeps both parts of its code, upright where it can', () => {
  expect(layOut('Hall 12', 28, 50, { clashes: true })).toMatchObject({
    isSideways: false,
    lines: [{ text: 'MATH' }, { text: '1010' }, {}, { text: '12' }],
  });
  expect(layOut(null, 19, 50, { clashes: true })).toMatchObject({
    isSideways: true,
    lines: [{ text: 'MATH' }, { text: '1010' }],
  });
});

test('in any block, no word is broken and the code comes first, whole', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 12, max: 140 }),
      fc.integer({ min: 5, max: 200 }),
      fc.boolean(),
      (width, minutes, clashes) => {
        const lines = texts('North Hall 305', width, minutes, { clashes, label: 'Final exam' });
        expect(lines.join(' ')).toMatch(
          /^MATH 1010( (North( Hall|…) )?305( Final( exam)?)?( 10:00(–10:50)?)?)?$/,
        );
      },
    ),
  );
});
