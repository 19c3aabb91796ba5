import type { ReactNode } from 'react';

import { TemplateFormScreen } from '@/components/checklist/TemplateFormScreen';
import { RequiredRig } from '@/components/common/RequiredRecord';

export default function NewChecklistRoute(): ReactNode {
  return <RequiredRig>{(rig) => <TemplateFormScreen rig={rig} />}</RequiredRig>;
}
