import * as fc from 'fast-check';
import {
  anyDoc,
  anyScaleChoice,
  anyTimes,
  withValidRepeats,
} from '../../../test/support/arbitraries';
import { degrees, semester } from '../../../test/support/builders';
import { exactCounting, exactGpa } from '../../../test/support/exact';
import { blankCourse, courseFrom, draftOfCourse } from '../grades/courseDraft';
import { draftOfEarlier, earlierFrom } from '../grades/earlierDraft';
import { changeScale, scaleChangeObstacle } from '../grades/scaleChange';
import { draftOfScale, scaleFrom } from '../grades/scaleDraft';
import { cumulativeTotals } from '../grades/totals';
import { rulesOf } from '../scales/rules';
import { NEW_COURSE, startClassDraft } from '../timetable/classDraft';
import { classEditFrom } from '../timetable/classEdit';
import { classWithMeeting, replaceMeetings, setDateCancelled } from '../timetable/classes';
import { semesterFrom, UNTOUCHED_SEMESTER } from '../timetable/semesterDraft';
import { byId } from '../values/lists';
import { backupFile, readBackupText } from './backup';
import { changeSettings, putCourse, putSemester, removeCourses, removeSemester } from './edits';
import { changeRepeat } from './repeats';
import { REPEAT_RULES } from './schema';
import { checkStorable } from './storedText';

test('a new current semester clears the old one', () => {
  const after = putSemester(degrees(1), semester({ id: 'new' }));
  expect(after.semesters.filter((s) => s.isCurrent).map((s) => s.id)).toEqual(['new']);
});

test('deleting a semester deletes its courses and their meetings, and nothing else', () => {
  const after = removeSemester(degrees(1), 's3');
  expect([after.semesters.length, after.courses.length, after.meetings.length]).toEqual([
    7, 35, 77,
  ]);
});

test('checking an edit keeps the identity of whatever it left alone', () => {
  const before = checkStorable(degrees(1)).value;
  const after = checkStorable(putCourse(before, { ...before.courses[0], title: 'New' })).value;
  expect(after.meetings).toBe(before.meetings);
  expect(after.courses[1]).toBe(before.courses[1]);
});

test('a record that one schema passed is not taken for another kind', () => {
  const checked = checkStorable(degrees(1)).value;
  expect(checkStorable({ ...checked, settings: checked.courses[0] }).ok).toBe(false);
  expect(checkStorable({ ...checked, meetings: checked.courses }).ok).toBe(false);
});

test('opening any record in its editor and saving it unchanged leaves the document equal', () => {
  fc.assert(
    fc.property(anyDoc, (before) => {
      const { settings } = before;
      const results = [
        ...before.semesters.map((s) =>
          putSemester(
            before,
            semesterFrom(UNTOUCHED_SEMESTER, {
              original: s,
              others: [],
              withClasses: new Set(),
              today: '2027-01-06',
            }).value,
          ),
        ),
        ...before.courses.map((c) =>
          putCourse(before, courseFrom(draftOfCourse(c), rulesOf(settings)).value),
        ),
        changeSettings(before, {
          earlier:
            settings.earlier && earlierFrom(settings, draftOfEarlier(settings.earlier)).value,
        }),
        changeSettings(before, {
          ownScale: settings.ownScale && scaleFrom(draftOfScale(settings.ownScale)).value,
        }),
        ...before.meetings.map(({ id, courseId }) => {
          const parent = byId(before.semesters, byId(before.courses, courseId).semesterId);
          const draft = startClassDraft(before, parent, { meetingId: id }, '2027-01-06');
          return classEditFrom(before, draft, () => 'new').value.edit(before);
        }),
      ];
      for (const after of results) expect(after).toEqual(before);
    }),
  );
});

test('any sequence of edits leaves a document that the reader accepts, with the figures of one typed afresh', () => {
  let serial = 0;
  const newId = () => `n${(serial += 1)}`;
  const pick = (items, n) => items[n % items.length];
  const ifAny = (list, make) => (d, n, extra) =>
    d[list].length ? make(d, pick(d[list], n), extra) : d;
  const EDITS = [
    (d, _n, { flag }) => putSemester(d, semester({ id: newId(), isCurrent: flag })),
    (d, _n, { scale }) => (scaleChangeObstacle(d, scale) ? d : changeScale(d, scale)),
    ifAny('courses', (d, c, { other, counts, flag }) =>
      changeRepeat(d, c.code, flag ? { counts } : { otherCode: pick(d.courses, other).code }),
    ),
    ifAny('courses', (d, c, { mark, flag, other }) => {
      const draft = {
        ...draftOfCourse(c),
        mark,
        passFail: flag,
        semesterId: pick(d.semesters, other).id,
      };
      return putCourse(d, courseFrom(draft, rulesOf(d.settings)).value);
    }),
    ifAny('semesters', (d, s) => putSemester(d, { ...s, isCurrent: true })),
    ifAny('semesters', (d, s) => removeSemester(d, s.id)),
    ifAny('courses', (d, c) => removeCourses(d, [c.id])),
    ifAny('meetings', (d, m) => replaceMeetings(d, classWithMeeting(d, m.id), [])),
    ifAny('meetings', (d, m, { flag }) => setDateCancelled(d, m.id, m.from ?? '2027-01-06', flag)),
    ifAny('semesters', (d, s, { mark, flag }) => {
      const draft = {
        ...draftOfCourse(blankCourse(d, s.id, newId())),
        code: 'X',
        mark,
        passFail: flag,
      };
      return putCourse(d, courseFrom(draft, rulesOf(d.settings)).value);
    }),
    ifAny('semesters', (d, s, { times }) => {
      const draft = {
        ...startClassDraft(d, s, {}, '2027-01-06'),
        ...times,
        courseId: NEW_COURSE,
        code: 'X',
        weekdays: [2, 7],
      };
      const result = classEditFrom(d, draft, newId);
      if (result.ok) return result.value.edit(d);
      // A semester can be too short to hold either day.
      expect(result.problem).toEqual({ until: expect.stringContaining('never held') });
      return d;
    }),
  ];
  const mark = fc.constantFrom('grade:A', 'grade:F', 'withdrawn', 'pass', 'fail', 'inProgress');
  const extras = fc.record({
    flag: fc.boolean(),
    other: fc.nat(),
    counts: fc.constantFrom(...REPEAT_RULES),
    scale: anyScaleChoice,
    times: anyTimes,
    mark,
  });
  fc.assert(
    fc.property(
      anyDoc,
      fc.array(fc.tuple(fc.nat(EDITS.length - 1), fc.nat(), extras), {
        maxLength: 25,
        size: 'max',
      }),
      (start, steps) => {
        const end = steps.reduce(
          (d, [kind, n, extra]) => withValidRepeats(EDITS[kind](d, n, extra)),
          start,
        );
        expect(readBackupText(backupFile(end, '2027-01-06').text)).toEqual({
          ok: true,
          value: end,
        });
        const counting = exactCounting(end).inGpa;
        expect(cumulativeTotals(end).gpaText).toBe(
          exactGpa(counting, end.settings, end.settings.earlier),
        );
      },
    ),
  );
});
