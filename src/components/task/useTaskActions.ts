import type { Rig } from '@/domain/rig/rig';
import type { Task } from '@/domain/task/task';
import { setTaskArchived, skipSeason } from '@/domain/task/taskChanges';
import { describeSeasonSkip } from '@/domain/task/taskDetailText';
import { useCommitWithToast } from '@/hooks/useCommitWithToast';
import { useConfirmedCommit } from '@/hooks/useConfirmedCommit';
import { useTextContext } from '@/hooks/useGarage';
import { useToday } from '@/hooks/useToday';

interface TaskActions {
  setArchived(isArchived: boolean): void;
  confirmSkip(): Promise<void>;
}

export function useTaskActions(task: Task, rig: Rig): TaskActions {
  const commitWithToast = useCommitWithToast();
  const confirmAndCommit = useConfirmedCommit();
  const textContext = useTextContext();
  const today = useToday();

  return {
    setArchived(isArchived) {
      const message = isArchived ? 'Task archived' : 'Task restored';
      void commitWithToast((garage) => setTaskArchived(garage, task.id, isArchived), message);
    },

    async confirmSkip() {
      await confirmAndCommit({
        title: 'Skip this season?',
        message: describeSeasonSkip(task, rig, today, textContext),
        confirmLabel: 'Skip',
        change: (garage) => skipSeason(garage, task.id, today),
        successMessage: 'Season skipped',
      });
    },
  };
}
