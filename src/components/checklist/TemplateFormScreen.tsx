import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { DeleteButton } from '@/components/common/DeleteButton';
import { Hint } from '@/components/common/Hint';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { RadioChipsField, TextField } from '@/components/form/fields';
import { FormFooter } from '@/components/form/FormFooter';
import { KeyboardFooterLayout } from '@/components/form/KeyboardLayout';
import { createOptions } from '@/components/input/options';
import { CHECKLIST_KIND_LABELS, type ChecklistTemplate } from '@/domain/checklist/checklist';
import { deleteTemplate, saveTemplate } from '@/domain/checklist/checklistTemplates';
import {
  createTemplateFormValues,
  templateFormSchema,
  type TemplateFormValues,
} from '@/domain/checklist/templateForm';
import type { Rig } from '@/domain/rig/rig';
import type { SaveResult } from '@/hooks/useFormSubmission';
import { useCommitChange } from '@/hooks/useGarage';
import { useAdapters } from '@/hooks/useServices';
import { formatCount } from '@/utils/text';
import { PresetPicker } from './PresetPicker';
import { TemplateItemList } from './TemplateItemList';

const KIND_OPTIONS = createOptions(CHECKLIST_KIND_LABELS);

interface TemplateFormScreenProps {
  rig: Rig;
  /** Omitted for a new template. */
  template?: ChecklistTemplate;
}

export function TemplateFormScreen({ rig, template }: TemplateFormScreenProps): ReactNode {
  const { createId } = useAdapters();
  const commitChange = useCommitChange();
  const form = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: createTemplateFormValues(template),
  });
  const { control } = form;

  async function saveValues(values: TemplateFormValues): Promise<SaveResult> {
    const id = template?.id ?? createId();
    await commitChange((garage) =>
      saveTemplate(garage, { ...values, id, rigId: rig.id }, createId),
    );
    return { message: 'Checklist saved' };
  }

  const header = (
    <>
      {template ? (
        <Hint>Changes apply to the next run you start. Earlier runs stay as they are.</Hint>
      ) : (
        <PresetPicker form={form} />
      )}
      <TextField control={control} name="name" label="Name" returnKeyType="done" />
      <RadioChipsField control={control} name="kind" label="Type" options={KIND_OPTIONS} />
    </>
  );

  const deleteButton = template && (
    <DeleteButton
      label="Delete checklist"
      dialogTitle={`Delete “${template.name}”?`}
      getDialogMessage={() =>
        `This deletes the checklist and its ${formatCount(template.items.length, 'step')}. Its runs stay.`
      }
      change={(garage) => deleteTemplate(garage, template.id)}
      successMessage="Checklist deleted"
    />
  );

  return (
    <Screen>
      <ScreenHeader title={template ? 'Edit checklist' : 'Add checklist'} exitButton="close" />
      <KeyboardFooterLayout footer={<FormFooter form={form} onSave={saveValues} />}>
        {(scrollProps) => (
          <TemplateItemList
            control={control}
            scrollProps={scrollProps}
            header={header}
            footer={deleteButton}
          />
        )}
      </KeyboardFooterLayout>
    </Screen>
  );
}
