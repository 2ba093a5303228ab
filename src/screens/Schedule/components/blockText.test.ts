import { meeting } from '../../../../test/support/builders';
import { blockText } from './blockText';
import { heightOf } from './geometry';

const texts = (location, width, minutes) => {
  const lesson = {
    ...meeting('c', 1, '10:00', '10:50'),
    location,
    code: 'MATH 1010',
    clashes: false,
  };
  return blockText(lesson, width, heightOf(minutes), true).lines.map(({ text }) => text);
};

test.each([39, 55, 74])('50 minutes is enough for code and room in a column %d wide', (width) => {
  expect(texts('SC 186', width, 50).slice(0, 2)).toEqual(['MATH 1010', 'SC 186']);
});

test('a long room keeps its number, the time comes last, and the code always shows', () => {
  expect(texts('Russell Sage Laboratory 3705', 55, 50)[1]).toBe('Russell… 3705');
  expect(texts('SC 186', 74, 75)).toEqual(['MATH 1010', 'SC 186', '10:00–10:50']);
  expect(texts('SC 186', 55, 20)).toEqual(['MATH 1010']);
  expect(texts('SC 186', 18, 120)).toEqual(['MATH 1010']);
});
