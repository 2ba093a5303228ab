import { doc, graded, pastSemester, termsDoc } from '../../../test/support/builders';
import { changeSettings } from '../document/edits';
import { applyPlan, planOf } from './plan';
import { planSections } from './planText';

const EARLIER = { gradedCredits: 30, gpa: 3, earnedCredits: 30 };
const inFall = (marks) =>
  doc({ semesters: [pastSemester('own', 2025)], courses: graded(marks, { semesterId: 'own' }) });

describe('a plan', () => {
  const sectionsOf = (before, after) =>
    planSections(planOf(before, after), before, after).map(
      ({ title, lines, takesAway }) => `${takesAway ? '!' : ''}${title}: ${lines().join('; ')}`,
    );

  test('removes what is gone, and knows a repeat by its codes in any order', () => {
    const before = termsDoc(['F:3@X', 'A:3@Y'], { 'X Y': 'best' });
    const after = { ...before, courses: before.courses.slice(1), repeats: undefined };
    expect(applyPlan(before, planOf(before, after))).toEqual(after);
    expect(sectionsOf(before, after)).toEqual([
      '!1 course removed: X, Fall 2026',
      '1 rule for a repeated course: X and Y: The best → No rule',
    ]);
    expect(
      planOf(before, { ...before, repeats: [{ codes: ['Y', 'X'], counts: 'best' }] }).repeats,
    ).toHaveLength(1);
  });

  test.each([
    ['?', { grade: 'A' }, '1 grade filled in: X, Fall 2025: In progress → A'],
    ['B', { grade: 'A' }, '!1 grade or credit figure overwritten: X, Fall 2025: B → A'],
    ['?', { credits: 4 }, '!1 grade or credit figure overwritten: X, Fall 2025: credits 3 → 4'],
    ['B', { title: 'Logic' }, '1 course with new details: X, Fall 2025: title none → Logic'],
  ])('says what becomes of %s with %j', (mark, fields, text) => {
    const before = inFall(`${mark}:3@X`);
    expect(
      sectionsOf(before, { ...before, courses: [{ ...before.courses[0], ...fields }] }),
    ).toEqual([text]);
  });

  test('gives the dates of semesters', () => {
    const after = doc({
      semesters: [pastSemester('own', 2025, { endDate: '2025-12-19' }), pastSemester('new', 2026)],
    });
    expect(sectionsOf(inFall(''), after)).toEqual([
      '1 new semester: Fall 2026: Aug 24 – Dec 18, 2026',
      '1 semester changed: Fall 2025: dates Aug 24 – Dec 18, 2025 → Aug 24 – Dec 19, 2025',
    ]);
  });

  test('gives each figure of the earlier credits that changes', () => {
    const earlier = { ...EARLIER, majorCredits: 5, genEdCredits: 6 };
    const before = doc({ settings: { earlier } });
    const sectionsWith = (changes) => sectionsOf(before, changeSettings(before, changes));
    expect(sectionsWith({ earlier: undefined })).toEqual([
      '!Earlier credits: 30 → 0: Earned 30 → 0; Graded 30 → 0; GPA 3.00 → —; Major 5 → 0; General education 6 → 0',
    ]);
    expect(sectionsWith({ earlier: { ...earlier, gpa: 2 }, scale: '4.3' })).toEqual([
      'Earlier credits changed: GPA 3.00 → 2.00',
      expect.stringContaining('Your grading rules: A+ is added at 4.3'),
    ]);
  });
});
