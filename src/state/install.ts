/** Installing the web build. Only `.web` modules import this. */
import { create } from 'zustand';
import { readKey, writeKey } from '../storage/keyValue';
import { askToKeepStorage } from '../storage/offline';
import { ask } from './dialog';
import { currentDoc, subscribeToDocState } from './document';
import { exportEverything } from './rescue';

/** Chromium's `beforeinstallprompt` event, which can prompt once. */
interface InstallOffer extends Event {
  prompt: () => Promise<unknown>;
}

interface InstallState {
  isInstalled: boolean;
  isLineDismissed: boolean;
  offer: InstallOffer | null;
}

const DISMISSED_KEY = 'gpa.installLineDismissed';

/** An iPad calls itself a Mac, and only its touch screen tells them apart. */
const IS_IOS = /iPhone|iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0;

export const INSTALL_STEPS = IS_IOS
  ? 'tap Share, then Add to Home Screen'
  : "in the browser's menu, choose Install or Add to Home screen";

export const useInstall = create<InstallState>(() => ({
  isInstalled: matchMedia('(display-mode: standalone)').matches,
  // Until storage says otherwise, so that a dismissed line never flashes.
  isLineDismissed: true,
  offer: null,
}));

function setLineDismissed(isLineDismissed: boolean): void {
  useInstall.setState({ isLineDismissed });
  writeKey(DISMISSED_KEY, isLineDismissed ? 'true' : null).catch(() => undefined);
}

export const dismissInstallLine = (): void => setLineDismissed(true);

export function watchInstallation(): void {
  addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    useInstall.setState({ offer: event as InstallOffer });
  });
  addEventListener('appinstalled', () => {
    useInstall.setState({ isInstalled: true, offer: null });
    askToKeepStorage();
  });
  void readKey(DISMISSED_KEY)
    .catch(() => null)
    .then((value) => useInstall.setState({ isLineDismissed: value !== null }));

  let hadRecord = false;
  subscribeToDocState(() => {
    const hasRecord = currentDoc().settings.onboarded;
    if (hasRecord === hadRecord) return;
    hadRecord = hasRecord;
    // The line belongs to onboarding, so its key goes when that ends, and at an erase.
    setLineDismissed(false);
    if (hasRecord) askToKeepStorage();
  });
}

/** Opens the browser's own prompt where it has one, and otherwise gives the steps. */
export async function install(): Promise<void> {
  const { offer } = useInstall.getState();
  if (offer) {
    useInstall.setState({ offer: null });
    await offer.prompt().catch(() => undefined);
    return;
  }
  const record = IS_IOS
    ? 'The installed app starts empty. Export a backup here, and restore it there.'
    : 'If the installed app starts empty, export a backup here, and restore it there.';
  const answer = await ask({
    title: 'Install the app',
    message: `To install it, ${INSTALL_STEPS}.\n\n${record}`,
    confirm: 'OK',
    other: 'Export a backup',
    cancel: null,
  });
  if (answer === 'other') await exportEverything();
}
