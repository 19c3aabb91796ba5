import { Mutex } from 'async-mutex';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceAdapters } from '@/device/deviceAdapters';
import { calendarDateSchema } from '@/domain/fieldSchemas';
import type { GarageStore } from '@/lib/garageStore';
import { createStoredValue } from '@/lib/storage/storedValue';
import { addCalendarDays, type CalendarDate, toCalendarDate } from '@/utils/calendarDate';
import { logError } from '@/utils/errors';
import type { Unsubscribe } from '@/utils/subscriptions';

const PROMPT_DELAY_DAYS = 30;
const POSTPONEMENT_DAYS = 7;

const backupStatusSchema = z.object({
  lastExportDate: calendarDateSchema.nullable(),
  /** The date from which the Garage asks for a backup; `null` while a backup has every change. */
  promptDate: calendarDateSchema.nullable(),
});
type BackupStatus = z.infer<typeof backupStatusSchema>;

export interface BackupStatusStore {
  state: StoreApi<BackupStatus>;
  /** Loads the stored status, and sets `promptDate` at the first commit after a backup. */
  startUpdates(): Unsubscribe;
  recordExport(): void;
  /** Clears `promptDate`, because the restored file holds every record. */
  recordRestore(): void;
  postponePrompt(): void;
}

export function createBackupStatusStore(
  { storage, clock }: Pick<DeviceAdapters, 'storage' | 'clock'>,
  garageStore: GarageStore,
): BackupStatusStore {
  const storedStatus = createStoredValue(storage, 'backupStatus', backupStatusSchema);
  const state = createStore<BackupStatus>(() => ({ lastExportDate: null, promptDate: null }));
  const mutex = new Mutex();

  const getToday = (): CalendarDate => toCalendarDate(clock.getNow());

  async function loadStatus(): Promise<void> {
    state.setState((await storedStatus.readValue()) ?? {});
  }

  /** Queues an update after the load. `getFields` returns `null` to change nothing. */
  function updateStatus(getFields: (status: BackupStatus) => Partial<BackupStatus> | null): void {
    mutex
      .runExclusive(async () => {
        const fields = getFields(state.getState());
        if (!fields) return;
        state.setState(fields);
        await storedStatus.writeValue(state.getState());
      })
      .catch(logError);
  }

  function recordChange(): void {
    updateStatus(({ promptDate }) =>
      promptDate ? null : { promptDate: addCalendarDays(getToday(), PROMPT_DELAY_DAYS) },
    );
  }

  return {
    state,
    startUpdates() {
      void mutex.runExclusive(loadStatus);
      return garageStore.addCommitListener(recordChange);
    },
    recordExport: () => updateStatus(() => ({ lastExportDate: getToday(), promptDate: null })),
    recordRestore: () => updateStatus(() => ({ promptDate: null })),
    postponePrompt: () =>
      updateStatus(() => ({ promptDate: addCalendarDays(getToday(), POSTPONEMENT_DAYS) })),
  };
}
