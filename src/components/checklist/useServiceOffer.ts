import { router } from 'expo-router';

import { CHECKLIST_SERVICE_SYSTEMS, type ChecklistRun } from '@/domain/checklist/checklist';
import { selectDueSeasonTasks } from '@/domain/checklist/dueSeasonTasks';
import type { Rig } from '@/domain/rig/rig';
import { closeScreen } from '@/hooks/navigation';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useTaskStatuses } from '@/hooks/useTaskStatuses';
import { formatCount, joinParts } from '@/utils/text';

/** Returns a function that offers to log a seasonal `run` as a service, then leaves the screen. */
export function useServiceOffer(run: ChecklistRun, rig: Rig): () => Promise<void> {
  const requestConfirmation = useConfirmation();
  const taskStatuses = useTaskStatuses(rig);

  return async function offerService() {
    const system = CHECKLIST_SERVICE_SYSTEMS[run.kind];
    if (system === null) return closeScreen();

    const taskIds = selectDueSeasonTasks(taskStatuses).map((task) => task.id);
    const isAccepted = await requestConfirmation({
      title: 'Log this as a service?',
      message: joinParts(
        [
          `It goes in the log for ${rig.name}, with any cost and receipts.`,
          taskIds.length > 0 &&
            `You can check off ${formatCount(taskIds.length, 'due seasonal task')} there.`,
        ],
        ' ',
      ),
      confirmLabel: 'Log service',
      cancelLabel: 'Not now',
    });
    if (!isAccepted) return closeScreen();
    router.replace({
      pathname: '/services/new',
      params: {
        rigId: rig.id,
        suggestedTaskIds: taskIds.join(','),
        description: run.name,
        system,
      },
    });
  };
}
