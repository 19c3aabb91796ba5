import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { getDeviceLocale } from '@/device/adapters/expoLocale';
import type { DeviceAdapters } from '@/device/deviceAdapters';
import { FakeLifecycle } from '@test/fakes/fakeLifecycle';
import { browserDatePicker } from './browserDatePicker';
import { browserDialogs } from './browserDialogs';
import { createBrowserFileExchange } from './browserFileExchange';
import { BrowserFileStore } from './browserFileStore';
import { createBrowserImageEncoder } from './browserImageEncoder';
import { createBrowserPdfPrinter } from './browserPdfPrinter';
import { browserPhotoPicker } from './browserPhotoPicker';
import { BrowserReminderScheduler } from './browserReminderScheduler';
import { previewState } from './previewState';

export interface BrowserDevice extends DeviceAdapters {
  files: BrowserFileStore;
  lifecycle: FakeLifecycle;
  reminderScheduler: BrowserReminderScheduler;
}

export async function createBrowserDevice(): Promise<BrowserDevice> {
  const clock = { getNow: () => new Date(Date.now() + previewState.getState().clockOffsetMs) };
  const files = new BrowserFileStore();
  await files.loadFiles();
  const lifecycle = new FakeLifecycle();
  document.addEventListener('visibilitychange', () =>
    lifecycle.emitEvent(document.hidden ? 'background' : 'foreground'),
  );

  return {
    clock,
    createId: randomUUID,
    datePicker: browserDatePicker,
    dialogs: browserDialogs,
    fileExchange: createBrowserFileExchange(files),
    files,
    imageEncoder: createBrowserImageEncoder(files),
    lifecycle,
    locale: getDeviceLocale(),
    pdfPrinter: createBrowserPdfPrinter(files),
    photoPicker: browserPhotoPicker,
    playHaptic: () => {},
    reminderScheduler: new BrowserReminderScheduler(clock),
    storage: AsyncStorage,
  };
}
