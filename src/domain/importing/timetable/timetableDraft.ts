import type { DayOff, Doc, Semester } from '../../../types/document';
import type { ReadClass, ReadSchedule, ScheduledCourse } from '../../reading/timetable/schedule';
import type { Times } from '../../timetable/timeText';
import { MINUTES_PER_DAY } from '../../values/valueSchemas';
import type { Stamp } from '../choices';
import type { ScheduledCourseChoice, TimetableChoices } from './choices';
import { type ScheduleTerm, termsOfSchedule } from './scheduleTerms';
import { semesterOfTerm } from './semesterOfTerm';

/** A timetable under review: what was read, with the student's choices applied. */

export interface DraftClass extends ReadClass {
  key: string;
  isTicked: boolean;
  /** The text didn't settle its days. */
  asksDays: boolean;
}

export interface DraftCourse
  extends Omit<ScheduledCourse, 'classes'>, Pick<ScheduledCourseChoice, 'isNew'> {
  key: string;
  isTicked: boolean;
  classes: readonly DraftClass[];
}

export interface DraftTerm {
  key: string;
  semester: Semester;
  isNew: boolean;
  courses: readonly DraftCourse[];
  daysOff: readonly { key: string; dayOff: DayOff; isTicked: boolean }[];
}

const HALF_DAY = 12 * 60;

function draftClass(
  read: ReadClass,
  courseKey: string,
  { classes, isEvening }: TimetableChoices,
): DraftClass {
  const key = JSON.stringify([
    courseKey,
    read.label,
    read.weekdays,
    read.startMinutes,
    read.dates?.[0] ?? read.from,
    read.room,
  ]);
  const later = read.mayBeEvening && isEvening ? HALF_DAY : 0;
  return {
    ...read,
    key,
    isTicked: true,
    asksDays: read.weekdays.length === 0,
    startMinutes: read.startMinutes + later,
    endMinutes: Math.min(MINUTES_PER_DAY, read.endMinutes + later),
    ...classes.get(key),
  };
}

export type PlacedScheduleTerm = ScheduleTerm & Pick<DraftTerm, 'semester' | 'isNew'>;

/** `openedFrom` is the semester whose screen the student came from. */
export const placeScheduleTerms = (
  doc: Doc,
  schedule: ReadSchedule,
  choices: TimetableChoices['terms'],
  openedFrom: string | undefined,
  stamp: Stamp,
): PlacedScheduleTerm[] =>
  termsOfSchedule(schedule).map((term) => ({
    ...term,
    ...semesterOfTerm(doc, term, choices.get(term.key) ?? {}, openedFrom, stamp),
  }));

export function draftTerms(
  schedule: ReadSchedule,
  placed: readonly PlacedScheduleTerm[],
  choices: TimetableChoices,
): DraftTerm[] {
  return placed.map(({ key: termKey, semester, isNew, courses }) => ({
    key: termKey,
    semester,
    isNew,
    courses: courses.map((read) => {
      const key = JSON.stringify([termKey, read.code, read.title, read.doubt]);
      return {
        ...read,
        key,
        isTicked: !read.doubt,
        ...choices.courses.get(key),
        classes: read.classes.map((one) => draftClass(one, key, choices)),
      };
    }),
    daysOff: schedule.daysOff
      .filter(
        ({ startDate, endDate }) => startDate <= semester.endDate && endDate >= semester.startDate,
      )
      .filter(
        (dayOff) =>
          !semester.daysOff?.some(
            ({ startDate, endDate }) => startDate <= dayOff.startDate && endDate >= dayOff.endDate,
          ),
      )
      .map((dayOff) => {
        const key = JSON.stringify(dayOff);
        return {
          key,
          dayOff,
          isTicked: choices.ticks.get(key) ?? schedule.ownSemester !== undefined,
        };
      }),
  }));
}

export const tickedClasses = ({ classes, isTicked }: DraftCourse): DraftClass[] =>
  classes.filter((one) => isTicked && one.isTicked);

export const hasUsableTimes = ({ startMinutes, endMinutes }: Times): boolean =>
  startMinutes < endMinutes;
