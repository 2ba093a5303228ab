/** The fields that Onboarding and Settings share. */
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { STANDARD_SCALES } from '../domain/document/settingsSchema';
import { minimumsWarning } from '../domain/grades/progress';
import type { TextBinding } from '../hooks/useForm';
import type { Scale } from '../types/document';
import { Warning } from './UI/Badge';
import { Chips } from './UI/Chips';
import { Field } from './UI/Field';

const SCALE_OPTIONS = [...STANDARD_SCALES, 'own' as const].map((value) => ({
  value,
  label: value === 'own' ? "My school's" : value,
  testID: `scale-${value}`,
}));

const SCALE_HINTS: Record<Scale, string> = {
  '4.0': 'A is 4.0, A− is 3.7 and B+ is 3.3.',
  '4.3': 'As the 4.0 scale, with A+ at 4.3.',
  '4.5': 'A+ is 4.5, A is 4.0 and B+ is 3.5. No minus grades.',
  own: 'Your own grades and rounding. Tap it again to edit them.',
};

/** The school's own scale is chosen by saving it in its editor, which its chip opens. */
export function ScaleChips({
  scale,
  onChoose,
}: {
  scale: Scale;
  onChoose: (scale: Scale) => void;
}): ReactNode {
  const navigation = useNavigation();
  function choose(chosen: Scale): void {
    if (chosen === 'own') navigation.navigate('ScaleEditor');
    else if (chosen !== scale) onChoose(chosen);
  }
  return (
    <Chips
      label="Grading scale"
      hint={SCALE_HINTS[scale]}
      options={SCALE_OPTIONS}
      chosen={[scale]}
      onPress={choose}
    />
  );
}

export function RequirementFields({
  total,
  major,
  genEd,
}: Record<'total' | 'major' | 'genEd', TextBinding>): ReactNode {
  const warning = minimumsWarning(total.value, major.value, genEd.value);
  return (
    <>
      <Field {...total} label="Total credits to graduate" numeric />
      <Field {...major} label="Major minimum" placeholder="Credits, optional" numeric />
      <Field {...genEd} label="General education minimum" placeholder="Credits, optional" numeric />
      {warning && <Warning>{warning}</Warning>}
    </>
  );
}
