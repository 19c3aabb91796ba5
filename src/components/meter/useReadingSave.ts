import type { GarageChange } from '@/domain/garage';
import { saveReading } from '@/domain/meter/readingChanges';
import type { ReadingInput } from '@/domain/meter/readingConflicts';
import type { SaveResult } from '@/hooks/useFormSubmission';
import { useCommitChange } from '@/hooks/useGarage';
import { useReadingConfirmation } from '@/hooks/useReadingConfirmation';

/** Returns a function that confirms `readings` and saves them in one commit, or none on cancel. */
export function useReadingSave(): (
  readings: ReadingInput[],
  successMessage: string,
) => Promise<SaveResult | null> {
  const confirmReading = useReadingConfirmation();
  const commitChange = useCommitChange();

  return async (readings, successMessage) => {
    const changes: GarageChange[] = [];
    for (const reading of readings) {
      const decreaseCauses = await confirmReading(reading);
      if (!decreaseCauses) return null;
      changes.push((garage) => saveReading(garage, reading, decreaseCauses));
    }
    await commitChange((garage) => changes.reduce((result, change) => change(result), garage));
    return { message: successMessage };
  };
}
