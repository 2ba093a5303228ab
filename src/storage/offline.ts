/** What a browser is asked to keep. Only the web build imports this. */

const ignore = (): void => undefined;

/** Starts the service worker. Without HTTPS there is none, and the app works only online. */
export function keepFilesOffline(): void {
  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  serviceWorker.register('sw.js').catch(ignore);
  // The browser looks for a new version at each launch, but an installed app is seldom relaunched.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) serviceWorker.ready.then((worker) => worker.update()).catch(ignore);
  });
}

/** The browser may refuse, and Firefox asks the student. */
export function askToKeepStorage(): void {
  navigator.storage?.persist?.().catch(ignore);
}
