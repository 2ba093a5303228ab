/** Loads the real release bundles, which is where a library that only the web accepts shows itself. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import { timetableOf } from '../../src/domain/timetable/meetings';
import { expo, ROOT } from '../support/expo';
import { FIRST_YEAR } from '../support/firstYear';

const OUTPUT = path.join(ROOT, 'build/bundles');

/** Can be read, called and constructed to any depth, and does nothing. */
function inert(known = {}) {
  return new Proxy(function () {}, {
    get(target, key) {
      if (key in known) return known[key];
      if (key === 'prototype') return target.prototype;
      if (key === Symbol.toPrimitive) return () => 1;
      if (key === Symbol.iterator) return () => [inert()].values();
      return key === 'then' || key === '$$typeof' ? undefined : (known[key] = inert());
    },
    apply: () => inert(),
  });
}

function evaluate(platform, { without = [] } = {}) {
  const folder = path.join(OUTPUT, '_expo/static/js', platform);
  const file = path.join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.js')),
  );
  const code = readFileSync(file, 'utf8');
  const ids = [...code.matchAll(/},(\d+),(?:\[[\d,nul]*\]|\{[^\n]*\})\);$/gm)].map((match) =>
    Number(match[1]),
  );
  expect(ids).toHaveLength(code.match(/^__d\(/gm).length);
  // The source map lists the polyfills, then the modules in the bundle's order.
  const sources = JSON.parse(readFileSync(`${file}.map`, 'utf8')).sources.slice(-ids.length);

  const screen = { width: 400, height: 800, scale: 2, fontScale: 1 };
  const constants = {
    DeviceInfo: { Dimensions: { window: screen, screen } },
    SourceCode: { scriptURL: 'assets://index.bundle' },
    PlatformConstants: {
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
      Version: 36,
      osVersion: '26.0',
    },
  };
  const nativeModule = (name) => {
    if (without.includes(name)) return null;
    const known = { getConstants: () => constants[name] ?? inert() };
    if (name === 'RNSkiaModule') {
      known.install = () =>
        Boolean(Object.assign(sandbox, { SkiaApi: inert(), SkiaViewApi: inert() }));
    }
    return inert(known);
  };
  const localization = inert({ getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: true }] });
  const base = () =>
    class {
      addListener() {}
    };
  const sandbox = {
    // Hermes provides this itself.
    TextEncoder,
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    __turboModuleProxy: nativeModule,
    nativeModuleProxy: new Proxy({}, { get: (_target, name) => nativeModule(name) }),
    nativeFabricUIManager: inert(),
    __nativeComponentRegistry__hasComponent: () => true,
    expo: inert({
      modules: inert({
        ExpoLocalization: localization,
        ExponentConstants: { manifest: null },
        ExpoUpdates: null,
        ExpoGo: null,
        EXDevLauncher: null,
      }),
      EventEmitter: base(),
      NativeModule: base(),
      SharedObject: base(),
      SharedRef: base(),
    }),
    ...Object.fromEntries(
      ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'requestAnimationFrame'].map(
        (name) => [name, () => 0],
      ),
    ),
  };
  const fatal = [];
  const entry = code.search(/^__r\(/m);
  vm.runInNewContext(code.slice(0, entry), sandbox);
  sandbox.ErrorUtils.setGlobalHandler((error) => fatal.push(String(error.stack).slice(0, 400)));
  const report = sandbox.ErrorUtils.getGlobalHandler();
  for (const line of code.slice(entry).match(/^__r\(.*/gm)) {
    vm.runInContext(line, sandbox);
    // React Native installs its own handler as it starts.
    sandbox.ErrorUtils.setGlobalHandler(report);
  }
  const own = sources.flatMap((source, n) =>
    /^\/(src\/|App\.tsx)/.test(source) ? [[source, () => sandbox.__r(ids[n])]] : [],
  );
  return { fatal, load: Object.fromEntries(own) };
}

const CHART = '/src/screens/Progress/components/';

beforeAll(() => {
  expo([
    'export',
    '-p',
    'android',
    '-p',
    'ios',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    OUTPUT,
  ]);
}, 600_000);

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test("loads every module of the app, the chart's included", () => {
    const { fatal, load } = evaluate(platform);
    Object.values(load).forEach((run) => run());
    expect(fatal).toEqual([]);
    expect(typeof load[`${CHART}TrendCanvas.tsx`]().default).toBe('function');
    expect(typeof load['/App.tsx']().App).toBe('function');
  });

  test('writes a calendar file, though the engine has no crypto', () => {
    const { calendarFile } = evaluate(platform).load['/src/domain/timetable/calendarFile.ts']();
    const timetable = timetableOf(FIRST_YEAR, FIRST_YEAR.semesters[1]);
    expect(calendarFile(timetable, 0, null).value.text).toMatch('RRULE:FREQ=WEEKLY');
  });

  test('starts without the native widget, as in Expo Go, and survives a Skia that cannot load', async () => {
    const { fatal, load } = evaluate(platform, { without: ['AndroidWidget', 'RNSkiaModule'] });
    load['/App.tsx']();
    const failure = await load[`${CHART}loadCanvas.ts`]()
      .loadCanvas()
      .catch((error) => error.message);
    expect([fatal, failure]).toEqual([[], expect.stringContaining('RNSkia')]);
  });
});
