import type { ReactNode } from 'react';
import { ActionChip } from '../../../components/UI/Chips';
import { Labelled } from '../../../components/UI/Labelled';
import { Row } from '../../../components/UI/Stack';
import { letterText, pointsText } from '../../../domain/scales/rules';
import { missingUsualGrades } from '../../../domain/scales/templates';
import { toThousandths } from '../../../domain/values/numbers';
import type { TableGrade } from '../../../types/document';

interface Props {
  label: string;
  grades: readonly TableGrade[];
  onAdd: (grade: TableGrade) => void;
}

/** One tap for each usual grade that the table lacks. */
export function UsualGrades({ label, grades, onAdd }: Props): ReactNode {
  const missing = grades.some(({ points }) => Number.isNaN(points))
    ? []
    : missingUsualGrades(grades);
  return (
    missing.length > 0 && (
      <Labelled label={label}>
        <Row wrap>
          {missing.map((grade) => (
            <ActionChip
              key={grade.letter}
              label={`${letterText(grade.letter)} (${pointsText(toThousandths(grade.points))})`}
              spoken={`Add ${letterText(grade.letter)}`}
              onPress={() => onAdd(grade)}
            />
          ))}
        </Row>
      </Labelled>
    )
  );
}
