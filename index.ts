import { registerRootComponent } from 'expo';
import { createElement } from 'react';
// Registers the widget's task handler, which Android runs without ever mounting the app.
import './src/widget/host';

// Required on first use, so that a widget's wake loads none of the screens or stores.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadApp = (): typeof import('./App') => require('./App');

registerRootComponent(() => createElement(loadApp().App));
