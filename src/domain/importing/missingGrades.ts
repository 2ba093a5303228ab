/** Grades that a paste uses and the scale lacks. */
import * as v from 'valibot';
import type { ScaleTable, Settings } from '../../types/document';
import { ok, refuse, type Result } from '../../types/result';
import { MAX_POINTS, ownScaleSchema } from '../document/settingsSchema';
import { numberInCell } from '../reading/words';
import { findGrade, type GradingRules, rulesOf, type ScaleChoice, tableOf } from '../scales/rules';
import { bestFirst, usualPoints } from '../scales/templates';
import { groupBy } from '../values/lists';
import { readPoints } from '../values/numbers';
import { plainLetter } from '../values/valueSchemas';
import { coursesOfDraft, type PasteDraft } from './pasteDraft';
import { lackingGrade } from './problems';

export interface MissingGrade {
  letter: string;
  count: number;
  /** What it is usually worth, where anything is usual. */
  points: number | undefined;
}

const FAILS = /^(E|F|FN|FX|WF|WU)$/i;
const BETWEEN_LETTERS = /^(AB|BC|CD)$/i;

function likelyPoints(
  letter: string,
  { grades }: ScaleTable,
  rules: GradingRules,
): number | undefined {
  if (numberInCell(letter)) return Number(letter) <= MAX_POINTS ? Number(letter) : undefined;
  if (FAILS.test(letter)) return rules.lowerIsBetter ? undefined : 0;
  if (!BETWEEN_LETTERS.test(letter)) return usualPoints(letter, grades);
  const [upper, lower] = [...letter].map((each) => findGrade(rules, each));
  return upper && lower && (upper.thousandths + lower.thousandths) / 2000;
}

export function missingGrades(draft: PasteDraft, settings: Settings): MissingGrade[] {
  const rules = rulesOf(settings);
  const letters = coursesOfDraft(draft).flatMap((pasted) => lackingGrade(pasted, rules) ?? []);
  return [...groupBy(letters, (letter) => letter)].map(([letter, rows]) => ({
    letter,
    count: rows.length,
    points: likelyPoints(letter, tableOf(settings), rules),
  }));
}

/** The scale with these grades too, each with its points as typed. One at 0 points earns no credit. */
export function withGradesAdded(
  scale: ScaleChoice,
  added: readonly { letter: string; points: string }[],
): Result<ScaleChoice> {
  const table = tableOf(scale);
  const grades = added.map(({ letter, points: typed }) => {
    const points = readPoints(typed) ?? NaN;
    return { letter: plainLetter(letter), points, earnsCredit: points > 0 };
  });
  const checked = v.safeParse(ownScaleSchema, {
    ...table,
    grades: bestFirst([...table.grades, ...grades]),
  });
  return checked.success
    ? ok({ scale: 'own', ownScale: checked.output })
    : refuse(checked.issues[0].message);
}
