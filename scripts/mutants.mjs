/** Runs Stryker a folder at a time: `node scripts/mutants.mjs [folder or file ...] [--concurrency N]`. */
import { readdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { Stryker } from '@stryker-mutator/core';

/** A mutant meets its own folder's tests, and then those of the folders listed here. */
const ALSO_TESTED_BY = {
  'domain/values': ['domain/scales', 'domain/document', 'domain/grades'],
  'domain/scales': ['domain/grades'],
  'domain/document': ['domain/grades'],
  'domain/document/oldVersions': ['domain/document'],
  'domain/reading': ['domain/importing'],
  'domain/reading/timetable': ['domain/importing/timetable'],
};

const allFolders = () =>
  new Set(
    readdirSync('src', { recursive: true })
      .map((path) => path.replaceAll('\\', '/'))
      .filter((path) => /^(domain|state)\/.*\.ts$/.test(path))
      .map(dirname),
  );

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { concurrency: { type: 'string' } },
});

// The same zone as in jest.config.js.
process.env.TZ = 'America/New_York';

for (const target of positionals.length > 0 ? positionals : allFolders()) {
  const isFile = target.includes('.ts');
  const folder = isFile ? dirname(target) : target;
  const report = `build/mutants/${target.replace(/\W+/g, '-')}`;
  process.env.MUTANT_TEST_FOLDERS = [folder, ...(ALSO_TESTED_BY[folder] ?? [])].join();
  await new Stryker({
    mutate: [isFile ? `src/${target}` : `src/${folder}/*.ts`, '!**/*.test.ts'],
    htmlReporter: { fileName: `${report}.html` },
    jsonReporter: { fileName: `${report}.json` },
    ...(values.concurrency && { concurrency: Number(values.concurrency) }),
  }).runMutationTest();
}
