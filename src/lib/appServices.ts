import type { Unsubscribe } from '@/device/appLifecycle';
import type { DeviceAdapters } from '@/device/deviceAdapters';
import { logError } from '@/utils/errors';
import { createFormatter, type Formatter } from '@/utils/formatter';
import { createGarageStore, type GarageStore } from './garageStore';
import { deleteRemovedPhotos } from './photos/photoCleanup';
import { deleteTemporaryFiles } from './temporaryFiles';
import { createTodayStore, type TodayStore } from './todayStore';

/** The objects that live as long as the app does. */
export interface AppServices {
  adapters: DeviceAdapters;
  formatter: Formatter;
  garageStore: GarageStore;
  todayStore: TodayStore;
}

export function createAppServices(adapters: DeviceAdapters): AppServices {
  const formatter = createFormatter(adapters.locale);
  const garageStore = createGarageStore(adapters);
  const todayStore = createTodayStore(adapters);
  return { adapters, formatter, garageStore, todayStore };
}

/** Loads the garage and starts the background work. Returns a function that stops the work. */
export function startAppServices(services: AppServices): Unsubscribe {
  const { adapters, garageStore, todayStore } = services;
  const subscriptions = [
    todayStore.startUpdates(),
    garageStore.addCommitListener((commit) => void deleteRemovedPhotos(adapters.files, commit)),
  ];
  void garageStore.loadGarage();
  deleteTemporaryFiles(adapters.files).catch(logError);
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
