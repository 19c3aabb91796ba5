import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { deleteServiceEntry } from '@/domain/service/serviceChanges';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { listDependentTasks, listReceipts } from '@/domain/service/serviceRecords';
import { describeServiceDeletion } from '@/domain/service/serviceText';
import { useCommitWithToast } from '@/hooks/useCommitWithToast';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useGarage } from '@/hooks/useGarage';
import { closeOrReviewTasks } from './serviceNavigation';

interface DeleteServiceButtonProps {
  entry: ServiceEntry;
}

export function DeleteServiceButton({ entry }: DeleteServiceButtonProps): ReactNode {
  const { tasks, receiptPhotos } = useGarage('tasks', 'receiptPhotos');
  const requestConfirmation = useConfirmation();
  const commitWithToast = useCommitWithToast();

  async function deleteService(): Promise<void> {
    const dependentTasks = listDependentTasks(tasks, entry);
    const receiptCount = listReceipts(receiptPhotos, entry.id).length;
    const isConfirmed = await requestConfirmation({
      title: 'Delete this service?',
      message: describeServiceDeletion(entry, receiptCount, dependentTasks),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await commitWithToast(
      (garage) => deleteServiceEntry(garage, entry.id),
      'Service deleted',
    );
    if (isDeleted) closeOrReviewTasks(entry.rigId, dependentTasks);
  }

  return <Button label="Delete service" variant="danger" onPress={() => void deleteService()} />;
}
