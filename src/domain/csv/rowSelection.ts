import type { Rig } from '@/domain/rig/rig';
import { groupRecords } from '@/utils/records';
import { toVehicleKey } from './cells/textKeys';
import { getCell, isImportable, type RowKind, type TableBlock, type TableRow } from './csvTable';
import type { ImportChoices } from './importChoices';

export interface RowSelection {
  rows: TableRow[];
  vehicleNames: string[];
  vehicleName: string;
  /** The rows of the selected vehicle by kind, whether selected or not. */
  rowCounts: Record<RowKind, number>;
  skippedRowCount: number;
  otherVehicleRowCount: number;
}

/** Returns the distinct values of the vehicle column; [''] if `table` has no such column. */
export function listVehicleNames(table: TableBlock): string[] {
  const vehicleIndex = table.columnRoles.indexOf('vehicle');
  const names = new Set(table.rows.filter(isImportable).map((row) => getCell(row, vehicleIndex)));
  return [...groupRecords([...names], toVehicleKey).values()].map(([name = '']) => name);
}

function hasVehicleName(rig: Pick<Rig, 'name'>, vehicleName: string): boolean {
  return toVehicleKey(rig.name) === toVehicleKey(vehicleName);
}

export function findRigByVehicleNames(
  rigs: readonly Rig[],
  vehicleNames: readonly string[],
): Rig | undefined {
  return rigs.find((rig) => vehicleNames.some((name) => hasVehicleName(rig, name)));
}

/** Selects the rows of one vehicle: the chosen one, else the one named like `rig`, else the first. */
export function selectRows(
  table: TableBlock,
  choices: ImportChoices,
  rig: Pick<Rig, 'name'>,
): RowSelection {
  const vehicleIndex = table.columnRoles.indexOf('vehicle');
  const vehicleNames = listVehicleNames(table);
  const vehicleName =
    vehicleNames.find((name) => name === choices.vehicleName) ??
    vehicleNames.find((name) => hasVehicleName(rig, name)) ??
    vehicleNames[0] ??
    '';

  const vehicleKey = toVehicleKey(vehicleName);
  const vehicleRows =
    vehicleNames.length > 1
      ? table.rows.filter(
          (row) =>
            row.cells.length === 0 || toVehicleKey(getCell(row, vehicleIndex)) === vehicleKey,
        )
      : table.rows;
  const rowCounts = { service: 0, expense: 0, fuel: 0, other: 0 };
  for (const row of vehicleRows) rowCounts[row.kind]++;
  const rows = vehicleRows.filter((row) =>
    choices.includesExpenses ? isImportable(row) : row.kind === 'service',
  );

  return {
    rows,
    vehicleNames,
    vehicleName,
    rowCounts,
    skippedRowCount: vehicleRows.length - rows.length,
    otherVehicleRowCount: table.rows.length - vehicleRows.length,
  };
}
