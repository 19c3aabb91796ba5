import { type FinishedRun, listFinishedRuns } from '@/domain/checklist/checklistRuns';
import type { GarageRecords } from '@/domain/garage';
import type { MeterReading } from '@/domain/meter/meterReading';
import { listRigReadings } from '@/domain/meter/readingHistory';
import type { ReceiptPhoto } from '@/domain/photo/photo';
import { redactCosts } from '@/domain/redaction/redactCosts';
import { redactVin } from '@/domain/redaction/redactVin';
import type { Rig } from '@/domain/rig/rig';
import { selectRigRecords } from '@/domain/rig/rigRecords';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { sortNewestFirst } from '@/domain/service/serviceLog';
import { listInstalledTires } from '@/domain/tire/rigTires';
import type { Tire } from '@/domain/tire/tire';
import { type CalendarDate, toCalendarDate } from '@/utils/calendarDate';
import { collectIds, getById } from '@/utils/records';
import { type BookOptions, getBookRange, shouldIncludeReceipts } from './bookOptions';
import { type DateRange, isInRange } from './dateRange';
import { type LastDone, listLastDone } from './lastDone';

interface ServiceHistory {
  entries: ServiceEntry[];
  receipts: ReceiptPhoto[];
}

/**
 * The content of a book. Whatever the options exclude is absent here, so no renderer can leak it.
 * `range` limits `entries`, `receipts` and `checklistRuns`; the rest describes the rig on `today`.
 */
export interface ServiceBook extends ServiceHistory {
  rig: Rig;
  today: CalendarDate;
  range: DateRange;
  meterReadings: MeterReading[];
  lastDone: LastDone[];
  /** By task ID, including archived tasks. */
  taskTitles: Map<string, string>;
  tires: Tire[];
  checklistRuns: FinishedRun[];
}

/** Returns the rig's entries inside `range`, in stored order, and their receipts. */
export function selectServiceHistory(
  records: Pick<GarageRecords, 'serviceEntries' | 'receiptPhotos'>,
  rigId: string,
  range: DateRange,
): ServiceHistory {
  const entries = records.serviceEntries.filter(
    (entry) => entry.rigId === rigId && isInRange(entry.date, range),
  );
  const entryIds = collectIds(entries);
  return {
    entries,
    receipts: records.receiptPhotos.filter((photo) => entryIds.has(photo.serviceId)),
  };
}

function selectRedactedRecords(
  garage: GarageRecords,
  rigId: string,
  options: BookOptions,
): GarageRecords {
  const { vin } = getById(garage.rigs, rigId);
  let records = selectRigRecords(garage, rigId);
  if (vin && !options.includesVin) records = redactVin(records, vin);
  if (!options.includesCosts) records = redactCosts(records);
  return records;
}

export function createServiceBook(
  garage: GarageRecords,
  rigId: string,
  options: BookOptions,
  today: CalendarDate,
): ServiceBook {
  const records = selectRedactedRecords(garage, rigId, options);
  const rig = getById(records.rigs, rigId);
  const range = getBookRange(options, today);
  const { entries, receipts } = selectServiceHistory(records, rigId, range);

  return {
    rig: options.includesRigPhoto ? rig : { ...rig, photoUri: null },
    today,
    range,
    entries: sortNewestFirst(entries),
    receipts: shouldIncludeReceipts(options) ? receipts : [],
    meterReadings: listRigReadings(records.meterReadings, rigId),
    lastDone: listLastDone(records.tasks, records.serviceEntries),
    taskTitles: new Map(records.tasks.map((task) => [task.id, task.title])),
    tires: listInstalledTires(records.tires, rigId),
    checklistRuns: listFinishedRuns(records.checklistRuns).filter((run) =>
      isInRange(toCalendarDate(run.finishedAt), range),
    ),
  };
}
