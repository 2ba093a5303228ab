import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';
import { AnswerBox } from '../../../components/UI/AnswerBox';
import { useReveal } from '../../../components/UI/Scroller';
import type { Plan } from '../../../domain/grades/planner';
import { letterText } from '../../../domain/scales/rules';
import { counted } from '../../../domain/values/wording';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';

const TONES = { needed: 'accent', secured: 'good', unreachable: 'caution' } as const;

/** A sentence, of which one part can be a figure with a test ID of its own. */
type Sentence = [before: string, figure?: string, after?: string];

interface Answer {
  plan: Plan;
  plannedCredits: number;
  lowerIsBetter: boolean;
}

function wording({
  plan,
  plannedCredits,
  lowerIsBetter,
}: Answer): [headline: Sentence, detail: Sentence] {
  const credits = counted(plannedCredits, 'credit');
  switch (plan.verdict) {
    case 'secured':
      return [
        ['Already secured'],
        [
          `Any grades in the next ${credits} keep you at or ${lowerIsBetter ? 'below' : 'above'} it.`,
        ],
      ];
    case 'unreachable':
      return [
        ['Not reachable'],
        [`Top grades in the next ${credits} would bring you to ${plan.best}.`],
      ];
    case 'needed':
      return [
        [`Average ${plan.qualifier}`, plan.points],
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

export const planText = (answer: Answer): string =>
  wording(answer)
    .map((sentence) => sentence.join(''))
    .join('. ');

export function PlanResult(answer: Answer): ReactNode {
  const { plan } = answer;
  const tone = TONES[plan.verdict];
  const [headline, detail] = wording(answer);
  // The answer comes as one types, so it must not sit under the keyboard.
  const view = useRef<View>(null);
  const reveal = useReveal();
  const onShow = useIsFocused();
  const typing = useKeyboardShown() && onShow;
  useEffect(() => {
    if (typing) reveal(view.current);
  }, [typing, reveal, plan]);

  return (
    <AnswerBox
      ref={view}
      testID="planner-result"
      tone={tone}
      headline={withFigure(headline, { testID: 'planner-points' })}
      detail={withFigure(detail, { testID: 'planner-letter', style: styles.letter })}
    />
  );
}

const styles = StyleSheet.create({
  letter: { fontWeight: '700' },
});
