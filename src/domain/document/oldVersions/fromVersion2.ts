import { ok, refuse, type Result } from '../../../types/result';
import { isFields, type Fields } from '../../values/fields';
import { groupBy } from '../../values/lists';
import {
  hadResult,
  mapRecords,
  oldCodeKey,
  oldRanker,
  oldWord,
  recordsIn,
  wasRetaken,
  withoutKeys,
} from './records';

/** Version 2 linked a retaken course to its replacement. Version 3 stores a rule that gives the same figures. */

/** Release 1.0.0 suggested dates that tile the whole year, and stored no sign that they were a guess. */
const WHOLE_YEAR_GUESSES = ['01-01 05-31', '06-01 08-14', '08-15 12-31'];

function withGuessMarked(semester: Fields): Fields {
  const span = `${oldWord(semester.startDate).slice(5)} ${oldWord(semester.endDate).slice(5)}`;
  return WHOLE_YEAR_GUESSES.includes(span)
    ? { ...semester, datesAreGuessed: semester.datesAreGuessed ?? true }
    : semester;
}

/** Only their order matters, which the three standard scales share. */
const STANDARD_GRADES: Fields[] = 'F D D+ C- C C+ B- B B+ A- A A+'
  .split(' ')
  .map((letter, points) => ({ letter, points, earnsCredit: points > 0 }));

/** Scores a result as the rule "best" orders them: credit, then a letter, then points, which are at most 20. */
function resultScorer(settings: unknown): (course: Fields) => number {
  const table = isFields(settings) && oldWord(settings.scale) === 'own' && settings.ownScale;
  const grades = isFields(table) ? recordsIn(table.grades) : STANDARD_GRADES;
  const keyOf = (letter: unknown): string => oldWord(letter).replace(/[−–]/g, '-');
  const pointsOf = ({ points }: Fields): number => (typeof points === 'number' ? points : 0);
  const byLetter = new Map(grades.map((grade) => [keyOf(grade.letter), grade]));
  const most = grades.reduce((highest, grade) => Math.max(highest, pointsOf(grade)), 0);
  const passes = grades.filter(({ earnsCredit }) => earnsCredit);
  const direction = passes.length > 0 && passes.every((grade) => pointsOf(grade) < most) ? -1 : 1;
  return (course) => {
    const grade = byLetter.get(keyOf(course.grade));
    const credit = (grade ? grade.earnsCredit : course.passed) ? 1000 : 0;
    return grade ? credit + 100 + direction * pointsOf(grade) : credit;
  };
}

/** From each linked course to its replacement. */
type Links = ReadonlyMap<Fields, Fields>;

function linksOf(courses: readonly Fields[]): Result<Links> {
  const byId = new Map(courses.map((course) => [course.id, course]));
  const links = new Map<Fields, Fields>();
  for (const [index, course] of courses.entries()) {
    if ((course.replacedBy ?? null) === null) continue;
    const name = `Course ${index + 1}`;
    const replacement = byId.get(course.replacedBy);
    if (!wasRetaken(course))
      return refuse(`${name}: Only a retaken course can have "replacedBy" set.`);
    if (!hadResult(course)) return refuse(`${name}: A retaken course must have a grade.`);
    if (!replacement) return refuse(`${name}: The course that replaces it is missing.`);
    links.set(course, replacement);
  }
  return ok(links);
}

/** Each group has all the courses of the codes that links join. */
function linkedGroups(courses: readonly Fields[], links: Links): Fields[][] {
  const ungrouped = groupBy(courses, oldCodeKey);
  const pairs = [...links].flatMap(([a, b]) => [
    { from: a, to: b },
    { from: b, to: a },
  ]);
  const pairsByCode = groupBy(pairs, ({ from }) => oldCodeKey(from));
  return [...pairsByCode.keys()].flatMap((start) => {
    if (!ungrouped.has(start)) return [];
    const keys = new Set([start]);
    for (const key of keys) pairsByCode.get(key)?.forEach(({ to }) => keys.add(oldCodeKey(to)));
    const group = [...keys].flatMap((key) => ungrouped.get(key) ?? []);
    keys.forEach((key) => ungrouped.delete(key));
    return [group];
  });
}

/** A link held only while its replacement had a result. */
function wasOut(course: Fields, links: Links): boolean {
  const replacement = links.get(course);
  return replacement ? hadResult(replacement) : wasRetaken(course);
}

/** Finds the rule under which every course of a group counts as it did, if there is one. */
function ruleFinder(input: Fields, links: Links): (group: readonly Fields[]) => string | null {
  const [rankOf, scoreOf] = [oldRanker(input.semesters), resultScorer(input.settings)];
  return (group) => {
    const unwithdrawn = group.filter(({ exclusion }) => oldWord(exclusion) !== 'withdrawn');
    const lastRank = unwithdrawn.reduce((last, course) => Math.max(last, rankOf(course)), 0);
    // Under a rule, its credits would no longer be in progress.
    if (unwithdrawn.some((course) => !hadResult(course) && rankOf(course) < lastRank)) return null;

    const rivals = group.filter(
      (course) => hadResult(course) && (links.has(course) || !wasRetaken(course)),
    );
    const [winner, ...alsoCounted] = rivals.filter((course) => !wasOut(course, links));
    if (!winner || alsoCounted.length > 0) return null;
    const losers = rivals.filter((course) => course !== winner);
    const leadInTime = (loser: Fields): number => rankOf(winner) - rankOf(loser);
    if (losers.every((loser) => leadInTime(loser) > 0)) return 'latest';
    return losers.every((loser) => (scoreOf(winner) - scoreOf(loser) || leadInTime(loser)) > 0)
      ? 'best'
      : null;
  };
}

/** The fields that version 3 added are unknown keys in a version 2 file, and are dropped as such. */
export function fromVersion2(input: Fields): Result<Fields> {
  const courses = recordsIn(input.courses);
  const links = linksOf(courses);
  if (!links.ok) return links;

  const ruleFor = ruleFinder(input, links.value);
  const ruled = linkedGroups(courses, links.value).flatMap((group) => {
    const counts = ruleFor(group);
    return counts ? { group, counts } : [];
  });
  const underRule = new Set(ruled.flatMap(({ group }) => group));
  return ok({
    schemaVersion: 3,
    settings: input.settings,
    semesters: mapRecords(input.semesters, (semester) =>
      withGuessMarked(withoutKeys(semester, ['targetGpa'])),
    ),
    courses: mapRecords(input.courses, (course) => {
      const known = withoutKeys(course, ['expectedToPass']);
      if (!links.value.has(course)) return known;
      const staysOut = !underRule.has(course) && wasOut(course, links.value);
      return withoutKeys(known, staysOut ? ['replacedBy'] : ['replacedBy', 'exclusion']);
    }),
    meetings: mapRecords(input.meetings, (meeting) =>
      withoutKeys(meeting, ['onlyOn', 'movedFrom']),
    ),
    repeats: ruled.map(({ group, counts }) => ({
      codes: [...new Map(group.map((course) => [oldCodeKey(course), course.code])).values()],
      counts,
    })),
  });
}
