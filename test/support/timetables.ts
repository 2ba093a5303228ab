import { applyPlan } from '../../src/domain/importing/plan';
import { NO_TIMETABLE_CHOICES } from '../../src/domain/importing/timetable/choices';
import { classText } from '../../src/domain/importing/timetable/classText';
import { placeScheduleTerms } from '../../src/domain/importing/timetable/timetableDraft';
import {
  timetableReviewOf,
  timetableSaveProblem,
} from '../../src/domain/importing/timetable/timetableReview';
import { readPasted } from '../../src/domain/reading/pastedText';
import { rulesOf } from '../../src/domain/scales/rules';
import { calendarFile } from '../../src/domain/timetable/calendarFile';
import { classesOf } from '../../src/domain/timetable/classes';
import { heldDates } from '../../src/domain/timetable/held';
import { timetableOf } from '../../src/domain/timetable/meetings';
import { rangeText } from '../../src/domain/timetable/timeText';
import { cleanText } from '../../src/domain/values/userText';
import { doc } from './builders';

/** Imports a calendar file or a page as the screen does. `choose` is the student's choices, or gives them from the first review. */
export function importTimetable(text, into = doc({ semesters: [] }), choose = {}, zones = {}) {
  const stamp = {
    id: `i${into.courses.length}.${into.meetings.length}`,
    today: '2027-01-06',
    time: 1000,
  };
  const context = {
    rules: rulesOf(into.settings),
    today: stamp.today,
    roles: new Map(),
    phoneZone: 'America/New_York',
    isUtcAsWritten: false,
    ...zones,
  };
  const read = readPasted(text, context);
  if (!read.ok) return read;
  const { schedule } = read.value;
  if (!schedule) return { problem: 'It was read as a transcript.' };

  function review(changes) {
    const choices = { ...NO_TIMETABLE_CHOICES, ...changes };
    const placed = placeScheduleTerms(into, schedule, choices.terms, undefined, stamp);
    const result = timetableReviewOf(into, schedule, placed, choices, stamp);
    return {
      ...result,
      schedule,
      saveProblem: timetableSaveProblem(result, choices),
      doc: applyPlan(into, result.plan),
    };
  }

  return review(typeof choose === 'function' ? choose(review({})) : choose);
}

/** Each course with its classes, as the plan words them. */
export const classLines = (record) =>
  record.courses.flatMap((course) => [
    [course.code, course.title, course.credits, course.professor]
      .filter((part) => part !== null && part !== '')
      .join(' | '),
    ...classesOf(record, course.id).map((meetings) => `  ${classText(meetings, course, true)}`),
  ]);

/** Every class that is held, as "2027-01-11 09:00–09:50 GEO 101". */
export const heldLines = (record) =>
  record.semesters
    .flatMap((semester) =>
      timetableOf(record, semester).entries.flatMap(({ meeting, course }) =>
        [...heldDates(meeting, semester)].map(
          (date) => `${date} ${rangeText(meeting, true)} ${cleanText(course.code)}`,
        ),
      ),
    )
    .sort();

export const event = (...lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\n');
export const calendar = (...events) => ['BEGIN:VCALENDAR', ...events, 'END:VCALENDAR'].join('\n');
export const exported = (record) =>
  calendarFile(timetableOf(record, record.semesters[0]), 0, 'America/Chicago');
