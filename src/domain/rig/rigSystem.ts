export const RIG_SYSTEMS = [
  'chassis',
  'engine',
  'generator',
  'roof_seals',
  'slideouts',
  'tires',
  'propane_appliances',
  'water_plumbing',
  'batteries',
  'brakes_bearings',
  'other',
] as const;
export type RigSystem = (typeof RIG_SYSTEMS)[number];

export const RIG_SYSTEM_LABELS: Record<RigSystem, string> = {
  chassis: 'Chassis',
  engine: 'Engine',
  generator: 'Generator',
  roof_seals: 'Roof and seals',
  slideouts: 'Slide-outs',
  tires: 'Tires',
  propane_appliances: 'Propane and appliances',
  water_plumbing: 'Water and plumbing',
  batteries: 'Batteries',
  brakes_bearings: 'Brakes and bearings',
  other: 'Other',
};

/** Sort comparator for the order of `RIG_SYSTEMS`. */
export function compareSystems(left: RigSystem, right: RigSystem): number {
  return RIG_SYSTEMS.indexOf(left) - RIG_SYSTEMS.indexOf(right);
}
