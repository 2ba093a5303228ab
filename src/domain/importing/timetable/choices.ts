import type { ReadClass, ScheduledCourse } from '../../reading/timetable/schedule';
import type { ScaleChoice } from '../../scales/rules';
import type { Span } from '../../timetable/terms';
import type { TermChoice } from '../choices';

/** What the student has said in the review of a timetable, by the keys of its terms, courses and classes. */

export type ScheduledCourseChoice = Partial<
  Pick<ScheduledCourse, 'code' | 'title' | 'credits' | 'professor'>
> & { isTicked?: boolean; isNew?: boolean };

export type ClassChoice = Partial<
  Pick<ReadClass, 'weekdays' | 'startMinutes' | 'endMinutes' | 'room'>
> & { isTicked?: boolean };

export type SemesterChoice = TermChoice & Partial<Span>;

export interface TimetableChoices {
  terms: ReadonlyMap<string, SemesterChoice>;
  courses: ReadonlyMap<string, ScheduledCourseChoice>;
  classes: ReadonlyMap<string, ClassChoice>;
  /** Whether each day off is added, and each class that the text doesn't list is removed. */
  ticks: ReadonlyMap<string, boolean>;
  /** The answer for every time that could be the morning's or the evening's. */
  isEvening?: boolean;
  /** The rules that saving switches to, for credits that the scale doesn't allow. */
  scale?: ScaleChoice;
}

export const NO_TIMETABLE_CHOICES: TimetableChoices = {
  terms: new Map(),
  courses: new Map(),
  classes: new Map(),
  ticks: new Map(),
};
