import fc from 'fast-check';

import type { CollectionName, Garage, IdGenerator } from '@/domain/garage';
import { RIG_TYPES } from '@/domain/rig/rig';
import { addCalendarDays } from '@/utils/calendarDate';
import { TODAY } from '../builders';

/** The parser's decoder can drop U+FEFF, a documented limit of the backup reader. */
const textArbitrary = fc
  .oneof(fc.string({ unit: 'binary-ascii' }), fc.string({ unit: 'binary' }))
  .filter((text) => !text.includes('\ufeff'));

export const changeInputArbitrary = fc.record({
  recordIndex: fc.nat(20),
  isEnabled: fc.boolean(),
  text: textArbitrary,
  amount: fc.integer({ min: 1, max: 999_999 }).map((tenths) => tenths / 10),
  date: fc.integer({ min: -900, max: 0 }).map((dayCount) => addCalendarDays(TODAY, dayCount)),
  rigType: fc.constantFrom(...RIG_TYPES),
  decreaseCauses: fc.record({ odometer: fc.constantFrom('mistake', 'replacement') }),
});

type ChangeInput = (typeof changeInputArbitrary extends fc.Arbitrary<infer Values>
  ? Values
  : never) & { createId: IdGenerator };

export type RandomChange = (garage: Garage, input: ChangeInput) => Garage;

/** Applies `change` to the record at `input.recordIndex`, or does nothing if there is no record. */
export function bindRecord<Name extends CollectionName>(
  name: Name,
  change: (garage: Garage, record: Garage[Name][number], input: ChangeInput) => Garage,
): RandomChange {
  return (garage, input) => {
    const record = garage[name][input.recordIndex % garage[name].length];
    return record ? change(garage, record, input) : garage;
  };
}
