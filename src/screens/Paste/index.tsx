import { type ReactNode, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { NO_CHOICES, type Stamp, withRole } from '../../domain/importing/choices';
import { pastedTextProblem } from '../../domain/reading/pastedText';
import { readTranscript, transcriptProblem } from '../../domain/reading/readTranscript';
import type { Role } from '../../domain/reading/roles';
import type { Transcript } from '../../domain/reading/transcript';
import { rulesOf } from '../../domain/scales/rules';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToday } from '../../state/clock';
import { currentDoc } from '../../state/document';
import { savePlan } from '../../state/paste';
import { newId } from '../../utils/newId';
import { PasteForm } from './components/PasteForm';
import { TranscriptReview } from './transcript/TranscriptReview';

export function Paste(): ReactNode {
  const today = useToday();
  const [stamp] = useState<Stamp>(() => ({ id: newId(), today, time: Date.now() }));
  const [text, setText] = useState('');
  const [transcript, setTranscript] = useState<Transcript | null>(null);
  const [choices, setChoices] = useState(NO_CHOICES);
  const finish = useLeaveGuard(transcript !== null || text.trim() !== '');

  function read(source: string, roles = choices.roles): string | null {
    const rules = rulesOf(currentDoc().settings);
    const problem = pastedTextProblem(source);
    if (problem) return problem;
    const reading = readTranscript(source, rules, stamp.today, roles);
    if (!reading.ok) return reading.problem;
    const refusal = transcriptProblem(reading.value, rules);
    // Roles that were chosen for another text are no reason to refuse this one.
    if (refusal) return roles.size > 0 ? read(source, NO_CHOICES.roles) : refusal;
    Keyboard.dismiss();
    setChoices((old) => ({ ...old, roles }));
    setTranscript(reading.value);
    return null;
  }

  const chooseRole = useCallback(
    (columnId: string, role: Role): void => {
      const roles = withRole(choices.roles, columnId, role);
      const reading = readTranscript(text, rulesOf(currentDoc().settings), stamp.today, roles);
      setChoices((old) => ({ ...old, roles }));
      if (reading.ok) setTranscript(reading.value);
    },
    [choices.roles, stamp, text],
  );

  return transcript ? (
    <TranscriptReview
      transcript={transcript}
      stamp={stamp}
      choices={choices}
      setChoices={setChoices}
      onChooseRole={chooseRole}
      onBackToText={() => setTranscript(null)}
      onSave={(plan, message) => finish(() => savePlan(plan, message))}
    />
  ) : (
    <PasteForm text={text} onChangeText={setText} onRead={read} />
  );
}
