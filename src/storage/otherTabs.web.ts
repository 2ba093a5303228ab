import { needsNewerApp } from '../domain/document/storedText';
import { DOC_KEY } from './keyValue';

/** Calls back when another browser tab may have changed the document. */
export function onOutsideChange(listener: () => void): () => void {
  const stop = new AbortController();
  const options = { signal: stop.signal };
  // A null key means that the whole of storage was cleared.
  window.addEventListener(
    'storage',
    ({ key }) => (key ?? DOC_KEY) === DOC_KEY && listener(),
    options,
  );
  // A page restored from the back-forward cache has missed its events.
  window.addEventListener('pageshow', ({ persisted }) => persisted && listener(), options);
  return () => stop.abort();
}

/**
 * Whether the key holds a newer format, which another tab may be using. It looks for itself, since
 * a tab that was asleep may not have heard of the change.
 */
export function isHeldByNewerVersion(): boolean {
  try {
    return needsNewerApp(localStorage.getItem(DOC_KEY) ?? '');
  } catch {
    return false;
  }
}
