import type { DayOff, Semester, Weekday } from '../../../types/document';
import type { Times } from '../../timetable/timeText';

/** A timetable as it was read, from a calendar file or a page, before the student's record comes into it. */

export interface ReadClass extends Times {
  label: string;
  room: string;
  /** Empty where the text doesn't settle them. */
  weekdays: readonly Weekday[];
  /** The printed range. Both are one date for an exam. */
  from?: string;
  until?: string;
  /** The text says so, and not which weeks. */
  everyWeeks?: 2;
  /** A calendar file gives every date, in order. */
  dates?: readonly string[];
  /** Its rule has no end, so its dates stop with the semester. */
  isEndless?: boolean;
  movedFrom?: string;
  /** The times are read as the morning's, and could be the evening's. */
  mayBeEvening?: boolean;
}

export interface ScheduledCourse {
  code: string;
  title: string;
  professor: string;
  /** Empty where none are printed. */
  credits: string;
  /** Why it starts unticked. */
  doubt?: 'waitlisted' | 'dropped' | 'notACourse';
  /** The heading that it came under. */
  termName?: string;
  classes: readonly ReadClass[];
}

export interface ReadSchedule {
  courses: readonly ScheduledCourse[];
  /** All-day events. */
  daysOff: readonly DayOff[];
  /** Lines and events that look like classes and weren't used, each with the reason. */
  unused: readonly { text: string; reason: string }[];
  /** Some times are marked as UTC. */
  hasUtcTimes: boolean;
  /** This app's own export states its semester. */
  ownSemester?: Pick<Semester, 'name' | 'startDate' | 'endDate'>;
}
