import { FREE_SPACE_ADVICE } from '../constants/messages';
import { isHeldByNewerVersion } from '../storage/otherTabs';
import { tell } from './dialog';
import { docStore } from './document';

const REOPEN_ADVICE =
  "Close all of the app's tabs and windows, open it again, and repeat this change.";

export const failedSaveAdvice = (): string =>
  isHeldByNewerVersion() ? REOPEN_ADVICE : FREE_SPACE_ADVICE;

/** Says why a save failed, when it is because a newer version has stored the record. */
export function explainOutdatedTab(): void {
  docStore.store.subscribe(({ saveStatus }, before) => {
    if (saveStatus !== 'failed' || before.saveStatus === 'failed') return;
    if (!isHeldByNewerVersion()) return;
    void tell(
      'This tab is out of date',
      `A newer version of the app has saved your record, so this one can't. ${REOPEN_ADVICE}`,
    );
  });
}
