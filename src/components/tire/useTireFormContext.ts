import type { TireFormContext } from '@/domain/tire/tireForm';
import { useGarage } from '@/hooks/useGarage';
import { useAdapters } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

export function useTireFormContext(): TireFormContext {
  const { locale } = useAdapters();
  const { settings } = useGarage('settings');
  const today = useToday();
  return { separators: locale, unit: settings.pressureUnit, today };
}
