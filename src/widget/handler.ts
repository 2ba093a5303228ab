/** Runs on each of Android's wakes, usually with the app closed. It never writes the document. */
import type { WidgetSnapshot } from '../domain/timetable/snapshotSchema';
import { readStored } from '../storage/storedDoc';
import { readSnapshot } from '../storage/widgetData';
import { readClock } from '../utils/deviceClock';
import { deviceWriter } from './deviceWriter';
import { drawAll } from './drawAll';
import { publish } from './publish';
import { drawFallback, drawWidget } from './TodayWidget';

async function redraw(): Promise<void> {
  const doc = (await readStored().catch(() => null))?.doc;
  const kept = doc ? null : await readSnapshot();
  const now = readClock();
  const draw = (snapshot: WidgetSnapshot | null): Promise<void> =>
    drawAll((size) => drawWidget(snapshot, now, size));
  if (!doc) return draw(kept);
  await publish(deviceWriter(draw), doc, now);
}

/** Android starts a task for each widget, and a cold start can lose one, so each task draws all. */
export async function handleWidgetTask(): Promise<void> {
  try {
    await redraw().catch(() => drawAll(drawFallback));
  } catch {
    // Android itself refused to draw, and there is nothing left to try until the next wake.
  }
}
