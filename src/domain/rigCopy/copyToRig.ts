import type { Garage, IdGenerator } from '@/domain/garage';
import type { CalendarDate } from '@/utils/calendarDate';
import { appendRecords } from '@/utils/records';
import { type CopyCandidate, isCopyable } from './copyCandidates';
import { adaptTask, type CopyRigs } from './taskCopy';

/** The source rig's records that are to be copied. */
export type CopySelection = Pick<Garage, 'tasks' | 'checklistTemplates'>;

interface CopyOptions extends CopyRigs {
  today: CalendarDate;
  createId: IdGenerator;
}

/** Returns the records of the copyable `candidates` whose key is in `selectedKeys`. */
export function getCopySelection(
  candidates: readonly CopyCandidate[],
  selectedKeys: readonly string[],
): CopySelection {
  const keys = new Set(selectedKeys);
  const selection: CopySelection = { tasks: [], checklistTemplates: [] };
  for (const candidate of candidates) {
    if (!isCopyable(candidate) || !keys.has(candidate.key)) continue;
    if ('task' in candidate) selection.tasks.push(candidate.task);
    else selection.checklistTemplates.push(candidate.template);
  }
  return selection;
}

export function copyToRig(garage: Garage, selection: CopySelection, options: CopyOptions): Garage {
  const { targetRig, today, createId } = options;
  const tasks = selection.tasks.map((task) => ({
    ...adaptTask(task, options),
    id: createId(),
    // A season task with no history is first due relative to createdAt.
    createdAt: today,
  }));
  const templates = selection.checklistTemplates.map((template) => ({
    ...template,
    id: createId(),
    rigId: targetRig.id,
    items: template.items.map((item) => ({ ...item, id: createId() })),
  }));
  return {
    ...garage,
    tasks: appendRecords(garage.tasks, tasks),
    checklistTemplates: appendRecords(garage.checklistTemplates, templates),
  };
}
