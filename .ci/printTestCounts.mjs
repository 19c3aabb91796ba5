// Prints "N passed, N failed" from the reports in the directory given as the first argument.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns `undefined` if the run stopped before it wrote `fileName`. */
function readReport(fileName) {
  const reportPath = path.join(process.argv[2], fileName);
  return existsSync(reportPath) ? JSON.parse(readFileSync(reportPath, 'utf8')) : undefined;
}

const {
  numPassedTests = 0,
  numFailedTests = 0,
  numRuntimeErrorTestSuites = 0,
} = readReport('jest.json') ?? {};
const { expected = 0, unexpected = 0 } = readReport('playwright.json')?.stats ?? {};

const failedCount = numFailedTests + numRuntimeErrorTestSuites + unexpected;
console.log(`${numPassedTests + expected} passed, ${failedCount} failed`);
