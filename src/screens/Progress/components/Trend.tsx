import type { ReactNode } from 'react';
import { AppText } from '../../../components/UI/AppText';
import { Card, Section } from '../../../components/UI/Card';
import { ErrorBoundary } from '../../../components/UI/ErrorBoundary';
import { rulesOf } from '../../../domain/grades/rules';
import { trendLines, trendPoints } from '../../../domain/grades/trend';
import { useDoc } from '../../../hooks/useDoc';
import { TrendChart } from './TrendChart';

export function Trend(): ReactNode {
  const doc = useDoc();
  const points = trendPoints(doc);
  if (points.length < 2) return null;
  return (
    <Section title="GPA per semester" icon="trending-up-outline">
      <Card>
        {/* The figures stand as text when Skia can't load or draw. */}
        <ErrorBoundary
          fallback={() => <AppText testID="trend-text">{trendLines(points).join('\n')}</AppText>}
        >
          <TrendChart points={points} rules={rulesOf(doc.settings)} />
        </ErrorBoundary>
      </Card>
    </Section>
  );
}
