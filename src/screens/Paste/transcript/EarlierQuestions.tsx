import type { ReactNode } from 'react';
import { Warning } from '../../../components/UI/Badge';
import { Card } from '../../../components/UI/Card';
import { Chips } from '../../../components/UI/Chips';
import { creditProgress } from '../../../domain/grades/progress';
import { EARLIER_CONFLICTS } from '../../../domain/importing/problems';
import { creditsShort } from '../../../domain/values/numbers';
import { displayName } from '../../../domain/values/userText';
import { counted } from '../../../domain/values/wording';
import type { Doc } from '../../../types/document';
import type { ReviewProps } from './useReview';

interface Props extends ReviewProps {
  before: Doc;
  /** Any answer is the printed totals', since the student hasn't given one. */
  isFromTotals: boolean;
}

/** Pasted courses are electives until they are told otherwise. */
function lostCategoriesText(before: Doc, after: Doc): string {
  const [had, has] = [creditProgress(before), creditProgress(after)];
  const lost = [
    had.majorEarned > has.majorEarned && `${creditsShort(had.majorEarned, has.majorEarned)} major`,
    had.genEdEarned > has.genEdEarned &&
      `${creditsShort(had.genEdEarned, has.genEdEarned)} general education`,
  ].filter(Boolean);
  return lost.length > 0
    ? `To keep ${lost.join(' and ')} credits, say which courses they are, under Categories.`
    : '';
}

/** Whether the student's earlier credits already stand for what is pasted. */
export function EarlierQuestions({
  review: { draft, merge },
  setChoices,
  before,
  isFromTotals,
}: Props): ReactNode {
  const { earlier } = before.settings;
  const { earlierOptions, earlierConflict, heldOptions } = merge;
  const { earlierThrough } = draft.choices;
  if (!earlier || earlierOptions.length + heldOptions.length === 0) return null;
  const [only, another] = earlierOptions;
  const options = [
    { value: null, label: 'No, they are new' },
    ...earlierOptions.map(({ id, name }) => ({
      value: id,
      label: another ? `Yes, up to ${displayName(name)}` : 'Yes, they are included',
    })),
  ];
  const lostCategories = earlierThrough ? lostCategoriesText(before, merge.doc) : '';
  return (
    <Card testID="paste-earlier">
      {only && (
        <Chips<string | null>
          label={`Do your ${counted(earlier.earnedCredits, 'earlier credit')} include ${another ? 'these courses' : `the courses of ${displayName(only.name)}`}?`}
          hint={
            isFromTotals && earlierThrough !== undefined
              ? 'This answer gives the printed totals.'
              : 'Any that they include come off them, so that nothing counts twice.'
          }
          error={earlierConflict === 'impossible' ? EARLIER_CONFLICTS.impossible : undefined}
          options={options}
          chosen={earlierThrough === undefined ? [] : [earlierThrough]}
          onPress={(answer) => setChoices((old) => ({ ...old, earlierThrough: answer }))}
        />
      )}
      {earlierConflict === 'differs' && <Warning>{EARLIER_CONFLICTS.differs}</Warning>}
      {lostCategories !== '' && <Warning>{lostCategories}</Warning>}
      {heldOptions.length > 0 && (
        <Chips
          label="How much of this transfer credit is in your earlier credits already?"
          hint="The rest is added to them."
          options={heldOptions.map((value) => ({
            value,
            label: value === 0 ? 'None' : counted(value, 'credit'),
          }))}
          chosen={[merge.heldCredits]}
          onPress={(heldCredits) => setChoices((old) => ({ ...old, heldCredits }))}
        />
      )}
    </Card>
  );
}
