import type { WidgetHost } from './publish';

/** Only the Android build has a widget. */
export const widgetHost: WidgetHost | null = null;
