import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { useReveal } from '../../../components/UI/Scroller';
import { radius, space } from '../../../constants/metrics';
import { counted, hundredthsText } from '../../../domain/numbers';
import type { Plan } from '../../../domain/planner';
import { letterText } from '../../../domain/scales';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { usePalette } from '../../../hooks/usePalette';

const TONES = { needed: 'accent', secured: 'good', unreachable: 'caution' } as const;

function wording(plan: Plan, credits: string): [ReactNode, ReactNode] {
  switch (plan.verdict) {
    case 'secured':
      return ['Already secured', `Any grades in the next ${credits} keep you at or above it.`];
    case 'unreachable':
      return [
        'Not reachable',
        `Top grades in the next ${credits} would bring you to ${plan.justUnder ? 'just under ' : ''}${hundredthsText(plan.best)}.`,
      ];
    case 'needed':
      return [
        <>
          Average {plan.justOver && 'just over '}
          <Text testID="planner-points">{hundredthsText(plan.points)}</Text>
        </>,
        <>
          Straight{' '}
          <Text testID="planner-letter" style={styles.letter}>
            {letterText(plan.letter)}
          </Text>{' '}
          grades in the next {credits} would do it.
        </>,
      ];
  }
}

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
      aria-live="polite"
      style={[styles.box, { backgroundColor: palette[`${tone}Tint`] }]}
    >
      <AppText kind="title" ink={tone} maxFontSizeMultiplier={1.6}>
        {headline}
      </AppText>
      <AppText kind="small">{detail}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.xs, padding: space.md, borderRadius: radius.control },
  letter: { fontWeight: '700' },
});
