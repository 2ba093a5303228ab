import { buildSnapshot, wakeTimes, type ClockReading } from '../domain/timetable/snapshot';
import type { WidgetSnapshot } from '../domain/timetable/snapshotSchema';
import type { Doc } from '../types/document';

export interface SnapshotWriter {
  /** Draws the snapshot, and keeps it for a wake that can't read the document. */
  writeSnapshot: (snapshot: WidgetSnapshot, keep: boolean) => Promise<unknown>;
  writeWakeTimes: (times: readonly string[]) => Promise<void>;
}

export interface WidgetHost extends SnapshotWriter {
  /** Resolves to false when the launcher can't place a widget for an app. */
  requestPin: () => Promise<boolean>;
}

/**
 * A failed write is dropped, since the next wake repeats it. Before onboarding and after an erase
 * nothing is kept, so that no file of ours is left.
 */
export async function publish(writer: SnapshotWriter, doc: Doc, now: ClockReading): Promise<void> {
  await Promise.allSettled([
    writer.writeSnapshot(buildSnapshot(doc, now), doc.settings.onboarded),
    writer.writeWakeTimes(wakeTimes(doc, now)),
  ]);
}
