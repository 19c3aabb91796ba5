import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { CardContent } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { NumberField } from '@/components/form/fields';
import { RadioChips } from '@/components/input/ChipGroup';
import { createOptions } from '@/components/input/options';
import type { MeterKind } from '@/domain/meter/meterReading';
import { getMeterLabel, getMeterUnit } from '@/domain/meter/meterText';
import type { Rig } from '@/domain/rig/rig';
import type { TaskForm } from './useTaskForm';

interface MeterCadenceFieldsProps {
  form: TaskForm;
  rig: Rig;
}

export function MeterCadenceFields({ form, rig }: MeterCadenceFieldsProps): ReactNode {
  const { control } = form;
  const meterKind = useWatch({ control, name: 'cadences.meter.meterKind' });
  const unit = getMeterUnit(rig, meterKind);
  const initialValues = form.formState.defaultValues?.cadences?.meter;
  // A suspended generator cadence stays editable, so that it can be kept or moved to the odometer.
  const hasMeterChoice = rig.hasGenerator || initialValues?.meterKind === 'genHours';

  /** A baseline reading is valid only on the meter from which it was read. */
  function selectMeter(selectedKind: MeterKind): void {
    const reading = selectedKind === initialValues?.meterKind ? initialValues.lastDoneMeter : '';
    form.setValue('cadences.meter.meterKind', selectedKind, { shouldDirty: true });
    form.setValue('cadences.meter.lastDoneMeter', reading ?? '', { shouldDirty: true });
  }

  return (
    <CardContent>
      {hasMeterChoice && (
        <RadioChips
          label="Meter"
          isLabelHidden
          options={createOptions({
            odometer: getMeterLabel(rig, 'odometer'),
            genHours: 'Generator hours',
          })}
          value={meterKind}
          onChange={selectMeter}
        />
      )}
      <Columns>
        <NumberField
          control={control}
          name="cadences.meter.meterInterval"
          label="Every"
          aria-label="Every, by meter"
          unit={unit}
        />
        <NumberField
          control={control}
          name="cadences.meter.meterLead"
          label="Remind me"
          aria-label="Remind me, by meter"
          unit={`${unit} before`}
        />
      </Columns>
    </CardContent>
  );
}
