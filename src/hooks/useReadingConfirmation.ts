import type { Garage } from '@/domain/garage';
import type { DecreaseCause, DecreaseCauses } from '@/domain/meter/readingChanges';
import { findReadingConflicts, type ReadingInput } from '@/domain/meter/readingConflicts';
import { describeConflict } from '@/domain/meter/readingText';
import { getById } from '@/utils/records';
import { useConfirmation } from './useConfirmation';
import { useServices } from './useServices';

/**
 * Returns a function that asks about each decrease or jump in a new or edited `reading`, compared
 * with `garage`. It resolves to the `decreaseCauses` for `saveReading`, or to `null` on cancel.
 */
export function useReadingConfirmation(): (
  reading: ReadingInput,
  garage?: Garage,
) => Promise<DecreaseCauses | null> {
  const { adapters, formatter, garageStore } = useServices();
  const requestConfirmation = useConfirmation();

  function confirmJump(message: string): Promise<boolean> {
    return requestConfirmation({
      title: 'Is this reading right?',
      message,
      confirmLabel: 'Save anyway',
    });
  }

  function requestDecreaseCause(message: string): Promise<DecreaseCause | null> {
    return adapters.dialogs.requestChoice({
      title: 'Lower than the last reading',
      message,
      choices: [
        { label: 'The last reading was a mistake', value: 'mistake' },
        { label: 'The meter was replaced', value: 'replacement' },
      ],
      cancelLabel: 'Cancel',
    });
  }

  return async (reading, garage = garageStore.getGarage()) => {
    const rig = getById(garage.rigs, reading.rigId);
    const decreaseCauses: DecreaseCauses = {};
    for (const conflict of findReadingConflicts(garage, reading)) {
      const message = describeConflict(conflict, rig, garage.rigs, formatter);
      if (conflict.kind === 'jump') {
        if (!(await confirmJump(message))) return null;
      } else {
        const cause = await requestDecreaseCause(message);
        if (cause === null) return null;
        decreaseCauses[conflict.meterKind] = cause;
      }
    }
    return decreaseCauses;
  };
}
