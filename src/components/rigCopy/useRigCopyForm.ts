import { useCallback, useMemo, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { toggleValue } from '@/components/input/options';
import type { Rig } from '@/domain/rig/rig';
import { type CopyCandidate, listCopyCandidates } from '@/domain/rigCopy/copyCandidates';
import { copyToRig, getCopySelection } from '@/domain/rigCopy/copyToRig';
import { describeSelection } from '@/domain/rigCopy/copyText';
import type { SaveResult } from '@/hooks/useFormSubmission';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

interface RigCopyValues {
  selectedKeys: string[];
}

interface RigCopyFormState {
  form: UseFormReturn<RigCopyValues>;
  sourceRig: Rig;
  candidates: CopyCandidate[];
  selectedKeys: string[];
  /** Empty while nothing is selected. */
  selectionText: string;
  changeSourceRig: (rig: Rig) => void;
  setSelectedKeys: (keys: string[]) => void;
  toggleKey: (key: string) => void;
  saveCopies: () => Promise<SaveResult>;
}

export function useRigCopyForm(initialSourceRig: Rig, targetRig: Rig): RigCopyFormState {
  const { adapters, garageStore, reminders } = useServices();
  const today = useToday();
  // A snapshot, so that saved copies do not appear as duplicates while the screen closes.
  const [initialGarage] = useState(garageStore.getGarage);
  const [sourceRig, setSourceRig] = useState(initialSourceRig);
  const form = useForm<RigCopyValues>({ defaultValues: { selectedKeys: [] } });
  const { control, getValues, setValue } = form;
  const selectedKeys = useWatch({ control, name: 'selectedKeys' });

  const candidates = useMemo(
    () => listCopyCandidates(initialGarage, { sourceRig, targetRig }),
    [initialGarage, sourceRig, targetRig],
  );
  const selection = getCopySelection(candidates, selectedKeys);
  const selectionText = describeSelection(selection);

  const setSelectedKeys = useCallback(
    (keys: string[]) => setValue('selectedKeys', keys, { shouldDirty: true }),
    [setValue],
  );

  const toggleKey = useCallback(
    (key: string) => setSelectedKeys(toggleValue(getValues('selectedKeys'), key)),
    [getValues, setSelectedKeys],
  );

  function changeSourceRig(rig: Rig): void {
    setSourceRig(rig);
    setSelectedKeys([]);
  }

  async function saveCopies(): Promise<SaveResult> {
    const options = { sourceRig, targetRig, today, createId: adapters.createId };
    await garageStore.commitChange((garage) => copyToRig(garage, selection, options));
    if (selection.tasks.length > 0) reminders.requestPermission();
    return { message: `Copied ${selectionText}` };
  }

  return {
    form,
    sourceRig,
    candidates,
    selectedKeys,
    selectionText,
    changeSourceRig,
    setSelectedKeys,
    toggleKey,
    saveCopies,
  };
}
