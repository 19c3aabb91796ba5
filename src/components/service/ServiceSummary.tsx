import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Hint } from '@/components/common/Hint';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { RIG_SYSTEM_ICONS } from '@/constants/icons';
import type { ServiceForm } from './useServiceForm';
import { useTaskPreviews } from './useTaskPreviews';

interface ServiceSummaryProps {
  form: ServiceForm;
  suggestedTaskIds?: readonly string[];
}

/** The footer's line. Several tasks would crowd out the fields, so `TaskSummaryList` shows those. */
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

export function TaskSummaryList({ form }: Pick<ServiceSummaryProps, 'form'>): ReactNode {
  const previews = useTaskPreviews(form);
  if (previews.length < 2) return null;
  return (
    <Section title="After saving">
      <Card>
        {previews.map(({ task, summary }) => (
          <ListRow
            key={task.id}
            icon={RIG_SYSTEM_ICONS[task.system]}
            title={task.title}
            subtitle={summary}
          />
        ))}
      </Card>
    </Section>
  );
}
