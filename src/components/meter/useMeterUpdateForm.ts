import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import {
  createMeterUpdateSchema,
  createMeterUpdateValues,
  createUpdateReadings,
  type MeterUpdate,
  type MeterUpdateContext,
  type MeterUpdateValues,
} from '@/domain/meter/meterUpdate';
import { getTripStart } from '@/domain/meter/towedDistance';
import type { Rig } from '@/domain/rig/rig';
import { listLinkedTrailers } from '@/domain/rig/towing';
import type { SaveHandler } from '@/hooks/useFormSubmission';
import { useGarage } from '@/hooks/useGarage';
import { useAdapters, useFormatter } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useReadingSave } from './useReadingSave';

export type MeterUpdateControl = Control<MeterUpdateValues, unknown, MeterUpdate>;

interface MeterUpdateForm {
  form: UseFormReturn<MeterUpdateValues, unknown, MeterUpdate>;
  context: MeterUpdateContext;
  saveUpdate: SaveHandler<MeterUpdate>;
}

export function useMeterUpdateForm(rig: Rig): MeterUpdateForm {
  const { rigs, meterReadings } = useGarage('rigs', 'meterReadings');
  const { createId, locale } = useAdapters();
  const formatter = useFormatter();
  const today = useToday();
  const saveReadings = useReadingSave();

  const context = useMemo(
    () => ({
      rig,
      trailers: listLinkedTrailers(rigs, rig.id),
      tripStart: getTripStart(meterReadings, rig),
      meterReadings,
      separators: locale,
      formatter,
    }),
    [rig, rigs, meterReadings, locale, formatter],
  );
  const form = useForm({
    resolver: zodResolver(createMeterUpdateSchema(context)),
    defaultValues: createMeterUpdateValues(context),
  });

  return {
    form,
    context,
    saveUpdate: (update) =>
      saveReadings(createUpdateReadings(context, update, today, createId), 'Meters updated'),
  };
}
