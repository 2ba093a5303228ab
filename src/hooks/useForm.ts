import { useState } from 'react';
import { errorsOf } from '../domain/values/fields';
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

export interface Form<Draft, Value> {
  draft: Draft;
  /** Empty until the first attempt to save, and live from then on. */
  errors: FieldErrors;
  changed: boolean;
  set: (changes: Partial<Draft>) => void;
  /** The same function for a key on every render, so that untouched controls aren't drawn again. */
  setter: <Key extends keyof Draft>(key: Key) => (value: Draft[Key]) => void;
  text: (key: TextKey<Draft>) => TextBinding;
  /** The checked value, or null once the errors are showing. */
  submit: () => Value | null;
  /** Rises with each refused save, so that the screen can bring the first error into view. */
  failedSubmits: number;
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
  const [failedSubmits, setFailedSubmits] = useState(0);
  const [setters] = useState(() => new Map<keyof Draft, (value: unknown) => void>());
  const set = (more: Partial<Draft>): void => setChanges((old) => ({ ...old, ...more }));
  const setter = (key: keyof Draft): ((value: unknown) => void) => {
    const known = setters.get(key) ?? ((value) => set({ [key]: value } as Partial<Draft>));
    setters.set(key, known);
    return known;
  };
  const draft = { ...base, ...changes };
  const errors = failedSubmits > 0 ? errorsOf(check(draft)) : {};
  return {
    draft,
    errors,
    failedSubmits,
    set,
    setter,
    changed: (Object.keys(changes) as (keyof Draft)[]).some(
      (key) => JSON.stringify(draft[key]) !== JSON.stringify(base[key]),
    ),
    text: (key) => ({ value: String(draft[key]), onChangeText: setter(key), error: errors[key] }),
    submit() {
      const result = check(draft);
      if (!result.ok) setFailedSubmits(failedSubmits + 1);
      return result.ok ? result.value : null;
    },
    reset() {
      setChanges({});
      setFailedSubmits(0);
    },
  };
}
