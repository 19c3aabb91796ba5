import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { Hint } from '@/components/common/Hint';
import { DateField, SwitchField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import type { Rig } from '@/domain/rig/rig';
import { addPressureReadings, type PressureCheck } from '@/domain/tire/pressureChanges';
import { createPressureCheckSchema } from '@/domain/tire/pressureForms';
import { listInstalledTires } from '@/domain/tire/rigTires';
import type { SaveResult } from '@/hooks/useFormSubmission';
import { useCommitChange, useGarage } from '@/hooks/useGarage';
import { useAdapters } from '@/hooks/useServices';
import { formatCount } from '@/utils/text';
import { PressureInputRow } from './PressureInputRow';
import { useTireFormContext } from './useTireFormContext';

interface LogPressureScreenProps {
  rig: Rig;
  /** Defaults to the first tire. */
  focusedTireId?: string;
}

export function LogPressureScreen({ rig, focusedTireId }: LogPressureScreenProps): ReactNode {
  const { tires } = useGarage('tires');
  const { clock, createId } = useAdapters();
  const commitChange = useCommitChange();
  const formContext = useTireFormContext();
  // Fixed at mount, because the form's fields are addressed by index.
  const [installedTires] = useState(() => listInstalledTires(tires, rig.id));
  const form = useForm({
    resolver: zodResolver(createPressureCheckSchema(formContext)),
    defaultValues: {
      date: formContext.today,
      cold: true,
      rows: installedTires.map((tire) => ({ tireId: tire.id, pressure: '' })),
    },
  });

  async function savePressureCheck(check: PressureCheck): Promise<SaveResult> {
    await commitChange((garage) => addPressureReadings(garage, check, clock.getNow(), createId));
    return { message: `Pressure saved for ${formatCount(check.measurements.length, 'tire')}` };
  }

  if (installedTires.length === 0) return <Redirect href={`/rigs/${rig.id}/tires`} />;
  return (
    <FormScreen title="Log pressure" form={form} onSave={savePressureCheck}>
      <Card>
        <SwitchField
          control={form.control}
          name="cold"
          label="Measured cold"
          hint="Turn off if the tires are hot from driving"
          icon="snowflake"
        />
      </Card>
      <Card>
        {installedTires.map((tire, index) => (
          <PressureInputRow
            key={tire.id}
            form={form}
            tire={tire}
            index={index}
            isLast={index === installedTires.length - 1}
            autoFocus={focusedTireId ? tire.id === focusedTireId : index === 0}
          />
        ))}
      </Card>
      <Hint>Leave a tire blank to skip it.</Hint>
      <DateField control={form.control} name="date" label="Date" maximumDate={formContext.today} />
    </FormScreen>
  );
}
