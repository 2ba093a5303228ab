/** What a transcript can't settle by itself: repeats, earlier credits and categories. */
import type { ReactNode } from 'react';
import { CategoryChips } from '../../../components/CategoryChips';
import { Note } from '../../../components/UI/Badge';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Chips } from '../../../components/UI/Chips';
import { Disclosure } from '../../../components/UI/Disclosure';
import { Toggle } from '../../../components/UI/Toggle';
import { repeatOf } from '../../../domain/document/repeats';
import { REPEAT_RULES } from '../../../domain/document/schema';
import { attemptText, RULE_NAMES } from '../../../domain/grades/standingText';
import type { Merge } from '../../../domain/transcript/merge';
import { subjectOf, type PasteDraft } from '../../../domain/transcript/pasteDraft';
import { groupBy } from '../../../domain/values/lists';
import { displayName } from '../../../domain/values/userText';
import { counted, listText } from '../../../domain/values/wording';
import { useDoc } from '../../../hooks/useDoc';

const MAX_CHOICES = 40;

const REPEAT_OPTIONS = REPEAT_RULES.map((value) => ({ value, label: RULE_NAMES[value] }));

interface Props {
  draft: PasteDraft;
  merge: Merge;
  onChange: (draft: PasteDraft) => void;
}

function Subjects({ draft, onChange }: Omit<Props, 'merge'>): ReactNode {
  const subjects = groupBy(
    draft.terms.flatMap(({ courses }) => courses),
    ({ code }) => subjectOf(code),
  );
  return [...subjects]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MAX_CHOICES)
    .map(([subject, courses]) => (
      <CategoryChips
        key={subject}
        label={`${displayName(subject)} (${counted(courses.length, 'course')})`}
        category={draft.categories.get(subject)}
        onChoose={(category) =>
          onChange({ ...draft, categories: new Map(draft.categories).set(subject, category) })
        }
      />
    ));
}

export function PasteChoices({ draft, merge, onChange }: Props): ReactNode {
  const { earlier, transferCodes = [] } = draft;
  const ownEarlier = useDoc().settings.earlier;
  return (
    <>
      {earlier && (
        <Card>
          <Note icon="swap-horizontal">
            {earlier.gradedCredits > 0
              ? `${counted(earlier.earnedCredits, 'earlier credit')}, with their GPA${ownEarlier ? ', in place of yours' : ''}.`
              : `${counted(earlier.earnedCredits, 'transfer credit')}${transferCodes.length > 0 ? ` (${listText(transferCodes)})` : ''}, kept as earlier credits and out of the GPA.`}
          </Note>
          <Button
            look="cancel"
            label="Leave them out"
            onPress={() => onChange({ ...draft, earlier: undefined })}
          />
        </Card>
      )}
      {merge.meetsEarlier && (
        <Toggle
          label="These are among my earlier credits"
          hint="They come off those, so that nothing counts twice."
          value={draft.isWithinEarlier}
          onChange={(isWithinEarlier) => onChange({ ...draft, isWithinEarlier })}
        />
      )}
      {[...merge.repeats].slice(0, MAX_CHOICES).map(([key, attempts]) => (
        <Chips
          key={key}
          label={`Which ${displayName(attempts[0]?.code ?? '')} counts?`}
          hint={listText(attempts.map((attempt) => attemptText(merge.doc, attempt)))}
          options={REPEAT_OPTIONS}
          chosen={REPEAT_RULES.filter((rule) => rule === repeatOf(merge.doc, key)?.counts)}
          onPress={(rule) => onChange({ ...draft, repeats: new Map(draft.repeats).set(key, rule) })}
        />
      ))}
      <Disclosure
        label="Categories"
        summary={
          draft.categories.size > 0
            ? `${counted(draft.categories.size, 'subject')} set`
            : 'Set by subject'
        }
      >
        <Subjects draft={draft} onChange={onChange} />
      </Disclosure>
    </>
  );
}
