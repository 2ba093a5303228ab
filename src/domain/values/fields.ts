import * as v from 'valibot';
import { ok, refuse, type FieldErrors, type Result } from '../../types/result';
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
