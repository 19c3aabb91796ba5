import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import type { ChecklistTemplate } from '@/domain/checklist/checklist';
import { deleteTemplate } from '@/domain/checklist/checklistTemplates';
import { closeScreen } from '@/hooks/navigation';
import { useCommitWithToast } from '@/hooks/useCommitWithToast';
import { useConfirmation } from '@/hooks/useConfirmation';
import { formatCount } from '@/utils/text';

interface DeleteTemplateButtonProps {
  template: ChecklistTemplate;
}

export function DeleteTemplateButton({ template }: DeleteTemplateButtonProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const commitWithToast = useCommitWithToast();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${template.name}”?`,
      message: `This deletes the checklist and its ${formatCount(template.items.length, 'step')}. Its runs stay.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await commitWithToast(
      (garage) => deleteTemplate(garage, template.id),
      'Checklist deleted',
    );
    if (isDeleted) closeScreen();
  }

  return (
    <Button label="Delete checklist" variant="danger" onPress={() => void confirmAndDelete()} />
  );
}
