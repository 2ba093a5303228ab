import * as v from 'valibot';
import { differingFields, editedTextOrNull, hasSameFields } from './fields';
import { commonest, firstIndexWhere, mostBy } from './lists';
import { cut } from './userText';
import {
  colorSchema,
  filledTextSchema,
  fitsCreditLimits,
  STANDARD_CREDITS,
  steppedSchema,
} from './valueSchemas';
import { inCaseOf, listText } from './wording';

test.each([
  [' Hall ', 'Lab', 'Hall'],
  [' ', 'Lab', null],
  [' Lab', ' Lab', ' Lab'],
])('%j typed over %j is stored as %j', (typed, old, stored) => {
  expect(editedTextOrNull(typed, old)).toBe(stored);
});

test('fields differ by value, in whatever order their own fields come', () => {
  const a = {
    same: 1,
    unset: undefined,
    list: [1],
    group: { x: 1, y: 2 },
    n: 1,
    gone: { x: 1 },
    more: [1],
  };
  const b = {
    same: 1,
    list: [1],
    group: { y: 2, x: 1 },
    n: 2,
    gone: null,
    more: [1, 2],
    added: { x: 1 },
  };
  expect(differingFields(a, b)).toEqual(['n', 'gone', 'more', 'added']);
  expect([a, { ...a }, b].map((other) => hasSameFields(a, other))).toEqual([true, true, false]);
});

test('the commonest and the highest are the first of those that tie', () => {
  expect([[...'abccb'], []].map(commonest)).toEqual(['b', undefined]);
  expect(mostBy(['a', 'bbb', 'ccc', 'dd'], (word) => word.length)).toBe('bbb');
});

test('a search finds the first item that passes, or the length', () => {
  const firstFrom = (least) => firstIndexWhere([1, 3, 3, 5], (n) => n >= least);
  expect([0, 2, 4, 6].map(firstFrom)).toEqual([0, 1, 3, 4]);
});

test('a cut splits no character and leaves no space', () => expect(cut('a😀 b', 3)).toBe('a😀'));

test.each([
  ['A', 'A'],
  ['ABCD', 'A, B, C and D'],
  ['ABCDE', 'A, B, C and 2 more'],
])('%s is listed as "%s"', (letters, text) => expect(listText([...letters])).toBe(text));

test('a word takes the case of its model', () => {
  expect(['FA', 'Fa', 'fa'].map((model) => inCaseOf(model, 'sp'))).toEqual(['SP', 'Sp', 'sp']);
});

test.each([
  ['spaces alone', filledTextSchema('Name'), ' '],
  ['a number below its least', steppedSchema(1, 2, 1, ''), 0],
  ['a colour with more after it', colorSchema, '#00000000'],
  ['a colour with more before it', colorSchema, 'x#000000'],
  ['a colour in a list', colorSchema, ['#000000']],
])('%s is refused', (_what, schema, value) => expect(v.is(schema, value)).toBe(false));

test('a standard scale allows up to 12 credits', () => {
  expect([12, 12.5].map((credits) => fitsCreditLimits(credits, STANDARD_CREDITS))).toEqual([
    true,
    false,
  ]);
});
