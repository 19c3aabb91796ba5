import type { Garage } from '@/domain/garage';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { addCalendarDays, type CalendarDate } from '@/utils/calendarDate';
import { buildMeterReading, buildReceiptPhoto, buildServiceEntry } from '@test/builders';

const OIL_CHANGE = {
  description: 'Oil and filter',
  taskIds: ['oil'],
  parts: '7 qt 5W-30, FL-820S filter',
};
const SHOP = { doneBy: 'shop', shop: 'High Desert RV' } as const;
const RECEIPT_SERVICE_IDS = ['brakes', 'brakes', 'oil-change', 'rear-tires'];

const SERVICES: (Partial<ServiceEntry> & { ageDays: number })[] = [
  {
    id: 'batteries',
    ageDays: 1480,
    system: 'batteries',
    description: 'Two house batteries',
    odometer: 21_300,
    costCents: 43_800,
  },
  {
    id: 'rear-tires',
    ageDays: 1150,
    system: 'tires',
    description: 'Three rear tires',
    odometer: 27_050,
    costCents: 141_900,
    ...SHOP,
  },
  {
    id: 'slide-motor',
    ageDays: 880,
    system: 'slideouts',
    description: 'Bedroom slide motor',
    odometer: 31_800,
    costCents: 86_450,
    ...SHOP,
  },
  { id: 'earlier-oil-change', ageDays: 610, odometer: 35_100, costCents: 7925, ...OIL_CHANGE },
  {
    id: 'skylight',
    ageDays: 467,
    system: 'roof_seals',
    description: 'Reseal skylight',
    parts: 'Self-leveling lap sealant, 2 tubes',
    odometer: 37_450,
    costCents: 4600,
  },
  {
    id: 'anode-change',
    ageDays: 377,
    system: 'water_plumbing',
    description: 'Water-heater anode',
    taskIds: ['anode'],
    parts: 'Magnesium anode rod',
    odometer: 38_020,
    costCents: 1899,
  },
  { id: 'oil-change', ageDays: 243, odometer: 40_000, costCents: 8410, ...OIL_CHANGE },
  {
    id: 'generator-service',
    ageDays: 200,
    system: 'generator',
    description: 'Generator oil',
    taskIds: ['generator-oil'],
    genHours: 250,
    costCents: 3875,
  },
  {
    id: 'water-pump',
    ageDays: 178,
    system: 'water_plumbing',
    description: 'Fresh water pump',
    odometer: 41_650,
    costCents: 16_499,
    currency: 'CAD',
  },
  {
    id: 'brakes',
    ageDays: 156,
    system: 'brakes_bearings',
    description: 'Front pads and rotors',
    notes: 'Rear pads at 7 mm.',
    odometer: 42_310,
    costCents: 91_235,
    ...SHOP,
  },
  {
    id: 'fuel-filter-change',
    rigId: 'truck',
    ageDays: 120,
    description: 'Fuel filters',
    taskIds: ['fuel-filters'],
    odometer: 58_010,
    costCents: 12_900,
  },
  {
    id: 'winterizing',
    ageDays: 81,
    system: 'water_plumbing',
    description: 'Winterize',
    parts: 'RV antifreeze, 4 gal',
    odometer: 43_900,
    costCents: 2400,
  },
];

export function createSampleServices(
  today: CalendarDate,
): Pick<Garage, 'serviceEntries' | 'meterReadings' | 'receiptPhotos'> {
  const serviceEntries = SERVICES.map(({ ageDays, ...fields }) =>
    buildServiceEntry({ rigId: 'big-blue', date: addCalendarDays(today, -ageDays), ...fields }),
  );
  return {
    serviceEntries,
    meterReadings: serviceEntries.map(({ id, rigId, date, odometer, genHours }) =>
      buildMeterReading({ id: `${id}-reading`, serviceId: id, rigId, date, odometer, genHours }),
    ),
    receiptPhotos: RECEIPT_SERVICE_IDS.map((serviceId, index) =>
      buildReceiptPhoto({ id: `receipt-${index}`, serviceId, width: 600, height: 800 }),
    ),
  };
}
