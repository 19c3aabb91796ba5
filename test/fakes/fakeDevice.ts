import type { DeviceAdapters } from '@/device/deviceAdapters';
import { toLocalDate } from '@/utils/calendarDate';
import { TODAY } from '../builders';
import { US_LOCALE } from '../locales';
import { FakeClock } from './fakeClock';
import { FakeDatePicker } from './fakeDatePicker';
import { FakeDialogs } from './fakeDialogs';
import { FakeFileExchange } from './fakeFileExchange';
import { FakeFileStore } from './fakeFileStore';
import { FakeImageEncoder } from './fakeImageEncoder';
import { FakeLifecycle } from './fakeLifecycle';
import { FakePdfPrinter } from './fakePdfPrinter';
import { FakePhotoPicker } from './fakePhotoPicker';
import { FakeReminderScheduler } from './fakeReminderScheduler';
import { FakeStorage } from './fakeStorage';
import { FaultInjector } from './faultInjector';

/** Returns the adapters of a phone with a fresh install, at noon on `TODAY`. */
export function createFakeDevice() {
  const faults = new FaultInjector();
  const clock = new FakeClock(toLocalDate(TODAY));
  const files = new FakeFileStore(faults);
  let idCount = 0;

  const adapters = {
    clock,
    createId: () => `id-${++idCount}`,
    datePicker: new FakeDatePicker(),
    dialogs: new FakeDialogs(),
    fileExchange: new FakeFileExchange(files),
    files,
    imageEncoder: new FakeImageEncoder(files),
    lifecycle: new FakeLifecycle(),
    locale: US_LOCALE,
    pdfPrinter: new FakePdfPrinter(files),
    photoPicker: new FakePhotoPicker(),
    playHaptic: () => {},
    reminderScheduler: new FakeReminderScheduler(clock),
    storage: new FakeStorage(faults),
  } satisfies DeviceAdapters;
  return { ...adapters, faults };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
