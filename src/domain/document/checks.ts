/** Checks a whole document: every record against the schema, then the rules between records. */
import * as v from 'valibot';
import type { Course, Doc, Repeat } from '../../types/document';
import { ok, refuse, type Result } from '../../types/result';
import { findGrade, rulesOf, type GradingRules } from '../scales/rules';
import { isFields, type Fields } from '../values/fields';
import { idOf } from '../values/lists';
import { codeKey } from './lookups';
import { withLetters } from './marks';
import { earlierAttemptsProblem, withoutSpentRepeats } from './repeats';
import {
  courseSchemaFor,
  meetingSchema,
  repeatSchema,
  SCHEMA_VERSION,
  semesterSchema,
} from './schema';
import { settingsSchema, targetProblem } from './settingsSchema';

class Fault extends Error {}

function quote(value: unknown): string {
  if (typeof value !== 'string')
    return isFields(value) || Array.isArray(value) ? 'a group' : String(value);
  return `"${value.length > 30 ? `${[...value.slice(0, 60)].slice(0, 30).join('')}…` : value}"`;
}

/** A number in quotes looks right, so where text doesn't belong it is called text. */
export const describeValue = (value: unknown, expected: string | null): string =>
  typeof value === 'string' && /^(number|boolean|\(\d)/.test(expected ?? '')
    ? `text in quotes, ${quote(value)}`
    : quote(value);

function describeRecord(kind: string, index: number, record: unknown): string {
  const name = isFields(record) ? (record.code ?? record.name ?? record.id) : undefined;
  return `${kind} ${index + 1}${typeof name === 'string' ? ` (${quote(name)})` : ''}`;
}

/**
 * The schema that produced each record and list. They are immutable, so an edit pays only for what
 * it changed, and what it didn't change keeps its identity for the screens.
 */
const checkedBy = new WeakMap<object, v.GenericSchema>();

function checkRecord<Item extends object>(
  schema: v.GenericSchema<unknown, Item>,
  input: unknown,
  name: () => string,
): Item {
  if (!isFields(input)) throw new Fault(`${name()}: the record is missing or has no fields.`);
  if (checkedBy.get(input) === schema) return input as Item;
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) {
    checkedBy.set(result.output, schema);
    return result.output;
  }
  const [{ path, message, expected }] = result.issues;
  if (!path) throw new Fault(`${name()}: ${message}`);
  const { key, value } = path[path.length - 1] ?? path[0];
  if (value === undefined) throw new Fault(`${name()}: "${String(key)}" is missing.`);
  const isGroup = typeof value === 'object' && value !== null;
  throw new Fault(
    `${name()}: ${message}${isGroup ? '' : ` Found ${describeValue(value, expected)}.`}`,
  );
}

function checkList<Item extends object>(
  schema: v.GenericSchema<unknown, Item>,
  input: unknown,
  kind: string,
): readonly Item[] {
  if (!Array.isArray(input)) throw new Fault(`The list of ${kind.toLowerCase()}s is missing.`);
  if (checkedBy.get(input) === schema) return input;
  const items = input.map((item, index) =>
    checkRecord(schema, item, () => describeRecord(kind, index, item)),
  );
  const seenIds = new Set<unknown>();
  throwAtFirstFault(items, kind, (item) => {
    if (!('id' in item)) return false;
    const { id } = item;
    if (seenIds.has(id)) return `The ID ${quote(id)} is used twice.`;
    seenIds.add(id);
    return false;
  });
  checkedBy.set(items, schema);
  return items;
}

function throwAtFirstFault<Item>(
  items: readonly Item[],
  kind: string,
  fault: (item: Item) => string | false,
): void {
  items.forEach((item, index) => {
    const message = fault(item);
    if (message) throw new Fault(`${describeRecord(kind, index, item)}: ${message}`);
  });
}

/** Spells a letter as the scale does, since a file may have it in either case. */
function scaleSpelling(letter: string, rules: GradingRules, recordName: string): string {
  const grade = findGrade(rules, letter);
  if (grade) return grade.letter;
  throw new Fault(`${recordName}: The ${rules.name} has no grade ${quote(letter)}.`);
}

function withScaleSpelling(courses: readonly Course[], rules: GradingRules): readonly Course[] {
  const isMisspelt = (letter?: string | null): letter is string =>
    typeof letter === 'string' && !rules.byLetter.has(letter);
  if (!courses.some(({ grade, expected }) => isMisspelt(grade) || isMisspelt(expected)))
    return courses;
  return courses.map((course, index) =>
    withLetters(course, (letter) =>
      scaleSpelling(letter, rules, describeRecord('Course', index, course)),
    ),
  );
}

function checkRepeats(input: unknown, rules: GradingRules): readonly Repeat[] | undefined {
  if (input === undefined || input === null) return undefined;
  const seenCodes = new Set<string>();
  return checkList<Repeat>(repeatSchema, input, 'Repeat').map((repeat, index) => {
    const name = describeRecord('Repeat', index, { code: repeat.codes[0] });
    for (const code of repeat.codes) {
      if (seenCodes.has(codeKey(code)))
        throw new Fault(`${name}: The code ${quote(code)} is listed twice.`);
      seenCodes.add(codeKey(code));
    }
    const letter = repeat.earlierGrade;
    return letter === undefined || rules.byLetter.has(letter)
      ? repeat
      : { ...repeat, earlierGrade: scaleSpelling(letter, rules, name) };
  });
}

function checkLinks({ semesters, courses, meetings }: Doc): void {
  const firstCurrent = semesters.find(({ isCurrent }) => isCurrent);
  throwAtFirstFault(
    semesters,
    'Semester',
    (semester) =>
      semester.isCurrent && semester !== firstCurrent && 'Only one semester can be current.',
  );
  const semesterIds = new Set(semesters.map(idOf));
  throwAtFirstFault(
    courses,
    'Course',
    ({ semesterId }) =>
      !semesterIds.has(semesterId) && `Its semester, ${quote(semesterId)}, is missing.`,
  );

  const courseIds = new Set(courses.map(idOf));
  throwAtFirstFault(
    meetings,
    'Meeting',
    ({ courseId }) => !courseIds.has(courseId) && `Its course, ${quote(courseId)}, is missing.`,
  );
}

/** The clean form of a document of the current version, or its first fault with the record that has it. */
export function checkDoc(input: Fields | Doc): Result<Doc> {
  try {
    const settings = checkRecord(settingsSchema, input.settings, () => 'Settings');
    const rules = rulesOf(settings);
    const doc: Doc = {
      schemaVersion: SCHEMA_VERSION,
      settings,
      semesters: checkList(semesterSchema, input.semesters, 'Semester'),
      courses: withScaleSpelling(checkList(courseSchemaFor(rules), input.courses, 'Course'), rules),
      meetings: checkList(meetingSchema, input.meetings, 'Meeting'),
      repeats: checkRepeats(input.repeats, rules),
    };
    checkLinks(doc);
    throwAtFirstFault(
      doc.semesters,
      'Semester',
      ({ targetGpa }) => targetGpa !== undefined && targetProblem(settings, targetGpa),
    );
    const clean = withoutSpentRepeats(doc);
    const problem = earlierAttemptsProblem(clean);
    return problem ? refuse(problem) : ok(clean);
  } catch (error) {
    if (error instanceof Fault) return refuse(error.message);
    throw error;
  }
}
