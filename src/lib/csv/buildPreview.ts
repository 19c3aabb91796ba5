import type { CsvTable } from '@/domain/csv/csvTable';
import type { ImportChoices } from '@/domain/csv/importChoices';
import { type ImportPreview, type ImportTarget, planImport } from '@/domain/csv/importPreview';
import { createRowReader, type RowEntry, type RowError } from '@/domain/csv/rowReader';
import { selectRows } from '@/domain/csv/rowSelection';
import { type JobContext, reportProgress } from '@/lib/job';
import type { CalendarDate } from '@/utils/calendarDate';

const ROWS_PER_BATCH = 1000;

interface PreviewRequest {
  table: CsvTable;
  choices: ImportChoices;
  target: ImportTarget;
  today: CalendarDate;
}

/** Reads the rows that `choices` select, yielding between batches so that `job` can be cancelled. */
export async function buildPreview(
  { table: detectedTable, choices, target, today }: PreviewRequest,
  job: JobContext,
): Promise<ImportPreview> {
  const table = { ...detectedTable, columnRoles: choices.columnRoles };
  const selection = selectRows(table, choices, target.rig);
  const { dateQuestion, readRow } = createRowReader(table, {
    dateOrder: choices.dateOrder,
    homeCurrency: target.homeCurrency,
    today,
  });

  const entries: RowEntry[] = [];
  const errors: RowError[] = [];
  for (const row of selection.rows) {
    const result = readRow(row);
    if ('message' in result) errors.push(result);
    else entries.push(result);

    const readRowCount = entries.length + errors.length;
    if (readRowCount % ROWS_PER_BATCH === 0) {
      const fraction = readRowCount / selection.rows.length;
      await reportProgress(job, { label: 'Reading rows', fraction });
    }
  }
  return { ...planImport(entries, choices, target), selection, dateQuestion, errors };
}
