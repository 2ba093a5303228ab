import { clearCachedFiles } from '../storage/files';
import { onOutsideChange } from '../storage/otherTabs';
import { widgetHost } from '../widget/host';
import { runClock } from './clock';
import { docStore } from './document';
import { syncWidget } from './widgetSync';

/** Opens the document and starts everything that follows it. Returns the way to stop. */
export function launch(): () => void {
  const stops = [runClock(), onOutsideChange(() => void docStore.reload())];
  if (widgetHost) stops.push(syncWidget(widgetHost));
  // Old exports go once the app is up. If they can't, the next export or an erase tries again.
  docStore
    .open()
    .then(clearCachedFiles)
    .catch(() => undefined);
  return () => stops.forEach((stop) => stop());
}
