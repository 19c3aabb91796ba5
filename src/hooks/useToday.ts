import { useStore } from 'zustand';

import type { CalendarDate } from '@/utils/calendarDate';
import { useServices } from './useServices';

export function useToday(): CalendarDate {
  return useStore(useServices().todayStore.state);
}
