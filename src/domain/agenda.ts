import type { Doc, Semester } from '../types/document';
import { dateText, daysBetween, includesDate, shiftDate, weekdayOf, type Moment } from './calendar';
import { currentSemester } from './history';
import { lessonsOf, type Lesson } from './timetable';
import { dayText, timeText, type Times } from './timeText';
import { displayName } from './userText';

export type Phase = 'over' | 'on' | 'ahead';

/** A class is on from its start up to, not including, its end. */
export function phaseAt({ startMinutes, endMinutes }: Times, minutes: number): Phase {
  if (minutes >= endMinutes) return 'over';
  return minutes >= startMinutes ? 'on' : 'ahead';
}

interface Occurrence {
  date: string;
  lesson: Lesson;
}

interface Agenda {
  semester: Semester | undefined;
  today: { lesson: Lesson; phase: Phase }[];
  /** A week of classes, from tomorrow or from the semester's first day. */
  coming: Occurrence[];
}

/** What is on at a moment. Today and the widget both ask here, so they can't disagree. */
export function agendaAt(doc: Doc, now: Moment): Agenda {
  const semester = currentSemester(doc.semesters);
  if (!semester) return { semester, today: [], coming: [] };
  const lessons = lessonsOf(doc, semester.id);
  const lessonsOn = (date: string): Lesson[] => {
    const weekday = weekdayOf(date);
    return includesDate(semester, date) ? lessons.filter((l) => l.weekday === weekday) : [];
  };
  const from = now.date < semester.startDate ? semester.startDate : shiftDate(now.date, 1);
  const week = Array.from({ length: 7 }, (_, days) => shiftDate(from, days));
  return {
    semester,
    today: lessonsOn(now.date).map((lesson) => ({ lesson, phase: phaseAt(lesson, now.minutes) })),
    coming: week.flatMap((date) => lessonsOn(date).map((lesson) => ({ date, lesson }))),
  };
}

/** Why a semester has no classes on a date outside it; null for a date inside. */
export function outOfTermText({ name, startDate, endDate }: Semester, date: string): string | null {
  if (date < startDate) return `${displayName(name)} starts on ${dayText(startDate)}`;
  return date > endDate ? `${displayName(name)} ended on ${dayText(endDate)}` : null;
}

export function nextClassText(
  { coming: [next] }: Agenda,
  today: string,
  use24Hour: boolean,
): string | null {
  if (!next) return null;
  const days = daysBetween(today, next.date);
  const day = days === 1 ? 'tomorrow' : dateText(next.date, days < 7 ? 'EEEE' : 'MMM d');
  return `Next: ${next.lesson.code}, ${day} at ${timeText(next.lesson.startMinutes, use24Hour)}`;
}
