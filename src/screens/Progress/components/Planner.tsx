import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Card, Section } from '../../../components/UI/Card';
import { Field, useInputStyles } from '../../../components/UI/Field';
import { checkFields, errorsOf } from '../../../domain/document/fields';
import { readNumber } from '../../../domain/document/numbers';
import { plannedCreditsSchema } from '../../../domain/document/schema';
import { defaultPlannedCredits, planFor } from '../../../domain/grades/planner';
import { cumulativeTotals, gpaText, workingText } from '../../../domain/grades/totals';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDoc } from '../../../hooks/useDoc';
import { useNumberSetting } from '../../../hooks/useNumberSetting';
import { PlanResult, planText } from './PlanResult';

export function Planner(): ReactNode {
  const input = useInputStyles();
  const doc = useDoc();
  const { scale, targetGpa, requiredCredits } = doc.settings;
  const totals = cumulativeTotals(doc);
  const target = useNumberSetting('targetGpa');
  // Null while the default applies, so that it follows the document.
  const [typed, setTyped] = useState<string | null>(null);
  const plannedText = typed ?? String(defaultPlannedCredits(totals, requiredCredits) || '');
  const planned = checkFields(plannedCreditsSchema, readNumber(plannedText));
  const plannedError = plannedText.trim() === '' ? undefined : errorsOf(planned).value;

  const answer =
    targetGpa !== null && !target.error && planned.ok
      ? { plan: planFor(totals, scale, targetGpa, planned.value), credits: planned.value }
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
        {totals.gradedHalves > 0 && (
          <AppText kind="tiny" ink="muted">
            Now {gpaText(totals)}, from {workingText(totals)}
          </AppText>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 110 } });
