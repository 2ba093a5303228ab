import { requestWidgetUpdate, type WidgetRepresentation } from 'react-native-android-widget';
import type { Size } from './fit';
import { drawFallback } from './TodayWidget';

/** As named in app.json. */
export const widgetName = 'Today';

/** Draws every placed widget at its own size. The library would not report an error in `draw`. */
export const drawAll = (draw: (size: Size) => WidgetRepresentation): Promise<void> =>
  requestWidgetUpdate({
    widgetName,
    renderWidget: (size) => {
      try {
        return draw(size);
      } catch {
        return drawFallback();
      }
    },
  });
