import { toLocalDate } from '@/utils/calendarDate';
import { FakeLifecycle } from '@test/fakes/fakeLifecycle';
import { createTodayStore } from './todayStore';

const HOUR_MS = 3_600_000;

it.each([
  [HOUR_MS - 1, '2026-06-15'],
  [HOUR_MS, '2026-06-16'],
  [25 * HOUR_MS, '2026-06-17'],
])('%i ms after 23:00 the date is %s', (elapsedMs, expectedDate) => {
  jest.useFakeTimers({ now: toLocalDate('2026-06-15', 23) });
  const store = createTodayStore({
    clock: { getNow: () => new Date() },
    lifecycle: new FakeLifecycle(),
  });
  store.startUpdates();

  jest.advanceTimersByTime(elapsedMs);

  expect(store.state.getState()).toBe(expectedDate);
});
