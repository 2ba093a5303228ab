/** Checks a whole document: every record against the schema, then the rules between records. */
import * as v from 'valibot';
import type { Doc } from '../../types/document';
import { ok, refuse, type Result } from '../../types/result';
import { findGrade } from '../grades/scales';
import {
  courseSchema,
  meetingSchema,
  SCHEMA_VERSION,
  semesterSchema,
  settingsSchema,
} from './schema';

class Fault extends Error {}

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function quote(value: unknown): string {
  if (typeof value !== 'string')
    return isFields(value) || Array.isArray(value) ? 'a group' : String(value);
  return `"${value.length > 30 ? `${[...value.slice(0, 60)].slice(0, 30).join('')}…` : value}"`;
}

/** A number in quotes looks right, so where text doesn't belong it is called text. */
const describeValue = (value: unknown, expected: string | null): string =>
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
  throw new Fault(
    value === undefined
      ? `${name()}: "${String(key)}" is missing.`
      : `${name()}: ${message} Found ${describeValue(value, expected)}.`,
  );
}

function checkList<Item extends { id: string }>(
  schema: v.GenericSchema<unknown, Item>,
  input: unknown,
  kind: string,
): readonly Item[] {
  if (!Array.isArray(input)) throw new Fault(`The list of ${kind.toLowerCase()}s is missing.`);
  if (checkedBy.get(input) === schema) return input;
  const items = input.map((item, index) =>
    checkRecord(schema, item, () => describeRecord(kind, index, item)),
  );
  const seenIds = new Set<string>();
  throwAtFirstFault(items, kind, ({ id }) => {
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

function checkLinks({ settings: { scale }, semesters, courses, meetings }: Doc): void {
  const firstCurrent = semesters.find(({ isCurrent }) => isCurrent);
  throwAtFirstFault(
    semesters,
    'Semester',
    (semester) =>
      semester.isCurrent && semester !== firstCurrent && 'Only one semester can be current.',
  );
  const semesterIds = new Set(semesters.map(({ id }) => id));
  throwAtFirstFault(courses, 'Course', ({ semesterId, grade }) => {
    if (!semesterIds.has(semesterId)) return `Its semester, ${quote(semesterId)}, is missing.`;
    return (
      grade !== null &&
      !findGrade(scale, grade) &&
      `The ${scale} scale has no grade ${quote(grade)}.`
    );
  });
  const courseIds = new Set(courses.map(({ id }) => id));
  throwAtFirstFault(
    meetings,
    'Meeting',
    ({ courseId }) => !courseIds.has(courseId) && `Its course, ${quote(courseId)}, is missing.`,
  );
}

export const isNewerVersion = (version: unknown): boolean =>
  typeof version === 'number' && Number.isInteger(version) && version > SCHEMA_VERSION;

/** The clean form of a document, or its first fault with the record that has it. */
export function checkDoc(input: unknown): Result<Doc> {
  if (!isFields(input) || input.schemaVersion === undefined) {
    return refuse('It has no format version.');
  }
  if (isNewerVersion(input.schemaVersion)) {
    return refuse(
      `It needs a newer version of this app. Its format version is ${input.schemaVersion}, and this app reads up to ${SCHEMA_VERSION}.`,
    );
  }
  if (input.schemaVersion !== SCHEMA_VERSION) {
    const version = describeValue(input.schemaVersion, 'number');
    return refuse(
      `Its format version is ${version}, and this app reads version ${SCHEMA_VERSION}.`,
    );
  }
  try {
    const doc: Doc = {
      schemaVersion: SCHEMA_VERSION,
      settings: checkRecord(settingsSchema, input.settings, () => 'Settings'),
      semesters: checkList(semesterSchema, input.semesters, 'Semester'),
      courses: checkList(courseSchema, input.courses, 'Course'),
      meetings: checkList(meetingSchema, input.meetings, 'Meeting'),
    };
    checkLinks(doc);
    return ok(doc);
  } catch (error) {
    if (error instanceof Fault) return refuse(error.message);
    throw error;
  }
}
