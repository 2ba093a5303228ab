import type { ReactNode } from 'react';
import { radius, space, TOUCH } from '../constants/metrics';
import type { Tone } from '../constants/palettes';
import { letterOf, type Mark } from '../domain/grades/outcome';
import { shareOfMaximum, type GradingRules } from '../domain/grades/rules';
import { paletteStyles, usePalette } from '../hooks/usePalette';
import { AppText } from './UI/AppText';
import { Tap } from './UI/Tap';

/** By the grade's share of the maximum, which puts the A's, the B's and the rest apart on 4.0. */
export function toneOfMark(mark: Mark, rules: GradingRules): Tone {
  if (mark === 'pass') return 'good';
  if (mark === 'fail') return 'bad';
  const grade = rules.byLetter.get(letterOf(mark) ?? '');
  if (!grade) return 'muted';
  if (!grade.earnsCredit) return 'bad';
  const share = shareOfMaximum(grade, rules);
  if (share >= 0.85) return 'good';
  return share >= 0.6 ? 'accent' : 'caution';
}

interface Props {
  /** Null draws a dashed badge that says `blankText`. */
  text: string | null;
  blankText: string;
  caption?: string;
  tone: Tone;
  spoken: string;
  onPress: () => void;
}

export function MarkBadge({ text, blankText, caption, tone, spoken, onPress }: Props): ReactNode {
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
      <AppText kind={text === null ? 'tiny' : 'figure'} ink={tone}>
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
