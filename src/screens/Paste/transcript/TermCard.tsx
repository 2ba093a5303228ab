import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Note } from '../../../components/UI/Badge';
import { DeleteButton, IconButton } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Column, Row } from '../../../components/UI/Stack';
import { space } from '../../../constants/metrics';
import { NO_GPA, semesterTotals } from '../../../domain/grades/totals';
import { type Check, isComplete, unlistedCourses } from '../../../domain/importing/checks';
import { type TermChoice, withChoice } from '../../../domain/importing/choices';
import type { PasteTerm } from '../../../domain/importing/pasteDraft';
import { displayName } from '../../../domain/values/userText';
import { listText } from '../../../domain/values/wording';
import { SemesterPicker } from '../components/SemesterPicker';
import { PastedCourses } from './PastedCourses';
import type { ReviewProps } from './useReview';

interface Props extends ReviewProps {
  term: PasteTerm;
}

function TermEditor({
  review,
  setChoices,
  term: { read, semester, isNew, courses },
}: Props): ReactNode {
  const choose = (changes: TermChoice): void =>
    setChoices((old) => ({ ...old, terms: withChoice(old.terms, read.key, changes) }));
  const isPasted = read.key !== semester.id;
  return (
    <Column gap="md" style={styles.editor}>
      {isPasted && (
        <SemesterPicker
          semester={semester}
          isNew={isNew}
          name={review.draft.choices.terms.get(read.key)?.name ?? read.name}
          onChoose={choose}
        />
      )}
      <DeleteButton
        label="Leave this semester out"
        onPress={() =>
          setChoices((old) => ({
            ...old,
            courses: courses.reduce(
              (all, { key }) => withChoice(all, key, { isUsed: false }),
              old.courses,
            ),
          }))
        }
      />
    </Column>
  );
}

const CheckLine = memo(function CheckLine({
  figure,
  ours,
  printed,
  matches,
}: Omit<Check, 'term' | 'printed'> & { printed?: string }): ReactNode {
  return (
    <Row wrap spread accessible>
      <AppText kind="label">{`${figure} ${ours} `}</AppText>
      {printed !== undefined && (
        <AppText kind="label" ink={matches ? 'good' : 'bad'}>
          {matches ? '✓ As printed' : `✕ Prints ${printed}`}
        </AppText>
      )}
    </Row>
  );
});

const Heading = memo(function Heading({
  name,
  isEditing,
  onToggle,
}: {
  name: string;
  isEditing: boolean;
  onToggle: (isEditing: boolean) => void;
}): ReactNode {
  return (
    <Row>
      <Column grow>
        <AppText kind="figure">{name}</AppText>
      </Column>
      <IconButton
        icon="create-outline"
        label={`Edit ${name}`}
        onPress={() => onToggle(!isEditing)}
      />
    </Row>
  );
});

export function TermCard(props: Props): ReactNode {
  const { review, setChoices, term } = props;
  const { semester, read } = term;
  const [isEditing, setIsEditing] = useState(false);
  const checks = review.checks.filter(
    (check) => check.term === term && (check.figure !== 'Credits' || !check.matches),
  );
  const gpa = isComplete(term, review.merge)
    ? semesterTotals(review.merge.doc, semester.id).gpaText
    : '?';
  const unlisted = unlistedCourses(term, review.merge).map(({ code }) => code);
  return (
    <Card style={styles.card}>
      <Heading name={displayName(semester.name)} isEditing={isEditing} onToggle={setIsEditing} />
      {term.isGuess && (
        <Note
          icon="help-circle-outline"
          ink="caution"
        >{`"${displayName(read.name)}" in the text is taken for this semester of yours.`}</Note>
      )}
      {isEditing && <TermEditor {...props} />}
      {gpa !== NO_GPA && !checks.some(({ figure }) => figure === 'Term GPA') && (
        <CheckLine figure="Term GPA" ours={gpa} matches={false} />
      )}
      {checks.map(({ term: _term, ...check }) => (
        <CheckLine key={check.figure} {...check} />
      ))}
      {unlisted.length > 0 && (
        <AppText kind="small" ink="muted">
          {`Also counts ${listText(unlisted, displayName)} from your record, which the text doesn't list.`}
        </AppText>
      )}
      <PastedCourses courses={term.courses} review={review} setChoices={setChoices} />
    </Card>
  );
}

export function TransferCard({ review, setChoices }: ReviewProps): ReactNode {
  const { transfer } = review.draft;
  if (transfer.length === 0) return null;
  return (
    <Card testID="paste-transfer" style={styles.card}>
      <AppText kind="figure" style={styles.heading}>
        Transfer credit
      </AppText>
      <AppText kind="small" ink="muted">
        Kept as earlier credits, out of the GPA.
      </AppText>
      <PastedCourses courses={transfer} review={review} setChoices={setChoices} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: space.sm },
  heading: { marginTop: space.sm },
  editor: { paddingBottom: space.md },
});
