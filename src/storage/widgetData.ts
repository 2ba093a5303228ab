/** What the widget keeps beside the document: its last snapshot, and its wake times. */
import { File, Paths } from 'expo-file-system';
import * as v from 'valibot';
import { snapshotSchema, type WidgetSnapshot } from '../domain/timetable/snapshotSchema';
import { readKey, SNAPSHOT_KEY, writeKey } from './keyValue';
import { createQueue } from './queue';

/** Read by plugins/widget-wakes/Today.java from Android's files directory. */
const WAKE_FILE = 'widget-wakes.txt';

const enqueue = createQueue();
let latest: string | null = null;

const writeLatest = (): Promise<void> =>
  enqueue(() => writeKey(SNAPSHOT_KEY, latest, () => void writeLatest().catch(() => undefined)));

export function keepSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
  latest = snapshot && JSON.stringify(snapshot);
  return writeLatest();
}

export const readSnapshot = (): Promise<WidgetSnapshot | null> =>
  readKey(SNAPSHOT_KEY)
    .then((text) => v.parse(snapshotSchema, JSON.parse(text ?? '')))
    .catch(() => null);

export async function writeWakeTimes(times: readonly string[]): Promise<void> {
  const file = new File(Paths.document, WAKE_FILE);
  if (times.length > 0) await file.write(times.join('\n'));
  else if (file.exists) file.delete();
}
