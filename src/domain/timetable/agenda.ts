import type { DayOff, Doc, Semester } from '../../types/document';
import { oldestFirst } from '../document/lookups';
import { displayName, displayText } from '../values/userText';
import { listText } from '../values/wording';
import { nextDatesOf, nextDayAfter, timetableOn } from './acrossSemesters';
import { daysBetween, type Moment, shiftDate, weekdayOf } from './dates';
import { dayOffOn } from './held';
import {
  dueOn,
  heldOn,
  nameWithLabel,
  type Occurrence,
  type Timetable,
  timetableOf,
} from './meetings';
import { DAY_NAMES, dayText, shortDayText, type Times, timeText } from './timeText';

export type Phase = 'over' | 'on' | 'ahead';

/** A class is on from its start up to, not including, its end. */
export function phaseAt({ startMinutes, endMinutes }: Times, minutes: number): Phase {
  if (minutes >= endMinutes) return 'over';
  return minutes >= startMinutes ? 'on' : 'ahead';
}

type ClassToday = Occurrence & { phase: Phase };

interface Agenda {
  semester: Semester | undefined;
  today: ClassToday[];
  /** Why nothing is held today, where there is more to say than that it is a free day. */
  reason: string | null;
  /** The classes of the first day after today that has any. */
  nextDay: Occurrence[];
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

/** What is on at a moment. Today and the widget both ask here, so they can't disagree. */
export function agendaAt(doc: Doc, now: Moment): Agenda {
  const timetable = timetableOn(doc, now.date);
  if (!timetable) return { semester: undefined, today: [], reason: null, nextDay: [] };
  const today = heldOn(timetable, now.date).map((held) => ({
    ...held,
    phase: phaseAt(held, now.minutes),
  }));
  return {
    semester: timetable.semester,
    today,
    reason: today.length === 0 ? whyNoClasses(timetable, now.date) : null,
    nextDay: nextDayAfter(doc, now.date),
  };
}

/** A long list is drawn a card at a time, so no card may be long itself. */
const MAX_ON_CARD = 6;

type ClassCard = [ClassToday, ...ClassToday[]];

/** Finished classes that follow one another share a card. Any other has its own. */
export function cardsOf(today: readonly ClassToday[]): ClassCard[] {
  const cards: ClassCard[] = [];
  for (const held of today) {
    const last = cards.at(-1);
    if (held.phase === 'over' && last?.[0].phase === 'over' && last.length < MAX_ON_CARD)
      last.push(held);
    else cards.push([held]);
  }
  return cards;
}

export function nextClassText(
  { nextDay: [next] }: Agenda,
  today: string,
  use24Hour: boolean,
): string | null {
  if (!next) return null;
  const days = daysBetween(today, next.date);
  const farDay = days < 300 ? shortDayText(next.date) : dayText(next.date);
  const day = days === 1 ? 'tomorrow' : days < 7 ? DAY_NAMES[weekdayOf(next.date)] : farDay;
  return `Next: ${nameWithLabel(next)}, ${day} at ${timeText(next.startMinutes, use24Hour)}`;
}

/** "Lab · Organic Chemistry". An exam's name is left out, to be shown where it stands out. */
export const titleOf = ({ isExam, label, course }: Occurrence): string =>
  [!isExam && label, displayText(course.title)].filter(Boolean).join(' · ');

/** "tomorrow" or "in 5 days". */
export function daysToGoText(today: string, date: string): string {
  const days = daysBetween(today, date);
  return days === 1 ? 'tomorrow' : `in ${days} days`;
}

/** Its dates have passed, and so has its last exam or other one-off. */
export function isSemesterOver(doc: Doc, semester: Semester, now: Moment): boolean {
  if (now.date <= semester.endDate) return false;
  const timetable = timetableOf(doc, semester);
  return (
    heldOn(timetable, now.date).every((held) => phaseAt(held, now.minutes) === 'over') &&
    nextDatesOf(timetable, shiftDate(now.date, 1), 1).length === 0
  );
}

/** The first semester, other than the current one, that has not ended. */
export const upcomingSemester = (
  semesters: readonly Semester[],
  today: string,
): Semester | undefined =>
  oldestFirst(semesters).find(({ isCurrent, endDate }) => !isCurrent && endDate >= today);
