import type { ReactNode } from 'react';
import { List } from '../../../components/UI/List';
import type { PasteChoices, Stamp } from '../../../domain/importing/choices';
import { coursesOfDraft } from '../../../domain/importing/pasteDraft';
import { planSections } from '../../../domain/importing/planText';
import { saveProblem } from '../../../domain/importing/problems';
import type { Role } from '../../../domain/reading/roles';
import type { Transcript } from '../../../domain/reading/transcript';
import { counted } from '../../../domain/values/wording';
import { useDoc } from '../../../hooks/useDoc';
import { PlanCard } from '../components/PlanCard';
import { type ReviewActions, ReviewScreen } from '../components/ReviewScreen';
import { EarlierQuestions } from './EarlierQuestions';
import { HowItWasRead } from './HowItWasRead';
import { RepeatsAndCategories } from './RepeatsAndCategories';
import { RulesCards } from './RulesCards';
import { TermCard, TransferCard } from './TermCard';
import { UnusedLines } from './UnusedLines';
import { type SetChoices, useReview } from './useReview';
import { VerdictCard } from './VerdictCard';

interface Props extends ReviewActions {
  transcript: Transcript;
  stamp: Stamp;
  choices: PasteChoices;
  setChoices: SetChoices;
  onChooseRole: (columnId: string, role: Role) => void;
}

/** Everything here is worked out from the document as saving would leave it. */
export function TranscriptReview({
  transcript,
  stamp,
  choices,
  setChoices,
  onChooseRole,
  onBackToText,
  onSave,
}: Props): ReactNode {
  const doc = useDoc();
  const review = useReview(doc, transcript, choices, stamp);
  const { draft, merge, plan } = review;
  const courses = counted(coursesOfDraft(draft).length, 'course');
  const shared = { review, setChoices };

  return (
    <ReviewScreen
      subtitle={`${courses} in ${counted(draft.terms.length, 'semester')}`}
      saveProblem={() => saveProblem(draft, merge)}
      onBackToText={onBackToText}
      onSave={() => onSave(plan, `${courses} pasted`)}
    >
      <List
        items={draft.terms}
        rowsInSight={2}
        keyOf={({ read }) => read.key}
        header={
          <>
            <VerdictCard before={doc} review={review} />
            <EarlierQuestions
              {...shared}
              before={doc}
              isFromTotals={choices.earlierThrough === undefined}
            />
            <RulesCards {...shared} doc={doc} offered={review.offeredRules} />
            <HowItWasRead example={transcript.example} onChoose={onChooseRole} />
            <PlanCard sections={planSections(plan, doc, merge.doc)}>
              <UnusedLines {...shared} />
            </PlanCard>
            <RepeatsAndCategories {...shared} />
            <TransferCard {...shared} />
          </>
        }
        renderRow={(term) => <TermCard {...shared} term={term} />}
      />
    </ReviewScreen>
  );
}
