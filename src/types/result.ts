export type Result<Value, Problem = string> =
  { ok: true; value: Value } | { ok: false; problem: Problem };

export const ok = <Value>(value: Value): Result<Value, never> => ({ ok: true, value });

export const refuse = <Problem>(problem: Problem): Result<never, Problem> => ({
  ok: false,
  problem,
});

/** The first complaint about each field, by the field's name. */
export type FieldErrors = Partial<Record<string, string>>;
