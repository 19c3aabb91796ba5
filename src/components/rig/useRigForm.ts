import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import type { GarageChange } from '@/domain/garage';
import { createCurrentReading, saveReading } from '@/domain/meter/readingChanges';
import type { Rig } from '@/domain/rig/rig';
import { saveRig, selectChangedMeters } from '@/domain/rig/rigChanges';
import {
  createNewRigFormValues,
  createRigFormSchema,
  createRigFormValues,
  type RigFormValues,
  type RigInput,
} from '@/domain/rig/rigForm';
import type { DistanceUnit } from '@/domain/units';
import type { SaveHandler, SaveResult } from '@/hooks/useFormSubmission';
import { useTextContext } from '@/hooks/useGarage';
import { useReadingConfirmation } from '@/hooks/useReadingConfirmation';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useUnitConversion } from './useUnitConversion';

export type RigFormControl = Control<RigFormValues, unknown, RigInput>;

interface RigForm {
  form: UseFormReturn<RigFormValues, unknown, RigInput>;
  confirmUnitChange: (unit: DistanceUnit) => Promise<boolean>;
  saveForm: SaveHandler<RigInput>;
}

/** Edits `savedRig`, or adds a rig if it is `undefined`. */
export function useRigForm(savedRig: Rig | undefined): RigForm {
  const { adapters, garageStore } = useServices();
  const { formatter, settings } = useTextContext();
  const today = useToday();
  const confirmReading = useReadingConfirmation();
  const { currentMeters, confirmUnitChange, applyConversion } = useUnitConversion(savedRig);

  const form = useForm({
    resolver: zodResolver(createRigFormSchema(adapters.locale, today)),
    // An unedited meter field follows a unit conversion or a correction in the list of readings.
    values:
      savedRig && currentMeters
        ? createRigFormValues(savedRig, currentMeters, formatter)
        : createNewRigFormValues(settings.distanceUnit),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });

  async function saveForm(input: RigInput): Promise<SaveResult | null> {
    const rig = { ...(savedRig ?? { id: adapters.createId(), createdAt: today }), ...input };
    const applyRigChange: GarageChange = (garage) => saveRig(applyConversion(garage), rig);
    const changedGarage = applyRigChange(garageStore.getGarage());
    const reading = createCurrentReading(
      changedGarage.meterReadings,
      rig,
      { id: adapters.createId(), ...selectChangedMeters(input, currentMeters) },
      today,
    );

    const decreaseCauses = await confirmReading(reading, changedGarage);
    if (!decreaseCauses) return null;
    await garageStore.commitChange((garage) =>
      saveReading(applyRigChange(garage), reading, decreaseCauses),
    );
    return { message: savedRig ? 'Rig saved' : 'Rig added', navigate: () => router.dismissTo('/') };
  }

  return { form, confirmUnitChange, saveForm };
}
