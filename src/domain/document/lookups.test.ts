import { course, doc, meeting, pastSemester, semester } from '../../../test/support/builders';
import { contentsText, hasContents } from './contentsText';
import { usualLocation } from './courseMeetings';
import { onlyAdds, withLocationFollowed } from './edits';
import { currentSemester, oldestFirst, semestersToOffer } from './lookups';

const ids = (records) => records.map(({ id }) => id).join(' ');
const EARLIER = { gradedCredits: 0, earnedCredits: 12 };

test('semesters go by their start, and then by when they were made', () => {
  const semesters = [
    pastSemester('c', 2025, { createdAt: 3 }),
    pastSemester('d', 2026),
    pastSemester('b', 2025, { createdAt: 2 }),
    pastSemester('a', 2024, { createdAt: 9 }),
  ];
  expect(ids(oldestFirst(semesters))).toBe('a b c d');
});

test('the latest 24 semesters are offered, newest first', () => {
  const semesters = Array.from({ length: 25 }, (_, n) => pastSemester(`s${n}`, 2000 + n));
  const offered = semestersToOffer(doc({ semesters }));
  expect([offered.length, offered[0].id]).toEqual([24, 's24']);
});

describe('the current semester, with the mark on one from 01-04 to 05-14', () => {
  /** Each later one is "start end", with a class unless it says otherwise. */
  function currentOn(today, others) {
    const parts = others.map((text) => text.split(' '));
    const semesters = parts.map(([start, end], n) =>
      semester({
        id: `other${n}`,
        isCurrent: false,
        startDate: `2027-${start}`,
        endDate: `2027-${end}`,
      }),
    );
    const courses = parts.map(([, , note], n) =>
      course({ semesterId: `other${n}`, exclusion: note === 'withdrawn' ? note : undefined }),
    );
    const meetings = courses
      .filter((_, n) => parts[n][2] !== 'empty')
      .map(({ id }) => meeting(id, 1, '09:00', '10:00'));
    return currentSemester(
      doc({ semesters: [semester(), ...semesters], courses, meetings }),
      `2027-${today}`,
    ).id;
  }

  test.each([
    ['05-14', ['05-01 08-01'], 's1'],
    ['05-15', ['05-01 08-01'], 'other0'],
    ['05-31', ['06-01 08-01'], 's1'],
    ['06-01', ['06-01 08-01'], 'other0'],
    ['06-01', ['06-01 08-01 empty'], 's1'],
    ['06-01', ['06-01 08-01 withdrawn'], 's1'],
    ['06-01', ['01-04 08-01'], 's1'],
    ['06-01', ['02-01 05-14'], 's1'],
    ['08-01', ['06-01 08-01', '07-01 09-01'], 'other0'],
    ['08-02', ['06-01 08-01', '07-01 09-01'], 'other1'],
  ])('on %s, beside %j, is %s', (today, others, id) => expect(currentOn(today, others)).toBe(id));

  test('is none without the mark', () => {
    expect(
      currentSemester(doc({ semesters: [pastSemester('s1', 2026)] }), '2026-10-01'),
    ).toBeUndefined();
  });
});

test('the contents of a document are its semesters and its earlier credits', () => {
  const onlyEarlier = doc({ semesters: [], settings: { earlier: EARLIER } });
  expect([doc({ semesters: [] }), doc(), onlyEarlier].map(hasContents)).toEqual([
    false,
    true,
    true,
  ]);
  expect([doc(), onlyEarlier].map(contentsText)).toEqual([
    '1 semester, 0 courses, 0 class meetings',
    '0 semesters, 0 courses, 0 class meetings, 12 earlier credits',
  ]);
});

test('an edit only adds while every record and the earlier credits stay as they were', () => {
  const before = doc({ courses: [course()], settings: { earlier: EARLIER } });
  const afters = [
    {
      ...before,
      courses: [...before.courses, course()],
      repeats: [{ codes: ['X'], counts: 'best' }],
    },
    { ...before, courses: [] },
    { ...before, settings: { ...before.settings, earlier: { ...EARLIER, earnedCredits: 1 } } },
  ];
  expect(afters.map((after) => onlyAdds(before, after))).toEqual([true, false, false]);
  expect(onlyAdds(doc({ semesters: [] }), before)).toBe(true);
});

describe('locations', () => {
  const own = course({ id: 'own' });
  const at = (location, fields, courseId = 'own') =>
    meeting(courseId, 1, '09:00', '10:00', { location, ...fields });
  const lab = at('Lab', { label: 'Lab' });
  const exam = at('Gym', { from: '2027-01-04', until: '2027-01-04' });
  const others = at('Far', {}, 'other');

  test.each([
    [[exam, others, lab, at('Hall')], 'Hall'],
    [[exam, others, lab], 'Lab'],
    [[exam, others], null],
  ])("the usual one is that of the course's main classes (%#)", (meetings, usual) => {
    expect(usualLocation(meetings, own)).toBe(usual);
    expect(usualLocation(meetings, { ...own, location: 'Home' })).toBe('Home');
  });

  test.each([
    ['Hall', 'Annex', [null, 'Lab', 'Hall']],
    [null, 'Annex', [null, 'Lab', 'Hall']],
    ['Hall', 'Hall', ['Hall', 'Lab', 'Hall']],
    ['Hall', null, ['Hall', 'Lab', 'Hall']],
  ])('classes follow their course from %s to %s', (from, to, expected) => {
    const meetings = [at('Hall'), lab, at('Hall', {}, 'other')];
    const followed = withLocationFollowed(
      doc({ meetings }),
      { ...own, location: from },
      { ...own, location: to },
    );
    expect(followed.meetings).toEqual(meetings.map((m, n) => ({ ...m, location: expected[n] })));
  });
});
