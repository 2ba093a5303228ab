import { type ReactNode, useState } from 'react';
import { EditorScreen } from '../../components/ScreenKinds';
import { Chips } from '../../components/UI/Chips';
import { Toggle } from '../../components/UI/Toggle';
import { changeScale, withPickedGrade } from '../../domain/grades/scaleChange';
import {
  draftOfScale,
  gradesOfRows,
  rowsOf,
  scaleFrom,
  tableToEdit,
} from '../../domain/grades/scaleDraft';
import { cumulativeTotals } from '../../domain/grades/totals';
import { findGrade, letterText, rulesOf } from '../../domain/scales/rules';
import { bestFirst } from '../../domain/scales/templates';
import { byId } from '../../domain/values/lists';
import { displayName } from '../../domain/values/userText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDoc } from '../../hooks/useDoc';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { handOverGrade } from '../../hooks/useOtherGrade';
import { previewAndSaveScale } from '../../state/scale';
import type { TableGrade } from '../../types/document';
import type { RouteProps } from '../../types/routes';
import { GradeTable } from './components/GradeTable';
import { Templates } from './components/Templates';
import { UsualGrades } from './components/UsualGrades';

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
  const { startsFromCurrent = false, courseId, forDraft } = route.params ?? {};
  const form = useForm(draftOfScale(tableToEdit(settings, startsFromCurrent)), scaleFrom);
  const finish = useLeaveGuard(form.changed);
  const { draft, setter } = form;
  const grades = gradesOfRows(draft.rows);

  const course = byId(doc.courses, courseId);
  const courseName = course ? displayName(course.code) : forDraft && 'the course';
  const [lastPicked, setLastPicked] = useState<string>();
  const newLetters = [...new Set(grades.map(({ letter }) => letter))].filter(
    (letter) => letter === lastPicked || (letter && !findGrade(rulesOf(settings), letter)),
  );
  const pickedLetter = newLetters.find((letter) => letter === lastPicked);
  const picked = course && pickedLetter ? { courseId: course.id, letter: pickedLetter } : undefined;

  const checked = scaleFrom(draft);
  const totals = checked.ok
    ? cumulativeTotals(
        withPickedGrade(changeScale(doc, { scale: 'own', ownScale: checked.value }), picked),
      )
    : null;
  const news = [
    pickedLetter && `${letterText(pickedLetter)} for ${courseName}`,
    totals &&
      totals.gpa !== null &&
      !(forDraft && pickedLetter) &&
      `Your GPA with these: ${totals.gpaText}`,
  ]
    .filter(Boolean)
    .join(' · ');
  useAnnouncement(news || null);

  async function save(): Promise<void> {
    const ownScale = form.submit();
    if (!ownScale) return;
    const isUnchanged = settings.scale === 'own' && settings.onboarded && !form.changed;
    if (!isUnchanged && !(await previewAndSaveScale({ scale: 'own', ownScale }, picked))) return;
    handOverGrade(pickedLetter);
    finish(() => true);
  }

  const addingPicks = courseName && !pickedLetter;
  function addUsual(grade: TableGrade): void {
    form.set({ rows: rowsOf(bestFirst([...grades, grade])) });
    if (addingPicks) setLastPicked(grade.letter);
  }

  return (
    <EditorScreen
      title="Your school's rules"
      subtitle={news || 'As your transcript explains them'}
      failedSubmits={form.failedSubmits}
      onSave={save}
    >
      <Templates
        grades={grades}
        keptTable={startsFromCurrent && settings.scale !== 'own' ? settings.ownScale : undefined}

        onChoose={(chosen) => form.set({ rows: rowsOf(chosen) })}
      />
      <UsualGrades
        label={addingPicks ? `Add a grade, and give it to ${courseName}` : 'Add a usual grade'}
        grades={grades}
        onAdd={addUsual}
      />
      <GradeTable rows={draft.rows} errors={form.errors} onChange={setter('rows')} />
      {courseName && newLetters.length > 0 && (
        <Chips
          label={`New grade for ${courseName}`}
          options={[
            { value: undefined, label: 'No change' },
            ...newLetters.map((value) => ({
              value,
              label: letterText(value),
              spoken: `Give it ${letterText(value)}`,
            })),
          ]}
          chosen={[pickedLetter]}
          onPress={setLastPicked}
        />
      )}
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
