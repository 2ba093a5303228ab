import { useState } from 'react';
import { settingsSchema } from '../domain/document/settingsSchema';
import { checkFields, errorsOf } from '../domain/values/fields';
import { byId } from '../domain/values/lists';
import { numberText, readNumber, readPoints } from '../domain/values/numbers';
import { currentDoc } from '../state/document';
import { setSemesterTarget } from '../state/expectedGrades';
import { saveSettings } from '../state/settings';
import type { Doc } from '../types/document';
import { useDoc } from './useDoc';
import type { TextBinding } from './useForm';

type NumberKey = 'requiredCredits' | 'requiredMajorCredits' | 'requiredGenEdCredits' | 'targetGpa';

/** The record that holds the number. */
type Holder = Partial<Record<NumberKey, number | null>> | undefined;

type NumberBinding = TextBinding & { onBlur: () => void };

interface Typing {
  text: string;
  /** The number before this spell of typing. */
  before: number | null;
  /** The record as the typing has left it. */
  holder: Holder;
}

/**
 * A number that saves as it is typed. While the text is invalid the earlier value is put back, so
 * that "1200" doesn't leave 120 behind on its way.
 */
function useSavedNumber(
  key: NumberKey,
  holderIn: (doc: Doc) => Holder,
  save: (value: number | null) => void,
): NumberBinding {
  const doc = useDoc();
  const saved = holderIn(doc)?.[key] ?? null;
  const [lastTyping, setTyping] = useState<Typing | null>(null);
  // Any change from elsewhere, such as an import or another scale, takes the place of the typed text.
  const typing = lastTyping?.holder === holderIn(doc) ? lastTyping : null;
  const read = key === 'targetGpa' ? readPoints : readNumber;
  const errorIn = (text: string): string | undefined =>
    errorsOf(checkFields(settingsSchema, { ...doc.settings, [key]: read(text) }))[key];
  const value = typing?.text ?? numberText(saved);

  return {
    value,
    error: errorIn(value),
    onBlur: () => setTyping(typing && { ...typing, before: saved }),
    onChangeText(text) {
      const before = typing ? typing.before : saved;
      const stored = errorIn(text) ? before : read(text);
      if (stored !== saved) save(stored);
      setTyping({ text, before, holder: holderIn(currentDoc()) });
    },
  };
}

export const useNumberSetting = (key: NumberKey): NumberBinding =>
  useSavedNumber(
    key,
    ({ settings }) => settings,
    (value) => saveSettings({ [key]: value }),
  );

export const useSemesterTarget = (semesterId: string): NumberBinding =>
  useSavedNumber(
    'targetGpa',
    ({ semesters }) => byId(semesters, semesterId),
    (value) => setSemesterTarget(semesterId, value ?? undefined),
  );
