import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { NumberField } from '@/components/form/fields';
import { Chip } from '@/components/input/Chip';
import type { MeterKind } from '@/domain/meter/meterReading';
import { formatMeterValue, getMeterLabel, getMeterUnit } from '@/domain/meter/meterText';
import type { Rig } from '@/domain/rig/rig';
import { suggestMeterValue } from '@/domain/service/serviceSuggestions';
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
  const suggestedValue =
    text === '' ? suggestMeterValue(meterReadings, rig, meterKind, date) : null;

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
      {suggestedValue !== null && (
        <Chip
          label={`Still ${formatMeterValue(suggestedValue, unit, formatter)}`}
          onPress={() => acceptValue(suggestedValue)}
        />
      )}
    </FieldWithSuggestions>
  );
}
