import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { DeleteButton, IconButton } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Field } from '../../../components/UI/Field';
import { Column, Row } from '../../../components/UI/Stack';
import { space } from '../../../constants/metrics';
import type { Merge } from '../../../domain/transcript/merge';
import type { PasteCourse, PasteTerm } from '../../../domain/transcript/pasteDraft';
import { nameProblemOf, unlistedCourses, type Comparison } from '../../../domain/transcript/review';
import { displayName } from '../../../domain/values/userText';
import { listText } from '../../../domain/values/wording';
import { ComparisonLine } from './ComparisonLine';
import { PastedCourseRow } from './PastedCourseRow';

interface Props {
  term: PasteTerm;
  gpa: Comparison;
  cumulative: Comparison | null;
  merge: Merge;
  onChangeTerm: (term: PasteTerm | null) => void;
  onChangeCourse: (id: string, changes: Partial<PasteCourse> | null) => void;
}

export function PastedTermCard({
  term,
  gpa,
  cumulative,
  merge,
  onChangeTerm,
  onChangeCourse,
}: Props): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const { semester } = term;
  const name = displayName(semester.name);
  const unlisted = unlistedCourses(term, merge).map(({ code }) => displayName(code));
  return (
    <Card style={styles.card}>
      <Row>
        <Column grow>
          <AppText kind="figure">{name}</AppText>
        </Column>
        <IconButton
          icon="create-outline"
          label={`Edit ${name}`}
          onPress={() => setIsEditing(!isEditing)}
        />
      </Row>
      {isEditing && (
        <Column gap="md" style={styles.editor}>
          <Field
            label="Semester name"
            value={semester.name}
            error={nameProblemOf(term)}
            onChangeText={(typed) =>
              onChangeTerm({ ...term, semester: { ...semester, name: typed } })
            }
          />
          <DeleteButton label="Leave this semester out" onPress={() => onChangeTerm(null)} />
        </Column>
      )}
      <ComparisonLine label="Term GPA" comparison={gpa} testID="paste-term-gpa" />
      {cumulative && (
        <ComparisonLine label="Cumulative" comparison={cumulative} testID="paste-term-cumulative" />
      )}
      {unlisted.length > 0 && (
        <AppText kind="small" ink="muted">
          {`Also counts ${listText(unlisted)} from your record, which the text doesn't list.`}
        </AppText>
      )}
      {term.courses.map((pasted) => (
        <PastedCourseRow key={pasted.id} pasted={pasted} merge={merge} onChange={onChangeCourse} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: space.sm },
  editor: { paddingBottom: space.md },
});
