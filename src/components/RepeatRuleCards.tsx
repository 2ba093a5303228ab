import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../constants/metrics';
import { changeRepeat } from '../domain/document/repeats';
import { REPEAT_RULES } from '../domain/document/schema';
import { attemptsAt, standingsOf } from '../domain/grades/standing';
import { attemptText, RULE_NAMES } from '../domain/grades/standingText';
import { cumulativeTotals } from '../domain/grades/totals';
import { displayName } from '../domain/values/userText';
import { paletteStyles } from '../hooks/usePalette';
import type { Doc, RepeatRule } from '../types/document';
import { AppText } from './UI/AppText';
import { Icon } from './UI/Icon';
import { Column, Row } from './UI/Stack';
import { Tap } from './UI/Tap';

const DETAILS: Record<RepeatRule, string> = {
  latest: 'It replaces the others.',
  best: 'It replaces the others.',
  average: 'All are in the GPA. Credit comes once.',
  each: 'All are in the GPA, and all earn credit.',
};

const MAX_ATTEMPTS_LISTED = 8;

interface Props {
  doc: Doc;
  code: string;
  chosen: RepeatRule | undefined;
  onChoose: (rule: RepeatRule) => void;
}

/** A repeated course's attempts, and a card for each rule with the figures that it gives. */
export function RepeatRuleCards({ doc, code, chosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const attempts = attemptsAt(doc, code);
  return (
    <Column role="radiogroup" aria-label={`Which ${displayName(code)} counts`}>
      <AppText kind="small" ink="muted">
        {attempts
          .slice(-MAX_ATTEMPTS_LISTED)
          .map((attempt) => attemptText(doc, attempt))
          .join('\n')}
      </AppText>
      {REPEAT_RULES.map((rule) => {
        const ruled = changeRepeat(doc, code, { counts: rule });
        const { gpaText, earned } = cumulativeTotals(ruled);
        const isFullYear =
          rule === 'latest' &&
          attempts.some((attempt) => standingsOf(ruled).of(attempt) === 'continues');
        const detail = isFullYear
          ? 'Also for a full-year course, with one grade in its last term.'
          : DETAILS[rule];
        const isChosen = rule === chosen;
        return (
          <Tap
            key={rule}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${RULE_NAMES[rule]}. ${detail} GPA ${gpaText}, ${earned} earned`}
            testID={`repeat-${rule}`}
            onPress={() => onChoose(rule)}
            style={[styles.card, isChosen && styles.chosen]}
          >
            <View style={styles.words}>
              <Row gap="xs">
                <AppText kind="strong" ink={isChosen ? 'accent' : 'text'} style={styles.name}>
                  {RULE_NAMES[rule]}
                </AppText>
                {isChosen && <Icon name="checkmark-circle" size={18} ink="accent" />}
              </Row>
              <AppText kind="tiny" ink="muted">
                {detail}
              </AppText>
            </View>
            <View style={styles.figures}>
              <AppText kind="figure" ink="accent" testID={`repeat-${rule}-gpa`}>
                {gpaText}
              </AppText>
              <AppText kind="tiny" ink="muted">{`${earned} earned`}</AppText>
            </View>
          </Tap>
        );
      })}
    </Column>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  name: { flexShrink: 1 },
  figures: { alignItems: 'flex-end' },
}));
