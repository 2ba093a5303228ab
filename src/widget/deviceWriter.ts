import type { WidgetSnapshot } from '../domain/timetable/snapshotSchema';
import { keepSnapshot, writeWakeTimes } from '../storage/widgetData';
import type { SnapshotWriter } from './publish';

/** The open app and a wake store the same things, and differ only in when they read the clock. */
export const deviceWriter = (draw: (snapshot: WidgetSnapshot) => unknown): SnapshotWriter => ({
  // A failed write must not end a wake before its drawing is done.
  writeSnapshot: (snapshot, keep) =>
    Promise.allSettled([draw(snapshot), keepSnapshot(keep ? snapshot : null)]),
  writeWakeTimes,
});
