import { type IconName, RIG_SYSTEM_ICONS } from '@/constants/icons';
import type { Rig, RigType } from '@/domain/rig/rig';
import { RIG_SYSTEM_LABELS } from '@/domain/rig/rigSystem';
import { DISTANCE_UNIT_LABELS } from '@/domain/units';

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

/** Returns one option per key of `labels`, in key order. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
  icons?: Record<Value, IconName>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({
    value,
    label: labels[value],
    icon: icons?.[value],
  }));
}

export function createRigOptions(
  rigs: readonly Rig[],
  icons?: Record<RigType, IconName>,
): Option<string>[] {
  return rigs.map(({ id, name, type }) => ({ value: id, label: name, icon: icons?.[type] }));
}

export function getOptionLabel<Value extends OptionValue>(
  options: readonly Option<Value>[],
  value: Value,
): string {
  return options.find((option) => option.value === value)?.label ?? 'Choose';
}

export function toggleValue<Value>(selectedValues: readonly Value[], value: Value): Value[] {
  return selectedValues.includes(value)
    ? selectedValues.filter((selectedValue) => selectedValue !== value)
    : [...selectedValues, value];
}

export const RIG_SYSTEM_OPTIONS = createOptions(RIG_SYSTEM_LABELS, RIG_SYSTEM_ICONS);
export const DISTANCE_UNIT_OPTIONS = createOptions(DISTANCE_UNIT_LABELS);
