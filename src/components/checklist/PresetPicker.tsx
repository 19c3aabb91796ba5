import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { Banner } from '@/components/common/Banner';
import type { Option } from '@/components/input/options';
import { SelectBox } from '@/components/input/Select';
import { CHECKLIST_KIND_ICONS } from '@/constants/icons';
import {
  applyPreset,
  CHECKLIST_PRESETS,
  hasCustomItems,
} from '@/domain/checklist/checklistPresets';
import type { TemplateFormValues } from '@/domain/checklist/templateForm';
import { useConfirmation } from '@/hooks/useConfirmation';

const PRESET_OPTIONS: Option<string | null>[] = [
  { value: null, label: 'A blank list', icon: 'file-outline' },
  ...CHECKLIST_PRESETS.map(({ name, kind }) => ({
    value: name,
    label: `Common ${name.toLowerCase()} steps`,
    icon: CHECKLIST_KIND_ICONS[kind],
  })),
];

interface PresetPickerProps {
  form: UseFormReturn<TemplateFormValues>;
}

export function PresetPicker({ form }: PresetPickerProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const [presetName, setPresetName] = useState<string | null>(null);

  async function confirmReplacement(): Promise<boolean> {
    if (!hasCustomItems(form.getValues())) return true;
    return requestConfirmation({
      title: 'Replace your steps?',
      message: 'The steps you entered or changed here will be lost.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  async function selectPreset(selectedName: string | null): Promise<void> {
    if (!(await confirmReplacement())) return;
    const preset = CHECKLIST_PRESETS.find(({ name }) => name === selectedName);
    form.reset(applyPreset(form.getValues(), preset), { keepDefaultValues: true });
    setPresetName(selectedName);
  }

  return (
    <>
      <SelectBox
        label="Start from"
        hint={presetName === null ? 'Or choose common steps and make them your own.' : undefined}
        options={PRESET_OPTIONS}
        value={presetName}
        onChange={(selectedName) => void selectPreset(selectedName)}
      />
      {presetName !== null && (
        <Banner
          icon="book-open-variant"
          message="Every rig is different. Check these steps and their order against your owner’s manual."
        />
      )}
    </>
  );
}
