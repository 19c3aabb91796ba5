import type { ReactNode } from 'react';

import { DeleteButton } from '@/components/common/DeleteButton';
import { deleteServiceEntries } from '@/domain/service/serviceChanges';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { listDependentTasks, listReceipts } from '@/domain/service/serviceRecords';
import { describeServiceDeletion } from '@/domain/service/serviceText';
import { useGarage } from '@/hooks/useGarage';
import { closeOrReviewTasks } from './serviceNavigation';

interface DeleteServiceButtonProps {
  entry: ServiceEntry;
}

export function DeleteServiceButton({ entry }: DeleteServiceButtonProps): ReactNode {
  const dependentTasks = listDependentTasks(useGarage('tasks').tasks, entry);
  return (
    <DeleteButton
      label="Delete service"
      dialogTitle="Delete this service?"
      getDialogMessage={({ receiptPhotos }) =>
        describeServiceDeletion(entry, listReceipts(receiptPhotos, entry.id).length, dependentTasks)
      }
      change={(garage) => deleteServiceEntries(garage, [entry.id])}
      successMessage="Service deleted"
      onDeleted={() => closeOrReviewTasks(entry.rigId, dependentTasks)}
    />
  );
}
