import type { DistanceUnit } from '@/domain/units';
import type { DateOrder } from './cells/dateCell';
import type { ColumnRole } from './columnRole';
import type { CsvTable } from './csvTable';

/** What the owner can change in the preview. `null` leaves the decision to the file. */
export interface ImportChoices {
  columnRoles: ColumnRole[];
  vehicleName: string | null;
  includesExpenses: boolean;
  dateOrder: DateOrder | null;
  distanceUnit: DistanceUnit | null;
  currency: string | null;
}

export function createDefaultChoices(table: CsvTable): ImportChoices {
  return {
    columnRoles: table.columnRoles,
    vehicleName: null,
    includesExpenses: false,
    dateOrder: null,
    distanceUnit: null,
    currency: null,
  };
}
