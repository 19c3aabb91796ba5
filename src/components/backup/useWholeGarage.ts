import { COLLECTION_NAMES, type Garage } from '@/domain/garage';
import { useGarage } from '@/hooks/useGarage';

export function useWholeGarage(): Garage {
  return useGarage('settings', ...COLLECTION_NAMES);
}
