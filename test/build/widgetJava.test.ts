/** Runs our receiver and the library's patched Java, as installed, against stand-ins. It needs a JDK. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, scratchFolder } from '../support/expo';
import { STAND_INS } from './androidStandIns';

const LIBRARY = path.join(
  ROOT,
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget',
);
const [classes, files] = [scratchFolder(), scratchFolder()];
const PICTURES = path.join(files, 'widget_images');

function run(command, phone = {}) {
  const properties = Object.entries({ files, ...phone }).map(([key, value]) => `-D${key}=${value}`);
  const main = 'com.reactnativeandroidwidget.WidgetProbe';
  return execFileSync('java', ['-cp', classes, ...properties, main, ...command.split(' ')], {
    encoding: 'utf8',
  }).trim();
}

beforeAll(() => {
  const standIns = Object.entries(STAND_INS).map(([name, body]) => {
    const parts = name.split('.');
    const file = path.join(classes, `${parts.pop()}.java`);
    writeFileSync(file, `package ${parts.join('.')}; public ${body}`);
    return file;
  });
  execFileSync('javac', [
    '-d',
    classes,
    ...standIns,
    path.join(LIBRARY, 'RNWidgetImageProvider.java'),
    path.join(LIBRARY, 'RNWidgetUtil.java'),
    path.join(ROOT, 'plugins/widget-wakes/NextWake.java'),
    path.join(ROOT, 'plugins/widget-wakes/Today.java'),
    path.join(__dirname, 'WidgetProbe.java'),
  ]);
});

describe("the widget's pictures", () => {
  const nameIn = (address) => address.split('?')[0];
  const save = (id, mode, phone = {}) => nameIn(run(`save ${id} ${mode}`, phone));
  const drawing = readFileSync(path.join(LIBRARY, 'RNWidget.java'), 'utf8');
  const pictures = () => readdirSync(PICTURES).sort();

  beforeEach(() => rmSync(PICTURES, { recursive: true, force: true }));

  test('are saved only under a random name', () => {
    expect(save(1, 'light')).toMatch(
      /^widget_1_mode_light_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.png$/,
    );
    expect(drawing).toContain('RNWidgetImageProvider.addImage(appContext, widgetId, mode, bitmap)');
    expect(drawing).not.toContain('writeImage');
  });

  test('are served by their name, and not by a guess or as a folder', () => {
    const names = [run('save 1 light'), 'widget_1_mode_light.png', '.', '?', '../widget_images'];
    expect(names.map((name) => run(`open ${name}`))).toEqual([
      'served',
      'refused',
      'refused',
      'refused',
      'refused',
    ]);
  });

  test("replace the same widget's last pictures, and go with their widget", () => {
    const [, , other] = [save(1, 'light'), save(1, 'dark'), save(11, 'light')];
    const [light, dark] = [run('save 1 light'), run('save 1 dark')];
    run(`keep 1 ${light} ${dark}`);
    expect(pictures()).toEqual([nameIn(light), nameIn(dark), other].sort());
    run('remove 1');
    expect(pictures()).toEqual([other]);
  });

  test.each([
    ['light', []],
    ['dark', ['light']],
  ])('stay whole when the next %s one is cut short', (mode, writtenFirst) => {
    const whole = ['light', 'dark', ...writtenFirst].map((written) => save(1, written));
    expect(save(1, mode, { diskIsFull: true })).toBe('failed');
    expect(pictures()).toEqual(whole.sort());
    for (const name of whole) expect(readFileSync(path.join(PICTURES, name), 'utf8')).toBe('whole');
  });

  test("get no address when their file can't be made", () => {
    writeFileSync(PICTURES, 'not a folder');
    expect(save(1, 'light')).toBe('failed');
  });

  test('go only after the launcher has been given both new ones', () => {
    expect(drawing.match(/(\w+ = saveBitmapToDisk|updateAppWidget|keepOnlyImages)\(.*\)/g)).toEqual(
      [
        'bitmapUri = saveBitmapToDisk(widgetId, "light", bitmap)',
        'darkBitmapUri = saveBitmapToDisk(widgetId, "dark", darkBitmap)',
        'updateAppWidget(widgetId, remoteWidgetView)',
        'keepOnlyImages(appContext, widgetId, bitmapUri, darkBitmapUri)',
      ],
    );
  });

  test('of version 1.0.0 are removed at the start, even those of a widget that is gone', () => {
    run('start');
    mkdirSync(PICTURES);
    for (const name of ['widget_1_mode_dark.png', 'widget_27_mode_light.png'])
      writeFileSync(path.join(PICTURES, name), '');
    const current = save(2, 'light');
    run('start');
    expect(pictures()).toEqual([current]);
  });
});

const REPORTED = { minWidth: 300, maxHeight: 200, maxWidth: 500, minHeight: 120 };
test.each([
  ['as reported', REPORTED, '300x200'],
  ['as reported for landscape', { ...REPORTED, orientation: 2 }, '500x120'],
  ['assumed when none is reported', {}, '250x180'],
  ['assumed when none is reported for landscape', { orientation: 2 }, '250x180'],
  ['assumed only for the side that is zero', { ...REPORTED, maxHeight: 0 }, '300x180'],
  ['zero for a removed widget, so that no picture is left for it', { widgets: 0 }, '0x0'],
])('the size is %s', (_what, phone, size) => {
  expect(run('size', phone)).toBe(size);
});

describe('the alarm', () => {
  const receive = (action, widgets = 2) => run(`receive ${action}`, { widgets }).split(/\r?\n/);

  test.each([
    'app.REFRESH',
    'TIME_SET',
    'TIMEZONE_CHANGED',
    'BOOT_COMPLETED',
    'MY_PACKAGE_REPLACED',
  ])('is set again after %s redraws', (action) => {
    expect(receive(action)).toEqual(['draw [1, 2]', 'arm app.REFRESH']);
  });

  test("is set again after Android's own update", () => {
    expect(receive('APPWIDGET_UPDATE')).toEqual(['draw [1]', 'arm app.REFRESH']);
  });

  test.each([
    'app.WIDGET_CLICK',
    'APPWIDGET_UPDATE_OPTIONS',
    'APPWIDGET_DELETED',
    'APPWIDGET_ENABLED',
  ])('may be due, so %s leaves it alone', (action) => {
    expect(receive(action)).toEqual(['passed on']);
  });

  test('goes with the last widget, and is not set without one', () => {
    expect(receive('APPWIDGET_DISABLED', 0)).toEqual(['cancel app.REFRESH']);
    expect(receive('BOOT_COMPLETED', 0)).toEqual(['']);
  });
});
