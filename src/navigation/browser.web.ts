import { watchInstallation } from '../state/install';
import { explainOutdatedTab } from '../state/outdatedTab';
import { keepFilesOffline } from '../storage/offline';
import { closeQuestionsOnBack } from './closeOnBack';
import { enableKeyboardAccess } from './keyboardAccess';

/** What makes the page behave as an app. It lasts as long as the page. */
export function setUpBrowser(): void {
  enableKeyboardAccess();
  closeQuestionsOnBack();
  watchInstallation();
  explainOutdatedTab();
  // The development server has no worker to give.
  if (!__DEV__) keepFilesOffline();
}
