import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { inkOn } from '../../domain/document/swatches';
import type { Block } from '../../domain/timetable/grid';
import { spokenOccurrence, type Occurrence } from '../../domain/timetable/meetings';
import { displayText } from '../../domain/values/userText';
import { paletteStyles, usePalette } from '../../hooks/usePalette';
import { Icon } from '../UI/Icon';
import { Tap } from '../UI/Tap';
import { blockText, lineHeightOf, paddingOf, WARNING_SIZE } from './blockText';
import { heightOf } from './geometry';

interface Props {
  block: Block<Occurrence>;
  gridStart: number;
  dayWidth: number;
  use24Hour: boolean;
}

/** A class that is due and not held is drawn as a faded outline. */
export function MeetingBlock({ block, gridStart, dayWidth, use24Hour }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useNavigation();
  const { item: occurrence, lane, span, lanes } = block;
  const { course, isHeld: held } = occurrence;
  const color = held ? inkOn(course.color) : palette.muted;
  const height = heightOf(block.bottom - block.top);
  const width = (dayWidth * span) / lanes;
  const { lines, isSideways } = blockText(occurrence, width, height, use24Hour);
  const texts = lines.map(({ text, fontSize, isCode }, index) => (
    <Text
      key={index}
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        isCode && styles.code,
        !held && isCode && styles.struck,
        { color, fontSize, lineHeight: lineHeightOf(fontSize) },
      ]}
    >
      {`${displayText(text)} `}
    </Text>
  ));
  // Laid out along the block's height, then turned about its own centre.
  const [length, thickness] = [height - 4, width - 2];
  const turned = {
    width: length,
    height: thickness,
    left: (thickness - length) / 2,
    top: (length - thickness) / 2 + 1,
  };

  return (
    <Tap
      testID={`meeting-block-${occurrence.id}`}
      aria-label={spokenOccurrence(occurrence, use24Hour)}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
      style={[
        styles.block,
        paddingOf(width) > 0 ? styles.wide : styles.narrow,
        height < 16 && styles.thin,
        held ? { backgroundColor: course.color } : [styles.faded, { borderColor: course.color }],
        { top: heightOf(block.top - gridStart), height, left: (dayWidth * lane) / lanes, width },
      ]}
    >
      {isSideways ? <View style={[styles.turned, turned]}>{texts}</View> : texts}
      {occurrence.clashes && (
        <View style={styles.warning}>
          <Icon name="warning" size={WARNING_SIZE} color={color} testID="overlap-warning" />
        </View>
      )}
    </Tap>
  );
}

const useStyles = paletteStyles((palette) => ({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingTop: 1,
    borderWidth: 1,
    borderColor: palette.ground,
  },
  wide: { paddingHorizontal: 2, borderRadius: 7 },
  narrow: { alignItems: 'center', borderRadius: 5 },
  thin: { justifyContent: 'center', paddingTop: 0, borderRadius: 3 },
  faded: { borderStyle: 'dashed', backgroundColor: palette.ground },
  turned: { position: 'absolute', justifyContent: 'center', transform: [{ rotate: '90deg' }] },
  warning: { position: 'absolute', right: 1, bottom: 0 },
  code: { fontWeight: '700' },
  struck: { textDecorationLine: 'line-through' },
}));
