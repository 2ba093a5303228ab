import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { readClock } from '../storage/deviceClock';
import { deviceWriter } from './deviceWriter';
import { handleWidgetTask } from './handler';
import type { WidgetHost } from './publish';
import { drawWidget } from './TodayWidget';

/** As named in app.json. */
const widgetName = 'Today';

export function connect(): WidgetHost {
  registerWidgetTaskHandler(handleWidgetTask);
  return {
    ...deviceWriter((snapshot) =>
      requestWidgetUpdate({
        widgetName,
        renderWidget: (size) => drawWidget(snapshot, readClock(), size),
      }),
    ),
    requestPin: () => requestPinWidget({ widgetName }),
  };
}
