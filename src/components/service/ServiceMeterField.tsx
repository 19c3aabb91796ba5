import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { NumberField } from '@/components/form/fields';
import { Chip } from '@/components/input/Chip';
import type { MeterKind } from '@/domain/meter/meterReading';
import { formatMeterValue, getMeterLabel, getMeterUnit } from '@/domain/meter/meterText';
import { getMeterDate, getRigMeters } from '@/domain/meter/rigMeters';
import type { Rig } from '@/domain/rig/rig';
import { useGarage } from '@/hooks/useGarage';
import { useFormatter } from '@/hooks/useServices';
import { FieldWithSuggestions } from './FieldWithSuggestions';
import type { ServiceForm } from './useServiceForm';

interface ServiceMeterFieldProps {
  form: ServiceForm;
  rig: Rig;
  meterKind: MeterKind;
  onEdit: () => void;
}

/** While blank, the field offers the rig's latest reading, unless that is later than the service. */
export function ServiceMeterField({
  form,
  rig,
  meterKind,
  onEdit,
}: ServiceMeterFieldProps): ReactNode {
  const { meterReadings } = useGarage('meterReadings');
  const formatter = useFormatter();
  const [text, date] = useWatch({ control: form.control, name: [meterKind, 'date'] });
  const unit = getMeterUnit(rig, meterKind);
  const isOffered = text === '' && getMeterDate(meterReadings, rig, meterKind) <= date;
  const offeredValue = isOffered ? getRigMeters(meterReadings, rig)[meterKind] : null;

  function acceptValue(value: number): void {
    onEdit();
    form.setValue(meterKind, formatter.formatNumber(value), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FieldWithSuggestions
      field={
        <NumberField
          control={form.control}
          name={meterKind}
          label={getMeterLabel(rig, meterKind)}
          unit={unit}
          onChangeText={onEdit}
        />
      }
    >
      {offeredValue !== null && (
        <Chip
          label={`Still ${formatMeterValue(offeredValue, unit, formatter)}`}
          onPress={() => acceptValue(offeredValue)}
        />
      )}
    </FieldWithSuggestions>
  );
}
