import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';

import type { ChecklistKind } from '@/domain/checklist/checklist';
import type { RigType } from '@/domain/rig/rig';
import type { RigSystem } from '@/domain/rig/rigSystem';
import type { Status } from '@/domain/task/cadenceStatus';
import type { Cadence } from '@/domain/task/task';
import type { ColorName } from './theme';

export type IconName = MaterialDesignIconsIconName;

export const RIG_TYPE_ICONS: Record<RigType, IconName> = {
  motorhome: 'rv-truck',
  fifth_wheel: 'caravan',
  travel_trailer: 'caravan',
  tow_vehicle: 'car-pickup',
  towed_car: 'car-side',
  other: 'van-utility',
};

export const RIG_SYSTEM_ICONS: Record<RigSystem, IconName> = {
  chassis: 'car-lifted-pickup',
  engine: 'engine-outline',
  generator: 'generator-portable',
  roof_seals: 'home-roof',
  slideouts: 'arrow-expand-horizontal',
  tires: 'tire',
  propane_appliances: 'propane-tank-outline',
  water_plumbing: 'water-outline',
  batteries: 'car-battery',
  brakes_bearings: 'car-brake-alert',
  other: 'wrench-outline',
};

export const CHECKLIST_KIND_ICONS: Record<ChecklistKind, IconName> = {
  winterize: 'snowflake',
  dewinterize: 'white-balance-sunny',
  other: 'format-list-checks',
};

export const CADENCE_ICONS: Record<Cadence, IconName> = {
  meter: 'speedometer',
  date: 'calendar',
  season: 'snowflake',
};

export const STATUS_APPEARANCES: Record<Status, { icon: IconName; color: ColorName }> = {
  overdue: { icon: 'alert-circle', color: 'statusOverdue' },
  due_soon: { icon: 'clock-outline', color: 'statusDueSoon' },
  not_started: { icon: 'circle-outline', color: 'statusNotStarted' },
  ok: { icon: 'check-circle-outline', color: 'statusOk' },
};
