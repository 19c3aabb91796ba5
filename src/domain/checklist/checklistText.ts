import { type CalendarDate, toCalendarDate } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import { formatCount, joinParts } from '@/utils/text';
import { CHECKLIST_KIND_LABELS, type ChecklistRun, type ChecklistTemplate } from './checklist';
import { countDoneItems, isFinished } from './checklistRuns';

/** Returns "Winterize · 6 steps". Omits a kind that is `other` or that repeats the name. */
export function describeTemplate({ kind, name, items }: ChecklistTemplate): string {
  const kindLabel = CHECKLIST_KIND_LABELS[kind];
  return joinParts([
    kind !== 'other' && kindLabel !== name && kindLabel,
    formatCount(items.length, 'step'),
  ]);
}

/** Returns "4 of 5". */
export function formatRunProgress(run: ChecklistRun): string {
  return `${countDoneItems(run)} of ${run.items.length}`;
}

/** Returns "Started Oct 18" or "Finished Oct 18, 2026". */
export function describeRunDate(
  run: ChecklistRun,
  today: CalendarDate,
  formatter: Formatter,
): string {
  return isFinished(run)
    ? `Finished ${formatter.formatDate(toCalendarDate(run.finishedAt))}`
    : `Started ${formatter.formatShortDate(toCalendarDate(run.startedAt), today)}`;
}
