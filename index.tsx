import '@/constants/unistyles';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { AppRoot } from '@/AppRoot';
import { expoFileExchange } from '@/device/adapters/expoFileExchange';
import { expoFileStore } from '@/device/adapters/expoFileStore';
import { playHaptic } from '@/device/adapters/expoHaptics';
import { expoImageEncoder } from '@/device/adapters/expoImageEncoder';
import { getDeviceLocale } from '@/device/adapters/expoLocale';
import { expoPdfPrinter } from '@/device/adapters/expoPdfPrinter';
import { expoPhotoPicker } from '@/device/adapters/expoPhotoPicker';
import { createExpoReminderScheduler } from '@/device/adapters/expoReminderScheduler';
import { nativeDatePicker } from '@/device/adapters/nativeDatePicker';
import { nativeDialogs } from '@/device/adapters/nativeDialogs';
import { nativeLifecycle } from '@/device/adapters/nativeLifecycle';
import type { DeviceAdapters } from '@/device/deviceAdapters';

const adapters: DeviceAdapters = {
  clock: { getNow: () => new Date() },
  createId: randomUUID,
  datePicker: nativeDatePicker,
  dialogs: nativeDialogs,
  fileExchange: expoFileExchange,
  files: expoFileStore,
  imageEncoder: expoImageEncoder,
  lifecycle: nativeLifecycle,
  locale: getDeviceLocale(),
  pdfPrinter: expoPdfPrinter,
  photoPicker: expoPhotoPicker,
  playHaptic,
  reminderScheduler: createExpoReminderScheduler(),
  storage: AsyncStorage,
};

registerRootComponent(() => <AppRoot adapters={adapters} />);
