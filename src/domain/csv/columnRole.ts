export const COLUMN_ROLE_LABELS = {
  date: 'Date',
  description: 'Description',
  cost: 'Cost',
  costPart: 'Part of the cost',
  odometer: 'Odometer',
  genHours: 'Generator hours',
  system: 'System',
  shop: 'Shop',
  doneBy: 'Done by',
  parts: 'Parts',
  notes: 'Notes',
  labeledNote: 'Extra note',
  vehicle: 'Vehicle',
  currency: 'Currency',
  distanceUnit: 'Distance unit',
  ignored: 'Leave out',
};
export type ColumnRole = keyof typeof COLUMN_ROLE_LABELS;

/** Several columns can have one of these roles: their amounts are added and their texts joined. */
const REPEATABLE_ROLES: readonly ColumnRole[] = [
  'description',
  'cost',
  'costPart',
  'parts',
  'notes',
  'labeledNote',
  'ignored',
];

export function isRepeatableRole(role: ColumnRole): boolean {
  return REPEATABLE_ROLES.includes(role);
}

/** Gives `role` to the column at `columnIndex`. A column that loses its role becomes a note. */
export function assignColumnRole(
  columnRoles: readonly ColumnRole[],
  columnIndex: number,
  role: ColumnRole,
): ColumnRole[] {
  return columnRoles.map((existingRole, index) => {
    if (index === columnIndex) return role;
    return existingRole === role && !isRepeatableRole(role) ? 'labeledNote' : existingRole;
  });
}

export function listColumnIndexes(
  columnRoles: readonly ColumnRole[],
  ...roles: ColumnRole[]
): number[] {
  return columnRoles.flatMap((role, index) => (roles.includes(role) ? [index] : []));
}
