import { useMemo, type ReactNode } from 'react';
import { AppText } from '../../../components/UI/AppText';
import { Card, Section } from '../../../components/UI/Card';
import { ErrorBoundary } from '../../../components/UI/ErrorBoundary';
import { semestersWithTotals } from '../../../domain/grades/totals';
import { trendLines, trendPoints } from '../../../domain/grades/trend';
import { useDoc } from '../../../hooks/useDoc';
import { TrendChart } from './TrendChart';

export function Trend(): ReactNode {
  const { semesters, courses, settings } = useDoc();
  const { scale } = settings;
  // Typing a target changes the settings, and must not draw the chart again.
  const points = useMemo(
    () => trendPoints(semestersWithTotals({ semesters, courses, settings: { scale } })),
    [semesters, courses, scale],
  );
  if (points.length < 2) return null;
  return (
    <Section title="GPA per semester" icon="trending-up-outline">
      <Card>
        {/* The figures stand as text when Skia can't load or draw. */}
        <ErrorBoundary
          fallback={() => <AppText testID="trend-text">{trendLines(points).join('\n')}</AppText>}
        >
          <TrendChart points={points} scale={scale} />
        </ErrorBoundary>
      </Card>
    </Section>
  );
}
