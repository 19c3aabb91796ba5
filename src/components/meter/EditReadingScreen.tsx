import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/common/Banner';
import { Columns } from '@/components/common/Columns';
import { DeleteButton } from '@/components/common/DeleteButton';
import { Hint } from '@/components/common/Hint';
import { DateField, NumberField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import type { MeterReading } from '@/domain/meter/meterReading';
import { getMeterLabel, getMeterUnit } from '@/domain/meter/meterText';
import { deleteReading } from '@/domain/meter/readingChanges';
import { createReadingFormSchema, formatMeterInputs } from '@/domain/meter/readingForm';
import { describeReadingDeletion } from '@/domain/meter/readingText';
import { getMeterKinds } from '@/domain/meter/rigMeters';
import type { Rig } from '@/domain/rig/rig';
import { describeUnchangedTrailers } from '@/domain/rig/towingText';
import { useGarage } from '@/hooks/useGarage';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useReadingSave } from './useReadingSave';

interface EditReadingScreenProps {
  reading: MeterReading;
  rig: Rig;
}

export function EditReadingScreen({ reading, rig }: EditReadingScreenProps): ReactNode {
  const { adapters, formatter } = useServices();
  const { rigs } = useGarage('rigs');
  const today = useToday();
  const saveReadings = useReadingSave();
  const form = useForm({
    resolver: zodResolver(createReadingFormSchema(adapters.locale, today)),
    defaultValues: { date: reading.date, ...formatMeterInputs(reading, formatter) },
  });
  const trailerNote = describeUnchangedTrailers(rigs, rig.id);

  return (
    <FormScreen
      title="Correct reading"
      form={form}
      onSave={(fields) => saveReadings([{ ...reading, ...fields }], 'Reading saved')}
    >
      {reading.serviceId === null ? (
        <DateField control={form.control} name="date" label="Date" maximumDate={today} />
      ) : (
        <Banner
          icon="wrench-outline"
          message={`This reading is from the service on ${formatter.formatDate(reading.date)}. Correcting it also changes that service and the tasks it reset.`}
        />
      )}
      <Columns>
        {getMeterKinds(rig).map((meterKind) => (
          <NumberField
            key={meterKind}
            control={form.control}
            name={meterKind}
            label={getMeterLabel(rig, meterKind)}
            unit={getMeterUnit(rig, meterKind)}
          />
        ))}
      </Columns>
      {trailerNote ? <Hint>{trailerNote}</Hint> : null}
      <DeleteButton
        label="Delete reading"
        dialogTitle="Delete this reading?"
        getDialogMessage={(garage) => describeReadingDeletion(garage, reading, rig, formatter)}
        change={(garage) => deleteReading(garage, reading.id)}
        successMessage="Reading deleted"
      />
    </FormScreen>
  );
}
