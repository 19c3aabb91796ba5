import { METER_VALUE_RULES } from '@/domain/meter/meterReading';
import type { DistanceUnit } from '@/domain/units';
import { roundToTenths } from '@/utils/numbers';
import { findDistanceUnit } from '../cells/unitCell';
import { listColumnIndexes } from '../columnRole';
import { type CsvRow, type CsvTable, getCell } from '../csvTable';
import { createNumberReader } from './numberColumn';

interface Distance {
  value: number;
  /** `null` if the file states none. */
  unit: DistanceUnit | null;
}

/** A table has several odometer columns if their headers differ between blocks: "Miles", then "Km". */
export function createOdometerReader(table: CsvTable): (row: CsvRow) => Distance | null {
  const unitIndex = table.columnRoles.indexOf('distanceUnit');
  const columns = listColumnIndexes(table.columnRoles, 'odometer').map((columnIndex) => ({
    columnUnit: findDistanceUnit(table.headers[columnIndex] ?? '') ?? table.distanceUnit ?? null,
    readNumber: createNumberReader(table, columnIndex, {
      valueName: 'odometer reading',
      maxValue: METER_VALUE_RULES.maxValue,
      isValidAffix: (affix) => /^(mi|miles?|kms?|kilomet(er|re)s?)$/.test(affix),
    }),
  }));

  return (row) => {
    for (const { columnUnit, readNumber } of columns) {
      const number = readNumber(row);
      if (!number) continue;
      const unit = findDistanceUnit(number.affix || getCell(row, unitIndex)) ?? columnUnit;
      return { value: roundToTenths(number.value), unit };
    }
    return null;
  };
}

export function createGenHoursReader(table: CsvTable): (row: CsvRow) => number | null {
  const readNumber = createNumberReader(table, table.columnRoles.indexOf('genHours'), {
    valueName: 'hours reading',
    maxValue: METER_VALUE_RULES.maxValue,
    isValidAffix: (affix) => /^(h|hrs?|hours?)$/.test(affix),
  });

  return (row) => {
    const number = readNumber(row);
    return number && roundToTenths(number.value);
  };
}
