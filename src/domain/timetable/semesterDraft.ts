/** A semester as its editor holds it. A field that is null is untouched, and follows the others. */
import type { DayOff, Semester } from '../../types/document';
import { refuse, type FieldErrors, type Result } from '../../types/result';
import { markedCurrent, oldestFirst } from '../document/lookups';
import { semesterSchema } from '../document/schema';
import { checkFields, editedText } from '../values/fields';
import { cleanText } from '../values/userText';
import { includesDate } from './dates';
import { canMove, hasSameDates, orderGuesses } from './guessedDates';
import { termInName } from './termNames';
import {
  hasLikelyDates,
  startsAsCurrent,
  termCalendar,
  termOfDates,
  type TermCalendar,
} from './terms';
import { spanText } from './timeText';

export interface SemesterDraft {
  /** The term that the stepper is on, for a new semester. */
  term: number | null;
  /** The student chose that term with the stepper. */
  isStepped: boolean;
  name: string | null;
  startDate: string | null;
  endDate: string | null;
  isCurrent: boolean | null;
  daysOff: readonly DayOff[] | null;
}

export const UNTOUCHED_SEMESTER: SemesterDraft = {
  term: null,
  isStepped: false,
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
  /** The IDs of the semesters that have classes. */
  withClasses: ReadonlySet<string>;
  today: string;
}

/** The term beside a numbered name's neighbours, if it has any. */
function termByNumber(
  name: string,
  calendar: TermCalendar,
  { others, withClasses, today }: SemesterContext,
): number | null {
  const own = calendar.placeOf(name);
  if (!own) return null;
  const neighbours = (side: number): Semester[] =>
    oldestFirst(others).filter((other) => {
      const place = calendar.placeOf(other.name);
      return (
        place?.series === own.series &&
        Math.sign(place.rank - own.rank) === side &&
        hasLikelyDates(other, today)
      );
    });
  const [lower, [next]] = [neighbours(-1), neighbours(1)];
  const previous = lower.at(-1);
  if (!previous) return next ? calendar.termBefore(next.startDate) : null;
  const following = calendar.termAfter(previous.endDate);
  // A record leads up to today, so earlier guesses make room before one is put in the future.
  const takesItsPlace =
    termOfDates(previous) <= calendar.present &&
    (following > calendar.present || others.some((other) => termOfDates(other) === following)) &&
    lower.every((other) => canMove(other, withClasses));
  return takesItsPlace ? termOfDates(previous) : following;
}

/** The term to take guessed dates from, or null where the original's stand. */
function termToGuess(
  draft: SemesterDraft,
  calendar: TermCalendar,
  context: SemesterContext,
): number | null {
  const { original, others, withClasses, today } = context;
  if (!original.datesAreGuessed || withClasses.has(original.id)) return null;
  const name = draft.name ?? '';
  const said = calendar.termIn(name);
  const byNumber = termByNumber(name, calendar, context);
  if (draft.term === null) {
    if (said !== null) return said === calendar.termIn(original.name) ? null : said;
    const renamed = [...others, { ...original, name }];
    const fits = orderGuesses(renamed, withClasses, today).every(
      (semester, at) => semester === renamed[at],
    );
    return fits ? null : byNumber;
  }
  if (draft.isStepped || byNumber === null) return said ?? draft.term;
  return draft.isCurrent ? Math.max(byNumber, calendar.present) : byNumber;
}

interface SemesterPreview {
  /** What the editor shows, before it is checked. */
  shown: Semester;
  /** The term that the stepper shows. */
  term: number;
  /** The other semesters that change to make room for it, as saving would leave them. */
  moved: Semester[];
}

/** Guessed dates follow the name and the stepper, and keep to the order of all the names. */
export function previewSemester(draft: SemesterDraft, context: SemesterContext): SemesterPreview {
  const { original, others, withClasses, today } = context;
  const isNew = draft.term !== null;
  const isTouched = draft.startDate !== null || draft.endDate !== null;
  // A typed term is evidence too: "Winter 2027" shows that the school has a Winter.
  const typed =
    termInName(draft.name ?? '', today) === null ? [] : [{ ...original, name: draft.name ?? '' }];
  const calendar = termCalendar([...others, ...typed], today);
  const term = termToGuess(draft, calendar, context);
  const suggested = term === null ? original : calendar.termAt(term);
  const guess = { ...original, ...suggested, name: draft.name ?? suggested.name };

  // In each list below, this semester is the last.
  const ordered = (semesters: Semester[], ...heldIds: string[]): Semester[] =>
    isNew || isTouched || guess.name !== original.name
      ? orderGuesses(semesters, new Set([...withClasses, ...heldIds]), today)
      : semesters;
  // What the student chose here is held in place, as far as the names allow.
  const staysCurrent = draft.isCurrent === false ? markedCurrent(others) : undefined;
  const chosenIds = [
    ...(draft.isStepped || draft.isCurrent ? [original.id] : []),
    ...(staysCurrent ? [staysCurrent.id] : []),
  ];
  const placed = ordered(ordered([...others, guess], ...chosenIds)).at(-1) ?? guess;
  const edited = {
    ...guess,
    startDate: draft.startDate ?? placed.startDate,
    endDate: draft.endDate ?? placed.endDate,
    daysOff: draft.daysOff ? [...draft.daysOff] : original.daysOff,
    datesAreGuessed: isTouched ? undefined : original.datesAreGuessed,
  };

  const all = ordered([...others, edited], original.id);
  const rest = all.slice(0, -1);
  const isCurrent = isNew ? startsAsCurrent(edited, rest, today) : Boolean(all.at(-1)?.isCurrent);
  return {
    shown: { ...edited, isCurrent: draft.isCurrent ?? isCurrent },
    term:
      calendar.termIn(guess.name) ??
      (hasSameDates(placed, guess) ? term : null) ??
      termOfDates(placed),
    moved: rest.filter((semester, at) => semester !== others[at]),
  };
}

/** Moves the name and the dates to a term. A name that says no term stays. */
export function steppedDraft(draft: SemesterDraft, term: number, today: string): SemesterDraft {
  const isMadeUp =
    draft.name !== null && draft.name.trim() !== '' && termInName(draft.name, today) === null;
  const name = isMadeUp ? draft.name : null;
  return { ...draft, term, isStepped: true, name, startDate: null, endDate: null };
}

/** The suggestion that a new semester's editor opens with. */
export function startSemester(
  semesters: readonly Semester[],
  record: Pick<Semester, 'id' | 'createdAt'>,
  today: string,
  forTimetable: boolean,
): { original: Semester; draft: SemesterDraft } {
  const calendar = termCalendar(semesters, today);
  const term = calendar.suggest(forTimetable);
  const name = calendar.suggestNumbered(forTimetable);
  return {
    original: { ...calendar.termAt(term), ...record, isCurrent: false, datesAreGuessed: true },
    draft: { ...UNTOUCHED_SEMESTER, term, name, isCurrent: forTimetable || null },
  };
}

/** Only dates picked here are judged, so that a stored semester can always be saved again. */
function daysOffOutside(semester: Semester, original: Semester): FieldErrors {
  const errors: FieldErrors = {};
  const stored = new Set(original.daysOff?.flatMap((old) => [old.startDate, old.endDate]));
  semester.daysOff?.forEach((dayOff, index) => {
    const field = (['startDate', 'endDate'] as const).find(
      (key) => !stored.has(dayOff[key]) && !includesDate(semester, dayOff[key]),
    );
    if (field)
      errors[`daysOff.${index}.${field}`] = `Choose a day in the semester, ${spanText(semester)}.`;
  });
  return errors;
}

export function semesterFrom(
  draft: SemesterDraft,
  context: SemesterContext,
): Result<Semester, FieldErrors> {
  const { shown } = previewSemester(draft, context);
  const { original } = context;
  const untouched = new Set(original.daysOff);
  const daysOff = draft.daysOff?.map((dayOff) =>
    untouched.has(dayOff) ? dayOff : { ...dayOff, name: cleanText(dayOff.name) },
  );
  const checked = checkFields(semesterSchema, {
    ...shown,
    name: editedText(shown.name, original.name),
    daysOff: daysOff?.length === 0 ? undefined : (daysOff ?? original.daysOff),
  });
  const errors = checked.ok ? daysOffOutside(checked.value, original) : {};
  return Object.keys(errors).length > 0 ? refuse(errors) : checked;
}

/** One day stays one day when its first day moves, and a range never ends before it starts. */
export function withFirstDay(dayOff: DayOff, startDate: string): DayOff {
  const movesEnd = dayOff.endDate === dayOff.startDate || dayOff.endDate < startDate;
  return { ...dayOff, startDate, endDate: movesEnd ? startDate : dayOff.endDate };
}

export const hasNamesake = (name: string, others: readonly Semester[]): boolean =>
  others.some((other) => cleanText(other.name).toLowerCase() === cleanText(name).toLowerCase());
