/** What a grade, a GPA and a target on one scale come to on another. */
import { toThousandths } from '../values/numbers';
import {
  findGrade,
  meritOf,
  pointsRange,
  targetStepsOf,
  type Grade,
  type GradingRules,
} from './rules';

/** Maximums this close, such as 4.0 and 4.5, give most letters the same points. */
const SIMILAR_MAXIMUMS = 500;

/** A letter that moves further than this share of the scale is another grade under the same name. */
const SAME_MEANING = 0.4;

const isPartOf = (part: GradingRules, whole: GradingRules): boolean =>
  part.grades.every(
    ({ letter, thousandths }) => findGrade(whole, letter)?.thousandths === thousandths,
  );

/** Points mean the same on both. That holds too for a table that only gains its failing 5.0, though its direction turns. */
export const areSimilar = (a: GradingRules, b: GradingRules): boolean =>
  (a.lowerIsBetter === b.lowerIsBetter &&
    Math.abs(a.maxThousandths - b.maxThousandths) <= SIMILAR_MAXIMUMS) ||
  isPartOf(a, b) ||
  isPartOf(b, a);

/** In thousandths, unrounded. They stay between similar scales, and otherwise keep their place between worst and best. */
export function convertPoints(points: number, from: GradingRules, to: GradingRules): number {
  if (areSimilar(from, to)) return Math.min(points, to.maxThousandths);
  const [old, next] = [pointsRange(from), pointsRange(to)];
  if (meritOf(points, from) > meritOf(old.best, from)) return next.best;
  return (
    next.worst + ((points - old.worst) * (next.best - next.worst)) / (old.best - old.worst || 1)
  );
}

/** A target stays, up to the new maximum, unless lower is better on either scale. Rounding makes it no harder. */
export function convertTarget(target: number, from: GradingRules, to: GradingRules): number {
  const typed = toThousandths(target);
  const points =
    from.lowerIsBetter || to.lowerIsBetter ? Math.round(convertPoints(typed, from, to)) : typed;
  const steps = targetStepsOf(to);
  const round = to.lowerIsBetter ? Math.ceil : Math.floor;
  const highest = Math.floor((to.maxThousandths * steps) / 1000);
  return Math.min(round((points * steps) / 1000), highest) / steps;
}

/** Above 0 when `a` is better: a pass before a fail, then by points. */
const compareGrades = (a: Grade, b: Grade, rules: GradingRules): number =>
  Number(a.earnsCredit) - Number(b.earnsCredit) || meritOf(a.thousandths - b.thousandths, rules);

/** The grade with the same letter. Korea's A0 is a plain A. */
function namesakeOf({ letter }: Grade, to: GradingRules): Grade | undefined {
  const [, plain] = /^([A-D])0?$/i.exec(letter) ?? [];
  return (plain ? [letter, plain, `${plain}0`] : [letter])
    .map((spelling) => findGrade(to, spelling))
    .find(Boolean);
}

/** The new scale has the letter at about the same place, and on the same side of every other that they share. */
export function keepsMeaning(old: Grade, from: GradingRules, to: GradingRules): boolean {
  const namesake = namesakeOf(old, to);
  if (!namesake) return false;
  if (namesake.earnsCredit !== old.earnsCredit && namesake.thousandths !== old.thousandths)
    return false;
  const { best, worst } = pointsRange(to);
  const moved = Math.abs(namesake.thousandths - convertPoints(old.thousandths, from, to));
  return (
    moved <= SAME_MEANING * Math.abs(best - worst) &&
    from.grades.every((other) => {
      const theirs = namesakeOf(other, to);
      return !theirs || compareGrades(old, other, from) * compareGrades(namesake, theirs, to) >= 0;
    })
  );
}

/** The nearest grade that keeps its order with those already decided, and a pass a pass where it can. */
function nearestInOrder(
  old: Grade,
  decided: ReadonlyMap<Grade, Grade>,
  from: GradingRules,
  to: GradingRules,
): Grade {
  const decidedOn = (side: 1 | -1): Grade[] =>
    [...decided].flatMap(([other, next]) =>
      side * compareGrades(other, old, from) > 0 ? next : [],
    );
  const [above, below] = [decidedOn(1), decidedOn(-1)];
  const inOrder = to.grades.filter(
    (grade) =>
      above.every((limit) => compareGrades(grade, limit, to) <= 0) &&
      below.every((limit) => compareGrades(grade, limit, to) >= 0),
  );
  const alike = inOrder.filter(({ earnsCredit }) => earnsCredit === old.earnsCredit);
  // A table's first fail is its ordinary one. Those after it are for an absence or a late withdrawal.
  if (alike[0] && old === from.grades.find(({ earnsCredit }) => !earnsCredit)) return alike[0];
  const points = convertPoints(old.thousandths, from, to);
  const distance = ({ thousandths }: Grade): number => Math.abs(thousandths - points);
  return (alike.length > 0 ? alike : inOrder).reduce((nearest, grade) => {
    const gain = distance(nearest) - distance(grade) || compareGrades(grade, nearest, to);
    // Of two with the same points the later stands (A, not A+), unless a worse grade has the earlier.
    return gain > 0 || (gain === 0 && !below.includes(nearest)) ? grade : nearest;
  });
}

/**
 * What each grade becomes unless the student picks another. No grade overtakes a better one, except
 * that a table which keeps every letter is a correction of the old one, so its letters all stay.
 */
export function presetGrades(from: GradingRules, to: GradingRules): ReadonlyMap<Grade, Grade> {
  const isCorrection = from.grades.every(({ letter }) => findGrade(to, letter));
  const decided = new Map<Grade, Grade>();
  for (const old of from.grades) {
    const namesake = namesakeOf(old, to);
    if (namesake && (isCorrection || keepsMeaning(old, from, to))) decided.set(old, namesake);
  }
  for (const old of from.grades) {
    if (!decided.has(old)) decided.set(old, nearestInOrder(old, decided, from, to));
  }
  return decided;
}
