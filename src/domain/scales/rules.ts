/** How a school grades, as the one value that every calculation takes. */
import { type Settings, type ScaleTable, type TableGrade } from '../../types/document';
import { roundHalfUp, toThousandths } from '../values/numbers';
import { displayText } from '../values/userText';
import { OWN_CREDITS, STANDARD_CREDITS, type CreditLimits } from '../values/valueSchemas';

/** A grade as the calculations take it. */
export interface Grade {
  letter: string;
  /** Its points, in thousandths. */
  thousandths: number;
  earnsCredit: boolean;
}

export interface GradingRules extends Omit<ScaleTable, 'grades'> {
  /** As it follows "the": "4.0 scale" or "school's scale". */
  name: string;
  grades: readonly Grade[];
  byLetter: ReadonlyMap<string, Grade>;
  maxThousandths: number;
  /** The grade with the most points earns no credit, as Germany's 5.0 doesn't. */
  lowerIsBetter: boolean;
  credits: CreditLimits;
}

/** The part of the settings that decides the rules. */
export type ScaleChoice = Pick<Settings, 'scale' | 'ownScale'>;

/** Reads "A 4, B 3, F 0". A grade earns credit if it has points, unless it is among `fails`. */
export function scaleTable(text: string, fails: readonly string[] = []): ScaleTable {
  const grades = text.split(', ').map((pair) => {
    const [letter = '', points] = pair.split(' ');
    return {
      letter,
      points: Number(points),
      earnsCredit: Number(points) > 0 && !fails.includes(letter),
    };
  });
  return { grades, decimals: 2, rounding: 'nearest', replacedStaysInTerm: true };
}

/** Where the grade with the most points earns no credit, lower is better. */
export function isLowerBetter(grades: readonly TableGrade[]): boolean {
  const most = Math.max(...grades.map(({ points }) => points));
  const passes = grades.filter(({ earnsCredit }) => earnsCredit);
  return passes.length > 0 && passes.every(({ points }) => points < most);
}

/** A stored table where lower is better may run from its worst grade. Any other keeps its order. */
export const listedGrades = ({ grades }: ScaleTable): ScaleTable['grades'] =>
  isLowerBetter(grades) ? [...grades].sort((a, b) => a.points - b.points) : grades;

function rulesFrom(table: ScaleTable, name: string, credits: CreditLimits): GradingRules {
  const grades = listedGrades(table).map(({ points, ...grade }): Grade => ({
    ...grade,
    thousandths: toThousandths(points),
  }));
  const maxThousandths = Math.max(...grades.map(({ thousandths }) => thousandths));
  return {
    ...table,
    name,
    grades,
    byLetter: new Map(grades.map((grade) => [grade.letter, grade])),
    maxThousandths,
    lowerIsBetter: isLowerBetter(table.grades),
    credits,
  };
}

const A_TO_D = 'A 4, A- 3.7, B+ 3.3, B 3, B- 2.7, C+ 2.3, C 2, C- 1.7, D+ 1.3, D 1';

const STANDARD_TABLES = {
  '4.0': scaleTable(`${A_TO_D}, F 0`),
  '4.3': scaleTable(`A+ 4.3, ${A_TO_D}, F 0`),
  '4.5': scaleTable('A+ 4.5, A 4, B+ 3.5, B 3, C+ 2.5, C 2, D+ 1.5, D 1, F 0'),
};

export const tableOf = ({ scale, ownScale }: ScaleChoice): ScaleTable =>
  scale === 'own' ? (ownScale ?? STANDARD_TABLES['4.0']) : STANDARD_TABLES[scale];

const standardRules = new WeakMap<ScaleTable, GradingRules>();
const ownRules = new WeakMap<ScaleTable, GradingRules>();

/** The same value for the same table, so that screens can tell when the rules have changed. */
export function rulesOf(choice: ScaleChoice): GradingRules {
  const table = tableOf(choice);
  const isOwn = choice.scale === 'own';
  const known = isOwn ? ownRules : standardRules;
  const rules =
    known.get(table) ??
    (isOwn
      ? rulesFrom(table, "school's scale", OWN_CREDITS)
      : rulesFrom(table, `${choice.scale} scale`, STANDARD_CREDITS));
  known.set(table, rules);
  return rules;
}

export const letterKey = (letter: string): string => letter.toUpperCase();

/** Finds a grade by its letter in either case. */
export const findGrade = (rules: GradingRules, letter: string): Grade | undefined =>
  rules.byLetter.get(letter) ??
  rules.grades.find((grade) => letterKey(grade.letter) === letterKey(letter));

/** For letters of a checked document, which are always in its scale. */
export function gradeOf(rules: GradingRules, letter: string): Grade {
  const grade = rules.byLetter.get(letter);
  if (!grade) throw new Error(`The ${rules.name} has no ${letter}`);
  return grade;
}

/** Points, turned so that more is better on any scale. */
export const meritOf = (points: number, { lowerIsBetter }: GradingRules): number =>
  lowerIsBetter ? -points : points;

/** One grade for each number of points, worst first. Of two alike, the later in the table stands. */
export const gradeLadder = (rules: GradingRules): Grade[] =>
  [...new Map(rules.grades.map((grade) => [grade.thousandths, grade])).values()].sort((a, b) =>
    meritOf(a.thousandths - b.thousandths, rules),
  );

/** The two ends of a scale, in thousandths: 0 and 4.0, or Germany's 5.0 and 1.0. */
export function pointsRange(rules: GradingRules): { worst: number; best: number } {
  const { grades, maxThousandths, lowerIsBetter } = rules;
  return lowerIsBetter
    ? { worst: maxThousandths, best: Math.min(...grades.map(({ thousandths }) => thousandths)) }
    : { worst: 0, best: maxThousandths };
}

/** From 0 at the scale's worst end to 1 at its best. */
export function shareOfBest({ thousandths }: Grade, rules: GradingRules): number {
  const { worst, best } = pointsRange(rules);
  return Math.abs((thousandths - worst) / (best - worst || 1));
}

/** A target has two decimals, or three where the school prints three. */
export const targetStepsOf = ({ decimals }: GradingRules): number => (decimals === 3 ? 1000 : 100);

export const letterText = (letter: string): string => displayText(letter.replace(/-/g, '−'));

/** Thousandths with as many decimals as they need, and at least one: "4.0", "3.67". */
export const pointsText = (points: number): string =>
  points % 1000 === 0 ? `${points / 1000}.0` : String(points / 1000);

/** Divides to thousandths of a point, rounded or cut off at the decimal that the school prints. */
export function roundGpa(
  qualityUnits: number,
  creditHundredths: number,
  rules: GradingRules,
): number {
  const lastDigit = 10 ** (3 - rules.decimals);
  const divisor = creditHundredths * lastDigit;
  return (
    lastDigit *
    (rules.rounding === 'down'
      ? Math.floor(qualityUnits / divisor)
      : roundHalfUp(qualityUnits, divisor))
  );
}

/** For a GPA that `roundGpa` gave. */
export const gpaText = (gpa: number, { decimals }: GradingRules): string =>
  (gpa / 1000).toFixed(decimals);

/** For an empty field: "e.g. 3.5" on a 4.0 scale, "e.g. 8.8" on a 10-point one, and "e.g. 1.5" in Germany. */
export function exampleGpaText(rules: GradingRules): string {
  const { worst, best } = pointsRange(rules);
  return `e.g. ${((worst + best * 7) / 8000).toFixed(1)}`;
}
