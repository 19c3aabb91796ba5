import type { Garage } from '@/domain/garage';
import { addCalendarDays, type CalendarDate } from '@/utils/calendarDate';
import { buildGarage, buildMeterReading, buildRig } from '@test/builders';
import { createSampleChecklists } from './sampleChecklists';
import { createSampleServices } from './sampleServices';
import { createSampleTasks } from './sampleTasks';
import { createSampleTires } from './sampleTires';

/** Returns a garage whose dates are relative to `today`. Its intervals are examples only. */
export function createSampleGarage(today: CalendarDate): Garage {
  const createdAt = addCalendarDays(today, -1500);
  const rigs = [
    buildRig({
      id: 'big-blue',
      name: 'Big Blue',
      make: 'Winnebago',
      model: 'Vista 29V',
      year: 2019,
      vin: '1F66F5DY0K0A00000',
      odometer: 44_600,
      hasGenerator: true,
      genHours: 312,
      createdAt,
    }),
    buildRig({
      id: 'truck',
      name: 'F-350',
      type: 'tow_vehicle',
      make: 'Ford',
      model: 'F-350',
      year: 2021,
      odometer: 61_200,
      createdAt,
    }),
    buildRig({
      id: 'cougar',
      name: 'Cougar',
      type: 'fifth_wheel',
      make: 'Keystone',
      model: 'Cougar 29RLI',
      year: 2022,
      odometer: 1800,
      towVehicleId: 'truck',
      createdAt,
    }),
  ];
  const services = createSampleServices(today);
  const latestReadings = rigs.map(({ id, odometer, genHours }) =>
    buildMeterReading({
      id: `${id}-reading`,
      rigId: id,
      date: addCalendarDays(today, -2),
      odometer,
      genHours,
    }),
  );

  return buildGarage({
    rigs,
    tasks: createSampleTasks(today),
    ...services,
    meterReadings: [...services.meterReadings, ...latestReadings],
    ...createSampleTires(today),
    ...createSampleChecklists(today),
  });
}
