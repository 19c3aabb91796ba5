import type { ReactNode } from 'react';

import { TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import type { Rig } from '@/domain/rig/rig';
import { RigActions } from './RigActions';
import { RigDetailFields } from './RigDetailFields';
import { RigMeterFields } from './RigMeterFields';
import { RigTypeFields } from './RigTypeFields';
import { useRigForm } from './useRigForm';

interface RigFormScreenProps {
  /** The rig to edit. Without it, the form adds a rig. */
  rig?: Rig;
}

export function RigFormScreen({ rig }: RigFormScreenProps): ReactNode {
  const { form, confirmUnitChange, saveForm } = useRigForm(rig);
  const { control } = form;

  return (
    <FormScreen title={rig ? 'Edit rig' : 'Add rig'} form={form} onSave={saveForm}>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <RigTypeFields control={control} rigId={rig?.id} />
      <RigMeterFields control={control} confirmUnitChange={confirmUnitChange} />
      <RigDetailFields control={control} />
      {rig && <RigActions rig={rig} />}
    </FormScreen>
  );
}
