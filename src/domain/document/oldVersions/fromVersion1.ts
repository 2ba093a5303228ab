import { ok, type Result } from '../../../types/result';
import { isFields, type Fields } from '../../values/fields';
import {
  hadResult,
  mapRecords,
  oldCodeKey,
  oldRanker,
  recordsIn,
  wasRetaken,
  withoutKeys,
} from './records';

/**
 * Links each retaken course to the latest later attempt with its code and a result. The fields that
 * version 2 added are unknown keys in a version 1 file, and are dropped as such.
 */
export function fromVersion1({ settings, semesters, courses, meetings }: Fields): Result<Fields> {
  const rankOf = oldRanker(semesters);
  const oldestFirst = recordsIn(courses)
    .filter(hadResult)
    .sort((a, b) => rankOf(a) - rankOf(b));
  const latestByCode = new Map(oldestFirst.map((course) => [oldCodeKey(course), course]));
  return ok({
    schemaVersion: 2,
    settings: isFields(settings) ? withoutKeys(settings, ['ownScale', 'earlier']) : settings,
    semesters: mapRecords(semesters, (semester) =>
      withoutKeys(semester, ['daysOff', 'datesAreGuessed']),
    ),
    courses: mapRecords(courses, (course) => {
      const latest = wasRetaken(course) && latestByCode.get(oldCodeKey(course));
      const replacedBy = latest && rankOf(latest) > rankOf(course) ? latest.id : undefined;
      return { ...withoutKeys(course, ['expected']), replacedBy };
    }),
    meetings: mapRecords(meetings, (meeting) =>
      withoutKeys(meeting, ['label', 'from', 'until', 'everyWeeks', 'skipped']),
    ),
  });
}
