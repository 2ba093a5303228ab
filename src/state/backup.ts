/** Export, import and erase, with the questions that go with them. */
import { cumulative, contentsText } from '../domain/history';
import { gpaText } from '../domain/tally';
import { clearCachedFiles } from '../storage/files';
import { EMPTY_DOC, type Doc } from '../types/document';
import { agrees, ask, tell } from './dialog';
import { currentDoc, record } from './record';
import { exportDoc, pickBackup } from './transfer';

/** Exports what is on screen, saved or not. */
export const exportBackup = (): Promise<void> => exportDoc(currentDoc());

const summary = (doc: Doc): string => `${contentsText(doc)}\nGPA ${gpaText(cumulative(doc))}`;

/** Null when the device holds nothing to lose. */
function replacedText(): string | null {
  const { doc, unread } = record.store.getState();
  const parts = [
    doc.semesters.length > 0 && summary(doc),
    unread && "saved data that couldn't be read",
  ];
  return parts.filter(Boolean).join('\nand ') || null;
}

export async function offerReplacement(
  doc: Doc,
  source: string,
  recoveredFrom?: string | null,
): Promise<void> {
  const replaced = replacedText();
  const incoming = `${source} holds\n${summary(doc)}`;
  const agreed = await agrees(
    replaced
      ? {
          title: 'Replace your data?',
          message: `${incoming}\n\nIt replaces\n${replaced}`,
          confirm: 'Replace',
          destructive: true,
        }
      : {
          title: 'Restore this data?',
          message: `${incoming}\n\nThere are no semesters here to replace.`,
          confirm: 'Restore',
        },
  );
  if (!agreed) return;
  await record
    .replace(doc, recoveredFrom)
    .catch(() =>
      tell("Couldn't import", 'The backup could not be saved, so your data is unchanged.'),
    );
}

export async function importBackup(): Promise<void> {
  const doc = await pickBackup();
  if (doc) await offerReplacement(doc, 'The backup');
}

async function erase(): Promise<void> {
  try {
    await record.erase().finally(clearCachedFiles);
  } catch {
    const again = await agrees({
      title: "Couldn't erase everything",
      message:
        currentDoc() === EMPTY_DOC
          ? 'Your record is erased, but some copies of it could not be removed.'
          : 'Storage refused, so your data is unchanged.',
      confirm: 'Try again',
    });
    if (again) await erase();
  }
}

export async function eraseAll(): Promise<void> {
  const answer = await ask({
    title: 'Erase all data?',
    message: `This removes ${contentsText(currentDoc())} and your settings from this device. Only a backup can bring them back.`,
    confirm: 'Erase',
    other: 'Export a backup instead',
    destructive: true,
  });
  if (answer === 'other') await exportBackup();
  if (answer === 'confirm') await erase();
}
