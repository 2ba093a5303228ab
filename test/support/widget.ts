import { AppRegistry } from 'react-native';
import { phone } from './phone';

const registered = jest.spyOn(AppRegistry, 'registerHeadlessTask');
jest.requireActual('../../index');
const [[, provideTask]] = registered.mock.calls;

/** Places a widget of this size, and wakes it as Android would. Returns its light and dark trees. */
export async function wake(size = { width: 330, height: 200 }, widgetAction = 'WIDGET_UPDATE') {
  phone.widgets = [{ widgetName: 'Today', widgetId: 1, ...size }];
  phone.drawn.clear();
  const task = provideTask()({ ...phone.widgets[0], widgetAction });
  // Only storage that hangs makes the task wait on a timer.
  let done = false;
  void task.finally(() => (done = true));
  for (let ms = 0; !done && ms < 30_000; ms += 100) await jest.advanceTimersByTimeAsync(ms && 100);
  await task;
  return phone.drawn.get(1);
}

const textsIn = ({ props, children }) => (props.text ? [props.text] : children.flatMap(textsIn));

export const widgetTexts = () => textsIn(phone.drawn.get(1).light);
