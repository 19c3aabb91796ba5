import type { Rig, RigType } from '@/domain/rig/rig';
import type { Tire } from './tire';

const CAR_POSITIONS = ['Front left', 'Front right', 'Rear left', 'Rear right', 'Spare'];
const DUAL_REAR_POSITIONS = [
  'Front left',
  'Front right',
  'Rear left outer',
  'Rear left inner',
  'Rear right inner',
  'Rear right outer',
  'Spare',
];

const POSITIONS: Record<RigType, string[]> = {
  motorhome: [...DUAL_REAR_POSITIONS, 'Tag left', 'Tag right'],
  fifth_wheel: [...CAR_POSITIONS, 'Middle left', 'Middle right'],
  travel_trailer: [...CAR_POSITIONS, 'Left', 'Right'],
  tow_vehicle: CAR_POSITIONS,
  towed_car: CAR_POSITIONS,
  other: CAR_POSITIONS,
};

export function isPositionOccupied(position: string, installedTires: readonly Tire[]): boolean {
  const normalizedPosition = position.trim().toLowerCase();
  return installedTires.some((tire) => tire.position.toLowerCase() === normalizedPosition);
}

/** Returns the usual positions for the type of `rig` that none of `installedTires` occupies. */
export function suggestPositions(rig: Rig, installedTires: readonly Tire[]): string[] {
  return POSITIONS[rig.type].filter((position) => !isPositionOccupied(position, installedTires));
}
