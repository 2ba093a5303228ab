import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Note } from '../../../components/UI/Badge';
import { Card, Section } from '../../../components/UI/Card';
import { Field, useInputStyles } from '../../../components/UI/Field';
import { checkFields, errorsOf } from '../../../domain/document/fields';
import { listText, readNumber } from '../../../domain/document/numbers';
import { creditTotalSchema, OWN_CREDITS } from '../../../domain/document/valueSchemas';
import {
  coursesAwaitingRepeat,
  defaultPlannedCredits,
  planFor,
} from '../../../domain/grades/planner';
import { attemptText } from '../../../domain/grades/retakeChoice';
import { rulesOf } from '../../../domain/grades/rules';
import { cumulativeTotals, planningTotals, workingText } from '../../../domain/grades/totals';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDoc } from '../../../hooks/useDoc';
import { useNumberSetting } from '../../../hooks/useNumberSetting';
import { PlanResult, planText } from './PlanResult';

export function Planner(): ReactNode {
  const input = useInputStyles();
  const doc = useDoc();
  const { targetGpa, requiredCredits } = doc.settings;
  const rules = rulesOf(doc.settings);
  const awaitingRepeat = coursesAwaitingRepeat(doc);
  const totals = cumulativeTotals(doc);
  const target = useNumberSetting('targetGpa');
  // Null while the default applies, so that it follows the document.
  const [typed, setTyped] = useState<string | null>(null);
  const plannedText = typed ?? String(defaultPlannedCredits(totals, requiredCredits) || '');
  const planned = checkFields(
    // Earlier credits can leave a default that is finer than the scale's own steps.
    creditTotalSchema('Planned credits', typed === null ? OWN_CREDITS : rules.credits),
    readNumber(plannedText),
  );
  const plannedError = plannedText.trim() === '' ? undefined : errorsOf(planned).value;

  const answer =
    targetGpa !== null && !target.error && planned.ok
      ? {
          plan: planFor(planningTotals(doc), rules, targetGpa, planned.value),
          credits: planned.value,
        }
      : null;
  useAnnouncement(useIsFocused() && answer ? planText(answer.plan, answer.credits) : null);

  return (
    <Section title="Target GPA planner" icon="flag-outline">
      <Card>
        <View style={input.pair}>
          <Field
            {...target}
            label="Target GPA"
            placeholder="e.g. 3.5"
            numeric
            testID="target-input"
            style={styles.half}
          />
          <Field
            value={plannedText}
            onChangeText={setTyped}
            error={plannedError}
            label="Planned credits"
            numeric
            testID="planned-input"
            style={styles.half}
          />
        </View>
        {answer ? (
          <PlanResult {...answer} />
        ) : (
          !target.error &&
          !plannedError && (
            <AppText kind="small">
              {planned.ok
                ? 'Enter a target to see the grades you need.'
                : 'Enter the credits you still plan to take.'}
            </AppText>
          )
        )}
        {answer && awaitingRepeat.length > 0 && (
          <Note icon="information-circle-outline">{`Leaves out ${listText(awaitingRepeat.map((course) => attemptText(doc, course)))}, which you are repeating.`}</Note>
        )}
        {totals.gpa !== null && (
          <AppText kind="tiny" ink="muted">
            Now {totals.gpaText}, from {workingText(totals)}
          </AppText>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 110 } });
