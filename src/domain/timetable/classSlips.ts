/** Slips in a class's draft that the document's schema allows. */
import type { Meeting, Semester } from '../../types/document';
import type { FieldErrors } from '../../types/result';
import { isOneOff } from '../document/courseMeetings';
import { displayName } from '../values/userText';
import type { ClassDraft } from './classDraft';
import { daysBetween } from './dates';
import { nextHeldDates } from './held';
import { dayText, durationText, spanText } from './timeText';

const LONGEST_LIKELY_MINUTES = 6 * 60;
/** Exams can follow the last day of classes by some weeks. */
const LIKELY_DAYS_AFTER_END = 42;

const datesKey = (meetings: readonly Meeting[]): string =>
  meetings
    .map((m) => JSON.stringify([m.weekday, m.from, m.until, m.everyWeeks, m.onlyOn]))
    .sort()
    .join();

/** A stored class whose days and dates are untouched is not judged, so that it can be saved again. */
export function neverHeldError(
  { original, repeat }: ClassDraft,
  meetings: readonly Meeting[],
  semester: Semester,
): FieldErrors | null {
  if (datesKey(meetings) === datesKey(original)) return null;
  const uncancelled = meetings.map((meeting) => ({ ...meeting, skipped: undefined }));
  if (nextHeldDates(uncancelled, semester, undefined, 1).length > 0) return null;
  if (repeat === 'chosen') return { weeks: 'In these weeks, the class is never held.' };
  const { from, until } = meetings[0] ?? {};
  if (until && until < semester.startDate)
    return {
      until: `The class is never held: the semester starts on ${dayText(semester.startDate)}.`,
    };
  if (from && from > semester.endDate)
    return { from: `The class is never held: the semester ends on ${dayText(semester.endDate)}.` };
  return { until: 'With these days and dates, the class is never held.' };
}

export const lengthWarning = ({ startMinutes, endMinutes }: Meeting): string | null =>
  endMinutes - startMinutes > LONGEST_LIKELY_MINUTES
    ? `This class lasts ${durationText(endMinutes - startMinutes)}. Check its start and end.`
    : null;

export function dateWarning(meeting: Meeting, semester: Semester): string | null {
  const { from } = meeting;
  if (!from || !isOneOff(meeting)) return null;
  return from < semester.startDate || daysBetween(semester.endDate, from) > LIKELY_DAYS_AFTER_END
    ? `${dayText(from)} is outside ${displayName(semester.name)} (${spanText(semester)}). Check the date and its year.`
    : null;
}
