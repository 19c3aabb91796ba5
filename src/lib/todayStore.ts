import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceAdapters } from '@/device/deviceAdapters';
import {
  addCalendarDays,
  type CalendarDate,
  toCalendarDate,
  toLocalDate,
} from '@/utils/calendarDate';
import type { Unsubscribe } from '@/utils/subscriptions';

export interface TodayStore {
  state: StoreApi<CalendarDate>;
  /** Refreshes the date at each midnight and on each return to the foreground. */
  startUpdates(): Unsubscribe;
}

export function createTodayStore({
  clock,
  lifecycle,
}: Pick<DeviceAdapters, 'clock' | 'lifecycle'>): TodayStore {
  const state = createStore<CalendarDate>(() => toCalendarDate(clock.getNow()));
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshDate(): void {
    const now = clock.getNow();
    const today = toCalendarDate(now);
    const nextMidnight = toLocalDate(addCalendarDays(today, 1), 0);
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshDate, nextMidnight.getTime() - now.getTime());
    state.setState(today);
  }

  function startUpdates(): Unsubscribe {
    refreshDate();
    const removeListener = lifecycle.addListener('foreground', refreshDate);
    return () => {
      removeListener();
      clearTimeout(midnightTimer);
    };
  }

  return { state, startUpdates };
}
