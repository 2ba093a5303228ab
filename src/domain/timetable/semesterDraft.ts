/** A semester as its editor holds it. A field that is null is untouched, and follows the others. */
import type { DayOff, Semester } from '../../types/document';
import type { FieldErrors, Result } from '../../types/result';
import { semesterSchema } from '../document/schema';
import { checkFields, editedText } from '../values/fields';
import { cleanText } from '../values/userText';
import { termInName } from './termNames';
import { startsAsCurrent, termCalendar } from './terms';

export interface SemesterDraft {
  /** The term that the stepper is on, for a new semester. */
  term: number | null;
  name: string | null;
  startDate: string | null;
  endDate: string | null;
  isCurrent: boolean | null;
  daysOff: readonly DayOff[] | null;
}

export const UNTOUCHED_SEMESTER: SemesterDraft = {
  term: null,
  name: null,
  startDate: null,
  endDate: null,
  isCurrent: null,
  daysOff: null,
};

interface SemesterContext {
  /** What the editor started from. Whatever it doesn't edit is saved as it is here. */
  original: Semester;
  /** Every other semester. */
  others: readonly Semester[];
  today: string;
}

/** The term that the name says, or else the one that the stepper is on. */
export const termOfDraft = ({ name, term }: SemesterDraft, today: string): number | null =>
  termInName(name ?? '', today) ?? term;

/** What the editor shows, before it is checked. Guessed dates follow the name and the stepper. */
export function shownSemester(
  draft: SemesterDraft,
  { original, others, today }: SemesterContext,
): Semester {
  const term = termOfDraft(draft, today);
  const isNew = draft.term !== null;
  const followsTerm =
    term !== null &&
    Boolean(original.datesAreGuessed) &&
    (isNew || term !== termInName(original.name, today));
  const suggested = followsTerm ? termCalendar(others, today).termAt(term) : original;
  const isTouched = draft.startDate !== null || draft.endDate !== null;
  const shown = {
    ...original,
    name: draft.name ?? suggested.name,
    startDate: draft.startDate ?? suggested.startDate,
    endDate: draft.endDate ?? suggested.endDate,
    daysOff: draft.daysOff ? [...draft.daysOff] : original.daysOff,
    datesAreGuessed: isTouched ? undefined : followsTerm || original.datesAreGuessed,
  };
  return {
    ...shown,
    isCurrent:
      draft.isCurrent ?? (isNew ? startsAsCurrent(shown, others, today) : original.isCurrent),
  };
}

/** Moves the name and the dates by a term. A name that the student made up stays. */
export function steppedDraft(draft: SemesterDraft, by: number, today: string): SemesterDraft {
  const isMadeUp =
    draft.name !== null && draft.name.trim() !== '' && termInName(draft.name, today) === null;
  const term = (termOfDraft(draft, today) ?? 0) + by;
  return { ...draft, term, name: isMadeUp ? draft.name : null, startDate: null, endDate: null };
}

export function semesterFrom(
  draft: SemesterDraft,
  context: SemesterContext,
): Result<Semester, FieldErrors> {
  const shown = shownSemester(draft, context);
  const { original } = context;
  const untouched = new Set(original.daysOff);
  const daysOff = draft.daysOff?.map((dayOff) =>
    untouched.has(dayOff) ? dayOff : { ...dayOff, name: cleanText(dayOff.name) },
  );
  return checkFields(semesterSchema, {
    ...shown,
    name: editedText(shown.name, original.name),
    daysOff: daysOff?.length === 0 ? undefined : (daysOff ?? original.daysOff),
  });
}

/** One day stays one day when its first day moves, and a range never ends before it starts. */
export function withFirstDay(dayOff: DayOff, startDate: string): DayOff {
  const movesEnd = dayOff.endDate === dayOff.startDate || dayOff.endDate < startDate;
  return { ...dayOff, startDate, endDate: movesEnd ? startDate : dayOff.endDate };
}

export const hasNamesake = (name: string, others: readonly Semester[]): boolean =>
  others.some((other) => cleanText(other.name).toLowerCase() === cleanText(name).toLowerCase());
