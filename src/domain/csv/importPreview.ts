import { type CurrencyTotal, sumCostsByCurrency } from '@/domain/cost/costTotals';
import type { Rig } from '@/domain/rig/rig';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import type { DateQuestion } from './columns/dateColumn';
import { type Duplicate, separateDuplicates } from './duplicates';
import type { ImportChoices } from './importChoices';
import { applyUnits, detectUnits, type ImportEntry, type ImportUnits } from './importUnits';
import type { RowEntry, RowError } from './rowReader';
import type { RowSelection } from './rowSelection';

export interface ImportTarget {
  rig: Pick<Rig, 'name' | 'odoUnit' | 'hasGenerator'>;
  /** The log of `rig`. */
  existingEntries: readonly ServiceEntry[];
  homeCurrency: string;
}

interface ImportPlan {
  units: ImportUnits;
  newEntries: ImportEntry[];
  duplicates: Duplicate[];
  totals: CurrencyTotal[];
}

export interface ImportPreview extends ImportPlan {
  selection: RowSelection;
  dateQuestion: DateQuestion | null;
  errors: RowError[];
}

/** Returns what importing `entries` would add to `target`. */
export function planImport(
  entries: readonly RowEntry[],
  choices: Pick<ImportChoices, keyof ImportUnits>,
  { rig, existingEntries, homeCurrency }: ImportTarget,
): ImportPlan {
  const detected = detectUnits(entries, { distanceUnit: rig.odoUnit, currency: homeCurrency });
  const selected = {
    distanceUnit: choices.distanceUnit ?? detected.distanceUnit,
    currency: choices.currency ?? detected.currency,
  };
  const { newEntries, duplicates } = separateDuplicates(
    applyUnits(entries, { detected, selected }, rig.odoUnit),
    existingEntries,
  );
  return { units: selected, newEntries, duplicates, totals: sumCostsByCurrency(newEntries) };
}
