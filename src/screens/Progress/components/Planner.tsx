import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Note } from '../../../components/UI/Badge';
import { Button } from '../../../components/UI/Button';
import { Card, Section } from '../../../components/UI/Card';
import { Chips } from '../../../components/UI/Chips';
import { Field, useInputStyles } from '../../../components/UI/Field';
import {
  coursesAwaitingRepeat,
  defaultPlannedCredits,
  planFor,
  planningTotals,
} from '../../../domain/grades/planner';
import {
  coursesAwaitingLetters,
  creditsOf,
  semesterToPlan,
} from '../../../domain/grades/projection';
import { attemptText } from '../../../domain/grades/standingText';
import { cumulativeTotals, workingText } from '../../../domain/grades/totals';
import { exampleGpaText, rulesOf } from '../../../domain/scales/rules';
import { checkFields, errorsOf } from '../../../domain/values/fields';
import { readNumber } from '../../../domain/values/numbers';
import { creditTotalSchema, OWN_CREDITS } from '../../../domain/values/valueSchemas';
import { listText } from '../../../domain/values/wording';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDoc } from '../../../hooks/useDoc';
import { useNumberSetting } from '../../../hooks/useNumberSetting';
import { PlanResult, planText } from './PlanResult';

/** Where the planned credits come from. The first two follow the document. */
type Planned = 'degree' | 'semester' | { typed: string };

const PLAN_OPTIONS = [
  { value: 'degree', label: 'My degree' },
  { value: 'semester', label: 'This term' },
] as const;

export function Planner(): ReactNode {
  const input = useInputStyles();
  const navigation = useNavigation();
  const doc = useDoc();
  const { targetGpa, requiredCredits } = doc.settings;
  const rules = rulesOf(doc.settings);
  const totals = cumulativeTotals(doc);
  const awaitingRepeat = coursesAwaitingRepeat(doc);
  const target = useNumberSetting('targetGpa');

  const [planned, setPlanned] = useState<Planned>('degree');
  const semester = semesterToPlan(doc);
  const semesterCredits = semester ? creditsOf(coursesAwaitingLetters(doc, semester.id)) : 0;
  const presetCredits =
    planned === 'semester' && semesterCredits > 0
      ? semesterCredits
      : defaultPlannedCredits(totals, requiredCredits);
  const isTyped = typeof planned === 'object';
  const plannedText = isTyped ? planned.typed : String(presetCredits || '');
  // Earlier credits can leave a preset that is finer than the scale's own steps.
  const credits = checkFields(
    creditTotalSchema('Planned credits', isTyped ? rules.credits : OWN_CREDITS),
    readNumber(plannedText),
  );
  const plannedError = plannedText.trim() === '' ? undefined : errorsOf(credits).value;

  const answer =
    targetGpa !== null && !target.error && credits.ok
      ? {
          plan: planFor(planningTotals(doc), rules, targetGpa, credits.value),
          credits: credits.value,
        }
      : null;
  useAnnouncement(answer ? planText(answer.plan, answer.credits) : null);

  return (
    <Section title="Target GPA planner" icon="flag-outline">
      <Card>
        <View style={input.pair}>
          <Field
            {...target}
            label="Target GPA"
            placeholder={exampleGpaText(rules)}
            numeric
            testID="target-input"
            style={input.half}
          />
          <Field
            value={plannedText}
            onChangeText={(typed) => setPlanned({ typed })}
            error={plannedError}
            label="Planned credits"
            numeric
            testID="planned-input"
            style={input.half}
          />
        </View>
        {semesterCredits > 0 && (
          <Chips<Planned>
            label="Plan over"
            options={PLAN_OPTIONS}
            chosen={[planned]}
            onPress={setPlanned}
          />
        )}
        {answer && <PlanResult {...answer} />}
        {!answer && !target.error && !plannedError && (
          <AppText kind="small">
            {credits.ok
              ? 'Enter a target to see the grades you need.'
              : 'Enter the credits you still plan to take.'}
          </AppText>
        )}
        {answer && awaitingRepeat.length > 0 && (
          <Note icon="information-circle-outline">{`Leaves out ${listText(awaitingRepeat.map((course) => attemptText(doc, course)))}, which you are repeating.`}</Note>
        )}
        {totals.gpa !== null && (
          <AppText kind="tiny" ink="muted">
            Now {totals.gpaText}, from {workingText(totals)}
          </AppText>
        )}
        {semester && (
          <Button
            look="plain"
            label="What if: try this term's grades"
            testID="open-what-if"
            onPress={() => navigation.navigate('WhatIf', { semesterId: semester.id })}
          />
        )}
      </Card>
    </Section>
  );
}
