/** Lets one release install over another: the same key signs both, and the build number rises. */
const { withAppBuildGradle } = require('expo/config-plugins');
const key = require('./key');

const MARKER = '// Added by plugins/release.';
const TEMPLATE_SIGNING =
  /(buildTypes \{[^]*?release \{\s*)(?:\/\/.*\s*)*signingConfig(?: =)? signingConfigs\.debug\s*/;

/** 1.2.3 gives 10203. */
function buildNumberOf(version) {
  const match = /^(\d{1,4})\.(\d{1,2})\.(\d{1,2})$/.exec(version);
  if (!match) {
    throw new Error(
      `Version "${version}" gives no build number. Use three numbers, the last two under 100, such as 1.2.0.`,
    );
  }
  const [major, minor, patch] = match.slice(1).map(Number);
  return major * 10_000 + minor * 100 + patch;
}

const groovyString = (text) => `'${text.replace(/[\\']/g, '\\$&')}'`;

/** Gradle reads the password as it builds, so the generated project holds no secret. */
const SIGNING = `${MARKER}
def releaseKey = new File(${groovyString(key.storeFile)})
def releasePasswordFile = new File(${groovyString(key.passwordFile)})
if (releaseKey.isFile() && releasePasswordFile.isFile()) {
    def signing = android.signingConfigs.create('release')
    signing.storeFile = releaseKey
    signing.storePassword = releasePasswordFile.text.trim()
    signing.keyAlias = ${groovyString(key.alias)}
    signing.keyPassword = signing.storePassword
    android.buildTypes.release.signingConfig = signing
} else {
    gradle.taskGraph.whenReady { graph ->
        if (graph.hasTask(':app:preReleaseBuild')) throw new GradleException(${groovyString(key.missingMessage)})
    }
}
`;

function withoutSigning(gradle) {
  // "prebuild --no-clean" hands back the file as this plugin left it.
  if (gradle.includes(MARKER)) return gradle.slice(0, gradle.indexOf(MARKER));
  if (!TEMPLATE_SIGNING.test(gradle))
    throw new Error("plugins/release can't find where app/build.gradle signs a release.");
  return `${gradle.replace(TEMPLATE_SIGNING, '$1')}\n`;
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withRelease(config) {
  const buildNumber = buildNumberOf(config.version);
  config.android = { ...config.android, versionCode: buildNumber };
  config.ios = { ...config.ios, buildNumber: String(buildNumber) };
  return withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = withoutSigning(mod.modResults.contents) + SIGNING;
    return mod;
  });
};
