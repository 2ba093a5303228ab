// The same zone as in jest.config.js.
process.env.TZ = 'America/New_York';

export default {
  mutate: ['src/{domain,state}/**/*.ts', '!**/*.test.ts'],
  testRunner: 'mocha',
  mochaOptions: { spec: ['test/mutants/suite.js'] },
  coverageAnalysis: 'perTest',
  ignoreStatic: true,
  mutator: { excludedMutations: ['StringLiteral'] },
  disableTypeChecks: false,
  timeoutMS: 15_000,
  ignorePatterns: ['/*', '!/src', '!/test', '!/docs', '!/package.json'],
  tempDirName: 'build/stryker',
  reporters: ['progress', 'clear-text', 'html', 'json'],
  clearTextReporter: { reportTests: false, reportMutants: false },
  htmlReporter: { fileName: 'build/mutants/index.html' },
  jsonReporter: { fileName: 'build/mutants/report.json' },
};
