/** The one way in for a document of any released version: storage, import, recovery and the widget. */
import type { Course, Doc } from '../../types/document';
import { ok, refuse, type Result } from '../../types/result';
import { checkDoc, describeValue, isFields, type Fields } from './checks';
import { codeKey, semesterRanker } from './lookups';
import { hasResult } from './marks';
import { SCHEMA_VERSION } from './schema';

const withoutKeys = (record: unknown, keys: readonly string[]): unknown =>
  isFields(record) && keys.some((key) => key in record)
    ? Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)))
    : record;

const eachWithoutKeys = (list: unknown, keys: readonly string[]): unknown =>
  Array.isArray(list) ? list.map((record) => withoutKeys(record, keys)) : list;

/** Links each retaken course to the latest later attempt with its code and a grade. No figure changes. */
function linkRetakes(doc: Doc): Doc {
  if (!doc.courses.some(({ exclusion }) => exclusion === 'retaken')) return doc;
  const rankOf = semesterRanker(doc.semesters);
  const latestAttempts = new Map<string, Course>();
  for (const course of doc.courses.filter(hasResult)) {
    const latest = latestAttempts.get(codeKey(course.code));
    if (!latest || rankOf(course) >= rankOf(latest))
      latestAttempts.set(codeKey(course.code), course);
  }
  const courses = doc.courses.map((course) => {
    const latest = course.exclusion === 'retaken' && latestAttempts.get(codeKey(course.code));
    return latest && rankOf(latest) > rankOf(course)
      ? { ...course, replacedBy: latest.id }
      : course;
  });
  return { ...doc, courses };
}

/** In a version 1 file, the fields that version 2 added are unknown keys, and are dropped as such. */
function fromVersion1(input: Fields): Result<Fields> {
  const checked = checkDoc({
    settings: withoutKeys(input.settings, ['ownScale', 'earlier']),
    semesters: eachWithoutKeys(input.semesters, ['daysOff', 'datesAreGuessed']),
    courses: eachWithoutKeys(input.courses, ['replacedBy', 'expected']),
    meetings: eachWithoutKeys(input.meetings, ['label', 'from', 'until', 'everyWeeks', 'skipped']),
  });
  return checked.ok ? ok({ ...linkRetakes(checked.value), schemaVersion: 2 }) : checked;
}

/** Each takes a document of the version it is listed under to the next. */
const MIGRATIONS = new Map<unknown, (input: Fields) => Result<Fields>>([[1, fromVersion1]]);

export const isNewerVersion = (version: unknown): boolean =>
  typeof version === 'number' && Number.isInteger(version) && version > SCHEMA_VERSION;

export function migrateAndCheck(input: unknown): Result<Doc> {
  if (!isFields(input) || input.schemaVersion === undefined)
    return refuse('It has no format version.');
  const version = input.schemaVersion;
  if (version === SCHEMA_VERSION) return checkDoc(input);
  const migrated = MIGRATIONS.get(version)?.(input);
  if (migrated) return migrated.ok ? migrateAndCheck(migrated.value) : migrated;
  const advice = isNewerVersion(version) ? 'It needs a newer version of this app. ' : '';
  return refuse(
    `${advice}Its format version is ${describeValue(version, 'number')}, and this app reads versions 1 to ${SCHEMA_VERSION}.`,
  );
}
