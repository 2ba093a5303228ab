import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { ActionChip } from '../../../components/UI/Chips';
import { Row } from '../../../components/UI/Stack';
import { withChoice } from '../../../domain/importing/choices';
import type { UnusedLine } from '../../../domain/reading/transcript';
import { displayText } from '../../../domain/values/userText';
import { counted } from '../../../domain/values/wording';
import { Fold } from '../components/PlanCard';
import type { ReviewProps } from './useReview';

const MAX_SHOWN = 100;
/** So few are shown at once, since they are the likeliest sign of a wrong reading. */
const MAX_SHOWN_AT_ONCE = 3;

const REASONS = {
  unread: "Couldn't be read",
  audit: 'An audit, which has no credit',
  listedTwice: 'Listed twice',
};

interface Entry {
  key: string;
  text: string;
  note?: string;
}

export function UnusedLines({ review: { draft }, setChoices }: ReviewProps): ReactNode {
  const entryOf = ({ course, text, reason }: UnusedLine): Entry => ({
    key: course.key,
    text,
    note: reason ? REASONS[reason] : undefined,
  });
  const courseLike = draft.unused.filter(({ reason }) => reason);
  const others = draft.unused.filter(({ reason }) => !reason);

  const listOf = (entries: readonly Entry[], action: string): ReactNode =>
    entries.slice(0, MAX_SHOWN).map(({ key, text, note }) => (
      <Row key={key} wrap>
        <AppText kind="small" style={styles.line}>
          {displayText(text)}
          {note && <AppText kind="small" ink="muted">{`\n${note}`}</AppText>}
        </AppText>
        <ActionChip
          label={action}
          spoken={`${action}: ${displayText(text)}`}
          onPress={() =>
            setChoices((old) => ({
              ...old,
              courses: withChoice(old.courses, key, { isUsed: true }),
            }))
          }
        />
      </Row>
    ));

  return (
    <>
      {courseLike.length > 0 && (
        <Fold
          testID="paste-unread"
          ink="caution"
          title={`${counted(courseLike.length, 'line')} not used`}
          startsOpen={courseLike.length <= MAX_SHOWN_AT_ONCE}
        >
          {() => listOf(courseLike.map(entryOf), 'Make it a course')}
        </Fold>
      )}
      {draft.leftOut.length > 0 && (
        <Fold title={`${counted(draft.leftOut.length, 'course')} left out by you`}>
          {() =>
            listOf(
              draft.leftOut.map(({ key, code, title }) => ({ key, text: `${code} ${title}` })),
              'Put it back',
            )
          }
        </Fold>
      )}
      {others.length > 0 && (
        <Fold ink="muted" title="Other lines in the text">
          {() => listOf(others.map(entryOf), 'Make it a course')}
        </Fold>
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
