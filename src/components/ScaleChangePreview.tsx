import { useState, type ReactNode } from 'react';
import { gradeConversions, scaleChangeObstacle } from '../domain/grades/scaleChange';
import { scaleChangeText } from '../domain/grades/scaleChangeText';
import { letterText, rulesOf } from '../domain/scales/rules';
import type { ScaleChangeView } from '../state/dialog';
import { AppText } from './UI/AppText';
import { Chips } from './UI/Chips';
import { Disclosure } from './UI/Disclosure';
import { FieldError } from './UI/Labelled';

/** What a change of scale does, and a choice of new letter for each that goes away or changes its meaning. */
export function ScaleChangePreview({
  doc,
  choice,
  picked,
  onReplace,
  ...view
}: ScaleChangeView): ReactNode {
  const [replacements, setReplacements] = useState(view.replacements);
  const options = rulesOf(choice).grades.map(({ letter }) => ({
    value: letter,
    label: letterText(letter),
  }));
  const toPick = gradeConversions(doc, choice, replacements).filter(({ canPick }) => canPick);
  const obstacle = scaleChangeObstacle(doc, choice, replacements);

  function pick(oldLetter: string, newLetter: string): void {
    const chosen = new Map(replacements).set(oldLetter, newLetter);
    setReplacements(chosen);
    onReplace(chosen);
  }

  return (
    <>
      <AppText centered>{scaleChangeText(doc, choice, replacements, picked).join('\n\n')}</AppText>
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
      {obstacle && <FieldError message={obstacle} />}
    </>
  );
}
