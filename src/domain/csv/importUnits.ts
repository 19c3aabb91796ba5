import { convertDistance, type DistanceUnit } from '@/domain/units';
import type { RowEntry } from './rowReader';

export interface ImportUnits {
  distanceUnit: DistanceUnit;
  currency: string;
}

/** A row's service with its currency decided and its odometer in the unit of the target rig. */
export type ImportEntry = RowEntry & ImportUnits;

/** Returns `defaultUnit` unless every one of `units` states another. */
function detectMainUnit<Unit>(units: readonly (Unit | null)[], defaultUnit: Unit): Unit {
  const hasDefaultUnit = units.some((unit) => unit === null || unit === defaultUnit);
  return hasDefaultUnit ? defaultUnit : (units[0] ?? defaultUnit);
}

/** Returns the units to preselect for `entries`. */
export function detectUnits(entries: readonly RowEntry[], defaults: ImportUnits): ImportUnits {
  return {
    distanceUnit: detectMainUnit(
      entries.filter((entry) => entry.odometer).map((entry) => entry.distanceUnit),
      defaults.distanceUnit,
    ),
    currency: detectMainUnit(
      entries.filter((entry) => entry.costCents > 0).map((entry) => entry.currency),
      defaults.currency,
    ),
  };
}

/** Reads the `detected` units as the `selected` ones. A row that states other units keeps them. */
export function applyUnits(
  entries: readonly RowEntry[],
  { detected, selected }: Record<'detected' | 'selected', ImportUnits>,
  targetUnit: DistanceUnit,
): ImportEntry[] {
  return entries.map((entry) => {
    const { odometer, distanceUnit, currency } = entry;
    const hasOwnUnit = distanceUnit !== null && distanceUnit !== detected.distanceUnit;
    const hasOwnCurrency = currency !== null && currency !== detected.currency;
    const sourceUnit = hasOwnUnit ? distanceUnit : selected.distanceUnit;
    return {
      ...entry,
      odometer: odometer === null ? null : convertDistance(odometer, sourceUnit, targetUnit),
      distanceUnit: targetUnit,
      currency: hasOwnCurrency ? currency : selected.currency,
    };
  });
}
