import type { ReactNode } from 'react';
import { radius, space, TOUCH } from '../../constants/metrics';
import type { Tone } from '../../constants/palettes';
import { paletteStyles, usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Tap } from './Tap';

interface Props {
  /** Null draws a dashed badge that says `blankText`. */
  text: string | null;
  blankText: string;
  caption?: string;
  tone: Tone;
  spoken: string;
  onPress: () => void;
}

export function BadgeButton({ text, blankText, caption, tone, spoken, onPress }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tap
      aria-label={spoken}
      onPress={onPress}
      style={[
        styles.badge,
        text === null ? styles.blank : { backgroundColor: palette[`${tone}Tint`] },
      ]}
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

const useStyles = paletteStyles((palette) => ({
  badge: {
    minWidth: TOUCH + 8,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.outline },
}));
