import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { spokenOccurrence, type Occurrence } from '../../domain/timetable/meetings';
import { usePalette } from '../../hooks/usePalette';
import { Icon } from '../UI/Icon';
import { Tap } from '../UI/Tap';
import { blockColors } from './blockColors';
import { BlockLines } from './BlockLines';
import { blockText, EDGE, LINE_HEIGHTS, PADDING_TOP, textSpace, WARNING_SIZE } from './blockText';

const MAX_DETAIL_LINES = 4;

interface Props {
  occurrence: Occurrence;
  frame: { top: number; left: number; width: number; height: number };
  isDayOff: boolean;
  use24Hour: boolean;
  onPress?: (occurrence: Occurrence) => void;
}

export function MeetingBlock({
  occurrence,
  frame,
  isDayOff,
  use24Hour,
  onPress,
}: Props): ReactNode {
  const { isHeld, clashes } = occurrence;
  const { fill, ink, quietInk } = blockColors(occurrence, usePalette());
  const { heading, detail, foot } = blockText(occurrence, isDayOff);
  const { size, lines, paddingBottom } = textSpace(frame.width, frame.height, clashes);
  const detailLines = size === 'lane' ? 0 : Math.min(MAX_DETAIL_LINES, lines - (foot ? 2 : 1));

  const headingOn = (count: number): ReactNode => (
    <Text
      allowFontScaling={false}
      numberOfLines={count}
      style={[type[size], styles.heading, !isHeld && styles.struck, { color: ink }]}
    >
      {heading}
    </Text>
  );

  function sideways(): ReactNode {
    // Laid out along the block's height, then turned about its own centre.
    const [length, thickness] = [lines * LINE_HEIGHTS.sideways, frame.width];
    const shift = (length - thickness) / 2;
    return (
      <View
        style={[
          styles.turned,
          { width: length, height: thickness, left: -shift, top: shift + PADDING_TOP },
        ]}
      >
        {headingOn(Math.max(1, Math.floor(thickness / LINE_HEIGHTS.sideways)))}
      </View>
    );
  }

  const upright = (): ReactNode => (
    <>
      {headingOn(lines)}
      {detail !== '' && detailLines > 0 && (
        <BlockLines
          text={detail}
          maxLines={detailLines}
          lineHeight={LINE_HEIGHTS[size]}
          boxStyle={styles.detail}
          textStyle={[type[size], { color: ink }]}
        />
      )}
      {foot !== null && lines > 1 && (
        <BlockLines
          text={foot}
          maxLines={lines - 1}
          lineHeight={LINE_HEIGHTS[size]}
          boxStyle={styles.foot}
          textStyle={[type[size], size === 'wide' && styles.wideFoot, { color: quietInk }]}
        />
      )}
    </>
  );

  const props = {
    testID: `meeting-block-${occurrence.id}`,
    'aria-label': spokenOccurrence(occurrence, use24Hour),
    style: [
      styles.block,
      size === 'wide' && styles.wide,
      size === 'narrow' && styles.narrow,
      isHeld ? styles.held : styles.hollow,
      frame.height < EDGE + LINE_HEIGHTS[size] && styles.thin,
      { ...frame, paddingBottom, backgroundColor: fill, borderColor: occurrence.course.color },
    ],
    children: (
      <>
        {size === 'sideways' ? sideways() : upright()}
        {clashes && (
          <View style={styles.warning}>
            <Icon name="warning" size={WARNING_SIZE} color={ink} testID="overlap-warning" />
          </View>
        )}
      </>
    ),
  };
  return onPress ? (
    <Tap {...props} onPress={() => onPress(occurrence)} />
  ) : (
    <View {...props} accessible role="img" />
  );
}

const type = StyleSheet.create({
  wide: { fontSize: 11, lineHeight: LINE_HEIGHTS.wide },
  narrow: { fontSize: 10, lineHeight: LINE_HEIGHTS.narrow, letterSpacing: -0.15 },
  lane: { fontSize: 9, lineHeight: LINE_HEIGHTS.lane, letterSpacing: -0.2, textAlign: 'center' },
  sideways: { fontSize: 9, lineHeight: LINE_HEIGHTS.sideways },
});

const styles = StyleSheet.create({
  block: { position: 'absolute', overflow: 'hidden', borderRadius: 4 },
  wide: { paddingLeft: 4, paddingRight: 2, borderRadius: 7 },
  narrow: { paddingLeft: 3, paddingRight: 1, borderRadius: 6 },
  held: { borderTopWidth: EDGE, paddingTop: PADDING_TOP },
  // Its two borders and padding add up to a held block's, so that both have the same lines.
  hollow: { borderWidth: 1, paddingTop: EDGE + PADDING_TOP - 2 },
  thin: { justifyContent: 'center', borderTopWidth: 1, paddingTop: 0, borderRadius: 3 },
  heading: { fontWeight: '700' },
  struck: { textDecorationLine: 'line-through' },
  detail: { flex: 1 },
  foot: { flexShrink: 1, marginTop: 'auto' },
  wideFoot: { fontSize: 10 },
  turned: { position: 'absolute', justifyContent: 'center', transform: [{ rotate: '90deg' }] },
  warning: { position: 'absolute', right: 1, bottom: 0 },
});
