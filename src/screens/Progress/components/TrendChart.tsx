import { lazy, type ReactNode, Suspense, useState } from 'react';
import { Text, View } from 'react-native';
import { axisName, trendAxis, type TrendPoint } from '../../../domain/grades/trend';
import { type GradingRules, pointsText } from '../../../domain/scales/rules';
import { paletteStyles, usePalette } from '../../../hooks/usePalette';
import { loadCanvas } from './loadCanvas';

const TrendCanvas = lazy(loadCanvas);

const AXIS_WIDTH = 26;
const MIN_LABEL_WIDTH = 32;
const TOP = 8;
const PLOT_HEIGHT = 130;
const BOTTOM = TOP + PLOT_HEIGHT;

/** On a phone, Skia draws the lines. The labels are ordinary text, so no font has to be loaded into it. */
export function TrendChart({
  points,
  rules,
}: {
  points: readonly TrendPoint[];
  rules: GradingRules;
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const terms = points.map(({ term }) => term.value);
  const cumulatives = points.map(({ cumulative }) => cumulative?.value);
  const { bottom, top, ticks } = trendAxis(
    [...terms, ...cumulatives.filter((gpa) => gpa !== undefined)],
    rules,
  );
  const yOf = (gpa: number): number => TOP + (PLOT_HEIGHT * (top - gpa)) / (top - bottom);
  const pitch = (width - AXIS_WIDTH) / points.length;
  const xOf = (index: number): number => AXIS_WIDTH + pitch * (index + 0.5);
  // Where the names don't all fit, the latest is among those that show.
  const labelEvery = Math.max(1, Math.ceil(MIN_LABEL_WIDTH / pitch));
  const labelWidth = Math.max(0, pitch * labelEvery);
  const plotted = (gpas: readonly (number | undefined)[]): { x: number; y: number }[] =>
    gpas.flatMap((gpa, index) => (gpa === undefined ? [] : { x: xOf(index), y: yOf(gpa) }));
  const lines = [
    { points: plotted(cumulatives), color: palette.caution, dotRadius: 1 },
    { points: plotted(terms), color: palette.accent, dotRadius: 4 },
  ];

  return (
    <View
      testID="trend-chart"
      accessible
      role="img"
      aria-label={`GPA per semester${rules.lowerIsBetter ? ', where lower is better' : ''}. ${points.map(({ name, term }) => `${name}: ${term.text}`).join(', ')}`}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {ticks.map((tick) => (
        <View key={tick} style={[styles.tick, { top: yOf(tick) }]}>
          <Text allowFontScaling={false} style={[styles.label, styles.axis]}>
            {pointsText(tick)}
          </Text>
        </View>
      ))}
      {width > 0 && (
        <Suspense>
          <TrendCanvas lines={lines} width={width} height={BOTTOM + 6} />
        </Suspense>
      )}
      {points.map(
        ({ id, name }, index) =>
          (points.length - 1 - index) % labelEvery === 0 && (
            <Text
              key={id}
              allowFontScaling={false}
              numberOfLines={2}
              style={[
                styles.label,
                styles.name,
                { left: xOf(index) - labelWidth / 2, width: labelWidth },
              ]}
            >
              {axisName(name)}
            </Text>
          ),
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  chart: { height: BOTTOM + 34 },
  tick: {
    position: 'absolute',
    left: AXIS_WIDTH,
    right: 0,
    height: 1,
    backgroundColor: palette.line,
  },
  label: { fontSize: 10, lineHeight: 13, color: palette.muted },
  axis: { position: 'absolute', left: -AXIS_WIDTH, top: -6 },
  name: { position: 'absolute', top: BOTTOM + 8, textAlign: 'center' },
}));
