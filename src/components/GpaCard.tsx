import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../constants/metrics';
import { workingText, type Totals } from '../domain/grades/totals';
import { paletteStyles } from '../hooks/usePalette';
import { AppText } from './UI/AppText';
import { Card } from './UI/Card';
import { Row } from './UI/Stack';

interface Props {
  label: string;
  totals: Totals;
  gpaTestID: string;
  earnedTestID: string;
  /** A line under the working. */
  aside?: string;
}

/** The lead card: a GPA, its working, and the credits behind it. */
export function GpaCard({ label, totals, gpaTestID, earnedTestID, aside }: Props): ReactNode {
  const styles = useStyles();
  const figures = [
    { name: 'Earned', credits: totals.earned, testID: earnedTestID },
    { name: 'Attempted', credits: totals.attempted },
    { name: 'In progress', credits: totals.inProgress },
  ];
  return (
    <Card style={styles.lead}>
      <View>
        <AppText kind="section" ink="muted" centered>
          {label}
        </AppText>
        <AppText kind="hero" ink="accent" centered testID={gpaTestID}>
          {totals.gpaText}
        </AppText>
        <AppText kind="small" ink="muted" centered>
          {workingText(totals)}
        </AppText>
        {aside && (
          <AppText kind="label" centered style={styles.aside}>
            {aside}
          </AppText>
        )}
      </View>
      <Row wrap style={styles.figures}>
        {figures.map(({ name, credits, testID }) => (
          <View key={name} accessible accessibilityHint="credits" style={styles.figure}>
            <AppText kind="figure" centered testID={testID}>
              {credits}
            </AppText>
            <AppText kind="tiny" ink="muted" centered>
              {name}
            </AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  lead: { borderRadius: radius.lead, paddingTop: space.gutter },
  aside: { marginTop: space.xs },
  figures: { paddingTop: space.md, borderTopWidth: 1, borderColor: palette.line },
  figure: { flexGrow: 1, minWidth: '30%' },
}));
