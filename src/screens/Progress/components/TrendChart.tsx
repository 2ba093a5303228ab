import { lazy, memo, Suspense, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { pointsText, type GradingRules } from '../../../domain/grades/rules';
import {
  shortSemesterName,
  trendAxis,
  trendLines,
  type TrendPoint,
} from '../../../domain/grades/trend';
import { paletteStyles, usePalette } from '../../../hooks/usePalette';
import { loadCanvas } from './loadCanvas';

const TrendCanvas = lazy(loadCanvas);

const AXIS_WIDTH = 22;
const TOP = 22;
const PLOT_HEIGHT = 130;
const BOTTOM = TOP + PLOT_HEIGHT;
/** With many semesters, only as many are labelled as have this much space. */
const LABEL_WIDTH = 26;

/** Skia draws the line. The labels are ordinary text, so no font has to be loaded into it. */
export const TrendChart = memo(function TrendChart({
  points,
  rules,
}: {
  points: readonly TrendPoint[];
  rules: GradingRules;
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const { low, high, ticks } = trendAxis(
    points.map(({ gpa }) => gpa),
    rules,
  );
  const yOf = (gpa: number): number => TOP + (PLOT_HEIGHT * (high - gpa)) / (high - low);
  const pitch = (width - AXIS_WIDTH) / points.length;
  const dots = points.map((point, index) => ({
    ...point,
    x: AXIS_WIDTH + pitch * (index + 0.5),
    y: yOf(point.gpa),
    // A value goes on the side of its point that the line leaves free.
    below: 2 * point.gpa < (points[index - 1] ?? point).gpa + (points[index + 1] ?? point).gpa,
  }));
  const every = Math.ceil(LABEL_WIDTH / pitch);
  const labelled =
    width > 0 ? dots.filter((_, index) => (dots.length - 1 - index) % every === 0) : [];
  const labelWidth = pitch * every;

  return (
    <View
      testID="trend-chart"
      accessible
      role="img"
      aria-label={`GPA per semester. ${trendLines(points).join(', ')}`}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {ticks.map((tick) => (
        <View key={tick} style={[styles.tick, { top: yOf(tick) }]}>
          <AppText ink="muted" allowFontScaling={false} style={[styles.label, styles.axis]}>
            {pointsText(tick)}
          </AppText>
        </View>
      ))}
      {width > 0 && (
        <Suspense>
          <TrendCanvas
            lines={[{ points: dots, color: palette.accent, dotRadius: Math.min(4, pitch / 3) }]}
            width={width}
            height={BOTTOM + 6}
          />
        </Suspense>
      )}
      {labelled.map(({ id, x, y, gpaText: value, name, below }) => (
        <View key={id} style={[styles.slot, { left: x - labelWidth / 2, width: labelWidth }]}>
          <AppText
            allowFontScaling={false}
            style={[styles.label, styles.value, { top: below ? y + 6 : y - 19 }]}
          >
            {value}
          </AppText>
          <AppText
            ink="muted"
            allowFontScaling={false}
            numberOfLines={2}
            style={[styles.label, styles.name]}
          >
            {shortSemesterName(name)}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const useStyles = paletteStyles((palette) => ({
  chart: { height: BOTTOM + 46 },
  tick: {
    position: 'absolute',
    left: AXIS_WIDTH,
    right: 0,
    height: 1,
    backgroundColor: palette.line,
  },
  slot: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center' },
  label: { position: 'absolute', fontSize: 10, lineHeight: 13, textAlign: 'center' },
  axis: { left: -AXIS_WIDTH, top: -6 },
  value: { fontWeight: '700', borderRadius: 3, backgroundColor: palette.card },
  name: { top: BOTTOM + 20, width: '100%' },
}));
