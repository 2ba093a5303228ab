/**
 * The one schema. Editors, the stored document and imported files are all checked against it, so
 * each message has to read well both beside a field and in a refused import.
 */
import * as v from 'valibot';
import type { Doc } from '../../types/document';
import { maxPoints } from '../grades/scales';

export const SCHEMA_VERSION = 1;
export const SCALES = ['4.0', '4.3', '4.5'] as const;
export const CATEGORIES = ['major', 'gened', 'elective'] as const;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const MINUTES_PER_DAY = 1440;

const text = (label: string, limit = 120) =>
  v.pipe(
    v.string(`${label} must be text.`),
    v.maxCodePoints(limit, `${label} can be up to ${limit} characters.`),
  );

const filledText = (label: string, limit?: number) =>
  v.pipe(
    text(label, limit),
    v.check((value) => value.trim() !== '', `${label} can't be empty.`),
  );

const stepped = (min: number, max: number, stepsPerUnit: number, message: string) =>
  v.pipe(
    v.number(message),
    v.check(
      (n) => n >= min && n <= max && Math.round(n * stepsPerUnit) / stepsPerUnit === n,
      message,
    ),
  );

const credits = (label: string, min: number, max: number) =>
  stepped(min, max, 2, `${label} must be from ${min} to ${max}, in steps of 0.5.`);

const DATE_FORM = /^\d{4}-\d\d-\d\d$/;

export function dateExists(date: string): boolean {
  const time = DATE_FORM.test(date) ? Date.parse(date) : NaN;
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(date);
}

const date = (label: string) => {
  const misspelt = `${label} must be written as YYYY-MM-DD.`;
  // A browser's picker gives an empty value for a date that is unfinished or doesn't exist.
  const problem = ({ input }: { input: string }): string =>
    input === '' || DATE_FORM.test(input) ? `${label} must be a date that exists.` : misspelt;
  return v.pipe(v.string(misspelt), v.check(dateExists, problem));
};

/** One of a few words, in either case and with any spaces around it. */
const word = <const Words extends readonly string[]>(words: Words, message: string) =>
  v.pipe(v.string(message), v.trim(), v.toLowerCase(), v.picklist(words, message));

const time = (label: string) =>
  stepped(0, MINUTES_PER_DAY, 1, `${label} must be a time within the day.`);

const flag = (label: string) => v.boolean(`${label} must be true or false.`);

const id = (label: string) =>
  v.pipe(v.string(`${label} must be text.`), v.nonEmpty(`${label} can't be empty.`));

const orNull = <Schema extends v.GenericSchema>(schema: Schema) => v.nullish(schema, null);

const COLOR_MESSAGE = 'Colour must be written as #RRGGBB.';

export const colorSchema = v.custom<`#${string}`>(
  (value) => typeof value === 'string' && /^#[0-9a-f]{6}$/i.test(value),
  COLOR_MESSAGE,
);

export const plannedCreditsSchema = credits('Planned credits', 0.5, 999);

const targetMessage = (scale: string): string =>
  `Target must be from 0 to ${scale}, with up to two decimals.`;

export const settingsSchema = v.pipe(
  v.object({
    scale: word(SCALES, 'Scale must be "4.0", "4.3" or "4.5".'),
    requiredCredits: credits('Total credits', 0.5, 999),
    requiredMajorCredits: orNull(credits('Major credits', 0.5, 999)),
    requiredGenEdCredits: orNull(credits('General education credits', 0.5, 999)),
    targetGpa: orNull(v.number('Target must be a number, such as 3.5.')),
    weekStart: word(['mon', 'sun'], 'First day of week must be "mon" or "sun".'),
    onboarded: flag('"onboarded"'),
  }),
  v.forward(
    v.check(
      ({ targetGpa, scale }) =>
        targetGpa === null || v.is(stepped(0, maxPoints(scale), 100, ''), targetGpa),
      ({ input }) => targetMessage(input.scale),
    ),
    ['targetGpa'],
  ),
);

export const semesterSchema = v.pipe(
  v.object({
    id: id('ID'),
    name: filledText('Name'),
    startDate: date('Start date'),
    endDate: date('End date'),
    isCurrent: flag('"isCurrent"'),
    createdAt: v.pipe(
      v.number('"createdAt" must be a number.'),
      v.finite('"createdAt" is too large.'),
    ),
  }),
  v.forward(
    v.check((s) => s.endDate >= s.startDate, "End date can't be before the start date."),
    ['endDate'],
  ),
);

export const courseSchema = v.pipe(
  v.object({
    id: id('ID'),
    semesterId: id('Semester ID'),
    code: filledText('Code', 20),
    title: text('Title', 80),
    credits: credits('Credits', 0, 12),
    category: word(CATEGORIES, 'Category must be "major", "gened" or "elective".'),
    color: colorSchema,
    professor: orNull(text('Professor')),
    location: orNull(text('Location')),
    grade: orNull(
      v.pipe(
        v.string('Grade must be a letter.'),
        v.transform((grade) => grade.trim().toUpperCase().replace(/[−–]/, '-')),
      ),
    ),
    passFail: flag('"passFail"'),
    passed: orNull(flag('"passed"')),
    exclusion: v.nullish(
      word(['withdrawn', 'retaken'], 'Exclusion must be "withdrawn" or "retaken".'),
    ),
  }),
  v.check((c) => !c.passFail || c.grade === null, "A pass/fail course can't have a letter."),
  v.check((c) => c.passFail || c.passed === null, 'Only a pass/fail course can have "passed" set.'),
  v.check(
    (c) => c.exclusion !== 'withdrawn' || (c.grade ?? c.passed) === null,
    "A withdrawn course can't have a grade.",
  ),
  v.check(
    (c) => c.exclusion !== 'retaken' || (c.grade ?? c.passed) !== null,
    'A retaken course must have a grade.',
  ),
  v.transform(({ exclusion, ...course }) => ({ ...course, ...(exclusion ? { exclusion } : {}) })),
);

export const meetingSchema = v.pipe(
  v.object({
    id: id('ID'),
    courseId: id('Course ID'),
    weekday: v.picklist(WEEKDAYS, 'Weekday must be from 1 (Monday) to 7 (Sunday).'),
    startMinutes: time('Start'),
    endMinutes: time('End'),
    location: orNull(text('Location')),
  }),
  v.forward(
    v.partialCheck(
      [['startMinutes'], ['endMinutes']],
      (m) => m.endMinutes > m.startMinutes,
      'End must be after the start.',
    ),
    ['endMinutes'],
  ),
);

export const EMPTY_DOC: Doc = {
  schemaVersion: SCHEMA_VERSION,
  settings: {
    scale: '4.0',
    requiredCredits: 120,
    requiredMajorCredits: null,
    requiredGenEdCredits: null,
    targetGpa: null,
    weekStart: 'mon',
    onboarded: false,
  },
  semesters: [],
  courses: [],
  meetings: [],
};
