import { type ReactNode, useRef } from 'react';
import { useController } from 'react-hook-form';

import { Columns } from '@/components/common/Columns';
import { SelectField } from '@/components/form/fields';
import { DateBox } from '@/components/input/DateBox';
import { RIG_SYSTEM_OPTIONS } from '@/components/input/options';
import { METER_KINDS, type MeterKind } from '@/domain/meter/meterReading';
import { getMeterKinds } from '@/domain/meter/rigMeters';
import type { Rig } from '@/domain/rig/rig';
import type { ServiceFormValues } from '@/domain/service/serviceFormValues';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/utils/calendarDate';
import { ServiceMeterField } from './ServiceMeterField';
import type { ServiceForm } from './useServiceForm';

interface DateAndMeterFieldsProps {
  form: ServiceForm;
  rig: Rig;
  /** The readings that a new form started with, and the date to which they apply. */
  prefill?: Pick<ServiceFormValues, 'date' | MeterKind>;
}

export function DateAndMeterFields({ form, rig, prefill }: DateAndMeterFieldsProps): ReactNode {
  const today = useToday();
  const editedMetersRef = useRef(new Set<MeterKind>());
  const { field, fieldState } = useController({
    control: form.control,
    name: 'date',
    rules: { deps: ['odometer', 'genHours', 'nextDueDates'] },
  });

  function getPrefillText(meterKind: MeterKind, date: CalendarDate): string {
    return prefill && date >= prefill.date ? prefill[meterKind] : '';
  }

  function setDate(date: CalendarDate): void {
    for (const meterKind of METER_KINDS) {
      // The comparison covers an edit that was made before a draft was recovered.
      const isEdited =
        editedMetersRef.current.has(meterKind) ||
        form.getValues(meterKind) !== getPrefillText(meterKind, field.value);
      if (!isEdited) form.setValue(meterKind, getPrefillText(meterKind, date));
    }
    field.onChange(date);
  }

  return (
    <>
      <Columns>
        <DateBox
          label="Date"
          value={field.value}
          maximumDate={today}
          error={fieldState.error?.message}
          onChange={setDate}
        />
        <SelectField
          control={form.control}
          name="system"
          label="System"
          options={RIG_SYSTEM_OPTIONS}
        />
      </Columns>
      <Columns>
        {getMeterKinds(rig).map((meterKind) => (
          <ServiceMeterField
            key={meterKind}
            form={form}
            rig={rig}
            meterKind={meterKind}
            onEdit={() => editedMetersRef.current.add(meterKind)}
          />
        ))}
      </Columns>
    </>
  );
}
