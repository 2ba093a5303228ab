import { AppRegistry } from 'react-native';
import { phone } from './phone';

const registered = jest.spyOn(AppRegistry, 'registerHeadlessTask');
jest.requireActual('../../index');
const [[, provideTask]] = registered.mock.calls;

/**
 * Places a widget of this size, and wakes it as Android would. Returns its light and dark trees.
 * Widgets of the other sizes are placed too, with IDs from 2, and get no task of their own.
 */
export async function wake(
  size = { width: 330, height: 200 },
  widgetAction = 'WIDGET_UPDATE',
  otherSizes = [],
) {
  const [woken, ...others] = [size, ...otherSizes].map((each, n) => ({
    widgetName: 'Today',
    widgetId: n + 1,
    ...each,
  }));
  phone.widgets = widgetAction === 'WIDGET_DELETED' ? others : [woken, ...others];
  phone.drawn.clear();
  const task = provideTask()({ ...woken, widgetAction });
  // Only a slow or hanging native call makes the task wait on a timer.
  let done = false;
  void task.finally(() => (done = true));
  for (let ms = 0; !done && ms < 30_000; ms += 100) await jest.advanceTimersByTimeAsync(ms && 100);
  await task;
  return phone.drawn.get(1);
}

const textsIn = ({ props, children }) => (props.text ? [props.text] : children.flatMap(textsIn));

export const widgetTexts = (id = 1) => textsIn(phone.drawn.get(id).light);
