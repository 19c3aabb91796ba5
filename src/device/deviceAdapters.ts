import type { IdGenerator } from '@/domain/garage';
import type { Locale } from '@/utils/formatter';
import type { AppLifecycle } from './appLifecycle';
import type { DatePicker } from './datePicker';
import type { Dialogs } from './dialogs';
import type { FileExchange } from './fileExchange';
import type { FileStore } from './fileStore';
import type { ImageEncoder } from './imageEncoder';
import type { KeyValueStorage } from './keyValueStorage';
import type { PdfPrinter } from './pdfPrinter';
import type { PhotoPicker } from './photoPicker';
import type { ReminderScheduler } from './reminderScheduler';

export interface Clock {
  getNow(): Date;
}

export type HapticKind = 'selection' | 'success' | 'warning';

/** Every capability that needs a phone, or that a test must control. An entry point supplies it. */
export interface DeviceAdapters {
  clock: Clock;
  createId: IdGenerator;
  datePicker: DatePicker;
  dialogs: Dialogs;
  fileExchange: FileExchange;
  files: FileStore;
  imageEncoder: ImageEncoder;
  lifecycle: AppLifecycle;
  locale: Locale;
  pdfPrinter: PdfPrinter;
  photoPicker: PhotoPicker;
  playHaptic: (kind: HapticKind) => void;
  reminderScheduler: ReminderScheduler;
  storage: KeyValueStorage;
}
