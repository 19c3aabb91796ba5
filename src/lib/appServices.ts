import type { DeviceAdapters } from '@/device/deviceAdapters';
import { logError } from '@/utils/errors';
import { createFormatter, type Formatter } from '@/utils/formatter';
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions';
import { type BackupStatusStore, createBackupStatusStore } from './backup/backupStatusStore';
import { createGarageStore, type GarageStore } from './garageStore';
import { deleteRemovedPhotos } from './photos/photoCleanup';
import { deleteOrphanedPhotos } from './recovery/orphanedPhotos';
import { startSnapshotUpdates } from './recovery/snapshotUpdates';
import { createReminderService, type ReminderService } from './reminders/reminderService';
import { deleteTemporaryFiles } from './temporaryFiles';
import { createTodayStore, type TodayStore } from './todayStore';

/** The objects that live as long as the app does. */
export interface AppServices {
  adapters: DeviceAdapters;
  backupStatusStore: BackupStatusStore;
  formatter: Formatter;
  garageStore: GarageStore;
  reminders: ReminderService;
  todayStore: TodayStore;
}

export function createAppServices(adapters: DeviceAdapters): AppServices {
  const formatter = createFormatter(adapters.locale);
  const garageStore = createGarageStore(adapters);
  const backupStatusStore = createBackupStatusStore(adapters, garageStore);
  const reminders = createReminderService(adapters, garageStore, formatter);
  const todayStore = createTodayStore(adapters);
  return { adapters, backupStatusStore, formatter, garageStore, reminders, todayStore };
}

/** Loads the garage and starts the background work. Returns a function that stops the work. */
export function startAppServices(services: AppServices): Unsubscribe {
  const { adapters, backupStatusStore, garageStore, reminders, todayStore } = services;
  const subscriptions = [
    todayStore.startUpdates(),
    reminders.startSync(),
    backupStatusStore.startUpdates(),
    startSnapshotUpdates(adapters, garageStore),
    garageStore.addCommitListener((commit) => void deleteRemovedPhotos(adapters.files, commit)),
  ];
  void garageStore.loadGarage();
  deleteOrphanedPhotos(adapters, garageStore).catch(logError);
  deleteTemporaryFiles(adapters.files).catch(logError);
  return combineSubscriptions(subscriptions);
}
