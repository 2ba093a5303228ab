/** Schemas for single values. Each message reads well both beside a field and in a refused import. */
import * as v from 'valibot';

export const MINUTES_PER_DAY = 1440;

export const textSchema = (label: string, limit = 120): v.GenericSchema<string> =>
  v.pipe(
    v.string(`${label} must be text.`),
    v.maxCodePoints(limit, `${label} can be up to ${limit} characters.`),
  );

export const filledTextSchema = (label: string, limit?: number): v.GenericSchema<string> =>
  v.pipe(
    textSchema(label, limit),
    v.check((value) => value.trim() !== '', `${label} can't be empty.`),
  );

const isOnStep = (value: number, stepsPerUnit: number): boolean =>
  Math.round(value * stepsPerUnit) / stepsPerUnit === value;

export const steppedSchema = (
  min: number,
  max: number,
  stepsPerUnit: number,
  message: string,
): v.GenericSchema<number> =>
  v.pipe(
    v.number(message),
    v.check((n) => n >= min && n <= max && isOnStep(n, stepsPerUnit), message),
  );

/** How finely credits are counted, and how many one course may have. */
export interface CreditLimits {
  stepsPerCredit: number;
  mostPerCourse: number;
}

export const STANDARD_CREDITS: CreditLimits = { stepsPerCredit: 2, mostPerCourse: 12 };
export const OWN_CREDITS: CreditLimits = { stepsPerCredit: 100, mostPerCourse: 120 };

export const fitsCreditLimits = (credits: number, limits: CreditLimits): boolean =>
  credits <= limits.mostPerCourse && isOnStep(credits, limits.stepsPerCredit);

export function creditsSchema(
  label: string,
  min: number,
  max: number,
  { stepsPerCredit }: CreditLimits,
): v.GenericSchema<number> {
  const steps = stepsPerCredit === 2 ? 'in steps of 0.5' : 'with up to two decimals';
  return steppedSchema(
    min,
    max,
    stepsPerCredit,
    `${label} must be from ${min} to ${max}, ${steps}.`,
  );
}

/** Credits over many courses, such as a requirement or a plan. */
export const creditTotalSchema = (label: string, limits: CreditLimits): v.GenericSchema<number> =>
  creditsSchema(label, 1 / limits.stepsPerCredit, 999, limits);

const DATE_FORM = /^\d{4}-\d\d-\d\d$/;

export function dateExists(date: string): boolean {
  const time = DATE_FORM.test(date) ? Date.parse(date) : NaN;
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(date);
}

export function dateSchema(label: string): v.GenericSchema<string> {
  const misspelt = `${label} must be written as YYYY-MM-DD.`;
  // A browser's picker gives an empty value for a date that is unfinished or doesn't exist.
  const problem = ({ input }: { input: string }): string =>
    input === '' || DATE_FORM.test(input) ? `${label} must be a date that exists.` : misspelt;
  return v.pipe(v.string(misspelt), v.check(dateExists, problem));
}

/** One of a few words, in either case and with any spaces around it. */
export const wordSchema = <const Word extends string>(
  words: readonly Word[],
  message: string,
): v.GenericSchema<string, Word> =>
  v.pipe(v.string(message), v.trim(), v.toLowerCase(), v.picklist(words, message));

export const timeSchema = (label: string): v.GenericSchema<number> =>
  steppedSchema(0, MINUTES_PER_DAY, 1, `${label} must be a time within the day.`);

export const flagSchema = (label: string): v.GenericSchema<boolean> =>
  v.boolean(`${label} must be true or false.`);

export const idSchema = (label: string): v.GenericSchema<string> =>
  v.pipe(v.string(`${label} must be text.`), v.nonEmpty(`${label} can't be empty.`));

/** Letters are stored with a hyphen, however their minus was typed. */
export const plainLetter = (typed: string): string => typed.trim().replace(/[−–]/g, '-');

export const letterSchema = (label: string): v.GenericSchema<string> =>
  v.pipe(v.string(`${label} must be a letter.`), v.transform(plainLetter));

export const colorSchema = v.custom<`#${string}`>(
  (value) => typeof value === 'string' && /^#[0-9a-f]{6}$/i.test(value),
  'Colour must be written as #RRGGBB.',
);

/** A field that is stored as null when it is unset. */
export const orNull = <Schema extends v.GenericSchema>(
  schema: Schema,
): v.NullishSchema<Schema, null> => v.nullish(schema, null);

/** A field that is left out when it is unset. A file may give it as null. */
export const optional = <Value>(
  schema: v.GenericSchema<unknown, Value>,
): v.OptionalSchema<v.GenericSchema<unknown, Value | undefined>, undefined> =>
  v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value) => value ?? undefined),
    ),
  );

/** Holds a schema to its type's fields, so that neither can gain one without the other. */
export type EntriesFor<Item> = Record<keyof Item, unknown>;
