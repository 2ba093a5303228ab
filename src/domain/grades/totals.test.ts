import * as fc from 'fast-check';
import { anyLongDoc } from '../../../test/support/arbitraries';
import { doc, graded } from '../../../test/support/builders';
import { exactCounting, exactGpa } from '../../../test/support/exact';
import { isInProgress } from '../document/marks';
import { standingText } from './standingText';
import { cumulativeTotals, semestersWithTotals, semesterTotals, workingText } from './totals';

const withMarks = (marks, scale = '4.0') => doc({ settings: { scale }, courses: graded(marks) });

// Mary Washington prints 1.77 because it truncates; the others agree at their own precision.
// prettier-ignore
const PUBLISHED = [
  ['http://www.registrar.wsu.edu/Registrar/Apps/GPACalc.ASPX', '4.0', 'B+:3 C:4 A:3', '2.99', 10, 10],
  ['http://smartcatalog.co/en/catalogs/rockland-community-college/2014-2015/catalog/academic-regulations/grade-changes/computing-the-grade-point-average', '4.0', 'A:3 C:3 B:3 A:3 F:3', '2.60', 12, 15],
  ['https://academics.umw.edu/registrar/?p=5426', '4.0', 'A:3 B-:3 D:3 F:4 Pass:0', '1.78', 9, 13],
  ['https://chassmajorsadvising.ucr.edu/computing-gpa', '4.0', 'C:5 A-:4 B:4 B:4', '2.87', 17, 17],
  ['https://www.mun.ca/regoff/records/grades/gpa.php', '4.0', 'F:3 B:3 A:3 C:3 A:2 A:1', '2.60', 12, 15],
  ['https://tickets.tsc.fl.edu/TDClient/1912/Portal/KB/PrintArticle?ID=21135', '4.0', 'A:3 C:5 B:2 D:3', '2.38', 13, 13],
  ['http://www.davidsonccc.edu/advisement/gpa.htm', '4.0', 'A:3 C:3 F:3 B:1', '2.10', 7, 10],
  ['https://sha.cornell.edu/current-students/handbook/previous/2010-2011/grade-computation.html', '4.3', 'C+:4 A:3 A-:3 B:3 B+:3', '3.20', 16, 16],
  ['https://cgpapro.com/us/cornell-university', '4.3', 'A-:4 B+:3 A:3 B:3', '3.52', 13, 13],
  ['https://bergen.edu/center-for-student-success/request-for-e-to-w-grades/', '4.5', 'A:4 C:3 F:4 B:3 A:4 B+:3 A:3 D:3', '2.69', 23, 27],
  ['https://rjcats.tistory.com/133?category=613904', '4.5', 'A:3 A:3 A:3 C+:3', '3.63', 12, 12],
  ['https://bus.wisc.edu/current-student-resources/bba/academic-support-resources/gpa', '4.5', 'A:3 C:5 B+:3 C+:3', '2.86', 14, 14],
];

test.each(PUBLISHED)(
  'the worked example at %s',
  (_source, scale, marks, gpa, earned, attempted) => {
    const totals = cumulativeTotals(withMarks(marks, scale));
    expect([totals.gpaText, totals.earned, totals.attempted]).toEqual([gpa, earned, attempted]);
  },
);

test.each([
  ['tie', '4.0', 'A:3 A-:1', '3.93', '3.93', 4, 4],
  ['tie', '4.0', 'A:3 B+:3 B+:3 B+:3', '3.48', '3.48', 12, 12],
  ['tie', '4.0', 'A:3 A-:3 C-:3 C-:3', '2.78', '2.78', 12, 12],
  ['the same, reordered', '4.0', 'C-:3 C-:3 A:3 A-:3', '2.78', '2.78', 12, 12],
  ['zero-credit F', '4.0', 'A:3 F:0', '4.00', '4.00', 3, 3],
  ['only zero credits', '4.0', 'A:0', '—', '—', 0, 0],
  ['only F', '4.0', 'F:3', '0.00', '0.00', 0, 3],
  ['half credits', '4.3', 'A+:0.5 B-:1.5 A:12', '3.87', '3.87', 14, 14],
  ['only pass/fail', '4.5', 'Pass:2 Fail:1 ?:3', '—', '—', 2, 3],
  ['withdrawn', '4.0', 'A:3 W:3', '4.00', '4.00', 3, 6],
  ['retaken', '4.0', 'D*:3 B:3', '2.00', '3.00', 3, 6],
])('%s on %s: %s', (_what, scale, marks, term, overall, earned, attempted) => {
  const totals = cumulativeTotals(withMarks(marks, scale));
  expect(semesterTotals(withMarks(marks, scale), 's1').gpaText).toBe(term);
  expect([totals.gpaText, totals.earned, totals.attempted]).toEqual([overall, earned, attempted]);
});

test('the working shows exact quality points', () => {
  const working = (marks) => workingText(cumulativeTotals(withMarks(marks)));
  expect(working('A-:1.5 B+:3')).toBe('15.45 quality points ÷ 4.5 graded credits');
  expect(working('D:1')).toBe('1 quality point ÷ 1 graded credit');
  expect(working('Pass:3')).toBe('No graded credits yet');
});

test('under any rules, both GPAs equal the exact fraction, rounded once, in any order of entry', () => {
  fc.assert(
    fc.property(anyLongDoc, (any) => {
      const { settings, courses } = any;
      const counting = exactCounting(any).inGpa;
      expect(cumulativeTotals(any).gpaText).toBe(exactGpa(counting, settings, settings.earlier));
      const inTerms = settings.ownScale?.replacedStaysInTerm === false ? counting : courses;
      for (const { semester, totals } of semestersWithTotals(any)) {
        expect(totals.gpaText).toBe(
          exactGpa(
            inTerms.filter((c) => c.semesterId === semester.id),
            settings,
          ),
        );
        expect(semesterTotals(any, semester.id)).toEqual(totals);
      }
      expect(cumulativeTotals({ ...any, courses: [...courses].reverse() })).toEqual(
        cumulativeTotals(any),
      );
    }),
  );
});

test('every credit is attempted or in progress, a pass earns it, and a course left out says why', () => {
  fc.assert(
    fc.property(anyLongDoc, (any) => {
      const { settings, courses } = any;
      const { earnedCredits = 0, gradedCredits = 0 } = settings.earlier ?? {};
      const sumOf = (list, start) => list.reduce((n, c) => n + c.credits, start);
      const { inGpa, earns, continuing } = exactCounting(any);
      const totals = cumulativeTotals(any);
      expect(sumOf(continuing, totals.attempted + totals.inProgress)).toBeCloseTo(
        sumOf(courses, Math.max(earnedCredits, gradedCredits)),
      );
      expect(totals.earned).toBeCloseTo(sumOf(earns, earnedCredits));
      const outOfGpa = courses.filter(
        (c) => !isInProgress(c) && !(c.grade !== null && c.credits > 0 && inGpa.includes(c)),
      );
      expect(outOfGpa.filter((c) => standingText(any, c) === null)).toEqual([]);
    }),
  );
});
