import AsyncStorage from '@react-native-async-storage/async-storage';

export const DOC_KEY = 'gpa.v1';
export const SNAPSHOT_KEY = 'gpa.widget';

const PATIENCE_MS = 5000;

/** Unlike an operation that storage refused, one that timed out may still happen. */
export class StorageTimeout extends Error {}

/** Rejects once an operation has taken too long, and calls `onLate` if it then succeeds after all. */
function inTime<Value>(operation: Promise<Value>, onLate?: () => void): Promise<Value> {
  return new Promise((resolve, reject) => {
    let late = false;
    const timer = setTimeout(() => {
      late = true;
      reject(new StorageTimeout('Storage did not answer in time'));
    }, PATIENCE_MS);
    operation
      .then((value) => (late ? onLate?.() : resolve(value)), reject)
      .finally(() => clearTimeout(timer));
  });
}

export const readKey = (key: string): Promise<string | null> => inTime(AsyncStorage.getItem(key));

export const listKeys = (): Promise<readonly string[]> => inTime(AsyncStorage.getAllKeys());

/**
 * Null removes the key. A write that was given up on can still land, over whatever came after it;
 * `onLate` is the caller's chance to put that right.
 */
export const writeKey = (key: string, value: string | null, onLate?: () => void): Promise<void> =>
  inTime(value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value), onLate);
