import Papa from 'papaparse';

import type { Rig } from '@/domain/rig/rig';
import { RIG_SYSTEM_LABELS } from '@/domain/rig/rigSystem';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { compareDates } from '@/utils/calendarDate';
import { groupRecords } from '@/utils/records';
import { toVehicleKey } from './cells/textKeys';

export const EXPORT_HEADERS = [
  'Rig',
  'Date',
  'System',
  'Description',
  'Odometer',
  'Distance unit',
  'Generator hours',
  'Cost',
  'Currency',
  'Done by',
  'Shop',
  'Parts',
  'Notes',
];

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** Text that gets a leading apostrophe. It includes the apostrophe, so that escaping is reversible. */
const FORMULA_START = /^(\s*[=+\-@]|['\t\r])/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell.slice(1)) ? cell.slice(1) : cell;
}

/** Numbers rigs that share a name, so that an import can tell their rows apart. */
function getUniqueName(rig: Rig, rigs: readonly Rig[]): string {
  const index = rigs
    .filter(({ name }) => toVehicleKey(name) === toVehicleKey(rig.name))
    .indexOf(rig);
  return index === 0 ? rig.name : `${rig.name} (${index + 1})`;
}

/** Returns the entries of `rigs` as CSV, rig by rig and oldest first. */
export function formatServiceLogCsv(
  rigs: readonly Rig[],
  entries: readonly ServiceEntry[],
  decimalSeparator: string,
): string {
  // Excel expects semicolons wherever the decimal mark is a comma.
  const hasDecimalComma = decimalSeparator === ',';
  const formatDecimal = (text = ''): string => (hasDecimalComma ? text.replace('.', ',') : text);
  const entriesByRigId = groupRecords(entries, (entry) => entry.rigId);

  const rows = rigs.flatMap((rig) => {
    const rigName = getUniqueName(rig, rigs);
    return (entriesByRigId.get(rig.id) ?? [])
      .sort((left, right) => compareDates(left.date, right.date))
      .map((entry) => [
        rigName,
        entry.date,
        RIG_SYSTEM_LABELS[entry.system],
        entry.description,
        formatDecimal(entry.odometer?.toString()),
        rig.odoUnit,
        formatDecimal(entry.genHours?.toString()),
        formatDecimal((entry.costCents / 100).toFixed(2)),
        entry.currency,
        entry.doneBy === 'self' ? 'Self' : 'Shop',
        entry.shop,
        entry.parts,
        entry.notes,
      ]);
  });

  const csv = Papa.unparse([EXPORT_HEADERS, ...rows], {
    delimiter: hasDecimalComma ? ';' : ',',
    escapeFormulae: FORMULA_START,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
