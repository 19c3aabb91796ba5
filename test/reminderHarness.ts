import { setImmediate as flushPromises } from 'node:timers/promises';

import type { Garage } from '@/domain/garage';
import type { Task } from '@/domain/task/task';
import { type CommitOrigin, createGarageStore } from '@/lib/garageStore';
import { createReminderService } from '@/lib/reminders/reminderService';
import { buildGarage, buildMeterReading, buildTextContext } from './builders';
import { createFakeDevice, type FakeDevice } from './fakes/fakeDevice';
import { storeGarage } from './storeGarage';

async function startService(device: FakeDevice) {
  const store = createGarageStore(device);
  const service = createReminderService(device, store, buildTextContext().formatter);
  const stopSync = service.startSync();
  await store.loadGarage();
  await flushPromises();

  async function commitFields(fields: Partial<Garage>, origin?: CommitOrigin) {
    await store.commitChange((garage) => ({ ...garage, ...fields }), origin);
    await flushPromises();
  }

  return {
    device,
    store,
    scheduler: device.reminderScheduler,
    state: service.state,
    commitFields,
    setOdometer: (odometer: number, origin?: CommitOrigin) =>
      commitFields({ meterReadings: [buildMeterReading({ odometer })] }, origin),
    getFiredBodies: () => device.reminderScheduler.fired.map((notification) => notification.body),
    restartService() {
      stopSync();
      return startService(device);
    },
  };
}

export async function startWithTasks(...tasks: Task[]) {
  const device = createFakeDevice();
  await storeGarage(device, buildGarage({ tasks }));
  return startService(device);
}
