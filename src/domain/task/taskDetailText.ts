import { formatMeterWithConversion, getMeterUnit } from '@/domain/meter/meterText';
import type { Rig } from '@/domain/rig/rig';
import { getNextSeason } from '@/domain/season/season';
import type { TextContext } from '@/domain/textContext';
import type { CalendarDate } from '@/utils/calendarDate';
import { formatCount, joinParts } from '@/utils/text';
import { getDueSeason, getSkippedSeason } from './seasonCadence';
import { hasMeterCadence, type Task } from './task';

function describeBaselineReading(task: Task, rig: Rig, context: TextContext): string | null {
  if (!hasMeterCadence(task) || task.lastDoneMeter === null) return null;
  const unit = getMeterUnit(rig, task.meterKind);
  // After a replacement, lastDoneMeter is the new meter's first reading and not that of a service.
  return task.meterOffset > 0
    ? `${formatMeterWithConversion(task.meterOffset, unit, context)} before the meter was replaced`
    : formatMeterWithConversion(task.lastDoneMeter, unit, context);
}

/** Returns "May 9, 2026 · 40,000 mi". */
export function describeBaseline(task: Task, rig: Rig, context: TextContext): string {
  const dateText = task.lastDoneDate && context.formatter.formatDate(task.lastDoneDate);
  return joinParts([dateText, describeBaselineReading(task, rig, context)]) || 'Not recorded yet';
}

/** Describes how a skip on `today` moves the season cadence of `task`. */
export function describeSeasonSkip(
  task: Task,
  rig: Rig,
  today: CalendarDate,
  { formatter, settings: { seasonStartMonths } }: TextContext,
): string {
  const dueSeason = getDueSeason(task, rig, seasonStartMonths);
  const skippedSeason = getSkippedSeason(task, rig, seasonStartMonths, today);
  const nextSeason = getNextSeason(skippedSeason.startDate, task.seasons, seasonStartMonths);
  const dueDateText = formatter.formatDate(dueSeason.startDate);
  const nextDateText = formatter.formatDate(nextSeason.startDate);
  return `Its season due date moves from ${dueDateText} to ${nextDateText}. No service is logged.`;
}

export function describeTaskDeletion(serviceCount: number): string {
  return joinParts(
    [
      'This removes the task and its reminders, and can’t be undone.',
      serviceCount > 0 && `The log keeps its ${formatCount(serviceCount, 'service')}.`,
    ],
    ' ',
  );
}
