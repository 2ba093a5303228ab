/**
 * Wakes the widget at midnight, at each class's start and end, and after a change of clock or zone,
 * a reboot or an update. Without this plugin the widget still refreshes every 30 minutes.
 *
 * List it before react-native-android-widget in app.json: mods run in reverse, and this one edits
 * what that one generates.
 */
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const RECEIVER = '.widget.Today';
const MISORDERED = 'No widget to wake: list widget-wakes before react-native-android-widget.';
const ACTIONS = ['TIME_SET', 'TIMEZONE_CHANGED', 'BOOT_COMPLETED', 'MY_PACKAGE_REPLACED'];

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withWidgetWakes(config) {
  config = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.RECEIVE_BOOT_COMPLETED',
  ]);

  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const receiver = application.receiver?.find(({ $ }) => $['android:name'] === RECEIVER);
    if (!receiver) throw new Error(MISORDERED);
    const { action: actions } = receiver['intent-filter'][0];
    for (const name of ACTIONS.map((action) => `android.intent.action.${action}`)) {
      if (!actions.some(({ $ }) => $['android:name'] === name))
        actions.push({ $: { 'android:name': name } });
    }
    return mod;
  });

  return withDangerousMod(config, [
    'android',
    (mod) => {
      const javaPackage = `${mod.android.package}.widget`;
      const folder = path.join(
        mod.modRequest.platformProjectRoot,
        'app/src/main/java',
        ...javaPackage.split('.'),
      );
      if (!existsSync(path.join(folder, 'Today.java'))) throw new Error(MISORDERED);
      for (const name of ['Today.java', 'NextWake.java']) {
        const source = readFileSync(path.join(__dirname, name), 'utf8');
        writeFileSync(
          path.join(folder, name),
          source.replace('package widget;', `package ${javaPackage};`),
        );
      }
      return mod;
    },
  ]);
};
