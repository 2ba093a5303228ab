import { Component, useMemo, type ReactNode } from 'react';
import { AppText } from '../../../components/UI/AppText';
import { Card, Section } from '../../../components/UI/Card';
import { termRecords } from '../../../domain/history';
import { trendLines, trendPoints } from '../../../domain/trend';
import { useDoc } from '../../../hooks/useDoc';
import { TrendChart } from './TrendChart';

/** Shows `instead` when Skia can't load or draw. */
class Safeguard extends Component<{ instead: ReactNode; children: ReactNode }> {
  state = { failed: false };

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });

  render(): ReactNode {
    return this.state.failed ? this.props.instead : this.props.children;
  }
}

export function Trend(): ReactNode {
  const { semesters, courses, settings } = useDoc();
  const { scale } = settings;
  const points = useMemo(
    () => trendPoints(termRecords(semesters, courses, scale)),
    [semesters, courses, scale],
  );
  if (points.length < 2) return null;
  return (
    <Section title="GPA per semester" icon="trending-up-outline">
      <Card>
        <Safeguard instead={<AppText testID="trend-text">{trendLines(points).join('\n')}</AppText>}>
          <TrendChart points={points} scale={scale} />
        </Safeguard>
      </Card>
    </Section>
  );
}
