import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  createServiceEntry,
  getChangedReading,
  type ServiceInput,
  updateServiceEntry,
} from '@/domain/service/serviceChanges';
import { createServiceFormSchema } from '@/domain/service/serviceFormSchema';
import type { ServiceFormValues } from '@/domain/service/serviceFormValues';
import { listUnlinkedTasks } from '@/domain/service/serviceRecords';
import type { SaveHandler, SaveResult } from '@/hooks/useFormSubmission';
import { useReadingConfirmation } from '@/hooks/useReadingConfirmation';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { findById } from '@/utils/records';
import { closeOrReviewTasks } from './serviceNavigation';

export type ServiceForm = UseFormReturn<ServiceFormValues, unknown, ServiceInput>;

interface ServiceFormState {
  form: ServiceForm;
  saveService: SaveHandler<ServiceInput>;
}

/** The form starts at `initialValues`, and has unsaved changes while it differs from `defaultValues`. */
export function useServiceForm(
  defaultValues: ServiceFormValues,
  initialValues: ServiceFormValues = defaultValues,
): ServiceFormState {
  const { adapters, garageStore } = useServices();
  const today = useToday();
  const confirmReading = useReadingConfirmation();
  const form: ServiceForm = useForm({
    resolver: (values, context, options) => {
      const schema = createServiceFormSchema(garageStore.getGarage(), adapters.locale, today);
      return zodResolver(schema)(values, context, options);
    },
    defaultValues: initialValues,
  });

  const { resetDefaultValues } = form;
  useEffect(() => {
    if (initialValues !== defaultValues) resetDefaultValues(defaultValues);
  }, [resetDefaultValues, initialValues, defaultValues]);

  async function saveService(input: ServiceInput): Promise<SaveResult | null> {
    const { entry } = input;
    const garage = garageStore.getGarage();
    const original = findById(garage.serviceEntries, entry.id);
    const reading = getChangedReading(garage, entry);
    const decreaseCauses = reading ? await confirmReading(reading) : {};
    if (!decreaseCauses) return null;

    const saveEntry = original ? updateServiceEntry : createServiceEntry;
    await garageStore.commitChange((current) =>
      saveEntry(current, { ...input, decreaseCauses }, adapters.createId),
    );
    if (!original) return { message: 'Service logged' };
    const unlinkedTasks = listUnlinkedTasks(garage.tasks, original, entry);
    return {
      message: 'Service saved',
      navigate: () => closeOrReviewTasks(entry.rigId, unlinkedTasks),
    };
  }

  return { form, saveService };
}
