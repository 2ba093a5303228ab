import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../constants/metrics';
import { type Totals, workingText } from '../domain/grades/totals';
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
  // A term with no results yet leads with the credits that it does have.
  const isNew = totals.attempted === 0 && totals.inProgress > 0;
  const earned = { name: 'Earned', figure: totals.earned, testID: earnedTestID, hint: 'credits' };
  const figures: { name: string; figure: string | number; testID?: string; hint?: string }[] = isNew
    ? [{ name: label, figure: totals.gpaText, testID: gpaTestID }, earned]
    : [
        earned,
        { name: 'Attempted', figure: totals.attempted, hint: 'credits' },
        { name: 'In progress', figure: totals.inProgress, hint: 'credits' },
      ];
  return (
    <Card style={styles.lead}>
      <View>
        <AppText kind="section" ink="muted" centered>
          {isNew ? 'Credits in progress' : label}
        </AppText>
        <AppText kind="hero" ink="accent" centered testID={isNew ? undefined : gpaTestID}>
          {isNew ? totals.inProgress : totals.gpaText}
        </AppText>
        {!isNew && (
          <AppText kind="small" ink="muted" centered>
            {workingText(totals)}
          </AppText>
        )}
        {aside && (
          <AppText kind="label" centered style={styles.aside}>
            {aside}
          </AppText>
        )}
      </View>
      <Row wrap style={styles.figures}>
        {figures.map(({ name, figure, testID, hint }) => (
          <View key={name} accessible accessibilityHint={hint} style={styles.figure}>
            <AppText kind="figure" centered testID={testID}>
              {figure}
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
