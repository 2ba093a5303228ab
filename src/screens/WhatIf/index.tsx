import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanNotes } from '../../components/PlanNotes';
import { DetailScreen, MissingRecord } from '../../components/ScreenKinds';
import { AnswerBox } from '../../components/UI/AnswerBox';
import { AppText } from '../../components/UI/AppText';
import { Button } from '../../components/UI/Button';
import { Card } from '../../components/UI/Card';
import { Chips } from '../../components/UI/Chips';
import { Field } from '../../components/UI/Field';
import { List } from '../../components/UI/List';
import { space } from '../../constants/metrics';
import { expectedMark } from '../../domain/document/marks';
import { dropOutNotes, leftAsideNotes } from '../../domain/grades/planNotes';
import { semesterScope, semestersInProgress } from '../../domain/grades/planScope';
import { blanksScope } from '../../domain/grades/projection';
import { cumulativeTotals, semesterTotals, type Totals } from '../../domain/grades/totals';
import { pointsText, rulesOf } from '../../domain/scales/rules';
import { toThousandths } from '../../domain/values/numbers';
import { byId, idOf } from '../../domain/values/lists';
import { displayName } from '../../domain/values/userText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDoc } from '../../hooks/useDoc';
import { useSemesterTarget } from '../../hooks/useNumberSetting';
import { clearExpected, fillInAgain, fillInBlanks } from '../../state/expectedGrades';
import type { RouteProps } from '../../types/routes';
import { ExpectedRow } from './components/ExpectedRow';
import { verdictOn } from './components/verdict';

const MAX_SEMESTER_CHIPS = 8;

const FILL_INS = {
  blanks: { label: 'Fill in what I need', fill: fillInBlanks },
  again: { label: 'Fill in again', fill: fillInAgain },
};

function Projection({
  label,
  totals,
  testID,
}: {
  label: string;
  totals: Totals;
  testID: string;
}): ReactNode {
  return (
    <View accessible style={styles.projection}>
      <AppText kind="title" ink="accent" centered testID={testID}>
        {totals.gpaText}
      </AppText>
      <AppText kind="tiny" ink="muted" centered>
        {label}
      </AppText>
    </View>
  );
}

export function WhatIf({ navigation, route }: RouteProps<'WhatIf'>): ReactNode {
  const doc = useDoc();
  const { semesterId } = route.params;
  const semester = byId(doc.semesters, semesterId);
  const target = useSemesterTarget(semesterId);
  const degreeTarget = doc.settings.targetGpa;
  const targetGpa = semester?.targetGpa ?? degreeTarget;
  const blanks = blanksScope(doc, semesterId);
  const projected = blanks.doc;
  const [term, cumulative] = [semesterTotals(projected, semesterId), cumulativeTotals(projected)];
  const verdict = targetGpa === null || target.error ? null : verdictOn(doc, semesterId, targetGpa);
  useAnnouncement(
    [
      `Term GPA ${term.gpaText}, cumulative ${cumulative.gpaText}`,
      verdict?.headline,
      verdict?.detail,
    ]
      .filter(Boolean)
      .join('. '),
  );
  if (!semester) return <MissingRecord />;

  const rules = rulesOf(doc.settings);
  const { courses } = semesterScope(doc, semesterId);
  const fillIn = verdict?.fillIn && FILL_INS[verdict.fillIn];
  const choices = semestersInProgress(doc).slice(0, MAX_SEMESTER_CHIPS);
  const usesEarlierExpected = doc.courses.some(
    (course, index) => course.semesterId !== semesterId && course !== projected.courses[index],
  );

  return (
    <DetailScreen title="What if" subtitle={displayName(semester.name)}>
      <Card style={styles.figures}>
        <Projection label="Projected term" totals={term} testID="projected-term" />
        <Projection
          label="Projected cumulative"
          totals={cumulative}
          testID="projected-cumulative"
        />
      </Card>
      <List
        items={courses}
        keyOf={idOf}
        renderRow={(course) => <ExpectedRow course={course} rules={rules} />}
        header={
          <>
            {choices.length > 1 && (
              <Chips
                label="Semester"
                hint={
                  usesEarlierExpected
                    ? 'Grades that you expect in earlier semesters count too.'
                    : undefined
                }
                options={choices.map(({ id, name }) => ({ value: id, label: displayName(name) }))}
                chosen={[semesterId]}
                onPress={(id) => navigation.setParams({ semesterId: id })}
              />
            )}
            <Field
              {...target}
              label="Target cumulative GPA"
              placeholder={
                degreeTarget === null
                  ? 'Optional'
                  : `${pointsText(toThousandths(degreeTarget))}, as for your degree`
              }
              numeric
            />
            {verdict && (
              <AnswerBox
                testID="what-if-verdict"
                tone={verdict.tone}
                headline={verdict.headline}
                detail={verdict.detail}
              />
            )}
            <PlanNotes notes={[...dropOutNotes(doc, blanks), ...leftAsideNotes(blanks)]} />
            {fillIn && targetGpa !== null && (
              <Button label={fillIn.label} onPress={() => fillIn.fill(semesterId, targetGpa)} />
            )}
          </>
        }
        footer={
          courses.some(expectedMark) && (
            <Button
              look="plain"
              label="Clear expected grades"
              onPress={() => clearExpected(semesterId)}
            />
          )
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  // The two figures stay in sight while the courses scroll under them.
  figures: {
    flexDirection: 'row',
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    paddingVertical: space.md,
  },
  projection: { flex: 1 },
});
