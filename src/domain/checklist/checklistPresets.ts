import type { ChecklistKind } from './checklist';
import { createFormItem, type TemplateFormValues } from './templateForm';

interface ChecklistPreset {
  name: string;
  kind: ChecklistKind;
  itemTexts: readonly string[];
}

/** Generic steps. They state no interval, quantity or setting, because those differ by rig. */
export const CHECKLIST_PRESETS: readonly ChecklistPreset[] = [
  {
    name: 'Winterize',
    kind: 'winterize',
    itemTexts: [
      'Turn off the water heater and let it cool',
      'Disconnect city water and turn off the pump',
      'Dump and flush the black and gray tanks',
      'Drain the fresh water tank',
      'Open the faucets and low-point drains',
      'Drain the water heater and inspect any anode rod',
      'Close the faucets and drains',
      'Bypass the water heater, if the manual says to',
      'Remove or bypass the water filters',
      'Pump non-toxic RV antifreeze to each faucet',
      'Run antifreeze through the toilet and every shower',
      'Winterize the ice maker, washer and dishwasher',
      'Pour RV antifreeze into each drain',
      'Empty the refrigerator and prop its doors open',
      'Close the propane valves',
      'Charge and disconnect the batteries',
      'Inspect the roof and seals, and close the vents',
    ],
  },
  {
    name: 'De-winterize',
    kind: 'dewinterize',
    itemTexts: [
      'Inspect the roof and seals for leaks',
      'Clear nests and debris from the appliance vents',
      'Charge and reconnect the batteries',
      'Test the smoke, LP and CO detectors',
      'Check the fire extinguisher',
      'Close the drains and refit the water heater plug',
      'Flush the antifreeze from every water line',
      'Sanitize and rinse the fresh water system',
      'Install the water filters',
      'Take the water heater out of bypass',
      'Fill the water heater before turning it on',
      'Pressurize the plumbing and look for leaks',
      'Have the propane system tested for leaks',
      'Try each appliance',
      'Inspect the tires and check their cold pressure',
    ],
  },
  {
    name: 'Departure',
    kind: 'other',
    itemTexts: [
      'Stow loose items and latch the cabinets and refrigerator',
      'Close the windows and roof vents',
      'Lower the antenna and retract the awnings',
      'Turn off the water pump, water heater and furnace',
      'Bring in the slide-outs',
      'Dump the tanks and stow the sewer hose',
      'Disconnect water and shore power',
      'Close the propane valves',
      'Raise the stabilizers',
      'If towing, check the hitch, chains and breakaway cable',
      'Raise the jacks and collect the pads and chocks',
      'Check cold tire pressure and lug nuts',
      'Retract the steps and lock the doors and bays',
      'Test the lights and brakes',
      'Walk around, looking above and below',
    ],
  },
  {
    name: 'Arrival',
    kind: 'other',
    itemTexts: [
      'Check the site for branches and slide-out clearance',
      'Park within reach of the hookups',
      'Level side to side',
      'Set the parking brake and chock the wheels',
      'If towing, unhitch',
      'Level front to back and lower the stabilizers',
      'Test the pedestal, then plug in with its breaker off',
      'Turn on the breaker',
      'Extend the slide-outs and steps',
      'Connect water through a pressure regulator',
      'Connect the sewer hose',
      'Open the propane valves slowly',
      'Fill the water heater before turning it on',
    ],
  },
];

/** Returns whether `items` has text that no preset would restore. */
export function hasCustomItems({ items }: TemplateFormValues): boolean {
  const content = items
    .map(({ text }) => text.trim())
    .filter(Boolean)
    .join('\n');
  return (
    content !== '' && !CHECKLIST_PRESETS.some(({ itemTexts }) => itemTexts.join('\n') === content)
  );
}

/** Replaces the items with those of `preset`, or with one blank item. A custom name is kept. */
export function applyPreset(
  values: TemplateFormValues,
  preset: ChecklistPreset | undefined,
): TemplateFormValues {
  const hasCustomName =
    values.name.trim() !== '' && !CHECKLIST_PRESETS.some(({ name }) => name === values.name);
  const { name, kind, itemTexts } = preset ?? { name: '', kind: values.kind, itemTexts: [''] };
  return {
    name: hasCustomName ? values.name : name,
    kind,
    items: itemTexts.map((text) => createFormItem(text)),
  };
}
