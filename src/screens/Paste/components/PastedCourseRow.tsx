import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CodeAndCredits } from '../../../components/CodeAndCredits';
import { GradeChips } from '../../../components/GradeChips';
import { AppText } from '../../../components/UI/AppText';
import { DeleteButton } from '../../../components/UI/Button';
import { Field } from '../../../components/UI/Field';
import { Column } from '../../../components/UI/Stack';
import { Tap } from '../../../components/UI/Tap';
import { Toggle } from '../../../components/UI/Toggle';
import { space, TOUCH } from '../../../constants/metrics';
import { markOf, markText } from '../../../domain/document/marks';
import { letterText, rulesOf } from '../../../domain/scales/rules';
import { markOfPasted, type Merge } from '../../../domain/transcript/merge';
import type { PasteCourse } from '../../../domain/transcript/pasteDraft';
import { overwriteText, problemsOfPasted } from '../../../domain/transcript/review';
import { displayName, displayText } from '../../../domain/values/userText';
import type { TextBinding } from '../../../hooks/useForm';
import type { FieldErrors } from '../../../types/result';

interface Props {
  pasted: PasteCourse;
  merge: Merge;
  onChange: (id: string, changes: Partial<PasteCourse> | null) => void;
}

function Corrections({
  pasted,
  merge,
  errors,
  onChange,
}: Props & { errors: FieldErrors }): ReactNode {
  const rules = rulesOf(merge.doc.settings);
  const change = (changes: Partial<PasteCourse>): void => onChange(pasted.id, changes);
  const mark = markOfPasted(pasted, rules);
  const passFail = mark === 'pass' || mark === 'fail';
  const navigation = useNavigation();
  const binding = (key: 'code' | 'title' | 'credits'): TextBinding => ({
    value: pasted[key],
    error: errors[key],
    onChangeText: (typed) => change({ [key]: typed }),
  });
  return (
    <Column gap="md" style={styles.corrections}>
      <CodeAndCredits code={binding('code')} credits={binding('credits')} autoFocus={false} />
      <GradeChips
        rules={rules}
        mark={mark}
        passFail={passFail}
        onChoose={(chosen) => change({ mark: chosen })}
        onOther={() => navigation.navigate('ScaleEditor', { startsFromCurrent: true })}
      />
      <Toggle
        label="Pass/fail"
        hint="Credit without GPA."
        value={passFail}
        onChange={(isOn) => change({ mark: isOn ? 'pass' : 'inProgress' })}
      />
      <Field {...binding('title')} label="Title" placeholder="Optional" />
      <DeleteButton label="Leave this course out" onPress={() => onChange(pasted.id, null)} />
    </Column>
  );
}

interface SummaryProps {
  pasted: PasteCourse;
  grade: string;
  problem: string | undefined;
  overwrites: string | null;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** Takes no `merge`, so that correcting one course doesn't draw the others again. */
const Summary = memo(function Summary(props: SummaryProps): ReactNode {
  const { pasted, grade, problem, overwrites, isOpen, onOpenChange } = props;
  const note = problem ?? overwrites;
  const code = displayName(pasted.code);
  return (
    <Tap
      aria-label={[code, `${pasted.credits} credits`, grade, note].filter(Boolean).join(', ')}
      aria-expanded={isOpen}
      onPress={() => onOpenChange(!isOpen)}
      style={styles.row}
    >
      <AppText kind="small" style={styles.words}>
        {[code, displayText(pasted.title)].filter(Boolean).join(' · ')}
        {note && <AppText kind="small" ink={problem ? 'bad' : 'caution'}>{`\n${note}`}</AppText>}
      </AppText>
      <AppText
        kind="label"
        ink={problem ? 'bad' : 'accent'}
      >{`${pasted.credits} cr · ${grade}`}</AppText>
    </Tap>
  );
});

/** A course as it was read. A tap opens its corrections. */
export function PastedCourseRow(props: Props): ReactNode {
  const { pasted, merge } = props;
  const [isOpen, setIsOpen] = useState(false);
  const errors = problemsOfPasted(pasted, merge);
  const merged = merge.courses.get(pasted.id);
  return (
    <>
      <Summary
        pasted={pasted}
        grade={merged?.course ? markText(markOf(merged.course)) : letterText(pasted.grade)}
        problem={Object.values(errors)[0]}
        overwrites={merged ? overwriteText(merged) : null}
        isOpen={isOpen}
        onOpenChange={setIsOpen}
      />
      {isOpen && <Corrections {...props} errors={errors} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  corrections: { paddingBottom: space.md },
});
