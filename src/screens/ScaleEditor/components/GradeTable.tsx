import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Button } from '../../../components/UI/Button';
import { Input } from '../../../components/UI/Field';
import { Icon } from '../../../components/UI/Icon';
import { FieldError } from '../../../components/UI/Labelled';
import { Column, Row } from '../../../components/UI/Stack';
import { Tap } from '../../../components/UI/Tap';
import { space, TOUCH } from '../../../constants/metrics';
import { MAX_GRADES } from '../../../domain/document/settingsSchema';
import {
  gradesOfRows,
  rowEarnsCredit,
  withBlankRow,
  withRowChanged,
  type GradeRow,
} from '../../../domain/grades/scaleDraft';
import { isLowerBetter, letterText } from '../../../domain/scales/rules';
import type { FieldErrors } from '../../../types/result';

interface RowProps {
  row: GradeRow;
  position: number;
  letterError?: string;
  pointsError?: string;
  onChange: (key: number, changes: Partial<GradeRow>) => void;
  onRemove: (key: number) => void;
}

const TableRow = memo(function TableRow({
  row,
  position,
  letterError,
  pointsError,
  onChange,
  onRemove,
}: RowProps): ReactNode {
  const name = letterText(row.letter) || `grade ${position}`;
  const earnsCredit = rowEarnsCredit(row);
  const error = letterError ?? pointsError;
  return (
    <>
      <Row>
        <Input
          label={`Grade ${position}`}
          value={row.letter}
          invalid={letterError !== undefined}
          autoCapitalize="characters"
          onChangeText={(letter) => onChange(row.key, { letter })}
          style={styles.cell}
        />
        <Input
          label={`Points for ${name}`}
          value={row.points}
          invalid={pointsError !== undefined}
          numeric
          onChangeText={(points) => onChange(row.key, { points })}
          style={styles.cell}
        />
        <Tap
          role="checkbox"
          aria-checked={earnsCredit}
          aria-label={`${name} earns credit`}
          onPress={() => onChange(row.key, { earnsCredit: !earnsCredit })}
          style={styles.control}
        >
          <Icon
            name={earnsCredit ? 'checkbox' : 'square-outline'}
            size={26}
            ink={earnsCredit ? 'accent' : 'muted'}
          />
        </Tap>
        <Tap aria-label={`Remove ${name}`} onPress={() => onRemove(row.key)} style={styles.control}>
          <Icon name="close" />
        </Tap>
      </Row>
      {error && <FieldError message={error} />}
    </>
  );
});

interface Props {
  rows: readonly GradeRow[];
  errors: FieldErrors;
  onChange: (rows: readonly GradeRow[]) => void;
}

export function GradeTable({ rows, errors, onChange }: Props): ReactNode {
  // The rows' handlers stay the same while one is typed in, so that the others aren't drawn again.
  const latestRows = useRef(rows);
  useEffect(() => {
    latestRows.current = rows;
  });
  const change = useCallback(
    (key: number, changes: Partial<GradeRow>) =>
      onChange(withRowChanged(latestRows.current, key, changes)),
    [onChange],
  );
  const remove = useCallback(
    (key: number) => onChange(latestRows.current.filter((row) => row.key !== key)),
    [onChange],
  );
  const heading = (text: string, style: TextStyle): ReactNode => (
    <AppText kind="label" ink="muted" maxFontSizeMultiplier={1.25} style={style}>
      {text}
    </AppText>
  );

  return (
    <Column>
      <Row testID="table-headings" style={styles.headings}>
        {heading('Grade', styles.heading)}
        {heading('Points', styles.heading)}
        {heading('Earns credit', styles.creditHeading)}
      </Row>
      {rows.map((row, index) => (
        <TableRow
          key={row.key}
          row={row}
          position={index + 1}
          letterError={errors[`grades.${index}.letter`] ?? errors[`grades.${index}`]}
          pointsError={errors[`grades.${index}.points`]}
          onChange={change}
          onRemove={remove}
        />
      ))}
      {isLowerBetter(gradesOfRows(rows).filter(({ points }) => !Number.isNaN(points))) && (
        <AppText kind="small" ink="muted">
          Lower is better here, since the grade with the most points earns no credit.
        </AppText>
      )}
      {errors.grades && <FieldError message={errors.grades} />}
      {rows.length < MAX_GRADES && (
        <Button look="add" label="Add a grade" onPress={() => onChange(withBlankRow(rows))} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  headings: { alignItems: 'flex-end' },
  heading: { flex: 1 },
  creditHeading: { width: 2 * TOUCH + space.sm },
  cell: { flex: 1, minWidth: 0, paddingHorizontal: space.sm },
  control: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
