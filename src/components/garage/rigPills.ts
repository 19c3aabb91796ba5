import type { PillProps } from '@/components/common/Pill';
import { STATUS_APPEARANCES } from '@/constants/icons';
import { summarizeStatuses } from '@/domain/task/statusSummary';
import type { TaskStatus } from '@/domain/task/taskStatus';
import { hasCriticalWarning, selectTireWarnings, type TireStatus } from '@/domain/tire/tireStatus';
import { formatCount } from '@/utils/text';

function listTirePills(warnings: readonly TireStatus[]): PillProps[] {
  if (warnings.length === 0) return [];
  const color = warnings.some(hasCriticalWarning) ? 'statusOverdue' : 'statusDueSoon';
  return [{ label: formatCount(warnings.length, 'tire warning'), icon: 'tire', color }];
}

/** Returns the task counts and the tire warning for the Garage card of the rig with `rigId`. */
export function listRigPills(
  rigId: string,
  taskStatuses: readonly TaskStatus[],
  tireStatuses: readonly TireStatus[],
): PillProps[] {
  const summaries = summarizeStatuses(taskStatuses.filter(({ task }) => task.rigId === rigId));
  return [
    ...summaries.map(({ status, label }) => ({ label, ...STATUS_APPEARANCES[status] })),
    ...listTirePills(selectTireWarnings(tireStatuses, rigId)),
  ];
}
