import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/metrics';
import type { Tone } from '../../constants/palettes';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';

interface Props {
  tone: Tone;
  headline: ReactNode;
  detail: ReactNode;
  testID: string;
  ref?: Ref<View>;
  children?: ReactNode;
}

/** A verdict on the numbers around it. */
export function AnswerBox({ tone, headline, detail, children, ...view }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View
      {...view}
      accessible
      role="status"
      style={[styles.box, { backgroundColor: palette[`${tone}Tint`] }]}
    >
      <AppText kind="title" ink={tone} maxFontSizeMultiplier={1.6}>
        {headline}
      </AppText>
      <AppText kind="small">{detail}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.xs, padding: space.md, borderRadius: radius.control },
});
