import type { Rig } from '@/domain/rig/rig';
import { convertTaskDistances } from '@/domain/rig/unitConversion';
import { hasMeterCadence, type Task } from '@/domain/task/task';

export interface CopyRigs {
  sourceRig: Rig;
  targetRig: Rig;
}

/** The fields that describe work on one particular rig. */
const EMPTY_HISTORY = {
  fixedDueDate: null,
  lastDoneDate: null,
  lastDoneMeter: null,
  lastSeasonDone: null,
  meterOffset: 0,
  baselineServiceId: null,
} satisfies Partial<Task>;

const EMPTY_METER_CADENCE = {
  meterInterval: null,
  meterKind: null,
  meterLead: null,
} satisfies Partial<Task>;

/** Returns whether `task` uses generator hours and `rig` has no generator. */
export function isMeterUnavailable(task: Task, rig: Rig): boolean {
  return hasMeterCadence(task) && task.meterKind === 'genHours' && !rig.hasGenerator;
}

/**
 * Returns `task` in the unit of `targetRig`, without its history. An unavailable meter's cadence is
 * removed, because it would keep the task "not started" permanently.
 */
export function adaptTask(task: Task, { sourceRig, targetRig }: CopyRigs): Task {
  return {
    ...convertTaskDistances(task, sourceRig.odoUnit, targetRig.odoUnit),
    ...EMPTY_HISTORY,
    ...(isMeterUnavailable(task, targetRig) && EMPTY_METER_CADENCE),
    rigId: targetRig.id,
  };
}
