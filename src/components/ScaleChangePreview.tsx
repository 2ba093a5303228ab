import { useState, type ReactNode } from 'react';
import {
  gradeConversions,
  involvesOwnScale,
  scaleChangeObstacle,
  type Replacements,
} from '../domain/grades/scaleChange';
import { scaleChangeText } from '../domain/grades/scaleChangeText';
import { letterText, rulesOf, type ScaleChoice } from '../domain/scales/rules';
import { agrees, tell } from '../state/dialog';
import { currentDoc } from '../state/document';
import { saveScale } from '../state/settings';
import type { Doc } from '../types/document';
import { AppText } from './UI/AppText';
import { Chips } from './UI/Chips';
import { Disclosure } from './UI/Disclosure';

interface Props {
  doc: Doc;
  choice: ScaleChoice;
  onPick: (replacements: Replacements) => void;
}

/** What a change of scale does, and a choice of new letter for each that goes away. */
function ScaleChangePreview({ doc, choice, onPick }: Props): ReactNode {
  const [replacements, setReplacements] = useState<Replacements>(new Map());
  const options = rulesOf(choice).grades.map(({ letter }) => ({
    value: letter,
    label: letterText(letter),
  }));
  const toPick = involvesOwnScale(doc, choice)
    ? gradeConversions(doc, choice, replacements).filter(({ goesAway }) => goesAway)
    : [];

  function pick(oldLetter: string, newLetter: string): void {
    const picked = new Map(replacements).set(oldLetter, newLetter);
    setReplacements(picked);
    onPick(picked);
  }

  return (
    <>
      <AppText centered>{scaleChangeText(doc, choice, replacements).join('\n\n')}</AppText>
      {toPick.map(({ from, to }) => (
        <Disclosure
          key={from.letter}
          label={`${letterText(from.letter)} becomes`}
          summary={letterText(to.letter)}
        >
          <Chips
            label={`New grade for ${letterText(from.letter)}`}
            options={options}
            chosen={[to.letter]}
            onPress={(letter) => pick(from.letter, letter)}
          />
        </Disclosure>
      ))}
    </>
  );
}

/** Previews a change of scale if it alters anything, and makes it once agreed. */
export async function previewAndSaveScale(choice: ScaleChoice): Promise<boolean> {
  const doc = currentDoc();
  const { name } = rulesOf(choice);
  const obstacle = scaleChangeObstacle(doc, choice);
  if (obstacle) {
    await tell(`Can't switch to the ${name}`, obstacle);
    return false;
  }
  let replacements: Replacements | undefined;
  const isEdit = doc.settings.scale === choice.scale;
  const isAgreed =
    scaleChangeText(doc, choice).length === 0 ||
    (await agrees({
      title: isEdit ? 'Change your grading rules?' : `Switch to the ${name}?`,
      body: () => (
        <ScaleChangePreview
          doc={doc}
          choice={choice}
          onPick={(picked) => (replacements = picked)}
        />
      ),
      confirm: isEdit ? 'Change' : 'Switch',
    }));
  return isAgreed && saveScale(choice, replacements);
}
