/** Keeps the student's data on the phone, in ways that app.json can't express. */
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cpSync } = require('node:fs');
const path = require('node:path');

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withPrivacy(config) {
  // From Android 12, allowBackup="false" no longer stops a transfer from phone to phone.
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    (mod) => {
      cpSync(
        path.join(__dirname, 'src'),
        path.join(mod.modRequest.platformProjectRoot, 'app/src'),
        { recursive: true },
      );
      return mod;
    },
  ]);
};
