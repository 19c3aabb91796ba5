import { act, renderRouter, screen } from 'expo-router/testing-library';
import { toast } from 'sonner-native';

import { ServicesProvider } from '@/components/shell/ServicesProvider';
import { toDocumentLocation } from '@/device/fileStore';
import { PHOTO_DIRECTORY } from '@/domain/fieldSchemas';
import type { Garage } from '@/domain/garage';
import { createAppServices } from '@/lib/appServices';
import { type CalendarDate, toLocalDate } from '@/utils/calendarDate';
import { createFakeDevice, type FakeDevice } from './fakes/fakeDevice';
import { storeGarage } from './storeGarage';
import { flushUpdates, pressButton } from './userActions';

interface RenderOptions {
  /** Stored, with a file for each photo, before the app starts. Omit it for a fresh install. */
  garage?: Garage;
  url?: string;
  device?: FakeDevice;
}

/** Starts the whole app, with its real routes, on a fake device. */
export async function renderApp({
  garage,
  url = '/',
  device = createFakeDevice(),
}: RenderOptions = {}) {
  if (garage) await storeGarage(device, garage);
  const services = createAppServices(device);
  const rendered = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await flushUpdates();
  // The toast store is module state, so it outlives a test.
  await flushUpdates(() => toast.dismiss());

  return {
    device,
    services,
    getGarage: services.garageStore.getGarage,
    getPathname: rendered.getPathname,
    listPhotoFiles: () => device.files.listFileNames(toDocumentLocation(PHOTO_DIRECTORY)),

    /** Presses the button with `label` in the open native dialog. */
    answerDialog: (label: string) => flushUpdates(() => device.dialogs.pressButton(label)),

    /** Sets the date input with `label` through the date picker. */
    async pickDate(label: string, date: CalendarDate) {
      device.datePicker.dateToPick = date;
      await pressButton(new RegExp(`^${label}, `));
    },

    /** Moves the clock to noon on `date`, fires due notifications and foregrounds the app. */
    advanceClockTo: (date: CalendarDate) =>
      flushUpdates(() => {
        device.clock.now = toLocalDate(date);
        device.reminderScheduler.fireDueNotifications();
        device.lifecycle.emitEvent('foreground');
      }),
  };
}

/** Closes the running app and starts it again on `device`. */
export async function restartApp(device: FakeDevice, url?: string) {
  await act(async () => screen.unmount());
  return renderApp({ device, url });
}
