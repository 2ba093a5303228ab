import { course, doc, pastSemester } from '../../../test/support/builders';
import { putCourse, removeCourses, removeSemester } from '../document/edits';
import { orphanedRetakes, repeatOf } from './retakes';

const semesters = [2024, 2025, 2026].map((year, n) => pastSemester(`s${n + 1}`, year));
const attempt = (n, fields = {}) =>
  course({ id: `a${n}`, semesterId: `s${n}`, code: 'CS 101', grade: 'D', ...fields });
const withAttempts = (...courses) => doc({ semesters, courses });
const offer = (before, saved) => {
  const repeat = repeatOf(before, putCourse(before, saved), saved.id);
  return repeat && [repeat.latest.id, ...repeat.earlier.map((c) => c.id)];
};
const RETAKEN = { exclusion: 'retaken' };

test('the later attempt replaces the earlier, whichever is typed first and however its code is spelt', () => {
  expect(offer(withAttempts(attempt(1)), attempt(2, { code: 'cs101' }))).toEqual(['a2', 'a1']);
  expect(offer(withAttempts(attempt(2)), attempt(1, { code: 'CS-101' }))).toEqual(['a2', 'a1']);
  expect(offer(withAttempts(attempt(1, RETAKEN), attempt(2)), attempt(3))).toEqual(['a3', 'a2']);
});

test('nothing is offered without two grades in different semesters, or when neither grade nor code changed', () => {
  expect(offer(withAttempts(attempt(1)), attempt(2, { grade: null }))).toBeNull();
  expect(
    offer(withAttempts(attempt(1, { grade: null, exclusion: 'withdrawn' })), attempt(2)),
  ).toBeNull();
  expect(offer(withAttempts(attempt(1)), attempt(1, { id: 'lab' }))).toBeNull();
  expect(offer(withAttempts(attempt(1), attempt(2)), attempt(2, { title: 'Renamed' }))).toBeNull();
});

test.each([
  ['deleting it', (d) => removeCourses(d, ['a3'])],
  ['deleting its semester', (d) => removeSemester(d, 's3')],
  ['clearing its grade', (d) => putCourse(d, attempt(3, { grade: null }))],
  ['changing its code', (d) => putCourse(d, attempt(3, { code: 'CS 102' }))],
])('losing the last attempt by %s frees only the one before it', (_how, edit) => {
  const before = withAttempts(attempt(1, RETAKEN), attempt(2, RETAKEN), attempt(3));
  expect(orphanedRetakes(before, edit(before)).map((c) => c.id)).toEqual(['a2']);
});

test('a course marked by hand, with no later attempt under its code, is left alone', () => {
  const before = withAttempts(attempt(1, RETAKEN), attempt(2, { code: 'CS 105' }));
  expect(orphanedRetakes(before, removeCourses(before, ['a2']))).toEqual([]);
});
