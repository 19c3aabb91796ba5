import { clear as clearIndexedDb } from 'idb-keyval';

import { createGarageStorage } from '@/lib/storage/garageStorage';
import { type CalendarDate, toCalendarDate, toLocalDate } from '@/utils/calendarDate';
import { createSampleGarage } from '../sample/sampleGarage';
import { writeSampleReceipts } from '../sample/sampleReceipts';
import type { BrowserDevice } from '../standIns/browserDevice';
import { previewState } from '../standIns/previewState';

export async function loadSampleGarage(device: BrowserDevice): Promise<void> {
  const garage = createSampleGarage(toCalendarDate(device.clock.getNow()));
  await writeSampleReceipts(device.files, garage);
  await createGarageStorage(device.storage).saveGarage(garage);
  device.reminderScheduler.updateState({ permission: 'granted' });
  location.assign('/');
}

export async function eraseDevice(device: BrowserDevice): Promise<void> {
  // The app writes its snapshot when the page unloads, which would recreate erased data.
  device.files.faults.failWhen(() => true);
  await clearIndexedDb();
  localStorage.clear();
  location.assign('/');
}

/** Moves the clock to noon on `date`, as if the app had been in the background until then. */
export function setDeviceDate(device: BrowserDevice, date: CalendarDate): void {
  previewState.setState({ clockOffsetMs: toLocalDate(date).getTime() - Date.now() });
  device.reminderScheduler.fireDueNotifications();
  device.lifecycle.emitEvent('foreground');
}
