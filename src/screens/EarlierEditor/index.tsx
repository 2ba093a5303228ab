import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EditorScreen } from '../../components/ScreenKinds';
import { DeleteButton } from '../../components/UI/Button';
import { Chips } from '../../components/UI/Chips';
import { Disclosure } from '../../components/UI/Disclosure';
import { Field, useInputStyles } from '../../components/UI/Field';
import { draftOfEarlier, earlierFrom } from '../../domain/grades/earlierDraft';
import { exampleGpaText, rulesOf } from '../../domain/scales/rules';
import { useDoc } from '../../hooks/useDoc';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { deleteEarlierCredits, saveEarlierCredits } from '../../state/settings';

const FIGURE_OPTIONS = [
  { value: 'gpa', label: 'My GPA' },
  { value: 'qualityPoints', label: 'My quality points' },
] as const;

export function EarlierEditor(): ReactNode {
  const input = useInputStyles();
  const { settings } = useDoc();
  const form = useForm(draftOfEarlier(settings.earlier), (draft) => earlierFrom(settings, draft));
  const finish = useLeaveGuard(form.changed);
  const { draft, errors } = form;
  const isGpa = draft.figureKind === 'gpa';

  const save = (): void =>
    finish(() => {
      const earlier = form.submit();
      return earlier ? saveEarlierCredits(earlier) : false;
    });

  async function remove(): Promise<void> {
    if (await deleteEarlierCredits()) finish(() => true);
  }

  return (
    <EditorScreen
      title="Earlier credits"
      subtitle="In place of semesters that you don't type in"
      failedSubmits={form.failedSubmits}
      onSave={save}
    >
      <Chips
        label="I know"
        hint="Quality points, if your transcript prints them, give an exact result."
        options={FIGURE_OPTIONS}
        chosen={[draft.figureKind]}
        onPress={form.setter('figureKind')}
      />
      <View style={input.pair}>
        <Field
          {...form.text(draft.figureKind)}
          label={isGpa ? 'GPA' : 'Quality points'}
          placeholder={isGpa ? exampleGpaText(rulesOf(settings)) : 'e.g. 211.4'}
          numeric
          style={input.half}
        />
        <Field
          {...form.text('gradedCredits')}
          label="Graded credits"
          placeholder="e.g. 62"
          numeric
          style={input.half}
        />
      </View>
      <Field
        {...form.text('earnedCredits')}
        label="Credits earned"
        placeholder="Same as graded"
        hint="For transfer or AP credit with no GPA, fill in only this."
        numeric
      />
      <Disclosure
        label="By category"
        summary={draft.majorCredits || draft.genEdCredits ? 'Entered' : 'Optional'}
        isHeldOpen={Boolean(errors.majorCredits ?? errors.genEdCredits)}
      >
        <Field {...form.text('majorCredits')} label="Major credits" numeric />
        <Field {...form.text('genEdCredits')} label="General education credits" numeric />
      </Disclosure>
      {settings.earlier && <DeleteButton label="Delete earlier credits" onPress={remove} />}
    </EditorScreen>
  );
}
