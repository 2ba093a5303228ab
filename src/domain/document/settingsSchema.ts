/** The settings, with the school's own scale and the earlier credits that they can hold. */
import * as v from 'valibot';
import type { EarlierCredits, ScaleTable, Settings } from '../../types/document';
import { earlierQualityUnits } from '../scales/qualityPoints';
import { letterKey, letterText, pointsText, rulesOf, targetStepsOf } from '../scales/rules';
import { toHundredths } from '../values/numbers';
import {
  type CreditLimits,
  creditsSchema,
  creditTotalSchema,
  type EntriesFor,
  flagSchema,
  letterSchema,
  optional,
  orNull,
  OWN_CREDITS,
  STANDARD_CREDITS,
  steppedSchema,
  wordSchema,
} from '../values/valueSchemas';

/** The most that a grade can be worth. A larger printed number is a mark or a total. */
export const MAX_POINTS = 20;

export const STANDARD_SCALES = ['4.0', '4.3', '4.5'] as const;
export const MAX_GRADES = 40;

const NO_TABLE_MESSAGE = 'The own scale needs its table.';
const TABLE_SIZE_MESSAGE = `A scale needs from 2 to ${MAX_GRADES} grades.`;

const ownGradeSchema = v.object(
  {
    letter: v.pipe(
      letterSchema('Grade'),
      v.check(
        (letter) => letter !== '' && [...letter].length <= 4,
        'A grade is 1 to 4 characters.',
      ),
      v.check((letter) => letterKey(letter) !== 'W', 'W is kept for a withdrawn course.'),
    ),
    points: steppedSchema(
      0,
      MAX_POINTS,
      1000,
      `Points must be from 0 to ${MAX_POINTS}, with up to three decimals.`,
    ),
    earnsCredit: flagSchema('"earnsCredit"'),
  },
  'A grade needs a letter and its points.',
);

export const ownScaleSchema = v.object(
  {
    grades: v.pipe(
      v.array(ownGradeSchema, 'The grades must be a list.'),
      v.minLength(2, TABLE_SIZE_MESSAGE),
      v.maxLength(MAX_GRADES, TABLE_SIZE_MESSAGE),
      v.checkItems(
        ({ letter }, index, grades) =>
          grades.findIndex((other) => letterKey(other.letter) === letterKey(letter)) === index,
        ({ input }) => `${letterText(input.letter)} is listed twice.`,
      ),
    ),
    decimals: v.picklist([1, 2, 3], 'Decimals must be 1, 2 or 3.'),
    rounding: wordSchema(['nearest', 'down'], 'Rounding must be "nearest" or "down".'),
    replacedStaysInTerm: flagSchema('"replacedStaysInTerm"'),
  } satisfies EntriesFor<ScaleTable>,
  NO_TABLE_MESSAGE,
);

// Transfer credit comes in thirds and quarters even at a school that counts in halves.
const earlierCreditsSchema = (label: string) => creditsSchema(label, 0, 999, OWN_CREDITS);

const earlierSchema = v.pipe(
  v.object(
    {
      gradedCredits: earlierCreditsSchema('Graded credits'),
      gpa: optional(
        steppedSchema(0, Infinity, 1000, 'GPA must be a number with up to three decimals.'),
      ),
      qualityPoints: optional(
        steppedSchema(0, Infinity, 100_000, 'Quality points must be a number, such as 211.4.'),
      ),
      earnedCredits: earlierCreditsSchema('Credits earned'),
      majorCredits: optional(earlierCreditsSchema('Major credits')),
      genEdCredits: optional(earlierCreditsSchema('General education credits')),
    } satisfies EntriesFor<EarlierCredits>,
    'Earlier credits need their graded and earned credits.',
  ),
  v.forward(
    v.check(
      (e) => e.gradedCredits === 0 || (e.gpa === undefined) !== (e.qualityPoints === undefined),
      'Graded credits need either a GPA or quality points.',
    ),
    ['gpa'],
  ),
  v.forward(
    v.check(
      (e) => e.gradedCredits > 0 || (e.gpa ?? e.qualityPoints) === undefined,
      'A GPA needs the graded credits that it covers.',
    ),
    ['gradedCredits'],
  ),
  v.forward(
    v.check(
      (e) =>
        toHundredths(e.majorCredits ?? 0) + toHundredths(e.genEdCredits ?? 0) <=
        toHundredths(e.earnedCredits),
      "Major and general education credits can't be more than the credits earned.",
    ),
    ['earnedCredits'],
  ),
);

const settingsFields = (limits: CreditLimits) =>
  v.object({
    scale: wordSchema([...STANDARD_SCALES, 'own'], 'Scale must be "own", "4.0", "4.3" or "4.5".'),
    requiredCredits: creditTotalSchema('Total credits', limits),
    requiredMajorCredits: orNull(creditTotalSchema('Major credits', limits)),
    requiredGenEdCredits: orNull(creditTotalSchema('General education credits', limits)),
    targetGpa: orNull(v.number('Target must be a number, such as 3.5.')),
    weekStart: wordSchema(['mon', 'sun'], 'First day of week must be "mon" or "sun".'),
    onboarded: flagSchema('"onboarded"'),
    ownScale: optional(ownScaleSchema),
    earlier: optional(earlierSchema),
  } satisfies EntriesFor<Settings>);

function targetFits(settings: Settings): boolean {
  const rules = rulesOf(settings);
  const { targetGpa } = settings;
  return (
    targetGpa === null ||
    v.is(steppedSchema(0, rules.maxThousandths / 1000, targetStepsOf(rules), ''), targetGpa)
  );
}

function targetMessage(settings: Settings): string {
  const rules = rulesOf(settings);
  return `Target must be from 0 to ${pointsText(rules.maxThousandths)}, with up to ${rules.decimals === 3 ? 'three' : 'two'} decimals.`;
}

/** Why a semester can't have this target, or false. Its limits are those of the degree's. */
export const targetProblem = (settings: Settings, targetGpa: number): string | false =>
  !targetFits({ ...settings, targetGpa }) && targetMessage(settings);

function earlierGpaFits({ earlier, ...settings }: Settings): boolean {
  return (
    !earlier ||
    earlierQualityUnits(earlier) <=
      rulesOf(settings).maxThousandths * toHundredths(earlier.gradedCredits) ||
    earlier.gradedCredits === 0
  );
}

const settingsSchemaWith = (limits: CreditLimits) =>
  v.pipe(
    settingsFields(limits),
    v.forward(
      v.check((s) => s.scale !== 'own' || s.ownScale !== undefined, NO_TABLE_MESSAGE),
      ['ownScale'],
    ),
    v.forward(
      v.check(targetFits, ({ input }) => targetMessage(input)),
      ['targetGpa'],
    ),
    v.forward(
      v.check(
        earlierGpaFits,
        ({ input }) =>
          `The earlier GPA can't be above ${pointsText(rulesOf(input).maxThousandths)} on this scale.`,
      ),
      ['earlier'],
    ),
  );

const STANDARD_SETTINGS = settingsSchemaWith(STANDARD_CREDITS);
const OWN_SETTINGS = settingsSchemaWith(OWN_CREDITS);

/** The scale that the settings name decides how finely their credits may be counted. */
export const settingsSchema = v.lazy((input) =>
  v.is(v.object({ scale: wordSchema(['own'], '') }), input) ? OWN_SETTINGS : STANDARD_SETTINGS,
);
