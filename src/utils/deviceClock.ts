import { getCalendars } from 'expo-localization';
import { momentAt } from '../domain/timetable/dates';
import type { ClockReading } from '../domain/timetable/snapshot';

export const deviceTimeZone = (): string | null => getCalendars()[0].timeZone;

export function readClock(): ClockReading {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const time = Date.now();
  return { ...momentAt(time, timeZone), time, use24Hour: uses24hourClock ?? false };
}
