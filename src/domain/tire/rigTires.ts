import { compareDates } from '@/utils/calendarDate';
import type { Tire } from './tire';

export function listInstalledTires(tires: readonly Tire[], rigId: string): Tire[] {
  return tires.filter((tire) => tire.rigId === rigId && !tire.removed);
}

/** Returns the removed tires of the rig with `rigId`, most recently removed first. */
export function listRemovedTires(tires: readonly Tire[], rigId: string): Tire[] {
  return tires
    .filter((tire) => tire.rigId === rigId && tire.removed)
    .sort((left, right) => compareDates(right.removedDate ?? '', left.removedDate ?? ''));
}
