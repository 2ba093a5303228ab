import * as v from 'valibot';
import { type FieldErrors, ok, refuse, type Result } from '../../types/result';
import { cleanText } from './userText';

/** Runs an editor's input through the document's own schema, keeping each field's first error. */
export function checkFields<Item>(
  schema: v.GenericSchema<unknown, Item>,
  input: unknown,
): Result<Item, FieldErrors> {
  const result = v.safeParse(schema, input);
  if (result.success) return ok(result.output);
  const errors: FieldErrors = {};
  for (const issue of result.issues) errors[v.getDotPath(issue) ?? 'value'] ??= issue.message;
  return refuse(errors);
}

export const errorsOf = (result: Result<unknown, FieldErrors>): FieldErrors =>
  result.ok ? {} : result.problem;

/** Text that the student didn't touch is stored as it was, however it was written. */
export const editedText = (typed: string, stored: string): string =>
  typed === stored ? stored : cleanText(typed);

export const editedTextOrNull = (typed: string, stored: string | null): string | null =>
  typed === (stored ?? '') ? stored : cleanText(typed) || null;

/** A record as JSON gives it, before any check. */
export type Fields = Record<string, unknown>;

export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The keys whose values differ. A field that is left out is the same as one that is undefined. */
export const differingFields = <Item extends object>(a: Item, b: Item): (keyof Item)[] =>
  (Object.keys({ ...a, ...b }) as (keyof Item)[]).filter(
    (key) =>
      a[key] !== b[key] &&
      !(isFields(a[key]) && isFields(b[key])
        ? hasSameFields(a[key], b[key])
        : JSON.stringify(a[key]) === JSON.stringify(b[key])),
  );

export const hasSameFields = <Item extends object>(a: Item, b: Item): boolean =>
  a === b || differingFields(a, b).length === 0;
