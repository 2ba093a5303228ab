/** Moves a document from one set of grading rules to another. */
import type { Doc, EarlierCredits, Settings } from '../../types/document';
import { putMark } from '../document/edits';
import { gradeMark, withLetters } from '../document/marks';
import { earlierQualityUnits } from '../scales/qualityPoints';
import {
  findGrade,
  rulesOf,
  targetStepsOf,
  type Grade,
  type GradingRules,
  type ScaleChoice,
} from '../scales/rules';
import { groupBy } from '../values/lists';
import { toHundredths, toThousandths } from '../values/numbers';
import { fitsCreditLimits } from '../values/valueSchemas';
import { counted } from '../values/wording';
import { attemptText } from './standingText';

/** The student's own picks of a new letter for an old one that goes away. */
export type Replacements = ReadonlyMap<string, string>;

/** Between the three standard scales, the nearest letter with equal or lower points. */
const nextLower = (old: Grade, to: GradingRules): Grade | undefined =>
  to.grades.find(({ thousandths }) => thousandths <= old.thousandths);

/** The nearest share of the maximum that keeps a pass a pass, and a fail a fail. */
function nearestShare(old: Grade, from: GradingRules, to: GradingRules): Grade {
  const alike = to.grades.filter(({ earnsCredit }) => earnsCredit === old.earnsCredit);
  const distance = ({ thousandths }: Grade): number =>
    Math.abs(thousandths * from.maxThousandths - old.thousandths * to.maxThousandths);
  return (alike.length > 0 ? alike : to.grades).reduce((best, grade) =>
    distance(grade) <= distance(best) ? grade : best,
  );
}

export const involvesOwnScale = (doc: Doc, choice: ScaleChoice): boolean =>
  doc.settings.scale === 'own' || choice.scale === 'own';

export interface GradeChange {
  from: Grade;
  to: Grade;
  /** The new rules have no such letter. */
  goesAway: boolean;
  count: number;
}

/** Every grade in use, real or expected, with what it becomes. */
export function gradeConversions(
  doc: Doc,
  choice: ScaleChoice,
  replacements?: Replacements,
): GradeChange[] {
  const [oldRules, newRules] = [rulesOf(doc.settings), rulesOf(choice)];
  const uses = groupBy(
    [
      ...doc.courses.map(({ grade, expected }) => grade ?? expected),
      ...(doc.repeats ?? []).map(({ earlierGrade }) => earlierGrade),
    ],
    (letter) => letter,
  );
  return oldRules.grades.flatMap((from) => {
    const count = uses.get(from.letter)?.length;
    if (!count) return [];
    const kept = findGrade(newRules, from.letter);
    const picked = findGrade(newRules, replacements?.get(from.letter) ?? '');
    const standard = involvesOwnScale(doc, choice) ? undefined : nextLower(from, newRules);
    return {
      from,
      to: kept ?? picked ?? standard ?? nearestShare(from, oldRules, newRules),
      goesAway: !kept,
      count,
    };
  });
}

export const altersGrade = ({ from, to }: GradeChange): boolean =>
  from.letter !== to.letter ||
  from.thousandths !== to.thousandths ||
  from.earnsCredit !== to.earnsCredit;

/** Maximums this close, such as 4.0 and 4.5, give most letters the same points. */
const SIMILAR_MAXIMUMS = 500;

/** The GPA stays as typed between similar scales, and otherwise keeps its share of the maximum. */
function convertEarlier(
  earlier: EarlierCredits,
  from: GradingRules,
  to: GradingRules,
): EarlierCredits {
  const credits = toHundredths(earlier.gradedCredits);
  if (credits === 0) return earlier;
  const gpa = earlierQualityUnits(earlier) / credits;
  const isSimilar = Math.abs(from.maxThousandths - to.maxThousandths) <= SIMILAR_MAXIMUMS;
  if (isSimilar && gpa <= to.maxThousandths) return earlier;
  const converted = isSimilar
    ? to.maxThousandths
    : Math.round((gpa * to.maxThousandths) / (from.maxThousandths || 1));
  return { ...earlier, gpa: converted / 1000, qualityPoints: undefined };
}

function convertSettings(settings: Settings, choice: ScaleChoice): Settings {
  const rules = rulesOf(choice);
  const { stepsPerCredit } = rules.credits;
  const roundUp = (credits: number): number =>
    Math.ceil((toHundredths(credits) * stepsPerCredit) / 100) / stepsPerCredit;
  const { targetGpa, requiredMajorCredits, requiredGenEdCredits, earlier } = settings;
  const targetSteps = targetStepsOf(rules);
  const fitTarget = (target: number): number =>
    Math.floor((Math.min(toThousandths(target), rules.maxThousandths) * targetSteps) / 1000) /
    targetSteps;
  return {
    ...settings,
    scale: choice.scale,
    // The school's table is kept while a standard scale is in use, for a switch back.
    ownScale: choice.ownScale ?? settings.ownScale,
    targetGpa: targetGpa === null ? null : fitTarget(targetGpa),
    requiredCredits: roundUp(settings.requiredCredits),
    requiredMajorCredits: requiredMajorCredits && roundUp(requiredMajorCredits),
    requiredGenEdCredits: requiredGenEdCredits && roundUp(requiredGenEdCredits),
    earlier: earlier && convertEarlier(earlier, rulesOf(settings), rules),
  };
}

export function changeScale(doc: Doc, choice: ScaleChoice, replacements?: Replacements): Doc {
  const letters = new Map(
    gradeConversions(doc, choice, replacements).map(({ from, to }) => [from.letter, to.letter]),
  );
  return {
    ...doc,
    settings: convertSettings(doc.settings, choice),
    repeats: doc.repeats?.map((repeat) => ({
      ...repeat,
      earlierGrade: letters.get(repeat.earlierGrade ?? ''),
    })),
    courses: doc.courses.map((course) =>
      withLetters(course, (letter) => letters.get(letter) ?? letter),
    ),
  };
}

/** Why a standard scale can't be chosen, or null if it can. */
export function scaleChangeObstacle(doc: Doc, choice: ScaleChoice): string | null {
  const { credits: limits, name } = rulesOf(choice);
  const course = doc.courses.find(({ credits }) => !fitsCreditLimits(credits, limits));
  if (!course) return null;
  return `${attemptText(doc, course)} has ${counted(course.credits, 'credit')}. The ${name} allows 0 to 12, in steps of 0.5.`;
}

/** A grade that comes with the new rules, and the course that the student picked it for. */
export interface PickedGrade {
  courseId: string;
  letter: string;
}

export const withPickedGrade = (doc: Doc, picked?: PickedGrade): Doc =>
  picked ? putMark(doc, picked.courseId, gradeMark(picked.letter)) : doc;
