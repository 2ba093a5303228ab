import { registerWidgetTaskHandler, requestPinWidget } from 'react-native-android-widget';
import { readClock } from '../utils/deviceClock';
import { deviceWriter } from './deviceWriter';
import { drawAll, widgetName } from './drawAll';
import { handleWidgetTask } from './handler';
import type { WidgetHost } from './publish';
import { drawWidget } from './TodayWidget';

export function connect(): WidgetHost {
  registerWidgetTaskHandler(handleWidgetTask);
  return {
    ...deviceWriter((snapshot) => drawAll((size) => drawWidget(snapshot, readClock(), size))),
    requestPin: () => requestPinWidget({ widgetName }),
  };
}
