import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DetailScreen } from '../../../components/ScreenKinds';
import { Button } from '../../../components/UI/Button';
import { Input } from '../../../components/UI/Field';
import { Labelled } from '../../../components/UI/Labelled';
import { Scroller } from '../../../components/UI/Scroller';
import { space } from '../../../constants/metrics';
import { textOfFile } from '../../../domain/reading/pastedText';
import { pickFile, useFileSheet } from '../../../state/files';

const WORDS = {
  transcript: {
    title: 'Paste a transcript',
    label: 'Transcript',
    hint: 'Copy it whole from your portal, a PDF or a spreadsheet. Or type "Fall 2026", then lines like "MATH 151 4 B+".',
  },
  timetable: {
    title: 'Import timetable',
    label: 'Timetable',
    hint: 'Copy your registration page whole, or choose a calendar file. Or type lines like "MATH 151 MWF 9-9:50 North 305".',
  },
};

interface Props {
  /** Only the wording differs: either kind of text is read. */
  expects: keyof typeof WORDS;
  text: string;
  onChangeText: (text: string) => void;
  /** Gives the reason if the text can't be read. */
  onRead: (text: string) => string | null;
}

export function PasteForm({ expects, text, onChangeText, onRead }: Props): ReactNode {
  const { title, label, hint } = WORDS[expects];
  const { busy } = useFileSheet();
  const [problem, setProblem] = useState<string | null>(null);

  async function readFile(): Promise<void> {
    const picked = await pickFile(textOfFile);
    if (picked?.ok === false) setProblem(picked.problem);
    if (!picked?.ok) return;
    onChangeText(picked.value);
    setProblem(onRead(picked.value));
  }

  return (
    <DetailScreen
      title={title}
      subtitle="It is read on this device."
      footer={
        <>
          <Button inRow look="plain" label="Choose a file" disabled={busy} onPress={readFile} />
          <Button inRow label="Read" testID="paste-read" onPress={() => setProblem(onRead(text))} />
        </>
      }
    >
      <Scroller>
        <Labelled label={label} error={problem ?? undefined} hint={hint}>
          <Input
            label={label}
            testID="paste-text"
            invalid={problem !== null}
            multiline
            autoFocus
            autoCapitalize="none"
            returnKeyType="default"
            value={text}
            onChangeText={(typed) => {
              onChangeText(typed);
              setProblem(null);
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
