import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { AppText } from '../../../components/UI/AppText';
import { Card } from '../../../components/UI/Card';
import { Column, Row } from '../../../components/UI/Stack';
import { radius } from '../../../constants/metrics';
import { CATEGORY_NAMES } from '../../../domain/grades/categories';
import { type CreditProgress, percentOf, wayToGraduation } from '../../../domain/grades/progress';
import { NO_GPA } from '../../../domain/grades/totals';
import { counted } from '../../../domain/values/wording';
import { paletteStyles, usePalette } from '../../../hooks/usePalette';

interface BarProps {
  label: string;
  earned: number;
  required: number | null;
  testID: string;
  gpa?: { text: string; testID: string };
}

function Bar({ label, earned, required, testID, gpa }: BarProps): ReactNode {
  const styles = useStyles();
  const isUnused = required === null && earned === 0 && gpa?.text === NO_GPA;
  if (isUnused) return null;
  return (
    <Column gap="xs" accessible>
      <Row wrap spread>
        <AppText kind="label">
          {label}
          {gpa && gpa.text !== NO_GPA && (
            <AppText kind="small" ink="muted">
              {' · GPA '}
              <Text testID={gpa.testID}>{gpa.text}</Text>
            </AppText>
          )}
        </AppText>
        <AppText kind="strong" testID={testID}>
          {required === null ? earned : `${earned}/${required}`}
        </AppText>
      </Row>
      {required !== null && (
        <View style={styles.track}>
          <View
            testID={`${testID}-bar`}
            style={[
              styles.fill,
              earned >= required && styles.met,
              { width: `${percentOf(earned, required)}%` },
            ]}
          />
        </View>
      )}
    </Column>
  );
}

/** Takes the figures as separate numbers, so that typing a target doesn't draw it again. */
export const CreditsCard = memo(function CreditsCard(progress: CreditProgress): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { earned, required, inProgress } = progress;
  const { toGo, majorToGo, genEdToGo, percent } = wayToGraduation(progress);
  const hasCategoryGpa = progress.majorGpa !== NO_GPA || progress.genEdGpa !== NO_GPA;
  const minimums = [
    majorToGo > 0 && `${majorToGo} major`,
    genEdToGo > 0 && `${genEdToGo} general education`,
  ].filter(Boolean);
  return (
    <Card style={styles.lead}>
      <Row gap="lg" wrap>
        <View accessible role="img" aria-label={`${percent}% of your degree earned`}>
          <CircularProgress
            size={88}
            width={9}
            fill={percent}
            rotation={0}
            lineCap="round"
            tintColor={percent < 100 ? palette.accent : palette.good}
            backgroundColor={palette.mutedTint}
          >
            {() => (
              <AppText kind="figure" maxFontSizeMultiplier={1.25}>
                {percent}%
              </AppText>
            )}
          </CircularProgress>
        </View>
        <Column gap="xs" style={styles.words}>
          <AppText kind="figure">
            {toGo > 0 ? `${counted(toGo, 'credit')} to go` : 'All credits earned'}
          </AppText>
          {minimums.length > 0 && (
            <AppText kind="small">{`Including ${minimums.join(' and ')}`}</AppText>
          )}
          {inProgress > 0 && (
            <AppText kind="small" ink="muted">
              {inProgress} in progress
            </AppText>
          )}
        </Column>
      </Row>
      <Bar label="Total" earned={earned} required={required} testID="credits-total" />
      <Bar
        label={CATEGORY_NAMES.major}
        earned={progress.majorEarned}
        required={progress.majorRequired}
        testID="credits-major"
        gpa={{ text: progress.majorGpa, testID: 'gpa-major' }}
      />
      <Bar
        label={CATEGORY_NAMES.gened}
        earned={progress.genEdEarned}
        required={progress.genEdRequired}
        testID="credits-gened"
        gpa={{ text: progress.genEdGpa, testID: 'gpa-gened' }}
      />
      {progress.hasEarlierGpa && hasCategoryGpa && (
        <AppText kind="tiny" ink="muted">
          {"A category's GPA covers typed courses only, not earlier credits."}
        </AppText>
      )}
    </Card>
  );
});

const useStyles = paletteStyles((palette) => ({
  lead: { borderRadius: radius.lead },
  words: { flexGrow: 1, flexBasis: 140 },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.mutedTint,
  },
  fill: { height: 8, borderRadius: radius.pill, backgroundColor: palette.accent },
  met: { backgroundColor: palette.good },
}));
