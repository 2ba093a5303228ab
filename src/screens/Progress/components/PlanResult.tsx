import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { useReveal } from '../../../components/UI/Scroller';
import { radius, space } from '../../../constants/metrics';
import { counted } from '../../../domain/document/numbers';
import type { Plan } from '../../../domain/grades/planner';
import { letterText } from '../../../domain/grades/rules';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { usePalette } from '../../../hooks/usePalette';

const TONES = { needed: 'accent', secured: 'good', unreachable: 'caution' } as const;

/** A sentence, of which one part can be a figure with a test ID of its own. */
type Sentence = [before: string, figure?: string, after?: string];

function wording(plan: Plan, credits: string): [headline: Sentence, detail: Sentence] {
  switch (plan.verdict) {
    case 'secured':
      return [['Already secured'], [`Any grades in the next ${credits} keep you at or above it.`]];
    case 'unreachable': {
      const best = `${plan.justUnder ? 'just under ' : ''}${plan.best}`;
      return [['Not reachable'], [`Top grades in the next ${credits} would bring you to ${best}.`]];
    }
    case 'needed':
      return [
        [`Average ${plan.justOver ? 'just over ' : ''}`, plan.points],
        ['Straight ', letterText(plan.letter), ` grades in the next ${credits} would do it.`],
      ];
  }
}

function withFigure([before, figure, after]: Sentence, props: TextProps): ReactNode {
  return (
    <>
      {before}
      {figure && <Text {...props}>{figure}</Text>}
      {after}
    </>
  );
}

export const planText = (plan: Plan, credits: number): string =>
  wording(plan, counted(credits, 'credit'))
    .map((sentence) => sentence.join(''))
    .join('. ');

export function PlanResult({ plan, credits }: { plan: Plan; credits: number }): ReactNode {
  const palette = usePalette();
  const tone = TONES[plan.verdict];
  const [headline, detail] = wording(plan, counted(credits, 'credit'));
  // The answer comes as one types, so it must not sit under the keyboard.
  const view = useRef<View>(null);
  const reveal = useReveal();
  const onShow = useIsFocused();
  const typing = useKeyboardShown() && onShow;
  useEffect(() => {
    if (typing) reveal(view.current);
  }, [typing, reveal, plan]);

  return (
    <View
      ref={view}
      testID="planner-result"
      accessible
      role="status"
      style={[styles.box, { backgroundColor: palette[`${tone}Tint`] }]}
    >
      <AppText kind="title" ink={tone} maxFontSizeMultiplier={1.6}>
        {withFigure(headline, { testID: 'planner-points' })}
      </AppText>
      <AppText kind="small">
        {withFigure(detail, { testID: 'planner-letter', style: styles.letter })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.xs, padding: space.md, borderRadius: radius.control },
  letter: { fontWeight: '700' },
});
