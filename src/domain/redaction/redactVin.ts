import type { GarageRecords } from '@/domain/garage';
import { REDACTED_TEXT, transformFreeText } from './freeText';

/** A shorter value, such as "N/A", is a placeholder and would match ordinary words. */
const MIN_VIN_LENGTH = 5;
/** Shops and manufacturers identify a vehicle by this many trailing characters of its VIN. */
const SHORT_VIN_LENGTH = 8;

/** Clears the VIN field, and replaces `vin` or its short form wherever the owner typed it. */
export function redactVin(records: GarageRecords, vin: string): GarageRecords {
  const clearedRecords = { ...records, rigs: records.rigs.map((rig) => ({ ...rig, vin: null })) };
  const characters = vin.match(/[a-z\d]/gi) ?? [];
  if (characters.length < MIN_VIN_LENGTH) return clearedRecords;

  const variants = [characters, characters.slice(-SHORT_VIN_LENGTH)];
  const pattern = new RegExp(variants.map((variant) => variant.join('[ ./-]?')).join('|'), 'gi');
  return transformFreeText(clearedRecords, (text) => text.replace(pattern, REDACTED_TEXT));
}
