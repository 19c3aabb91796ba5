import { parseNumberCell } from './cells/numberCell';
import { toWords } from './cells/textCell';
import { parseCurrency } from './cells/unitCell';
import { type ColumnRole, isRepeatableRole } from './columnRole';
import { type CsvRow, getCell } from './csvTable';

const MAX_HEADER_LENGTH = 60;
const SAMPLE_CELL_COUNT = 100;
const CURRENCY_SIGN = /[$€£]/;
const COST_PER_DISTANCE = /(cost|price) *\/ *(miles?|mi|km)/i;

/** The first match gives a header its role. Of two columns with one role, the earlier rule wins. */
const HEADER_RULES: readonly (readonly [ColumnRole, RegExp])[] = [
  ['labeledNote', /\b(next|due|interval|remind\w*|expir\w*|since|trip|per|each|rate)\b|^warranty/],
  [
    'labeledNote',
    /\b(running|cumulative|balance|ytd|to date|estimated?|budget|unit (price|cost))\b/,
  ],
  ['labeledNote', /\b((labou?r|engine|work|man) (hours|hrs|time)|paid (by|with)|phone|address)\b/],
  ['labeledNote', /#|\bno$|\b(numbers?|id|order|qty|quantity|method|status)\b/],
  ['distanceUnit', /^(distance|odometer|odo|mileage) units?$/],
  ['currency', /^(currency( code)?|wahrung|devise|moneda)$/],
  ['vehicle', /^(vehicle|rig|car|rv|fahrzeug|vehicule|vehiculo)( name)?$/],
  ['date', /^(date|service date|date (of service|done|completed|performed|serviced))$/],
  ['date', /\b(date|datum|fecha)\b/],
  ['date', /^(when|data|day|completed( on)?|(done|performed|serviced) on|timestamp)$/],
  ['odometer', /\b(odometer|odometre|odometro|odom?|total (miles|km))\b/],
  ['odometer', /^mileage$/],
  ['odometer', /\b(mile?age|miles|mi|kms?|kilomet\w+|tachostand)\b/],
  ['genHours', /\b(gen|generator|genset) (hours|hrs|hr|meter)\b/],
  ['genHours', /\b(hours|hrs|hour meter|betriebsstunden)\b/],
  ['odometer', /^(distance( towed)?|(meter )?reading)$/],
  [
    'cost',
    /^(grand |invoice )?total( (cost|price|amount|paid|spent))?( (?!tax)\w{3})?$|^(gesamt|summe)/,
  ],
  [
    'cost',
    /\bparts (and )?labou?r\b|\b(incl?|including|with|w|after) (tax|vat|gst|fees|labou?r)\b/,
  ],
  ['costPart', /\b(labou?r|tax|vat|gst|shipping|fees?)\b/],
  [
    'costPart',
    /^(?=.*\b(parts?|materials?|supplies|other|misc)\b).*\b(costs?|price|total|amount)\b/,
  ],
  ['shop', /^(paid to$|local )/],
  ['cost', /\b(costs?|amount|amt|total|kosten|betrag|cout|montant|costo|coste|importe)\b/],
  ['cost', /\b(price|paid|spent|charges?|subtotal|preis|prix|precio)\b/],
  ['doneBy', /\b(done|performed|serviced|completed|work) by\b|^(who|by)\b/],
  ['shop', /\b(shop|vendor|dealer|dealership|garage|provider|workshop|werkstatt|taller)\b/],
  ['shop', /\b(where|company|business|facility|cent(er|re)|payee|merchant|store|supplier)\b/],
  ['shop', /\b(location|place|mechanic|technician)\b/],
  ['notes', /\b(notes?|comments?|remarks?|memo|notiz(en)?|bemerkung(en)?|notas?|remarques?)\b/],
  ['system', /\b(system|category|area|kategorie|categorie|categoria)\b|^(record |entry )?type$/],
  ['description', /\b(description|desc|work|beschreibung|arbeit(en)?|descripcion|travaux)\b/],
  ['parts', /\b(parts?|materials?|supplies|teile|pieces|piezas)\b/],
  [
    'description',
    /\b(services?|maintenance|repairs?|tasks?|job|items?|what|activity|action|expenses?)\b/,
  ],
  ['notes', /\b(details?|summary)\b/],
];

function findRuleIndex(header: string): number {
  if (header.length > MAX_HEADER_LENGTH) return -1;
  const words = toWords(header.replace(CURRENCY_SIGN, ' cost ').replace(COST_PER_DISTANCE, 'per'));
  return HEADER_RULES.findIndex(([, pattern]) => pattern.test(words));
}

export function findHeaderRole(header: string): ColumnRole | undefined {
  return HEADER_RULES[findRuleIndex(header)]?.[0];
}

function listSampleCells(rows: readonly CsvRow[], columnIndex: number): string[] {
  const cells: string[] = [];
  for (const row of rows) {
    const cell = getCell(row, columnIndex);
    if (cell !== '' && cells.push(cell) === SAMPLE_CELL_COUNT) break;
  }
  return cells;
}

function isAmount(cell: string): boolean {
  const number = parseNumberCell(cell);
  return number !== null && (number.affix === '' || parseCurrency(number.affix, 'USD') !== null);
}

function isCostRole(role: ColumnRole): boolean {
  return role === 'cost' || role === 'costPart';
}

/** Returns whether `detectColumnRoles` can read the numbers under `header` as costs. */
export function isCostHeader(header: string): boolean {
  const role = findHeaderRole(header) ?? 'labeledNote';
  return isCostRole(role) || role === 'parts' || role === 'description';
}

/** Settles ambiguous headers: "Parts" or "Repairs" may hold amounts, "Paid" may not. */
function refineRole(role: ColumnRole, cells: string[], headerRoles: ColumnRole[]): ColumnRole {
  if (cells.length === 0) return role;
  const amounts = cells.filter(isAmount);
  const hasMoney = amounts.some((cell) => /\D/.test(cell));
  if (role === 'parts' && amounts.length > cells.length / 2) {
    // Bare integers are part numbers, unless a labor column accompanies them.
    return hasMoney || headerRoles.includes('costPart') ? 'costPart' : role;
  }
  if (role === 'description' && amounts.length === cells.length) {
    // Beside a cost column, bare integers under "Item" or "Job" are identifiers.
    return hasMoney || !headerRoles.some(isCostRole) ? 'costPart' : 'labeledNote';
  }
  const hasOnlyFlags = cells.every((cell) => /^(y|n|yes|no|x|true|false|self|diy|me)$/i.test(cell));
  return isCostRole(role) && hasOnlyFlags ? 'labeledNote' : role;
}

/** Returns the role of each column. An unknown column becomes a note, so that nothing is lost. */
export function detectColumnRoles(
  headers: readonly string[],
  rows: readonly CsvRow[],
): ColumnRole[] {
  const ruleIndexes = headers.map((header) => (header === '' ? -1 : findRuleIndex(header)));
  const headerRoles = ruleIndexes.flatMap((ruleIndex) => HEADER_RULES[ruleIndex]?.[0] ?? []);
  const hasPartsCost = headers.some(
    (header) => /part/i.test(header) && findHeaderRole(header) === 'costPart',
  );
  const columnRoles = headers.map((): ColumnRole => 'labeledNote');

  HEADER_RULES.forEach(([headerRole], ruleIndex) => {
    ruleIndexes.forEach((columnRuleIndex, columnIndex) => {
      if (columnRuleIndex !== ruleIndex) return;
      const role =
        headerRole === 'parts' && hasPartsCost
          ? headerRole
          : refineRole(headerRole, listSampleCells(rows, columnIndex), headerRoles);
      const isAssigned = columnRoles.includes(role);
      if (role === 'cost' && isAssigned) columnRoles[columnIndex] = 'costPart';
      else if (!isAssigned || isRepeatableRole(role)) columnRoles[columnIndex] = role;
    });
  });
  return columnRoles;
}
