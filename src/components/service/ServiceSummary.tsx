import type { ReactNode } from 'react';

import { Hint } from '@/components/common/Hint';
import type { ServiceForm } from './useServiceForm';
import { useTaskPreviews } from './useTaskPreviews';

interface ServiceSummaryProps {
  form: ServiceForm;
  suggestedTaskIds?: readonly string[];
}

/** One line for the form's footer. `TaskSummaryList` shows the summaries of two or more tasks. */
export function ServiceSummary({ form, suggestedTaskIds = [] }: ServiceSummaryProps): ReactNode {
  const previews = useTaskPreviews(form);
  const [firstPreview] = previews;
  if (!firstPreview) {
    if (suggestedTaskIds.length === 0) return null;
    return <Hint align="center">Tasks stay due unless you pick them under “Tasks done”</Hint>;
  }
  return (
    <Hint align="center">
      {previews.length === 1
        ? firstPreview.summary
        : `This service covers ${previews.length} tasks`}
    </Hint>
  );
}
