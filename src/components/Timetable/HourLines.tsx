import { Fragment, memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { hourText, type Times } from '../../domain/timetable/timeText';
import { paletteStyles } from '../../hooks/usePalette';
import { GUTTER, heightOf, RIGHT_MARGIN } from './geometry';

/** The hours down the side of the grid, and a rule across it at each. */
export const HourLines = memo(function HourLines({
  startMinutes,
  endMinutes,
  use24Hour,
}: Times & { use24Hour: boolean }): ReactNode {
  const styles = useStyles();
  return Array.from({ length: (endMinutes - startMinutes) / 60 + 1 }, (_, hours) => {
    const top = { top: heightOf(60 * hours) };
    return (
      <Fragment key={hours}>
        <Text allowFontScaling={false} aria-hidden style={[styles.hour, top]}>
          {hourText(startMinutes + 60 * hours, use24Hour)}
        </Text>
        <View style={[styles.rule, top]} />
      </Fragment>
    );
  });
});

const useStyles = paletteStyles((palette) => ({
  hour: {
    position: 'absolute',
    left: 0,
    width: GUTTER - 2,
    marginTop: -7,
    fontSize: 10,
    lineHeight: 14,
    textAlign: 'right',
    color: palette.muted,
  },
  rule: {
    position: 'absolute',
    left: GUTTER,
    right: RIGHT_MARGIN,
    height: 1,
    backgroundColor: palette.line,
  },
}));
