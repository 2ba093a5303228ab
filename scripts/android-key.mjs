// Makes the key that signs Android releases. With --check, only fails when there is none.
import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chmodSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import key from '../plugins/release/key.js';

const PROJECT = fileURLToPath(new URL('..', import.meta.url));
const FILES = [key.storeFile, key.passwordFile];

function stop(message) {
  console.error(message);
  process.exit(1);
}

function makeKey() {
  if (FILES.some(existsSync))
    stop(`${key.folder} already holds a key, which is left as it is. Updates need that same key.`);
  const javaHome = process.env.JAVA_HOME;
  const password = randomBytes(24).toString('hex');
  mkdirSync(key.folder, { recursive: true, mode: 0o700 });
  const { error, status, stdout, stderr } = spawnSync(
    javaHome ? path.join(javaHome, 'bin', 'keytool') : 'keytool',
    [
      ...['-genkeypair', '-keyalg', 'RSA', '-keysize', '4096', '-validity', '18250'],
      ...['-alias', key.alias, '-dname', 'CN=GPA Planner'],
      ...['-keystore', key.storeFile, '-storetype', 'PKCS12', '-storepass:env', 'KEY_PASSWORD'],
    ],
    { env: { ...process.env, KEY_PASSWORD: password }, encoding: 'utf8' },
  );
  if (error) stop("Couldn't run keytool. Install a JDK, or set JAVA_HOME to Android Studio's.");
  if (status !== 0) stop(`keytool made no key:\n${stdout}${stderr}`);
  chmodSync(key.storeFile, 0o600);
  writeFileSync(key.passwordFile, `${password}\n`, { mode: 0o600 });
  console.log(
    `Made a signing key in ${key.folder}.\n` +
      'Back up that folder, and keep it private. Without it, no update can install over your releases.',
  );
}

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
if (`${key.folder}${path.sep}`.startsWith(PROJECT))
  stop('GPA_PLANNER_KEY_FOLDER must be outside the project, so that the key is never committed.');
if (!values.check) makeKey();
else if (!FILES.every(existsSync)) stop(key.missingMessage);
