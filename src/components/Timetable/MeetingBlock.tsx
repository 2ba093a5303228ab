import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';
import { Icon } from '../../../components/UI/Icon';
import { Tap } from '../../../components/UI/Tap';
import { inkOn } from '../../../domain/document/swatches';
import type { Block } from '../../../domain/timetable/grid';
import { spokenMeeting, type TimetableMeeting } from '../../../domain/timetable/meetings';
import { paletteStyles } from '../../../hooks/usePalette';
import { useIs24Hour } from '../../../state/clock';
import { blockText, lineHeightOf, WARNING_SIZE } from './blockText';
import { heightOf } from './geometry';

interface Props {
  block: Block<TimetableMeeting>;
  gridStart: number;
  dayWidth: number;
}

export function MeetingBlock({ block, gridStart, dayWidth }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const use24Hour = useIs24Hour();
  const { item: meeting, lane, span, lanes } = block;
  const color = inkOn(meeting.course.color);
  const height = heightOf(block.bottom - block.top);
  const width = (dayWidth * span) / lanes;
  const { lines, sideways, warningBeside } = blockText(meeting, width, height, use24Hour);
  // Laid out along the block's height, then turned about its own centre.
  const turn = (thickness: number): TextStyle => ({
    position: 'absolute',
    width: sideways,
    maxWidth: sideways,
    left: (width - 2 - sideways) / 2,
    top: height - 3 - (sideways + thickness) / 2,
    transform: [{ rotate: '90deg' }],
  });

  return (
    <Tap
      testID={`meeting-block-${meeting.id}`}
      aria-label={spokenMeeting(meeting, use24Hour)}
      onPress={() => navigation.navigate('CourseDetail', { courseId: meeting.course.id })}
      style={[
        styles.block,
        sideways > 0 && styles.narrow,
        warningBeside && styles.across,
        {
          top: heightOf(block.top - gridStart),
          height,
          left: `${(100 * lane) / lanes}%`,
          width: `${(100 * span) / lanes}%`,
          backgroundColor: meeting.course.color,
        },
      ]}
    >
      {meeting.clashes && (
        <Icon name="warning" size={WARNING_SIZE} color={color} testID="overlap-warning" />
      )}
      {lines.map(({ text, count, fontSize }, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={count}
          style={[
            warningBeside && styles.beside,
            index === 0 && styles.code,
            { color, fontSize, lineHeight: lineHeightOf(fontSize) },
            sideways > 0 && turn(count * lineHeightOf(fontSize)),
          ]}
        >
          {text}
        </Text>
      ))}
    </Tap>
  );
}

const useStyles = paletteStyles((palette) => ({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingHorizontal: 2,
    paddingVertical: 2,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: palette.ground,
  },
  narrow: { alignItems: 'center', paddingHorizontal: 0, borderRadius: 5 },
  across: { flexDirection: 'row', alignItems: 'center' },
  beside: { flexShrink: 1 },
  code: { fontWeight: '700' },
}));
