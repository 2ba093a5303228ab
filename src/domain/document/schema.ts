/** The records of a document. Editors, the stored document and imports are all checked by these. */
import * as v from 'valibot';
import type { Course, DayOff, Doc, Meeting, Repeat, Semester } from '../../types/document';
import type { GradingRules } from '../scales/rules';
import {
  colorSchema,
  type CreditLimits,
  creditsSchema,
  dateSchema,
  type EntriesFor,
  filledTextSchema,
  flagSchema,
  idSchema,
  letterSchema,
  optional,
  orNull,
  OWN_CREDITS,
  STANDARD_CREDITS,
  textSchema,
  timeSchema,
  wordSchema,
} from '../values/valueSchemas';

export const SCHEMA_VERSION = 3;
export const CATEGORIES = ['major', 'gened', 'elective'] as const;
export const REPEAT_RULES = ['latest', 'best', 'average', 'each'] as const;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

const DATE_ORDER_MESSAGE = "End date can't be before the start date.";

const dayOffSchema = v.pipe(
  v.object(
    {
      name: v.nullish(textSchema('Name'), ''),
      startDate: dateSchema('First day'),
      endDate: dateSchema('Last day'),
    } satisfies EntriesFor<DayOff>,
    'A day off needs a first and a last day.',
  ),
  v.forward(
    v.check((d) => d.endDate >= d.startDate, "The last day can't be before the first."),
    ['endDate'],
  ),
);

export const semesterSchema = v.pipe(
  v.object({
    id: idSchema('ID'),
    name: filledTextSchema('Name'),
    startDate: dateSchema('Start date'),
    endDate: dateSchema('End date'),
    isCurrent: flagSchema('"isCurrent"'),
    createdAt: v.pipe(
      v.number('"createdAt" must be a number.'),
      v.finite('"createdAt" is too large.'),
    ),
    daysOff: optional(v.array(dayOffSchema, 'Days off must be a list.')),
    datesAreGuessed: optional(flagSchema('"datesAreGuessed"')),
    targetGpa: optional(v.number('Target must be a number, such as 3.5.')),
  } satisfies EntriesFor<Semester>),
  v.forward(
    v.check((s) => s.endDate >= s.startDate, DATE_ORDER_MESSAGE),
    ['endDate'],
  ),
);

const courseSchemaWith = (limits: CreditLimits) =>
  v.pipe(
    v.object({
      id: idSchema('ID'),
      semesterId: idSchema('Semester ID'),
      code: filledTextSchema('Code', 20),
      title: textSchema('Title', 80),
      credits: creditsSchema('Credits', 0, limits.mostPerCourse, limits),
      category: wordSchema(CATEGORIES, 'Category must be "major", "gened" or "elective".'),
      color: colorSchema,
      professor: orNull(textSchema('Professor')),
      location: orNull(textSchema('Location')),
      grade: orNull(letterSchema('Grade')),
      passFail: flagSchema('"passFail"'),
      passed: orNull(flagSchema('"passed"')),
      exclusion: optional(
        wordSchema(['withdrawn', 'retaken'], 'Exclusion must be "withdrawn" or "retaken".'),
      ),

      expected: optional(letterSchema('Expected grade')),
      expectedToPass: optional(flagSchema('"expectedToPass"')),
    } satisfies EntriesFor<Course>),
    v.check((c) => !c.passFail || c.grade === null, "A pass/fail course can't have a letter."),
    v.check(
      (c) => c.passFail || c.passed === null,
      'Only a pass/fail course can have "passed" set.',
    ),
    v.check(
      (c) => c.exclusion !== 'withdrawn' || (c.grade ?? c.passed) === null,
      "A withdrawn course can't have a grade.",
    ),
    v.check(
      (c) => c.exclusion !== 'retaken' || (c.grade ?? c.passed) !== null,
      'A retaken course must have a grade.',
    ),

    v.check(
      (c) => c.expected === undefined || (c.grade === null && !c.passFail && !c.exclusion),
      'Only a course that is waiting for a letter can have an expected grade.',
    ),
    v.check(
      (c) => c.expectedToPass === undefined || (c.passFail && c.passed === null && !c.exclusion),
      'Only a pass/fail course in progress can have "expectedToPass" set.',
    ),
  );

const STANDARD_COURSE = courseSchemaWith(STANDARD_CREDITS);
const OWN_COURSE = courseSchemaWith(OWN_CREDITS);

export const courseSchemaFor = ({ credits }: GradingRules): typeof STANDARD_COURSE =>
  credits === OWN_CREDITS ? OWN_COURSE : STANDARD_COURSE;

export const meetingSchema = v.pipe(
  v.object({
    id: idSchema('ID'),
    courseId: idSchema('Course ID'),
    weekday: v.picklist(WEEKDAYS, 'Weekday must be from 1 (Monday) to 7 (Sunday).'),
    startMinutes: timeSchema('Start'),
    endMinutes: timeSchema('End'),
    location: orNull(textSchema('Location')),
    label: optional(textSchema('Label', 20)),
    from: optional(dateSchema('The first date')),
    until: optional(dateSchema('The last date')),
    everyWeeks: optional(v.literal(2, '"everyWeeks" can only be 2.')),
    onlyOn: optional(
      v.pipe(
        v.array(dateSchema('A chosen date'), 'Chosen dates must be a list.'),
        v.nonEmpty('Choose at least one date.'),
      ),
    ),
    skipped: optional(v.array(dateSchema('A skipped date'), 'Skipped dates must be a list.')),
    movedFrom: optional(dateSchema('"movedFrom"')),
    isImported: optional(flagSchema('"isImported"')),
  } satisfies EntriesFor<Meeting>),
  v.forward(
    v.partialCheck(
      [['startMinutes'], ['endMinutes']],
      (m) => m.endMinutes > m.startMinutes,
      'End must be after the start.',
    ),
    ['endMinutes'],
  ),
  v.forward(
    v.check(
      (m) => !m.from || !m.until || m.until >= m.from,
      "The last date can't be before the first.",
    ),
    ['until'],
  ),
  v.check(
    (m) => !m.everyWeeks || m.from !== undefined,
    'A class every two weeks needs a first date.',
  ),
  v.check(
    (m) => !m.onlyOn || !(m.from ?? m.until ?? m.everyWeeks),
    'A class on chosen dates has no "from", "until" or "everyWeeks".',
  ),
  v.check(
    (m) => (m.onlyOn ?? []).every((date) => new Date(date).getUTCDay() === m.weekday % 7),
    "A chosen date isn't on its weekday.",
  ),
);

export const repeatSchema = v.object({
  codes: v.pipe(
    v.array(filledTextSchema('Code', 20), 'Its codes must be a list.'),
    v.nonEmpty('It needs a code.'),
  ),
  counts: wordSchema(REPEAT_RULES, '"counts" must be "latest", "best", "average" or "each".'),
  earlierGrade: optional(letterSchema('Earlier grade')),
} satisfies EntriesFor<Repeat>);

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
