import type { ReactNode } from 'react';
import { NoteButton } from '../../../components/UI/NoteButton';
import { unsettledRepeats } from '../../../domain/grades/standing';
import { displayName } from '../../../domain/values/userText';
import { counted } from '../../../domain/values/wording';
import { askAboutRepeat } from '../../../state/repeats';
import type { Doc } from '../../../types/document';

/** One row, for the first repeat that has no rule yet. */
export function UnsettledRepeat({ doc }: { doc: Doc }): ReactNode {
  const [attempts, ...others] = unsettledRepeats(doc).values();
  const code = attempts?.[0]?.code;
  if (code === undefined) return null;
  const more = others.length > 0 ? ` Then ${counted(others.length, 'more course')}.` : '';
  return (
    <NoteButton
      testID="unsettled-repeat"
      icon="repeat"
      tone="caution"
      title={`Which ${displayName(code)} counts?`}
      detail={`Each attempt does until you choose.${more}`}
      onPress={() => askAboutRepeat(code)}
    />
  );
}
