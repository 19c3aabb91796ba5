import type { DeviceAdapters } from '@/device/deviceAdapters';
import type { FileLocation } from '@/device/fileStore';
import { formatServiceLogCsv } from '@/domain/csv/serviceLogCsv';
import type { Garage } from '@/domain/garage';
import { type JobContext, reportProgress } from '@/lib/job';
import { createTemporaryLocation } from '@/lib/temporaryFiles';
import { toCalendarDate } from '@/utils/calendarDate';
import { sanitizeFileName } from '@/utils/fileName';

export const CSV_MIME_TYPE = 'text/csv';

/** Writes the log of `rigs` to a temporary file and resolves to its location. */
export async function writeServiceLogFile(
  {
    clock,
    createId,
    files,
    locale,
  }: Pick<DeviceAdapters, 'clock' | 'createId' | 'files' | 'locale'>,
  { rigs, serviceEntries }: Pick<Garage, 'rigs' | 'serviceEntries'>,
  job: JobContext,
): Promise<FileLocation> {
  const subject = sanitizeFileName(rigs.length === 1 && rigs[0] ? rigs[0].name : 'Garage');
  const fileName = `${subject} service log ${toCalendarDate(clock.getNow())}.csv`;
  const location = createTemporaryLocation(createId, fileName);

  await reportProgress(job, { label: 'Collecting entries', fraction: 0 });
  const csv = formatServiceLogCsv(rigs, serviceEntries, locale.decimalSeparator);
  await reportProgress(job, { label: 'Writing the file', fraction: 0.5 });
  await files.writeText(location, csv);
  return location;
}
