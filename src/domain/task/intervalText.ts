import { formatMeterValue, getMeterUnit } from '@/domain/meter/meterText';
import type { Rig } from '@/domain/rig/rig';
import { SEASONS } from '@/domain/season/season';
import type { Formatter } from '@/utils/formatter';
import { formatCount, formatList } from '@/utils/text';
import {
  type Cadence,
  CADENCES,
  hasDateInterval,
  hasMeterCadence,
  hasSeasonCadence,
  type Task,
} from './task';

/** Returns "Every 5,000 mi or 12 months" for those of `cadences` that `task` has. */
export function describeIntervals(
  task: Task,
  rig: Rig,
  formatter: Formatter,
  cadences: readonly Cadence[] = CADENCES,
): string {
  const intervals: string[] = [];
  if (cadences.includes('meter') && hasMeterCadence(task)) {
    intervals.push(
      formatMeterValue(task.meterInterval, getMeterUnit(rig, task.meterKind), formatter),
    );
  }
  if (cadences.includes('date') && hasDateInterval(task)) {
    const omitsCount = task.dateInterval === 1 && intervals.length === 0;
    intervals.push(omitsCount ? task.dateUnit : formatCount(task.dateInterval, task.dateUnit));
  }
  if (cadences.includes('season') && hasSeasonCadence(task)) {
    intervals.push(formatList(SEASONS.filter((season) => task.seasons.includes(season))));
  }
  const hasFixedDate = cadences.includes('date') && task.fixedDueDate !== null;
  if (intervals.length === 0) return hasFixedDate ? 'On a set date' : 'Doesn’t repeat';

  const intervalText = formatList(intervals, 'or');
  if (!hasFixedDate) return `Every ${intervalText}`;
  return `On a set date, ${hasDateInterval(task) ? 'then' : 'or'} every ${intervalText}`;
}
