/**
 * The jest tests of src/domain and src/state, as one mocha suite. Stryker's jest runner loads every
 * related file for each mutant. Here a file is loaded only when its turn comes, and the first
 * failure ends the run. As in jest, each file gets fresh modules, so no cache outlives a mutant.
 */
const { readdirSync } = require('node:fs');
const { resolve } = require('node:path');
const FakeTimers = require('@sinonjs/fake-timers');
const { expect } = require('expect');
const fc = require('fast-check');
const { bind: bindEach } = require('jest-each');
const { fn } = require('jest-mock');
const { createLoader } = require('./loader');
const { phoneLibraries } = require('./phoneLibraries');

const MOST_RUNS = 10;
const SHARE_OF_RUNS = 1 / 20;
const LARGE_SAMPLE = 250;
const SLOW_TESTS = /corrupt|of the wrong kind|CRLF|CR alone|doubled spaces/;
const NOW = Date.parse('2027-01-06T13:00:00Z');

const { it, after, afterEach } = globalThis;

/** A property that asks for a large sample may go on to check its variety, which a few runs lack. */
class EndOfTest extends Error {}

const quickCheck = {
  ...fc,
  assert(property, options) {
    const end = () => {
      if (options?.numRuns >= LARGE_SAMPLE) throw new EndOfTest();
    };
    const numRuns = Math.min(MOST_RUNS, Math.ceil((options?.numRuns ?? Infinity) * SHARE_OF_RUNS));
    const checking = fc.assert(property, { ...options, numRuns, endOnFailure: true });
    return checking ? checking.then(end) : end();
  },
};
let clock;

/** Evaluates a test file, and gives its tests in order. */
function testsIn(file) {
  const standIns = { 'fast-check': quickCheck };
  const load = createLoader(standIns);
  const { phone, resetPhone } = load(resolve('test/support/phone'));
  Object.assign(standIns, phoneLibraries(phone));
  load(resolve('test/support/seed'));

  const tests = [];
  const setUps = [resetPhone];
  async function runTest(body) {
    clock = file.startsWith('src/state')
      ? FakeTimers.install({ now: NOW, toFake: ['Date', 'setTimeout', 'clearTimeout'] })
      : undefined;
    try {
      for (const step of [...setUps, body]) await step();
    } catch (error) {
      if (!(error instanceof EndOfTest)) throw error;
    } finally {
      // A save that a test left running must not land in the next.
      await clock?.tickAsync(0);
      clock?.uninstall();
    }
  }
  const withEach = (declare) => Object.assign(declare, { each: bindEach(declare, false) });
  Object.assign(globalThis, {
    expect,
    jest: {
      fn,
      advanceTimersByTimeAsync: (ms) => clock.tickAsync(ms),
      requireActual: (name) => load(resolve(file, '..', name)),
    },
    test: withEach((name, body) => tests.push({ name, run: () => runTest(body) })),
    describe: withEach((_name, declareTests) => declareTests()),
    beforeEach: (setUp) => setUps.push(setUp),
  });
  load(resolve(file.replace(/\.ts$/, '')));
  return tests.filter(({ name }) => !SLOW_TESTS.test(name));
}

const files = process.env.MUTANT_TEST_FOLDERS.split(',').flatMap((folder) =>
  readdirSync(`src/${folder}`)
    .filter((name) => name.endsWith('.test.ts'))
    .map((name) => `src/${folder}/${name}`),
);

// The dry run uses the modules that were loaded here, so that Stryker sees which code is static.
const loaded = new Map(files.map((file) => [file, testsIn(file)]));
after(() => loaded.clear());

for (const [file, tests] of loaded) {
  tests.forEach(({ name }, index) => {
    it(`${file} ${index + 1}. ${name.slice(0, 40)}`, () => {
      if (!loaded.has(file)) loaded.set(file, testsIn(file));
      return loaded.get(file)[index].run();
    });
  });
}

// A test that killed one mutant is likely to kill its neighbour, so it goes first.
afterEach(function () {
  const { currentTest } = this;
  const { tests } = currentTest.parent;
  if (currentTest.isFailed()) tests.unshift(...tests.splice(tests.indexOf(currentTest), 1));
});
