import { type ReactNode, useState } from 'react';

import type { Rig } from '@/domain/rig/rig';
import { listInstalledTires } from '@/domain/tire/rigTires';
import type { Tire } from '@/domain/tire/tire';
import { addTire, createTire } from '@/domain/tire/tireChanges';
import { createNewTireFormValues, type TireInput } from '@/domain/tire/tireForm';
import { suggestPositions } from '@/domain/tire/tirePositions';
import type { SaveResult } from '@/hooks/useFormSubmission';
import { useCommitChange, useGarage, useTextContext } from '@/hooks/useGarage';
import { useAdapters } from '@/hooks/useServices';
import { TireForm } from './TireForm';

interface AddTireScreenProps {
  rig: Rig;
}

export function AddTireScreen({ rig }: AddTireScreenProps): ReactNode {
  const { tires } = useGarage('tires');
  const { createId } = useAdapters();
  const commitChange = useCommitChange();
  const textContext = useTextContext();
  const [previousTire, setPreviousTire] = useState<Tire | null>(null);
  const [position = ''] = suggestPositions(rig, listInstalledTires(tires, rig.id));

  async function saveTire(input: TireInput, staysOpen = false): Promise<SaveResult> {
    const tire = createTire(createId(), rig.id, input);
    await commitChange((garage) => addTire(garage, tire));
    if (staysOpen) setPreviousTire(tire);
    return { message: `${tire.position} saved`, staysOpen };
  }

  // A form reset during its submission stays submitted and would flag a half-typed DOT code, so
  // the key mounts a new form for each tire.
  return (
    <TireForm
      key={previousTire?.id}
      title="Add tire"
      rig={rig}
      defaultValues={createNewTireFormValues(position, previousTire, textContext)}
      onSave={saveTire}
      secondarySave={{ label: 'Save and add another', onSave: (input) => saveTire(input, true) }}
    />
  );
}
