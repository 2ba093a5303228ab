/** What the notice about unreadable data offers. */
import { readBackupText } from '../domain/backup';
import { offerReplacement } from './backup';
import { useClock } from './clock';
import { agrees, tell } from './dialog';
import type { DocState, UnreadableText } from './docStore';
import { record } from './record';
import { exportFiles } from './transfer';

const STILL_UNREADABLE = "Still can't read it";

export const hasUnreadable = ({ unread, asideKeys }: DocState): boolean =>
  unread || asideKeys.length > 0;

async function textsOrApology(): Promise<UnreadableText[]> {
  return record.unreadableTexts().catch(() => {
    void tell(
      STILL_UNREADABLE,
      "The device's storage isn't answering. Restarting the app may help.",
    );
    return [];
  });
}

export async function retryStorage(): Promise<void> {
  await record.retry();
  if (!hasUnreadable(record.store.getState())) return;
  const attempts = (await textsOrApology()).map(({ key, text }) => ({
    key,
    read: readBackupText(text),
  }));
  const best = attempts.find(({ read }) => read.ok) ?? attempts.at(-1);
  if (!best) return;
  if (best.read.ok) await offerReplacement(best.read.value, 'The recovered data', best.key);
  else await tell(STILL_UNREADABLE, best.read.problem);
}

/** The notice stays, because a cancelled share looks like a finished one. */
export async function exportUnreadable(): Promise<void> {
  const { date } = useClock.getState();
  const texts = await textsOrApology();
  await exportFiles(
    texts.map(({ text }, index) => ({ name: `gpa-unreadable-${date}-${index + 1}.json`, text })),
  );
}

export async function discardUnreadable(): Promise<void> {
  const agreed = await agrees({
    title: 'Discard the unreadable data?',
    message: "It can't be recovered afterwards. What is on screen now is kept.",
    confirm: 'Discard',
    destructive: true,
  });
  if (!agreed) return;
  await record
    .discardUnreadable()
    .catch(() => tell("Couldn't discard it", 'Storage refused. Try again later.'));
}
