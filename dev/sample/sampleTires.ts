import type { Garage } from '@/domain/garage';
import { addCalendarDays, type CalendarDate, getYear, toLocalDate } from '@/utils/calendarDate';
import { buildPressureReading, buildTire } from '@test/builders';

const MFG_WEEK = 12;
const READING_INTERVAL_DAYS = 30;

/** `psiValues` is ordered newest first. */
const TIRES = [
  { position: 'Front left', ageYears: 3, psiValues: [80, 81, 79, 80, 82] },
  { position: 'Front right', ageYears: 3, psiValues: [79, 80, 80, 78, 81] },
  { position: 'Rear left outer', ageYears: 4, psiValues: [75, 77, 80, 79, 80] },
  { position: 'Rear left inner', ageYears: 4, psiValues: [68, 74, 77, 80, 79] },
  { position: 'Rear right inner', ageYears: 4, psiValues: [80, 80, 79, 81, 80] },
  { position: 'Rear right outer', ageYears: 6, psiValues: [78, 79, 80, 80, 81] },
];

export function createSampleTires(today: CalendarDate): Pick<Garage, 'tires' | 'pressureReadings'> {
  return {
    tires: TIRES.map(({ position, ageYears }, tireIndex) => {
      const mfgYear = getYear(today) - ageYears;
      const dotCode = `${MFG_WEEK}${String(mfgYear).slice(2)}`;
      return buildTire({
        id: `tire-${tireIndex}`,
        rigId: 'big-blue',
        position,
        brand: 'Toyo M143',
        size: '245/70R19.5',
        dotCode,
        mfgWeek: MFG_WEEK,
        mfgYear,
        maxAgeYears: 5,
      });
    }),
    pressureReadings: TIRES.flatMap(({ psiValues }, tireIndex) =>
      psiValues.map((psi, readingIndex) => {
        const date = toLocalDate(
          addCalendarDays(today, -2 - readingIndex * READING_INTERVAL_DAYS),
        ).toISOString();
        return buildPressureReading({
          id: `pressure-${tireIndex}-${readingIndex}`,
          tireId: `tire-${tireIndex}`,
          date,
          psi,
        });
      }),
    ),
  };
}
