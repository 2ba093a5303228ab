import type { ReactNode } from 'react';
import { CategoryChips } from '../../../components/CategoryChips';
import { Card } from '../../../components/UI/Card';
import { Chips } from '../../../components/UI/Chips';
import { Disclosure } from '../../../components/UI/Disclosure';
import { repeatOf } from '../../../domain/document/repeats';
import { REPEAT_RULES } from '../../../domain/document/schema';
import { attemptText, RULE_NAMES } from '../../../domain/grades/standingText';
import { coursesOfDraft, subjectOf } from '../../../domain/importing/pasteDraft';
import { groupBy } from '../../../domain/values/lists';
import { displayName } from '../../../domain/values/userText';
import { counted, listText } from '../../../domain/values/wording';
import type { ReviewProps } from './useReview';

const MAX_CHOICES = 40;
const REPEAT_OPTIONS = REPEAT_RULES.map((value) => ({ value, label: RULE_NAMES[value] }));

function Subjects({ review: { draft }, setChoices }: ReviewProps): ReactNode {
  return [...groupBy(coursesOfDraft(draft), ({ code }) => subjectOf(code))]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MAX_CHOICES)
    .map(([subject, courses]) => (
      <CategoryChips
        key={subject}
        label={`${displayName(subject)} (${counted(courses.length, 'course')})`}
        category={draft.choices.categories.get(subject)}
        onChoose={(category) =>
          setChoices((old) => ({
            ...old,
            categories: new Map(old.categories).set(subject, category),
          }))
        }
      />
    ));
}

/** What a transcript doesn't say of its courses. */
export function RepeatsAndCategories(props: ReviewProps): ReactNode {
  const {
    review: { draft, merge },
    setChoices,
  } = props;
  const { size } = draft.choices.categories;
  return (
    <>
      {[...merge.repeats].slice(0, MAX_CHOICES).map(([key, attempts]) => (
        <Card key={key}>
          <Chips
            label={`Which ${displayName(attempts[0]?.code ?? '')} counts?`}
            hint={listText(attempts.map((attempt) => attemptText(merge.doc, attempt)))}
            options={REPEAT_OPTIONS}
            chosen={REPEAT_RULES.filter((rule) => rule === repeatOf(merge.doc, key)?.counts)}
            onPress={(rule) =>
              setChoices((old) => ({ ...old, repeats: new Map(old.repeats).set(key, rule) }))
            }
          />
        </Card>
      ))}
      <Disclosure
        label="Categories"
        summary={size > 0 ? `${counted(size, 'subject')} set` : 'Set by subject'}
      >
        <Subjects {...props} />
      </Disclosure>
    </>
  );
}
