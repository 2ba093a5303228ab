import { useState, type ReactNode } from 'react';
import { Chips } from '../../../components/UI/Chips';
import { Disclosure } from '../../../components/UI/Disclosure';
import { Field } from '../../../components/UI/Field';
import { hasResult, withMark } from '../../../domain/document/marks';
import { effectiveMark, type CourseDraft } from '../../../domain/grades/courseDraft';
import {
  attemptText,
  otherAttempts,
  retakeChoiceOf,
  type RetakeChoice,
} from '../../../domain/grades/retakeChoice';
import { rulesOf } from '../../../domain/scales/rules';
import type { Doc } from '../../../types/document';

interface Props {
  doc: Doc;
  draft: CourseDraft;
  onChoose: (choice: RetakeChoice) => void;
}

export function RetakeRow({ doc, draft, onChoose }: Props): ReactNode {
  const [otherCode, setOtherCode] = useState('');
  const course = withMark(
    { ...draft.original, code: draft.code },
    effectiveMark(draft, rulesOf(doc.settings)),
    draft.passFail,
  );
  const wanted = draft.retake ?? retakeChoiceOf(doc.courses, course);
  const attempts = otherAttempts(doc, course, wanted, otherCode);
  // Only an attempt with a result can be replaced or left out.
  const options: { value: RetakeChoice; label: string }[] = [
    { value: 'counts', label: attempts.length > 0 ? 'Every attempt counts' : 'Counts as usual' },
    ...attempts.filter(hasResult).map((other) => ({
      value: `replaces:${other.id}` as const,
      label: `Replaces ${attemptText(doc, other)}`,
    })),
    ...(hasResult(course) ? attempts : []).map((other) => ({
      value: `replacedBy:${other.id}` as const,
      label: `Replaced by ${attemptText(doc, other)}`,
    })),
    ...(hasResult(course)
      ? [{ value: 'leftOut' as const, label: 'Left out, with no repeat' }]
      : []),
  ];
  const chosen = options.find(({ value }) => value === wanted) ?? options[0];

  return (
    <Disclosure label="Retake" summary={chosen?.label ?? ''}>
      <Chips
        label="This attempt"
        options={options}
        chosen={[chosen?.value ?? 'counts']}
        onPress={onChoose}
      />
      <Field
        label="Another attempt's code"
        hint="If the course was repeated under a different one."
        autoCapitalize="characters"
        value={otherCode}
        onChangeText={setOtherCode}
      />
    </Disclosure>
  );
}
