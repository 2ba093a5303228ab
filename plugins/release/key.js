/** Where the publisher's signing key is kept, for the script that makes it and the build that uses it. */
const { homedir } = require('node:os');
const path = require('node:path');

const folder = path.resolve(
  process.env.GPA_PLANNER_KEY_FOLDER || path.join(homedir(), '.gpa-planner-key'),
);

module.exports = {
  folder,
  storeFile: path.join(folder, 'release.p12'),
  passwordFile: path.join(folder, 'password.txt'),
  alias: 'release',
  missingMessage:
    `A release needs your signing key, and ${folder} lacks release.p12 or password.txt. ` +
    'If you have handed out a release, put its key back there. ' +
    'Otherwise make one with "npm run android:key". See docs/android.md.',
};
