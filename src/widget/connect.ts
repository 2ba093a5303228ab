import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { readClock } from '../storage/deviceClock';
import { keepSnapshot, writeWakeTimes } from '../storage/widgetData';
import { handleWidgetTask } from './handler';
import type { WidgetHost } from './publish';
import { drawWidget } from './TodayWidget';

/** As named in app.json. */
const widgetName = 'Today';

export function connect(): WidgetHost {
  registerWidgetTaskHandler(handleWidgetTask);
  return {
    async writeSnapshot(snapshot, keep) {
      await Promise.all([
        requestWidgetUpdate({
          widgetName,
          renderWidget: (size) => drawWidget(snapshot, readClock(), size),
        }),
        keepSnapshot(keep ? snapshot : null),
      ]);
    },
    writeWakeTimes,
    requestPin: () => requestPinWidget({ widgetName }),
  };
}
