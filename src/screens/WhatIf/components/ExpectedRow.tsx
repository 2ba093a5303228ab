import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ColorBar } from '../../../components/ColorBar';
import { toneOfMark } from '../../../components/toneOfMark';
import { AppText } from '../../../components/UI/AppText';
import { BadgeButton } from '../../../components/UI/BadgeButton';
import { Card } from '../../../components/UI/Card';
import { Chips } from '../../../components/UI/Chips';
import { Column } from '../../../components/UI/Stack';
import { space } from '../../../constants/metrics';
import { expectedMark, markText, resultMarks } from '../../../domain/document/marks';
import { type GradingRules } from '../../../domain/scales/rules';
import { displayName, displayText } from '../../../domain/values/userText';
import { counted } from '../../../domain/values/wording';
import { ask } from '../../../state/dialog';
import { setExpected } from '../../../state/expectedGrades';
import type { Course } from '../../../types/document';

export const ExpectedRow = memo(function ExpectedRow({
  course,
  rules,
}: {
  course: Course;
  rules: GradingRules;
}): ReactNode {
  const expected = expectedMark(course);
  const code = displayName(course.code);
  const text = expected === undefined ? null : markText(expected);
  const options = [
    ...resultMarks(rules, course.passFail).map((value) => ({ value, label: markText(value) })),
    { value: undefined, label: 'Blank' },
  ];

  const choose = (): void =>
    void ask({
      title: code,
      body: (close) => (
        <Chips
          label="Expected grade"
          options={options}
          chosen={[expected]}
          onPress={(mark) => {
            close();
            setExpected(course.id, mark);
          }}
        />
      ),
    });

  return (
    <Card style={styles.card}>
      <ColorBar color={course.color} />
      <Column gap="xs" style={styles.words}>
        <AppText kind="strong">{code}</AppText>
        <AppText kind="small" ink="muted">
          {[displayText(course.title), counted(course.credits, 'credit')]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </Column>
      <BadgeButton
        text={text}
        blankText="Choose"
        tone={expected === undefined ? 'accent' : toneOfMark(expected, rules)}
        spoken={`Expected grade for ${code}: ${text ?? 'blank'}`}
        onPress={choose}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
