import type { Course, Doc, Semester } from '../../../types/document';
import { isOneOff } from '../../document/courseMeetings';
import { putSemester, removeCourses } from '../../document/edits';
import { codeKey, coursesIn, currentSemester } from '../../document/lookups';
import { isInProgress } from '../../document/marks';
import { withoutSpentRepeats } from '../../document/repeats';
import { changeScale } from '../../grades/scaleChange';
import type { ReadClass, ReadSchedule } from '../../reading/timetable/schedule';
import type { CourseClass } from '../../timetable/classes';
import { includesDate } from '../../timetable/dates';
import { classKey } from '../../timetable/duplicates';
import { withGuessesInOrder } from '../../timetable/guessedDates';
import { commonest, groupBy } from '../../values/lists';
import { readNumber } from '../../values/numbers';
import { cleanText } from '../../values/userText';
import { dateExists } from '../../values/valueSchemas';
import type { Stamp } from '../choices';
import { type CourseMatch, matchCourses } from '../matching';
import { freshCourseMaker } from '../merge';
import type { TimetableChoices } from './choices';
import { type CourseMeetings, meetingsOfClasses, mergeMeetings } from './mergeMeetings';
import { type DraftCourse, type DraftTerm, hasUsableTimes, tickedClasses } from './timetableDraft';

/** The document with a reviewed timetable in it. */

export interface ImportedCourse extends Partial<CourseMatch> {
  course: Course;
  /** Nothing gives its credits. */
  hasGuessedCredits: boolean;
}

/** One of the student's classes, or with no `meetings` a whole course, that the timetable doesn't list. */
interface Unlisted {
  key: string;
  course: Course;
  meetings?: CourseClass;
  isRemoved: boolean;
}

export interface TimetableMerge {
  doc: Doc;
  /** By the key of the ticked course. */
  courses: ReadonlyMap<string, ImportedCourse>;
  unlisted: readonly Unlisted[];
}

const USUAL_CREDITS = 3;

/** A course has a usual room only if each of its classes has a room, since one with none would show it. */
function usualRoomOf(
  classes: readonly ReadClass[],
  old: Course | undefined,
  hasMeetings: boolean,
): string | null {
  const repeating = classes.filter((one) => !isOneOff(one) && one.dates?.length !== 1);
  const rooms = repeating.flatMap(({ room, weekdays }) => weekdays.map(() => room));
  if (old?.location && (rooms.includes(old.location) || !rooms.some(Boolean))) return old.location;
  if (hasMeetings && !old?.location) return null;
  return (
    (old?.location || classes.every(({ room }) => room)
      ? commonest(rooms.filter(Boolean))
      : null) ?? null
  );
}

/** A course that the student has keeps its grade, its colour and its names, and the credits that go with a grade. */
function importedCourse(read: DraftCourse, base: Course, location: string | null): Course {
  const credits = readNumber(read.credits);
  return {
    ...base,
    code: base.code || cleanText(read.code),
    title: base.title || cleanText(read.title),
    professor: cleanText(read.professor) || base.professor,
    credits:
      credits === null || Number.isNaN(credits) || !isInProgress(base) ? base.credits : credits,
    location,
  };
}

/** The first term that hasn't ended becomes current, unless the current one is still on. */
function semesterToMakeCurrent(
  doc: Doc,
  terms: readonly DraftTerm[],
  today: string,
): string | undefined {
  const current = currentSemester(doc, today);
  const coming = terms.find(({ semester }) => semester.endDate >= today)?.semester;
  if (!current) return (coming ?? terms.at(-1)?.semester)?.id;
  const takesOver =
    coming &&
    (current.endDate < today || (includesDate(coming, today) && !includesDate(current, today)));
  return takesOver ? coming.id : undefined;
}

const hasUsableDates = ({ startDate, endDate }: Semester): boolean =>
  dateExists(startDate) && dateExists(endDate) && startDate <= endDate;

export function mergeTimetable(
  original: Doc,
  schedule: ReadSchedule,
  drafted: readonly DraftTerm[],
  choices: TimetableChoices,
  stamp: Stamp,
): TimetableMerge {
  let doc = choices.scale ? changeScale(original, choices.scale) : original;
  const terms = drafted.filter(
    ({ semester, courses }) => hasUsableDates(semester) && courses.some(({ isTicked }) => isTicked),
  );
  const currentId = semesterToMakeCurrent(doc, terms, stamp.today);
  const usualCredits =
    commonest(doc.courses.map(({ credits }) => credits).filter(Boolean)) ?? USUAL_CREDITS;
  const creditsByCode = new Map(doc.courses.map(({ code, credits }) => [codeKey(code), credits]));
  const [coursesById, meetingsById] = [
    new Map(doc.courses.map((one) => [one.id, one])),
    new Map(doc.meetings.map((one) => [one.id, one])),
  ];
  const meetingsByCourse = groupBy(doc.meetings, ({ courseId }) => courseId);
  const imported = new Map<string, ImportedCourse>();
  const unlisted: Unlisted[] = [];
  let serial = 0;
  const newId = (): string => `${stamp.id}-${(serial += 1)}`;

  function offerToRemove(
    course: Course,
    found: CourseMeetings['unlisted'],
    isUpdate: boolean,
  ): void {
    for (const [first, ...rest] of groupBy(found, ({ meeting }) => classKey(meeting)).values()) {
      if (!first) continue;
      const meetings = [first.meeting, ...rest.map(({ meeting }) => meeting)] as const;
      const isRemoved =
        choices.ticks.get(first.meeting.id) ??
        (first.isSuperseded && (isUpdate || isOneOff(first.meeting)));
      if (isRemoved) meetings.forEach(({ id }) => meetingsById.delete(id));
      unlisted.push({ key: first.meeting.id, course, meetings, isRemoved });
    }
  }

  for (const term of terms) {
    const added = term.daysOff.filter(({ isTicked }) => isTicked).map(({ dayOff }) => dayOff);
    const daysOff =
      added.length > 0 ? [...(term.semester.daysOff ?? []), ...added] : term.semester.daysOff;
    const isCurrent = currentId ? term.semester.id === currentId : term.semester.isCurrent;
    const semester = { ...term.semester, daysOff, isCurrent };
    doc = putSemester(doc, semester);

    const own = coursesIn(doc.courses, semester.id);
    const ticked = term.courses.filter(({ isTicked }) => isTicked);
    const matches = matchCourses(ticked, own);
    const freshCourse = freshCourseMaker(semester.id, own);
    for (const read of ticked) {
      const match = matches.get(read);
      const classes = tickedClasses(read).filter(hasUsableTimes);
      const ownMeetings = meetingsByCourse.get(match?.old.id ?? '') ?? [];
      // One line on another day adds a class, where a whole timetable states them all.
      const isUpdate =
        ticked.length > 1 ||
        ownMeetings.length === 0 ||
        ownMeetings.some(
          (old) => !isOneOff(old) && classes.some(({ weekdays }) => weekdays.includes(old.weekday)),
        );
      const base = match?.old ?? {
        ...freshCourse(newId()),
        credits: creditsByCode.get(codeKey(read.code)) ?? usualCredits,
      };
      const course = importedCourse(
        read,
        base,
        isUpdate ? usualRoomOf(classes, match?.old, ownMeetings.length > 0) : base.location,
      );
      const givesDates = classes.some(({ dates, from }) => dates ?? from);
      const merged = mergeMeetings(
        meetingsOfClasses(classes, semester, schedule.ownSemester !== undefined),
        ownMeetings,
        { course, semester, givesDates, newId },
      );
      coursesById.set(course.id, course);
      merged.meetings.forEach((meeting) => meetingsById.set(meeting.id, meeting));
      offerToRemove(course, merged.unlisted, isUpdate);
      imported.set(read.key, {
        ...match,
        course,
        hasGuessedCredits: !match && read.credits.trim() === '',
      });
    }
    const listed = new Set([...matches.values()].map(({ old }) => old));
    const dropped =
      ticked.length > 1 ? own.filter((one) => !listed.has(one) && isInProgress(one)) : [];
    unlisted.push(
      ...dropped.map((course) => ({
        key: `course ${course.id}`,
        course,
        isRemoved: choices.ticks.get(`course ${course.id}`) ?? false,
      })),
    );
  }

  const removedIds = unlisted.flatMap(({ course, meetings, isRemoved }) =>
    isRemoved && !meetings ? course.id : [],
  );
  const whole = {
    ...doc,
    courses: [...coursesById.values()],
    meetings: [...meetingsById.values()],
  };
  const filled = withoutSpentRepeats(removeCourses(whole, removedIds));
  return {
    doc: terms.some(({ isNew }) => isNew) ? withGuessesInOrder(filled, stamp.today) : filled,
    courses: imported,
    unlisted,
  };
}
