import type { ReactNode } from 'react';

import type { Rig } from '@/domain/rig/rig';
import type { Tire } from '@/domain/tire/tire';
import { updateTire } from '@/domain/tire/tireChanges';
import { createTireFormValues, type TireInput } from '@/domain/tire/tireForm';
import type { SaveResult } from '@/hooks/useFormSubmission';
import { useCommitChange, useTextContext } from '@/hooks/useGarage';
import { TireForm } from './TireForm';

interface EditTireScreenProps {
  tire: Tire;
  rig: Rig;
}

export function EditTireScreen({ tire, rig }: EditTireScreenProps): ReactNode {
  const commitChange = useCommitChange();
  const textContext = useTextContext();

  async function saveTire(input: TireInput): Promise<SaveResult> {
    await commitChange((garage) => updateTire(garage, tire.id, input));
    return { message: 'Tire saved' };
  }

  return (
    <TireForm
      title="Edit tire"
      rig={rig}
      sourceTire={tire}
      defaultValues={createTireFormValues(tire, textContext)}
      onSave={saveTire}
    />
  );
}
