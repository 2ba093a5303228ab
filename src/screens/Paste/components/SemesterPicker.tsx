import type { ReactNode } from 'react';
import { Chips } from '../../../components/UI/Chips';
import { Field } from '../../../components/UI/Field';
import { semestersToOffer } from '../../../domain/document/lookups';
import type { TermChoice } from '../../../domain/importing/choices';
import { nameProblemOf } from '../../../domain/importing/problems';
import { displayName } from '../../../domain/values/userText';
import { useDoc } from '../../../hooks/useDoc';
import type { Semester } from '../../../types/document';

interface Props {
  semester: Semester;
  isNew: boolean;
  /** As it is being typed. */
  name: string;
  onChoose: (changes: TermChoice) => void;
}

/** Which of the student's semesters a pasted term goes into, or the name of a new one. */
export function SemesterPicker({ semester, isNew, name, onChoose }: Props): ReactNode {
  const own = semestersToOffer(useDoc());
  return (
    <>
      {own.length > 0 && (
        <Chips<string | null>
          label="Goes into"
          options={[
            { value: null, label: 'A new semester' },
            ...own.map((one) => ({ value: one.id, label: displayName(one.name) })),
          ]}
          chosen={[isNew ? null : semester.id]}
          onPress={(semesterId) => onChoose({ semesterId })}
        />
      )}
      {isNew && (
        <Field
          label="Semester name"
          value={name}
          error={nameProblemOf(semester)}
          onChangeText={(typed) => onChoose({ name: typed })}
        />
      )}
    </>
  );
}
