import { momentAt } from '../domain/timetable/dates';
import type { ClockReading } from '../domain/timetable/snapshot';

// A browser has no clock setting of its own: its locale decides.
const use24Hour = !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

export const deviceTimeZone = (): string | null =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;

export function readClock(): ClockReading {
  const time = Date.now();
  return { ...momentAt(time, null), time, use24Hour };
}
