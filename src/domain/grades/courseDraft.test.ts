import { course, doc, graded, termsDoc } from '../../../test/support/builders';
import { rulesOf } from '../scales/rules';
import {
  blankCourse,
  draftOfCourse,
  effectiveMark,
  previewSave,
  putCourseWithRepeat,
} from './courseDraft';
import { cumulativeTotals } from './totals';

test.each([
  ['grade:B', false, 'grade:B'],
  ['grade:D', true, 'pass'],
  ['grade:F', true, 'fail'],
  ['grade:A+', false, 'inProgress'],
  ['pass', true, 'pass'],
  ['fail', true, 'fail'],
  ['pass', false, 'inProgress'],
  ['fail', false, 'inProgress'],
  ['withdrawn', false, 'withdrawn'],
])('the mark %s, with pass/fail %p, is saved as %s', (mark, passFail, saved) => {
  expect(effectiveMark({ mark, passFail, original: course() }, rulesOf({ scale: '4.0' }))).toBe(
    saved,
  );
});

test('a new course has the credits and category of the last one, and no result', () => {
  expect(blankCourse(doc(), 's1', 'new')).toMatchObject({
    credits: 3,
    category: 'elective',
    grade: null,
    passFail: false,
    passed: null,
  });
  expect(blankCourse(doc({ courses: graded('A:1 A:2 A:4') }), 's1', 'new')).toMatchObject({
    credits: 4,
    category: 'major',
  });
});

test.each([
  [{}, '2.50'],
  [{ credits: '9' }, '3.25'],
  [{ credits: 'x' }, '1.00'],
  [{ repeat: { otherCode: 'OLD 1' } }, '4.00'],
  [{ isLeftOut: true }, '1.00'],
])('beside a D, an A with no code yet and %j would give %s', (changes, gpa) => {
  const source = doc({ courses: [course({ code: 'OLD 1', grade: 'D' })] });
  const draft = { ...draftOfCourse(blankCourse(source, 's1', 'new')), mark: 'grade:A', ...changes };
  expect(cumulativeTotals(previewSave(source, draft)).gpaText).toBe(gpa);
});

test.each([
  [['F:3@OLD', 'A:3@NEW'], { 'OLD NEW': 'latest' }, '4.00'],
  [['F:3@OLD', 'A:3@OLD'], { OLD: 'latest' }, '2.00'],
])('when the second of %j under %j gets another code, the GPA is %s', (terms, rules, gpa) => {
  const source = termsDoc(terms, rules);
  expect(
    cumulativeTotals(putCourseWithRepeat(source, { ...source.courses[1], code: 'NEW 2' }, {}))
      .gpaText,
  ).toBe(gpa);
});
