import type { GarageRecords } from '@/domain/garage';
import { getPhotoPaths } from '@/domain/photo/photoPaths';
import type { Formatter } from '@/utils/formatter';
import { formatList } from '@/utils/text';

interface RecordCategory {
  label: string;
  getCount: (records: GarageRecords) => number;
}

/** The rows of a summary of a backup's contents. */
export const RECORD_CATEGORIES: RecordCategory[] = [
  { label: 'Rigs', getCount: (records) => records.rigs.length },
  { label: 'Tasks', getCount: (records) => records.tasks.length },
  { label: 'Services', getCount: (records) => records.serviceEntries.length },
  { label: 'Photos', getCount: (records) => getPhotoPaths(records).size },
  { label: 'Meter readings', getCount: (records) => records.meterReadings.length },
  { label: 'Tires', getCount: (records) => records.tires.length },
  { label: 'Pressure readings', getCount: (records) => records.pressureReadings.length },
  { label: 'Checklists', getCount: (records) => records.checklistTemplates.length },
  { label: 'Checklist runs', getCount: (records) => records.checklistRuns.length },
];

/** Returns the message of the confirmation before a restore replaces `records`. */
export function describeRecordReplacement(records: GarageRecords, formatter: Formatter): string {
  const counts = formatList([
    formatter.formatGroupedCount(records.rigs.length, 'rig'),
    formatter.formatGroupedCount(records.tasks.length, 'task'),
    formatter.formatGroupedCount(records.serviceEntries.length, 'service'),
    formatter.formatGroupedCount(getPhotoPaths(records).size, 'photo'),
  ]);
  return `The backup replaces all your records and settings, including ${counts}. This can’t be undone.`;
}
