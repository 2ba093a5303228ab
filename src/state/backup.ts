/** Import and erase, with the questions that go with them. */
import { FREE_SPACE_ADVICE } from '../constants/messages';
import { contentsText, hasContents } from '../domain/document/contentsText';
import { cumulativeTotals } from '../domain/grades/totals';
import { clearCachedFiles } from '../storage/files';
import type { Doc } from '../types/document';
import { askThenAct, offScreenDataText, UNANSWERED_DATA } from './consent';
import { agrees, tell, type Question } from './dialog';
import type { DocState } from './docState';
import type { Consent, Ending } from './docStore';
import { docStore } from './document';
import { pickBackup } from './files';
import { exportEverything } from './rescue';

const summary = (doc: Doc): string => `${contentsText(doc)}\nGPA ${cumulativeTotals(doc).gpaText}`;

function replacementQuestion(incoming: string, { doc, stored }: DocState): Question {
  const replaced = [];
  if (hasContents(doc)) replaced.push(summary(doc));
  if (stored.status === 'unanswered') replaced.push(`${UNANSWERED_DATA}. That can't be undone.`);
  const kept = stored.status === 'unreadable' ? "\n\nThe text that couldn't be read is kept." : '';
  return replaced.length > 0
    ? {
        title: 'Replace your data?',
        message: `${incoming}\n\nIt replaces\n${replaced.join('\nand ')}${kept}`,
        confirm: 'Replace',
        destructive: true,
      }
    : {
        title: 'Restore this data?',
        message: `${incoming}\n\nThere are no semesters here to replace.${kept}`,
        confirm: 'Restore',
      };
}

/** `recoveredText` is the kept text that the document came from, if it isn't from a file. */
export async function offerReplacement(doc: Doc, recoveredText?: string): Promise<void> {
  const incoming = `${recoveredText ? 'The recovered data' : 'The backup'} holds\n${summary(doc)}`;
  const ending = await askThenAct({
    questionFor: (state) => replacementQuestion(incoming, state),
    act: (consent) => docStore.replace(doc, consent, recoveredText),
  });
  if (ending === 'refused') {
    await tell(
      "Couldn't import",
      `It could not be saved, so your data is unchanged. ${FREE_SPACE_ADVICE}`,
    );
  }
}

export async function importBackup(): Promise<void> {
  const doc = await pickBackup();
  if (doc) await offerReplacement(doc);
}

function eraseQuestion(state: DocState): Question {
  const offScreen = offScreenDataText(state);
  const paragraphs = [
    `This removes ${contentsText(state.doc)} and your settings from this device.`,
    offScreen && `It also removes ${offScreen}.`,
    'Only a backup can bring them back.',
  ];
  return {
    title: 'Erase all data?',
    message: paragraphs.filter(Boolean).join(offScreen ? '\n\n' : ' '),
    confirm: 'Erase',
    other: 'Export a backup instead',
    destructive: true,
  };
}

async function eraseWithCachedFiles(consent: Consent): Promise<Ending> {
  const ending = await docStore.erase(consent);
  if (ending === 'refused' || ending === 'questionOutdated') return ending;

  try {
    clearCachedFiles();
    return ending;
  } catch {
    return 'unfinished';
  }
}

export async function eraseAll(): Promise<void> {
  const ending = await askThenAct({ questionFor: eraseQuestion, act: eraseWithCachedFiles });
  if (ending === 'other') await exportEverything();
  if (ending !== 'refused' && ending !== 'unfinished') return;
  const triesAgain = await agrees({
    title: "Couldn't erase everything",
    message:
      ending === 'refused'
        ? 'Storage refused, so your data is unchanged.'
        : 'Your data has left the app, but storage may still hold a copy of it.',
    confirm: 'Try again',
  });
  if (triesAgain) await eraseAll();
}
