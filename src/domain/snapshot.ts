import type { Doc } from '../types/document';
import type { SnapshotItem, WidgetSnapshot } from '../types/snapshot';
import { agendaAt, nextClassText, outOfTermText, phaseAt } from './agenda';
import type { Moment } from './calendar';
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
  return {
    date: now.date,
    items: remaining.slice(0, MAX_ITEMS).map(({ lesson }) => ({
      code: lesson.code,
      color: lesson.course.color,
      start: clockText(lesson.startMinutes),
      end: clockText(lesson.endMinutes),
      location: lesson.location,
    })),
    more: Math.max(0, remaining.length - MAX_ITEMS),
    hasClasses: agenda.today.length > 0,
    note: agenda.semester
      ? (outOfTermText(agenda.semester, now.date) ?? nextClassText(agenda, now.date, now.use24Hour))
      : 'Set a current semester',
    generatedAt: now.time,
  };
}

export type FaceRow = SnapshotItem & Times & { isOn: boolean };

/** What the widget says: classes, or a message in their place. */
export type Face = { rows: FaceRow[]; more: number } | { message: string; note: string | null };

/** Reads a snapshot at a moment that may be later than the one it was built for. */
export function faceAt(snapshot: WidgetSnapshot | null, now: Moment): Face {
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
  const { today, coming } = agendaAt(doc, now);
  const classes = [...today.map(({ lesson }) => ({ date: now.date, lesson })), ...coming];
  const times = classes.flatMap(({ date, lesson }) =>
    [lesson.startMinutes, lesson.endMinutes].map((minutes) => `${date} ${clockText(minutes)}`),
  );
  return [...new Set(times)].sort();
}
