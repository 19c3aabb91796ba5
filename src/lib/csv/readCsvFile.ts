import type { DeviceAdapters } from '@/device/deviceAdapters';
import type { CsvTable } from '@/domain/csv/csvTable';
import { readTable } from '@/domain/csv/readTable';
import { type JobContext, reportProgress } from '@/lib/job';
import { createTemporaryLocation } from '@/lib/temporaryFiles';
import { logError, UserFacingError } from '@/utils/errors';

export const MAX_CSV_MEGABYTES = 20;
const MAX_BYTE_COUNT = MAX_CSV_MEGABYTES * 1024 * 1024;

const SAVE_INSTRUCTIONS =
  'Open it in your spreadsheet app, choose Save As or Export, and pick “CSV UTF-8”.';
const NOT_UTF8_MESSAGE = `This file isn’t UTF-8 text. ${SAVE_INSTRUCTIONS}`;

/** ZIP (.xlsx, .ods, .numbers) and OLE (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export interface CsvFile {
  name: string;
  table: CsvTable;
}

function checkByteCount(byteCount: number): void {
  if (byteCount <= MAX_BYTE_COUNT) return;
  throw new UserFacingError(
    `This file is larger than ${MAX_CSV_MEGABYTES} MB. Split it into smaller files and import each one.`,
  );
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError(NOT_UTF8_MESSAGE);
  }
}

/** Throws a `UserFacingError` that describes how to fix a rejected file. */
export function readCsvBytes(bytes: Uint8Array): CsvTable {
  checkByteCount(bytes.length);
  const isWorkbook = WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (isWorkbook) {
    throw new UserFacingError(`This is a workbook or a ZIP file, not a CSV. ${SAVE_INSTRUCTIONS}`);
  }
  // UTF-16 with no byte order mark can be valid UTF-8, with a NUL beside each character.
  if (bytes[0] === 0 || bytes[1] === 0) throw new UserFacingError(NOT_UTF8_MESSAGE);
  return readTable(decodeText(bytes));
}

/** Opens the file picker and reads the file. Resolves to `null` if the owner cancels the picker. */
export async function pickCsvFile(
  { fileExchange, files, createId }: Pick<DeviceAdapters, 'fileExchange' | 'files' | 'createId'>,
  job: JobContext,
): Promise<CsvFile | null> {
  const file = await fileExchange.pickFile(createTemporaryLocation(createId, 'import.csv'));
  if (!file) return null;
  try {
    checkByteCount(file.byteCount);
    await reportProgress(job, { label: 'Reading the file', fraction: 0 });
    const bytes = await files.readBytes(file.location, 0, file.byteCount);
    return { name: file.name, table: readCsvBytes(bytes) };
  } finally {
    await files.deleteFile(file.location).catch(logError);
  }
}
