import { applyPreset, CHECKLIST_PRESETS, hasCustomItems } from './checklistPresets';
import { createFormItem, createTemplateFormValues } from './templateForm';

const [WINTERIZE_PRESET, DEWINTERIZE_PRESET] = CHECKLIST_PRESETS;
const WINTERIZE_VALUES = applyPreset(createTemplateFormValues(), WINTERIZE_PRESET);

it.each(CHECKLIST_PRESETS)('states no interval and no safety claim in $name', ({ itemTexts }) => {
  const content = itemTexts.join('\n');

  expect(content).not.toMatch(/\d|\b(hour|day|week|month|year|annual|mile)/i);
  expect(content).not.toMatch(/safe|roadworthy|ready|healthy|good to go/i);
});

it('replaces the name and kind that another preset set', () => {
  expect(applyPreset(WINTERIZE_VALUES, DEWINTERIZE_PRESET)).toMatchObject({
    name: 'De-winterize',
    kind: 'dewinterize',
  });
});

it('keeps a custom name', () => {
  const values = { ...WINTERIZE_VALUES, name: 'Spring opening' };

  expect(applyPreset(values, DEWINTERIZE_PRESET).name).toBe('Spring opening');
});

it('returns to the blank form without a preset', () => {
  expect(applyPreset(WINTERIZE_VALUES, undefined)).toEqual(createTemplateFormValues());
});

it('treats items as custom only if they are neither blank nor an unchanged preset', () => {
  const items = [...WINTERIZE_VALUES.items, createFormItem('Cover the tires')];

  expect(hasCustomItems(createTemplateFormValues())).toBe(false);
  expect(hasCustomItems(WINTERIZE_VALUES)).toBe(false);
  expect(hasCustomItems({ ...WINTERIZE_VALUES, items })).toBe(true);
});
