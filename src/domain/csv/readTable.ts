import { UserFacingError } from '@/utils/errors';
import { cleanRows, parseRows } from './csvRows';
import type { CsvRow, CsvTable } from './csvTable';
import { readChockbook } from './layouts/chockbook';
import { readDrivvo } from './layouts/drivvo';
import { readFuelio } from './layouts/fuelio';
import { readFuelly } from './layouts/fuelly';
import { readLubeLogger } from './layouts/lubeLogger';
import { readRoadTrip } from './layouts/roadTrip';
import { readSpreadsheet } from './layouts/spreadsheet';
import { removeSummaryRows } from './layouts/summaryRows';

const APP_LAYOUT_READERS = [readRoadTrip, readFuelio, readDrivvo, readFuelly, readLubeLogger];

function readExternalLayout(rows: CsvRow[]): CsvTable {
  for (const readLayout of APP_LAYOUT_READERS) {
    const table = readLayout(rows);
    if (table) return table;
  }
  return readSpreadsheet(rows);
}

/** Recognizes the layout of `text`. Throws a `UserFacingError` if it holds no table. */
export function readTable(text: string): CsvTable {
  const rows = parseRows(text);
  if (rows.length === 0) throw new UserFacingError('This file is empty.');

  const table = removeSummaryRows(readChockbook(rows) ?? readExternalLayout(cleanRows(rows)));
  if (table.rows.length === 0) {
    throw new UserFacingError('This file has headings but no records under them.');
  }
  if (table.headers.length === 1) {
    throw new UserFacingError(
      'This file doesn’t look like a service log. It needs a date column and others, separated by commas, semicolons or tabs.',
    );
  }
  return table;
}
