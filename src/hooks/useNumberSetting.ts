import { useState } from 'react';
import { settingsSchema } from '../domain/document/settingsSchema';
import { checkFields, errorsOf } from '../domain/values/fields';
import { numberText, readNumber, readPoints } from '../domain/values/numbers';
import { currentDoc } from '../state/document';
import { saveSettings } from '../state/settings';
import type { Settings } from '../types/document';
import { useDoc } from './useDoc';
import type { TextBinding } from './useForm';

type NumberKey = 'requiredCredits' | 'requiredMajorCredits' | 'requiredGenEdCredits' | 'targetGpa';

interface Typing {
  text: string;
  /** The setting before this spell of typing. */
  before: number | null;
  /** The settings as the typing has left them. */
  settings: Settings;
}

/**
 * A setting that saves as it is typed. While the text is invalid the earlier value is put back, so
 * that "1200" doesn't leave 120 behind on its way.
 */
export function useNumberSetting(key: NumberKey): TextBinding & { onBlur: () => void } {
  const { settings } = useDoc();
  const [lastTyping, setTyping] = useState<Typing | null>(null);
  // Any change from elsewhere, such as an import or another scale, takes the place of the typed text.
  const typing = lastTyping?.settings === settings ? lastTyping : null;
  const read = key === 'targetGpa' ? readPoints : readNumber;
  const errorIn = (text: string): string | undefined =>
    errorsOf(checkFields(settingsSchema, { ...settings, [key]: read(text) }))[key];
  const value = typing?.text ?? numberText(settings[key]);

  return {
    value,
    error: errorIn(value),
    onBlur: () => setTyping(typing && { ...typing, before: settings[key] }),
    onChangeText(text) {
      const before = typing ? typing.before : settings[key];
      const stored = errorIn(text) ? before : read(text);
      if (stored !== settings[key]) saveSettings({ [key]: stored });
      setTyping({ text, before, settings: currentDoc().settings });
    },
  };
}
