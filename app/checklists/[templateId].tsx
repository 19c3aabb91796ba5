import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TemplateFormScreen } from '@/components/checklist/TemplateFormScreen';
import { RequiredRecord } from '@/components/common/RequiredRecord';

export default function EditChecklistRoute(): ReactNode {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return (
    <RequiredRecord collection="checklistTemplates" id={templateId}>
      {(template, rig) => <TemplateFormScreen rig={rig} template={template} />}
    </RequiredRecord>
  );
}
