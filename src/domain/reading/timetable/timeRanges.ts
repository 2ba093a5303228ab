import type { Times } from '../../timetable/timeText';

/** Ranges of times as people write them: "9:00AM - 9:50AM", "2-4:50pm" and "1930-2100". */

const TIME = String.raw`(\d{1,2})(?:([:.h]?)([0-5]\d)(?::00)?)?(?: ?([ap])(?:\.? ?m\.?)?(?![a-z]))?`;

/** Two times with only a gap between them must both have minutes. */
export const TIME_RANGE = new RegExp(
  String.raw`(?<![\d:./-])${TIME}( ?(?:-{1,2}|~|to) ?|(?<=:\d\d ?[apm.]{0,4})\s(?=\d\d?:))${TIME}(?![\d:/])`,
  'gi',
);

const NOON = 12 * 60;
const [SHORTEST, LONGEST] = [10, NOON];

export interface TimeRange extends Times {
  /** It has neither a colon nor an am or pm, so it is a time only beside days. */
  isBare: boolean;
  /** Its hours can only be those of a 24-hour clock. */
  is24Hour: boolean;
  mayBeEvening: boolean;
}

export function timeRangeOf(match: RegExpMatchArray): TimeRange | null {
  const [
    ,
    startHour = '',
    startMark,
    startMinute,
    startHalf,
    ,
    endHour = '',
    endMark,
    endMinute,
    endHalf,
  ] = match;
  const minutesOf = (hour: string, minute = '0'): number => Number(hour) * 60 + Number(minute);
  const [start, end] = [minutesOf(startHour, startMinute), minutesOf(endHour, endMinute)];
  const inHalf = (minutes: number, half: string): number =>
    (minutes % NOON) + (half.toLowerCase() === 'p' ? NOON : 0);
  /** How long after the start the clock next shows the end. */
  const length = (end - start + 2 * NOON) % NOON;
  const is24Hour =
    !startHalf &&
    !endHalf &&
    (Math.max(start, end) >= 13 * 60 || (startHour.startsWith('0') && end > start));

  // With no am or pm, classes start from 8 in the morning to before 6 in the evening.
  const unmarked = is24Hour || start >= 6 * 60 ? start : start + NOON;
  const endIfMarked = endHalf && (inHalf(end, endHalf) || 2 * NOON);
  const startMinutes = startHalf
    ? inHalf(start, startHalf)
    : endIfMarked
      ? endIfMarked - length
      : unmarked;
  const endMinutes = endIfMarked || startMinutes + length;
  const duration = endMinutes - startMinutes;
  if (Math.max(start, end) > 2 * NOON || (is24Hour && end <= start && end > 0) || startMinutes < 0)
    return null;
  if (duration < SHORTEST || duration >= LONGEST || endMinutes > 2 * NOON) return null;
  return {
    startMinutes,
    endMinutes,
    isBare: ![startMark, endMark].includes(':') && !/m/i.test(match[0]),
    is24Hour,
    mayBeEvening: !startHalf && !endHalf && !is24Hour && start >= 6 * 60 && start < 8 * 60,
  };
}
