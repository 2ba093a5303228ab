/** The one way in for a document of any released version: storage, import, recovery and the widget. */
import type { Doc } from '../../types/document';
import { refuse, type Result } from '../../types/result';
import { isFields, type Fields } from '../values/fields';
import { checkDoc, describeValue } from './checks';
import { fromVersion1 } from './oldVersions/fromVersion1';
import { fromVersion2 } from './oldVersions/fromVersion2';
import { SCHEMA_VERSION } from './schema';

/** Each takes a document of the version it is listed under to the next. */
const MIGRATIONS = new Map<unknown, (input: Fields) => Result<Fields>>([
  [1, fromVersion1],
  [2, fromVersion2],
]);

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
