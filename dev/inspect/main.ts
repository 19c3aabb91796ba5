import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { UserFacingError } from '@/utils/errors';
import { inspectBackup } from './inspectBackup';
import { inspectCsv } from './inspectCsv';
import { parseInspectArguments } from './inspectOptions';

const SIGNATURE_BYTE_COUNT = 1024;

function isBackup(filePath: string, bytes: Buffer): boolean {
  const prefix = bytes.toString('utf8', 0, SIGNATURE_BYTE_COUNT);
  return path.extname(filePath).toLowerCase() === '.json' || prefix.trimStart().startsWith('{');
}

async function inspectFile(args: string[]): Promise<object> {
  const { filePath, ...options } = parseInspectArguments(args);
  // npm runs a script in the package root and keeps the caller's directory in INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath)).catch(
    (error: Error) => Promise.reject(new UserFacingError(error.message)),
  );
  if (isBackup(filePath, bytes)) return inspectBackup(bytes, options);

  const { notices, ...report } = await inspectCsv(bytes, options);
  notices.forEach((notice) => console.error(notice));
  return report;
}

inspectFile(process.argv.slice(2)).then(
  (report) => console.log(JSON.stringify(report, null, 2)),
  (error: unknown) => {
    console.error(error instanceof UserFacingError ? error.message : error);
    process.exitCode = 1;
  },
);
