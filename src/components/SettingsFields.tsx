/** The fields that Onboarding and Settings share. */
import type { ReactNode } from 'react';
import { SCALES } from '../domain/document/schema';
import type { TextBinding } from '../hooks/useForm';
import type { Scale } from '../types/document';
import { Chips } from './UI/Chips';
import { Field } from './UI/Field';

const SCALE_OPTIONS = SCALES.map((value) => ({ value, label: value, testID: `scale-${value}` }));

const SCALE_HINTS: Record<Scale, string> = {
  '4.0': 'A is 4.0, A− is 3.7 and B+ is 3.3.',
  '4.3': 'As the 4.0 scale, with A+ at 4.3.',
  '4.5': 'A+ is 4.5, A is 4.0 and B+ is 3.5. No minus grades.',
};

export function ScaleChips({
  scale,
  onChoose,
}: {
  scale: Scale;
  onChoose: (scale: Scale) => void;
}): ReactNode {
  return (
    <Chips
      label="Grading scale"
      hint={SCALE_HINTS[scale]}
      options={SCALE_OPTIONS}
      chosen={[scale]}
      onPress={onChoose}
    />
  );
}

export function RequirementFields({
  total,
  major,
  genEd,
}: Record<'total' | 'major' | 'genEd', TextBinding>): ReactNode {
  return (
    <>
      <Field {...total} label="Total credits to graduate" numeric />
      <Field {...major} label="Major minimum" placeholder="Optional" numeric />
      <Field {...genEd} label="General education minimum" placeholder="Optional" numeric />
    </>
  );
}
