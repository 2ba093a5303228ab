import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, TOUCH } from '../../constants/metrics';
import type { Tone } from '../../constants/palettes';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Tap } from './Tap';

interface Props {
  /** Null draws a quiet badge that says `blankText`. */
  text: string | null;
  blankText: string;
  caption?: string;
  tone: Tone;
  spoken: string;
  onPress: () => void;
}

export function BadgeButton({ text, blankText, caption, tone, spoken, onPress }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Tap
      aria-label={spoken}
      onPress={onPress}
      style={[styles.badge, { backgroundColor: palette[`${tone}Tint`] }]}
    >
      <AppText kind={text === null ? 'tiny' : 'figure'} ink={tone} centered>
        {text ?? blankText}
      </AppText>
      {caption && (
        <AppText kind="tiny" ink={tone}>
          {caption}
        </AppText>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: TOUCH + 8,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
});
