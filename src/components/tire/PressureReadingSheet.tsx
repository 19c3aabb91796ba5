import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { DateField, NumberField, SwitchField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { correctPressureReading, type PressureCorrection } from '@/domain/tire/pressureChanges';
import { createPressureCorrectionSchema } from '@/domain/tire/pressureForms';
import type { PressureReading } from '@/domain/tire/tire';
import { formatPressureValue } from '@/domain/tire/tireText';
import { PRESSURE_UNIT_LABELS } from '@/domain/units';
import type { SaveResult } from '@/hooks/useFormSubmission';
import { useCommitChange, useTextContext } from '@/hooks/useGarage';
import { useAdapters } from '@/hooks/useServices';
import { toCalendarDate } from '@/utils/calendarDate';
import { useTireFormContext } from './useTireFormContext';

interface PressureReadingSheetProps {
  reading: PressureReading;
}

export function PressureReadingSheet({ reading }: PressureReadingSheetProps): ReactNode {
  const { clock } = useAdapters();
  const commitChange = useCommitChange();
  const textContext = useTextContext();
  const formContext = useTireFormContext();
  const form = useForm({
    resolver: zodResolver(createPressureCorrectionSchema(formContext, reading.psi)),
    defaultValues: {
      date: toCalendarDate(reading.date),
      cold: reading.cold,
      pressure: formatPressureValue(reading.psi, textContext),
    },
  });

  async function saveCorrection(correction: PressureCorrection): Promise<SaveResult> {
    await commitChange((garage) =>
      correctPressureReading(garage, reading, correction, clock.getNow()),
    );
    return { message: 'Reading saved' };
  }

  return (
    <FormSheet title="Correct reading" form={form} onSave={saveCorrection}>
      <Columns>
        <NumberField
          control={form.control}
          name="pressure"
          label="Pressure"
          unit={PRESSURE_UNIT_LABELS[formContext.unit]}
        />
        <DateField
          control={form.control}
          name="date"
          label="Date"
          maximumDate={formContext.today}
        />
      </Columns>
      <Card>
        <SwitchField control={form.control} name="cold" label="Measured cold" icon="snowflake" />
      </Card>
    </FormSheet>
  );
}
