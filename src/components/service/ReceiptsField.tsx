import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { PhotoInput } from '@/components/photo/PhotoInput';
import { useAdapters } from '@/hooks/useServices';
import { pickWithDraft } from '@/lib/serviceDraft';
import type { ServiceForm } from './useServiceForm';

const MAX_RECEIPT_COUNT = 12;

interface ReceiptsFieldProps {
  form: ServiceForm;
}

export function ReceiptsField({ form }: ReceiptsFieldProps): ReactNode {
  const { storage } = useAdapters();
  const { field } = useController({ control: form.control, name: 'photos' });

  return (
    <PhotoInput
      label="Receipts"
      paths={field.value.map((photo) => photo.fileUri)}
      maxCount={MAX_RECEIPT_COUNT}
      onAdd={(photos) => field.onChange([...form.getValues('photos'), ...photos])}
      onRemove={(path) => field.onChange(field.value.filter((photo) => photo.fileUri !== path))}
      wrapPick={(pick) => pickWithDraft(storage, form.getValues(), pick)}
    />
  );
}
