import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies, scripts } from '../../package.json';
import { ROOT, scratchFolder } from '../support/expo';

const project = scratchFolder();

test('the Android build is a release, which holds its own JavaScript, of a current project', () => {
  expect(scripts.android).toMatch(/^npm run android:project &&.* run:android --variant release/);
  expect(scripts['android:project']).toMatch(/android-key.mjs --check &&.* prebuild /);
});

test("npm start is offline, and the README's route for an iPhone is not", () => {
  expect(scripts.start).toMatch(/^npm run expo /);
  expect(scripts.expo).toContain('EXPO_OFFLINE=1');
  expect(scripts['start:online']).not.toMatch(/EXPO_OFFLINE|npm run expo/);
  const readme = readFileSync(path.join(ROOT, 'README.md'), 'utf8');
  expect(readme).toContain('npm run start:online');
  expect(readme).toContain(`SDK ${dependencies.expo.split('.')[0]}`);
});

test('a patch that no longer applies fails the install', () => {
  const library = path.join(project, 'node_modules/react-native-android-widget');
  mkdirSync(library, { recursive: true });
  writeFileSync(path.join(library, 'package.json'), '{"version":"0.22.1"}');
  writeFileSync(path.join(project, 'package.json'), '{}');
  cpSync(path.join(ROOT, 'patches'), path.join(project, 'patches'), { recursive: true });
  const [command, ...flags] = scripts.postinstall.split(' && ')[0].split(' ');
  // The environment is empty because patch-package always fails under CI or a test runner.
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [path.join(ROOT, 'node_modules', command), ...flags],
    { cwd: project, env: {}, encoding: 'utf8' },
  );
  expect([status, stdout + stderr]).toEqual([1, expect.stringContaining('Failed to apply patch')]);
});
