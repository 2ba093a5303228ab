import type { Doc } from '../../types/document';
import { classesOn } from './acrossSemesters';
import { agendaAt, nextClassText, phaseAt, titleOf } from './agenda';
import { datesOfWeek, shiftDate, type Moment } from './dates';
import type { SnapshotItem, WidgetSnapshot } from './snapshotSchema';
import { clockMinutes, clockText, type Times } from './timeText';

const MAX_ITEMS = 4;

export const REFRESH_MESSAGE = 'Open the app to refresh';

/** The device's clock and how it is set to show times. */
export interface ClockReading extends Moment {
  time: number;
  use24Hour: boolean;
}

export function buildSnapshot(doc: Doc, now: ClockReading): WidgetSnapshot {
  const agenda = agendaAt(doc, now);
  const remaining = agenda.today.filter(({ phase }) => phase !== 'over');
  const note = [agenda.reason, nextClassText(agenda, now.date, now.use24Hour)];
  return {
    date: now.date,
    items: remaining.slice(0, MAX_ITEMS).map((meeting) => ({
      code: meeting.code,
      exam: meeting.isExam ? meeting.label : undefined,
      title: titleOf(meeting) || undefined,
      color: meeting.course.color,
      start: clockText(meeting.startMinutes),
      end: clockText(meeting.endMinutes),
      location: meeting.location,
    })),
    more: Math.max(0, remaining.length - MAX_ITEMS),
    hasClasses: agenda.today.length > 0,
    note: agenda.semester ? note.filter(Boolean).join('\n') || null : 'Set a current semester',
    generatedAt: now.time,
  };
}

export type WidgetMeeting = SnapshotItem & Times & { isOn: boolean };

/** What the widget says: classes, or a message in their place. */
export type WidgetContent =
  { rows: WidgetMeeting[]; more: number } | { message: string; note: string | null };

/** Reads a snapshot at a moment that may be later than the one it was built for. */
export function widgetContentAt(snapshot: WidgetSnapshot | null, now: Moment): WidgetContent {
  const stale = { message: REFRESH_MESSAGE, note: null };
  if (snapshot?.date !== now.date) return stale;
  const rows = snapshot.items.flatMap((item) => {
    const times = { startMinutes: clockMinutes(item.start), endMinutes: clockMinutes(item.end) };
    const phase = phaseAt(times, now.minutes);
    return phase === 'over' ? [] : [{ ...item, ...times, isOn: phase === 'on' }];
  });
  if (rows.length > 0) return { rows, more: snapshot.more };
  // Classes beyond the stored four may remain, so "no more" could be false.
  if (snapshot.more > 0) return stale;
  return {
    message: snapshot.hasClasses ? 'No more classes today' : 'No classes today',
    note: snapshot.note,
  };
}

/**
 * When the widget's picture changes in the coming week, as "YYYY-MM-DD HH:mm" in order. They are
 * wall-clock times, so they stay right when the phone changes zone.
 */
export function wakeTimes(doc: Doc, now: Moment): string[] {
  const times = [...datesOfWeek(now.date), shiftDate(now.date, 7)]
    .flatMap((date) => classesOn(doc, date))
    .flatMap(({ date, startMinutes, endMinutes }) =>
      [startMinutes, endMinutes].map((minutes) => `${date} ${clockText(minutes)}`),
    );
  return [...new Set(times)].sort();
}
