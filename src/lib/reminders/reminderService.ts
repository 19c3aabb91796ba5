import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceAdapters } from '@/device/deviceAdapters';
import type { NotificationPermission } from '@/device/reminderScheduler';
import type { Garage } from '@/domain/garage';
import { listMeterReminders } from '@/domain/reminder/meterReminders';
import { planReminders } from '@/domain/reminder/reminderPlan';
import type { CommitOrigin, GarageStore } from '@/lib/garageStore';
import { createStoredValue } from '@/lib/storage/storedValue';
import { logError } from '@/utils/errors';
import type { Formatter } from '@/utils/formatter';
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions';
import { type ScheduledReminder, scheduledReminderSchema } from './scheduledReminder';
import {
  cancelDeletedTaskReminders,
  syncMeterReminders,
  syncPlannedReminders,
} from './syncReminders';

export interface ReminderState {
  /** `null` until the first sync has read it. */
  permission: NotificationPermission | null;
  /** Whether the last sync had the permission and still could not schedule every reminder. */
  hasSchedulingFailure: boolean;
}

export interface ReminderService {
  state: StoreApi<ReminderState>;
  /** Shows the system prompt if it can still be shown, then syncs. */
  requestPermission(): void;
  /** Syncs after the garage loads, after each commit and at each lifecycle event. */
  startSync(): Unsubscribe;
}

export function createReminderService(
  adapters: DeviceAdapters,
  garageStore: GarageStore,
  formatter: Formatter,
): ReminderService {
  const { clock, lifecycle, reminderScheduler: scheduler, storage } = adapters;
  const storedRecords = createStoredValue(
    storage,
    'scheduledReminders',
    scheduledReminderSchema.array(),
  );
  const state = createStore<ReminderState>(() => ({
    permission: null,
    hasSchedulingFailure: false,
  }));
  const mutex = new Mutex();
  let records: Map<string, ScheduledReminder> | null = null;
  let needsFullSync = true;

  async function syncReminders(garage: Garage, origin: CommitOrigin): Promise<void> {
    records ??= new Map(
      (await storedRecords.readValue())?.map((record) => [record.notificationId, record]),
    );
    const permission = await scheduler.getPermission();
    state.setState({ permission });
    const context = { scheduler, records, isPermitted: permission === 'granted' };
    const previousJson = JSON.stringify([...records.values()]);
    const now = clock.getNow();
    try {
      await cancelDeletedTaskReminders(context, garage.tasks);
      await syncMeterReminders(
        context,
        listMeterReminders(garage, now, formatter),
        origin === 'import',
      );
      const isComplete = await syncPlannedReminders(
        context,
        planReminders(garage, now, formatter),
        needsFullSync,
      );
      needsFullSync = !isComplete;
      state.setState({ hasSchedulingFailure: context.isPermitted && !isComplete });
    } finally {
      const nextRecords = [...records.values()];
      if (JSON.stringify(nextRecords) !== previousJson) await storedRecords.writeValue(nextRecords);
    }
  }

  function enqueueSync(origin: CommitOrigin = 'edit'): void {
    const garageState = garageStore.state.getState();
    if (garageState.status !== 'loaded') return;
    mutex.runExclusive(() => syncReminders(garageState.garage, origin)).catch(logError);
  }

  function startSync(): Unsubscribe {
    return combineSubscriptions([
      garageStore.state.subscribe((_, previousState) => {
        if (previousState.status === 'loading') enqueueSync();
        // A recovery publishes its state before its commit, so this sync must be silent too.
        if (previousState.status === 'failed') enqueueSync('import');
      }),
      garageStore.addCommitListener(({ origin }) => enqueueSync(origin)),
      lifecycle.addListener('foreground', enqueueSync),
      // A reminder that fired while the app was open needs its successor scheduled.
      lifecycle.addListener('background', enqueueSync),
    ]);
  }

  function requestPermission(): void {
    scheduler.requestPermission().then(() => enqueueSync(), logError);
  }

  return { state, requestPermission, startSync };
}
