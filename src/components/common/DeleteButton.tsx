import type { ReactNode } from 'react';

import type { Garage, GarageChange } from '@/domain/garage';
import { closeScreen } from '@/hooks/navigation';
import { useConfirmedCommit } from '@/hooks/useConfirmedCommit';
import { useServices } from '@/hooks/useServices';
import { Button } from './Button';

interface DeleteButtonProps {
  label: string;
  dialogTitle: string;
  /** Describes what `change` removes. */
  getDialogMessage: (garage: Garage) => string;
  change: GarageChange;
  successMessage: string;
  /** Defaults to `closeScreen`. */
  onDeleted?: () => void;
}

/** Asks for confirmation, commits `change` and leaves the screen. */
export function DeleteButton({
  label,
  dialogTitle,
  getDialogMessage,
  change,
  successMessage,
  onDeleted = closeScreen,
}: DeleteButtonProps): ReactNode {
  const { garageStore } = useServices();
  const confirmAndCommit = useConfirmedCommit();

  async function confirmDeletion(): Promise<void> {
    const isDeleted = await confirmAndCommit({
      title: dialogTitle,
      message: getDialogMessage(garageStore.getGarage()),
      confirmLabel: 'Delete',
      isDestructive: true,
      change,
      successMessage,
    });
    if (isDeleted) onDeleted();
  }

  return (
    <Button
      label={label}
      icon="trash-can-outline"
      variant="danger"
      onPress={() => void confirmDeletion()}
    />
  );
}
