import { useCallback, useState } from 'react';
import { errorsOf } from '../domain/fields';
import type { FieldErrors, Result } from '../types/result';

export interface TextBinding {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

type TextKey<Draft> = {
  [Key in keyof Draft]: string extends Draft[Key] ? Key : never;
}[keyof Draft] &
  string;

interface Form<Draft, Value> {
  draft: Draft;
  /** Empty until the first attempt to save, and live from then on. */
  errors: FieldErrors;
  changed: boolean;
  set: (changes: Partial<Draft>) => void;
  text: (key: TextKey<Draft>) => TextBinding;
  /** The checked value, or null once the errors are showing. */
  submit: () => Value | null;
  /** Rises with each refused save, so that the screen can bring the first error into view. */
  refusals: number;
  reset: () => void;
}

/**
 * Holds only what the student has changed, on top of `base`. Untouched fields therefore follow the
 * document, and saving can't undo what another browser tab did to them.
 */
export function useForm<Draft extends object, Value>(
  base: Draft,
  check: (draft: Draft) => Result<Value, FieldErrors>,
): Form<Draft, Value> {
  const [changes, setChanges] = useState<Partial<Draft>>({});
  const [refusals, setRefusals] = useState(0);
  const set = useCallback((more: Partial<Draft>) => setChanges((old) => ({ ...old, ...more })), []);
  const draft = { ...base, ...changes };
  const errors = refusals > 0 ? errorsOf(check(draft)) : {};
  return {
    draft,
    errors,
    refusals,
    set,
    changed: JSON.stringify(draft) !== JSON.stringify(base),
    text: (key) => ({
      value: String(draft[key]),
      onChangeText: (text) => set({ [key]: text } as Partial<Draft>),
      error: errors[key],
    }),
    submit() {
      const result = check(draft);
      if (!result.ok) setRefusals(refusals + 1);
      return result.ok ? result.value : null;
    },
    reset() {
      setChanges({});
      setRefusals(0);
    },
  };
}
