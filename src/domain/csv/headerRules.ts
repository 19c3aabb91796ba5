import { toWords } from './cells/textKeys';
import type { ColumnRole } from './columnRole';

const MAX_HEADER_LENGTH = 60;
const CURRENCY_SIGN = /[$€£]/;
const COST_PER_DISTANCE = /(cost|price) *\/ *(miles?|mi|km)/i;

/** The first match gives a header its role. Of two columns with one role, the earlier rule wins. */
export const HEADER_RULES: readonly (readonly [ColumnRole, RegExp])[] = [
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

export function findRuleIndex(header: string): number {
  if (header.length > MAX_HEADER_LENGTH) return -1;
  const words = toWords(header.replace(CURRENCY_SIGN, ' cost ').replace(COST_PER_DISTANCE, 'per'));
  return HEADER_RULES.findIndex(([, pattern]) => pattern.test(words));
}

export function findHeaderRole(header: string): ColumnRole | undefined {
  return HEADER_RULES[findRuleIndex(header)]?.[0];
}
