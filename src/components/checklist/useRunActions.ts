import { useRef } from 'react';

import type { ChecklistRun } from '@/domain/checklist/checklist';
import { countDoneItems, discardRun, finishRun } from '@/domain/checklist/checklistRuns';
import { formatRunProgress } from '@/domain/checklist/checklistText';
import type { Rig } from '@/domain/rig/rig';
import { closeScreen } from '@/hooks/navigation';
import { useCommitWithToast } from '@/hooks/useCommitWithToast';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useConfirmedCommit } from '@/hooks/useConfirmedCommit';
import { useAdapters } from '@/hooks/useServices';
import { formatCount } from '@/utils/text';
import { useServiceOffer } from './useServiceOffer';

interface RunActions {
  requestFinish: () => void;
  requestDiscard: () => void;
}

export function useRunActions(run: ChecklistRun, rig: Rig): RunActions {
  const { clock } = useAdapters();
  const commitWithToast = useCommitWithToast();
  const requestConfirmation = useConfirmation();
  const confirmAndCommit = useConfirmedCommit();
  const offerService = useServiceOffer(run, rig);
  const isBusyRef = useRef(false);
  const doneCount = countDoneItems(run);

  async function confirmUncheckedItems(): Promise<boolean> {
    const uncheckedCount = run.items.length - doneCount;
    if (uncheckedCount === 0) return true;
    return requestConfirmation({
      title: `Finish with ${formatCount(uncheckedCount, 'step')} not done?`,
      message: `This run will read “${formatRunProgress(run)}” and can’t be changed afterward.`,
      confirmLabel: 'Finish anyway',
      cancelLabel: 'Keep going',
    });
  }

  async function confirmAndFinish(): Promise<void> {
    if (!(await confirmUncheckedItems())) return;
    const finishedAt = clock.getNow().toISOString();
    const isSaved = await commitWithToast(
      (garage) => finishRun(garage, run.id, finishedAt),
      'Checklist finished',
    );
    if (isSaved) await offerService();
  }

  async function confirmAndDiscard(): Promise<void> {
    const noteCount = run.items.filter((item) => item.note !== '').length;
    const isDiscarded = await confirmAndCommit({
      title: 'Discard this run?',
      message: `This deletes the run, with ${formatCount(doneCount, 'check mark')} and ${formatCount(noteCount, 'note')}. Your checklists and past runs stay.`,
      confirmLabel: 'Discard',
      isDestructive: true,
      change: (garage) => discardRun(garage, run.id),
      successMessage: 'Run discarded',
    });
    if (isDiscarded) closeScreen();
  }

  /** Ignores a second tap, which would open a second dialog or close a second screen. */
  function runExclusively(action: () => Promise<void>): void {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    void action().finally(() => {
      isBusyRef.current = false;
    });
  }

  return {
    requestFinish: () => runExclusively(confirmAndFinish),
    requestDiscard: () => runExclusively(confirmAndDiscard),
  };
}
