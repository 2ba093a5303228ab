import type { ReactNode } from 'react';
import { markText, resultMarks, type Mark } from '../domain/document/marks';
import type { GradingRules } from '../domain/scales/rules';
import { ActionChip, Chips } from './UI/Chips';

interface Props {
  rules: GradingRules;
  mark: Mark | null;
  passFail: boolean;
  hint?: string;
  onChoose: (mark: Mark) => void;
  /** Opens the way to a grade that the scale lacks. */
  onOther: () => void;
}

export function GradeChips({ rules, mark, passFail, hint, onChoose, onOther }: Props): ReactNode {
  const results = resultMarks(rules, passFail);
  const options = [...results, 'withdrawn' as const, 'inProgress' as const].map((value) => ({
    value,
    label: markText(value),
    spoken: value === 'withdrawn' ? 'W, withdrawn' : undefined,
  }));
  return (
    <Chips
      label="Grade"
      hint={hint}
      options={options}
      chosen={mark ? [mark] : []}
      onPress={onChoose}
    >
      {!passFail && <ActionChip label="Other…" onPress={onOther} />}
    </Chips>
  );
}
