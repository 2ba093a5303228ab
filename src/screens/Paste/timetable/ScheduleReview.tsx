import { type ReactNode, useMemo } from 'react';
import { AppText } from '../../../components/UI/AppText';
import { Note } from '../../../components/UI/Badge';
import { Section } from '../../../components/UI/Card';
import { List } from '../../../components/UI/List';
import { Column } from '../../../components/UI/Stack';
import { Toggle } from '../../../components/UI/Toggle';
import { markedCurrent } from '../../../domain/document/lookups';
import type { Stamp } from '../../../domain/importing/choices';
import { planSections } from '../../../domain/importing/planText';
import { classSections } from '../../../domain/importing/timetable/classText';
import { placeScheduleTerms } from '../../../domain/importing/timetable/timetableDraft';
import {
  timetableReviewOf,
  timetableSaveProblem,
} from '../../../domain/importing/timetable/timetableReview';
import type { ReadSchedule } from '../../../domain/reading/timetable/schedule';
import { byId } from '../../../domain/values/lists';
import { displayName, displayText } from '../../../domain/values/userText';
import { counted, listText } from '../../../domain/values/wording';
import { useDoc } from '../../../hooks/useDoc';
import { useIs24Hour } from '../../../state/clock';
import { Fold, PlanCard } from '../components/PlanCard';
import { type ReviewActions, ReviewScreen } from '../components/ReviewScreen';
import { OptionalChanges } from './OptionalChanges';
import { Questions } from './Questions';
import { ScheduledCourseCard } from './ScheduledCourseCard';
import { TermWeek } from './TermWeek';
import type { TimetableProps } from './timetableProps';

const MAX_UNUSED_SHOWN = 100;

interface Props extends ReviewActions, Omit<TimetableProps, 'review'> {
  schedule: ReadSchedule;
  stamp: Stamp;
  openedFrom: string | undefined;
  isUtcAsWritten: boolean;
  onUtcChange: (isUtcAsWritten: boolean) => void;
}

function UnusedTimes({ unused }: Pick<ReadSchedule, 'unused'>): ReactNode {
  return (
    <Fold
      testID="paste-unread"
      ink="caution"
      title={`${counted(unused.length, 'line')} not used`}
      startsOpen={unused.length <= 3}
    >
      {() =>
        unused.slice(0, MAX_UNUSED_SHOWN).map(({ text, reason }, at) => (
          <AppText key={at} kind="small">
            {displayText(text)}
            <AppText kind="small" ink="muted">{`\n${reason}`}</AppText>
          </AppText>
        ))
      }
    </Fold>
  );
}

/** The week and the plan are worked out from the document as saving would leave it. */
export function ScheduleReview({
  schedule,
  stamp,
  openedFrom,
  choices,
  setChoices,
  isUtcAsWritten,
  onUtcChange,
  onBackToText,
  onSave,
}: Props): ReactNode {
  const doc = useDoc();
  const use24Hour = useIs24Hour();
  const placed = useMemo(
    () => placeScheduleTerms(doc, schedule, choices.terms, openedFrom, stamp),
    [doc, schedule, choices.terms, openedFrom, stamp],
  );
  const review = timetableReviewOf(doc, schedule, placed, choices, stamp);
  const { terms, merge, plan } = review;
  const shared = { review, choices, setChoices };
  const courses = counted(merge.courses.size, 'course');
  const guessed = [...merge.courses.values()]
    .filter(({ hasGuessedCredits }) => hasGuessedCredits)
    .map(({ course }) => course.code);
  const filled = terms.flatMap(({ semester }) => byId(merge.doc.semesters, semester.id) ?? []);
  const rows = terms.flatMap((term) =>
    term.courses.map((course, at) => ({
      course,
      heading: at === 0 && terms.length > 1 ? term.semester.name : null,
    })),
  );

  return (
    <ReviewScreen
      subtitle={`${courses} in ${counted(terms.length, 'semester')}`}
      saveProblem={() => timetableSaveProblem(review, choices)}
      onBackToText={onBackToText}
      onSave={() => onSave(plan, 'Timetable imported', (markedCurrent(filled) ?? filled[0])?.id)}
    >
      <List
        items={rows}
        rowsInSight={8}
        keyOf={({ course }) => course.key}
        header={
          <>
            <Questions {...shared} />
            {schedule.hasUtcTimes && (
              <Toggle
                label="Use the times as written"
                hint="The file marks times as UTC. Turn this on if the week below is hours off."
                value={isUtcAsWritten}
                onChange={onUtcChange}
              />
            )}
            {terms.map((term) => (
              <TermWeek key={term.key} {...shared} term={term} />
            ))}
            <OptionalChanges {...shared} />
            <PlanCard
              sections={[
                ...classSections(plan, doc, merge.doc, use24Hour),
                ...planSections(plan, doc, merge.doc),
              ]}
            >
              {schedule.unused.length > 0 && <UnusedTimes unused={schedule.unused} />}
            </PlanCard>
            <Section title="Courses" icon="book-outline">
              {guessed.length > 0 && (
                <Note
                  icon="help-circle-outline"
                  ink="caution"
                >{`The credits of ${listText(guessed, displayName)} are a guess, and will count in your GPA. Tap a course to correct it.`}</Note>
              )}
            </Section>
          </>
        }
        renderRow={({ course, heading }) => (
          <Column>
            {heading !== null && (
              <AppText kind="label" ink="muted">
                {displayName(heading)}
              </AppText>
            )}
            <ScheduledCourseCard {...shared} course={course} />
          </Column>
        )}
      />
    </ReviewScreen>
  );
}
