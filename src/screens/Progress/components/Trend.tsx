import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Card, Section } from '../../../components/UI/Card';
import { Disclosure } from '../../../components/UI/Disclosure';
import { ErrorBoundary } from '../../../components/UI/ErrorBoundary';
import { Column, Row } from '../../../components/UI/Stack';
import { NO_GPA } from '../../../domain/grades/totals';
import { type TrendPoint, trendPoints } from '../../../domain/grades/trend';
import { rulesOf } from '../../../domain/scales/rules';
import { counted } from '../../../domain/values/wording';
import type { Doc } from '../../../types/document';
import { TrendChart } from './TrendChart';

const hasSameGrades = ({ doc: a }: { doc: Doc }, { doc: b }: { doc: Doc }): boolean =>
  a.semesters === b.semesters &&
  a.courses === b.courses &&
  JSON.stringify(a.repeats) === JSON.stringify(b.repeats) &&
  rulesOf(a.settings) === rulesOf(b.settings) &&
  JSON.stringify(a.settings.earlier) === JSON.stringify(b.settings.earlier);

function Figures({ points }: { points: readonly TrendPoint[] }): ReactNode {
  return (
    <Column gap="xs">
      {points.map(({ id, name, term, cumulative }) => (
        <Row
          key={id}
          wrap
          spread
          accessible
          testID="trend-row"
          accessibilityHint="Term GPA, then cumulative"
        >
          <AppText kind="small">{`${name} `}</AppText>
          <AppText kind="label" ink="accent" style={styles.figures}>
            {term.text}
            <AppText kind="label" ink="caution">{` · ${cumulative?.text ?? NO_GPA}`}</AppText>
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

export const Trend = memo(function Trend({ doc }: { doc: Doc }): ReactNode {
  const { points, gradedSemesters } = trendPoints(doc);
  if (points.length < 2) return null;
  return (
    <Section title="GPA per semester" icon="trending-up-outline">
      <Card testID="trend">
        <Row wrap style={styles.legend}>
          <AppText kind="tiny" ink="accent">
            ● Term
          </AppText>
          <AppText kind="tiny" ink="caution">
            — Cumulative
          </AppText>
        </Row>
        {/* The table holds every figure, so nothing is lost when Skia can't load or draw. */}
        <ErrorBoundary fallback={() => <Figures points={points} />}>
          <TrendChart points={points} rules={rulesOf(doc.settings)} />
          <Disclosure label="Figures" summary={counted(points.length, 'semester')}>
            <Figures points={points} />
          </Disclosure>
        </ErrorBoundary>
        {gradedSemesters > points.length && (
          <AppText
            kind="tiny"
            ink="muted"
          >{`The latest ${points.length} of ${gradedSemesters} graded semesters.`}</AppText>
        )}
      </Card>
    </Section>
  );
}, hasSameGrades);

const styles = StyleSheet.create({
  legend: { justifyContent: 'flex-end' },
  figures: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
