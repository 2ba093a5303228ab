/** Runs the script that makes the signing key. It needs a JDK. */
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT, scratchFolder } from '../support/expo';

const scratch = scratchFolder();

function run(folder, args = [], env = {}) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [path.join(ROOT, 'scripts/android-key.mjs'), ...args],
    { env: { ...process.env, GPA_PLANNER_KEY_FOLDER: folder, ...env }, encoding: 'utf8' },
  );
  return `${status}: ${stdout}${stderr}`;
}

test('a release stops until a key is made, and that key is private and never replaced', () => {
  const folder = path.join(scratch, 'my key');
  const files = ['release.p12', 'password.txt'].map((name) => path.join(folder, name));
  const [store, passwordFile] = files;
  expect(run(folder, ['--check'])).toMatch(/^1: A release needs your signing key.*android:key/);

  const output = run(folder);
  const password = readFileSync(passwordFile, 'utf8').trim();
  expect(output).toMatch(/^0: Made a signing key.*Back up/s);
  expect(output).not.toContain(password);
  expect(run(folder, ['--check'])).toBe('0: ');
  expect([folder, ...files].map((file) => statSync(file).mode & 0o077)).toEqual([0, 0, 0]);
  expect(
    execFileSync('keytool', ['-list', '-keystore', store, '-storepass', password]).toString(),
  ).toMatch(/^release,.*PrivateKeyEntry/m);

  const made = readFileSync(store);
  expect(run(folder)).toMatch(/^1: .*already holds a key/);
  rmSync(passwordFile);
  expect([run(folder)[0], run(folder, ['--check'])[0]]).toEqual(['1', '1']);
  expect(readFileSync(store)).toEqual(made);
});

test('a folder inside the project is refused', () => {
  const folder = path.join(ROOT, 'key');
  expect(run(folder)).toMatch(/^1: .*outside the project/);
  expect(existsSync(folder)).toBe(false);
});

test('without keytool it says what to install, and leaves no half of a key', () => {
  const folder = path.join(scratch, 'no JDK');
  expect(run(folder, [], { JAVA_HOME: scratch })).toMatch(/^1: .*Install a JDK/);
  expect(readdirSync(folder)).toEqual([]);
});
