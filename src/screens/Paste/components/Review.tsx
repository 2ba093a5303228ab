import { useEffect, useMemo, type ReactNode } from 'react';
import { DetailScreen } from '../../../components/ScreenKinds';
import { AnswerBox } from '../../../components/UI/AnswerBox';
import { AppText } from '../../../components/UI/AppText';
import { Warning } from '../../../components/UI/Badge';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { List } from '../../../components/UI/List';
import type { Tone } from '../../../constants/palettes';
import type { ScaleChoice } from '../../../domain/scales/rules';
import { mergePaste } from '../../../domain/transcript/merge';
import {
  withCourseChanged,
  type PasteDraft,
  type PasteTerm,
} from '../../../domain/transcript/pasteDraft';
import {
  printedRules,
  rulesChangeText,
  withPrintedTreatment,
} from '../../../domain/transcript/printedRules';
import {
  compareCumulativeAt,
  compareOverall,
  compareTerms,
  countMismatches,
  unsavableNames,
  type Comparison,
} from '../../../domain/transcript/review';
import { displayText } from '../../../domain/values/userText';
import { counted, listText } from '../../../domain/values/wording';
import { useDoc } from '../../../hooks/useDoc';
import { tell } from '../../../state/dialog';
import { announce } from '../../../utils/announce';
import { MovedSemesters } from '../../../components/MovedSemesters';
import { ComparisonLine } from './ComparisonLine';
import { PasteChoices } from './PasteChoices';
import { PastedTermCard } from './PastedTermCard';

const MAX_UNREAD_SHOWN = 30;

interface Props {
  draft: PasteDraft;
  onChange: (draft: PasteDraft) => void;
  onBackToText: () => void;
  onSave: () => void;
}

function verdictOf(comparisons: readonly Comparison[]): {
  tone: Tone;
  headline: string;
  detail: string;
} {
  const printed = comparisons.filter((comparison) => comparison.printed !== undefined).length;
  const mismatches = countMismatches(comparisons);
  if (printed === 0)
    return {
      tone: 'accent',
      headline: 'Not checked',
      detail: 'The text prints no GPA to check against, so look over the courses.',
    };
  if (mismatches === 0)
    return {
      tone: 'good',
      headline: 'It matches',
      detail: 'Every GPA that the transcript prints comes out the same here.',
    };
  return {
    tone: 'caution',
    headline: "It doesn't match yet",
    detail: `${mismatches} of ${counted(printed, 'printed GPA')} ${mismatches === 1 ? 'differs' : 'differ'} from ours.`,
  };
}

/** Everything here is worked out from the document as saving would leave it. */
export function Review({ draft, onChange, onBackToText, onSave }: Props): ReactNode {
  const doc = useDoc();
  const merge = useMemo(() => mergePaste(doc, draft), [doc, draft]);
  const offeredRules = useMemo(() => (draft.scale ? null : printedRules(doc, draft)), [doc, draft]);
  const termGpas = compareTerms(draft, merge);
  const rows = draft.terms.flatMap((term, index) => {
    const gpa = termGpas[index];
    const cumulative =
      term.cumulativeGpa === undefined ? null : compareCumulativeAt(draft, merge, index);
    return gpa && term.courses.length > 0 ? { term, gpa, cumulative } : [];
  });
  const overall = compareOverall(draft, merge);
  const verdict = verdictOf([
    overall,
    ...rows.flatMap(({ gpa, cumulative }) => (cumulative ? [gpa, cumulative] : gpa)),
  ]);
  const courseCount = rows.reduce((count, { term }) => count + term.courses.length, 0);
  useEffect(() => announce(verdict.headline), [verdict.headline]);

  function save(): void {
    const names = unsavableNames(draft, merge);
    if (names.length === 0) return onSave();
    void tell("Can't save yet", `Correct or leave out what is marked in red: ${listText(names)}.`);
  }

  const adopt = (scale: ScaleChoice | null): void =>
    onChange(withPrintedTreatment(doc, { ...draft, scale }));
  const replaceTerm = (old: PasteTerm, term: PasteTerm | null): void =>
    onChange({
      ...draft,
      terms: draft.terms.flatMap((other) => (other === old ? (term ?? []) : other)),
    });

  const header = (
    <>
      <AnswerBox testID="paste-verdict" {...verdict} />
      <ComparisonLine label="Cumulative GPA" comparison={overall} testID="paste-cumulative" />
      {offeredRules && (
        <Card>
          <AppText kind="small">{`Your transcript shows other rules: ${rulesChangeText(doc.settings, offeredRules)}.`}</AppText>
          <Button
            label="Use these rules"
            testID="paste-adopt-rules"
            onPress={() => adopt(offeredRules)}
          />
        </Card>
      )}
      {draft.scale && (
        <Card>
          <AppText kind="small">{`Saving changes your rules, for all your courses: ${rulesChangeText(doc.settings, draft.scale)}.`}</AppText>
          <Button look="cancel" label="Keep my own rules" onPress={() => adopt(null)} />
        </Card>
      )}
      {draft.unreadLines.length > 0 && (
        <Card testID="paste-unread">
          <Warning>{`${counted(draft.unreadLines.length, 'line')} looked like a course and couldn't be read:`}</Warning>
          <AppText kind="small" ink="muted">
            {draft.unreadLines.slice(0, MAX_UNREAD_SHOWN).map(displayText).join('\n')}
          </AppText>
        </Card>
      )}
      <PasteChoices draft={draft} merge={merge} onChange={onChange} />
      <AppText kind="small" ink="muted">
        Tap a course to correct it or leave it out.
      </AppText>
      <MovedSemesters before={doc.semesters} after={merge.doc.semesters} />
    </>
  );

  return (
    <DetailScreen
      title="Check and save"
      subtitle={`${counted(courseCount, 'course')} in ${counted(rows.length, 'semester')}`}
      footer={
        <>
          <Button inRow look="plain" label="Edit the text" onPress={onBackToText} />
          <Button inRow label="Save" testID="save" onPress={save} />
        </>
      }
    >
      <List
        items={rows}
        rowsInSight={2}
        keyOf={({ term }) => term.semester.id}
        header={header}
        renderRow={(row) => (
          <PastedTermCard
            {...row}
            merge={merge}
            onChangeTerm={(term) => replaceTerm(row.term, term)}
            onChangeCourse={(id, changes) =>
              onChange({ ...draft, terms: withCourseChanged(draft.terms, id, changes) })
            }
          />
        )}
      />
    </DetailScreen>
  );
}
