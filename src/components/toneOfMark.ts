import type { Tone } from '../constants/palettes';
import { letterOf, type Mark } from '../domain/document/marks';
import { shareOfBest, type GradingRules } from '../domain/scales/rules';

/** By the grade's place between worst and best, which puts the A's, the B's and the rest apart on 4.0. */
export function toneOfMark(mark: Mark, rules: GradingRules): Tone {
  if (mark === 'pass') return 'good';
  if (mark === 'fail') return 'bad';
  const grade = rules.byLetter.get(letterOf(mark) ?? '');
  if (!grade) return 'muted';
  if (!grade.earnsCredit) return 'bad';
  const share = shareOfBest(grade, rules);
  if (share >= 0.85) return 'good';
  return share >= 0.6 ? 'accent' : 'caution';
}
