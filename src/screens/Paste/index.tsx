import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { DetailScreen } from '../../components/ScreenKinds';
import { Button } from '../../components/UI/Button';
import { Input } from '../../components/UI/Field';
import { Labelled } from '../../components/UI/Labelled';
import { Scroller } from '../../components/UI/Scroller';
import { space } from '../../constants/metrics';
import { rulesOf } from '../../domain/scales/rules';
import { startPasteDraft, type PasteDraft } from '../../domain/transcript/pasteDraft';
import { withPrintedTreatment } from '../../domain/transcript/printedRules';
import { readTranscript, textOfFile } from '../../domain/transcript/read';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToday } from '../../state/clock';
import { currentDoc } from '../../state/document';
import { pickFile, useFileSheet } from '../../state/files';
import { savePaste } from '../../state/transcript';
import { newId } from '../../utils/newId';
import { Review } from './components/Review';

export function Paste(): ReactNode {
  const today = useToday();
  const { busy } = useFileSheet();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();
  const [draft, setDraft] = useState<PasteDraft | null>(null);
  const finish = useLeaveGuard(draft !== null || text.trim() !== '');

  function read(source: string): void {
    const doc = currentDoc();
    const transcript = readTranscript(source, rulesOf(doc.settings), today);
    if (!transcript.ok) return setProblem(transcript.problem);
    Keyboard.dismiss();
    setProblem(undefined);
    setDraft(
      withPrintedTreatment(
        doc,
        startPasteDraft(doc, transcript.value, { date: today, time: Date.now() }, newId),
      ),
    );
  }

  async function readFile(): Promise<void> {
    const picked = await pickFile(textOfFile);
    if (picked?.ok === false) setProblem(picked.problem);
    if (!picked?.ok) return;
    setText(picked.value);
    read(picked.value);
  }

  if (draft) {
    return (
      <Review
        draft={draft}
        onChange={setDraft}
        onBackToText={() => setDraft(null)}
        onSave={() => finish(() => savePaste(draft))}
      />
    );
  }
  return (
    <DetailScreen
      title="Paste a transcript"
      subtitle="The text itself is never saved."
      footer={
        <>
          <Button inRow look="plain" label="Choose a file" disabled={busy} onPress={readFile} />
          <Button inRow label="Read" testID="paste-read" onPress={() => read(text)} />
        </>
      }
    >
      <Scroller>
        <Labelled
          label="Transcript"
          error={problem}
          hint={
            'Copy it whole from your portal, a PDF or a spreadsheet. Or type "Fall 2026", then lines like "MATH 151 4 B+".'
          }
        >
          <Input
            label="Transcript"
            testID="paste-text"
            invalid={problem !== undefined}
            multiline
            autoFocus
            autoCapitalize="none"
            returnKeyType="default"
            value={text}
            onChangeText={(typed) => {
              setText(typed);
              setProblem(undefined);
            }}
            style={styles.box}
          />
        </Labelled>
      </Scroller>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  box: { height: 200, paddingVertical: space.md, textAlignVertical: 'top' },
});
