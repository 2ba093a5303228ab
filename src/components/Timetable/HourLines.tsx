import { Fragment, memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { hourText, type Times } from '../../domain/timetable/timeText';
import { paletteStyles } from '../../hooks/usePalette';
import { GUTTER, RIGHT_MARGIN } from './geometry';

/** The hours down the side of the grid, and a rule across it at each. One view's two borders rule two hours. */
export const HourLines = memo(function HourLines({
  startMinutes,
  endMinutes,
  hourHeight,
  use24Hour,
}: Times & { hourHeight: number; use24Hour: boolean }): ReactNode {
  const styles = useStyles();
  const last = (endMinutes - startMinutes) / 60;
  return Array.from({ length: last + 1 }, (_, hours) => {
    const top = { top: hours * hourHeight };
    return (
      <Fragment key={hours}>
        <Text allowFontScaling={false} aria-hidden style={[styles.hour, top]}>
          {hourText(startMinutes + 60 * hours, use24Hour)}
        </Text>
        {hours % 2 === 0 && (
          <View
            style={[
              styles.rule,
              top,
              hours < last && [styles.twoRules, { height: hourHeight + 1 }],
            ]}
          />
        )}
      </Fragment>
    );
  });
});

const useStyles = paletteStyles((palette) => ({
  hour: {
    position: 'absolute',
    left: 0,
    width: GUTTER - 3,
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
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  twoRules: { borderBottomWidth: 1 },
}));
