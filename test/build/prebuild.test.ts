/** Checks the Android project that `expo prebuild` generates. It needs a JDK, and no Android SDK. */
import { AndroidConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import app from '../../app.json';
import withRelease from '../../plugins/release';
import { expo, ROOT, scratchFolder } from '../support/expo';

const JAVA = 'main/java/app/gpacalculatorplanner/widget';

function prebuild(folder, plugins = app.expo.plugins) {
  for (const name of ['package.json', 'assets', 'plugins'])
    cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'));
  writeFileSync(
    path.join(folder, 'app.json'),
    JSON.stringify({ expo: { ...app.expo, version: '2.13.4', plugins } }),
  );
  expo(['prebuild', '--platform', 'android', '--no-install'], folder);
}

const [project, withoutWakes, misordered, classes] = Array.from({ length: 4 }, scratchFolder);
const source = (name, folder = project) => path.join(folder, 'android/app/src', name);
const manifestOf = async (variant, folder) =>
  (
    await AndroidConfig.Manifest.readAndroidManifestAsync(
      source(`${variant}/AndroidManifest.xml`, folder),
    )
  ).manifest;
const names = (nodes) => nodes.map(({ $ }) => $['android:name'].split('.').at(-1)).sort();
const permissions = (manifest, removed) =>
  names(manifest['uses-permission'].filter(({ $ }) => ($['tools:node'] === 'remove') === removed));
const receiverOf = ({ application }) =>
  application[0].receiver.find(({ $ }) => $['android:name'] === '.widget.Today');
const OTHER_PLUGINS = app.expo.plugins.filter((plugin) => plugin !== './plugins/widget-wakes');

const appGradle = () => readFileSync(path.join(project, 'android/app/build.gradle'), 'utf8');

beforeAll(() => {
  process.env.GPA_PLANNER_KEY_FOLDER = "/home/o'neill/key";
  prebuild(project);
}, 300_000);

test("the publisher's key signs a release, and the template's signs only a debug build", () => {
  const gradle = appGradle();
  expect(gradle.match(/signingConfigs\.debug/g)).toHaveLength(1);
  expect(gradle).toMatch(/debug \{\s*signingConfig signingConfigs\.debug\s*\}/);
  expect(gradle).toContain("new File('/home/o\\'neill/key/release.p12')");
  expect(gradle).toContain('android.buildTypes.release.signingConfig = signing');
  expect(gradle).toMatch(/preReleaseBuild.*throw new GradleException.*npm run android:key/);
});

test('a prebuild over the existing project signs it once', () => {
  const first = appGradle();
  expo(['prebuild', '--platform', 'android', '--no-install', '--no-clean'], project);
  expect(appGradle()).toBe(first);
});

test("both platforms' build numbers come from the version", () => {
  expect(appGradle()).toMatch(/versionCode 21304\s+versionName "2\.13\.4"/);
  const { ios } = JSON.parse(expo(['config', '--type', 'introspect', '--json'], project));
  expect(ios.infoPlist.CFBundleVersion).toBe('21304');
});

test.each(['1.100.0', '1.2', '1.2.0-beta.1'])('version %s is refused', (version) => {
  expect(() => withRelease({ version })).toThrow('gives no build number');
});

test('cloud backup and phone-to-phone transfer are off', async () => {
  const [{ $ }] = (await manifestOf('main')).application;
  expect($).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const rules = (
    await XML.readXMLAsync({ path: source('main/res/xml/data_extraction_rules.xml') })
  )['data-extraction-rules'];
  for (const route of ['cloud-backup', 'device-transfer']) {
    expect(rules[route][0].exclude.map((rule) => rule.$.domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
    ]);
  }
});

test('a release build has no INTERNET, and no permission that the app does not use', async () => {
  const main = await manifestOf('main');
  expect(permissions(main, false)).toEqual(['INTERNET', 'RECEIVE_BOOT_COMPLETED']);
  expect(permissions(await manifestOf('release'), true)).toEqual(['INTERNET']);
  expect(permissions(main, true)).toEqual([
    'ACCESS_NETWORK_STATE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the library that opens a calendar asks for no permission', () => {
  const manifest = 'node_modules/expo-intent-launcher/android/src/main/AndroidManifest.xml';
  expect(readFileSync(path.join(ROOT, manifest), 'utf8')).not.toMatch('permission');
});

test('the widget has its receiver, wakes, period, preview and deep link', async () => {
  const main = await manifestOf('main');
  expect(names(receiverOf(main)['intent-filter'][0].action)).toEqual([
    'APPWIDGET_UPDATE',
    'BOOT_COMPLETED',
    'MY_PACKAGE_REPLACED',
    'TIMEZONE_CHANGED',
    'TIME_SET',
    'WIDGET_CLICK',
  ]);
  const provider = await XML.readXMLAsync({
    path: source('main/res/xml/widgetprovider_today.xml'),
  });
  expect(provider['appwidget-provider'].$).toMatchObject({
    'android:updatePeriodMillis': '1800000',
    'android:resizeMode': 'horizontal|vertical',
  });
  expect(existsSync(source('main/res/drawable/today_preview.png'))).toBe(true);
  const [activity] = main.application[0].activity;
  expect(activity.$['android:launchMode']).toBe('singleTask');
  expect(
    activity['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme'])),
  ).toContain('gpacalculatorplanner');
});

test("without the wakes plugin, the library's own receiver remains", async () => {
  prebuild(withoutWakes, OTHER_PLUGINS);
  expect(
    names(receiverOf(await manifestOf('main', withoutWakes))['intent-filter'][0].action),
  ).toEqual(['APPWIDGET_UPDATE', 'WIDGET_CLICK']);
  expect(readFileSync(source(`${JAVA}/Today.java`, withoutWakes), 'utf8')).not.toMatch('NextWake');
});

test('listed in the wrong order, the wakes plugin says so', () => {
  expect(() => prebuild(misordered, [...OTHER_PLUGINS, './plugins/widget-wakes'])).toThrow(
    'list widget-wakes before',
  );
});

describe('the Java', () => {
  const probe = (...args) =>
    execFileSync('java', ['-cp', classes, 'app.gpacalculatorplanner.widget.Probe', ...args], {
      encoding: 'utf8',
    });

  beforeAll(() =>
    execFileSync('javac', [
      '-d',
      classes,
      source(`${JAVA}/NextWake.java`),
      path.join(__dirname, 'Probe.java'),
    ]),
  );

  test('the provider is ours, and parses', () => {
    const provider = source(`${JAVA}/Today.java`);
    expect(readFileSync(provider, 'utf8')).toMatch(
      /^package app\.gpacalculatorplanner\.widget;[^]*setWindow/,
    );
    expect(probe('parse', provider)).toBe('[]');
    writeFileSync(path.join(classes, 'Broken.java'), 'class Broken {');
    expect(probe('parse', path.join(classes, 'Broken.java'))).not.toBe('[]');
  });

  const DAY = '2027-01-06 10:00\n2027-01-06 11:15\n2027-01-06 24:00\n2027-01-07 09:00';
  test.each([
    ['the next start', 'America/New_York', '2027-01-06T13:00:00Z', DAY, '2027-01-06T15:00:00Z'],
    [
      'the end, at the moment of the start',
      'America/New_York',
      '2027-01-06T15:00:00Z',
      DAY,
      '2027-01-06T16:15:00Z',
    ],
    [
      'the same start in a new zone',
      'America/Los_Angeles',
      '2027-01-06T13:00:00Z',
      DAY,
      '2027-01-06T18:00:00Z',
    ],
    [
      'midnight after the last class',
      'America/New_York',
      '2027-01-06T17:00:00Z',
      DAY,
      '2027-01-07T05:00:00Z',
    ],
    [
      'midnight with no file',
      'Pacific/Kiritimati',
      '2027-01-06T10:00:00Z',
      null,
      '2027-01-07T10:00:00Z',
    ],
    ['midnight with a bad file', 'UTC', '2027-12-31T23:59:59Z', 'junk', '2028-01-01T00:00:00Z'],
    [
      'midnight of a 23-hour day',
      'America/New_York',
      '2027-03-14T05:00:00Z',
      '',
      '2027-03-15T04:00:00Z',
    ],
    [
      'a start on a 25-hour day',
      'America/New_York',
      '2027-11-07T04:00:00Z',
      '2027-11-07 10:00',
      '2027-11-07T15:00:00Z',
    ],
  ])('the alarm is set for %s', (what, zone, now, times, expected) => {
    const file = path.join(classes, what);
    if (times !== null) writeFileSync(file, times);
    expect(probe('next', now, zone, file)).toBe(expected);
  });
});
