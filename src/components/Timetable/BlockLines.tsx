import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

/** Platforms break a word that is wider than its line, which leaves "Printmakin" over "g". */
const LONG_WORD = /[a-z/]{11}/i;

interface Props {
  text: string;
  maxLines: number;
  lineHeight: number;
  boxStyle: ViewStyle;
  textStyle: StyleProp<TextStyle>;
}

/** Wrapped text. Where it has a long word, each word is set by itself, to be cut and not broken. */
export function BlockLines({ text, maxLines, lineHeight, boxStyle, textStyle }: Props): ReactNode {
  const box = [styles.box, boxStyle, { maxHeight: maxLines * lineHeight }];
  if (!LONG_WORD.test(text)) {
    return (
      <Text allowFontScaling={false} numberOfLines={maxLines} style={[box, textStyle]}>
        {text}
      </Text>
    );
  }
  return (
    <View style={[box, styles.words]}>
      {text.split(' ').map((word, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.word, textStyle]}
        >
          {word}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 0, overflow: 'hidden' },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', columnGap: 2.5 },
  word: { maxWidth: '100%' },
});
