// Run by scripts/mutants.mjs, which adds the files to mutate and names the tests for them.
export default {
  testRunner: 'mocha',
  mochaOptions: { spec: ['test/mutants/suite.js'] },
  coverageAnalysis: 'perTest',
  ignoreStatic: true,
  mutator: { excludedMutations: ['StringLiteral'] },
  disableTypeChecks: false,
  ignorePatterns: ['/*', '!/src', '!/test', '!/docs', '!/package.json'],
  tempDirName: 'build/stryker',
  reporters: ['progress', 'clear-text', 'html', 'json'],
  clearTextReporter: { reportTests: false, reportMutants: false },
};
