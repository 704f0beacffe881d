import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { succeeds } from '../scripts/runProgram';

const reportFile = (suite: string) => join(process.env.STEPWELL_DATA ?? '.', `${suite}.json`);
const jestCounts = (report) => ({ passed: report.numPassedTests, failed: report.numFailedTests });
const vitest = (name: string, ...options: string[]) => ({
  name,
  command: [
    'vitest',
    'run',
    '--project',
    name,
    ...options,
    '--reporter=dot',
    '--reporter=json',
    `--outputFile=${reportFile(name)}`,
  ],
  counts: jestCounts,
});

const SUITES = [
  // Sharing modules saves each file from loading the domain and the courses again.
  vitest('unit', '--no-isolate'),
  vitest('emulator'),
  {
    name: 'phone',
    command: [
      'jest',
      '--config',
      'frontend/jest.config.js',
      '--forceExit',
      '--json',
      `--outputFile=${reportFile('phone')}`,
    ],
    counts: jestCounts,
  },
  {
    name: 'browser',
    command: ['playwright', 'test', '--reporter=list,json'],
    counts: ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected, flaky: stats.flaky }),
  },
];

async function main() {
  const named = process.argv.slice(2);
  const total = { passed: 0, failed: 0, flaky: 0 };
  for (const { name, command, counts } of SUITES.filter(
    (suite) => named.length === 0 || named.includes(suite.name),
  )) {
    console.log(`\n${name} tests`);
    const succeeded = await succeeds(['npx', ...command], {
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile(name) },
    });
    const {
      passed = 0,
      failed = 0,
      flaky = 0,
    } = existsSync(reportFile(name)) ? counts(JSON.parse(readFileSync(reportFile(name), 'utf8'))) : {};
    total.passed += passed;
    total.flaky += flaky;
    // A suite that cannot load reports no failed test, and must still count as a failure.
    total.failed += succeeded ? failed : Math.max(1, failed);
  }
  console.log(`\n${total.flaky} flaky: passed only when tried again, and not counted below`);
  console.log(`${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed === 0 && total.passed > 0 ? 0 : 1;
}

void main();
