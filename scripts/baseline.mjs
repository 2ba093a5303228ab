// Builds the web app of release 1.1.0 into build/baseline, for the benchmark to compare with.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const RELEASE = '9e3295e';
const OUTPUT = 'build/baseline-1.1.0';

if (!existsSync(OUTPUT)) {
  const folder = mkdtempSync(path.join(tmpdir(), 'gpa-baseline-'));
  const run = (command, ...args) => execFileSync(command, args, { cwd: folder, stdio: 'inherit' });
  run('git', 'clone', '--quiet', process.cwd(), '.');
  run('git', 'checkout', '--quiet', RELEASE);
  run('npm', 'ci');
  run('npm', 'run', 'build:web');
  cpSync(path.join(folder, 'dist'), OUTPUT, { recursive: true });
  rmSync(folder, { recursive: true });
}
