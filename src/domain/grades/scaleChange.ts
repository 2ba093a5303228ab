/** Moves a document from one set of grading rules to another. */
import type { Doc, EarlierCredits, Settings } from '../../types/document';
import { putMark } from '../document/edits';
import { gradeMark, withLetters } from '../document/marks';
import { earlierAttemptsProblem } from '../document/repeats';
import {
  areSimilar,
  convertPoints,
  convertTarget,
  keepsMeaning,
  presetGrades,
} from '../scales/conversion';
import { earlierQualityUnits } from '../scales/qualityPoints';
import {
  findGrade,
  rulesOf,
  type Grade,
  type GradingRules,
  type ScaleChoice,
} from '../scales/rules';
import { groupBy } from '../values/lists';
import { toHundredths } from '../values/numbers';
import { fitsCreditLimits } from '../values/valueSchemas';
import { counted } from '../values/wording';
import { attemptText } from './standingText';

/** The student's own picks of a new letter for an old one. */
export type Replacements = ReadonlyMap<string, string>;

/** Between the three standard scales, the nearest letter with equal or lower points. */
const nextLower = (old: Grade, to: GradingRules): Grade | undefined =>
  to.grades.find(({ thousandths }) => thousandths <= old.thousandths);

const involvesOwnScale = (doc: Doc, choice: ScaleChoice): boolean =>
  doc.settings.scale === 'own' || choice.scale === 'own';

export interface GradeChange {
  from: Grade;
  to: Grade;
  /** With a school's table, the letter goes away or changes its meaning, so the student may pick another. */
  canPick: boolean;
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
  const presets = involvesOwnScale(doc, choice) ? presetGrades(oldRules, newRules) : undefined;
  const isSimilar = areSimilar(oldRules, newRules);
  return oldRules.grades.flatMap((from) => {
    const count = uses.get(from.letter)?.length;
    const kept = findGrade(newRules, from.letter);
    const preset = presets?.get(from) ?? kept ?? nextLower(from, newRules);
    if (!count || !preset) return [];
    const canPick =
      presets !== undefined && !(kept && isSimilar && keepsMeaning(from, oldRules, newRules));
    const picked = canPick ? findGrade(newRules, replacements?.get(from.letter) ?? '') : undefined;
    return { from, to: picked ?? preset, canPick, count };
  });
}

export const altersGrade = ({ from, to }: GradeChange): boolean =>
  from.letter !== to.letter ||
  from.thousandths !== to.thousandths ||
  from.earnsCredit !== to.earnsCredit;

function convertEarlier(
  earlier: EarlierCredits,
  from: GradingRules,
  to: GradingRules,
): EarlierCredits {
  const credits = toHundredths(earlier.gradedCredits);
  if (credits === 0) return earlier;
  const gpa = earlierQualityUnits(earlier) / credits;
  const converted = convertPoints(gpa, from, to);
  return converted === gpa
    ? earlier
    : { ...earlier, gpa: Math.round(converted) / 1000, qualityPoints: undefined };
}

function convertSettings(settings: Settings, choice: ScaleChoice): Settings {
  const [oldRules, rules] = [rulesOf(settings), rulesOf(choice)];
  const { stepsPerCredit } = rules.credits;
  const roundUp = (credits: number): number =>
    Math.ceil((toHundredths(credits) * stepsPerCredit) / 100) / stepsPerCredit;
  const { targetGpa, requiredMajorCredits, requiredGenEdCredits, earlier } = settings;
  return {
    ...settings,
    scale: choice.scale,
    // The school's table is kept while a standard scale is in use, for a switch back.
    ownScale: choice.ownScale ?? settings.ownScale,
    targetGpa: targetGpa === null ? null : convertTarget(targetGpa, oldRules, rules),
    requiredCredits: roundUp(settings.requiredCredits),
    requiredMajorCredits: requiredMajorCredits && roundUp(requiredMajorCredits),
    requiredGenEdCredits: requiredGenEdCredits && roundUp(requiredGenEdCredits),
    earlier: earlier && convertEarlier(earlier, oldRules, rules),
  };
}

export function changeScale(doc: Doc, choice: ScaleChoice, replacements?: Replacements): Doc {
  const letters = new Map(
    gradeConversions(doc, choice, replacements).map(({ from, to }) => [from.letter, to.letter]),
  );
  const [from, to] = [rulesOf(doc.settings), rulesOf(choice)];
  return {
    ...doc,
    settings: convertSettings(doc.settings, choice),
    semesters: doc.semesters.map((old) =>
      old.targetGpa === undefined
        ? old
        : { ...old, targetGpa: convertTarget(old.targetGpa, from, to) },
    ),
    repeats: doc.repeats?.map((repeat) => ({
      ...repeat,
      earlierGrade: letters.get(repeat.earlierGrade ?? ''),
    })),
    courses: doc.courses.map((course) =>
      withLetters(course, (letter) => letters.get(letter) ?? letter),
    ),
  };
}

/** Why the scale can't be chosen, or null if it can. */
export function scaleChangeObstacle(
  doc: Doc,
  choice: ScaleChoice,
  replacements?: Replacements,
): string | null {
  const { credits: limits, name } = rulesOf(choice);
  const course = doc.courses.find(({ credits }) => !fitsCreditLimits(credits, limits));
  if (course)
    return `${attemptText(doc, course)} has ${counted(course.credits, 'credit')}. The ${name} allows 0 to 12, in steps of 0.5.`;
  const problem = earlierAttemptsProblem(changeScale(doc, choice, replacements));
  return (
    problem &&
    `An earlier attempt wouldn't fit on the ${name}. ${problem} First correct your earlier credits on Grades, or edit that course and choose "Not there" under Repeat.`
  );
}

/** A grade that comes with the new rules, and the course that the student picked it for. */
export interface PickedGrade {
  courseId: string;
  letter: string;
}

export const withPickedGrade = (doc: Doc, picked?: PickedGrade): Doc =>
  picked ? putMark(doc, picked.courseId, gradeMark(picked.letter)) : doc;
