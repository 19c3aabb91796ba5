import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Hint } from '@/components/common/Hint';
import type { Rig } from '@/domain/rig/rig';
import type { Tire } from '@/domain/tire/tire';
import { createTire, replaceTire } from '@/domain/tire/tireChanges';
import { createNewTireFormValues, type TireInput } from '@/domain/tire/tireForm';
import type { SaveResult } from '@/hooks/useFormSubmission';
import { useCommitChange, useTextContext } from '@/hooks/useGarage';
import { useAdapters } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { TireForm } from './TireForm';

interface ReplaceTireScreenProps {
  oldTire: Tire;
  rig: Rig;
}

export function ReplaceTireScreen({ oldTire, rig }: ReplaceTireScreenProps): ReactNode {
  const { createId } = useAdapters();
  const commitChange = useCommitChange();
  const textContext = useTextContext();
  const today = useToday();

  async function saveReplacement(input: TireInput): Promise<SaveResult> {
    const newTire = createTire(createId(), rig.id, input);
    await commitChange((garage) => replaceTire(garage, oldTire.id, newTire, today));
    return { message: 'Tire replaced', navigate: () => router.dismissTo(`/rigs/${rig.id}/tires`) };
  }

  return (
    <TireForm
      title="Replace tire"
      rig={rig}
      sourceTire={oldTire}
      defaultValues={createNewTireFormValues(oldTire.position, oldTire, textContext)}
      summary={<Hint align="center">The old tire stays under Removed.</Hint>}
      onSave={saveReplacement}
    />
  );
}
