import { RIG_SYSTEM_LABELS, RIG_SYSTEMS, type RigSystem } from '@/domain/rig/rigSystem';
import { foldText } from '@/utils/foldText';
import { toKey } from './textKeys';

const SYSTEMS_BY_KEY = new Map(
  RIG_SYSTEMS.flatMap((system) => [
    [toKey(system), system] as const,
    [toKey(RIG_SYSTEM_LABELS[system]), system] as const,
  ]),
);

/** The first match wins, so "generator oil" is not Engine and "slide seal" is not Roof and seals. */
const KEYWORD_RULES: readonly { system: RigSystem; pattern: RegExp }[] = [
  { system: 'generator', pattern: /\b(generator|genset|gen|genny|onan)s?\b/ },
  { system: 'slideouts', pattern: /\bslide(out)?s?\b/ },
  { system: 'brakes_bearings', pattern: /\b(brake|bearing|rotor|caliper|breakaway)s?\b/ },
  {
    system: 'propane_appliances',
    pattern:
      /\b(propane|lpg?|appliance|furnace|fridge|refrigerator|stove|oven|microwave|air conditioner|detector|gas (hose|bottle|regulator))s?\b/,
  },
  { system: 'batteries', pattern: /\b(battery|batteries|inverter|solar)\b/ },
  { system: 'tires', pattern: /\b(tire|tyre|tpms|lug nut|valve stem)s?\b/ },
  {
    system: 'engine',
    pattern:
      /\b(engine|oil|coolant|radiator|spark plug|(air|fuel) filter|(timing|drive|fan) belt|serpentine|alternator|turbo|injector|exhaust|transmission)s?\b/,
  },
  { system: 'roof_seals', pattern: /\b(roof|dicor|eternabond|skylight)s?\b/ },
  {
    system: 'water_plumbing',
    pattern:
      /\b(water|plumbing|anode|(de)?winteri[sz]\w+|toilet|faucet|shower|sewer|(holding|black|gr[ae]y|fresh) tank)s?\b/,
  },
  {
    system: 'chassis',
    pattern:
      /\b(chassis|suspension|shock|leaf spring|axle|alignment|steering|hitch|frame|differential|wiper|jack)s?\b/,
  },
  { system: 'roof_seals', pattern: /\b(re)?(seal(s|ed|ing|ant)?|caulk\w*)\b/ },
];

/** Returns the system whose label or identifier is `text`. */
export function parseSystemName(text: string): RigSystem | undefined {
  return SYSTEMS_BY_KEY.get(toKey(text));
}

export function findSystemByKeyword(text: string): RigSystem | undefined {
  if (text === '') return undefined;
  const foldedText = foldText(text);
  return KEYWORD_RULES.find(({ pattern }) => pattern.test(foldedText))?.system;
}
