import { isHeldByNewerVersion } from '../storage/otherTabs';
import { tell } from './dialog';
import { docStore } from './document';

/** Says why a save failed, when it is because a newer version has stored the record. */
export function explainOutdatedTab(): void {
  docStore.store.subscribe(({ saveStatus }, before) => {
    if (saveStatus !== 'failed' || before.saveStatus === 'failed') return;
    if (!isHeldByNewerVersion()) return;
    void tell(
      'This tab is out of date',
      "A newer version of the app has saved your record, so this one can't. Close all of the app's tabs and windows, open it again, and repeat this change.",
    );
  });
}
