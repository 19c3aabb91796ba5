import type { Garage } from '@/domain/garage';
import { getPhotoPaths } from '@/domain/photo/photoPaths';
import type { Formatter } from '@/utils/formatter';
import { formatList, joinParts } from '@/utils/text';
import { selectRigRecords } from './rigRecords';
import { describeTrailerUnlink } from './towingText';

/** Returns the message of the dialog that asks before deleting the rig with `rigId`. */
export function describeRigDeletion(garage: Garage, rigId: string, formatter: Formatter): string {
  const records = selectRigRecords(garage, rigId);
  const countsByNoun = {
    task: records.tasks.length,
    service: records.serviceEntries.length,
    photo: getPhotoPaths(records).size,
    'meter reading': records.meterReadings.length,
    tire: records.tires.length,
    checklist: records.checklistTemplates.length,
    'checklist run': records.checklistRuns.length,
  };
  const countsText = formatList(
    Object.entries(countsByNoun)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatter.formatGroupedCount(count, noun)),
  );

  return joinParts(
    [
      countsText && `This also deletes ${countsText}.`,
      describeTrailerUnlink(garage.rigs, rigId),
      'This can’t be undone.',
    ],
    ' ',
  );
}
