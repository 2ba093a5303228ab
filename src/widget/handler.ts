/** Runs on each of Android's wakes, usually with the app closed. It never writes the document. */
import type { WidgetTaskHandlerProps } from 'react-native-android-widget';
import { readClock } from '../storage/deviceClock';
import { readStored } from '../storage/storedDoc';
import { readSnapshot } from '../storage/widgetData';
import type { WidgetSnapshot } from '../types/snapshot';
import { deviceWriter } from './deviceWriter';
import { publish } from './publish';
import { drawFallback, drawWidget } from './TodayWidget';

async function redraw({ widgetInfo, renderWidget }: WidgetTaskHandlerProps): Promise<void> {
  const doc = (await readStored().catch(() => null))?.doc;
  const kept = doc ? null : await readSnapshot();
  const now = readClock();
  const draw = (snapshot: WidgetSnapshot | null): void =>
    renderWidget(drawWidget(snapshot, now, widgetInfo));
  if (!doc) return draw(kept);
  await publish(deviceWriter(draw), doc, now);
}

export async function handleWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  if (task.widgetAction === 'WIDGET_DELETED') return;
  try {
    await redraw(task).catch(() => task.renderWidget(drawFallback()));
  } catch {
    // Android itself refused to draw, and there is nothing left to try until the next wake.
  }
}
