import { keepSnapshot, writeWakeTimes } from '../storage/widgetData';
import type { WidgetSnapshot } from '../types/snapshot';
import type { SnapshotWriter } from './publish';

/** The open app and a wake store the same things, and differ only in how they draw. */
export const deviceWriter = (draw: (snapshot: WidgetSnapshot) => unknown): SnapshotWriter => ({
  writeSnapshot: (snapshot, keep) =>
    Promise.all([draw(snapshot), keepSnapshot(keep ? snapshot : null)]),
  writeWakeTimes,
});
