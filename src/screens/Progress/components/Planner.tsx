import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { PlanNotes } from '../../../components/PlanNotes';
import { AppText } from '../../../components/UI/AppText';
import { Button } from '../../../components/UI/Button';
import { Card, Section } from '../../../components/UI/Card';
import { Chips } from '../../../components/UI/Chips';
import { Field, useInputStyles } from '../../../components/UI/Field';
import { planFor } from '../../../domain/grades/planner';
import { degreeNotes, dropOutNotes, leftAsideNotes } from '../../../domain/grades/planNotes';
import {
  creditsScope,
  degreeScope,
  semesterScope,
  semesterToPlan,
} from '../../../domain/grades/planScope';
import { cumulativeTotals, workingText } from '../../../domain/grades/totals';
import { exampleGpaText, rulesOf } from '../../../domain/scales/rules';
import { checkFields, errorsOf } from '../../../domain/values/fields';
import { readNumber } from '../../../domain/values/numbers';
import { creditTotalSchema, OWN_CREDITS } from '../../../domain/values/valueSchemas';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDoc } from '../../../hooks/useDoc';
import { useNumberSetting } from '../../../hooks/useNumberSetting';
import { useToday } from '../../../state/clock';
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
  const { targetGpa } = doc.settings;
  const rules = rulesOf(doc.settings);
  const totals = cumulativeTotals(doc);
  const target = useNumberSetting('targetGpa');

  const [planned, setPlanned] = useState<Planned>('degree');
  const semester = semesterToPlan(doc, useToday());
  const term = semester && semesterScope(doc, semester.id);
  const canPlanTerm = term !== undefined && term.credits > 0;
  const preset = planned === 'semester' && canPlanTerm ? term : degreeScope(doc);
  const isTyped = typeof planned === 'object';
  const plannedText = isTyped ? planned.typed : String(preset.credits || '');
  // Earlier credits can leave a preset that is finer than the scale's own steps.
  const credits = checkFields(
    creditTotalSchema('Planned credits', isTyped ? rules.credits : OWN_CREDITS),
    readNumber(plannedText),
  );
  const plannedError = plannedText.trim() === '' ? undefined : errorsOf(credits).value;

  const scope = isTyped && credits.ok ? creditsScope(doc, credits.value, semester) : preset;
  const answer =
    targetGpa !== null && !target.error && credits.ok
      ? {
          plan: planFor(scope, targetGpa),
          plannedCredits: scope.credits,
          lowerIsBetter: rules.lowerIsBetter,
        }
      : null;
  useAnnouncement(answer && planText(answer));
  const presetNotes = preset === term ? leftAsideNotes : degreeNotes;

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
        {canPlanTerm && (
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
        {answer && (
          <PlanNotes
            notes={[...dropOutNotes(doc, scope), ...(isTyped ? [] : presetNotes(scope))]}
          />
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
