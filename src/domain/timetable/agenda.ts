import type { Doc, Semester } from '../../types/document';
import { currentSemester } from '../document/lookups';
import { displayName } from '../document/userText';
import { dateText, daysBetween, includesDate, shiftDate, weekdayOf, type Moment } from './dates';
import { timetableMeetings, type TimetableMeeting } from './meetings';
import { dayText, timeText, type Times } from './timeText';

export type Phase = 'over' | 'on' | 'ahead';

/** A class is on from its start up to, not including, its end. */
export function phaseAt({ startMinutes, endMinutes }: Times, minutes: number): Phase {
  if (minutes >= endMinutes) return 'over';
  return minutes >= startMinutes ? 'on' : 'ahead';
}

interface Occurrence {
  date: string;
  meeting: TimetableMeeting;
}

interface Agenda {
  semester: Semester | undefined;
  today: { meeting: TimetableMeeting; phase: Phase }[];
  /** A week of classes, from tomorrow or from the semester's first day. */
  coming: Occurrence[];
}

/** What is on at a moment. Today and the widget both ask here, so they can't disagree. */
export function agendaAt(doc: Doc, now: Moment): Agenda {
  const semester = currentSemester(doc.semesters);
  if (!semester) return { semester, today: [], coming: [] };
  const meetings = timetableMeetings(doc, semester.id);
  const lessonsOn = (date: string): TimetableMeeting[] => {
    const weekday = weekdayOf(date);
    return includesDate(semester, date) ? meetings.filter((l) => l.weekday === weekday) : [];
  };
  const from = now.date < semester.startDate ? semester.startDate : shiftDate(now.date, 1);
  const week = Array.from({ length: 7 }, (_, days) => shiftDate(from, days));
  return {
    semester,
    today: lessonsOn(now.date).map((meeting) => ({
      meeting,
      phase: phaseAt(meeting, now.minutes),
    })),
    coming: week.flatMap((date) => lessonsOn(date).map((meeting) => ({ date, meeting }))),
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
  return `Next: ${next.meeting.code}, ${day} at ${timeText(next.meeting.startMinutes, use24Hour)}`;
}
