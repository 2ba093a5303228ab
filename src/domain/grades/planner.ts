/**
 * The grades that a target needs, for the planner and What if alike. It works in margins: the
 * quality units by which some grades are better than the target. The target is reached when the
 * record's margin is 0 or more, whichever way the scale runs.
 */
import type { Course, Doc } from '../../types/document';
import { awaitsLetter, gradeMark, type Mark } from '../document/marks';
import { repeatsWithAttempts } from '../document/repeats';
import {
  gpaText,
  type Grade,
  gradeLadder,
  type GradingRules,
  meritOf,
  roundGpa,
  rulesOf,
} from '../scales/rules';
import { sumOf } from '../values/lists';
import { toHundredths, toThousandths } from '../values/numbers';
import {
  canMoveGpa,
  creditsOf,
  type PlanScope,
  withStraightGrades,
  withTopGrades,
} from './planScope';
import { standingsOf } from './standing';
import { cumulativeTotals, NO_GPA, type Totals } from './totals';

/** Verdicts and letters come from the exact values. `qualifier` goes before a figure that rounding flatters. */
export type Plan =
  | { verdict: 'secured' }
  | { verdict: 'unreachable'; best: string }
  | { verdict: 'needed'; qualifier: string; points: string; letter: string };

type Sums = Pick<Totals, 'qualityUnits' | 'gradedHundredths'>;

const marginOf = (sums: Sums, targetGpa: number, rules: GradingRules): number =>
  meritOf(sums.qualityUnits - toThousandths(targetGpa) * sums.gradedHundredths, rules);

export function reachesTarget(doc: Doc, targetGpa: number): boolean {
  const totals = cumulativeTotals(doc);
  return totals.gpa !== null && marginOf(totals, targetGpa, rulesOf(doc.settings)) >= 0;
}

/** A GPA, as "just under 3.50" where it only rounds onto the target. */
export function gpaAgainstTarget(sums: Sums, targetGpa: number, rules: GradingRules): string {
  if (sums.gradedHundredths === 0) return NO_GPA;
  const gpa = roundGpa(sums.qualityUnits, sums.gradedHundredths, rules);
  const looksReached = meritOf(gpa - toThousandths(targetGpa), rules) >= 0;
  return looksReached && marginOf(sums, targetGpa, rules) < 0
    ? `just ${rules.lowerIsBetter ? 'over' : 'under'} ${gpaText(gpa, rules)}`
    : gpaText(gpa, rules);
}

/** What takes one letter of a plan: a course, a repeat's attempts in progress, or the credits not yet typed in. */
interface Slot {
  courses: readonly Course[];
  /** The credits that it puts in the GPA with a top grade. */
  hundredths: number;
  /** The margin that is lost by getting this grade and not the top one. */
  costOf: (grade: Grade) => number;
}

const topPoints = (rules: GradingRules): number => gradeLadder(rules).at(-1)?.thousandths ?? 0;

const untypedHundredths = ({ courses, credits }: PlanScope): number =>
  toHundredths(credits) - toHundredths(creditsOf(courses.filter(awaitsLetter)));

function sumsAtBest(scope: PlanScope): Sums {
  const typed = cumulativeTotals(withTopGrades(scope.doc, scope.courses));
  const untyped = untypedHundredths(scope);
  return {
    qualityUnits: typed.qualityUnits + topPoints(rulesOf(scope.doc.settings)) * untyped,
    gradedHundredths: typed.gradedHundredths + untyped,
  };
}

/** A repeat's costs come from the real calculation, so a grade that replaces nothing costs nothing more. */
function slotsOf(scope: PlanScope, targetGpa: number): Slot[] {
  const { doc, courses } = scope;
  const rules = rulesOf(doc.settings);
  const top = topPoints(rules);
  const marginIn = (graded: Doc): number => marginOf(cumulativeTotals(graded), targetGpa, rules);
  const lettered = courses.filter((course) => awaitsLetter(course) && canMoveGpa(doc, course));
  const takenOnce = new Set(lettered);
  const repeatSlots = repeatsWithAttempts(doc).flatMap(({ repeat, attempts }): Slot | [] => {
    const planned = attempts.filter((attempt) => takenOnce.has(attempt));
    if (planned.length === 0) return [];
    planned.forEach((attempt) => takenOnce.delete(attempt));
    const passing = attempts.filter((attempt) => attempt.passFail && courses.includes(attempt));
    const alone = withTopGrades({ ...doc, courses: attempts, repeats: [repeat] }, passing);
    const atBest = withTopGrades(alone, planned);
    const bestMargin = marginIn(atBest);
    const counting = planned.filter((attempt) => standingsOf(atBest).of(attempt) !== 'replaced');
    return {
      courses: planned,
      hundredths: toHundredths(creditsOf(counting)),
      costOf: ({ letter }) => bestMargin - marginIn(withStraightGrades(alone, planned, letter)),
    };
  });
  const plainSlot = (own: Course[], hundredths: number): Slot => ({
    courses: own,
    hundredths,
    costOf: ({ thousandths }) => Math.abs(top - thousandths) * hundredths,
  });
  return [
    ...repeatSlots,
    ...[...takenOnce].map((course) => plainSlot([course], toHundredths(course.credits))),
    plainSlot([], untypedHundredths(scope)),
  ];
}

/** Where the school cuts off, it rounds toward the better grade, so that it is enough. */
function roundNeeded(units: number, hundredths: number, rules: GradingRules): number {
  const rounded = roundGpa(units, hundredths, rules);
  const isShort = rules.rounding === 'down' && meritOf(rounded * hundredths - units, rules) < 0;
  return isShort ? rounded + 10 ** (3 - rules.decimals) : rounded;
}

function planNeeding(units: number, hundredths: number, rules: GradingRules): Plan {
  const ladder = gradeLadder(rules);
  const isEnough = ({ thousandths }: Grade): boolean =>
    meritOf(thousandths * hundredths - units, rules) >= 0;
  const needed = roundNeeded(units, hundredths, rules);
  const landsOnShortGrade = ladder.some(
    (grade) => grade.thousandths === needed && !isEnough(grade),
  );
  return {
    verdict: 'needed',
    qualifier: landsOnShortGrade ? `just ${rules.lowerIsBetter ? 'under' : 'over'} ` : '',
    points: gpaText(needed, rules),
    letter: ladder.find(isEnough)?.letter ?? '',
  };
}

/** Any grades with the needed average reach the target. A pass/fail course is taken as passed. */
export function planFor(scope: PlanScope, targetGpa: number): Plan {
  const rules = rulesOf(scope.doc.settings);
  const atBest = sumsAtBest(scope);
  const spare = marginOf(atBest, targetGpa, rules);
  if (spare < 0)
    return { verdict: 'unreachable', best: gpaAgainstTarget(atBest, targetGpa, rules) };

  const slots = slotsOf(scope, targetGpa);
  const highest = (valueOf: (grade: Grade) => number): number =>
    Math.max(...rules.grades.map(valueOf));
  if (sumOf(slots, ({ costOf }) => highest(costOf)) <= spare) return { verdict: 'secured' };

  // A grade can cost more than its points say, by leaving a better attempt of fewer credits to count.
  const top = topPoints(rules);
  const reserve = sumOf(slots, ({ costOf, hundredths }) =>
    highest((grade) => costOf(grade) - Math.abs(top - grade.thousandths) * hundredths),
  );
  const planned = sumOf(slots, ({ hundredths }) => hundredths);
  return spare > reserve
    ? planNeeding(top * planned - meritOf(spare - reserve, rules), planned, rules)
    : planNeeding(top, 1, rules);
}

/** More different sums of credits than this aren't told apart. No real semester comes near it. */
const MAX_SUMS = 2000;

/** The slots whose credits come closest to a limit, in hundredths, without passing it. */
function fullestChoice(slots: readonly Slot[], limit: number): readonly Slot[] {
  const choices = new Map<number, readonly Slot[]>([[0, []]]);
  for (const slot of slots) {
    for (const [sum, chosen] of choices.size < MAX_SUMS ? [...choices] : []) {
      const newSum = sum + slot.hundredths;
      if (newSum <= limit && !choices.has(newSum)) choices.set(newSum, [...chosen, slot]);
    }
  }
  return choices.get(Math.max(...choices.keys())) ?? [];
}

/**
 * An even mix of marks, by course ID, that reaches the target, and in which no grade that counts
 * could be a step worse. It is empty when the target is out of reach.
 */
export function neededMarks(scope: PlanScope, targetGpa: number): Map<string, Mark> {
  const { doc, courses } = scope;
  const plan = planFor(scope, targetGpa);
  if (plan.verdict === 'unreachable') return new Map();

  const rules = rulesOf(doc.settings);
  const ladder = gradeLadder(rules);
  const enough =
    plan.verdict === 'needed' ? ladder.findIndex(({ letter }) => letter === plan.letter) : 0;
  const slots = slotsOf(scope, targetGpa);
  const steps = new Map(slots.map((slot) => [slot, enough]));
  const costAt = (slot: Slot, step: number): number =>
    ladder[step] ? slot.costOf(ladder[step]) : Infinity;
  let spare =
    marginOf(sumsAtBest(scope), targetGpa, rules) - sumOf(slots, (slot) => costAt(slot, enough));
  function lowerIfAffordable(slot: Slot): boolean {
    const step = steps.get(slot) ?? 0;
    const cost = costAt(slot, step - 1) - costAt(slot, step);
    if (cost <= 0 || cost > spare) return false;
    spare -= cost;
    steps.set(slot, step - 1);
    return true;
  }

  // As many credits as possible drop one step, which leaves the least to spend on a second.
  const pointsAt = (step: number): number => ladder[step]?.thousandths ?? Infinity;
  fullestChoice(slots, spare / Math.abs(pointsAt(enough) - pointsAt(enough - 1))).forEach(
    lowerIfAffordable,
  );
  let lowered = slots;
  while (lowered.length > 0) lowered = lowered.filter(lowerIfAffordable);

  const marks = new Map<string, Mark>();
  for (const [slot, step] of steps)
    slot.courses.forEach(({ id }) => marks.set(id, gradeMark(ladder[step]?.letter ?? '')));
  for (const course of courses)
    if (course.passFail && canMoveGpa(doc, course)) marks.set(course.id, 'pass');
  return marks;
}
