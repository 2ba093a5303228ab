import type { ReactNode } from 'react';
import { FAIL, markText, PASS, WITHDRAWN, type Mark } from '../domain/grades/outcome';
import { GRADES } from '../domain/grades/scales';
import type { Scale } from '../types/document';
import { Chips } from './UI/Chips';

interface Props {
  scale: Scale;
  mark: Mark;
  passFail: boolean;
  onChoose: (mark: Mark) => void;
}

export function GradeChips({ scale, mark, passFail, onChoose }: Props): ReactNode {
  const marks = [
    ...(passFail ? [PASS, FAIL] : GRADES[scale].map(({ letter }) => letter)),
    WITHDRAWN,
    null,
  ];
  const options = marks.map((value) => ({
    value,
    label: markText(value),
    spoken: value === WITHDRAWN ? 'W, withdrawn' : undefined,
  }));
  return (
    <Chips
      label="Grade"
      options={options}
      chosen={[marks.includes(mark) ? mark : null]}
      onPress={onChoose}
    />
  );
}
