import { DATE_ORDER_LABELS, type DateOrder } from '@/domain/csv/cells/dateCell';
import type { DateQuestion } from '@/domain/csv/columns/dateColumn';
import { createDefaultChoices } from '@/domain/csv/importChoices';
import type { ImportTarget } from '@/domain/csv/importPreview';
import { describeMissingColumn, listImportNotices } from '@/domain/csv/importText';
import type { ImportEntry } from '@/domain/csv/importUnits';
import type { RowError } from '@/domain/csv/rowReader';
import { createDefaultSettings } from '@/domain/settings/settings';
import { buildPreview } from '@/lib/csv/buildPreview';
import { readCsvBytes } from '@/lib/csv/readCsvFile';
import { toCalendarDate } from '@/utils/calendarDate';
import { UserFacingError } from '@/utils/errors';
import type { Locale } from '@/utils/formatter';
import type { InspectOptions } from './inspectOptions';

interface CsvReport {
  entries: Omit<ImportEntry, 'rowNumber'>[];
  errors: RowError[];
  skippedRowCount: number;
  layout: string;
  /** The notices and questions of the import screen. */
  notices: string[];
}

function getLocaleAnswer({ answers }: DateQuestion, locale: Locale): DateOrder {
  const [firstPart] = new Intl.DateTimeFormat(locale.languageTag).formatToParts();
  const answer = answers.find(({ order }) => order === `${firstPart?.type}First`) ?? answers[0];
  return answer?.order ?? 'monthFirst';
}

/** Reads `bytes` as the import screen would for a rig with an empty log and the file's own unit. */
export async function inspectCsv(
  bytes: Uint8Array,
  { now, locale }: InspectOptions,
): Promise<CsvReport> {
  const table = readCsvBytes(bytes);
  const missingColumnMessage = describeMissingColumn(table.columnRoles);
  if (missingColumnMessage) throw new UserFacingError(missingColumnMessage);

  const settings = createDefaultSettings(locale);
  const choices = createDefaultChoices(table);
  const target: ImportTarget = {
    rig: { name: 'the rig', odoUnit: settings.distanceUnit, hasGenerator: true },
    existingEntries: [],
    homeCurrency: settings.currency,
  };
  const request = { table, choices, target, today: toCalendarDate(now) };
  const job = { signal: new AbortController().signal, onProgress: () => {} };

  // The first preview finds the file's unit and any question. The second applies them.
  const { units, dateQuestion, selection } = await buildPreview(request, job);
  const notices: string[] = [];
  target.rig.odoUnit = units.distanceUnit;
  if (dateQuestion) {
    choices.dateOrder = getLocaleAnswer(dateQuestion, locale);
    notices.push(
      `The date order is ambiguous (“${dateQuestion.cell}” in row ${dateQuestion.rowNumber}). Reading ${DATE_ORDER_LABELS[choices.dateOrder]} for --locale=${locale.languageTag}.`,
    );
  }
  if (selection.vehicleNames.length > 1) {
    notices.push(
      `The file has ${selection.vehicleNames.length} vehicles. Reading “${selection.vehicleName}”.`,
    );
  }

  const preview = await buildPreview(request, job);
  return {
    entries: preview.newEntries.map(({ rowNumber, ...entry }) => entry),
    errors: preview.errors,
    skippedRowCount: selection.skippedRowCount,
    layout: table.layoutName,
    notices: [...notices, ...listImportNotices(table, preview, target)],
  };
}
