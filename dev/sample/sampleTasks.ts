import { getSeasonOn } from '@/domain/season/season';
import { DEFAULT_START_MONTHS } from '@/domain/settings/settings';
import type { Task } from '@/domain/task/task';
import { addCalendarDays, type CalendarDate } from '@/utils/calendarDate';
import { buildTask } from '@test/builders';

export function createSampleTasks(today: CalendarDate): Task[] {
  const getPastDate = (dayCount: number): CalendarDate => addCalendarDays(today, -dayCount);
  const currentSeason = getSeasonOn(today, DEFAULT_START_MONTHS.north);

  const taskFields: Partial<Task>[] = [
    {
      id: 'anode',
      title: 'Water-heater anode',
      system: 'water_plumbing',
      notes: '1-1/16 in socket. Spare rod is in the wet bay.',
      dateInterval: 12,
      dateLeadDays: 14,
      lastDoneDate: getPastDate(377),
    },
    {
      id: 'oil',
      title: 'Oil and filter',
      meterInterval: 5000,
      meterLead: 500,
      dateInterval: 12,
      dateLeadDays: 14,
      lastDoneDate: getPastDate(243),
      lastDoneMeter: 40_000,
    },
    {
      id: 'generator-oil',
      title: 'Generator oil',
      system: 'generator',
      meterInterval: 150,
      meterKind: 'genHours',
      meterLead: 15,
      lastDoneDate: getPastDate(200),
      lastDoneMeter: 250,
    },
    {
      id: 'roof',
      title: 'Inspect roof sealant',
      system: 'roof_seals',
      seasons: ['spring', 'fall'],
      seasonLeadDays: 7,
      lastDoneDate: currentSeason.startDate,
      lastSeasonDone: currentSeason.seasonYear,
    },
    {
      id: 'lp-detector',
      title: 'LP detector',
      system: 'propane_appliances',
      dateInterval: 5,
      dateUnit: 'year',
    },
    {
      id: 'fuel-filters',
      rigId: 'truck',
      title: 'Fuel filters',
      meterInterval: 15_000,
      meterLead: 1000,
      lastDoneDate: getPastDate(120),
      lastDoneMeter: 58_010,
    },
    {
      id: 'bearings',
      rigId: 'cougar',
      title: 'Repack wheel bearings',
      system: 'brakes_bearings',
      meterInterval: 2000,
      meterLead: 100,
      lastDoneMeter: 0,
    },
    {
      id: 'propane',
      rigId: 'cougar',
      title: 'Propane cylinder recertification',
      system: 'propane_appliances',
      fixedDueDate: addCalendarDays(today, 174),
      dateLeadDays: 30,
    },
  ];
  return taskFields.map((fields) =>
    buildTask({ rigId: 'big-blue', createdAt: getPastDate(900), ...fields }),
  );
}
