import type { ReactNode } from 'react';
import { previewAndSaveScale } from '../../components/ScaleChangePreview';
import { EditorScreen } from '../../components/ScreenKinds';
import { ActionChip, Chips } from '../../components/UI/Chips';
import { Disclosure } from '../../components/UI/Disclosure';
import { Labelled } from '../../components/UI/Labelled';
import { Row } from '../../components/UI/Stack';
import { Toggle } from '../../components/UI/Toggle';
import { changeScale } from '../../domain/grades/scaleChange';
import { draftOfScale, gradesOfRows, rowsOf, scaleFrom } from '../../domain/grades/scaleDraft';
import { cumulativeTotals } from '../../domain/grades/totals';
import { letterText, pointsText, tableOf } from '../../domain/scales/rules';
import { bestFirst, missingUsualGrades, TEMPLATES } from '../../domain/scales/templates';
import { toThousandths } from '../../domain/values/numbers';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDoc } from '../../hooks/useDoc';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { RouteProps } from '../../types/routes';
import { GradeTable } from './components/GradeTable';

const TEMPLATE_OPTIONS = TEMPLATES.map(({ name }) => ({ value: name, label: name }));

const DECIMALS_OPTIONS = [
  { value: 1, label: '1', spoken: 'One decimal' },
  { value: 2, label: '2', spoken: 'Two decimals' },
  { value: 3, label: '3', spoken: 'Three decimals' },
] as const;

const ROUNDING_OPTIONS = [
  { value: 'nearest', label: 'Rounded' },
  { value: 'down', label: 'Cut off' },
] as const;

export function ScaleEditor({ route }: RouteProps<'ScaleEditor'>): ReactNode {
  const doc = useDoc();
  const { settings } = doc;
  const startsFromCurrent = route.params?.startsFromCurrent ?? false;
  const table = (!startsFromCurrent && settings.ownScale) || tableOf(settings);
  const form = useForm(draftOfScale(table), scaleFrom);
  const finish = useLeaveGuard(form.changed);
  const { draft, setter } = form;

  const grades = gradesOfRows(draft.rows);
  const missingGrades = grades.some(({ points }) => Number.isNaN(points))
    ? []
    : missingUsualGrades(grades);
  const template = TEMPLATES.find(
    (known) => JSON.stringify(known.grades) === JSON.stringify(grades),
  );
  const checked = scaleFrom(draft);
  const totals = checked.ok
    ? cumulativeTotals(changeScale(doc, { scale: 'own', ownScale: checked.value }))
    : null;
  const gpaLine = totals && totals.gpa !== null ? `Your GPA with these: ${totals.gpaText}` : null;
  useAnnouncement(gpaLine);

  async function save(): Promise<void> {
    const ownScale = form.submit();
    if (!ownScale) return;
    const isUnchanged = settings.scale === 'own' && settings.onboarded && !form.changed;
    if (isUnchanged || (await previewAndSaveScale({ scale: 'own', ownScale }))) finish(() => true);
  }

  const templates = (
    <Chips
      label="Start from a template"
      options={TEMPLATE_OPTIONS}
      chosen={template ? [template.name] : []}
      onPress={(name) =>
        form.set({ rows: rowsOf(TEMPLATES.find((known) => known.name === name)?.grades ?? []) })
      }
    />
  );
  return (
    <EditorScreen
      title="Your school's rules"
      subtitle={gpaLine ?? 'As your transcript explains them'}
      failedSubmits={form.failedSubmits}
      onSave={save}
    >
      {startsFromCurrent ? (
        <Disclosure label="Templates" summary={template?.name ?? '10-point, thirds and more'}>
          {templates}
        </Disclosure>
      ) : (
        templates
      )}
      {missingGrades.length > 0 && (
        <Labelled label="Add a usual grade">
          <Row wrap>
            {missingGrades.map((grade) => (
              <ActionChip
                key={grade.letter}
                label={`${letterText(grade.letter)} (${pointsText(toThousandths(grade.points))})`}
                spoken={`Add ${letterText(grade.letter)}`}
                onPress={() => form.set({ rows: rowsOf(bestFirst([...grades, grade])) })}
              />
            ))}
          </Row>
        </Labelled>
      )}
      <GradeTable rows={draft.rows} errors={form.errors} onChange={setter('rows')} />
      <Chips
        label="Decimals in a GPA"
        options={DECIMALS_OPTIONS}
        chosen={[draft.decimals]}
        onPress={setter('decimals')}
      />
      <Chips
        label="The last decimal is"
        options={ROUNDING_OPTIONS}
        chosen={[draft.rounding]}
        onPress={setter('rounding')}
      />
      <Toggle
        label="A replaced attempt stays in its term"
        hint="It always leaves the cumulative GPA."
        value={draft.replacedStaysInTerm}
        onChange={setter('replacedStaysInTerm')}
      />
    </EditorScreen>
  );
}
