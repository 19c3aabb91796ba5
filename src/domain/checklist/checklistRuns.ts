import type { Garage } from '@/domain/garage';
import { compareDates, type Timestamp } from '@/utils/calendarDate';
import { getById, mapRecords, removeRecords } from '@/utils/records';
import { type ChecklistRun, listOrderedItems } from './checklist';

export type RunItem = ChecklistRun['items'][number];
export type FinishedRun = ChecklistRun & { finishedAt: Timestamp };

export interface RunItemKey {
  runId: string;
  itemIndex: number;
}

export function isFinished(run: ChecklistRun): run is FinishedRun {
  return run.finishedAt !== null;
}

export function countDoneItems(run: ChecklistRun): number {
  return run.items.filter((item) => item.done).length;
}

export function findUnfinishedRun(
  runs: readonly ChecklistRun[],
  templateId: string,
): ChecklistRun | undefined {
  return runs.find((run) => run.templateId === templateId && !isFinished(run));
}

/** Returns the finished `runs`, newest first. */
export function listFinishedRuns(runs: readonly ChecklistRun[]): FinishedRun[] {
  return runs
    .filter(isFinished)
    .sort((left, right) => compareDates(left.finishedAt, right.finishedAt))
    .reverse();
}

/** Copies the template's items into a new run, unless the template has an unfinished run. */
export function startRun(
  garage: Garage,
  fields: Pick<ChecklistRun, 'id' | 'templateId' | 'startedAt'>,
): Garage {
  if (findUnfinishedRun(garage.checklistRuns, fields.templateId)) return garage;
  const template = getById(garage.checklistTemplates, fields.templateId);
  const run: ChecklistRun = {
    ...fields,
    rigId: template.rigId,
    kind: template.kind,
    name: template.name,
    finishedAt: null,
    items: listOrderedItems(template).map(({ text }) => ({ text, done: false, note: '' })),
  };
  return { ...garage, checklistRuns: [...garage.checklistRuns, run] };
}

function updateUnfinishedRun(
  garage: Garage,
  runId: string,
  transform: (run: ChecklistRun) => ChecklistRun,
): Garage {
  const checklistRuns = mapRecords(garage.checklistRuns, (run) =>
    run.id === runId && !isFinished(run) ? transform(run) : run,
  );
  return { ...garage, checklistRuns };
}

function updateRunItem(
  garage: Garage,
  { runId, itemIndex }: RunItemKey,
  transform: (item: RunItem) => RunItem,
): Garage {
  return updateUnfinishedRun(garage, runId, (run) => ({
    ...run,
    items: run.items.map((item, index) => (index === itemIndex ? transform(item) : item)),
  }));
}

/** Inverts the stored `done`, so a tap that arrives before the previous one renders still counts. */
export function toggleRunItem(garage: Garage, itemKey: RunItemKey): Garage {
  return updateRunItem(garage, itemKey, (item) => ({ ...item, done: !item.done }));
}

export function setRunItemNote(garage: Garage, itemKey: RunItemKey, note: string): Garage {
  return updateRunItem(garage, itemKey, (item) => ({ ...item, note: note.trim() }));
}

export function finishRun(garage: Garage, runId: string, finishedAt: Timestamp): Garage {
  return updateUnfinishedRun(garage, runId, (run) => ({ ...run, finishedAt }));
}

/** Deletes the run with `runId`, unless it is finished. */
export function discardRun(garage: Garage, runId: string): Garage {
  const checklistRuns = removeRecords(
    garage.checklistRuns,
    (run) => run.id === runId && !isFinished(run),
  );
  return { ...garage, checklistRuns };
}
