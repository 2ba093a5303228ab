import { TurboModuleRegistry } from 'react-native';
import type { WidgetHost } from './publish';

/**
 * Null in Expo Go, where the library has no native side and can throw on import. Loading this
 * module registers the widget's task handler, so the entry file imports it.
 */
export const widgetHost: WidgetHost | null = TurboModuleRegistry.get('AndroidWidget')
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require('./connect') as typeof import('./connect')).connect()
  : null;
