import type { DayOff, Doc, Semester } from '../../types/document';
import { currentSemester, oldestFirst } from '../document/lookups';
import { displayName, displayText } from '../values/userText';
import { listText } from '../values/wording';
import { dateText, daysBetween, shiftDate, type Moment } from './dates';
import { dayOffOn, nextHeldDates } from './held';
import {
  dueOn,
  heldOn,
  nameWithLabel,
  timetableOf,
  type Occurrence,
  type Timetable,
} from './meetings';
import { dayText, timeText, type Times } from './timeText';

export type Phase = 'over' | 'on' | 'ahead';

/** A class is on from its start up to, not including, its end. */
export function phaseAt({ startMinutes, endMinutes }: Times, minutes: number): Phase {
  if (minutes >= endMinutes) return 'over';
  return minutes >= startMinutes ? 'on' : 'ahead';
}

interface Agenda {
  semester: Semester | undefined;
  today: (Occurrence & { phase: Phase })[];
  /** Why nothing is held today, where there is more to say than that it is a free day. */
  reason: string | null;
  /** The first class after today, however far off. */
  next: Occurrence | undefined;
}

export const dayOffName = ({ name }: DayOff): string => displayText(name) || 'Day off';

function whyNoClasses(timetable: Timetable, date: string): string | null {
  const { semester } = timetable;
  const name = displayName(semester.name);
  if (date < semester.startDate) return `${name} starts on ${dayText(semester.startDate)}`;
  if (date > semester.endDate) return `${name} ended on ${dayText(semester.endDate)}`;
  const dayOff = dayOffOn(semester, date);
  if (dayOff) return dayOffName(dayOff);
  const cancelled = dueOn(timetable, date).map(nameWithLabel);
  return cancelled.length > 0 ? `Cancelled: ${listText(cancelled)}` : null;
}

function firstClassAfter(timetable: Timetable, date: string): Occurrence | undefined {
  const meetings = timetable.entries.map(({ meeting }) => meeting);
  const [nextDate] = nextHeldDates(meetings, timetable.semester, shiftDate(date, 1), 1);
  return nextDate ? heldOn(timetable, nextDate)[0] : undefined;
}

/** What is on at a moment. Today and the widget both ask here, so they can't disagree. */
export function agendaAt(doc: Doc, now: Moment): Agenda {
  const semester = currentSemester(doc, now.date);
  if (!semester) return { semester, today: [], reason: null, next: undefined };
  const timetable = timetableOf(doc, semester);
  const today = heldOn(timetable, now.date).map((held) => ({
    ...held,
    phase: phaseAt(held, now.minutes),
  }));
  return {
    semester,
    today,
    reason: today.length === 0 ? whyNoClasses(timetable, now.date) : null,
    next: firstClassAfter(timetable, now.date),
  };
}

export function nextClassText({ next }: Agenda, today: string, use24Hour: boolean): string | null {
  if (!next) return null;
  const days = daysBetween(today, next.date);
  const farPattern = days < 300 ? 'MMM d' : 'MMM d, yyyy';
  const day = days === 1 ? 'tomorrow' : dateText(next.date, days < 7 ? 'EEEE' : farPattern);
  return `Next: ${nameWithLabel(next)}, ${day} at ${timeText(next.startMinutes, use24Hour)}`;
}

/** The first semester, other than the current one, that has not ended. */
export const upcomingSemester = (
  semesters: readonly Semester[],
  today: string,
): Semester | undefined =>
  oldestFirst(semesters).find(({ isCurrent, endDate }) => !isCurrent && endDate >= today);
